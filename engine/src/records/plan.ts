import { z } from 'zod'
import { daySchema, distanceSchema, idSchema, sportSchema, zoneSchema } from './basics'
import type { Distance } from './basics'
import { stepSchema, templateSchema } from './template'

const phaseSchema = z.enum(['base', 'build', 'peak', 'taper', 'race', 'recovery', 'offseason'])
export type Phase = z.infer<typeof phaseSchema>

export const PHASE_NAMES: Record<Phase, string> = {
  base: 'Base',
  build: 'Build',
  peak: 'Peak',
  taper: 'Taper',
  race: 'Race week',
  recovery: 'Recovery',
  offseason: 'Off-season',
}

export const weekSchema = z.object({
  id: idSchema,
  userId: idSchema,
  weekStart: daySchema,
  isDeload: z.boolean(),
  /** The sum of the week's sessions that are not optional, removed or paused; in an outline, the expected size. */
  plannedMinutes: z.number(),
  /** What the week offers beyond that. */
  optionalMinutes: z.number(),
  status: z.enum(['draft', 'active', 'past']),
  /** A week after next: it has a phase and a size, and no sessions from the coach yet. */
  isOutline: z.boolean(),
  phase: phaseSchema,
  /** The full week: the size of a normal week at this point, before any deload or taper. */
  normalMinutes: z.number(),
  /** The most that the week may ask for. What it holds beyond that is optional. */
  capMinutes: z.number(),
  /** Under 1 where the week restarts the plan after a lay-off. */
  restartShare: z.number(),
  /** The goal began after this week's Monday, or a race bends its days. */
  isPartial: z.boolean(),
  /** The most running that the week may hold while a new runner builds up. */
  runLimitMinutes: z.number().nullable(),
  /** One sentence on why the week has its size. */
  reason: z.string(),
  /** What gave way to the athlete's own changes when the week was last planned, a sentence each. */
  notes: z.array(z.string()),
})
export type PlanWeek = z.infer<typeof weekSchema>

const prescriptionSchema = z.object({
  templateId: idSchema,
  durationMin: z.number(),
  /** Set where the athlete chose an unbroken session by its distance. Its one step is then measured in metres. */
  distanceM: z.number().optional(),
  /** A copy of the template, where it is the athlete's own. */
  own: templateSchema.optional(),
})

const reductionSchema = z.object({
  cause: z.enum(['dayOff', 'episode', 'return', 'afterReturn', 'travel', 'exhausted', 'readiness', 'cycle']),
  note: z.string(),
})
export type Reduction = z.infer<typeof reductionSchema>

/** The `templateId` of the race itself, which the library does not hold. */
export const RACE_TEMPLATE_ID = 'race'

const chosenDespite = z.array(reductionSchema.shape.cause).optional()
const swappedFromSchema = prescriptionSchema.extend({ why: z.string(), isPinned: z.boolean(), chosenDespite })
const thresholdsSchema = z
  .object({
    ftpW: z.number().nullable(),
    cssSecPer100m: z.number().nullable(),
    thresholdHr: z.number().nullable(),
  })
  .partial()

export const sessionSchema = z.object({
  id: idSchema,
  weekId: idSchema,
  date: daySchema,
  /** What the coach or the athlete chose. The fields below it are this with the day's reductions applied. */
  prescribed: prescriptionSchema,
  templateId: idSchema,
  sport: sportSchema,
  name: z.string(),
  zone: zoneSchema,
  durationMin: z.number(),
  /** Of a run or a swim, at the athlete's paces. */
  distanceM: z.number().nullable(),
  /** Offered and not asked for: it is never missed, and counts if it is done. */
  isOptional: z.boolean(),
  intensityScale: z.number(),
  status: z.enum(['planned', 'done', 'skipped', 'removed', 'paused']),
  reduction: reductionSchema.nullable(),
  /** The goal race, or a tune-up race. */
  isRace: z.boolean(),
  raceDistance: distanceSchema.optional(),
  /** `return` marks a session that exists only while a return to training needs it. */
  origin: z.enum(['coach', 'athlete', 'return']),
  /** Moved, swapped or added by the athlete, so a recalculation keeps it. */
  isPinned: z.boolean(),
  /** The day that it was first planned or added on, while it stands on another. */
  movedFrom: daySchema.optional(),
  /** The coach has moved or eased it around the athlete's own changes, and `why` says how. */
  gaveWay: z.literal(true).optional(),
  /** The reductions that held on its day when the athlete chose it, and so leave it alone. */
  chosenDespite,
  /** What a swap replaced, for undoing it. */
  swappedFrom: swappedFromSchema.nullable(),
  /** What the first swap replaced, once there has been another. */
  firstSwappedFrom: swappedFromSchema.optional(),
  /** Shared by the ride and the run of a brick. */
  brickId: idSchema.nullable(),
  why: z.string(),
  pushedToWatch: z.boolean(),
  /** A fingerprint of the steps that were sent, to tell when they need sending again. */
  pushedSteps: z.string().nullable(),
  /** The personal steps as they stood on completion. Null while the session is open. */
  steps: z.array(stepSchema).nullable(),
  /** What a test's result replaced, and with what, for taking the completion back. */
  thresholdsBefore: thresholdsSchema.optional(),
  thresholdsMeasured: thresholdsSchema.optional(),
})
export type PlannedSession = z.infer<typeof sessionSchema>

/** Done and skipped sessions are the athlete's record: nothing but the athlete changes them. */
export function isFinished(session: PlannedSession): boolean {
  return session.status === 'done' || session.status === 'skipped'
}

/** Whether no day off, pause or other reduction has taken a session out of its week. */
export function isOffered(session: PlannedSession): boolean {
  return session.status !== 'removed' && session.status !== 'paused'
}

/** Whether a session's minutes belong in its week's planned total. */
export function countsAsPlanned(session: PlannedSession): boolean {
  return isOffered(session) && !session.isOptional
}

/** A race on the way to the goal, which the athlete added. */
export function isTuneUp(session: PlannedSession): boolean {
  return session.isRace && session.origin === 'athlete'
}

export function raceDistanceOf(state: { goal: { distance: Distance } }, race: PlannedSession): Distance {
  return race.raceDistance ?? state.goal.distance
}

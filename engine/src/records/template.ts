import { z } from 'zod'
import { distanceSchema, equipmentSchema, idSchema, sportSchema, zoneSchema } from './basics'

export const targetSchema = z.object({
  /** `pace` is s/km, `power` W, `swimPace` s/100 m and `rpe` felt effort out of ten. */
  type: z.enum(['pace', 'power', 'swimPace', 'rpe']),
  low: z.number(),
  high: z.number(),
})
export type Target = z.infer<typeof targetSchema>

/** One stretch of work or rest, measured by exactly one of `sec`, `m` and `reps`. */
export const singleStepSchema = z.object({
  kind: z.enum(['warmup', 'work', 'recovery', 'rest', 'cooldown'], {
    error: 'A step’s kind is warmup, work, recovery, rest or cooldown.',
  }),
  zone: zoneSchema,
  label: z.string(),
  sec: z.number().optional(),
  m: z.number().optional(),
  reps: z.number().optional(),
  /** Done at the race pace of the template's `raceDistance`. */
  goalPace: z.literal(true).optional(),
  /** Sprints, hills, drills and walking go by feel, whatever thresholds are known. */
  byEffort: z.literal(true).optional(),
  /** A narrower band than the zone's, in percent of FTP or of threshold speed. */
  percent: z.tuple([z.number(), z.number()]).optional(),
  /** The id of a drill or exercise with a how-to. */
  exercise: idSchema.optional(),
  /** Set where a step is in another sport than its session, as in a repeat brick. */
  sport: sportSchema.optional(),
  /** Present on personal steps only. */
  target: targetSchema.optional(),
  /** Beats a minute, on a personal step that is long enough for the pulse to settle. */
  heartRate: z.object({ low: z.number(), high: z.number() }).optional(),
})
export type SingleStep = z.infer<typeof singleStepSchema>

export interface RepeatStep {
  repeat: number
  steps: Step[]
}
export type Step = SingleStep | RepeatStep

export const stepSchema: z.ZodType<Step> = z.lazy(() =>
  z.union([singleStepSchema, z.object({ repeat: z.number(), steps: z.array(stepSchema) })]),
)

export const templatePhaseSchema = z.enum(['base', 'build', 'peak', 'taper', 'return'])
export type TemplatePhase = z.infer<typeof templatePhaseSchema>

/** The job that a family does in a week. The planner picks by role, so a new family needs no planner code. */
const roleSchema = z.enum([
  'intro', // run-walk, first lengths
  'walk', // fills hours, outside the running limits
  'recovery',
  'easy', // zone 2, continuous or as aerobic repeats
  'long',
  'technique', // strides, sprints, cadence, drills: never a hard day
  'quality', // zones 3 to 5
  'goalPace',
  'express', // quality in 20 to 30 minutes
  'brick', // a ride that `followedBy` links to a run
  'offBike', // the run of a brick
  'travel',
  'comeback',
  'test',
  'opener',
  'strength',
  'mobility',
])
export type Role = z.infer<typeof roleSchema>

export const templateSchema = z.object({
  /** `<family>-<level>`, and never reused for another session. */
  id: idSchema,
  family: idSchema,
  familyName: z.string(),
  level: z.number(),
  role: roleSchema,
  sport: sportSchema,
  name: z.string(),
  zone: zoneSchema,
  /** Computed from the steps at middling paces. */
  durationMin: z.number(),
  steps: z.array(stepSchema),
  purpose: z.string(),
  feel: z.string(),
  tip: z.string(),
  mistake: z.string(),
  phases: z.array(templatePhaseSchema),
  /** Every distance that it suits. */
  distances: z.array(distanceSchema),
  /** Everything that it needs. */
  equipment: z.array(equipmentSchema),
  indoors: z.boolean(),
  /** The race whose pace the `goalPace` steps rehearse. */
  raceDistance: distanceSchema.nullable(),
  /** The template of the run that follows this ride in a brick. */
  followedBy: idSchema.nullable(),
  /** Other names by which athletes ask for it. */
  aliases: z.array(z.string()).optional(),
  /** Known by name for its structure, which fitting therefore leaves whole. */
  isClassic: z.literal(true).optional(),
  /** The planner gives it only to an athlete who has made it a favourite. */
  byChoice: z.literal(true).optional(),
})
export type SessionTemplate = z.infer<typeof templateSchema>

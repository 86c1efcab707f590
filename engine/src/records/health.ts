import { z } from 'zod'
import { daySchema, idSchema, wholeNumber } from './basics'

export const feelingSchema = z.enum(['great', 'ok', 'tired', 'exhausted'], {
  error: 'Choose how you feel: great, ok, tired or exhausted.',
})
export type Feeling = z.infer<typeof feelingSchema>

export const checkinSchema = z.object({
  userId: idSchema,
  date: daySchema,
  feeling: feelingSchema,
  hrvMs: wholeNumber('HRV', 5, 300, 'ms').nullable(),
  sleepMin: wholeNumber('Sleep', 0, 1200, 'minutes (20 hours)').nullable(),
  readiness: z.number(),
})
export type DailyCheckin = z.infer<typeof checkinSchema>

/** The figures that a check-in may carry. */
export const VITALS = ['hrvMs', 'sleepMin'] as const
export type Vital = (typeof VITALS)[number]

export const episodeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(['sick', 'injured'], { error: 'Choose sick or injured.' }),
  start: daySchema,
  /** The first day of the return. Null while the plan is paused. */
  end: daySchema.nullable(),
  symptoms: z.array(z.string()),
  /** The day on which the athlete confirmed a doctor's clearance of a red flag. */
  clearedOn: daySchema.nullable(),
  /** The stage that today falls in, 1 to 4; 0 before the return has begun. */
  returnStep: z.number(),
  /** The first day of each stage reached, kept because the check-ins that unlocked it leave the window. */
  stageStarts: z.array(daySchema),
  /** A normal training day when the episode ended, which the stages are shares of. */
  normalDayMin: z.number().nullable(),
  /** The first day of normal training again. Null until the last stage is passed. */
  recoveredOn: daySchema.nullable(),
  availableMinutes: wholeNumber('Available time', 5, 1440, 'minutes').nullable(),
})
export type HealthEpisode = z.infer<typeof episodeSchema>

/** A day off or a travel day. */
export const markedDaySchema = z.object({ userId: idSchema, date: daySchema })

import { z } from 'zod'
import { daySchema, idSchema, instantSchema, SPORTS, wholeNumber } from './basics'
import { activityDetailSchema } from './detail'

export const activitySportSchema = z.enum([...SPORTS, 'other'])
export type ActivitySport = z.infer<typeof activitySportSchema>

export const rpeSchema = wholeNumber('Effort (RPE)', 1, 10)

export const activitySchema = z.object({
  id: idSchema,
  userId: idSchema,
  source: z.enum(['manual', 'import']),
  externalId: z.string().nullable(),
  sport: activitySportSchema,
  start: instantSchema,
  /** The day that it counts on: where it was recorded if the import tells, else in the athlete's timezone. */
  date: daySchema,
  durationSec: z.number(),
  distanceM: z.number().nullable(),
  avgHr: z.number().nullable(),
  rpe: rpeSchema.nullable(),
  matchedSessionId: idSchema.nullable(),
  /** Faster than a world best, or over 48 hours. It feeds neither forecast nor load. */
  isFlagged: z.boolean(),
  /** Its file names no sport, so it is `other` until the athlete says which. */
  isSportUnknown: z.boolean().optional(),
  detail: activityDetailSchema.optional(),
})
export type Activity = z.infer<typeof activitySchema>

export const analysisSchema = z.object({
  activityId: idSchema,
  /** The activity's day. */
  date: daySchema,
  text: z.string(),
  worked: z.string(),
  change: z.string(),
})
export type Analysis = z.infer<typeof analysisSchema>

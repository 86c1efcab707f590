import { z } from 'zod'
import {
  daySchema,
  durationMinSchema,
  idSchema,
  instantSchema,
  metresSchema,
  SPORTS,
  wholeNumber,
} from './basics'
import { activityDetailSchema } from './detail'
import { LONGEST_EFFORT_SEC } from './goal'
import { sessionSchema } from './plan'

export const activitySportSchema = z.enum([...SPORTS, 'other'], {
  error: `Choose a sport: ${SPORTS.join(', ')} or other.`,
})
export type ActivitySport = z.infer<typeof activitySportSchema>

const rpeSchema = wholeNumber('Effort (RPE)', 1, 10)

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
  /** A workout that was saved in parts is several activities with one session. */
  matchedSessionId: idSchema.nullable(),
  /** The athlete said which session it was, or that it was none, so matching leaves it alone. */
  isMatchChosen: z.boolean().optional(),
  /** The athlete put its sport or figures right, so no second recording changes them. */
  isCorrected: z.boolean().optional(),
  /** When a typed entry was made. Its `start` is only that time of day. */
  enteredAt: instantSchema.optional(),
  /** It counts as training, and says nothing of fitness: the athlete left it out of the forecast. */
  isLeftOut: z.boolean().optional(),
  /** A race's finish time as the athlete gave it, which outranks a watch's. */
  finishSec: z.number().optional(),
  /** Where saving it moved the forecast by over 3%. */
  forecastMove: z.object({ fromSec: z.number(), toSec: z.number() }).optional(),
  /** Faster than a world best, or over 48 hours. It feeds neither forecast nor load. */
  isFlagged: z.boolean(),
  /** Its file names no sport, so it is `other` until the athlete says which. */
  isSportUnknown: z.boolean().optional(),
  detail: activityDetailSchema.optional(),
})
export type Activity = z.infer<typeof activitySchema>

export const LONGEST_TYPED_METRES = 1_000_000

/** What the athlete types of a workout. Its time is in minutes, or in seconds where they matter. */
export const typedFiguresSchema = z.object({
  durationMin: durationMinSchema,
  durationSec: wholeNumber('The duration', 1, LONGEST_EFFORT_SEC, 'seconds').optional(),
  rpe: rpeSchema,
  distanceM: metresSchema
    .max(LONGEST_TYPED_METRES, 'The distance can be 1,000 km (621 mi) at most.')
    .nullish(),
})

export const loggedActivitySchema = typedFiguresSchema.extend({
  sport: activitySportSchema,
  date: daySchema,
  avgHr: wholeNumber('The average heart rate', 30, 240, 'beats a minute').nullish(),
})

/** Null clears a figure, and as the session it makes the activity an unplanned one. */
export const correctionSchema = loggedActivitySchema
  .extend({ rpe: rpeSchema.nullable(), matchedSessionId: idSchema.nullable(), isLeftOut: z.boolean() })
  .partial()
export type Correction = z.infer<typeof correctionSchema>
export type CorrectedField = Exclude<keyof Correction, 'durationMin'>

/** As much of a session as it takes to say which one an activity was. */
export const pastSessionSchema = sessionSchema.pick({
  id: true,
  date: true,
  sport: true,
  name: true,
  durationMin: true,
  status: true,
})
export type PastSession = z.infer<typeof pastSessionSchema>

export const analysisSchema = z.object({
  activityId: idSchema,
  /** The activity's day. */
  date: daySchema,
  text: z.string(),
  worked: z.string(),
  change: z.string(),
  /** Whether the laps show the efforts done as asked. Absent where they can't tell. */
  isHeld: z.boolean().optional(),
})
export type Analysis = z.infer<typeof analysisSchema>

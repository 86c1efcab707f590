import { z } from 'zod'
import { daySchema, ENDURANCE_SPORTS } from './basics'

/** How well one steady session went, for the trend. A tuple, since a year of them goes to the phone. */
const sampleSchema = z.tuple([
  /** The day of the week, from 0. */
  z.number(),
  /** Only samples of one kind are compared: `run h2` is by heart rate in zone 2, `run e4` by an effort of 4. */
  z.string(),
  /** 1,000 × the logarithm of speed or power, for what the heart did where that is known. */
  z.number(),
])
export type Sample = z.infer<typeof sampleSchema>

/** What became of a week's swims, rides and runs. The first three are shares of the minutes that were asked. */
const weekAskedSchema = z.object({
  due: z.number(),
  /** The part of `due` that was not done. */
  missed: z.number(),
  /** Taken away by sickness, travel or a day off, and so never due. */
  excused: z.number(),
  /** What the week is worth if it is all done: a normal week's minutes, also in a deload. A runner's are all running. */
  worthMin: z.number(),
  /** A deload, taper or recovery week. */
  isLight: z.boolean(),
})
export type WeekAsked = z.infer<typeof weekAskedSchema>

const logWeekSchema = z.object({
  weekStart: daySchema,
  /** Null for a week before the plan began. */
  asked: weekAskedSchema.nullable(),
  /** Swimming, riding and running. */
  minutes: z.number(),
  runM: z.number(),
  /** The days with each sport, one bit a day from Monday's, the lowest. */
  days: z.partialRecord(z.enum([...ENDURANCE_SPORTS, 'other']), z.number()),
  samples: z.array(sampleSchema),
  /** The threshold of each sport as the week ended, where it had one. Null for a week summed up only afterwards. */
  thresholds: z.partialRecord(z.enum(ENDURANCE_SPORTS), z.number()).nullable(),
})
export type LogWeek = z.infer<typeof logWeekSchema>

/** The last year, a row a week. The forecast and the likely time look further back than the state's six weeks. */
export const logbookSchema = z.object({
  /** The weekly minutes at setup, which stand for `currentWeeklyMin` where the athlete gave none. */
  setupMin: z.number().nullable(),
  weeks: z.array(logWeekSchema),
})
export type Logbook = z.infer<typeof logbookSchema>

import { z } from 'zod'
import { daySchema, distanceSchema } from './basics'

const longestSchema = z.object({ date: daySchema, minutes: z.number() })

/** What the planner reads of a week. */
const weekLogSchema = z.object({
  weekStart: daySchema,
  /** Neither a deload nor around a race. */
  isNormal: z.boolean(),
  /** A normal week that nothing cut short, so that later weeks are sized from it. */
  isReference: z.boolean(),
  restartShare: z.number(),
  fullMin: z.number(),
  runLimitMin: z.number().nullable(),
  trainedMin: z.number(),
  /** Minutes that a reduction or a day off took away, which count as done and were not trained. */
  creditMin: z.number(),
  runMin: z.number(),
  /** The first and the last day with training. */
  firstDay: daySchema.nullable(),
  lastDay: daySchema.nullable(),
  longest: z.object({ run: longestSchema, bike: longestSchema, swim: longestSchema }).partial(),
})
export type WeekLog = z.infer<typeof weekLogSchema>

/** What the planner remembers beyond the state's window. */
export const progressSchema = z.object({
  /** The day of onboarding. */
  startedOn: daySchema.nullable(),
  /** The day on which the athlete last stated their longest recent run, if that was after onboarding. */
  longestRunOn: daySchema.optional(),
  /** The next three stand as of `levelsUntil`; later sessions are still in the window and count on top. */
  levelsUntil: daySchema.nullable(),
  levels: z.record(z.string(), z.object({ level: z.number(), changedOn: daySchema })),
  /** How often the present goal's plan has held each template. */
  timesPlanned: z.record(z.string(), z.number()),
  /** The last few normal weeks, and the last few with training. */
  pastWeeks: z.array(weekLogSchema),
  /** The race of an earlier goal, whose recovery a new goal must respect. */
  lastRace: z.object({ date: daySchema, distance: distanceSchema }).nullable(),
})
export type Progress = z.infer<typeof progressSchema>

export const NO_PROGRESS: Progress = {
  startedOn: null,
  levelsUntil: null,
  levels: {},
  timesPlanned: {},
  pastWeeks: [],
  lastRace: null,
}

import { z } from 'zod'
import { daySchema, distanceSchema } from './basics'

const familyLevelSchema = z.object({ level: z.number(), changedOn: daySchema })

/** What the planner remembers of weeks that have left the state's window. */
export const progressSchema = z.object({
  /** The day of onboarding. */
  startedOn: daySchema.nullable(),
  /** Levels as they stood on `levelsUntil`; later sessions are still in the window and count on top. */
  levels: z.record(z.string(), familyLevelSchema),
  levelsUntil: daySchema.nullable(),
  /** The last normal week before the window, and the minutes that counted as done in it. */
  reference: z.object({ weekStart: daySchema, minutes: z.number() }).nullable(),
  /** The race of an earlier goal, whose recovery a new goal must respect. */
  lastRace: z.object({ date: daySchema, distance: distanceSchema }).nullable(),
})
export type Progress = z.infer<typeof progressSchema>

export const NO_PROGRESS: Progress = {
  startedOn: null,
  levels: {},
  levelsUntil: null,
  reference: null,
  lastRace: null,
}

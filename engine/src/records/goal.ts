import { z } from 'zod'
import { daySchema, distanceSchema, idSchema, instantSchema, wholeNumber } from './basics'

export const LONGEST_EFFORT_SEC = 48 * 3600

export const targetTimeSchema = z
  .number({ error: 'The target must be a time in seconds.' })
  .int({ error: 'The target must be a whole number of seconds.' })
  .positive({ error: 'The target must be more than zero.' })
  .max(LONGEST_EFFORT_SEC, { error: 'The target can be 48 hours at most.' })

export const legSchema = z.enum(['swim', 't1', 'bike', 't2', 'run'])
export type Leg = z.infer<typeof legSchema>

/** Leg times that a triathlete has fixed. The other legs share the rest of the target. */
export const pinnedLegsSchema = z.partialRecord(z.enum(['swim', 'bike', 'run']), targetTimeSchema)
export type PinnedLegs = z.infer<typeof pinnedLegsSchema>

export const verdictSchema = z.enum(['comfortable', 'realistic', 'ambitious', 'unrealistic'])
export type Verdict = z.infer<typeof verdictSchema>

const courseNameSchema = z.string().trim().max(100, 'A race name can have 100 characters at most.')
const courseElevationSchema = wholeNumber('Elevation gain', 0, 10000, 'metres')

export const courseLegSchema = z.enum(['bike', 'run'], { error: 'The leg must be bike or run.' })
export type CourseLeg = z.infer<typeof courseLegSchema>

/** The profile of a race or of one of its legs. It holds no position. */
export const courseSchema = z.object({
  /** Smoothed, and evenly spaced from the start to the finish. */
  heightsM: z.array(z.number()).min(2),
  climbM: courseElevationSchema,
  /** The elevation gain that this course replaced, for when it is removed. */
  climbBeforeM: courseElevationSchema.nullable().optional(),
})
export type Course = z.infer<typeof courseSchema>

const TEMPERATURES_C = { least: -20, most: 50 }
const temperatureError = 'The temperature must be from −20 to 50 °C (−4 to 122 °F).'
const temperatureSchema = z
  .number({ error: temperatureError })
  .min(TEMPERATURES_C.least, temperatureError)
  .max(TEMPERATURES_C.most, temperatureError)

export const goalSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(['race', 'offseason'], { error: 'A goal is a race or off-season.' }),
  distance: distanceSchema,
  /** The day on which training for this goal began. Phases, deloads and waves count from its week. */
  startedOn: daySchema,
  raceDate: daySchema.nullable(),
  courseName: courseNameSchema.nullable(),
  courseElevationM: courseElevationSchema.nullable(),
  courses: z.partialRecord(courseLegSchema, courseSchema),
  expectedTempC: temperatureSchema.nullable(),
  targetTimeSec: targetTimeSchema.nullable(),
  pinnedLegs: pinnedLegsSchema,
  /** The verdict that the athlete last heard, so that the coach speaks only when it changes. */
  verdict: verdictSchema.nullable(),
  status: z.enum(['active', 'done', 'archived']),
})
export type Goal = z.infer<typeof goalSchema>

export const targetSourceSchema = z.enum(['race_control', 'chat', 'undo'])

export const targetChangeSchema = z.object({
  id: idSchema,
  goalId: idSchema,
  at: instantSchema,
  day: daySchema,
  fromSec: targetTimeSchema.nullable(),
  toSec: targetTimeSchema.nullable(),
  fromPinnedLegs: pinnedLegsSchema,
  source: targetSourceSchema,
})
export type TargetChange = z.infer<typeof targetChangeSchema>

export const performanceSchema = z.object({
  distanceM: z
    .number({ error: 'A result needs its distance in metres.' })
    .refine((m) => m >= 1000 && m <= 100_000, 'A result must be from 1 to 100 km (0.7 to 62 mi).'),
  timeSec: wholeNumber("A result's time", 1, LONGEST_EFFORT_SEC, 'seconds'),
})
export type Performance = z.infer<typeof performanceSchema> & { climbM?: number }

/** A timed run. Results are stated by the athlete or come from a test; a `run` is a recorded activity. */
export const effortSchema = performanceSchema.extend({
  id: idSchema,
  date: daySchema,
  source: z.enum(['onboarding', 'entered', 'test', 'run']),
  /** The threshold pace that the athlete had typed, or cleared, until this result replaced it. */
  typedPaceBefore: z.number().nullable().optional(),
  /** Known only for the goal race's own finish. */
  climbM: z.number().optional(),
  /** A recorded run that is too old for the forecast. */
  hasLapsed: z.boolean().optional(),
})
export type Effort = z.infer<typeof effortSchema>

export const legTimeSchema = z.object({ leg: legSchema, timeSec: z.number() })
export type LegTime = z.infer<typeof legTimeSchema>

export const forecastSchema = z.object({
  goalId: idSchema,
  computedAt: instantSchema,
  predictedSec: z.number(),
  lowSec: z.number(),
  highSec: z.number(),
  /** The middle outcome on race day. The chance and the verdict come from it, and from `spread`. */
  likelySec: z.number(),
  /** What the likely time holds on to of a promise that the plan itself has since gone back on. */
  keptSec: z.number(),
  /** The scale of the logistic spread around the likely time, as the logarithm of a ratio. */
  spread: z.number(),
  /** The spread is that of real runners, so that a chance can be given. Otherwise it is judgement. */
  isSpreadMeasured: z.boolean(),
  /** The preparation is so far under what the race demands that the question is finishing. */
  isFinishInDoubt: z.boolean(),
  isProvisional: z.boolean(),
  basis: effortSchema.nullable(),
  legs: z.array(legTimeSchema).nullable(),
  likelyLegs: z.array(legTimeSchema).nullable(),
})
export type Forecast = z.infer<typeof forecastSchema>

/** The forecast and the likely time as they last stood in a week. */
export const forecastPointSchema = z.object({
  date: daySchema,
  forecastSec: z.number(),
  likelySec: z.number(),
})
export type ForecastPoint = z.infer<typeof forecastPointSchema>

import { z } from 'zod'

/** Names are short and what was not measured is left out, since six weeks of laps go to the phone. */
const lapSchema = z.object({
  sec: z.number(),
  metres: z.number().optional(),
  hr: z.number().optional(),
  watts: z.number().optional(),
  /** Only where the file marks the lap as no effort. A rest at the pool's wall is a recovery. */
  kind: z.enum(['warmup', 'recovery', 'cooldown']).optional(),
})
export type Lap = z.infer<typeof lapSchema>

const stretchSchema = z.object({ distanceM: z.number(), timeSec: z.number() })

/** What an import keeps of a file beyond its totals. It holds no position. */
export const activityDetailSchema = z.object({
  /** From start to finish, where pauses make that longer than the activity's duration. */
  elapsedSec: z.number().optional(),
  /** In order, where there are at least two. */
  laps: z.array(lapSchema).optional(),
  avgPowerW: z.number().optional(),
  /** The highest mean power over 20 minutes on the clock. */
  best20MinPowerW: z.number().optional(),
  /**
   * The part that predicts the fastest race, timed by the clock, so with any stops in it: 3 km or more of a run that
   * is not downhill, or 200 m or more of a pool swim.
   */
  bestStretch: stretchSchema.optional(),
  /** The even and level minutes of a run's first hour, after warming up. Null where its track shows too few. */
  steady: stretchSchema.extend({ avgHr: z.number().nullable() }).nullable().optional(),
})
export type ActivityDetail = z.infer<typeof activityDetailSchema>

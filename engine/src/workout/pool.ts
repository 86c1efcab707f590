import { flattenSteps, isRepeat, someStep } from '../library'
import type { Pool, Sport, Step } from '../records'

const LONG_POOL_M = 50

export const writtenDistance = (steps: Step[]): number =>
  flattenSteps(steps).reduce((sum, { m = 0 }) => sum + m, 0)
const toTheWall = (m: number): number => Math.ceil(m / LONG_POOL_M) * LONG_POOL_M

export function stopsMidPool(steps: Step[], sport: Sport, pool: Pool): boolean {
  return sport === 'swim' && pool === '50m' && someStep(steps, ({ m = 0 }) => m !== toTheWall(m))
}

function lengthened(steps: Step[]): Step[] {
  return steps.flatMap((step, index): Step[] => {
    if (isRepeat(step)) {
      const inner = lengthened(step.steps)
      const repeat = Math.floor(step.repeat * (writtenDistance(step.steps) / writtenDistance(inner) || 1))
      return repeat > 1 ? [{ repeat, steps: inner }] : inner
    }
    if (step.m !== undefined) return [{ ...step, m: toTheWall(step.m) }]
    const before = steps[index - 1]
    if (step.kind !== 'rest' || !step.sec || !before || isRepeat(before) || !before.m) return [step]
    return [{ ...step, sec: Math.round((step.sec * toTheWall(before.m)) / before.m / 5) * 5 }]
  })
}

/**
 * Nobody can rest in the middle of a 50 m pool, and a watch counts only whole lengths. So such a repetition goes on
 * to the wall, its rest grows in step, and the set has fewer of them: 8 × 25 on 45 s becomes 4 × 50 on 90 s.
 */
export function inWholeLengths(steps: Step[], sport: Sport, pool: Pool): Step[] {
  return stopsMidPool(steps, sport, pool) ? lengthened(steps) : steps
}

import type { LegTime, Units } from '../records'
import { formatTemperature } from '../units'

const COOL_UP_TO_C = 15
const COST_A_DEGREE = 0.003
/** Less in a race of under an hour, and up to a third more for those who are out from 3.5 to 5 hours and longer. */
const EXPOSURE = { fullFromHours: 1, growsFromHours: 3.5, growthAnHour: 0.22, most: 1.33 }
/** The wind cools a rider, and the water a swimmer. */
const LEG_SHARES = { swim: 0, t1: 0, bike: 1 / 3, t2: 0, run: 1 }

/** The seconds that heat adds to a leg of a race that takes `raceSec`. */
export function heatSeconds(tempC: number | null, { leg, timeSec }: LegTime, raceSec: number): number {
  const hours = raceSec / 3600
  const longer = Math.max(0, hours - EXPOSURE.growsFromHours) * EXPOSURE.growthAnHour
  const exposure = Math.min(hours / EXPOSURE.fullFromHours, 1 + longer, EXPOSURE.most)
  return timeSec * LEG_SHARES[leg] * exposure * COST_A_DEGREE * Math.max(0, (tempC ?? 0) - COOL_UP_TO_C)
}

export function describeHeat(tempC: number, units: Units): string {
  const expected = `You expect ${formatTemperature(tempC, units)}`
  const limit = formatTemperature(COOL_UP_TO_C, units)
  return tempC > COOL_UP_TO_C
    ? `${expected}, and every degree over ${limit} costs time.`
    : `${expected}. Up to ${limit}, warmth costs nothing.`
}

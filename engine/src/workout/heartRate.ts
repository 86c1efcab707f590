import type { Profile, SingleStep, Sport, Zone } from '../records'

export type Pulses = Pick<Profile, 'thresholdHr' | 'maxHr'>

/** Where zones 1 to 5 start and zone 5 ends, in percent of threshold heart rate (Friel). The two ends only make ranges. */
const ZONE_STARTS: Partial<Record<Sport, readonly number[]>> = {
  run: [70, 85, 90, 95, 100, 107],
  bike: [65, 81, 90, 94, 100, 107],
}
const THRESHOLD_SHARE_OF_MAX = 0.9

/** Never from age: those formulas err by about ten beats. */
export function thresholdHrOf({ thresholdHr, maxHr }: Pulses): number | null {
  return thresholdHr ?? (maxHr ? Math.round(maxHr * THRESHOLD_SHARE_OF_MAX) : null)
}

/** A zone in beats a minute. Undefined without a figure to go by, and in the water and the gym. */
export function heartRateRange(sport: Sport, zone: Zone, pulses: Pulses): SingleStep['heartRate'] {
  const [starts, threshold] = [ZONE_STARTS[sport], thresholdHrOf(pulses)]
  if (!starts || threshold === null) return undefined
  const [low, next] = [zone - 1, zone].map((at) => Math.round((threshold * starts[at]!) / 100)) as [
    number,
    number,
  ]
  const isTop = zone === 5 && pulses.maxHr && pulses.maxHr > low
  return { low, high: isTop ? pulses.maxHr! : next - 1 }
}

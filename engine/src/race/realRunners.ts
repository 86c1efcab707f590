import { isTriathlon } from '../records'
import type { Distance, Forecast, RunDistance } from '../records'
import { nearestRunDistance } from './riegel'

/** Percent slower than Riegel's formula at each of `SHARES`. */
export type Spread = [number, number, number, number, number]
const SHARES: Spread = [0.1, 0.25, 0.5, 0.75, 0.9]

/** From the race times that recreational runners reported in Vickers and Vertosick (2016). */
const SPREADS: Partial<Record<`${RunDistance} to ${RunDistance}`, Spread>> = {
  '5k to 10k': [-6.9, -2.7, 0.9, 5, 8.9],
  '10k to 5k': [-8.1, -4.8, -0.9, 2.8, 7.4],
  '5k to half': [-4.9, -0.8, 2.3, 7.3, 11.5],
  '10k to half': [-4.3, -1.7, 1.1, 3.9, 9.3],
  '5k to marathon': [-1.3, 2.7, 7.2, 13.7, 23.9],
  '10k to marathon': [-1.7, 1.6, 5.4, 10.1, 18.1],
  'half to marathon': [-0.3, 2.5, 5.8, 9.6, 15.2],
}

/** How runners with such an effort finish this race. Null where the data has no such pair of distances. */
export function spreadFor(
  forecast: Pick<Forecast, 'basis' | 'isProvisional'>,
  distance: Distance,
): Spread | null {
  if (!forecast.basis || forecast.isProvisional || isTriathlon(distance)) return null
  return SPREADS[`${nearestRunDistance(forecast.basis.distanceM)} to ${distance}`] ?? null
}

/** The share of runners who are at most `percent` slower than the formula. */
export function shareWithin(spread: Spread, percent: number): number {
  const next = spread.findIndex((mark) => mark >= percent)
  const upper = next === -1 ? spread.length - 1 : Math.max(1, next)
  const [fromPercent = 0, toPercent = 0] = spread.slice(upper - 1)
  const [fromShare = 0, toShare = 0] = SHARES.slice(upper - 1)
  const slope = (toShare - fromShare) / (toPercent - fromPercent)
  // Past either end the line would soon promise or rule out a time, so the last tenth fades away instead.
  if (percent < fromPercent) return fromShare * Math.exp((slope * (percent - fromPercent)) / fromShare)
  if (percent > toPercent)
    return 1 - (1 - toShare) * Math.exp((slope * (toPercent - percent)) / (1 - toShare))
  return fromShare + slope * (percent - fromPercent)
}

/** "about 2 in 10" */
export function formatChance(chance: number): string {
  const tenths = Math.round(chance * 10)
  return tenths === 0 ? 'under 1 in 10' : tenths === 10 ? 'over 9 in 10' : `about ${tenths} in 10`
}

import { RUN_DISTANCES } from '../records'
import type { Performance, RunDistance, Units } from '../records'
import { formatDistance } from '../units'
import { DISTANCE_WORDS, RUN_METRES } from './distances'

const EXPONENT = 1.06
const FLAT_METRES_PER_METRE_CLIMBED = 2.5

/** The level distance that takes as long. */
export function levelMetres({ distanceM, climbM = 0 }: Omit<Performance, 'timeSec'>): number {
  return distanceM + FLAT_METRES_PER_METRE_CLIMBED * climbM
}

/** Riegel's formula: the seconds for `metres`, from a performance at another distance. */
export function riegel(from: Performance, metres: number): number {
  return from.timeSec * (metres / levelMetres(from)) ** EXPONENT
}

/** The pace that the athlete could hold for one hour, in seconds per km. */
export function thresholdPaceFrom(run: Performance): number {
  return 3600 / ((levelMetres(run) / 1000) * (3600 / run.timeSec) ** (1 / EXPONENT))
}

/** The race distance that is nearest by ratio. */
export function nearestRunDistance(metres: number): RunDistance {
  const gap = (distance: RunDistance): number => Math.abs(Math.log(RUN_METRES[distance] / metres))
  return RUN_DISTANCES.reduce((best, distance) => (gap(distance) < gap(best) ? distance : best))
}

/** "10K" or "half marathon". Null for a length that is no race's. */
export function raceNameOf(metres: number): string | null {
  const nearest = nearestRunDistance(metres)
  return Math.abs(metres / RUN_METRES[nearest] - 1) < 0.004 ? DISTANCE_WORDS[nearest] : null
}

/** The race's name, or else "7.5 km". */
export function runLengthName(metres: number, units: Units): string {
  return raceNameOf(metres) ?? formatDistance(metres, units)
}

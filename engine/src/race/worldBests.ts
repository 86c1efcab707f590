import { LONGEST_EFFORT_SEC } from '../records'
import type { Activity, ActivitySport, Performance } from '../records'
import { spellTime } from '../units'
import { PLAUSIBLE_SECONDS, RUN_METRES } from './distances'
import { raceNameOf } from './riegel'

type Mark = [metres: number, seconds: number]

/** At or a little under the world bests. A short ride has room for a long descent. */
const FASTEST: Partial<Record<ActivitySport, Mark[]>> = {
  run: [
    [100, 9.5],
    [400, 42],
    [1000, 130],
    [RUN_METRES['5k'], PLAUSIBLE_SECONDS['5k'].least],
    [RUN_METRES['10k'], PLAUSIBLE_SECONDS['10k'].least],
    [RUN_METRES.half, PLAUSIBLE_SECONDS.half.least],
    [RUN_METRES.marathon, PLAUSIBLE_SECONDS.marathon.least],
    [100_000, 5.9 * 3600],
    [500_000, LONGEST_EFFORT_SEC],
  ],
  bike: [
    [1000, 40],
    [58_000, 3600],
    [200_000, 3.8 * 3600],
    [1_050_000, 24 * 3600],
  ],
  swim: [
    [50, 19],
    [400, 205],
    [1500, 830],
    [10_000, 5900],
  ],
}

/** Speed falls as a power of distance between two marks, and is taken as constant outside them. */
function fastestSec(marks: Mark[], metres: number): number {
  const from = marks.filter(([mark]) => mark <= metres).pop()
  const to = marks.find(([mark]) => mark > metres)
  const [baseMetres, baseSec] = from ?? (to as Mark)
  const exponent = from && to ? Math.log(to[1] / from[1]) / Math.log(to[0] / from[0]) : 1
  return baseSec * (metres / baseMetres) ** exponent
}

/** Faster than a world best, or over 48 hours. */
export function isImpossible(activity: Pick<Activity, 'sport' | 'durationSec' | 'distanceM'>): boolean {
  const marks = FASTEST[activity.sport]
  if (activity.durationSec > LONGEST_EFFORT_SEC) return true
  return !!marks && !!activity.distanceM && activity.durationSec < fastestSec(marks, activity.distanceM)
}

const SLOWEST_SEC_PER_KM = 1800

/** Why a stated result can't be true, or null when it can. */
export function impossibleResult({ distanceM, timeSec }: Performance): string | null {
  const isTooSlow = timeSec / (distanceM / 1000) > SLOWEST_SEC_PER_KM
  if (!isTooSlow && !isImpossible({ sport: 'run', durationSec: timeSec, distanceM })) return null
  const cause = isTooSlow ? 'slower than a slow walk' : 'faster than the world best'
  return `A time of ${spellTime(timeSec)} for ${raceNameOf(distanceM) ?? 'that distance'} is ${cause}. Check the time and the distance.`
}

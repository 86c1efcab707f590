import { DEFAULT_PACES, middle, RUN_ZONES, SWIM_ZONES } from '../../library'
import type { Paces } from '../../library'
import type { Distance, EnduranceSport, OnboardedState } from '../../records'
import { METRES_PER_YARD } from '../../units'
import { downToFive } from '../amounts'

export type BySport = Record<EnduranceSport, number>

type Span = [demanded: number, most: number]

/**
 * The longest sessions that a season builds to, near those of public beginners' plans, and the most that brings more
 * than it costs: minutes, and metres for the swim. The longest run is `km` where that comes first.
 */
const RACES: Record<Distance, { hours: number; km?: number; run: Span; bike?: Span; swim?: Span }> = {
  '5k': { hours: 1.5, km: 5, run: [30, 75] },
  '10k': { hours: 2, km: 9, run: [70, 100] },
  half: { hours: 3.5, km: 17, run: [130, 135] },
  marathon: { hours: 5, km: 32, run: [195, 195] },
  sprint: { hours: 3, run: [40, 75], bike: [70, 150], swim: [1000, 2500] },
  olympic: { hours: 5, run: [60, 100], bike: [100, 190], swim: [1800, 3000] },
  half_ironman: { hours: 7, run: [105, 135], bike: [195, 270], swim: [2300, 3500] },
  full_ironman: { hours: 11, run: [160, 160], bike: [320, 350], swim: [3800, 4200] },
}
const MOST = { runM: 35_000, swimMin: 100, runnersRideMin: 150 }
const REST_SEC_PER_100_M = 12
/** With less running than this a week has three runs, and with more at least four. */
export const FOUR_RUNS_FROM_MIN = 190
/** Of a week's running, in every second week at most, and only as far as the race demands. */
export const GREATEST_LONG_RUN_SHARE = 0.7

export const isLongCourse = (distance: Distance): boolean => RACES[distance].run[0] > 100

export function usualLongRunShare(distance: Distance, hasFourRuns: boolean): number {
  return hasFourRuns && distance !== 'marathon' ? 0.35 : 0.5
}

/** Metres a minute at the middle of zone 2. A swim's rests at the wall are counted in. */
export function easySpeed(
  sport: 'run' | 'swim',
  { thresholdPaceSecPerKm, cssSecPer100m, pool }: Paces,
): number {
  const threshold = thresholdPaceSecPerKm ?? DEFAULT_PACES.thresholdPaceSecPerKm
  if (sport === 'run') return (600 * middle(RUN_ZONES[2])) / threshold
  const rest = REST_SEC_PER_100_M / (pool === '25yd' ? METRES_PER_YARD : 1)
  return 6000 / ((cssSecPer100m ?? DEFAULT_PACES.cssSecPer100m) + middle(SWIM_ZONES[2]) + rest)
}

export type Length = { minutes: number; distanceM: number | null }
export type Demands = { run: Length; bike?: Length; swim?: Length; leastHours: number }

export function lengthOf(sport: EnduranceSport, minutes: number, paces: Paces): Length {
  return { minutes, distanceM: sport === 'bike' ? null : Math.round(minutes * easySpeed(sport, paces)) }
}

/** What the goal race asks of a season, at the athlete's easy paces. */
export function demandsOf({ goal, profile }: OnboardedState): Demands {
  const { hours, km = Infinity, run, bike, swim } = RACES[goal.distance]
  const byDistance = { minutes: Math.ceil((km * 1000) / easySpeed('run', profile)), distanceM: km * 1000 }
  const swimMin = Math.min(MOST.swimMin, Math.ceil((swim?.[0] ?? 0) / easySpeed('swim', profile)))
  return {
    run: byDistance.minutes < run[0] ? byDistance : lengthOf('run', run[0], profile),
    bike: bike && lengthOf('bike', bike[0], profile),
    swim: swim && { minutes: swimMin, distanceM: swim[0] },
    leastHours: hours,
  }
}

/** The most minutes that the planner gives a session of each sport. */
export function capsOf({ goal, profile }: OnboardedState): BySport {
  const { run, bike, swim } = RACES[goal.distance]
  return {
    run: Math.min(run[1], downToFive(MOST.runM / easySpeed('run', profile))),
    bike: bike?.[1] ?? MOST.runnersRideMin,
    swim: Math.min(MOST.swimMin, Math.ceil((swim?.[1] ?? Infinity) / easySpeed('swim', profile))),
  }
}

import { DEFAULT_PACES, middle, RUN_ZONES, SWIM_ZONES } from '../../library'
import type { Paces } from '../../library'
import { isTriathlon } from '../../records'
import type { Distance, OnboardedState } from '../../records'
import { METRES_PER_YARD } from '../../units'
import { downToFive, upToFive } from '../amounts'

export const ENDURANCE_SPORTS = ['run', 'bike', 'swim'] as const
export type EnduranceSport = (typeof ENDURANCE_SPORTS)[number]
export type BySport = Record<EnduranceSport, number>

interface Race {
  /** The longest run is `runKm` or `runMin`, whichever comes first. */
  runKm?: number
  runMin: number
  rideMin?: number
  swimM?: number
  leastHours: number
  /** Beyond these, a long session costs more than it brings. */
  most: { runMin: number; rideMin?: number; swimM?: number }
}

/** The longest sessions that a season builds to, near those of public beginners' plans. */
const RACES: Record<Distance, Race> = {
  '5k': { runKm: 5, runMin: 30, leastHours: 1.5, most: { runMin: 75 } },
  '10k': { runKm: 9, runMin: 70, leastHours: 2, most: { runMin: 100 } },
  half: { runKm: 17, runMin: 130, leastHours: 3.5, most: { runMin: 135 } },
  marathon: { runKm: 32, runMin: 195, leastHours: 5, most: { runMin: 195 } },
  sprint: {
    runMin: 40,
    rideMin: 70,
    swimM: 1000,
    leastHours: 3,
    most: { runMin: 75, rideMin: 150, swimM: 2500 },
  },
  olympic: {
    runMin: 60,
    rideMin: 100,
    swimM: 1800,
    leastHours: 5,
    most: { runMin: 100, rideMin: 190, swimM: 3000 },
  },
  half_ironman: {
    runMin: 105,
    rideMin: 195,
    swimM: 2300,
    leastHours: 7,
    most: { runMin: 135, rideMin: 270, swimM: 3500 },
  },
  full_ironman: {
    runMin: 160,
    rideMin: 320,
    swimM: 3800,
    leastHours: 11,
    most: { runMin: 160, rideMin: 350, swimM: 4200 },
  },
}
const LONGEST_RUN_KM = 35
const LONGEST_SWIM_MIN = 100
const REST_SEC_PER_100_M = 12

export function isLongCourse(distance: Distance): boolean {
  return RACES[distance].runMin > 100
}

/** Metres a minute at the middle of zone 2. A swim's rests at the wall are counted in. */
export function easySpeed(sport: 'run' | 'swim', paces: Paces): number {
  if (sport === 'run') {
    const threshold = paces.thresholdPaceSecPerKm ?? DEFAULT_PACES.thresholdPaceSecPerKm
    return (600 * middle(RUN_ZONES[2])) / threshold
  }
  const css = paces.cssSecPer100m ?? DEFAULT_PACES.cssSecPer100m
  const rest = REST_SEC_PER_100_M / (paces.pool === '25yd' ? METRES_PER_YARD : 1)
  return 6000 / (css + middle(SWIM_ZONES[2]) + rest)
}

export interface Length {
  minutes: number
  distanceM: number | null
}

export function lengthOf(sport: EnduranceSport, minutes: number, paces: Paces): Length {
  return { minutes, distanceM: sport === 'bike' ? null : Math.round(minutes * easySpeed(sport, paces)) }
}

export type Demands = { run: Length; bike?: Length; swim?: Length; leastHours: number }

/** What the goal race asks of a season, at the athlete's easy paces. */
export function demandsOf({ goal, profile }: OnboardedState): Demands {
  const { runKm = Infinity, runMin, rideMin, swimM, leastHours } = RACES[goal.distance]
  const { minutes, distanceM } = lengthOf('run', runMin, profile)
  const run =
    (distanceM ?? 0) <= runKm * 1000
      ? { minutes, distanceM }
      : { minutes: Math.ceil((runKm * 1000) / easySpeed('run', profile)), distanceM: runKm * 1000 }
  if (!rideMin || !swimM) return { run, leastHours }
  const swimMin = Math.ceil(swimM / easySpeed('swim', profile))
  return {
    run,
    bike: { minutes: rideMin, distanceM: null },
    swim: { minutes: Math.min(LONGEST_SWIM_MIN, swimMin), distanceM: swimM },
    leastHours,
  }
}

/** The most minutes that the planner gives a session of each sport. A runner rides only to fill hours. */
export function capsOf({ goal, profile }: OnboardedState): BySport {
  const { runMin, rideMin = 150, swimM = Infinity } = RACES[goal.distance].most
  return {
    run: Math.min(runMin, downToFive((LONGEST_RUN_KM * 1000) / easySpeed('run', profile))),
    bike: rideMin,
    swim: Math.min(LONGEST_SWIM_MIN, upToFive(swimM / easySpeed('swim', profile))),
  }
}

/** With less running than this a week has three runs, and with more at least four. */
export const FOUR_RUNS_FROM_MIN = 190
export const runsIn = (runningMin: number): number => (runningMin < FOUR_RUNS_FROM_MIN ? 3 : 4)

/** The most of a week's running that its long run usually is. */
export function usualLongRunShare(distance: Distance, runs: number): number {
  return runs <= 3 || distance === 'marathon' ? 0.5 : 0.35
}

/** Where the race demands it, in every second week at most. */
export const GREATEST_LONG_RUN_SHARE = 0.7

export function usualShares(distance: Distance): BySport {
  if (!isTriathlon(distance)) return { run: 1, bike: 0, swim: 0 }
  return isLongCourse(distance) ? { run: 0.3, bike: 0.53, swim: 0.17 } : { run: 0.3, bike: 0.45, swim: 0.25 }
}

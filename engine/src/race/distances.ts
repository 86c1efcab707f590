import { addDays, mondayOf } from '../calendar'
import { isTriathlon } from '../records'
import type { Day, Distance, Goal, RunDistance, TriDistance, Zone } from '../records'
import type { SecondsRange } from '../units'

export const RUN_METRES: Record<RunDistance, number> = {
  '5k': 5000,
  '10k': 10_000,
  half: 21_097.5,
  marathon: 42_195,
}

export interface Triathlon {
  metres: { swim: number; bike: number; run: number }
  t1Sec: number
  t2Sec: number
  /** Percent of FTP that an age-group athlete can hold and still run. */
  ftpPercent: { least: number; usual: number; most: number }
  /** How much slower the run is than the same distance on fresh legs. */
  runSlowdown: number
}

export const TRIATHLONS: Record<TriDistance, Triathlon> = {
  sprint: {
    metres: { swim: 750, bike: 20_000, run: RUN_METRES['5k'] },
    t1Sec: 180,
    t2Sec: 120,
    ftpPercent: { least: 90, usual: 92, most: 105 },
    runSlowdown: 0.05,
  },
  olympic: {
    metres: { swim: 1500, bike: 40_000, run: RUN_METRES['10k'] },
    t1Sec: 240,
    t2Sec: 120,
    ftpPercent: { least: 85, usual: 85, most: 95 },
    runSlowdown: 0.07,
  },
  half_ironman: {
    metres: { swim: 1900, bike: 90_000, run: RUN_METRES.half },
    t1Sec: 300,
    t2Sec: 240,
    ftpPercent: { least: 75, usual: 76, most: 85 },
    runSlowdown: 0.12,
  },
  full_ironman: {
    metres: { swim: 3800, bike: 180_000, run: RUN_METRES.marathon },
    t1Sec: 540,
    t2Sec: 360,
    ftpPercent: { least: 65, usual: 68, most: 80 },
    runSlowdown: 0.22,
  },
}

/** The metres run in a race: all of it, or a triathlon's last leg. */
export function runMetres(distance: Distance): number {
  return isTriathlon(distance) ? TRIATHLONS[distance].metres.run : RUN_METRES[distance]
}

const minutes = (least: number, most: number): SecondsRange => ({ least: least * 60, most: most * 60 })

/** From about the world best to a generous cut-off. */
export const PLAUSIBLE_SECONDS: Record<Distance, SecondsRange> = {
  '5k': minutes(12.5, 75),
  '10k': minutes(26, 150),
  half: minutes(56, 240),
  marathon: minutes(118, 480),
  sprint: minutes(48, 180),
  olympic: minutes(95, 300),
  half_ironman: minutes(185, 510),
  full_ironman: minutes(435, 1020),
}

/** Each taper week's share of peak volume, race week last. The race itself is not counted. */
export const TAPER_SHARES: Record<Distance, number[]> = {
  '5k': [0.6],
  '10k': [0.8, 0.55],
  half: [0.7, 0.5],
  marathon: [0.8, 0.6, 0.4],
  sprint: [0.6],
  olympic: [0.8, 0.55],
  half_ironman: [0.7, 0.5],
  full_ironman: [0.75, 0.55, 0.35],
}

/** Days after the race with no training, and before any hard session. */
export const RECOVERY_DAYS: Record<Distance, { rest: number; beforeIntensity: number }> = {
  '5k': { rest: 1, beforeIntensity: 4 },
  '10k': { rest: 2, beforeIntensity: 7 },
  half: { rest: 3, beforeIntensity: 12 },
  marathon: { rest: 5, beforeIntensity: 21 },
  sprint: { rest: 1, beforeIntensity: 4 },
  olympic: { rest: 2, beforeIntensity: 7 },
  half_ironman: { rest: 3, beforeIntensity: 12 },
  full_ironman: { rest: 7, beforeIntensity: 28 },
}

/** A distance as it reads inside a sentence: "a half marathon", "your 5K". */
export const DISTANCE_WORDS: Record<Distance, string> = {
  '5k': '5K',
  '10k': '10K',
  half: 'half marathon',
  marathon: 'marathon',
  sprint: 'sprint triathlon',
  olympic: 'Olympic triathlon',
  half_ironman: 'half-distance triathlon',
  full_ironman: 'full-distance triathlon',
}

/** The first Monday that adds no more fitness. */
export function taperStartOf(raceDate: Day, distance: Distance): Day {
  return addDays(mondayOf(raceDate), 7 - 7 * TAPER_SHARES[distance].length)
}

/** Race day and the six days before it. */
export function isRaceWeek({ raceDate }: Goal, day: Day): boolean {
  return raceDate !== null && day <= raceDate && addDays(day, 7) > raceDate
}

/** The zone in which each race is mostly spent. */
export const RACE_ZONES: Record<Distance, Zone> = {
  '5k': 5,
  '10k': 4,
  half: 4,
  marathon: 3,
  sprint: 4,
  olympic: 4,
  half_ironman: 3,
  full_ironman: 2,
}

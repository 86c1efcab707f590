import { RUN_DISTANCES } from '../records'
import type { RunDistance } from '../records'
import { RUN_METRES } from './distances'

/** How real runners' times depart from Riegel's formula. Every figure is the logarithm of a ratio of times. */
export interface RunnerModel {
  /** What the middle runner on 50 km a week loses between a 5K and a 10K, a half marathon and a marathon. */
  losses: number[]
  /** How each loss changes with `volumeOf` the weekly distance. */
  slopes: number[]
  /** The scale of the logistic spread around the middle runner, for each of `PAIRS`. */
  spreads: number[]
  /** How the spread's logarithm changes with `volumeOf`. */
  narrowing: number
}

export const PAIRS: [RunDistance, RunDistance][] = RUN_DISTANCES.flatMap((shorter, index) =>
  RUN_DISTANCES.slice(index + 1).map((longer): [RunDistance, RunDistance] => [shorter, longer]),
)

/** Fitted by `tools/fitRunners.ts` to what 956 recreational runners reported to Vickers and Vertosick (2016). */
const FITTED: RunnerModel = {
  losses: [0.012, 0.024, 0.0944],
  slopes: [-0.0069, -0.037, -0.0943],
  spreads: [0.0328, 0.0316, 0.0446, 0.0295, 0.0446, 0.0344],
  narrowing: -0.955,
}

/** Few runners lie outside these weekly distances, so the model stops at them. */
export const FEWEST_WEEKLY_KM = 15
const KM = { least: FEWEST_WEEKLY_KM, leastForSpread: 35, most: 130 }

function volumeOf(weeklyKm: number, leastKm: number): number {
  return Math.log((Math.max(leastKm, Math.min(KM.most, weeklyKm)) + 10) / 60)
}

/** What the middle runner loses against the formula between a 5K and any distance. */
export function lossOver(metres: number, weeklyKm: number, model = FITTED): number {
  const volume = volumeOf(weeklyKm, KM.least)
  let [fromM, fromLoss] = [RUN_METRES['5k'], 0]
  if (metres <= fromM) return 0
  for (const [index, loss] of model.losses.entries()) {
    const toM = RUN_METRES[RUN_DISTANCES[index + 1] as RunDistance]
    const toLoss = loss + (model.slopes[index] as number) * volume
    if (metres <= toM)
      return fromLoss + ((toLoss - fromLoss) * Math.log(metres / fromM)) / Math.log(toM / fromM)
    ;[fromM, fromLoss] = [toM, toLoss]
  }
  return fromLoss
}

/** How widely runners with a result at one distance finish at another. Null for the same one, which has no data. */
export function spreadBetween(
  a: RunDistance,
  b: RunDistance,
  weeklyKm: number,
  model = FITTED,
): number | null {
  const spread = model.spreads[PAIRS.findIndex((pair) => a !== b && pair.includes(a) && pair.includes(b))]
  return spread === undefined
    ? null
    : spread * Math.exp(model.narrowing * volumeOf(weeklyKm, KM.leastForSpread))
}

/** The share of runners who finish at or under a time, of those whose middle one takes `likelySec`. */
export function shareUnder(sec: number, likelySec: number, spread: number): number {
  return 1 / (1 + (likelySec / sec) ** (1 / spread))
}

/** The time that this share of them finish at or under. */
export function timeOfShare(share: number, likelySec: number, spread: number): number {
  return likelySec * (share / (1 - share)) ** spread
}

/** "about 2 in 10" */
export function formatChance(chance: number): string {
  const tenths = Math.round(chance * 10)
  return tenths === 0 ? 'under 1 in 10' : tenths === 10 ? 'over 9 in 10' : `about ${tenths} in 10`
}

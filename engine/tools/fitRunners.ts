// Fits and cross-validates the model in src/race/realRunners.ts: npx tsx engine/tools/fitRunners.ts <runners.csv>
// The file has a row a runner, with the columns typicalKmPerWeek, 5kSec, 10kSec, halfSec and marathonSec.
import { readFileSync } from 'node:fs'
import { lossOver, PAIRS, riegel, RUN_METRES, shareUnder, spreadBetween, timeOfShare } from '../src/race'
import type { RunnerModel } from '../src/race'

const FOLDS = 10
const SHARES = [0.05, 0.15, 0.25, 0.4, 0.5, 0.6, 0.7, 0.85, 0.95]
const WEEKLY_KM_GROUPS = [0, 48, 80, Infinity]
const SMALLEST_GROUP = 25

const [header = [], ...rows] = readFileSync(process.argv[2] ?? '', 'utf8')
  .trim()
  .split(/\r?\n/)
  .map((line) => line.split(','))

const races = rows.flatMap((row, runner) => {
  const figure = (column: string): number => Number(row[header.indexOf(column)])
  return PAIRS.filter((pair) => pair.every((distance) => figure(`${distance}Sec`) > 0)).map(([from, to]) => ({
    runner,
    from,
    to,
    km: figure('typicalKmPerWeek'),
    formulaSec: riegel({ distanceM: RUN_METRES[from], timeSec: figure(`${from}Sec`) }, RUN_METRES[to]),
    sec: figure(`${to}Sec`),
  }))
})
type Race = (typeof races)[number]

function expectation(
  { from, to, km, formulaSec }: Race,
  model: RunnerModel,
): [likelySec: number, spread: number] {
  const loss = lossOver(RUN_METRES[to], km, model) - lossOver(RUN_METRES[from], km, model)
  return [formulaSec * Math.exp(loss), spreadBetween(from, to, km, model) as number]
}

function modelOf(figures: number[]): RunnerModel {
  const [narrowing = 0] = figures.slice(12)
  return {
    losses: figures.slice(0, 3),
    slopes: figures.slice(3, 6),
    spreads: figures.slice(6, 12),
    narrowing: 10 * narrowing,
  }
}

/** Quantile loss, which a few misreported times can't pull far. */
function misfit(figures: number[], sample: Race[]): number {
  const model = modelOf(figures)
  let sum = 0
  for (const race of sample) {
    const expected = expectation(race, model)
    for (const share of SHARES) {
      const error = Math.log(race.sec / timeOfShare(share, ...expected))
      sum += Math.max(share * error, (share - 1) * error)
    }
  }
  return sum
}

/** Moves one figure at a time, in ever smaller steps. */
function fit(sample: Race[]): RunnerModel {
  let figures = [0, 0, 0, 0, 0, 0, ...PAIRS.map(() => 0.03), 0]
  let least = misfit(figures, sample)
  for (let step = 0.016; step > 0.0001;) {
    const before = least
    for (const index of figures.keys())
      for (const move of [step, -step]) {
        const moved = figures.with(index, (figures[index] as number) + move)
        const tried = misfit(moved, sample)
        if (tried < least) [figures, least] = [moved, tried]
      }
    if (least === before) step /= 2
  }
  return modelOf(figures)
}

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length

const heldOut = Array.from({ length: FOLDS }, (_, fold) => {
  const model = fit(races.filter(({ runner }) => runner % FOLDS !== fold))
  return races
    .filter(({ runner }) => runner % FOLDS === fold)
    .map((race) => ({ ...race, expected: expectation(race, model) }))
}).flat()

const gaps = PAIRS.flatMap((pair) =>
  WEEKLY_KM_GROUPS.slice(1).flatMap((below, index) => {
    const group = heldOut.filter(
      ({ from, to, km }) =>
        from === pair[0] && to === pair[1] && km >= (WEEKLY_KM_GROUPS[index] as number) && km < below,
    )
    if (group.length < SMALLEST_GROUP) return []
    const gapAt = (share: number): number =>
      Math.abs(share - mean(group.map(({ sec, expected }) => Number(shareUnder(sec, ...expected) <= share))))
    return SHARES.slice(1, -1).map(gapAt)
  }),
)
const marathons = heldOut.filter(({ from, to }) => from === 'half' && to === 'marathon')
const minutesOff = (secOf: (race: (typeof marathons)[number]) => number): string =>
  (mean(marathons.map((race) => Math.abs(race.sec - secOf(race)))) / 60).toFixed(1)

console.log(
  JSON.stringify(fit(races), (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(4)) : value,
  ),
)
console.log(
  `${races.length} pairs of times. Held out, the chance is ${(100 * mean(gaps)).toFixed(1)} points off on average.`,
)
console.log(
  `From a half, a marathon is missed by ${minutesOff(({ expected }) => expected[0])} minutes, and by the formula by ${minutesOff(({ formulaSec }) => formulaSec)}.`,
)

import { addDays } from '../calendar'
import type { Day, EnduranceSport, Logbook } from '../records'

/** How much better the athlete was going on a day than at the start, as the logarithm of a ratio. Never negative. */
export interface TrendPoint {
  date: Day
  gain: number
}

/** The start is the sessions from four weeks before its day to three after, and the present the last four weeks'. */
const DAYS = { beforeStart: 28, afterStart: 21, present: 28 }
/** Either takes in more days until it holds this many. */
const FEWEST_SAMPLES = 4
/** The first points count only in part, so that a trend never arrives in one step. */
const EASED_IN_OVER = 4
/** One session is noisy by about 2%. That counts as six samples beside the athlete's own scatter. */
const USUAL_NOISE = { variance: 0.02 ** 2, samples: 6 }
/** Standard errors that are taken off a gain, so that noise alone seldom shows as one. */
const DOUBT = 0.9

interface Dated {
  date: Day
  kind: string
  value: number
}

/** Running sums of each kind of sample. */
type Sums = Map<string, { count: number; sum: number; squares: number }>

function count(sums: Sums, { kind, value }: Dated, times: 1 | -1): void {
  const { count = 0, sum = 0, squares = 0 } = sums.get(kind) ?? {}
  sums.set(kind, { count: count + times, sum: sum + times * value, squares: squares + times * value * value })
}

/** Compares like with like, and weighs each kind by how well both sides know it. */
function gainBetween(start: Sums, present: Sums): number {
  let [weights, gained] = [0, 0]
  start.forEach((then, kind) => {
    const now = present.get(kind)
    if (!now?.count) return
    const scatter = then.squares - then.sum ** 2 / then.count + now.squares - now.sum ** 2 / now.count
    const variance =
      (USUAL_NOISE.variance * USUAL_NOISE.samples + scatter) /
      (USUAL_NOISE.samples + then.count + now.count - 2)
    const weight = 1 / (variance / then.count + variance / now.count)
    weights += weight
    gained += weight * (now.sum / now.count - then.sum / then.count)
  })
  return weights === 0 ? 0 : Math.max(0, gained / weights - DOUBT / Math.sqrt(weights))
}

function trace({ weeks }: Logbook, sport: EnduranceSport, from: Day): TrendPoint[] {
  const [first, last] = [addDays(from, -DAYS.beforeStart), addDays(from, DAYS.afterStart)]
  const [start, present]: [Sums, Sums] = [new Map(), new Map()]
  const held: Dated[] = []
  const points: TrendPoint[] = []
  let atStart = 0
  for (const { weekStart, samples } of weeks)
    for (const [weekday, kind, level] of samples) {
      const sample = { date: addDays(weekStart, weekday), kind, value: level / 1000 }
      if (!kind.startsWith(sport) || sample.date < first) continue
      if (sample.date < last || atStart < FEWEST_SAMPLES) {
        count(start, sample, 1)
        atStart++
        continue
      }
      count(present, sample, 1)
      held.push(sample)
      const tooOld = addDays(sample.date, -DAYS.present)
      while (held.length > FEWEST_SAMPLES && (held[0] as Dated).date <= tooOld)
        count(present, held.shift() as Dated, -1)
      if (held.length < FEWEST_SAMPLES) continue
      const weight = Math.min(1, (points.length + 1) / EASED_IN_OVER)
      points.push({ date: sample.date, gain: weight * gainBetween(start, present) })
    }
  return points
}

const traced = new WeakMap<Logbook, Map<string, TrendPoint[]>>()

/** The trend after each steady session since a day. The athlete is compared only with themselves at that time. */
export function trendSince(logbook: Logbook, sport: EnduranceSport, from: Day): TrendPoint[] {
  if (!traced.has(logbook)) traced.set(logbook, new Map())
  const known = traced.get(logbook) as Map<string, TrendPoint[]>
  if (!known.has(sport + from)) known.set(sport + from, trace(logbook, sport, from))
  return known.get(sport + from) as TrendPoint[]
}

const TREND_COUNTS_FOR_DAYS = 90

/** The trend as it stands. Like a recorded run, it lapses 90 days after the last session. */
export function gainSince(logbook: Logbook, sport: EnduranceSport, from: Day): number {
  const latest = trendSince(logbook, sport, from).at(-1)
  const thisWeek = logbook.weeks.at(-1)?.weekStart
  return latest && thisWeek && addDays(latest.date, TREND_COUNTS_FOR_DAYS) >= thisWeek ? latest.gain : 0
}

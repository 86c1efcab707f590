import type { Lap } from '../../records'

/** An effort as planned, with what lies between it and the effort before. */
export interface Sought {
  measure: 'sec' | 'metres'
  length: number
  /** The share by which its laps may miss that length. */
  leeway: number
  sec: number
  gapSec: number
}

/** The laps from `start` up to `end`, added up. */
export interface Stretch {
  start: number
  end: number
  sec: number
  metres: number
  /** Watts, or metres a second. */
  output: number
}

interface Match {
  stretch: Stretch
  effort: number
  cost: number
  before: Match | undefined
}

/** What leaving an effort unmatched costs. A match at the edge of its leeway costs 1. */
const MISS_COST = 2.5
/** The mean cost of a match, above which the laps are another session's. */
const WORST_MISFIT = 1.5
const MOST_MISSED_IN_A_ROW = 2
/** People stop the watch for a rest, so a break without a lap is common. */
const NO_LAP_COST = 0.8
/** Breaks are kept loosely, and short ones most of all. */
const GAP_SLACK_SEC = 30
/** An effort is at least this much stronger than the breaks beside it. */
const LEAST_CONTRAST = 1.03

/** No lap of an effort is weaker than this share of the whole, or it is a break. */
const LEAST_EVENNESS = 0.85

function summing(laps: Lap[], byPower: boolean): (start: number, end: number) => Stretch {
  const totals = [{ sec: 0, metres: 0, joules: 0 }]
  for (const { sec, metres = 0, watts = 0 } of laps) {
    const last = totals.at(-1)!
    totals.push({ sec: last.sec + sec, metres: last.metres + metres, joules: last.joules + watts * sec })
  }
  return (start, end) => {
    const [first, last] = [totals[start]!, totals[end]!]
    const [sec, metres] = [last.sec - first.sec, last.metres - first.metres]
    return { start, end, sec, metres, output: (byPower ? last.joules - first.joules : metres) / sec }
  }
}

function gapCost(gap: Stretch, plannedSec: number): number {
  if (gap.start === gap.end) return plannedSec === 0 ? 0 : NO_LAP_COST
  return 2 * Math.log((gap.sec + GAP_SLACK_SEC) / (plannedSec + GAP_SLACK_SEC)) ** 2
}

/**
 * The laps of each effort, or undefined for one that no laps fit. An effort may span several laps, and any laps may
 * lie between two efforts. Of all ways to match them in order, it takes the one that keeps closest to the plan.
 */
export function alignLaps(efforts: Sought[], laps: Lap[], byPower: boolean): (Stretch | undefined)[] {
  const stretchOf = summing(laps, byPower)
  const stronger = (stretch: Stretch, gap: Stretch): boolean =>
    gap.sec < 10 || stretch.output > gap.output * LEAST_CONTRAST

  const isEven = ({ start, end, output }: Stretch): boolean =>
    laps
      .slice(start, end)
      .every(
        ({ sec }, at) => sec < 10 || stretchOf(start + at, start + at + 1).output > output * LEAST_EVENNESS,
      )

  function candidates({ measure, length, leeway }: Sought): [Stretch, cost: number][] {
    const found: [Stretch, number][] = []
    for (let start = 0; start < laps.length; start++) {
      for (let end = start + 1; end <= laps.length && !laps[end - 1]!.kind; end++) {
        const stretch = stretchOf(start, end)
        const error = (stretch[measure] / length - 1) / leeway
        if (error > 1) break
        if (error >= -1 && stretch.output > 0 && isEven(stretch)) found.push([stretch, error ** 2])
      }
    }
    return found
  }

  const matches: Match[][] = []
  let plannedStart = 0
  efforts.forEach((sought, effort) => {
    plannedStart += sought.gapSec + (efforts[effort - 1]?.sec ?? 0)
    const row = candidates(sought).map(([stretch, misfit]) => {
      const warmUp = stretchOf(0, stretch.start)
      const opening = stronger(stretch, warmUp)
        ? effort * MISS_COST + gapCost(warmUp, plannedStart) / 10
        : Infinity
      let best: Match = { stretch, effort, cost: opening + misfit, before: undefined }
      let plannedSec = sought.gapSec
      for (let missed = 0; missed <= MOST_MISSED_IN_A_ROW && missed < effort; missed++) {
        const earlier = effort - missed - 1
        for (const before of matches[earlier]!) {
          const withoutGap = before.cost + misfit + missed * MISS_COST
          if (before.stretch.end > stretch.start || withoutGap >= best.cost) continue
          const gap = stretchOf(before.stretch.end, stretch.start)
          const cost = withoutGap + gapCost(gap, plannedSec)
          // A gap with a missed effort in it is no break to compare with.
          if (cost < best.cost && (missed > 0 || (stronger(stretch, gap) && stronger(before.stretch, gap))))
            best = { stretch, effort, cost, before }
        }
        plannedSec += efforts[earlier]!.sec + efforts[earlier]!.gapSec
      }
      return best
    })
    matches.push(row.filter(({ cost }) => cost < Infinity))
  })

  const total = ({ cost, effort }: Match): number => cost + (efforts.length - 1 - effort) * MISS_COST
  const aligned: (Stretch | undefined)[] = efforts.map(() => undefined)
  let match = matches
    .flat()
    .reduce<Match | undefined>((best, each) => (!best || total(each) < total(best) ? each : best), undefined)
  const cost = match ? total(match) : 0
  for (; match; match = match.before) aligned[match.effort] = match.stretch
  const matched = aligned.filter(Boolean).length
  const misfit = (cost - (efforts.length - matched) * MISS_COST) / matched
  return misfit <= WORST_MISFIT ? aligned : efforts.map(() => undefined)
}

import { riegel } from '@coach/engine/race'
import type { ActivityDetail, Performance } from '@coach/engine/records'
import { isActive, speedOf } from './steps'
import type { Step } from './steps'
import { between, eachWindow, meanOf, median, sumOf } from './sums'

const STRETCH = { leastM: 3000, nextLength: 1.25, steepestDescent: 0.01 }
const POWER_SEC = 1200
/** The heart takes minutes to settle, and drifts upwards in a long run. */
const STEADY = { fromSec: 300, toSec: 3600, leastSec: 600, pieceSec: 30, steepest: 0.04 }
const EVEN = { within: 0.15, leastShare: 0.75 }

/** Riegel's formula ranks performances alike at every distance. */
export const rankOf = (performance: Performance): number => riegel(performance, 1000)

/** The part of a run that predicts the fastest race. Stops in it count, so intervals don't pass for one effort. */
export function bestStretch(steps: Step[], scale: number): Performance | undefined {
  const count = steps.length
  const sec = between(steps, (step) => step.sec)
  const metres = between(steps, (step) => (isActive(step) ? scale * step.metres : 0))
  const heightAt = (index: number): number => steps[Math.max(0, index - 1)]?.heightM ?? NaN
  let best = { from: 0, to: 0, rank: Infinity }

  const counts = (from: number, to: number): boolean =>
    metres(from, to) >= STRETCH.leastM &&
    !(heightAt(from) - heightAt(to) > STRETCH.steepestDescent * metres(from, to))

  function consider(from: number, to: number): void {
    const rank = counts(from, to) ? rankOf({ distanceM: metres(from, to), timeSec: sec(from, to) }) : Infinity
    if (rank < best.rank) best = { from, to, rank }
  }

  // The fastest of a few lengths finds the place, and then each end is moved. Every pair of ends would be too slow.
  for (let length = STRETCH.leastM; length <= metres(0, count); length *= STRETCH.nextLength) {
    let fastest = { from: 0, to: 0, speed: 0 }
    eachWindow(count, metres, length, (from, to) => {
      const speed = metres(from, to) / sec(from, to)
      if (speed > fastest.speed && counts(from, to)) fastest = { from, to, speed }
    })
    consider(fastest.from, fastest.to)
  }
  if (best.rank === Infinity) return undefined
  for (let to = best.from; to <= count; to++) consider(best.from, to)
  for (let from = 0; from < best.to; from++) consider(from, best.to)
  return { distanceM: metres(best.from, best.to), timeSec: sec(best.from, best.to) }
}

export function bestPower(steps: Step[]): number | undefined {
  const sec = between(steps, (step) => step.sec)
  const joules = between(steps, (step) => (step.watts ?? 0) * step.sec)
  let best = 0
  eachWindow(
    steps.length,
    sec,
    POWER_SEC,
    (from, to) => (best = Math.max(best, joules(from, to) / sec(from, to))),
  )
  return best || undefined
}

interface Piece extends Pick<Step, 'sec' | 'metres' | 'hr'> {
  atSec: number
  heightM: number
}

function piecesOf(steps: Step[]): Piece[] {
  const sec = between(steps, (step) => step.sec)
  const pieces: Piece[] = []
  let next = 0
  eachWindow(steps.length, sec, STEADY.pieceSec, (from, to) => {
    if (from < next) return
    const part = steps.slice(from, (next = to))
    pieces.push({
      atSec: sec(0, from),
      sec: sec(from, to),
      metres: sumOf(part, (step) => step.metres),
      hr: meanOf(part, (step) => step.hr),
      heightM: (steps[to - 1] as Step).heightM,
    })
  })
  return pieces
}

/** Judged with its neighbours, since heights are noisy. A track without heights is level. */
function isLevel(_piece: Piece, index: number, pieces: Piece[]): boolean {
  const [before, ...around] = pieces.slice(Math.max(0, index - 2), index + 2)
  const riseM = (around.at(-1)?.heightM ?? NaN) - (before?.heightM ?? NaN)
  return !(Math.abs(riseM) > STEADY.steepest * sumOf(around, ({ metres }) => metres))
}

/** The level half-minutes near a run's usual speed. Null where its speed changes too much, as in intervals. */
export function steadyPart(steps: Step[], scale: number): NonNullable<ActivityDetail['steady']> | null {
  const level = piecesOf(steps.filter(isActive))
    .filter(isLevel)
    .filter(({ atSec }) => atSec >= STEADY.fromSec)
  const usual = median(level.map(speedOf)) ?? NaN
  const even = level.filter((piece) => Math.abs(speedOf(piece) / usual - 1) <= EVEN.within)
  const kept = even.filter(({ atSec }) => atSec < STEADY.toSec)
  const timeSec = sumOf(kept, ({ sec }) => sec)
  if (even.length < EVEN.leastShare * level.length || timeSec < STEADY.leastSec) return null
  const hasHr = kept.filter(({ hr }) => hr).length >= EVEN.leastShare * kept.length
  const avgHr = hasHr ? meanOf(kept, ({ hr }) => hr) : undefined
  return { distanceM: scale * sumOf(kept, ({ metres }) => metres), timeSec, avgHr: avgHr ?? null }
}

import { isRepeat, MIDDLING_PACES, someStep, totalSeconds } from '../library'
import { MOST_NESTING, MOST_REPEATS, MOST_REPS, MOST_WRITTEN_STEPS } from '../records'
import type { Sport, Step } from '../records'

export const MOST_OWN_TEMPLATES = 100
const MOST_STEPS_DONE = 500
const MOST_HOURS: Record<Sport, number> = { run: 12, bike: 12, swim: 6, strength: 3, mobility: 3 }

interface Extent {
  written: number
  done: number
  depth: number
  mostRepeats: number
}

/** Counted without writing the repeats out, so that a huge session is refused as quickly as a small one. */
function extentOf(steps: Step[]): Extent {
  const extent = { written: 0, done: 0, depth: 0, mostRepeats: 0 }
  for (const step of steps) {
    const inner = isRepeat(step) ? extentOf(step.steps) : { written: 1, done: 1, depth: -1, mostRepeats: 0 }
    const rounds = isRepeat(step) ? step.repeat : 1
    extent.written += inner.written
    extent.done += rounds * inner.done
    extent.depth = Math.max(extent.depth, inner.depth + 1)
    extent.mostRepeats = Math.max(extent.mostRepeats, rounds, inner.mostRepeats)
  }
  return extent
}

/** The limit on size that an own session breaks, in words. */
export function sizeFault(steps: Step[], sport: Sport): string | null {
  const { written, done, depth, mostRepeats } = extentOf(steps)
  if (depth > MOST_NESTING) return `Repeats can nest ${MOST_NESTING} deep at most.`
  if (mostRepeats > MOST_REPEATS) return `A step can be repeated ${MOST_REPEATS} times at most.`
  if (written > MOST_WRITTEN_STEPS) return `A session can have ${MOST_WRITTEN_STEPS} steps at most.`
  if (done > MOST_STEPS_DONE)
    return `With its repeats written out, a session can have ${MOST_STEPS_DONE} steps at most.`
  if (someStep(steps, ({ reps = 0 }) => reps > MOST_REPS))
    return `A step can have ${MOST_REPS} repetitions at most.`
  const hours = totalSeconds(steps, sport, MIDDLING_PACES) / 3600
  return hours <= MOST_HOURS[sport]
    ? null
    : `This would take over ${MOST_HOURS[sport]} hours. Check its units.`
}

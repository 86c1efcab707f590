import { Mean, median } from './sums'
import type { Track } from './track'

/** Long enough to even out a receiver's jitter, and short enough to show a jump. */
const STEP_SEC = 5
/** A track of many days gets longer steps, so that memory stays bounded. */
const MOST_STEPS = 40_000
const GAP = { leastSec: 20, timesUsual: 4 }
/** A clock that goes back further than this was set, and the recording goes on from there. */
const SLIP_SEC = 60

/** A few seconds of a track. */
export interface Step {
  startMs: number
  sec: number
  metres: number
  /** At its end. */
  heightM: number
  hr: number | undefined
  watts: number | undefined
  /** No point was recorded in it, for much longer than is usual in this file. */
  isGap: boolean
  /** A pause is no part of the workout. Nor is a lift: time on the move by other means, such as a car. */
  kind: 'active' | 'pause' | 'lift'
}

export const speedOf = ({ metres, sec }: Pick<Step, 'metres' | 'sec'>): number => metres / sec
export const isActive = ({ kind }: Step): boolean => kind === 'active'

function usualIntervalSec({ ms }: Track): number {
  return (median(ms.map((each, index) => each - (ms[index - 1] ?? NaN) || NaN)) ?? 0) / 1000
}

/** A track's timed points as steps. What the file itself marks as stopped is a pause. */
export function stepsOf(track: Track): Step[] {
  const [ways, intervalSec] = [track.metres, usualIntervalSec(track)]
  const gapSec = Math.max(GAP.leastSec, GAP.timesUsual * intervalSec)
  const stepMs = 1000 * Math.max(STEP_SEC, (ways.length * intervalSec) / MOST_STEPS)
  const steps: Step[] = []
  let [startMs, lastMs, metres, heightM, hr, watts] = [NaN, NaN, 0, NaN, new Mean(), new Mean()]
  let [untimedM, isStopped] = [0, false]

  function endStep(kind: Step['kind'] = 'active', isGap = false): void {
    const sec = (lastMs - startMs) / 1000
    if (sec > 0) steps.push({ startMs, sec, metres, heightM, hr: hr.value, watts: watts.value, isGap, kind })
    ;[startMs, metres, hr, watts] = [lastMs, 0, new Mean(), new Mean()]
  }

  track.ms.forEach((ms, index) => {
    untimedM += ways[index] as number
    isStopped ||= track.restarts.has(index)
    const sec = (ms - lastMs) / 1000
    if (Number.isNaN(ms) || (sec <= 0 && sec > -SLIP_SEC)) return
    const isGap = sec > gapSec
    const standsAlone = isGap || isStopped || !(sec > 0)
    if (standsAlone) endStep()
    metres += untimedM
    if (!isGap) {
      hr.add(track.hr[index], sec)
      watts.add(track.watts[index], sec)
    }
    heightM = track.heightsM[index] as number
    lastMs = ms
    if (standsAlone || lastMs - startMs >= stepMs) endStep(isStopped ? 'pause' : 'active', isGap)
    untimedM = 0
    isStopped = false
  })
  metres += untimedM
  endStep()
  return steps
}

import { Refusal } from '@coach/engine/records'
import type { Activity } from '@coach/engine/records'
import { detailOf } from './detail'
import { measured } from './recording'
import type { Recording, Totals } from './recording'
import { cleaned } from './tracks/cleaning'
import { isActive, stepsOf } from './tracks/steps'
import type { Step } from './tracks/steps'
import { meanOf, sumOf } from './tracks/sums'
import { heartRate } from './tracks/track'

/** All that is kept of a recording. Positions never leave the reader. */
export interface Summary extends Pick<
  Activity,
  'sport' | 'start' | 'durationSec' | 'distanceM' | 'avgHr' | 'isSportUnknown' | 'detail'
> {
  /** Of the place where it was recorded. */
  utcOffsetMin?: number
}

export const EARLIEST_START_MS = Date.UTC(2000, 0, 1)

/** A track that goes on for this much past its totals holds a part that the device left out of them. */
const LEFT_OUT = { sec: 60, metres: 100 }
const JUMP_WORTH_MENDING = 0.01

const secOf = (steps: Step[]): number => sumOf(steps, ({ sec }) => sec)
const metresOf = (steps: Step[]): number => sumOf(steps, ({ metres }) => metres)

/** Some apps write kilometres for metres, or minutes for seconds. */
const unlessFarShort = (stated: number | undefined, tracked: number): number | undefined =>
  stated !== undefined && stated >= tracked / 10 ? stated : undefined

/** The stated totals, with any last lap that they miss. */
function completed(stated: Totals, active: Step[]): Totals {
  const { endMs = Infinity } = stated
  const sec = unlessFarShort(stated.sec, secOf(active))
  const metres = unlessFarShort(stated.metres, metresOf(active))
  const after = active.filter((step) => step.startMs + 500 * step.sec > endMs)
  const isLeftOut =
    sec !== undefined &&
    Math.min(secOf(after), secOf(active) - sec) >= LEFT_OUT.sec &&
    Math.min(metresOf(after), metresOf(active) - (metres ?? 0)) >= LEFT_OUT.metres
  return isLeftOut ? { startMs: stated.startMs, sec: sec + secOf(after) } : { ...stated, sec, metres }
}

/** Whether a device's own distance includes the jumps and lifts that its track shows. */
function holdsFaults(statedM: number, recorded: Step[], steps: Step[]): boolean {
  const recordedM = metresOf(recorded)
  const soundM = metresOf(steps.filter(({ kind }) => kind !== 'lift'))
  return recordedM - soundM > JUMP_WORTH_MENDING * statedM && statedM > (recordedM + soundM) / 2
}

function summaryOf(recording: Recording): Summary[] {
  const { sport = 'other', stated: given = {} } = recording
  const recorded = stepsOf(recording.track)
  const steps = cleaned(recorded, sport)
  const active = steps.filter(isActive)
  const stated = completed(given, active)
  const liftSec = secOf(steps.filter(({ kind }) => kind === 'lift'))
  const sec = measured((stated.sec ?? NaN) - liftSec) ?? secOf(active)
  if (sec < 1) return []

  const isFaulty = stated.metres !== undefined && holdsFaults(stated.metres, recorded, steps)
  const metres = (isFaulty ? undefined : stated.metres) ?? metresOf(active)
  const hr = (liftSec ? undefined : heartRate(stated.hr)) ?? meanOf(active, (step) => step.hr)
  const startMs = (steps[0]?.kind === 'lift' ? undefined : stated.startMs) ?? active[0]?.startMs
  if (startMs === undefined || !(startMs >= EARLIEST_START_MS))
    throw new Refusal('This file has no real start time. The clock of the device was probably not set.')

  const laps = liftSec > 0 || isFaulty ? [] : recording.laps
  const asRun = recording.sport ? steps : cleaned(recorded, 'run')
  const detail = detailOf({ ...recording, laps }, asRun, { ...stated, startMs, sec, metres })
  return [
    {
      sport,
      start: new Date(startMs).toISOString(),
      durationSec: Math.round(sec),
      distanceM: Math.round(metres) || null,
      avgHr: hr === undefined ? null : Math.round(hr),
      ...(!recording.sport && { isSportUnknown: true }),
      detail,
      utcOffsetMin: recording.utcOffsetMin,
    },
  ]
}

/** The recordings that were done and lasted any time, in whole units. Refuses a file that has none. */
export function summarise(recordings: Recording[]): Summary[] {
  const summaries = recordings.filter(({ refusal }) => !refusal).flatMap(summaryOf)
  if (summaries.length > 0) return summaries
  throw new Refusal(
    recordings.find(({ refusal }) => refusal)?.refusal ??
      'This file holds no recorded time, so there is no activity in it.',
  )
}

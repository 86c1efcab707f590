import { isImpossible } from '@coach/engine/race'
import type { ActivityDetail, Lap, Performance } from '@coach/engine/records'
import { measured } from './recording'
import type { RecordedLap, Recording, Totals } from './recording'
import { isActive } from './tracks/steps'
import type { Step } from './tracks/steps'
import { bestPower, bestStretch, rankOf, steadyPart } from './tracks/stretches'
import { meanOf, sumOf } from './tracks/sums'
import { heartRate } from './tracks/track'

const LAPS_KEPT = { least: 2, most: 100 }
const LEAST_SWIM_M = 200
const LEAST_PAUSE_SEC = 5

function keptLaps({ sport, laps = [] }: Recording): Lap[] | undefined {
  const kept = laps
    .filter(({ sec }) => sec >= 1)
    .map(({ sec, metres, hr, watts, kind }) => ({
      sec,
      metres: measured(metres),
      hr: heartRate(hr),
      watts: measured(watts),
      kind: sport === 'swim' && !metres ? 'recovery' : kind,
    }))
  return kept.length >= LAPS_KEPT.least && kept.length <= LAPS_KEPT.most ? kept : undefined
}

function bestSwim(laps: RecordedLap[]): Performance | undefined {
  return laps
    .filter(({ isDrill, metres = 0 }) => !isDrill && metres >= LEAST_SWIM_M)
    .map(({ metres = 0, sec }) => ({ distanceM: metres, timeSec: sec }))
    .filter(({ distanceM, timeSec }) => !isImpossible({ sport: 'swim', distanceM, durationSec: timeSec }))
    .sort((a, b) => rankOf(a) - rankOf(b))[0]
}

function stretchesOf({ sport, laps = [], track }: Recording, steps: Step[], metres = 0): ActivityDetail {
  if (sport === 'swim' && !track.hasPositions) return { bestStretch: bestSwim(laps) }
  const trackedM = sumOf(steps.filter(isActive), (step) => step.metres)
  if ((sport && sport !== 'run') || trackedM === 0) return {}
  // A treadmill run's total is calibrated afterwards, and its points are not.
  const scale = Math.min(1, metres / trackedM)
  return { bestStretch: bestStretch(steps, scale), steady: steadyPart(steps, scale) }
}

/** What is kept beside an activity's totals, in whole numbers and with nothing for what was not measured. */
export function detailOf(recording: Recording, steps: Step[], totals: Totals): ActivityDetail | undefined {
  const { startMs = NaN, sec = 0, metres, watts } = totals
  const active = steps.filter(isActive)
  const last = active.at(-1)
  const elapsedSec = last ? (last.startMs - startMs) / 1000 + last.sec : 0
  const json = JSON.stringify(
    {
      elapsedSec: elapsedSec >= sec + LEAST_PAUSE_SEC ? elapsedSec : undefined,
      laps: keptLaps(recording),
      avgPowerW: measured(watts) ?? measured(meanOf(active, (step) => step.watts)),
      best20MinPowerW: bestPower(steps),
      ...stretchesOf(recording, steps, metres),
    },
    (_name, value: unknown) => (typeof value === 'number' ? Math.round(value) : value),
  )
  return json === '{}' ? undefined : (JSON.parse(json) as ActivityDetail)
}

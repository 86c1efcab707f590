import { forecastFor, withRecordedRuns } from '../race'
import type { Activity, Day, OnboardedState } from '../records'

/** The forecast's own range. */
const NOTABLE_SHARE = 0.03

export function isNotableMove(fromSec: number, toSec: number): boolean {
  return Math.abs(toSec - fromSec) > NOTABLE_SHARE * fromSec
}

/** Of these activities, the one that the forecast now rests on, if together they have moved it notably. */
export function forecastMover(state: OnboardedState, ids: Set<string>, today: Day): Activity | undefined {
  const fresh = state.activities.filter(({ id }) => ids.has(id))
  if (!fresh.some(({ sport, distanceM }) => sport === 'run' && distanceM)) return undefined
  const forecastOf = (facts: OnboardedState) =>
    forecastFor(withRecordedRuns(facts, today), state.goal.distance)
  const { basis, predictedSec: toSec } = forecastOf(state)
  const mover = basis?.source !== 'test' ? fresh.find(({ id }) => id === basis?.id) : undefined
  if (!mover) return undefined
  const fromSec = forecastOf({
    ...state,
    activities: state.activities.filter(({ id }) => !ids.has(id)),
    efforts: state.efforts.filter(({ id, source }) => source === 'test' || !ids.has(id)),
  }).predictedSec
  return isNotableMove(fromSec, toSec) ? { ...mover, forecastMove: { fromSec, toSec } } : undefined
}

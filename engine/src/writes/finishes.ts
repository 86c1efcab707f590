import { distanceRacedOn, finishOf } from '../athlete'
import { dropEffort, impossibleResult, isResult, putResult, RUN_METRES } from '../race'
import { activitiesOf, activityOf, isTriathlon, putRecords } from '../records'
import type { Activity, OnboardedState, PlannedSession } from '../records'

/** Whether this activity is all of its race, and not one part or one leg. */
export function isWholeRace(state: OnboardedState, activity: Activity): boolean {
  const race = state.sessions.find(({ id, isRace }) => isRace && id === activity.matchedSessionId)
  if (!race) return activity.matchedSessionId === null
  const distance = distanceRacedOn(state, race.date)
  return (
    activitiesOf(state, race).length === 1 && !(distance && isTriathlon(distance) && activity.sport === 'run')
  )
}

/**
 * Gives a race one finish: its activity takes the time that the athlete gave, and a running race's finish is a result
 * with that activity's id, unless the athlete has left it out.
 */
export function withFinish(unsettled: OnboardedState, race: PlannedSession): OnboardedState {
  const main = activityOf(unsettled, race)
  if (!main) return unsettled
  const [timeSec, distance] = [finishOf(unsettled, race), distanceRacedOn(unsettled, race.date)]
  const isOff = timeSec && timeSec !== main.durationSec && isWholeRace(unsettled, main)
  const stored = isOff ? putRecords(unsettled, 'activities', { ...main, durationSec: timeSec }) : unsettled
  if (distance && isTriathlon(distance)) return stored
  const others = activitiesOf(stored, race).filter(({ id }) => id !== main.id)
  const state = others.reduce((next, { id }) => dropEffort(next, id), stored)
  const known = state.efforts.find((effort) => effort.id === main.id && isResult(effort))
  const distanceM = distance ? RUN_METRES[distance] : known?.distanceM
  const climbM = race.date === state.goal.raceDate ? state.goal.courseElevationM : known?.climbM
  if (timeSec && distanceM && !main.isLeftOut && !impossibleResult({ distanceM, timeSec }))
    return putResult(state, {
      id: main.id,
      date: main.date,
      distanceM,
      timeSec,
      source: 'entered',
      ...(climbM ? { climbM } : {}),
    })
  return known ? dropEffort(state, main.id) : state
}

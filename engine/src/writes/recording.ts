import { analyse } from '../athlete'
import { mondayOf, windowStart } from '../calendar'
import { replan } from '../planning'
import { dropEffort, isImpossible } from '../race'
import { dropRecords, putRecords } from '../records'
import type { Activity, Day, OnboardedState, PlannedSession } from '../records'
import { sessionSteps } from '../workout'
import { withoutMeasured } from './thresholds'

export function reopened({
  thresholdsBefore,
  thresholdsMeasured,
  ...session
}: PlannedSession): PlannedSession {
  return { ...session, status: 'planned', steps: null }
}

/** A race that stayed on record, being finished, when the goal or its date was changed. */
export function isFormerRace({ goal }: OnboardedState, { isRace, date }: PlannedSession): boolean {
  return isRace && date !== goal.raceDate
}

/** Opens a finished session again, and takes back the thresholds that it set as a test. A former race is skipped. */
export function reopen(state: OnboardedState, session: PlannedSession): OnboardedState {
  const status = isFormerRace(state, session) ? 'skipped' : 'planned'
  return putRecords(withoutMeasured(state, session), 'sessions', { ...reopened(session), status })
}

/** Stores an activity, finishes the session that it matches, and analyses it. */
export function recordActivity(state: OnboardedState, fields: Omit<Activity, 'isFlagged'>): OnboardedState {
  const activity = { ...fields, isFlagged: isImpossible(fields) }
  const session = state.sessions.find(({ id }) => id === activity.matchedSessionId)
  let next = putRecords(state, 'activities', activity)
  if (session)
    next = putRecords(next, 'sessions', { ...session, status: 'done', steps: sessionSteps(state, session) })
  return putRecords(next, 'analyses', analyse(next, activity))
}

/** Removes an activity with its analysis and its part in the forecast, and reopens its session. */
export function forgetActivity(state: OnboardedState, activity: Activity): OnboardedState {
  const session = state.sessions.find(({ id }) => id === activity.matchedSessionId)
  let next = dropRecords(state, 'activities', ({ id }) => id === activity.id)
  next = dropEffort(
    dropRecords(next, 'analyses', ({ activityId }) => activityId === activity.id),
    activity.id,
  )
  return session ? reopen(next, session) : next
}

/** Training that is recorded or removed after its week has closed changes what the open sessions rest on. */
export function replanIfLate(state: OnboardedState, dates: Day[], today: Day): OnboardedState {
  return dates.some((date) => date < mondayOf(today) && date >= windowStart(today))
    ? replan(state, today)
    : state
}

import { analyse, forecastMover } from '../athlete'
import { mondayOf, windowStart } from '../calendar'
import { withoutRecorded } from '../outlook'
import { redescribed, replan } from '../planning'
import { dropEffort, isImpossible } from '../race'
import { activityOf, dropRecords, isTuneUp, putRecords } from '../records'
import type { Activity, Day, OnboardedState, PlannedSession } from '../records'
import { sessionSteps } from '../workout'
import { withFinish } from './finishes'
import { rematched } from './matching'
import { withoutMeasured } from './thresholds'

function reopened({ thresholdsBefore, thresholdsMeasured, ...session }: PlannedSession): PlannedSession {
  return { ...session, status: 'planned', steps: null }
}

/** A race that stayed on record, being finished, when the goal or its date was changed. */
export function isFormerRace({ goal }: OnboardedState, session: PlannedSession): boolean {
  return session.isRace && !isTuneUp(session) && session.date !== goal.raceDate
}

/** Opens a finished session again, and takes back the thresholds that it set as a test. A former race is skipped. */
export function reopen(state: OnboardedState, session: PlannedSession): OnboardedState {
  const status = isFormerRace(state, session) ? 'skipped' : 'planned'
  const next = withoutMeasured(state, session)
  return putRecords(next, 'sessions', redescribed({ ...reopened(session), status }, next.profile))
}

/** A session is done for as long as it has an activity, and an analysis speaks of all of its session's. */
function withSessionsAndAnalyses(state: OnboardedState, touched: Activity[]): OnboardedState {
  const sessionIds = new Set(touched.flatMap(({ matchedSessionId }) => matchedSessionId ?? []))
  let next = state
  for (const session of state.sessions.filter(({ id }) => sessionIds.has(id))) {
    next = activityOf(state, session)
      ? putRecords(next, 'sessions', { ...session, status: 'done', steps: sessionSteps(state, session) })
      : reopen(next, session)
    if (session.isRace) next = withFinish(next, session)
  }
  const affected = next.activities.filter(
    (activity) => touched.includes(activity) || sessionIds.has(activity.matchedSessionId ?? ''),
  )
  return putRecords(next, 'analyses', ...affected.map((activity) => analyse(next, activity)))
}

/** Stores new or changed activities. One that leaves its session takes back the result that was entered with it. */
export function recordActivities(state: OnboardedState, ...given: Activity[]): OnboardedState {
  if (given.length === 0) return state
  const activities = given.map((activity) => ({ ...activity, isFlagged: isImpossible(activity) }))
  const sessionOf = new Map(activities.map(({ id, matchedSessionId }) => [id, matchedSessionId]))
  const left = state.activities.filter(
    ({ id, matchedSessionId }) =>
      matchedSessionId !== null && sessionOf.has(id) && sessionOf.get(id) !== matchedSessionId,
  )
  const stored = left.reduce(
    (next, { id }) => dropEffort(next, id),
    putRecords(state, 'activities', ...activities),
  )
  return withSessionsAndAnalyses(stored, [...left, ...activities])
}

/** Removes an activity with its analysis and its part in the forecast. */
export function forgetActivity(state: OnboardedState, activity: Activity): OnboardedState {
  let next = dropRecords(state, 'activities', ({ id }) => id === activity.id)
  next = dropRecords(next, 'analyses', ({ activityId }) => activityId === activity.id)
  return withSessionsAndAnalyses(dropEffort(next, activity.id), [activity])
}

function notIn(others: Activity[], activities: Activity[]): Activity[] {
  const known = new Set(others)
  return activities.filter((activity) => !known.has(activity))
}

/**
 * What follows once a write has recorded, changed or removed its activities: their days are matched again, a large move
 * of the forecast is noted on the run behind it, and a change to a closed week plans the open sessions again.
 */
export function afterRecording(before: OnboardedState, after: OnboardedState, today: Day): OnboardedState {
  const fresh = notIn(before.activities, after.activities)
  const dates = [...fresh, ...notIn(after.activities, before.activities)].map(({ date }) => date)
  let state = recordActivities(dates.reduce(withoutRecorded, after), ...rematched(after, dates))
  const mover = forecastMover(state, new Set(fresh.map(({ id }) => id)), today)
  if (mover) state = recordActivities(state, mover)
  const isLate = dates.some((date) => date < mondayOf(today) && date >= windowStart(today))
  return isLate ? replan(state, today) : state
}

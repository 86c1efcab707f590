import { formatDay } from '../calendar'
import { isImpossible } from '../race'
import { putRecords, Refusal } from '../records'
import type { Day, OnboardedState } from '../records'
import { ifLatest, requireOnboarded } from './context'
import type { Handler, WriteContext } from './context'
import { earlierImport, markedDone, plannedMatch } from './matching'
import type { Incoming } from './matching'
import { forgetActivity, recordActivity, replanIfLate } from './recording'
import { stampKey } from './stamps'

/** The id of the activity that an import's entry becomes, unless it is a duplicate. */
export function importedId(writeId: string, index: number): string {
  return `${writeId}-${index}`
}

/** Why an activity of this day can't be imported, or null. */
export function importProblem(date: Day, today: Day): string | null {
  return date > today
    ? `An activity cannot start in the future (${formatDay(date)} ${date.slice(0, 4)}).`
    : null
}

function recordNew(state: OnboardedState, incoming: Incoming, id: string): OnboardedState {
  const match = isImpossible(incoming) ? undefined : plannedMatch(state, incoming)
  const freed = match?.displaced
    ? recordActivity(state, { ...match.displaced, matchedSessionId: null })
    : state
  const matchedSessionId = match?.session.id ?? null
  return recordActivity(freed, {
    ...incoming,
    id,
    userId: state.user.id,
    source: 'import',
    rpe: null,
    matchedSessionId,
  })
}

/** A duplicate adds no activity, but the one on record takes what the recording knows better. */
function importOne(
  state: OnboardedState,
  incoming: Incoming,
  id: string,
  context: WriteContext,
): OnboardedState {
  const earlier = earlierImport(state, incoming)
  if (earlier) {
    const namesTheSport =
      earlier.sport === 'other' && incoming.sport !== 'other' && earlier.matchedSessionId === null
    return namesTheSport ? recordNew(state, incoming, earlier.id) : state
  }
  const typed = isImpossible(incoming) ? undefined : markedDone(state, incoming, context.now)
  if (!typed) return recordNew(state, incoming, id)
  return recordActivity(state, {
    ...typed,
    ...incoming,
    distanceM: incoming.distanceM ?? typed.distanceM,
    source: 'import',
  })
}

export const activitiesImported: Handler<'activitiesImported'> = (
  unchecked,
  { activities, connectionId },
  context,
) => {
  const before = requireOnboarded(unchecked)
  let state = before
  activities.forEach((incoming, index) => {
    const problem = importProblem(incoming.date, context.today)
    if (problem) throw new Refusal(problem, 'invalid', 'start')
    const start = new Date(incoming.start).toISOString()
    state = importOne(state, { ...incoming, start }, importedId(context.writeId, index), context)
  })
  const known = new Set(before.activities)
  const dates = state.activities.filter((activity) => !known.has(activity)).map(({ date }) => date)
  state = replanIfLate(state, dates, context.today)
  const connection = state.connections.find(({ id }) => id === connectionId)
  return connection ? putRecords(state, 'connections', { ...connection, lastSyncAt: context.now }) : state
}

export const activityDeleted: Handler<'activityDeleted'> = (unchecked, { activityId }, context) => {
  const state = requireOnboarded(unchecked)
  const activity = state.activities.find(({ id }) => id === activityId)
  if (!activity) throw new Refusal('That activity is no longer on record.', 'missing')
  const forget = (old: OnboardedState): OnboardedState =>
    replanIfLate(forgetActivity(old, activity), [activity.date], context.today)
  const sessionId = activity.matchedSessionId
  return sessionId === null
    ? forget(state)
    : ifLatest(state, stampKey('session', 'status', sessionId), context, forget)
}

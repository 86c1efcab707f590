import { daysBetween, formatDay } from '../calendar'
import { putResult } from '../race'
import { isTriathlon, putRecords, Refusal } from '../records'
import type { Activity, OnboardedState, Payload, PlannedSession } from '../records'
import { ifLatest, requireOnboarded } from './context'
import type { Handler, WriteContext } from './context'
import { findSession, sessionKey } from './findSession'
import { forgetActivity, recordActivity, reopen, reopened, replanIfLate } from './recording'

const DAY_MS = 86_400_000

function activityOf(state: OnboardedState, session: PlannedSession): Activity | undefined {
  return state.activities.find(({ matchedSessionId }) => matchedSessionId === session.id)
}

/** A session marked done on a later day counts on its own day; one done early counts on the day it was done. */
function manualActivity(
  state: OnboardedState,
  session: PlannedSession,
  { durationMin, rpe, distanceM, test }: Payload<'sessionDone'>,
  context: WriteContext,
): Omit<Activity, 'isFlagged'> {
  const date = session.date < context.day ? session.date : context.day
  const finish = session.isRace ? test?.run : undefined
  return {
    id: context.writeId,
    userId: state.user.id,
    source: 'manual',
    externalId: null,
    sport: session.isRace && isTriathlon(state.goal.distance) ? 'other' : session.sport,
    start: new Date(Date.parse(context.at) - daysBetween(date, context.day) * DAY_MS).toISOString(),
    date,
    durationSec: finish?.timeSec ?? durationMin * 60,
    distanceM: finish?.distanceM ?? distanceM ?? null,
    avgHr: null,
    rpe,
    matchedSessionId: session.id,
  }
}

function withTestResult(
  state: OnboardedState,
  activity: Pick<Activity, 'id' | 'date' | 'matchedSessionId'>,
  { run, ...measured }: NonNullable<Payload<'sessionDone'>['test']>,
): OnboardedState {
  const session = state.sessions.find(({ id }) => id === activity.matchedSessionId)
  let next = state
  for (const field of ['ftpW', 'cssSecPer100m'] as const) {
    const value = measured[field]
    if (value === undefined || !session) continue
    const thresholdsBefore = { [field]: state.profile[field], ...session.thresholdsBefore }
    next = putRecords({ ...next, profile: { ...next.profile, [field]: value } }, 'sessions', {
      ...session,
      thresholdsBefore,
    })
  }
  const source = session?.isRace ? 'entered' : 'test'
  return run ? putResult(next, { ...run, id: activity.id, date: activity.date, source }) : next
}

/** Marking a done session again corrects it. A watch's own figures stay, and gain the effort. */
export const sessionDone: Handler<'sessionDone'> = (unchecked, payload, context) => {
  const session = findSession(requireOnboarded(unchecked), payload)
  return ifLatest(requireOnboarded(unchecked), sessionKey(session, 'status'), context, (state) => {
    if (session.isRace && session.date > context.day) {
      throw new Refusal(`Your race is on ${formatDay(session.date)}. Mark it done once you have raced.`)
    }
    const earlier = activityOf(state, session)
    const manual = manualActivity(state, session, payload, context)
    const activity =
      earlier?.source === 'import'
        ? { ...earlier, rpe: payload.rpe }
        : earlier
          ? { ...manual, id: earlier.id, start: earlier.start, date: earlier.date }
          : manual
    const recorded = recordActivity(putRecords(state, 'sessions', session), activity)
    const tested = withTestResult(recorded, activity, payload.test ?? {})
    // A race is analysed against its result.
    return replanIfLate(
      session.isRace ? recordActivity(tested, activity) : tested,
      [activity.date],
      context.today,
    )
  })
}

/** Takes back a completion. An imported activity did happen, so it stays as unplanned training. */
function withoutCompletion(
  state: OnboardedState,
  session: PlannedSession,
  context: WriteContext,
): OnboardedState {
  const activity = activityOf(state, session)
  if (!activity) return reopen(state, session)
  if (activity.source === 'manual')
    return replanIfLate(forgetActivity(state, activity), [activity.date], context.today)
  return recordActivity(reopen(state, session), {
    ...activity,
    matchedSessionId: null,
  })
}

export const sessionSkipped: Handler<'sessionSkipped'> = (unchecked, payload, context) => {
  const session = findSession(requireOnboarded(unchecked), payload)
  return ifLatest(requireOnboarded(unchecked), sessionKey(session, 'status'), context, (state) => {
    const open = session.status === 'done' ? withoutCompletion(state, session, context) : state
    return putRecords(open, 'sessions', { ...reopened(session), status: 'skipped' })
  })
}

export const sessionReopened: Handler<'sessionReopened'> = (unchecked, { sessionId }, context) => {
  const session = findSession(requireOnboarded(unchecked), { sessionId })
  return ifLatest(requireOnboarded(unchecked), sessionKey(session, 'status'), context, (state) =>
    withoutCompletion(state, session, context),
  )
}

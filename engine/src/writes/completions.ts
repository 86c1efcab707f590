import { formatDay } from '../calendar'
import { templateOf } from '../library'
import { checkResult, putResult } from '../race'
import { activitiesOf, isTriathlon, putRecords, RACE_TEMPLATE_ID, raceDistanceOf, Refusal } from '../records'
import type { Activity, ActivitySport, Day, OnboardedState, PlannedSession } from '../records'
import { ifLatest, isSuperseded, requireOnboarded } from './context'
import type { Handler, WriteContext } from './context'
import { activitiesFor, entryOf } from './doneEntry'
import type { Done } from './doneEntry'
import { asSeen, changeSession, findSession } from './findSession'
import { afterRecording, forgetActivity, isFormerRace, recordActivities, reopen } from './recording'
import { stampKey } from './stamps'
import { withMeasured } from './thresholds'

function withRunResult(
  state: OnboardedState,
  { id, date }: Activity,
  { test }: Done,
  source: 'entered' | 'test',
): OnboardedState {
  return test?.run ? putResult(state, { ...test.run, id, date, source }) : state
}

/**
 * The sport of a completion that no session can take any more, or undefined where one can: its race or its template is
 * gone, or the session was meanwhile done in another sport, or skipped later. A test's result needs its session.
 */
function orphanedSport(
  state: OnboardedState,
  { sessionId, seen, test }: Done,
  context: WriteContext,
): ActivitySport | undefined {
  const session = state.sessions.find(({ id }) => id === sessionId)
  const isSkippedLater =
    session?.status === 'skipped' &&
    !test &&
    isSuperseded(state, stampKey('session', 'skip', sessionId), context)
  if (!seen) return isSkippedLater ? session.sport : undefined
  if (seen.templateId === RACE_TEMPLATE_ID) return session ? undefined : test?.run ? 'run' : 'other'
  const template = templateOf({ templateId: seen.templateId, prescribed: session?.prescribed })
  const sport = template?.sport ?? seen.sport
  if (!session) return template ? undefined : sport
  const isTaken = sport !== session.sport && (session.status === 'done' || !template)
  return isTaken || isSkippedLater ? sport : undefined
}

/** It takes the session's id, so that marking that session done again corrects it. */
function keptAlone(
  state: OnboardedState,
  sport: ActivitySport,
  payload: Done,
  context: WriteContext,
): OnboardedState {
  const { sessionId: id, seen } = payload
  const isRace = seen?.templateId === RACE_TEMPLATE_ID
  const entry = entryOf(state, { date: seen?.date ?? context.day, sport, isRace }, payload, context)
  return ifLatest(state, stampKey('activity', 'durationSec', id), context, (old) => {
    const activities = activitiesFor(old, { ...entry, id })
    return withRunResult(
      recordActivities(old, ...activities),
      activities[0],
      payload,
      isRace ? 'entered' : 'test',
    )
  })
}

function completed(current: OnboardedState, payload: Done, context: WriteContext): OnboardedState {
  const session = asSeen(current, findSession(current, payload), payload)
  return ifLatest(current, stampKey('session', 'status', session.id), context, (state) => {
    const { isRace } = session
    if (isRace && session.date > context.day) {
      throw new Refusal(`Your race is on ${formatDay(session.date)}. Mark it done once you have raced.`)
    }
    const sport = isRace && isTriathlon(raceDistanceOf(state, session)) ? 'other' : session.sport
    const entry = entryOf(
      state,
      { date: payload.seen?.date ?? session.date, sport, isRace },
      payload,
      context,
    )
    if (payload.test?.run) checkResult(payload.test.run)
    const activities = activitiesFor(state, entry, session)
    const recorded = recordActivities(putRecords(state, 'sessions', session), ...activities)
    const measured = withMeasured(recorded, session.id, payload.test ?? {}, context)
    return isRace ? measured : withRunResult(measured, activities[0], payload, 'test')
  })
}

/** Marking a done session again corrects it. A completion is kept whatever became of its session, since it did happen. */
export const sessionDone: Handler<'sessionDone'> = (unchecked, payload, context) => {
  const state = requireOnboarded(unchecked)
  const sport = orphanedSport(state, payload, context)
  const recorded = sport ? keptAlone(state, sport, payload, context) : completed(state, payload, context)
  return afterRecording(state, recorded, context.today)
}

export const sessionSkipped: Handler<'sessionSkipped'> = (unchecked, payload, context) =>
  changeSession(unchecked, payload, 'skip', context, (state, session) => {
    if (isSuperseded(state, stampKey('session', 'status', session.id), context)) return state
    if (session.status === 'done') {
      const message =
        'That session is done, and its workout is on record. To skip it, mark it as not done first.'
      throw new Refusal(message, 'conflict')
    }
    return putRecords(state, 'sessions', { ...session, status: 'skipped' })
  })

/** Takes back a completion and what was entered for it. An imported activity did happen, so it stays as unplanned. */
function withoutCompletion(state: OnboardedState, session: PlannedSession, today: Day): OnboardedState {
  const activities = activitiesOf(state, session)
  if (activities.length === 0) return reopen(state, session)
  const open = activities.reduce(
    (next, activity) =>
      activity.source === 'manual'
        ? forgetActivity(next, activity)
        : recordActivities(next, {
            ...activity,
            rpe: null,
            finishSec: undefined,
            matchedSessionId: null,
            isMatchChosen: true,
          }),
    state,
  )
  return afterRecording(state, open, today)
}

function withoutSkip(state: OnboardedState, session: PlannedSession): OnboardedState {
  if (!isFormerRace(state, session)) return reopen(state, session)
  throw new Refusal(
    'Your goal has changed, so that race cannot go back in your plan. If you ran it, add the result in Race Control.',
    'conflict',
  )
}

/** Takes back only what the athlete saw, so undoing a skip never removes a completion made on another device. */
export const sessionReopened: Handler<'sessionReopened'> = (unchecked, { sessionId, seen }, context) => {
  const undone = seen?.status ?? unchecked.sessions.find(({ id }) => id === sessionId)?.status
  return changeSession(
    unchecked,
    { sessionId },
    undone === 'done' ? 'status' : 'skip',
    context,
    (state, session) => {
      if (session.status !== undone) return state
      if (undone === 'done') return withoutCompletion(state, session, context.today)
      return undone === 'skipped' ? withoutSkip(state, session) : state
    },
  )
}

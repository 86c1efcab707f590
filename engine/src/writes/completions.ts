import { DAY_MS, daysBetween, formatDay } from '../calendar'
import { findTemplate } from '../library'
import { describe } from '../planning'
import { dropEffort, putResult } from '../race'
import { activityOf, isTriathlon, putRecords, RACE_TEMPLATE_ID, Refusal } from '../records'
import type { Activity, Day, OnboardedState, Payload, PlannedSession } from '../records'
import { ifLatest, requireOnboarded } from './context'
import type { Handler, WriteContext } from './context'
import { changeSession, findSession } from './findSession'
import { unplannedImport } from './matching'
import { forgetActivity, isFormerRace, recordActivity, reopen, reopened, replanIfLate } from './recording'
import { stampKey } from './stamps'
import { withMeasured } from './thresholds'

type Done = Payload<'sessionDone'>
type Entry = Omit<Activity, 'isFlagged'>

/** A session marked done on a later day counts on its own day; one done early counts on the day it was done. */
function manualActivity(
  state: OnboardedState,
  session: Pick<Activity, 'date' | 'sport'> & { id: string | null; isRace: boolean },
  { durationMin, rpe, distanceM, test }: Done,
  context: WriteContext,
): Entry {
  const date = session.date < context.day ? session.date : context.day
  const finish = session.isRace ? test?.run : undefined
  return {
    id: context.writeId,
    userId: state.user.id,
    source: 'manual',
    externalId: null,
    sport: session.sport,
    start: new Date(Date.parse(context.at) - daysBetween(date, context.day) * DAY_MS).toISOString(),
    date,
    durationSec: finish?.timeSec ?? durationMin * 60,
    distanceM: finish?.distanceM ?? distanceM ?? null,
    avgHr: null,
    rpe,
    matchedSessionId: session.id,
  }
}

/** A watch's own figures stay, and gain the effort. */
function activityFor(
  state: OnboardedState,
  session: PlannedSession,
  payload: Done,
  context: WriteContext,
): Entry {
  const sport = session.isRace && isTriathlon(state.goal.distance) ? 'other' : session.sport
  const manual = manualActivity(state, { ...session, sport }, payload, context)
  const earlier = activityOf(state, session) ?? unplannedImport(state, session, manual)
  if (!earlier) return manual
  return earlier.source === 'import'
    ? { ...earlier, rpe: payload.rpe, matchedSessionId: session.id }
    : { ...manual, id: earlier.id, start: earlier.start, date: earlier.date }
}

/** The athlete did the sport that they saw, even if another device has swapped it since. */
function inSportSeen(state: OnboardedState, session: PlannedSession, { seen }: Done): PlannedSession {
  const template = seen && findTemplate(seen.templateId)
  if (!template || template.sport === session.sport || activityOf(state, session)?.source === 'import')
    return session
  return { ...session, ...describe(template, seen.durationMin, state.profile), steps: null }
}

function withRunResult(
  state: OnboardedState,
  { id, date }: Entry,
  { test }: Done,
  source: 'entered' | 'test',
): OnboardedState {
  return test?.run ? putResult(state, { ...test.run, id, date, source }) : state
}

/** A race can't be rebuilt once its goal has changed, so it is kept as an activity alone. */
function raceKept(state: OnboardedState, date: Day, payload: Done, context: WriteContext): OnboardedState {
  const sport = payload.test?.run ? 'run' : 'other'
  const manual = manualActivity(state, { id: null, date, sport, isRace: true }, payload, context)
  const watched = unplannedImport(state, { sport, templateId: RACE_TEMPLATE_ID }, manual)
  // It takes the race's id, so that marking the race done again corrects it.
  const activity = watched ? { ...watched, rpe: payload.rpe } : { ...manual, id: payload.sessionId }
  return ifLatest(state, stampKey('session', 'status', payload.sessionId), context, (old) => {
    const recorded = withRunResult(recordActivity(old, activity), activity, payload, 'entered')
    return replanIfLate(recorded, [activity.date], context.today)
  })
}

/** Marking a done session again corrects it. A completion outlives its session's deletion, since it did happen. */
export const sessionDone: Handler<'sessionDone'> = (unchecked, payload, context) => {
  const current = requireOnboarded(unchecked)
  const { sessionId, seen } = payload
  if (seen?.templateId === RACE_TEMPLATE_ID && !current.sessions.some(({ id }) => id === sessionId))
    return raceKept(current, seen.date, payload, context)
  const session = inSportSeen(current, findSession(current, payload), payload)
  return ifLatest(current, stampKey('session', 'status', sessionId), context, (state) => {
    if (session.isRace && session.date > context.day) {
      throw new Refusal(`Your race is on ${formatDay(session.date)}. Mark it done once you have raced.`)
    }
    const activity = activityFor(state, session, payload, context)
    const recorded = recordActivity(putRecords(state, 'sessions', session), activity)
    const measured = withMeasured(recorded, sessionId, payload.test ?? {}, context)
    const tested = withRunResult(measured, activity, payload, session.isRace ? 'entered' : 'test')
    // A race is analysed against its result.
    return replanIfLate(
      session.isRace ? recordActivity(tested, activity) : tested,
      [activity.date],
      context.today,
    )
  })
}

/** Takes back a completion and what was entered for it. An imported activity did happen, so it stays as unplanned. */
function withoutCompletion(
  state: OnboardedState,
  session: PlannedSession,
  context: WriteContext,
): OnboardedState {
  const activity = activityOf(state, session)
  if (!activity) return reopen(state, session)
  const open =
    activity.source === 'manual'
      ? forgetActivity(state, activity)
      : recordActivity(reopen(dropEffort(state, activity.id), session), {
          ...activity,
          rpe: null,
          matchedSessionId: null,
        })
  return replanIfLate(open, [activity.date], context.today)
}

export const sessionSkipped: Handler<'sessionSkipped'> = (unchecked, payload, context) =>
  changeSession(unchecked, payload, 'status', context, (state, session) => {
    const open = session.status === 'done' ? withoutCompletion(state, session, context) : state
    return putRecords(open, 'sessions', { ...reopened(session), status: 'skipped' })
  })

export const sessionReopened: Handler<'sessionReopened'> = (unchecked, { sessionId }, context) =>
  changeSession(unchecked, { sessionId }, 'status', context, (state, session) => {
    if (session.status === 'skipped' && isFormerRace(state, session)) {
      throw new Refusal(
        'Your goal has changed, so that race cannot go back in your plan. If you ran it, add the result in Race Control.',
        'conflict',
      )
    }
    return withoutCompletion(state, session, context)
  })

import { addDays, DAY_MS, daysBetween, formatDay, windowStart } from '../calendar'
import { dropEffort, isImpossible } from '../race'
import { Refusal } from '../records'
import type { Activity, CorrectedField, Correction, Day, OnboardedState, Payload } from '../records'
import { isSuperseded, requireOnboarded, stamp } from './context'
import type { Handler, WriteContext } from './context'
import { isWholeRace } from './finishes'
import { findSession } from './findSession'
import { afterRecording, forgetActivity, recordActivities } from './recording'
import { stampKey } from './stamps'

const EARLIEST_DAY = '2000-01-01'
const FURTHEST_FROM_SESSION_DAYS = 7

/** What a watch measures, as against what the athlete says of it. */
const MEASURED = ['sport', 'date', 'durationSec', 'distanceM', 'avgHr'] as const
const FIELDS: CorrectedField[] = [...MEASURED, 'rpe', 'matchedSessionId', 'isLeftOut']

/** The days whose sessions are offered for an activity of this day. */
export const daysNear = (date: Day): Day[] => [-2, -1, 0, 1, 2].map((offset) => addDays(date, offset))

const shifted = (instant: string, days: number): string =>
  new Date(Date.parse(instant) + days * DAY_MS).toISOString()

/** An activity as the athlete typed it, which finishes no session yet. */
export function typedActivity(
  { user }: OnboardedState,
  {
    sport,
    date,
    durationMin,
    durationSec,
    distanceM,
    avgHr,
    rpe,
  }: Omit<Payload<'activityLogged'>, 'rpe'> & Pick<Activity, 'rpe'>,
  context: WriteContext,
): Activity {
  const figures = { sport, durationSec: durationSec ?? durationMin * 60, distanceM: distanceM ?? null }
  return {
    ...figures,
    id: context.writeId,
    userId: user.id,
    source: 'manual',
    externalId: null,
    start: shifted(context.at, daysBetween(context.day, date)),
    enteredAt: context.at,
    date,
    avgHr: avgHr ?? null,
    rpe,
    matchedSessionId: null,
    isMatchChosen: true,
    isFlagged: isImpossible(figures),
  }
}

function checkDate(date: Day, context: WriteContext): void {
  if (date > context.day) throw new Refusal('A workout cannot lie in the future.', 'invalid', 'date')
  if (date < EARLIEST_DAY) throw new Refusal('A workout cannot lie before the year 2000.', 'invalid', 'date')
}

export const activityLogged: Handler<'activityLogged'> = (unchecked, payload, context) => {
  const state = requireOnboarded(unchecked)
  checkDate(payload.date, context)
  return afterRecording(state, recordActivities(state, typedActivity(state, payload, context)), context.today)
}

type Changes = Partial<Pick<Activity, CorrectedField>>

function changesOf({ durationMin, ...correction }: Correction, fields = FIELDS): Changes {
  const given = { ...correction, durationSec: correction.durationSec ?? (durationMin && durationMin * 60) }
  return Object.fromEntries(
    fields.flatMap((field) => (given[field] === undefined ? [] : [[field, given[field]]])),
  )
}

/** An activity with a correction made, and without what that makes untrue. */
export function corrected(old: Activity, correction: Correction): Activity {
  const changes = changesOf(correction)
  const activity = {
    ...old,
    ...changes,
    start: shifted(old.start, daysBetween(old.date, changes.date ?? old.date)),
  }
  const differs = (...fields: CorrectedField[]): boolean =>
    fields.some((field) => activity[field] !== old[field])
  if (changes.sport !== undefined) delete activity.isSportUnknown
  if (changes.matchedSessionId !== undefined) activity.isMatchChosen = true
  if (differs(...MEASURED)) activity.isCorrected = true
  if (differs('sport', 'durationSec', 'distanceM', 'isLeftOut')) delete activity.forecastMove
  if (activity.detail && differs('durationSec', 'distanceM')) {
    const { bestStretch, steady, ...detail } = activity.detail
    activity.detail = detail
  }
  return { ...activity, isFlagged: isImpossible(activity) }
}

function checkSession(state: OnboardedState, sessionId: string, date: Day): void {
  const session = findSession(state, { sessionId })
  if (Math.abs(daysBetween(session.date, date)) > (session.isRace ? 1 : FURTHEST_FROM_SESSION_DAYS)) {
    const message = `${session.name} is on ${formatDay(session.date)}, too far from a workout on ${formatDay(date)}.`
    throw new Refusal(message, 'invalid', 'matchedSessionId')
  }
}

/**
 * The server loads an activity of any age for a write to it. A device holds six weeks, so there an older one only
 * leaves the forecast.
 */
function withoutTheActivity(
  state: OnboardedState,
  { activityId, seen }: Payload<'activityDeleted'>,
  leavesForecast: boolean,
  context: WriteContext,
): OnboardedState {
  if (isSuperseded(state, stampKey('activity', 'deleted', activityId), context)) return state
  if (!seen || seen.date >= windowStart(context.today))
    throw new Refusal('That activity is no longer on record.', 'missing')
  return leavesForecast ? dropEffort(state, activityId) : state
}

/** Giving a session an activity, or taking one from it, outranks an older Mark done. */
function stampSessions(state: OnboardedState, ids: (string | null)[], context: WriteContext): OnboardedState {
  return ids.reduce(
    (next, id) => (id ? stamp(next, stampKey('session', 'status', id), context) : next),
    state,
  )
}

/** Each field is its own record for last-write-wins, so two devices can correct different figures. */
export const activityCorrected: Handler<'activityCorrected'> = (unchecked, payload, context) => {
  const before = requireOnboarded(unchecked)
  const old = before.activities.find(({ id }) => id === payload.activityId)
  if (!old) return withoutTheActivity(before, payload, payload.isLeftOut === true, context)
  const keyOf = (field: CorrectedField) => stampKey('activity', field, old.id)
  const changes = changesOf(
    payload,
    FIELDS.filter((field) => !isSuperseded(before, keyOf(field), context)),
  )
  const activity = corrected(old, changes)
  // A new time for a whole race is its new finish, and a finish goes to no other session.
  if (old.finishSec && isWholeRace(before, old)) activity.finishSec = activity.durationSec
  if (activity.matchedSessionId !== old.matchedSessionId) delete activity.finishSec
  const [sessionId, hasNewDate] = [activity.matchedSessionId, activity.date !== old.date]
  const hasNewSession = sessionId !== old.matchedSessionId
  if (hasNewDate) checkDate(activity.date, context)
  if (sessionId && activity.isMatchChosen && (hasNewSession || hasNewDate))
    checkSession(before, sessionId, activity.date)
  let state = recordActivities(before, activity)
  for (const field of FIELDS) if (field in changes) state = stamp(state, keyOf(field), context)
  if (hasNewSession || old.source === 'manual')
    state = stampSessions(state, [old.matchedSessionId, sessionId], context)
  return afterRecording(before, state, context.today)
}

export const activityDeleted: Handler<'activityDeleted'> = (unchecked, payload, context) => {
  const before = requireOnboarded(unchecked)
  const activity = before.activities.find(({ id }) => id === payload.activityId)
  if (!activity) return withoutTheActivity(before, payload, true, context)
  const { id, matchedSessionId } = activity
  const keys = FIELDS.map((field) => stampKey('activity', field, id))
  if (matchedSessionId) keys.push(stampKey('session', 'status', matchedSessionId))
  if (keys.some((key) => isSuperseded(before, key, context))) return before
  const state = stamp(forgetActivity(before, activity), stampKey('activity', 'deleted', id), context)
  return afterRecording(before, stampSessions(state, [matchedSessionId], context), context.today)
}

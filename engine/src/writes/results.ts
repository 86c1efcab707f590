import { distanceRacedOn, finishOf, isRaceLength } from '../athlete'
import { addDays } from '../calendar'
import { replan } from '../planning'
import { checkResult, dropEffort, putResult, RUN_METRES } from '../race'
import { activityOf, isTriathlon, Refusal } from '../records'
import type { Day, Effort, OnboardedState, PlannedSession } from '../records'
import { corrected, typedActivity } from './activities'
import { ifLatest, isSuperseded, requireOnboarded, stamp } from './context'
import type { Handler, WriteContext } from './context'
import { afterRecording, forgetActivity, recordActivities } from './recording'
import { stampKey } from './stamps'

type Result = Pick<Effort, 'distanceM' | 'timeSec' | 'date'>

export function checkedDate(date: Day, context: WriteContext, field = 'date'): Day {
  if (date > context.day) throw new Refusal('A result cannot be dated in the future.', 'invalid', field)
  return date
}

/** Sessions are sized at the athlete's paces, so a new threshold plans the open ones again. */
function replanIfPacesMoved(before: OnboardedState, after: OnboardedState, today: Day): OnboardedState {
  return after.profile.thresholdPaceSecPerKm === before.profile.thresholdPaceSecPerKm
    ? after
    : replan(after, today)
}

/** The running race that a new result is the finish of: one of that day, or of the day before that has no finish yet. */
function raceOf(state: OnboardedState, { distanceM, date }: Result): PlannedSession | undefined {
  return state.sessions.find((race) => {
    const distance = race.isRace && distanceRacedOn(state, race.date)
    if (!distance || isTriathlon(distance) || !isRaceLength(distanceM, RUN_METRES[distance])) return false
    return (
      race.date === date ||
      (race.date === addDays(date, -1) && race.status !== 'skipped' && !finishOf(state, race))
    )
  })
}

/** A race's result is kept on its activity, which finishes the session and makes the result. */
function withRaceFinished(
  state: OnboardedState,
  race: PlannedSession,
  result: Result,
  context: WriteContext,
): OnboardedState {
  checkResult(result)
  const { distanceM, timeSec: finishSec } = result
  const typed = { sport: 'run' as const, date: race.date, durationMin: finishSec / 60, rpe: null }
  const known = activityOf(state, race) ?? typedActivity(state, typed, context)
  const activity = {
    ...known,
    distanceM: known.distanceM ?? distanceM,
    finishSec,
    isLeftOut: undefined,
    matchedSessionId: race.id,
  }
  const stamped = stamp(state, stampKey('session', 'status', race.id), context)
  return afterRecording(state, recordActivities(stamped, activity), context.today)
}

export const resultAdded: Handler<'resultAdded'> = (unchecked, { distanceM, timeSec, date }, context) => {
  const state = requireOnboarded(unchecked)
  const result = { distanceM, timeSec, date: checkedDate(date ?? context.day, context) }
  const race = raceOf(state, result)
  const added = race
    ? withRaceFinished(state, race, result, context)
    : putResult(state, { ...result, id: context.writeId, source: 'entered' })
  return replanIfPacesMoved(state, added, context.today)
}

function withCorrection(
  state: OnboardedState,
  old: Effort,
  result: Result,
  context: WriteContext,
): OnboardedState {
  const sessionId = state.activities.find(({ id }) => id === old.id)?.matchedSessionId
  const race = state.sessions.find(({ id, isRace }) => isRace && id === sessionId)
  if (!race) {
    // The result from setup is dated that day until the athlete gives it its own.
    const source = old.source === 'onboarding' && result.date !== old.date ? 'entered' : old.source
    return putResult(state, { ...result, id: old.id, source })
  }
  const field =
    result.date !== old.date ? 'date' : isRaceLength(result.distanceM, old.distanceM) ? null : 'distanceM'
  if (field) {
    const message =
      'This is the finish of a race in your plan, so only its time can change. Remove it if you ran another race.'
    throw new Refusal(message, 'invalid', field)
  }
  return withRaceFinished(state, race, result, context)
}

export const resultCorrected: Handler<'resultCorrected'> = (unchecked, payload, context) => {
  const current = requireOnboarded(unchecked)
  const { resultId, distanceM, timeSec } = payload
  if (isSuperseded(current, stampKey('result', resultId), context)) return current
  const old = current.efforts.find(({ id, source }) => id === resultId && source !== 'run')
  if (!old) throw new Refusal('That result is no longer on your list. Add it again.', 'missing')
  const date =
    payload.date === undefined || payload.date === old.date ? old.date : checkedDate(payload.date, context)
  return ifLatest(current, stampKey('result', resultId), context, (state) =>
    replanIfPacesMoved(
      state,
      withCorrection(state, old, { distanceM, timeSec, date }, context),
      context.today,
    ),
  )
}

/** A typed finish goes with its activity. A recording did happen, so it stays, left out of the forecast. */
function withoutEffort(state: OnboardedState, { id, source }: Effort, today: Day): OnboardedState {
  const [activity, dropped] = [state.activities.find((each) => each.id === id), dropEffort(state, id)]
  if (!activity || source === 'test') return dropped
  const after =
    source === 'entered' && activity.source === 'manual'
      ? forgetActivity(dropped, activity)
      : recordActivities(dropped, corrected(activity, { isLeftOut: true }))
  return afterRecording(state, after, today)
}

export const resultRemoved: Handler<'resultRemoved'> = (unchecked, { resultId }, context) => {
  const current = requireOnboarded(unchecked)
  const effort = current.efforts.find(({ id }) => id === resultId)
  if (!effort) {
    if (stampKey('result', resultId) in current.stamps) return current
    throw new Refusal('That result is no longer on your list.', 'missing')
  }
  return ifLatest(current, stampKey('result', resultId), context, (state) =>
    replanIfPacesMoved(state, withoutEffort(state, effort, context.today), context.today),
  )
}

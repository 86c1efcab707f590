import { replan } from '../planning'
import { dropEffort, putResult } from '../race'
import { Refusal } from '../records'
import type { Day, OnboardedState } from '../records'
import { ifLatest, isSuperseded, requireOnboarded } from './context'
import type { Handler, WriteContext } from './context'
import { stampKey } from './stamps'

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

export const resultAdded: Handler<'resultAdded'> = (unchecked, { distanceM, timeSec, date }, context) => {
  const state = requireOnboarded(unchecked)
  const result = { id: context.writeId, distanceM, timeSec, date: checkedDate(date ?? context.day, context) }
  return replanIfPacesMoved(state, putResult(state, { ...result, source: 'entered' }), context.today)
}

export const resultCorrected: Handler<'resultCorrected'> = (unchecked, payload, context) => {
  const current = requireOnboarded(unchecked)
  const { resultId, distanceM, timeSec } = payload
  if (isSuperseded(current, stampKey('result', resultId), context)) return current
  const old = current.efforts.find(({ id, source }) => id === resultId && source !== 'run')
  if (!old) throw new Refusal('That result is no longer on your list. Add it again.', 'missing')
  const date =
    payload.date === undefined || payload.date === old.date ? old.date : checkedDate(payload.date, context)
  // The result from setup is dated that day until the athlete gives it its own.
  const source = old.source === 'onboarding' && date !== old.date ? 'entered' : old.source
  return ifLatest(current, stampKey('result', resultId), context, (state) =>
    replanIfPacesMoved(
      state,
      putResult(state, { id: resultId, distanceM, timeSec, date, source }),
      context.today,
    ),
  )
}

/** Also forgets a recorded run that is too old to be among the activities. */
export const resultRemoved: Handler<'resultRemoved'> = (unchecked, { resultId }, context) => {
  const current = requireOnboarded(unchecked)
  const effort = current.efforts.find(({ id }) => id === resultId)
  if (!effort) {
    if (stampKey('result', resultId) in current.stamps) return current
    throw new Refusal('That result is no longer on your list.', 'missing')
  }
  if (effort.source === 'run' && current.activities.some(({ id }) => id === resultId)) {
    throw new Refusal(
      'That is a recorded run. Delete it from your activities to take it out of the forecast.',
      'conflict',
    )
  }
  return ifLatest(current, stampKey('result', resultId), context, (state) =>
    replanIfPacesMoved(state, dropEffort(state, resultId), context.today),
  )
}

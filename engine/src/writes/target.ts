import { withTarget } from '../race'
import { isSame, Refusal } from '../records'
import { ifLatest, requireOnboarded } from './context'
import type { Handler } from './context'
import { checkGoalSeen } from './goals'
import { stampKey } from './stamps'

const CHANGES_KEPT = 30

export const targetChanged: Handler<'targetChanged'> = (unchecked, payload, context) => {
  const current = requireOnboarded(unchecked)
  const { goal } = current
  checkGoalSeen(current, payload.goalId, 'target')
  if (goal.status !== 'active' && context.day > (goal.raceDate ?? '')) {
    throw new Refusal('This race is over. Set a new goal first, then its target.', 'conflict')
  }
  return ifLatest(current, stampKey('goal', 'target'), context, (state) => {
    const next = withTarget(state, payload)
    if (next.goal.targetTimeSec === goal.targetTimeSec && isSame(next.goal.pinnedLegs, goal.pinnedLegs))
      return state
    const change = {
      id: context.writeId,
      goalId: goal.id,
      at: context.at,
      day: context.day,
      fromSec: goal.targetTimeSec,
      toSec: payload.targetTimeSec,
      fromPinnedLegs: goal.pinnedLegs,
      source: payload.source ?? 'race_control',
    }
    return { ...next, targetChanges: [...state.targetChanges, change].slice(-CHANGES_KEPT) }
  })
}

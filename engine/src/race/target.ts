import { isTriathlon, Refusal } from '../records'
import type { Goal, OnboardedState, Payload, PinnedLegs, TargetChange } from '../records'
import { RUN_METRES } from './distances'
import { pinProblem, splitTriathlon } from './legs'
import type { RaceLegs } from './legs'
import { raceSeconds } from './prediction'

export type TargetChoice = Pick<Payload<'targetChanged'>, 'targetTimeSec' | 'pinnedLegs'>

/** A choice that says nothing of pins, as from chat, keeps those that still fit in the new time. */
function pinsFor(goal: Goal, { targetTimeSec, pinnedLegs }: TargetChoice): PinnedLegs {
  if (targetTimeSec === null) return {}
  const problem = pinProblem(goal.distance, targetTimeSec, pinnedLegs ?? goal.pinnedLegs)
  if (problem && pinnedLegs) throw new Refusal(problem, 'invalid', 'pinnedLegs')
  return problem ? {} : (pinnedLegs ?? goal.pinnedLegs)
}

/** The state with this target. Saving and previewing both go through it, so they can't disagree. */
export function withTarget(state: OnboardedState, choice: TargetChoice): OnboardedState {
  const pinnedLegs = pinsFor(state.goal, choice)
  return { ...state, goal: { ...state.goal, targetTimeSec: choice.targetTimeSec, pinnedLegs, verdict: null } }
}

function splitRace(state: OnboardedState): RaceLegs {
  const { distance, pinnedLegs } = state.goal
  const timeSec = raceSeconds(state)
  if (isTriathlon(distance)) return splitTriathlon(state, distance, timeSec, pinnedLegs)
  return {
    legs: [{ leg: 'run', timeSec, distanceM: RUN_METRES[distance], watts: null }],
    fixed: [],
    powerNote: null,
  }
}

const legsOf = new WeakMap<OnboardedState, RaceLegs>()

/** The goal race's legs for the target, or else the forecast. A run has one. */
export function raceLegs(state: OnboardedState): RaceLegs {
  if (!legsOf.has(state)) legsOf.set(state, splitRace(state))
  return legsOf.get(state) as RaceLegs
}

/** The changes to this goal's target, newest first. */
export function targetHistory({ goal, targetChanges }: OnboardedState): TargetChange[] {
  return targetChanges.filter(({ goalId }) => goalId === goal.id).reverse()
}

/** The write that takes back the last change that still stands, pinned legs included. Null when there is none. */
export function undoOf(state: OnboardedState): Payload<'targetChanged'> | null {
  const standing: TargetChange[] = []
  for (const change of targetHistory(state).reverse()) {
    if (change.source === 'undo') standing.pop()
    else standing.push(change)
  }
  const last = standing.pop()
  if (!last) return null
  return { goalId: last.goalId, targetTimeSec: last.fromSec, pinnedLegs: last.fromPinnedLegs, source: 'undo' }
}

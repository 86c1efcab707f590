// PENDING(race)
import type { Activity, Effort, OnboardedState } from '../records'

/** Adds a result, or replaces the one with its id, and sets the threshold pace from the newest. Refuses an impossible one. */
export function putResult(state: OnboardedState, _result: Effort): OnboardedState {
  return state
}

/** Removes a result or a recorded run from the efforts, whatever its age. */
export function dropEffort(state: OnboardedState, _id: string): OnboardedState {
  return state
}

/** Faster than a world best, or over 48 hours. */
export function isImpossible(_activity: Pick<Activity, 'sport' | 'durationSec' | 'distanceM'>): boolean {
  return false
}

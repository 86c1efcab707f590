// PENDING(lead)
import type { Day, OnboardedState } from '../records'

/** Plans the open sessions from today on, the draft week and the outline. */
export function replan(state: OnboardedState, _today: Day): OnboardedState {
  return state
}

export function turnWeeks(state: OnboardedState, _today: Day): OnboardedState {
  return state
}

export function totalWeeks(state: OnboardedState): OnboardedState {
  return state
}

// PENDING(adapt)
import type { Day, OnboardedState } from '../../records'

/** Derives each open session from its prescription and the facts, and each episode's stage. */
export function applyReductions(state: OnboardedState, _today: Day): OnboardedState {
  return state
}

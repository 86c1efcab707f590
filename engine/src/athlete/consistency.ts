// PENDING(adapt)
import type { Day, OnboardedState } from '../records'

export function withConsistency(state: OnboardedState, _today: Day): OnboardedState {
  return state
}

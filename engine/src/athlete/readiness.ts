// PENDING(adapt)
import type { OnboardedState } from '../records'

export function withReadiness(state: OnboardedState): OnboardedState {
  return state
}

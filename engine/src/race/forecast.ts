// PENDING(race)
import type { Clock, OnboardedState } from '../records'

/** Brings `efforts`, `forecast` and the goal's verdict in line with the facts. */
export function withForecast(state: OnboardedState, _clock: Clock): OnboardedState {
  return state
}

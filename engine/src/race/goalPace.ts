// PENDING(race)
import type { Distance, OnboardedState, Sport, Target } from '../records'

export interface GoalPace {
  /** Null where fitness in this sport is unknown: the step then goes by effort. */
  target: Target | null
  /** Why training pace is held back from the target's, when it is. */
  clampNote: string | null
}

/** The training range for a `goalPace` step that rehearses `distance`. */
export function goalPaceFor(_state: OnboardedState, _distance: Distance, _sport: Sport): GoalPace {
  return { target: null, clampNote: null }
}

import { withConsistency, withReadiness } from '../athlete'
import { withForecast } from '../outlook'
import { applyReductions, keepInStep, totalWeeks, turnWeeks } from '../planning'
import { isOnboarded } from '../records'
import type { AthleteState, Clock } from '../records'

/** Works out everything that follows from the facts. Settling twice changes nothing more. */
export function settle(state: AthleteState, clock: Clock): AthleteState {
  if (!isOnboarded(state)) return state
  const reduced = totalWeeks(
    keepInStep(applyReductions(withReadiness(state, clock.today), clock.today), clock.today),
  )
  return { ...withForecast(withConsistency(reduced, clock.today), clock), asOf: clock.today }
}

/** Whether a day has turned since the state was last settled. */
export function isStale(state: AthleteState, clock: Clock): boolean {
  return isOnboarded(state) && state.asOf !== clock.today
}

/** Brings a state up to today: the weekly recalculation if a Monday has come, then the derived values. */
export function advance(state: AthleteState, clock: Clock): AthleteState {
  return isOnboarded(state) && isStale(state, clock) ? settle(turnWeeks(state, clock.today), clock) : state
}

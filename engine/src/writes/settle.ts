import { withConsistency, withReadiness } from '../athlete'
import { withForecast } from '../outlook'
import { applyReductions, keepInStep, totalWeeks, turnWeeks } from '../planning'
import { isOnboarded } from '../records'
import type { AthleteState, Clock } from '../records'

/** A check-in reaches the forecast only through the sessions that it reduces. */
const NOT_IN_FORECAST: (keyof AthleteState)[] = ['checkins', 'stamps']

function hasSameForecast(state: AthleteState, settled: AthleteState): boolean {
  const parts = Object.keys(state) as (keyof AthleteState)[]
  return parts.every((part) => state[part] === settled[part] || NOT_IN_FORECAST.includes(part))
}

/**
 * Works out everything that follows from the facts. Settling twice changes nothing more. `before` is today's settled
 * state that this one was changed from.
 */
export function settle(state: AthleteState, clock: Clock, before?: AthleteState): AthleteState {
  if (!isOnboarded(state)) return state
  const reduced = totalWeeks(
    keepInStep(applyReductions(withReadiness(state, clock.today), clock.today), clock.today),
  )
  if (before && hasSameForecast(reduced, before)) return reduced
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

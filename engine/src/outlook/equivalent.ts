import { seasonOf } from '../planning'
import { forecastFor, forecastOf, lossOver, RUN_METRES } from '../race'
import { isTriathlon } from '../records'
import type { Day, Distance, OnboardedState } from '../records'
import { buildUpOf } from './buildUp'
import { raceVolume, weeklyKm } from './volume'

export interface Equivalent {
  /** As much faster or slower than that distance's forecast as the time is than its own. */
  formulaSec: number
  /** What real runners on this athlete's weekly distance do. The formula's time where there is a triathlon. */
  typicalSec: number
}

/** A time at one distance, as a time at another. It is the likely time at the goal's unless one is given. */
export function equivalentTime(
  state: OnboardedState,
  today: Day,
  to: Distance,
  sec = forecastOf(state).likelySec,
  from = state.goal.distance,
): Equivalent {
  const formulaSec = (sec * forecastFor(state, to).predictedSec) / forecastFor(state, from).predictedSec
  if (isTriathlon(from) || isTriathlon(to))
    return { formulaSec: Math.round(formulaSec), typicalSec: Math.round(formulaSec) }
  const km = weeklyKm(state, raceVolume(buildUpOf(state, today, seasonOf(state, today))))
  const loss = lossOver(RUN_METRES[to], km) - lossOver(RUN_METRES[from], km)
  return { formulaSec: Math.round(formulaSec), typicalSec: Math.round(formulaSec * Math.exp(loss)) }
}

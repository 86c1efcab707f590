import { isTriathlon } from '../records'
import type { OnboardedState, Units } from '../records'
import type { Tactic } from './conditions'
import { feedsOf, fuelAdviceOf } from './fuelling'
import type { Feed } from './fuelling'
import type { LegPlan } from './legs'
import { totalOf } from './prediction'
import { splitsOf } from './splits'
import type { Split } from './splits'
import { tacticsOf } from './tactics'
import { raceLegs } from './target'

export interface RacePlan {
  goalId: string
  /** The target, or else the forecast. The splits add up to it, and so do the legs. */
  totalSec: number
  splits: Split[]
  /** A triathlon's swim, t1, bike, t2 and run. */
  legs?: LegPlan[]
  fueling: Feed[]
  fuelAdvice: string[]
  /** `tacticsByTopic` as one text. */
  tactics: string
  tacticsByTopic: Tactic[]
}

export function racePlan(state: OnboardedState, units: Units = state.profile.units): RacePlan {
  const race = raceLegs(state)
  const tacticsByTopic = tacticsOf(state, race, units)
  return {
    goalId: state.goal.id,
    totalSec: totalOf(race.legs),
    splits: splitsOf(state, race.legs, units),
    ...(isTriathlon(state.goal.distance) && { legs: race.legs }),
    fueling: feedsOf(race.legs),
    fuelAdvice: fuelAdviceOf(race.legs, state.profile.weightKg, units),
    tactics: tacticsByTopic.map(({ title, text }) => `${title}: ${text}`).join('\n'),
    tacticsByTopic,
  }
}

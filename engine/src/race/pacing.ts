import { isTriathlon } from '../records'
import type { OnboardedState, RunDistance, Units } from '../records'
import { unitMetres } from '../units'
import { ridingAt } from './bike'
import { runningCost, sumUpTo, terrainOf } from './course'
import type { LegPlan } from './legs'
import { bikeLeg } from './prediction'
import { nearestRunDistance } from './riegel'

/** How a leg's time is spent along it, at an even effort. Metres count from the leg's start. */
export interface Pacing {
  secondsAt: (metres: number) => number
  /** The mean power of a part of the bike leg. */
  wattsOver?: (fromM: number, toM: number) => number
}

export interface RunPacing extends Pacing {
  /** The calmer first stretch, in whole kilometres or miles, so that the pace changes where a split ends. */
  openingM: number
  /** Seconds per km on level ground, in that stretch and after it. */
  first: number
  then: number
}

/** The first stretch of a run, and how much slower than average it goes. */
const OPENINGS: Record<RunDistance, { metres: number; slower: number }> = {
  '5k': { metres: 0, slower: 0 },
  '10k': { metres: 1000, slower: 0.01 },
  half: { metres: 3000, slower: 0.015 },
  marathon: { metres: 5000, slower: 0.02 },
}

export function runPacing(
  { goal }: OnboardedState,
  { distanceM, timeSec }: LegPlan,
  units: Units,
): RunPacing {
  const { metres, slower } = OPENINGS[nearestRunDistance(distanceM)]
  const openingM = Math.round(metres / unitMetres(units)) * unitMetres(units)
  const levelKmTo = sumUpTo(
    terrainOf(goal.courses.run, distanceM),
    (gradient) => runningCost(gradient) / 1000,
  )
  const [openingKm, wholeKm] = [levelKmTo(openingM), levelKmTo(distanceM)]
  const first = (timeSec / wholeKm) * (1 + slower)
  const then = (timeSec - first * openingKm) / (wholeKm - openingKm)
  const secondsAt = (at: number): number =>
    first * Math.min(levelKmTo(at), openingKm) + then * Math.max(0, levelKmTo(at) - openingKm)
  return { openingM, first, then, secondsAt }
}

export function pacingOf(state: OnboardedState, plan: LegPlan, units: Units): Pacing {
  const { leg, distanceM, timeSec, watts } = plan
  const { distance, courses } = state.goal
  if (leg === 'run') return runPacing(state, plan, units)
  if (!watts || !isTriathlon(distance)) return { secondsAt: (metres) => (timeSec * metres) / distanceM }
  const ride = bikeLeg(state, distance, courses.bike)
  const { secondsOn, wattsOn } = ridingAt(ride, watts)
  const secondsTo = sumUpTo(ride.terrain, secondsOn)
  const joulesTo = sumUpTo(ride.terrain, (gradient) => secondsOn(gradient) * wattsOn(gradient))
  return {
    secondsAt: (metres) => (timeSec * secondsTo(metres)) / secondsTo(distanceM),
    wattsOver: (from, to) => Math.round((joulesTo(to) - joulesTo(from)) / (secondsTo(to) - secondsTo(from))),
  }
}

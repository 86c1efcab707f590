import { effortTarget } from '../library'
import { runMetres } from '../race'
import { DISTANCE_NAMES, isTriathlon } from '../records'
import type { OnboardedState, PlannedSession, SingleStep, Step, Target } from '../records'

/** A hundredth either side of a pace, since nobody holds a single value. */
export function rangeAround(type: Target['type'], value: number): Target {
  const margin = Math.max(1, Math.round(value / 100))
  return { type, low: Math.round(value) - margin, high: Math.round(value) + margin }
}

/** The race itself, at the pace of the target or else of the forecast. The race plan has its splits. */
export function raceSteps({ goal, forecast }: OnboardedState, session: PlannedSession): Step[] {
  const { zone } = session
  const byEffort: SingleStep = { kind: 'work', zone, label: session.name, target: effortTarget(zone) }
  if (!forecast || goal.raceDate !== session.date || isTriathlon(goal.distance)) {
    return [{ ...byEffort, sec: session.durationMin * 60 }]
  }
  const m = runMetres(goal.distance)
  const step: SingleStep = { ...byEffort, label: DISTANCE_NAMES[goal.distance], m, goalPace: true }
  if (goal.targetTimeSec === null && forecast.isProvisional) return [step]
  return [
    { ...step, target: rangeAround('pace', ((goal.targetTimeSec ?? forecast.predictedSec) * 1000) / m) },
  ]
}

import { effortTarget, THRESHOLD_FIELDS } from '../library'
import { isSportLeg, LEG_NAMES, paceOf, raceLegs } from '../race'
import type { SportLeg } from '../race'
import { DISTANCE_NAMES, isTriathlon } from '../records'
import type { OnboardedState, PlannedSession, SingleStep, Step, Target } from '../records'
import { formatDistance } from '../units'

function rangeAround(type: Target['type'], value: number, share: number): Target {
  const margin = Math.max(1, Math.round(value * share))
  return { type, low: Math.max(1, Math.round(value) - margin), high: Math.round(value) + margin }
}

/** A narrow range around a race pace or power, since nobody holds a single value. */
export function raceTarget(leg: SportLeg, secPerKm: number, watts: number | null): Target {
  if (leg === 'swim') return rangeAround('swimPace', secPerKm / 10, 0.02)
  if (watts === null) return rangeAround('pace', secPerKm, 0.01)
  // The plan's watts may already be at the limit for the distance, so the range ends there.
  return { type: 'power', low: Math.max(0, Math.floor(watts * 0.95)), high: Math.max(1, watts) }
}

/** The race itself, at the pace of the target or else of the forecast. The race plan has its splits. */
export function raceSteps(state: OnboardedState, session: PlannedSession): Step[] {
  const { goal, profile } = state
  const { zone } = session
  const byEffort: SingleStep = { kind: 'work', zone, label: session.name, target: effortTarget(zone) }
  const length = session.distanceM ? { m: session.distanceM } : { sec: session.durationMin * 60 }
  if (goal.raceDate !== session.date) return [{ ...byEffort, ...length }]

  return raceLegs(state).legs.map((plan): SingleStep => {
    const { leg, timeSec, distanceM, watts } = plan
    if (!isSportLeg(leg))
      return { kind: 'rest', zone: 1, label: 'Transition', sec: timeSec, target: effortTarget(1) }
    // A forecast from unknown fitness is no pace to race by, and watts mean nothing without an FTP.
    const hasPace = profile[THRESHOLD_FIELDS[leg]] !== null || (goal.targetTimeSec !== null && leg !== 'bike')
    const step = {
      ...byEffort,
      goalPace: true as const,
      ...(hasPace && { target: raceTarget(leg, paceOf(plan), watts) }),
    }
    return isTriathlon(goal.distance)
      ? {
          ...step,
          sport: leg,
          label: `${LEG_NAMES[leg]} ${formatDistance(distanceM, profile.units)}`,
          sec: timeSec,
        }
      : { ...step, label: DISTANCE_NAMES[goal.distance], m: distanceM }
  })
}

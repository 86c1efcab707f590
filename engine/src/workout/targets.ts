import { effortTarget, flattenSteps, isRepeat, stepSeconds, zoneTarget } from '../library'
import type { Paces } from '../library'
import { goalPaceFor } from '../race'
import { isEndurance } from '../records'
import type { Distance, OnboardedState, SessionTemplate, SingleStep, Sport, Step, Target } from '../records'
import { heartRateRange } from './heartRate'

/** In a shorter effort the pulse is still climbing when it ends. */
const SHORTEST_PULSE_SEC = 180

function targetOf(state: OnboardedState, step: SingleStep, sport: Sport, race: Distance | null): Target {
  // A pace or power that the athlete typed stays as typed.
  if (step.target) return step.target
  if (step.byEffort || step.kind === 'rest') return effortTarget(step.zone)
  if (step.goalPace && race) return goalPaceFor(state, race, sport).target ?? effortTarget(step.zone)
  const target = zoneTarget(sport, step.zone, state.profile, step.percent)
  // At a low threshold, a narrow band can round to a single value.
  return target.low < target.high ? target : zoneTarget(sport, step.zone, state.profile)
}

function personal(state: OnboardedState, step: SingleStep, sport: Sport, race: Distance | null): SingleStep {
  const hasPulse =
    !step.byEffort && step.kind !== 'rest' && stepSeconds(step, sport, state.profile) >= SHORTEST_PULSE_SEC
  const heartRate = hasPulse && heartRateRange(sport, step.zone, state.profile)
  return { ...step, target: targetOf(state, step, sport, race), ...(heartRate && { heartRate }) }
}

/** Gives every step the athlete's own range. `race` is the distance that goal-pace steps rehearse. */
export function withTargets(
  state: OnboardedState,
  steps: Step[],
  sport: Sport,
  race: Distance | null,
): Step[] {
  return steps.map((step) =>
    isRepeat(step)
      ? { repeat: step.repeat, steps: withTargets(state, step.steps, sport, race) }
      : personal(state, step, step.sport ?? sport, race),
  )
}

/** Why a template's goal-pace steps are held back from the target's pace, when they are. */
export function clampNoteOf(state: OnboardedState, template: SessionTemplate): string | null {
  const step = flattenSteps(template.steps).find(({ goalPace }) => goalPace)
  if (!step || !template.raceDistance) return null
  return goalPaceFor(state, template.raceDistance, step.sport ?? template.sport).clampNote
}

/** Whether a sport has a threshold that the athlete has yet to set. */
export function goesByEffort(paces: Paces, sport: Sport): boolean {
  return isEndurance(sport) && zoneTarget(sport, 2, paces).type === 'rpe'
}

import { findTemplate } from '../library'
import type { OnboardedState, PlannedSession, SessionTemplate, Step } from '../records'
import { isContinuous, workSeconds } from './anatomy'
import { fitForm, fitSteps } from './fit'
import { raceSteps } from './raceSteps'
import { easyStep } from './stretch'
import { withTargets } from './targets'

/** A library session with the athlete's own targets: as written, or fitted to `minutes`. */
export function templateSteps(state: OnboardedState, template: SessionTemplate, minutes?: number): Step[] {
  const steps = minutes === undefined ? template.steps : fitSteps(template, state.profile, minutes)
  return withTargets(state, steps, template.sport, template.raceDistance)
}

/** A reduction shrinks the work that was prescribed, which may already be less than the work as written. */
function workScaleOf(state: OnboardedState, session: PlannedSession, template: SessionTemplate): number {
  const { intensityScale, prescribed } = session
  if (intensityScale >= 1 || prescribed.templateId !== template.id) return intensityScale
  return intensityScale * fitForm(template, state.profile, prescribed.durationMin).workShare
}

/** A session's steps with the athlete's own targets. A done session gives the steps frozen on completion. */
export function sessionSteps(state: OnboardedState, session: PlannedSession): Step[] {
  if (session.steps) return session.steps
  if (session.isRace) return raceSteps(state, session)
  const template = findTemplate(session.templateId)
  if (!template) {
    return withTargets(state, [{ ...easyStep(session), sec: session.durationMin * 60 }], session.sport, null)
  }
  const steps = fitSteps(template, state.profile, session.durationMin, workScaleOf(state, session, template))
  return withTargets(state, steps, template.sport, template.raceDistance)
}

/** Says so where `steps` hold less work than the template's name and description promise. */
export function fitNoteOf(
  { profile }: OnboardedState,
  template: SessionTemplate,
  steps: Step[],
): string | null {
  if (isContinuous(template)) return null
  const [kept, written] = [steps, template.steps].map((list) => workSeconds(template, list, profile)) as [
    number,
    number,
  ]
  if (kept >= written) return null
  return kept === 0
    ? 'There is no room for the efforts, so all of it is easy.'
    : 'Fewer or shorter efforts than the full session, at the same intensity.'
}

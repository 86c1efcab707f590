import { findTemplate } from '../library'
import { fingerprint } from '../records'
import type { OnboardedState, PlannedSession, SessionTemplate, Step } from '../records'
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

/** Whether the file on the watch no longer matches a session that is still to do. */
export function needsResending(state: OnboardedState, session: PlannedSession): boolean {
  if (!session.pushedToWatch || session.status !== 'planned') return false
  return session.pushedSteps !== fingerprint(sessionSteps(state, session))
}

import { templateOf } from '../library'
import type { OnboardedState, PlannedSession, SessionTemplate, Step } from '../records'
import { chosenDistance, stepsOver } from './distance'
import { fitForm, fitSteps } from './fit'
import { inWholeLengths, stopsMidPool } from './pool'
import { raceSteps } from './raceSteps'
import { easyStep } from './stretch'
import { withTargets } from './targets'

function personal(state: OnboardedState, { sport, raceDistance }: SessionTemplate, steps: Step[]): Step[] {
  return withTargets(state, inWholeLengths(steps, sport, state.profile.pool), sport, raceDistance)
}

/** A library session with the athlete's own targets: as written, fitted to `minutes`, or unbroken over `metres`. */
export function templateSteps(
  state: OnboardedState,
  template: SessionTemplate,
  minutes?: number,
  metres?: number,
): Step[] {
  if (metres !== undefined) return personal(state, template, stepsOver(template, state.profile, metres))
  const steps = minutes === undefined ? template.steps : fitSteps(template, state.profile, minutes)
  return personal(state, template, steps)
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
  const template = templateOf(session)
  if (!template) {
    return withTargets(state, [{ ...easyStep(session), sec: session.durationMin * 60 }], session.sport, null)
  }
  const metres = chosenDistance(session)
  if (metres !== undefined) return templateSteps(state, template, undefined, metres)
  const steps = fitSteps(template, state.profile, session.durationMin, workScaleOf(state, session, template))
  return personal(state, template, steps)
}

/** Says so where a session holds less work than its template's description promises. */
export function fitNoteOf(
  state: OnboardedState,
  session: PlannedSession,
  template: SessionTemplate,
): string | null {
  const { workShare } = fitForm(
    template,
    state.profile,
    session.durationMin,
    workScaleOf(state, session, template),
  )
  if (workShare === 1) {
    return stopsMidPool(template.steps, template.sport, state.profile.pool)
      ? 'For your 50 m pool, every repetition ends at a wall, and there are fewer of them.'
      : null
  }
  return workShare === 0
    ? 'There is no room for the efforts, so all of it is easy.'
    : `A shorter form of “${template.name}”, at the same intensity.`
}

import { findTemplate, templateOf } from '../library'
import { templateFor } from '../own'
import { describe, newSession } from '../planning'
import { fingerprint, isFinished, Refusal } from '../records'
import type { AthleteState, OnboardedState, Payload, PlannedSession, SessionTemplate } from '../records'
import { ifLatest, isSuperseded, requireOnboarded } from './context'
import type { WriteContext } from './context'
import { stampKey } from './stamps'

type OnSession = Payload<'sessionSkipped'>

const KEPT_AS_SEEN = 'Kept as you saw it when you chose it.'

export function requireTemplate(state: OnboardedState, templateId: string): SessionTemplate {
  const template = templateFor(state, templateId)
  if (!template) throw new Refusal('The library has no such session.', 'missing', 'templateId')
  return template
}

/**
 * The session that the athlete meant. If a recalculation has replaced or dropped it since they saw it, it is
 * rebuilt as they saw it, so that a write made offline still lands.
 */
export function findSession(state: OnboardedState, { sessionId, seen }: OnSession): PlannedSession {
  const session = state.sessions.find(({ id }) => id === sessionId)
  const template = seen && findTemplate(seen.templateId)
  if (session && (!template || isFinished(session) || session.isPinned || isKnownAs(session, template)))
    return session
  if (!seen || !template) throw new Refusal('That session is no longer in your plan.', 'missing')
  const isPlannersId = sessionId.startsWith(fingerprint(state.user.id))
  const fields = {
    id: sessionId,
    date: session?.date ?? seen.date,
    why: KEPT_AS_SEEN,
    ...(!isPlannersId && { origin: 'athlete' as const, isPinned: true }),
  }
  return newSession(state.user.id, describe(template, seen.durationMin, state.profile), fields)
}

function isKnownAs(session: PlannedSession, template: SessionTemplate): boolean {
  return (
    session.templateId === template.id ||
    session.prescribed.templateId === template.id ||
    session.reduction !== null
  )
}

/** A session with the workout that the athlete saw, whatever a recalculation, a swap or a reduction has made of it since. */
export function asSeen(state: OnboardedState, session: PlannedSession, { seen }: OnSession): PlannedSession {
  const template = seen && templateOf({ templateId: seen.templateId, prescribed: session.prescribed })
  if (!seen || !template) return session
  const isSameWorkout = template.id === session.templateId
  const { durationMin, intensityScale = isSameWorkout ? session.intensityScale : 1 } = seen
  if (isSameWorkout && durationMin === session.durationMin && intensityScale === session.intensityScale)
    return session
  const { own } = session.prescribed
  return {
    ...session,
    ...describe(template, durationMin, state.profile),
    ...(seen.name && { name: seen.name }),
    ...(seen.prescribed && !session.isPinned && { prescribed: { ...seen.prescribed, ...(own && { own }) } }),
    intensityScale,
    reduction: intensityScale < 1 ? session.reduction : null,
    why: isSameWorkout ? session.why : KEPT_AS_SEEN,
    steps: null,
  }
}

/** Changes one part of a session, unless a later write has changed that part or deleted the session. */
export function changeSession(
  unchecked: AthleteState,
  payload: OnSession,
  part: 'status' | 'skip' | 'date' | 'template',
  context: WriteContext,
  change: (state: OnboardedState, session: PlannedSession) => OnboardedState,
): OnboardedState {
  const current = requireOnboarded(unchecked)
  const { sessionId } = payload
  const isGone = !current.sessions.some(({ id }) => id === sessionId)
  if (isGone && isSuperseded(current, stampKey('session', 'deleted', sessionId), context)) return current
  const session = findSession(current, payload)
  return ifLatest(current, stampKey('session', part, sessionId), context, (state) => change(state, session))
}

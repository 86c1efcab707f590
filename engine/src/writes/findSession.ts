import { findTemplate } from '../library'
import { describe, newSession } from '../planning'
import { isFinished, Refusal } from '../records'
import type { OnboardedState, Payload, PlannedSession, SessionTemplate } from '../records'

export type OnSession = Payload<'sessionSkipped'>

export function requireTemplate(templateId: string): SessionTemplate {
  const template = findTemplate(templateId)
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
  const fields = {
    id: sessionId,
    date: session?.date ?? seen.date,
    why: 'Kept as you saw it when you chose it.',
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

/** Stamps hold the day in their key, so that they leave the state with the session. */
export function sessionKey({ id, date }: PlannedSession, part: 'status' | 'date' | 'template'): string {
  return `session:${part}:${id}${/\d{4}-\d\d-\d\d-\w+$/.test(id) ? '' : `:${date}`}`
}

import { templateOf } from '../../library'
import type { PlannedSession, Profile, Reduction, SessionTemplate } from '../../records'
import { describe } from '../sessions'

/** With another template or length. Its name and distance follow in `redescribed`. */
export function reshaped(
  session: PlannedSession,
  { id, sport, zone }: SessionTemplate,
  durationMin: number,
): PlannedSession {
  return { ...session, templateId: id, sport, zone, durationMin }
}

/** A session as prescribed, with no reduction. */
export function restored(session: PlannedSession): PlannedSession {
  const { durationMin } = session.prescribed
  const template = templateOf(session.prescribed)
  const whole = template ? reshaped(session, template, durationMin) : { ...session, durationMin }
  return { ...whole, intensityScale: 1, status: 'planned', reduction: null }
}

export function isUnreduced(session: PlannedSession): boolean {
  const { reduction, status, intensityScale, templateId, durationMin, prescribed } = session
  const isAsPrescribed = templateId === prescribed.templateId && durationMin === prescribed.durationMin
  return isAsPrescribed && reduction === null && status === 'planned' && intensityScale === 1
}

export function removed(session: PlannedSession, reduction: Reduction): PlannedSession {
  return { ...session, status: 'removed', reduction }
}

export function replaced(
  session: PlannedSession,
  template: SessionTemplate | undefined,
  minutes: number,
  reduction: Reduction,
): PlannedSession {
  return template ? { ...reshaped(session, template, minutes), reduction } : removed(session, reduction)
}

/** With the name and the distance of its present template and length. */
export function redescribed(session: PlannedSession, profile: Profile): PlannedSession {
  const template = templateOf(session)
  if (!template) return session
  const scale = session.status === 'planned' ? session.intensityScale : 1
  const described = describe(template, session.durationMin, profile, scale)
  const { templateId, durationMin, distanceM } = session.prescribed
  const isAsChosen =
    distanceM !== undefined && templateId === template.id && durationMin === session.durationMin
  return { ...session, ...described, ...(isAsChosen && { distanceM }) }
}

/** Of several sessions, the one that a short day keeps: the first by `rank`, then the athlete's own, then the longest. */
export function mainSession(
  sessions: PlannedSession[],
  rank: (session: PlannedSession) => boolean,
): PlannedSession | undefined {
  return [...sessions].sort(
    (a, b) => +rank(b) - +rank(a) || +b.isPinned - +a.isPinned || b.durationMin - a.durationMin,
  )[0]
}

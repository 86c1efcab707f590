import { templateOf } from '../../library'
import { isSame } from '../../records'
import type { PlannedSession, Profile, Reduction, SessionTemplate } from '../../records'
import { fittedName } from '../../workout'
import { describe } from '../sessions'

/** A session as prescribed, with no reduction. */
export function restored(session: PlannedSession): PlannedSession {
  const { durationMin } = session.prescribed
  const template = templateOf(session.prescribed)
  const described = template ? describe(template, durationMin) : { durationMin }
  return { ...session, ...described, intensityScale: 1, status: 'planned', reduction: null }
}

export function isUnreduced({
  reduction,
  status,
  intensityScale,
  templateId,
  durationMin,
  prescribed,
}: PlannedSession): boolean {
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
  return template ? { ...session, ...describe(template, minutes), reduction } : removed(session, reduction)
}

/** A library name counts the efforts, so it would be wrong on a session that has lost some. */
export function renamed(session: PlannedSession, profile: Profile): PlannedSession {
  const template = templateOf(session)
  if (!template) return session
  const scale = session.status === 'planned' ? session.intensityScale : 1
  return { ...session, name: fittedName(template, profile, session.durationMin, scale) }
}

/** Keeps a record's identity when deriving it again gave the same. */
export function keptIfSame(before: PlannedSession[], derived: PlannedSession): PlannedSession {
  const old = before.find(({ id }) => id === derived.id)
  return old && isSame(old, derived) ? old : derived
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

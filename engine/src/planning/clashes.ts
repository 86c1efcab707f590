import { daysBetween } from '../calendar'
import { findTemplate, templateOf } from '../library'
import type { PlannedSession, SessionTemplate } from '../records'
import { minutesRange } from '../workout'
import { inWeek, isRunning, sumOf } from './history'
import { isHard } from './limits'
import { describe, newSession } from './sessions'
import { clashOf, hasHardDayFor, hasRestDay, MOST_STRENGTH_SESSIONS, strainOf } from './spacing'
import { trim } from './trim'
import type { Brief } from './week/brief'
import { bestOf } from './week/days'

const EASY_INSTEAD: Record<string, string> = {
  run: 'run-easy-1',
  bike: 'bike-endurance-1',
  swim: 'swim-aerobic-1',
}
const LONGEST_STAND_IN = 60

export const prescribedTemplate = (session: PlannedSession): SessionTemplate | undefined =>
  templateOf(session.prescribed)
const minutesOf = (sessions: PlannedSession[]): number => sumOf(sessions, ({ durationMin }) => durationMin)

function prescribe(
  brief: Brief,
  session: PlannedSession,
  template: SessionTemplate,
  minutes: number,
  why: string,
): PlannedSession {
  const { id, date, brickId } = session
  return newSession(brief.state.user.id, describe(template, minutes, brief.state.profile), {
    id,
    date,
    brickId,
    why,
  })
}

export function trimTo(brief: Brief, sessions: PlannedSession[], limit: number): PlannedSession[] {
  if (minutesOf(sessions) <= limit) return sessions
  const items = sessions.map((session) => ({
    session,
    minutes: session.durationMin,
    template: prescribedTemplate(session),
  }))
  return trim(
    items,
    limit,
    brief.state.profile,
    ({ session }) => session.durationMin,
    ({ template }) => template?.role === 'long',
  ).map(({ session, minutes, template }) =>
    template && minutes < session.durationMin
      ? prescribe(brief, session, template, minutes, session.why)
      : session,
  )
}

/** Whether two sessions break a limit on spacing, or are the same sport's long session twice in a week. */
export function clash(brief: Brief, a: PlannedSession, b: PlannedSession): boolean {
  const [first, second] = [prescribedTemplate(a), prescribedTemplate(b)]
  if (!first || !second || first.sport === 'swim' || second.sport === 'swim') return false
  if (first.role === 'long' && second.role === 'long' && first.sport === second.sport)
    return inWeek([a, b], brief.weekStart).length === 2
  const { profile } = brief.state
  return (
    clashOf(strainOf(first, profile), strainOf(second, profile), daysBetween(a.date, b.date)) !== undefined
  )
}

function easeOrDrop(brief: Brief, fresh: PlannedSession[], standing: PlannedSession[]): PlannedSession[] {
  const { profile } = brief.state
  const thisWeek = inWeek(standing, brief.weekStart)
  const hardDays = new Set(
    thisWeek.filter((each) => isHard(prescribedTemplate(each), profile)).map(({ date }) => date),
  )
  let strength = thisWeek.filter(({ sport }) => sport === 'strength').length
  return fresh.flatMap((session) => {
    const clashes = standing.some((other) => clash(brief, session, other))
    if (session.sport === 'strength') return clashes || ++strength > MOST_STRENGTH_SESSIONS ? [] : [session]
    const hard = isHard(prescribedTemplate(session), profile)
    const isOneTooMany = hard && !hasHardDayFor(hardDays, session.date, brief.hardDays)
    const easy = clashes || isOneTooMany ? findTemplate(EASY_INSTEAD[session.sport] ?? '') : undefined
    if (hard && !easy) hardDays.add(session.date)
    if (!easy) return [session]
    const minutes = Math.min(session.durationMin, LONGEST_STAND_IN, minutesRange(easy, profile).most)
    return [
      prescribe(brief, session, easy, minutes, 'Kept easy, because of the other key sessions in this week.'),
    ]
  })
}

function keepRestDay(fresh: PlannedSession[], standing: PlannedSession[]): PlannedSession[] {
  if (hasRestDay([...fresh, ...standing])) return fresh
  const free = fresh.map(({ date }) => date).filter((day) => !standing.some(({ date }) => date === day))
  const rest = bestOf(free, (day) => -minutesOf(fresh.filter(({ date }) => date === day)))
  return fresh.filter(({ date }) => date !== rest)
}

function keepRunLimit(brief: Brief, fresh: PlannedSession[], standing: PlannedSession[]): PlannedSession[] {
  if (brief.running.weekLimit === null) return fresh
  const isRun = (session: PlannedSession): boolean =>
    isRunning({ sport: session.sport, template: prescribedTemplate(session) })
  const left = brief.running.weekLimit - minutesOf(standing.filter(isRun))
  return [...fresh.filter((session) => !isRun(session)), ...trimTo(brief, fresh.filter(isRun), left)]
}

/** Eases, shortens or drops fresh sessions that would break a limit beside those that are done or stay. */
export function giveWay(brief: Brief, fresh: PlannedSession[], standing: PlannedSession[]): PlannedSession[] {
  const thisWeek = inWeek(standing, brief.weekStart)
  return keepRunLimit(brief, keepRestDay(easeOrDrop(brief, fresh, standing), thisWeek), thisWeek)
}

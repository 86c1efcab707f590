import { addDays, daysBetween } from '../calendar'
import { findTemplate } from '../library'
import { isFinished, isSame } from '../records'
import type { Day, PlannedSession, SessionTemplate } from '../records'
import { minutesRange } from '../workout'
import { inWeek, sumOf } from './history'
import { availableMinutes, isHard } from './limits'
import { describe, newSession } from './sessions'
import { trim } from './trim'
import type { Brief } from './week/brief'

const EASY_INSTEAD: Record<string, string> = {
  run: 'run-easy-1',
  bike: 'bike-endurance-1',
  swim: 'swim-aerobic-1',
}

/** A recalculation changes only the coach's own open sessions, from today on. */
export function isKept(session: PlannedSession, today: Day): boolean {
  return session.date < today || isFinished(session) || session.isPinned || session.origin !== 'coach'
}

const templateOf = (session: PlannedSession): SessionTemplate | undefined =>
  findTemplate(session.prescribed.templateId)
const isLongRun = (template?: SessionTemplate): boolean =>
  template?.sport === 'run' && template.role === 'long'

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

/** Turns a fresh session easy where it would break a limit beside what the athlete has done or chosen. */
function easeClashes(
  brief: Brief,
  fresh: PlannedSession[],
  kept: PlannedSession[],
  today: Day,
): PlannedSession[] {
  const { profile } = brief.state
  const standing = kept.filter(
    ({ status, date }) => status === 'done' || (status === 'planned' && date >= today),
  )
  const hardDays = new Set(
    inWeek(standing, brief.weekStart)
      .filter((each) => isHard(templateOf(each), profile))
      .map(({ date }) => date),
  )
  return fresh.map((session) => {
    const template = templateOf(session)
    const easy = findTemplate(EASY_INSTEAD[session.sport] ?? '')
    if (!template || !easy) return session
    const hard = isHard(template, profile)
    const clashes = standing.some((other) => {
      const [theirs, apart] = [templateOf(other), Math.abs(daysBetween(other.date, session.date))]
      if (isLongRun(template) && isLongRun(theirs)) return inWeek([other], brief.weekStart).length > 0
      if (apart !== 1 || template.sport === 'swim' || theirs?.sport === 'swim') return false
      return hard && (isHard(theirs, profile) || (template.sport === 'run' && isLongRun(theirs)))
    })
    const isOneTooMany = hard && !hardDays.has(session.date) && hardDays.size >= brief.hardDays
    if (!clashes && !isOneTooMany) {
      if (hard) hardDays.add(session.date)
      return session
    }
    const minutes = Math.min(session.durationMin, 60, minutesRange(easy, profile).most)
    return prescribe(
      brief,
      session,
      easy,
      minutes,
      'Kept easy, because of the other key sessions in this week.',
    )
  })
}

function trimTo(brief: Brief, sessions: PlannedSession[], limit: number): PlannedSession[] {
  if (sumOf(sessions, ({ durationMin }) => durationMin) <= limit) return sessions
  const items = sessions.map((session) => ({
    session,
    minutes: session.durationMin,
    template: templateOf(session),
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

/** Of a freshly planned week, the sessions that still have a place beside those that are kept. */
export function fitBesideKept(
  brief: Brief,
  planned: PlannedSession[],
  allKept: PlannedSession[],
  today: Day,
): PlannedSession[] {
  const { profile, goal } = brief.state
  const takenIds = new Set(allKept.map(({ id }) => id))
  const open = planned.filter(({ id, date }) => date >= today && !takenIds.has(id))
  const [from, to] = [addDays(brief.weekStart, -1), addDays(brief.weekStart, 7)]
  const near = allKept.filter(
    ({ date, origin, isRace }) => date >= from && date <= to && origin !== 'return' && !isRace,
  )
  if (near.length === 0) return open

  const kept = inWeek(near, brief.weekStart)
  let fresh = easeClashes(
    brief,
    open.filter(({ isRace }) => !isRace),
    near,
    today,
  )
  for (const date of new Set(kept.map((session) => session.date))) {
    const taken = sumOf(kept, (each) =>
      each.date === date && each.status !== 'skipped' ? each.prescribed.durationMin : 0,
    )
    const sameDay = trimTo(
      brief,
      fresh.filter((each) => each.date === date),
      availableMinutes(profile, date) - taken,
    )
    fresh = [...fresh.filter((each) => each.date !== date), ...sameDay]
  }
  // Missed sessions still count against the week, so their minutes are never made up.
  const spent = kept.filter(
    ({ origin, date, status }) => origin === 'coach' && (date >= goal.startedOn || status === 'done'),
  )
  fresh = trimTo(
    brief,
    fresh,
    brief.minutes - sumOf(spent, (each) => (each.swappedFrom ?? each.prescribed).durationMin),
  )

  const isWhole = ({ brickId }: PlannedSession): boolean =>
    [...fresh, ...kept].filter((each) => each.brickId === brickId).length === 2
  const linked = fresh.map((session) =>
    session.brickId === null || isWhole(session) ? session : { ...session, brickId: null },
  )
  return [...linked, ...open.filter(({ isRace }) => isRace)]
}

/** An unchanged session keeps its record, and a changed one remembers that it was sent to the watch. */
export function carryOver(session: PlannedSession, old: PlannedSession | undefined): PlannedSession {
  if (!old) return session
  const isUnchanged =
    isSame(old.prescribed, session.prescribed) && old.why === session.why && old.brickId === session.brickId
  if (isUnchanged && (!old.isRace || old.name === session.name)) return old
  return { ...session, pushedToWatch: old.pushedToWatch, pushedSteps: old.pushedSteps }
}

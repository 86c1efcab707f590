import { addDays } from '../calendar'
import { isFinished, isSame } from '../records'
import type { Day, PlannedSession } from '../records'
import { giveWay, trimTo } from './clashes'
import { inWeek, sumOf } from './history'
import { fittedOn, movedEarlier, relocate } from './relocate'
import type { Brief } from './week/brief'

/** A recalculation changes only the coach's own open sessions, from today on. */
export function isKept(session: PlannedSession, today: Day): boolean {
  return session.date < today || isFinished(session) || session.isPinned || session.origin !== 'coach'
}

/** Of a freshly planned week, the sessions that still have a place beside those that are kept. */
export function fitBesideKept(
  brief: Brief,
  planned: PlannedSession[],
  allKept: PlannedSession[],
  today: Day,
): PlannedSession[] {
  const takenIds = new Set(allKept.map(({ id }) => id))
  const untaken = planned.filter(({ id }) => !takenIds.has(id))
  const open = untaken.filter(({ date }) => date >= today)
  const [from, to] = [addDays(brief.weekStart, -1), addDays(brief.weekStart, 7)]
  const near = allKept.filter(
    ({ date, origin, isRace }) => date >= from && date <= to && origin !== 'return' && !isRace,
  )
  if (near.length === 0) return open

  const kept = inWeek(near, brief.weekStart)
  const standing = near.filter(
    ({ status, date }) => status === 'done' || (status === 'planned' && date >= today),
  )
  const around = { brief, today, planned, kept, standing }
  const wanted = untaken.filter((each) => !each.isRace && (each.date >= today || movedEarlier(brief, each)))
  let fresh = relocate(around, giveWay(brief, wanted, standing))
  for (const date of new Set(kept.map((session) => session.date)))
    fresh = [...fresh.filter((each) => each.date !== date), ...fittedOn(around, fresh, date)]
  // Missed sessions still count against the week, so their minutes are never made up.
  const spent = kept.filter(({ origin }) => origin === 'coach')
  fresh = trimTo(
    brief,
    fresh,
    brief.minutes -
      sumOf(spent, (each) => (each.firstSwappedFrom ?? each.swappedFrom ?? each.prescribed).durationMin),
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
    isSame(old.prescribed, session.prescribed) &&
    old.date === session.date &&
    old.why === session.why &&
    old.brickId === session.brickId
  if (isUnchanged && (!old.isRace || old.name === session.name)) return old
  return { ...session, pushedToWatch: old.pushedToWatch, pushedSteps: old.pushedSteps }
}

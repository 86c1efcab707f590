import { addDays, formatDate, formatDay, WEEKDAY_NAMES, weekdayOf } from '@coach/engine/calendar'
import { findTemplate } from '@coach/engine/library'
import type { Day, OnboardedState, PlannedSession } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { SessionHint } from '../plan/intent'

/** "today", "on Friday" or "on Mon 18 Jan". */
export function dayName(day: Day, today: Day): string {
  if (day === today) return 'today'
  if (day === addDays(today, 1)) return 'tomorrow'
  return day > today && day < addDays(today, 7)
    ? `on ${WEEKDAY_NAMES[weekdayOf(day)]}`
    : `on ${formatDay(day)}`
}

/** "6 Jan" is a day that the coach reads back without doubt, which a weekday's name is not. */
export const chipDay = (day: Day, today: Day): string =>
  day < addDays(today, 7) ? dayName(day, today).replace(/^on /, '') : formatDate(day)

export function named({ name, durationMin }: PlannedSession): string {
  return `${name} (${formatMinutes(durationMin)})`
}

function isOfKind(session: PlannedSession, kind: string): boolean {
  const role = findTemplate(session.templateId)?.role
  if (role === kind || session.name.toLowerCase().includes(kind)) return true
  if (kind === 'brick') return session.brickId !== null
  return (
    ['interval', 'hard', 'speed', 'track', 'tempo', 'threshold'].includes(kind) &&
    session.zone >= 3 &&
    role !== 'strength'
  )
}

/** The open sessions that a hint fits, on its day or else on the first day that has one. The longest comes first. */
export function sessionsMeant(
  state: OnboardedState,
  { day, sport, kind }: SessionHint,
  today: Day,
): PlannedSession[] {
  const onDay = day ?? (sport || kind ? null : today)
  const open = state.sessions.filter(
    ({ status, date }) => status === 'planned' && date >= today && (onDay === null || date === onDay),
  )
  const ofSport = open.filter((session) => !sport || session.sport === sport)
  const ofKind = ofSport.filter((session) => !kind || isOfKind(session, kind))
  const fitting = ofKind.length > 0 || !day ? ofKind : ofSport
  return fitting.filter(({ date }) => date === fitting[0]?.date).sort((a, b) => b.durationMin - a.durationMin)
}

export function noSuchSession({ day, sport, kind }: SessionHint, today: Day): string {
  const what = [kind, sport ?? 'session']
    .filter(Boolean)
    .join(' ')
    .replace(/(strength|mobility|bike)$/, '$1 session')
  return `You have no open ${what} ${day || !(sport || kind) ? dayName(day ?? today, today) : 'this week or next'}.`
}

import { addDays, formatDate, formatDay, WEEKDAY_NAMES, weekdayOf } from '@coach/engine/calendar'
import { findTemplate } from '@coach/engine/library'
import type { Day, OnboardedState, PlannedSession } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { SessionHint } from '../plan/hints'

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

export const dayOffChip = (day: Day, today: Day): string => `Take ${chipDay(day, today)} off`

export const minutesOf = (sessions: PlannedSession[]): number =>
  sessions.reduce((sum, { durationMin }) => sum + durationMin, 0)

export function named({ name, durationMin }: PlannedSession): string {
  return `${name} (${formatMinutes(durationMin)})`
}

const HARD_KINDS = ['interval', 'hard', 'speed', 'track', 'tempo', 'threshold']

function isOfKind({ templateId, name, brickId }: PlannedSession, kind: string): boolean {
  if (kind === 'brick') return brickId !== null
  if (findTemplate(templateId)?.role === kind) return true
  // "Long climbs" is not the long run.
  const words = kind === 'hill' ? ['hill', 'climb'] : kind === 'long' ? [] : [kind]
  return words.some((word) => name.toLowerCase().includes(word))
}

/** Athletes call any hard session "the intervals", and any gentle one "the recovery run". */
function passesFor({ templateId, zone }: PlannedSession, kind: string): boolean {
  const role = findTemplate(templateId)?.role ?? ''
  if (HARD_KINDS.includes(kind)) return zone >= 3 && role !== 'strength'
  return ['easy', 'recovery'].includes(kind) && ['easy', 'recovery', 'technique', 'intro'].includes(role)
}

/** The open sessions that a hint fits, on the first of its days that has one. The longest comes first. */
export function sessionsMeant(
  state: OnboardedState,
  { days, sport, kind }: SessionHint,
  today: Day,
): PlannedSession[] {
  const isOnDay = (date: Day): boolean =>
    days.length > 0 ? days.includes(date) : Boolean(sport ?? kind) || date === today
  const open = state.sessions.filter(
    (session) =>
      session.status === 'planned' &&
      session.date >= today &&
      isOnDay(session.date) &&
      (!sport || session.sport === sport),
  )
  const exact = open.filter((session) => !kind || isOfKind(session, kind))
  const isSoon = exact.some(({ date }) => date < addDays(today, 7))
  const fitting =
    isSoon || !kind ? exact : open.filter((each) => exact.includes(each) || passesFor(each, kind))
  const [first] = fitting.map(({ date }) => date).sort()
  return fitting.filter(({ date }) => date === first).sort((a, b) => b.durationMin - a.durationMin)
}

export function noSuchSession({ days, sport, kind }: SessionHint, today: Day): string {
  const what = [kind, sport ?? 'session']
    .filter(Boolean)
    .join(' ')
    .replace(/(strength|mobility|bike)$/, '$1 session')
  const [day = sport || kind ? null : today] = days
  const when = days.length > 1 ? 'on those days' : day ? dayName(day, today) : 'this week or next'
  return `You have no open ${what} ${when}.`
}

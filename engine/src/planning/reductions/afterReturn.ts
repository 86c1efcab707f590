import { mondayOf, sevenDaysFrom } from '../../calendar'
import { templateOf } from '../../library'
import type { Day, OnboardedState, PlannedSession, Profile } from '../../records'
import { minutesRange } from '../../workout'
import { inWeek, sumOf } from '../amounts'
import { removed, replaced } from './outcome'
import type { ReturnDay } from './returning'

const isCoachs = ({ origin, isRace }: PlannedSession): boolean => origin === 'coach' && !isRace

/**
 * Return days can hold more than the short weekdays that they replace. This is the share of their minutes that
 * the days after them keep, so that the week stays within its size.
 */
export function sharesAfterReturn(state: OnboardedState, returns: Map<Day, ReturnDay>): Map<Day, number> {
  const shares = new Map<Day, number>()
  for (const monday of new Set([...returns.keys()].map(mondayOf))) {
    const days = sevenDaysFrom(monday)
    const last = days.findLast((day) => returns.has(day)) as Day
    const after = inWeek(state.sessions, monday).filter((session) => isCoachs(session) && session.date > last)
    const wanted = sumOf(after, ({ prescribed }) => prescribed.durationMin)
    const full = state.weeks.find(({ weekStart }) => weekStart === monday)?.normalMinutes ?? Infinity
    const left = full - sumOf(days, (day) => returns.get(day)?.minutes ?? 0)
    if (wanted > left) for (const { date } of after) shares.set(date, Math.max(0, left) / wanted)
  }
  return shares
}

export function shortenedAfterReturn(
  session: PlannedSession,
  share: number,
  profile: Profile,
): PlannedSession {
  const template = templateOf(session)
  if (!template || !isCoachs(session) || session.swappedFrom) return session
  const minutes = Math.floor(session.durationMin * share)
  const why = 'so that the week of your return stays within its size.'
  return minutes < minutesRange(template, profile).least
    ? removed(session, { cause: 'afterReturn', note: `Left out, ${why}` })
    : replaced(session, template, minutes, { cause: 'afterReturn', note: `Shorter, ${why}` })
}

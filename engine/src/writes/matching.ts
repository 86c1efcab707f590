import { possibleWorkouts, wholeOf } from '../athlete'
import { addDays } from '../calendar'
import { activitiesOf } from '../records'
import type { Activity, Day, OnboardedState, PlannedSession } from '../records'
import { misfit } from './misfit'

interface Pairing {
  session: PlannedSession
  parts: Activity[]
  misfit: number
}

const withNeighbours = (days: Iterable<Day>): Set<Day> =>
  new Set([...days].flatMap((day) => [addDays(day, -1), day, addDays(day, 1)]))

/** Every way to finish a session that leaves the other activities with the sessions that they have. */
function pairings(state: OnboardedState, days: Set<Day>, free: Set<Activity>): Pairing[] {
  const workouts = possibleWorkouts(state.activities.filter((each) => days.has(each.date) && !each.isFlagged))
  const wholes = workouts.map((parts) => ({ parts, whole: wholeOf(parts) }))
  const sessionDays = withNeighbours(days)
  return state.sessions.flatMap((session) => {
    if (!sessionDays.has(session.date)) return []
    const holders = activitiesOf(state, session)
    if (session.status !== 'planned' && holders.length === 0) return []
    const fixed = holders.filter((holder) => !free.has(holder))
    return wholes.flatMap(({ parts, whole }) => {
      const isAllowed =
        fixed.every((holder) => parts.includes(holder)) &&
        parts.every((part) => free.has(part) || fixed.includes(part))
      const value = isAllowed ? misfit(state, session, whole) : null
      return value === null ? [] : { session, parts, misfit: value }
    })
  })
}

/**
 * Pairs the activities around these days with sessions, best fit first, and gives those whose session changes. All are
 * paired afresh, so the order in which they arrived decides nothing. What the athlete chose stays.
 */
export function rematched(state: OnboardedState, dates: Day[]): Activity[] {
  const days = withNeighbours(dates)
  const known = new Set<string | null>([null, ...state.sessions.map(({ id }) => id)])
  const free = state.activities.filter(
    ({ date, isMatchChosen, matchedSessionId }) =>
      days.has(date) && !isMatchChosen && known.has(matchedSessionId),
  )
  if (free.length === 0) return []
  const sessionOf = new Map<Activity, string>()
  const finished = new Set<PlannedSession>()
  for (const { session, parts } of pairings(state, days, new Set(free)).sort((a, b) => a.misfit - b.misfit)) {
    if (finished.has(session) || parts.some((part) => sessionOf.has(part))) continue
    finished.add(session)
    for (const part of parts) sessionOf.set(part, session.id)
  }
  return free.flatMap((activity) => {
    const matchedSessionId = sessionOf.get(activity) ?? null
    return matchedSessionId === activity.matchedSessionId ? [] : { ...activity, matchedSessionId }
  })
}

import type { Day, PlannedSession } from '@coach/engine/records'

/** The race, else a swim, ride or run before strength and mobility, the hardest and then the longest. */
function byImportance(a: PlannedSession, b: PlannedSession): number {
  const isSupport = ({ sport }: PlannedSession) => Number(sport === 'strength' || sport === 'mobility')
  return (
    Number(b.isRace) - Number(a.isRace) ||
    isSupport(a) - isSupport(b) ||
    b.zone - a.zone ||
    b.durationMin - a.durationMin
  )
}

/** The session for the hero card: the day's main one, open before done, or else the next that is asked for. */
export function featuredSession(
  sessions: PlannedSession[],
  day: Day,
  today: Day,
): PlannedSession | undefined {
  const candidates = sessions.filter(({ isOptional, status }) => !isOptional || status === 'done')
  const mainOf = (date: Day | undefined, status: PlannedSession['status']) =>
    candidates.filter((session) => session.date === date && session.status === status).sort(byImportance)[0]
  const next = candidates.find(({ date, status }) => date > day && date >= today && status === 'planned')
  return mainOf(day, 'planned') ?? mainOf(day, 'done') ?? mainOf(next?.date, 'planned')
}

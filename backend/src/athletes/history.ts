import { mondayOf, sevenDaysFrom } from '@coach/engine/calendar'
import { putRecords } from '@coach/engine/records'
import type { AthleteState, Day } from '@coach/engine/records'
import type { Queries } from '../storage/database'
import { retiredBy } from '../storage/records'

/** A state with the sessions that its activities finished, and any one named, even if they have left the window. */
export async function withTheirSessions<State extends AthleteState>(
  db: Queries,
  state: State,
  sessionId: string | null = null,
): Promise<State> {
  const held = new Set(state.sessions.map(({ id }) => id))
  const wanted = [sessionId, ...state.activities.map(({ matchedSessionId }) => matchedSessionId)]
  const ids = wanted.flatMap((id) => (id === null || held.has(id) ? [] : id))
  return putRecords(state, 'sessions', ...(await retiredBy(db, state.user.id, 'sessions', 'record_key', ids)))
}

/** A state with the activities of these days' whole weeks, since what it remembers of a week is worked out from all. */
export async function withHistory(
  db: Queries,
  state: AthleteState,
  days: Day[],
  sessionId?: string | null,
): Promise<AthleteState> {
  const weeks = [...new Set(days.map(mondayOf))].flatMap(sevenDaysFrom)
  const activities = await retiredBy(db, state.user.id, 'activities', 'day', weeks)
  const analyses = await retiredBy(db, state.user.id, 'analyses', 'day', weeks)
  const wider = putRecords(putRecords(state, 'activities', ...activities), 'analyses', ...analyses)
  return withTheirSessions(db, wider, sessionId)
}

import { addDays, mondayOf } from '../calendar'
import { countsAsPlanned } from '../records'
import type { Day, OnboardedState } from '../records'

const WEEKS = 6

/**
 * Completed over planned minutes in the last six weeks, 0 to 100; null until a session has been due. The newest week
 * weighs six times the oldest, and no week counts for more than its plan, so a big one can't hide a missed one.
 */
export function consistencyScore(state: OnboardedState, today: Day): number | null {
  const thisMonday = mondayOf(today)
  const weeks = Array.from({ length: WEEKS }, (_, age) => ({
    first: addDays(thisMonday, -7 * age),
    weight: WEEKS - age,
    planned: 0,
    done: 0,
  }))
  const weekOf = (day: Day) => weeks.find(({ first }) => first <= day)

  const sessions = new Map(state.sessions.map((session) => [session.id, session]))
  for (const session of state.sessions) {
    const { date, status } = session
    const isDue = date < today || status === 'done' || (date === today && status === 'skipped')
    const week = isDue && countsAsPlanned(session) && weekOf(date)
    if (week) week.planned += session.durationMin
  }
  for (const activity of state.activities) {
    const session = sessions.get(activity.matchedSessionId ?? '')
    // A session done a day early or late counts in the week that asked for it.
    const { date } = session ?? activity
    const isTraining = !activity.isFlagged && (activity.sport !== 'other' || session !== undefined)
    const week = isTraining && date >= (state.progress.startedOn ?? date) && weekOf(date)
    if (week) week.done += activity.durationSec / 60
  }

  const planned = weeks.reduce((sum, week) => sum + week.weight * week.planned, 0)
  const done = weeks.reduce((sum, week) => sum + week.weight * Math.min(week.done, week.planned), 0)
  return planned === 0 ? null : Math.round((100 * done) / planned)
}

export function withConsistency(state: OnboardedState, today: Day): OnboardedState {
  const consistency = consistencyScore(state, today)
  return consistency === state.consistency ? state : { ...state, consistency }
}

import { addDays, mondayOf } from '../calendar'
import { countsAsPlanned, isFinished } from '../records'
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

  for (const session of state.sessions) {
    const isDue = session.date < today || (session.date === today && isFinished(session))
    const week = isDue && countsAsPlanned(session) && weekOf(session.date)
    if (week) week.planned += session.durationMin
  }
  for (const { date, isFlagged, sport, matchedSessionId, durationSec } of state.activities) {
    const isTraining = !isFlagged && (sport !== 'other' || matchedSessionId !== null)
    const week = isTraining && date <= today && date >= (state.progress.startedOn ?? date) && weekOf(date)
    if (week) week.done += durationSec / 60
  }

  const planned = weeks.reduce((sum, week) => sum + week.weight * week.planned, 0)
  const done = weeks.reduce((sum, week) => sum + week.weight * Math.min(week.done, week.planned), 0)
  return planned === 0 ? null : Math.round((100 * done) / planned)
}

export function withConsistency(state: OnboardedState, today: Day): OnboardedState {
  const consistency = consistencyScore(state, today)
  return consistency === state.consistency ? state : { ...state, consistency }
}

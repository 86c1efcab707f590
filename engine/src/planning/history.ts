import { windowStart } from '../calendar'
import { templateOf } from '../library'
import { dropRecords } from '../records'
import type { AthleteState, Day, OnboardedState, PlannedSession, SessionTemplate } from '../records'

/** Training that the plan builds on. A session that was recorded in parts is one. */
export interface Trained {
  date: Day
  sport: string
  minutes: number
  rpe: number | null
  isDone: boolean
  isImported?: boolean
  session?: PlannedSession
  template?: SessionTemplate
}

/**
 * Everything done so far, and the open sessions from today until before `until` as if they will be done. So the
 * draft week of an athlete who does it all is the week that they get.
 */
export function trainingHistory(state: OnboardedState, today: Day, until: Day): Trained[] {
  const history: Trained[] = []
  const done = new Map<string | null, Trained>()
  for (const { date, sport, durationSec, rpe, source, matchedSessionId, isFlagged } of state.activities) {
    if (isFlagged) continue
    let trained = matchedSessionId === null ? undefined : done.get(matchedSessionId)
    if (!trained) {
      trained = { date, sport, minutes: 0, rpe, isDone: true, isImported: source === 'import' }
      done.set(matchedSessionId, trained)
      history.push(trained)
    }
    trained.minutes += durationSec / 60
  }
  for (const session of state.sessions) {
    const { id, date, sport, durationMin: minutes, status } = session
    const trained = done.get(id)
    if (trained) {
      trained.session = session
      trained.template = templateOf(session)
    } else if (status === 'planned' && date >= today && date < until)
      history.push({ date, sport, minutes, rpe: null, isDone: false, session, template: templateOf(session) })
  }
  return history
}

/** Without the records that are older than the last six weeks. */
export function withinWindow<State extends AthleteState>(state: State, today: Day): State {
  const first = windowStart(today)
  let inside = dropRecords(state, 'weeks', (week) => week.weekStart < first)
  for (const name of ['sessions', 'activities', 'analyses', 'checkins', 'daysOff', 'travelDays'] as const) {
    inside = dropRecords(inside, name, (item) => item.date < first)
  }
  return dropRecords(inside, 'episodes', ({ recoveredOn }) => recoveredOn !== null && recoveredOn < first)
}

/** Whether a day falls in a sickness or an injury, or in the return from it. */
export function isUnwellOn({ episodes }: OnboardedState, day: Day): boolean {
  return episodes.some(({ start, recoveredOn }) => start <= day && (recoveredOn ?? '9') > day)
}

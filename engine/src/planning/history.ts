import { addDays, windowStart } from '../calendar'
import { templateOf } from '../library'
import { WALKED_ROLES } from '../race'
import { dropRecords } from '../records'
import type { AthleteState, Day, OnboardedState, PlannedSession, SessionTemplate } from '../records'

/** Training that the plan builds on. */
export interface Trained {
  date: Day
  sport: string
  minutes: number
  rpe: number | null
  session: PlannedSession | undefined
  template: SessionTemplate | undefined
}

/**
 * Everything done so far, and the open sessions from today on as if they will be done as planned. So the draft
 * week of an athlete who does it all is the week that they get.
 */
export function trainingHistory(state: OnboardedState, today: Day): Trained[] {
  const sessions = new Map(state.sessions.map((session) => [session.id, session]))
  const history: Trained[] = []
  const add = (
    date: Day,
    sport: string,
    minutes: number,
    rpe: number | null,
    session?: PlannedSession,
  ): void => {
    history.push({
      date,
      sport,
      minutes,
      rpe,
      session,
      template: session && templateOf(session),
    })
  }
  for (const { date, sport, durationSec, rpe, matchedSessionId, isFlagged } of state.activities) {
    if (!isFlagged) add(date, sport, durationSec / 60, rpe, sessions.get(matchedSessionId ?? ''))
  }
  for (const session of state.sessions) {
    if (session.status !== 'planned' || session.date < today) continue
    add(session.date, session.sport, session.durationMin, null, session)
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

export function inWeek<Item extends { date: Day }>(items: readonly Item[], weekStart: Day): Item[] {
  const end = addDays(weekStart, 6)
  return items.filter(({ date }) => date >= weekStart && date <= end)
}

export function sumOf<Item>(items: readonly Item[], amount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amount(item), 0)
}

/** Walking fills hours, and stays outside the limits on running. */
export function isRunning({ sport, template }: Pick<Trained, 'sport' | 'template'>): boolean {
  return sport === 'run' && template?.role !== 'walk'
}

export function isUnbrokenRun(template: SessionTemplate | undefined): boolean {
  return template?.sport === 'run' && !WALKED_ROLES.includes(template.role)
}

/** Whether a day falls in a sickness or an injury, or in the return from it. */
export function isUnwellOn({ episodes }: OnboardedState, day: Day): boolean {
  return episodes.some(({ start, recoveredOn }) => start <= day && (recoveredOn ?? '9') > day)
}

import { addDays } from '../calendar'
import { findTemplate } from '../library'
import type { Day, OnboardedState, PlannedSession, SessionTemplate } from '../records'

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
  const add = (trained: Omit<Trained, 'template'>): void => {
    history.push({ ...trained, template: trained.session && findTemplate(trained.session.templateId) })
  }
  for (const { date, sport, durationSec, rpe, matchedSessionId, isFlagged } of state.activities) {
    if (!isFlagged)
      add({ date, sport, minutes: durationSec / 60, rpe, session: sessions.get(matchedSessionId ?? '') })
  }
  for (const session of state.sessions) {
    if (session.status !== 'planned' || session.date < today) continue
    add({ date: session.date, sport: session.sport, minutes: session.durationMin, rpe: null, session })
  }
  return history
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

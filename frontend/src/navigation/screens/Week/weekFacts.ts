import { weeksBetween } from '@coach/engine/calendar'
import { countsAsPlanned } from '@coach/engine/records'
import type { Day, Phase, PlannedSession, PlanWeek } from '@coach/engine/records'

export function plannedMinutes(sessions: PlannedSession[], days: Day[]): number {
  return sessions
    .filter((session) => days.includes(session.date) && countsAsPlanned(session))
    .reduce((sum, { durationMin }) => sum + durationMin, 0)
}

export function weekName(day: Day, today: Day): string {
  const weeks = weeksBetween(today, day)
  if (Math.abs(weeks) > 1) return weeks > 0 ? `In ${weeks} weeks` : `${-weeks} weeks ago`
  return weeks === 0 ? 'This week' : weeks > 0 ? 'Next week' : 'Last week'
}

export function waveName({ isDeload, phase }: PlanWeek): 'Recovery' | 'Easy' | 'Build' {
  if (phase === 'recovery') return 'Recovery'
  return isDeload ? 'Easy' : 'Build'
}

export interface Stretch {
  phase: Phase
  weekStart: Day
  weeks: number
}

/** Each run of weeks in one phase. */
export function stretchesOf(weeks: PlanWeek[]): Stretch[] {
  const stretches: Stretch[] = []
  for (const { phase, weekStart } of weeks) {
    const last = stretches.at(-1)
    if (last?.phase === phase) last.weeks += 1
    else stretches.push({ phase, weekStart, weeks: 1 })
  }
  return stretches
}

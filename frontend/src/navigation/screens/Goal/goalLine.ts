import { daysBetween } from '@coach/engine/calendar'
import { DISTANCE_NAMES } from '@coach/engine/records'
import type { Day, Goal } from '@coach/engine/records'

/** "today", "tomorrow", "in 9 days" or "in 20 weeks". */
export function countdown(today: Day, day: Day): string {
  const days = daysBetween(today, day)
  if (days < 2) return days === 0 ? 'today' : 'tomorrow'
  return days < 21 ? `in ${days} days` : `in ${Math.round(days / 7)} weeks`
}

/** What the athlete is training for, or null once the race is over. */
export function goalLine(goal: Goal, today: Day): string | null {
  const distance = DISTANCE_NAMES[goal.distance]
  if (goal.raceDate === null) return `Off-season · ${distance}`
  return goal.raceDate < today ? null : `${distance} ${countdown(today, goal.raceDate)}`
}

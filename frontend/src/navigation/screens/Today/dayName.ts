import { daysBetween, formatDay } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

export function dayName(day: Day, today: Day): string {
  return NEAR_DAYS[daysBetween(today, day)] ?? formatDay(day)
}

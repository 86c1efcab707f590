import { WEEKDAYS } from '@coach/engine/records'
import type { Availability, Weekday } from '@coach/engine/records'
import { among } from './options'

export interface WeeklyTime {
  weeklyHours: number
  availability: Availability
}

const USUAL_MINUTES = [15, 20, 30, 40, 45, 50, 60, 75, 90, 105, 120, 150, 180, 210, 240, 300, 360, 420, 480]

/** The lengths on offer for a day, with its present one among them. */
export function minuteOptions(present: number): number[] {
  return among(USUAL_MINUTES, present)
}

/** Enough for the hours with a rest day taken out, and room at the weekend for a marathon's long run. */
export function suggestedMinutes(weeklyHours: number, weekday: Weekday): number {
  const isWeekend = weekday === 'sat' || weekday === 'sun'
  const week = weeklyHours * 60
  const long = Math.max(week * 0.45, Math.min(week * 0.65, 210))
  const wanted = Math.min(360, Math.max(60, isWeekend ? long : week * 0.16))
  return USUAL_MINUTES.find((minutes) => minutes >= wanted) ?? wanted
}

export function suggestedTime(weeklyHours: number, days: readonly Weekday[] = WEEKDAYS): WeeklyTime {
  return {
    weeklyHours,
    availability: Object.fromEntries(days.map((day) => [day, suggestedMinutes(weeklyHours, day)])),
  }
}

/** The days follow the hours until the athlete has set a day's minutes. */
export function withHours({ weeklyHours, availability }: WeeklyTime, hours: number): WeeklyTime {
  const days = WEEKDAYS.filter((day) => availability[day])
  const isUntouched = days.every((day) => availability[day] === suggestedMinutes(weeklyHours, day))
  return isUntouched ? suggestedTime(hours, days) : { weeklyHours: hours, availability }
}

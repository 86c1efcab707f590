import { addDays } from '@coach/engine/calendar'
import type { AthleteState, Day } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { Reminder } from '../services/push'
import type { ReminderHours } from './slices/preferences'

/** How long reminders go on while the app stays closed. iOS holds 64 notifications at most. */
const DAYS_AHEAD = 14

/** There is none for a check-in already made, for an optional session, or for a day with nothing left to do. */
export function plannedReminders(athlete: AthleteState, today: Day, hours: ReminderHours): Reminder[] {
  return Array.from({ length: DAYS_AHEAD }, (_, count) => addDays(today, count)).flatMap((day) => {
    const reminders: Reminder[] = []
    if (hours.checkin !== null && !athlete.checkins.some(({ date }) => date === day)) {
      reminders.push({
        kind: 'checkin',
        day,
        hour: hours.checkin,
        text: 'How do you feel today? Check in with one tap.',
      })
    }
    const open = athlete.sessions.filter(
      ({ date, status, isOptional }) => date === day && status === 'planned' && !isOptional,
    )
    if (hours.session !== null && open.length > 0) {
      const names = open.map(({ name, durationMin }) => `${name}, ${formatMinutes(durationMin)}`).join('; ')
      reminders.push({ kind: 'session', day, hour: hours.session, text: `On your plan today: ${names}.` })
    }
    return reminders
  })
}

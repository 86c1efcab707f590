import { useEffect } from 'react'
import { useToast } from '../components/Toast'
import { pushService } from '../platform/push'
import { useRuntime, useStoreSelector } from './context'
import { useAthleteOrNull, useClock } from './hooks'
import { plannedReminders } from './reminders'
import { localTime } from './time'

/** Keeps the scheduled reminders in step with the plan, and shows one that comes while the app is open. */
export function ReminderScheduler(): null {
  const { select } = useRuntime()
  const athlete = useAthleteOrNull()
  const { now, today } = useClock()
  const hours = useStoreSelector((root) => root.preferences.reminders)
  const timezone = useStoreSelector(select.timezone)
  const toast = useToast()

  useEffect(() => pushService.onMessage(({ text }) => toast(text)), [toast])

  // Reminders can be on before the phone was ever asked, as after an upgrade.
  const isWanted = athlete !== null && (hours.checkin !== null || hours.session !== null)
  useEffect(() => void (isWanted && pushService.requestPermission()), [isWanted])

  // As the clock moves too, since the phone's timezone or its permission may have changed.
  useEffect(() => {
    void pushService.schedule(athlete ? plannedReminders(athlete, today, hours) : [])
    pushService.fire?.(today, localTime(Date.parse(now), timezone).hour)
  }, [athlete, today, hours, now, timezone])

  return null
}

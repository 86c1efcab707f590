import { useEffect } from 'react'
import { useToast } from '../components/Toast'
import { pushService } from '../services/push'
import { useRuntime, useStoreSelector } from './context'
import { useAthleteOrNull, useClock } from './hooks'
import { plannedReminders } from './reminders'
import { localTime } from './time'

/** Keeps the scheduled reminders in step with the plan, and shows one when its hour has come. */
export function ReminderScheduler(): null {
  const { select } = useRuntime()
  const athlete = useAthleteOrNull()
  const { now, today } = useClock()
  const hours = useStoreSelector((root) => root.preferences.reminders)
  const { hour } = localTime(Date.parse(now), useStoreSelector(select.timezone))
  const toast = useToast()

  useEffect(() => pushService.onMessage(({ text }) => toast(text)), [toast])

  useEffect(() => {
    pushService.schedule(athlete ? plannedReminders(athlete, today, hours) : [])
    pushService.fire(today, hour)
  }, [athlete, today, hours, hour])

  return null
}

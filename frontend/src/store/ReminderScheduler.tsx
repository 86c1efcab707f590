import { useEffect } from 'react'
import { useToast } from '../components/Toast'
import { pushService } from '../services/push'
import { useRuntime, useStoreSelector } from './context'
import { plannedReminders } from './reminders'
import { localTime } from './time'

/** Keeps the scheduled reminders in step with the plan, and shows one when its hour has come. */
export function ReminderScheduler(): null {
  const { select } = useRuntime()
  const athlete = useStoreSelector(select.athlete)
  const today = useStoreSelector(select.today)
  const hours = useStoreSelector((root) => root.preferences.reminders)
  const hour = useStoreSelector((root) => localTime(root.view.nowMs, select.timezone(root)).hour)
  const toast = useToast()

  useEffect(() => pushService.onMessage(({ text }) => toast(text)), [toast])

  useEffect(() => {
    pushService.schedule(athlete ? plannedReminders(athlete, today, hours) : [])
    pushService.fire(today, hour)
  }, [athlete, today, hours, hour])

  return null
}

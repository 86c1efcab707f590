import { Fragment, useState } from 'react'
import type { ReactElement } from 'react'
import { Caption, Notice, Card, Select, Toggle } from '../../../components'
import { pushService } from '../../../services/push'
import { useRuntime, useStoreSelector } from '../../../store/context'
import { remindersChanged } from '../../../store/slices/preferences'
import type { ReminderHours } from '../../../store/slices/preferences'

const REMINDERS = [
  { kind: 'checkin', label: 'Morning check-in', timeLabel: 'Check-in time', usualHour: 7 },
  { kind: 'session', label: 'Session reminder', timeLabel: 'Session time', usualHour: 17 },
] as const

const HOURS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: `${String(hour).padStart(2, '0')}:00`,
}))

export function RemindersPanel(): ReactElement {
  const { store } = useRuntime()
  const hours = useStoreSelector((root) => root.preferences.reminders)
  const [isRefused, setRefused] = useState(false)

  async function setHour(kind: keyof ReminderHours, hour: number | null) {
    const isAllowed = hour === null || (await pushService.requestPermission())
    setRefused(!isAllowed)
    if (isAllowed) store.dispatch(remindersChanged({ [kind]: hour }))
  }

  return (
    <Card title="Reminders">
      {REMINDERS.map(({ kind, label, timeLabel, usualHour }) => (
        <Fragment key={kind}>
          <Toggle
            label={label}
            value={hours[kind] !== null}
            onChange={(isOn) => setHour(kind, isOn ? usualHour : null)}
          />
          {hours[kind] !== null && (
            <Select
              label={timeLabel}
              options={HOURS}
              value={hours[kind]}
              onChange={(hour) => setHour(kind, hour)}
            />
          )}
        </Fragment>
      ))}
      {isRefused && (
        <Notice kind="warning">
          Reminders are not allowed on this device. Everything else works as usual.
        </Notice>
      )}
      <Caption>Reminders show inside the app, while it is open.</Caption>
    </Card>
  )
}

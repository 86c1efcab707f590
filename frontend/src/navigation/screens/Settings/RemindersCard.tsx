import { Fragment, useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { Linking, Platform } from 'react-native'
import { Caption, Notice, Card, Select, Toggle } from '../../../components'
import { pushService } from '../../../platform/push'
import { onWakeUp } from '../../../platform/wakeUps'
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

export function RemindersCard(): ReactElement {
  const { store } = useRuntime()
  const hours = useStoreSelector((root) => root.preferences.reminders)
  const [isRefused, setRefused] = useState(false)
  const isOn = hours.checkin !== null || hours.session !== null

  // The permission can be given or taken away in the phone's own settings.
  useEffect(() => {
    if (!isOn && !isRefused) return
    const check = () => void pushService.getToken().then((token) => setRefused(token === null))
    check()
    return onWakeUp(check)
  }, [isOn, isRefused])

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
            onChange={(turnsOn) => setHour(kind, turnsOn ? usualHour : null)}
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
        <Notice
          kind="warning"
          action={{ title: 'Open phone settings', onPress: () => Linking.openSettings() }}
        >
          Reminders are not allowed on this device. Everything else works as usual.
        </Notice>
      )}
      <Caption>
        {Platform.OS === 'web'
          ? 'In a browser, reminders show only while the app is open.'
          : 'Reminders also come while the app is closed, for up to two weeks after you last opened it.'}
      </Caption>
    </Card>
  )
}

import type { Payload } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Choices, Notice, Card, useToast } from '../../../components'
import { deviceTimezone } from '../../../platform/timezone'
import { useAthlete, useWrite } from '../../../store/hooks'
import { POOL_OPTIONS, UNIT_OPTIONS } from '../Onboarding/fields/options'

export function DisplayCard(): ReactElement {
  const { profile } = useAthlete()
  const write = useWrite()
  const toast = useToast()
  const timezone = deviceTimezone()
  const change = (fields: Payload<'profileChanged'>) => {
    const result = write('profileChanged', fields)
    if (!result.ok) toast(result.message, { isError: true })
  }
  return (
    <Card title="Units">
      <Choices
        label="Distance and pace"
        options={UNIT_OPTIONS}
        value={profile.units}
        onChange={(units) => change({ units })}
      />
      <Choices
        label="Pool length"
        options={POOL_OPTIONS}
        value={profile.pool}
        onChange={(pool) => change({ pool })}
      />
      {timezone !== profile.timezone && (
        <Notice action={{ title: 'Use this device’s time', onPress: () => change({ timezone }) }}>
          Your days follow {profile.timezone}. This device is set to {timezone}.
        </Notice>
      )}
    </Card>
  )
}

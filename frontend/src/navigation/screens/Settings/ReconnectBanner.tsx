import { connectionStatus } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Notice } from '../../../components'
import { useAthlete, useClock } from '../../../store/hooks'
import { NewKeySheet } from './connections/NewKeySheet'

export function ReconnectBanner(): ReactElement {
  const { now } = useClock()
  const expired = useAthlete().connections.find(
    (connection) => connectionStatus(connection, now) === 'expired',
  )
  // The sheet outlives the banner, which goes as soon as the new key exists.
  const [renewing, setRenewing] = useState<string>()
  return (
    <>
      {expired && (
        <Notice
          kind="warning"
          title={`${expired.provider} has stopped importing`}
          action={{ title: 'Reconnect', onPress: () => setRenewing(expired.provider) }}
        >
          Its key has expired. Make a new one, or revoke it in Settings.
        </Notice>
      )}
      <NewKeySheet
        visible={renewing !== undefined}
        renewing={renewing}
        onClose={() => setRenewing(undefined)}
      />
    </>
  )
}

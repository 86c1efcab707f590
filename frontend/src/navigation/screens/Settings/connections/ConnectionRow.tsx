import { formatDate } from '@coach/engine/calendar'
import { connectionStatus } from '@coach/engine/records'
import type { Connection, Instant } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Body, Caption, Confirm, Grow, Notice, Row, Stack, Tag } from '../../../../components'
import { revokeConnection } from '../../../../services/connections'
import { useAthlete, useClock, useRefresh } from '../../../../store/hooks'
import { localTime } from '../../../../store/time'
import { colors, space } from '../../../../theme'
import { useServerCall } from '../useServerCall'

const TAGS = {
  connected: { label: 'Key active', kind: 'success' },
  expired: { label: 'Expired', kind: 'warning' },
  revoked: { label: 'Revoked', kind: 'neutral' },
} as const

export function ConnectionRow({
  connection,
  onRenew,
}: {
  connection: Connection
  onRenew: () => void
}): ReactElement {
  const { id, provider, lastSyncAt, expiresAt } = connection
  const { timezone } = useAthlete().profile
  const status = connectionStatus(connection, useClock().now)
  const refresh = useRefresh()
  const { isBusy, failure, run } = useServerCall()
  const [isAsking, setAsking] = useState(false)

  const revoke = () =>
    run(async () => {
      await revokeConnection(id)
      await refresh()
      setAsking(false)
    })

  function dateOf(instant: Instant): string {
    const { day } = localTime(Date.parse(instant), timezone)
    return `${formatDate(day)} ${day.slice(0, 4)}`
  }

  return (
    <Stack gap={space.xs} style={styles.row}>
      <Row>
        <Grow>
          <Body bold>{provider}</Body>
        </Grow>
        <Tag {...TAGS[status]} />
      </Row>
      <Caption>
        {lastSyncAt ? `Last sync ${dateOf(lastSyncAt)}` : 'Never synced'}
        {status === 'connected' && ` · Valid until ${dateOf(expiresAt)}`}
      </Caption>
      {status !== 'revoked' && (
        <Row wrap>
          {status === 'expired' && (
            <Button compact title="Reconnect" label={`Reconnect ${provider}`} onPress={onRenew} />
          )}
          <Button
            compact
            kind="destructive"
            title="Revoke"
            label={`Revoke ${provider}`}
            onPress={() => setAsking(true)}
          />
        </Row>
      )}
      <Confirm
        visible={isAsking}
        title={`Revoke ${provider}?`}
        message="Its key stops working at once. What it has imported stays."
        confirmTitle="Revoke key"
        destructive
        busy={isBusy}
        onConfirm={revoke}
        onCancel={() => setAsking(false)}
      >
        {failure && <Notice kind="error">{failure.message}</Notice>}
      </Confirm>
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
})

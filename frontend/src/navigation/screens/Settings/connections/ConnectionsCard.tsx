import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Caption, Card } from '../../../../components'
import { useAthlete } from '../../../../store/hooks'
import { ConnectionRow } from './ConnectionRow'
import { NewKeySheet } from './NewKeySheet'

export function ConnectionsCard(): ReactElement {
  const { connections } = useAthlete()
  const [sheet, setSheet] = useState<{ renewing?: string } | null>(null)
  return (
    <Card title="Connections">
      <Caption>
        A connection is a key that lets a script or a phone shortcut import your activities, and do nothing
        else. It does not link a Garmin or Strava account.
      </Caption>
      {connections.map((connection) => (
        <ConnectionRow
          key={connection.id}
          connection={connection}
          onRenew={() => setSheet({ renewing: connection.provider })}
        />
      ))}
      <Button kind="outline" icon="key-plus" title="Add a connection" onPress={() => setSheet({})} />
      <NewKeySheet visible={sheet !== null} renewing={sheet?.renewing} onClose={() => setSheet(null)} />
    </Card>
  )
}

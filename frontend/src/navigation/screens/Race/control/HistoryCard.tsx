import { targetHistory, undoOf } from '@coach/engine/race'
import type { OnboardedState, TargetChange } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import moment from 'moment'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Body, Caption, Grow, Icon, Card, Row } from '../../../../components'
import type { IconName } from '../../../../components'
import { space } from '../../../../theme'
import { useSaveTarget } from '../useSaveTarget'

const SHOWN_AT_FIRST = 3

const SOURCES: Record<TargetChange['source'], { name: string; icon: IconName }> = {
  race_control: { name: 'Race Control', icon: 'flag-checkered' },
  chat: { name: 'Coach chat', icon: 'message-text-outline' },
  undo: { name: 'Undo', icon: 'undo' },
}

function whatChanged({ fromSec, toSec }: TargetChange): string {
  if (toSec === null) return `Cleared ${formatTime(fromSec ?? 0)}`
  if (fromSec === null) return `Set to ${formatTime(toSec)}`
  return fromSec === toSec ? 'Pinned legs changed' : `${formatTime(fromSec)} → ${formatTime(toSec)}`
}

export function HistoryCard({ state }: { state: OnboardedState }): ReactElement | null {
  const saveTarget = useSaveTarget()
  const [showsAll, setShowsAll] = useState(false)
  const history = targetHistory(state)
  const undo = undoOf(state)
  const hasTarget = state.goal.targetTimeSec !== null
  if (!undo && !hasTarget) return null
  return (
    <Card title="Target history">
      {history.length === 0 && <Caption>You set this target with your goal.</Caption>}
      {(showsAll ? history : history.slice(0, SHOWN_AT_FIRST)).map((change) => (
        <Row key={change.id} gap={space.md}>
          <Icon name={SOURCES[change.source].icon} />
          <Grow>
            <Body>{whatChanged(change)}</Body>
            <Caption>{`${moment(change.at).format('ddd D MMM, HH:mm')} · ${SOURCES[change.source].name}`}</Caption>
          </Grow>
        </Row>
      ))}
      {!showsAll && history.length > SHOWN_AT_FIRST && (
        <Button kind="quiet" title={`Show all ${history.length} changes`} onPress={() => setShowsAll(true)} />
      )}
      <Row wrap>
        {undo && <Button kind="outline" compact title="Undo last change" onPress={() => saveTarget(undo)} />}
        {hasTarget && (
          <Button
            kind="destructive"
            compact
            title="Clear target"
            onPress={() => saveTarget({ targetTimeSec: null })}
          />
        )}
      </Row>
    </Card>
  )
}

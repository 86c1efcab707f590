import { previewTarget } from '@coach/engine/advice'
import type { ChatMessage, ProposedChange } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { isUndo, nameOfChange, proposalProblem, writesOf } from '@coach/engine/writes'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Body, Caption, Figure, Grow, Icon, Notice, Card, Row, Tag } from '../../../components'
import { TargetPreview } from '../../../components/TargetPreview'
import { decideProposal } from '../../../services/chat'
import type { Decision } from '../../../services/chat'
import { failureOf } from '../../../services/client'
import { useAthlete, useClock, useRefresh } from '../../../store/hooks'
import { colors, space } from '../../../theme'
import { cardKind } from './cardKind'
import { Effects } from './Effects'
import { UndoCard } from './UndoCard'

interface Props {
  message: ChatMessage
  change: ProposedChange
}

export function ProposalCard({ message, change }: Props): ReactElement {
  const state = useAthlete()
  const clock = useClock()
  const refresh = useRefresh()
  const [deciding, setDeciding] = useState<Decision | null>(null)
  const [error, setError] = useState<string | null>(null)
  const isDecided = message.applied || message.dismissed
  const problem = isDecided ? null : proposalProblem(state, message, clock)
  const isOpen = !isDecided && !problem
  const preview = isOpen && change.type === 'targetTime' ? previewTarget(state, change, clock.today) : null

  async function decide(decision: Decision): Promise<void> {
    setDeciding(decision)
    setError(null)
    await refresh()
    await decideProposal(message.id, decision).catch((thrown) => setError(failureOf(thrown).message))
    await refresh()
    setDeciding(null)
  }

  const [title, icon] = cardKind(change)
  const target =
    change.type === 'targetTime' && (change.targetTimeSec ? formatTime(change.targetTimeSec) : 'No target')
  const stands = message.applied && !message.undone
  const decision = isOpen && (
    <>
      {error && <Notice kind="error">{error}</Notice>}
      <Row>
        <Grow>
          <Button
            kind="outline"
            title="Dismiss"
            onPress={() => void decide('dismiss')}
            busy={deciding === 'dismiss'}
            disabled={deciding === 'apply'}
          />
        </Grow>
        <Grow>
          <Button
            title="Apply"
            onPress={() => void decide('apply')}
            busy={deciding === 'apply'}
            disabled={deciding === 'dismiss'}
          />
        </Grow>
      </Row>
    </>
  )
  return (
    <Card>
      <Row gap={space.md} testID="proposal">
        <Icon name={icon} size={26} color={isOpen || stands ? colors.green : colors.muted} />
        <Grow>
          {target ? <Caption>{title}</Caption> : <Body bold>{title}</Body>}
          {target && (preview ? <Figure>{target}</Figure> : <Body bold>{target}</Body>)}
        </Grow>
        {stands && <Tag kind="success" label="Applied" />}
        {message.undone && <Tag label="Undone" />}
        {message.dismissed && <Tag label="Dismissed" />}
        {problem && <Tag label="Out of date" />}
      </Row>
      {!target && (
        <Effects
          lines={
            message.effects ??
            writesOf(change).map((write) =>
              nameOfChange({ ...write, id: message.id, at: clock.now, day: clock.today }),
            )
          }
        />
      )}
      {problem && <Caption>{problem}</Caption>}
      {preview ? <TargetPreview preview={preview}>{decision}</TargetPreview> : decision}
      {message.changeId && !isUndo(change) && <UndoCard changeId={message.changeId} />}
    </Card>
  )
}

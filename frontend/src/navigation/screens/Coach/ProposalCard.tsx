import { previewTarget } from '@coach/engine/advice'
import type { ChatMessage, ProposedChange } from '@coach/engine/records'
import { proposalProblem } from '@coach/engine/writes'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Body, Caption, Figure, Grow, Icon, Notice, Card, Row, Tag } from '../../../components'
import { TargetPreview } from '../../../components/TargetPreview'
import { decideProposal } from '../../../services/chat'
import type { Decision } from '../../../services/chat'
import { failureOf } from '../../../services/client'
import { useAthlete, useRefresh, useToday } from '../../../store/hooks'
import { colors, space } from '../../../theme'
import { proposalText } from './proposalText'
import { UndoTarget } from './UndoTarget'

interface Props {
  message: ChatMessage
  change: ProposedChange
}

export function ProposalCard({ message, change }: Props): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const refresh = useRefresh()
  const [deciding, setDeciding] = useState<Decision | null>(null)
  const [error, setError] = useState<string | null>(null)
  const isDecided = message.applied || message.dismissed
  const problem = isDecided ? null : proposalProblem(state, message, today)
  const isOpen = !isDecided && !problem
  const preview = isOpen && change.type === 'targetTime' ? previewTarget(state, change, today) : null

  async function decide(decision: Decision): Promise<void> {
    setDeciding(decision)
    setError(null)
    await refresh()
    await decideProposal(message.id, decision).catch((thrown) => setError(failureOf(thrown).message))
    await refresh()
    setDeciding(null)
  }

  const { icon, kind, headline } = proposalText(change, state)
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
        <Icon name={icon} size={26} color={isOpen || message.applied ? colors.green : colors.muted} />
        <Grow>
          <Caption>{kind}</Caption>
          {preview ? <Figure>{headline}</Figure> : <Body bold>{headline}</Body>}
        </Grow>
        {message.applied && <Tag kind="success" label="Applied" />}
        {message.dismissed && <Tag label="Dismissed" />}
        {problem && <Tag label="Out of date" />}
      </Row>
      {problem && <Caption>{problem}</Caption>}
      {preview ? <TargetPreview preview={preview}>{decision}</TargetPreview> : decision}
      {message.applied && change.type === 'targetTime' && (
        <UndoTarget message={message} targetSec={change.targetTimeSec} />
      )}
    </Card>
  )
}

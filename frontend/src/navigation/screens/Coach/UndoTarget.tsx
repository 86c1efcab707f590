import { targetHistory, undoOf } from '@coach/engine/race'
import type { ChatMessage } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Button, Caption, Grow, Row, useToast } from '../../../components'
import { useAthlete, useWrite } from '../../../store/hooks'

interface Props {
  message: ChatMessage
  targetSec: number | null
}

/** Under the target that was applied last: a way back while it stands, and otherwise what the target is now. */
export function UndoTarget({ message, targetSec }: Props): ReactElement | null {
  const state = useAthlete()
  const write = useWrite()
  const toast = useToast()
  const applied = state.messages.filter((each) => each.applied && each.proposedChange?.type === 'targetTime')
  if (applied.at(-1)?.id !== message.id) return null

  const [last] = targetHistory(state)
  const undo = last?.source === 'chat' && last.toSec === targetSec ? undoOf(state) : null
  const { targetTimeSec } = state.goal
  if (!undo) {
    return (
      <Caption>
        {targetTimeSec === null
          ? 'You have no target now.'
          : `Your target is now ${formatTime(targetTimeSec)}.`}
      </Caption>
    )
  }
  const takeBack = () => {
    const result = write('targetChanged', undo)
    if (!result.ok) toast(result.message, { isError: true })
  }
  return (
    <Row>
      <Grow>
        <Caption>Your goal-pace sessions and race plan follow it.</Caption>
      </Grow>
      <Button kind="outline" compact icon="undo" title="Undo" onPress={takeBack} />
    </Row>
  )
}

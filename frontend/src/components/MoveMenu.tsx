import type { Day, PlannedSession } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { useToday } from '../store/hooks'
import { comingDays, DayChooser } from './DayChooser'
import { Sheet } from './Sheet'
import { Body } from './Text'
import { useMoveSession } from './useMoveSession'
import { useRefusalOf } from './useRefusalOf'

interface Props {
  session: PlannedSession
  visible: boolean
  onClose: () => void
}

export function MoveMenu({ session, visible, onClose }: Props): ReactElement {
  const today = useToday()
  const refusalOf = useRefusalOf()
  const move = useMoveSession()
  return (
    <Sheet visible={visible} title="Move to" onClose={onClose}>
      <Body tone="muted">
        {session.brickId ? `${session.name}, with the other half of its brick` : session.name}
      </Body>
      <DayChooser
        days={comingDays(today).filter((day) => day !== session.date)}
        refusalOf={(date) => refusalOf('sessionMoved', { sessionId: session.id, date })?.message ?? null}
        onChoose={(date: Day) => {
          onClose()
          move(session, date)
        }}
      />
    </Sheet>
  )
}

import { formatDay } from '@coach/engine/calendar'
import type { Day, PlannedSession } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useToday } from '../store/hooks'
import { Button } from './Button'
import { comingDays, DayChooser } from './DayChooser'
import { LimitWarnings } from './LimitWarnings'
import { Sheet } from './Sheet'
import { Body } from './Text'
import { useMoveSession } from './useMoveSession'
import type { HeldMove } from './useMoveSession'
import { useRefusalOf } from './useRefusalOf'

interface Props {
  session: PlannedSession
  /** Opens on this move's warnings, and not on the days. */
  held?: HeldMove
  onClose: () => void
}

export function MoveMenu({ session, held: first, onClose }: Props): ReactElement {
  const today = useToday()
  const refusalOf = useRefusalOf()
  const move = useMoveSession()
  const [held, setHeld] = useState(first)
  const choose = (date: Day) => {
    const waiting = move(session, date)
    if (waiting) setHeld(waiting)
    else onClose()
  }
  const footer = held && (
    <>
      <Button
        title="Move anyway"
        onPress={() => {
          onClose()
          held.make()
        }}
      />
      <Button kind="quiet" title="Choose another day" onPress={() => setHeld(undefined)} />
    </>
  )
  return (
    <Sheet
      visible
      title={held ? `Move to ${formatDay(held.date)}?` : 'Move to'}
      onClose={onClose}
      footer={footer}
    >
      <Body tone="muted">
        {session.brickId ? `${session.name}, with the other half of its brick` : session.name}
      </Body>
      {held ? (
        <LimitWarnings warnings={held.warnings} />
      ) : (
        <DayChooser
          days={comingDays(today).filter((day) => day !== session.date)}
          refusalOf={(date) => refusalOf('sessionMoved', { sessionId: session.id, date })?.message ?? null}
          onChoose={choose}
        />
      )}
    </Sheet>
  )
}

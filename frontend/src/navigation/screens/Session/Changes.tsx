import { templateOf } from '@coach/engine/library'
import { FIXED_FAMILY, isFinished, isTuneUp } from '@coach/engine/records'
import type { PlannedSession } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { ListRow, MoveMenu, Card, useChange } from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { SwapSheet } from './SwapSheet'

/** The ways to change a session that is still open. */
export function Changes({ session }: { session: PlannedSession }): ReactElement | null {
  const navigation = useNavigation()
  const { goal } = useAthlete()
  const today = useToday()
  const change = useChange()
  const [open, setOpen] = useState<'fit' | 'move' | null>(null)
  const close = () => setOpen(null)
  const { id: sessionId, date, prescribed, swappedFrom } = session

  if (isFinished(session) || session.origin === 'return' || session.reduction?.cause === 'return') return null
  const remove = () => {
    const isRemoved = session.isRace
      ? change('tuneUpRemoved', { sessionId }, 'Tune-up removed')
      : change('sessionDeleted', { sessionId }, 'Session removed')
    if (isRemoved && navigation.canGoBack()) navigation.goBack()
  }
  const removeRow = <ListRow destructive icon="trash-can-outline" title="Remove from plan" onPress={remove} />
  if (isTuneUp(session)) return <Card flush>{removeRow}</Card>
  if (session.isRace) {
    return goal.raceDate === date ? (
      <Card flush>
        <ListRow
          icon="flag-checkered"
          title="Race plan"
          detail="Splits, fuelling, tactics and files for your watch"
          onPress={() => navigation.navigate('RacePlan')}
        />
      </Card>
    ) : null
  }

  const template = templateOf(prescribed)
  const canSwap = template && session.status === 'planned' && date >= today
  const before = swappedFrom && templateOf(swappedFrom)
  return (
    <Card flush title="Change it">
      {canSwap && (
        <>
          <ListRow
            icon="timer-outline"
            title="I only have…"
            detail="Fit it to the minutes at hand"
            onPress={() => setOpen('fit')}
          />
          <ListRow
            icon="swap-horizontal"
            title="Swap"
            detail="Shorter, indoors, no equipment or another sport"
            onPress={() => navigation.navigate('Swap', { sessionId })}
          />
          <ListRow
            icon="tune-variant"
            title="Change the steps"
            detail="Repetitions, lengths and zones"
            onPress={() => navigation.navigate('OwnEditor', { sessionId })}
          />
        </>
      )}
      <ListRow icon="calendar-arrow-right" title="Move to" onPress={() => setOpen('move')} />
      {swappedFrom && (
        <ListRow
          icon="undo"
          title="Undo the swap"
          detail={`Back to ${before?.name ?? 'the session as planned'}, ${formatMinutes(swappedFrom.durationMin)}`}
          onPress={() => change('swapUndone', { sessionId }, 'Swap undone')}
        />
      )}
      {template?.family === FIXED_FAMILY && (
        <ListRow
          icon="calendar-sync"
          title="Change it for every week"
          detail="Under Habits, in Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      )}
      {session.origin === 'athlete' && removeRow}
      {open === 'move' && <MoveMenu session={session} onClose={close} />}
      {canSwap && open === 'fit' && (
        <SwapSheet
          session={session}
          first={{ template, minutes: prescribed.durationMin }}
          onClose={close}
          onSwapped={close}
        />
      )}
    </Card>
  )
}

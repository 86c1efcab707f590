import { templateOf } from '@coach/engine/library'
import { isFinished } from '@coach/engine/records'
import type { PlannedSession } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { ListRow, MoveMenu, Card } from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { SwapSheet } from './SwapSheet'
import { useChange } from './useSession'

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
  const remove = () => {
    const addAgain = () => change('sessionAdded', { ...prescribed, date }, 'Back in your plan')
    if (change('sessionDeleted', { sessionId }, 'Session removed', addAgain) && navigation.canGoBack())
      navigation.goBack()
  }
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
      {session.origin === 'athlete' && (
        <ListRow destructive icon="trash-can-outline" title="Remove from plan" onPress={remove} />
      )}
      <MoveMenu session={session} visible={open === 'move'} onClose={close} />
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

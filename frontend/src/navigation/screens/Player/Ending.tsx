import { minutesPlayed } from '@coach/engine/player'
import type { Position } from '@coach/engine/player'
import { formatTime } from '@coach/engine/units'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Body, Button, Confirm, Figure, Icon, Notice, Stack, Title } from '../../../components'
import { useAthlete, useToday, useWrite } from '../../../store/hooks'
import type { Workout } from '../../../store/slices/player'
import { colors, type } from '../../../theme'
import { MarkDone } from '../Session/MarkDone'
import { useControls } from './usePlayer'

interface Props {
  workout: Workout
  position: Position
  onContinue: () => void
}

/** The end of a session, reached or chosen. It opens on Mark done, with the minutes filled in. */
export function Ending({ workout, position, onContinue }: Props): ReactElement {
  const session = useAthlete().sessions.find(({ id }) => id === workout.sessionId)
  const today = useToday()
  const write = useWrite()
  const { planned, stop } = useControls()
  const [asking, setAsking] = useState<'done' | 'discard' | null>('done')
  const [refusal, setRefusal] = useState<string | null>(null)
  const close = () => setAsking(null)

  // A library session joins the plan only now, and so does one that has left it meanwhile.
  const markDone = () => {
    if (!session) {
      const added = write('sessionAdded', {
        templateId: workout.templateId,
        date: today,
        durationMin: workout.durationMin,
        distanceM: workout.distanceM,
      })
      if (!added.ok) return setRefusal(added.message)
      planned(added.id)
    }
    setRefusal(null)
    setAsking('done')
  }
  return (
    <>
      <Stack style={styles.summary}>
        <Icon name="flag-checkered" size={56} color={colors.greenOnDark} />
        <Title tone="light" style={type.figure}>
          {position.isOver ? 'Session complete' : 'End here?'}
        </Title>
        <Figure tone="light" maxFontSizeMultiplier={1} style={type.longClock}>
          {formatTime(Math.floor(position.totalMs / 1000))}
        </Figure>
        <Body tone="lightMuted">Pauses are left out.</Body>
      </Stack>
      {refusal && <Notice kind="error">{refusal}</Notice>}
      <Stack gap={0}>
        <Button
          kind="onDark"
          icon="check"
          title={session ? 'Mark done' : 'Add to today and mark done'}
          onPress={markDone}
        />
        <Button
          kind="quietOnDark"
          title={position.isOver ? 'Back to the last step' : 'Keep going'}
          onPress={onContinue}
        />
        <Button kind="quietOnDark" title="Discard" onPress={() => setAsking('discard')} />
      </Stack>
      {session && (
        <MarkDone
          session={session}
          minutes={minutesPlayed(position)}
          visible={asking === 'done'}
          onClose={close}
        />
      )}
      <Confirm
        destructive
        visible={asking === 'discard'}
        title="Discard this timer?"
        message="Nothing is recorded, and your plan stays as it is."
        confirmTitle="Yes, discard it"
        onConfirm={stop}
        onCancel={close}
      />
    </>
  )
}

const styles = StyleSheet.create({
  summary: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})

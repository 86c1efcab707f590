import type { Listing } from '@coach/engine/advice'
import type { OnboardedState, PlannedSession } from '@coach/engine/records'
import { fittedName, sessionSteps, templateSteps } from '@coach/engine/workout'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Confirm } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import type { Workout } from '../../../store/slices/player'
import { useControls, usePlaying } from './usePlayer'

type Subject = { session: PlannedSession } | Listing

function workoutOf(state: OnboardedState, subject: Subject): Workout {
  if ('session' in subject) {
    const { id: sessionId, templateId, durationMin, name, sport } = subject.session
    return { sessionId, templateId, durationMin, name, sport, steps: sessionSteps(state, subject.session) }
  }
  const { template, minutes, distanceM } = subject
  return {
    sessionId: null,
    templateId: template.id,
    durationMin: minutes,
    distanceM,
    name: fittedName(template, state.profile, minutes),
    sport: template.sport,
    steps: templateSteps(state, template, minutes, distanceM),
  }
}

/** Opens the player on a session of the plan, or on one from the library at these minutes. */
export function StartButton(subject: Subject): ReactElement {
  const navigation = useNavigation()
  const state = useAthlete()
  const workout = usePlaying()?.workout
  const { start } = useControls()
  const [isAsking, setAsking] = useState(false)
  const isUnderWay =
    'session' in subject
      ? workout?.sessionId === subject.session.id
      : workout?.sessionId === null && workout.templateId === subject.template.id
  const open = () => navigation.navigate('Player')
  const begin = () => {
    setAsking(false)
    start(workoutOf(state, subject))
    open()
  }
  return (
    <>
      <Button
        compact
        kind="onDark"
        icon="play"
        title={isUnderWay ? 'Continue' : 'Start'}
        onPress={isUnderWay ? open : workout ? () => setAsking(true) : begin}
      />
      <Confirm
        visible={isAsking}
        title="Start this one instead?"
        message={`You have started ${workout?.name}. Its timer is dropped, and nothing is recorded for it.`}
        confirmTitle="Start this one"
        onConfirm={begin}
        onCancel={() => setAsking(false)}
      />
    </>
  )
}

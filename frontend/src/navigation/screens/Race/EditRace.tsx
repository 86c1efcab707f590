import { needsNewGoal } from '@coach/engine/planning'
import { forecastFor } from '@coach/engine/race'
import type { OnboardedState, Payload } from '@coach/engine/records'
import { formatElevation, formatTime } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import {
  Button,
  DiscardGuard,
  EmptyState,
  ListRow,
  Notice,
  Card,
  Screen,
  useLeaveFor,
  useToast,
} from '../../../components'
import { useAthlete, useToday, useWrite } from '../../../store/hooks'
import { readGoal } from '../Goal/goalAnswers'
import type { GoalAnswers } from '../Goal/goalAnswers'
import { RaceFields } from '../Goal/RaceFields'

function answersOf({ goal, profile }: OnboardedState): GoalAnswers {
  const { type, distance, raceDate, courseName, courseElevationM } = goal
  const elevation =
    courseElevationM === null ? '' : `${parseInt(formatElevation(courseElevationM, profile.units))}`
  return { type, distance, raceDate, courseName: courseName ?? '', elevation }
}

function RaceForm({ state }: { state: OnboardedState }) {
  const navigation = useNavigation()
  const write = useWrite()
  const toast = useToast()
  const leave = useLeaveFor('Race')
  const [edits, setEdits] = useState<Partial<GoalAnswers>>({})
  const [fault, setFault] = useState<{ field: string | null; message: string } | null>(null)
  const { goal, profile } = state
  const answers = { ...answersOf(state), ...edits }
  const read = readGoal(answers, profile.units)

  // Only what was touched is sent, so that another device's change to the rest stays.
  const changes: Payload<'raceEdited'> = {
    ...('raceDate' in edits && { raceDate: edits.raceDate }),
    ...('courseName' in edits && { courseName: edits.courseName }),
    ...('elevation' in edits && read.ok && { courseElevationM: read.value.courseElevationM }),
  }
  const courseElevationM =
    changes.courseElevationM === undefined ? goal.courseElevationM : changes.courseElevationM
  const before = forecastFor(state, goal.distance).predictedSec
  const after = forecastFor({ ...state, goal: { ...goal, courseElevationM } }, goal.distance).predictedSec

  function save() {
    if (!read.ok) return setFault({ field: 'courseElevationM', message: read.message })
    const result = write('raceEdited', changes)
    if (!result.ok) return result.field ? setFault(result) : toast(result.message, { isError: true })
    toast('Race saved')
    leave()
  }

  return (
    <Screen footer={<Button title="Save race" onPress={save} />}>
      <Card>
        <RaceFields
          value={answers}
          units={profile.units}
          errorOf={(field) => (fault?.field === field ? fault.message : undefined)}
          onChange={(patch) => {
            setEdits({ ...edits, ...patch })
            setFault(null)
          }}
        />
      </Card>
      {!fault && after !== before && (
        <Notice>{`Your forecast goes from ${formatTime(before)} to ${formatTime(after)}.`}</Notice>
      )}
      {answers.raceDate !== goal.raceDate && (
        <Notice>Your coming weeks and the taper are planned again for the new date.</Notice>
      )}
      <Card flush>
        <ListRow
          icon="swap-horizontal"
          title="Another distance, or off-season"
          detail="Starts a new goal"
          onPress={() => navigation.navigate('NewGoal')}
        />
      </Card>
      <DiscardGuard when={Object.keys(edits).length > 0} />
    </Screen>
  )
}

export function EditRace(): ReactElement {
  const navigation = useNavigation()
  const state = useAthlete()
  const isOver = needsNewGoal(state, useToday())
  if (!isOver && state.goal.type === 'race') return <RaceForm key={state.goal.id} state={state} />
  return (
    <Screen>
      <EmptyState
        icon="flag-checkered"
        title="No race ahead"
        message="Choose one, and its date and course can be edited here."
        action={{ title: 'Choose a race', onPress: () => navigation.navigate('NewGoal') }}
      />
    </Screen>
  )
}

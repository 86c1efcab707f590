import { sketchOf } from '@coach/engine/advice'
import { needsNewGoal } from '@coach/engine/planning'
import { forecastOf } from '@coach/engine/race'
import { QUEUED_PAYLOADS } from '@coach/engine/records'
import type { Day, OnboardedState, Payload } from '@coach/engine/records'
import { formatElevation, formatTemperature, formatTime, parseTemperature } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import {
  Button,
  DiscardGuard,
  EmptyState,
  Field,
  ListRow,
  Notice,
  Card,
  Screen,
  useLeaveFor,
  useFormChange,
  useToast,
} from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { readGoal } from '../Goal/goalAnswers'
import type { GoalAnswers } from '../Goal/goalAnswers'
import { RaceFields } from '../Goal/RaceFields'

type Answers = GoalAnswers & { temperature: string }

function answersOf({ goal, profile }: OnboardedState): Answers {
  const { type, distance, raceDate, courseName, courseElevationM, expectedTempC } = goal
  const elevation =
    courseElevationM === null ? '' : `${parseInt(formatElevation(courseElevationM, profile.units))}`
  const temperature =
    expectedTempC === null ? '' : `${parseInt(formatTemperature(expectedTempC, profile.units))}`
  return { type, distance, raceDate, courseName: courseName ?? '', elevation, temperature }
}

/** What the changes would do to the two times, in a sentence for each that moves. */
function effectOf(
  state: OnboardedState,
  { courseName, ...changes }: Payload<'raceEdited'>,
  today: Day,
): string {
  if (Object.keys(changes).length === 0 || !QUEUED_PAYLOADS.raceEdited.safeParse(changes).success) return ''
  const [before, after] = [forecastOf(state), forecastOf(sketchOf(state, { goal: changes }, today))]
  const moved = (name: string, from: number, to: number) =>
    from === to ? [] : `Your ${name} goes from ${formatTime(from)} to ${formatTime(to)}.`
  return [
    moved('forecast', before.predictedSec, after.predictedSec),
    moved('likely time', before.likelySec, after.likelySec),
  ]
    .flat()
    .join(' ')
}

function RaceForm({ state }: { state: OnboardedState }) {
  const navigation = useNavigation()
  const today = useToday()
  const change = useFormChange()
  const toast = useToast()
  const leave = useLeaveFor('Race')
  const [edits, setEdits] = useState<Partial<Answers>>({})
  const [fault, setFault] = useState<{ field: string | null; message: string } | null>(null)
  const { goal, profile } = state
  const answers = { ...answersOf(state), ...edits }
  const read = readGoal(answers, profile.units)
  const temperature = answers.temperature.trim()
    ? parseTemperature(answers.temperature, profile.units)
    : { ok: true as const, value: null }
  const errorOf = (field: string) => (fault?.field === field ? fault.message : undefined)
  const edit = (patch: Partial<Answers>) => {
    setEdits({ ...edits, ...patch })
    setFault(null)
  }

  // Only what was touched is sent, so that another device's change to the rest stays.
  const changes: Payload<'raceEdited'> = {
    ...('raceDate' in edits && { raceDate: edits.raceDate }),
    ...('courseName' in edits && { courseName: edits.courseName }),
    ...('elevation' in edits && read.ok && { courseElevationM: read.value.courseElevationM }),
    ...('temperature' in edits && temperature.ok && { expectedTempC: temperature.value }),
  }
  const effect = effectOf(state, changes, today)

  function save() {
    if (!read.ok) return setFault({ field: 'courseElevationM', message: read.message })
    if (!temperature.ok) return setFault({ field: 'expectedTempC', message: temperature.message })
    const result = change('raceEdited', changes, 'Race saved')
    if (!result.ok) return result.field ? setFault(result) : toast(result.message, { isError: true })
    leave()
  }

  return (
    <Screen footer={<Button title="Save race" onPress={save} />}>
      <Card>
        <RaceFields value={answers} units={profile.units} errorOf={errorOf} onChange={edit} />
        <Field
          label="Expected temperature (optional)"
          keypad="number"
          unit={profile.units === 'imperial' ? '°F' : '°C'}
          value={answers.temperature}
          onChangeText={(text) => edit({ temperature: text })}
          hint="While you race. Heat adds to your likely time."
          error={errorOf('expectedTempC')}
        />
      </Card>
      {!fault && effect ? <Notice>{effect}</Notice> : null}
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

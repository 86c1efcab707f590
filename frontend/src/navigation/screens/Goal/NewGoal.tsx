import { needsNewGoal } from '@coach/engine/planning'
import { DISTANCE_NAMES, DISTANCES } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import {
  Button,
  Confirm,
  DiscardGuard,
  Notice,
  Screen,
  useLeaveFor,
  useToast,
  useRefusalOf,
} from '../../../components'
import { useAthlete, useToday, useWrite } from '../../../store/hooks'
import { NO_GOAL, readGoal } from './goalAnswers'
import type { GoalAnswers } from './goalAnswers'
import { GoalFields } from './GoalFields'
import { Shortfall } from './Shortfall'

interface Problem {
  field: string | null
  message: string
}

export function NewGoal(): ReactElement {
  const leave = useLeaveFor('Week')
  const state = useAthlete()
  const today = useToday()
  const write = useWrite()
  const refusalOf = useRefusalOf()
  const toast = useToast()
  const { goal, profile } = state
  const [answers, setAnswers] = useState<GoalAnswers>({ ...NO_GOAL, distance: goal.distance })
  const [problem, setProblem] = useState<Problem | null>(null)
  const [isConfirming, setConfirming] = useState(false)
  const { distance, raceDate } = answers
  const isRace = answers.type === 'race'
  const isTyped = answers.raceDate !== null || answers.courseName !== '' || answers.elevation !== ''
  const replacesRace = goal.type === 'race' && !needsNewGoal(state, today)
  const read = readGoal(isRace ? answers : { ...answers, distance: null }, profile.units)

  const save = () => {
    if (!read.ok) return
    const result = write('goalStarted', read.value)
    setConfirming(false)
    if (!result.ok) return setProblem(result)
    toast(isRace ? 'Your new plan is ready' : 'Off-season has started')
    leave()
  }
  const submit = () => {
    const refusal = read.ok
      ? refusalOf('goalStarted', read.value)
      : { field: 'courseElevationM', message: read.message }
    if (refusal) setProblem(refusal)
    else if (replacesRace) setConfirming(true)
    else save()
  }

  const footer = (
    <>
      {problem && !problem.field && <Notice kind="error">{problem.message}</Notice>}
      <Button title={isRace ? 'Build my plan' : 'Start off-season'} onPress={submit} />
    </>
  )
  return (
    <Screen footer={footer}>
      <GoalFields
        value={answers}
        onChange={(patch) => {
          setAnswers({ ...answers, ...patch })
          setProblem(null)
        }}
        distances={isRace ? DISTANCES : []}
        units={profile.units}
        errorOf={(field) => (problem?.field === field ? problem.message : undefined)}
      >
        {distance && raceDate && (
          <Shortfall type="goalStarted" payload={{ type: 'race', distance, raceDate }} />
        )}
      </GoalFields>
      {!isRace && (
        <Notice title={`Your distance stays: ${DISTANCE_NAMES[goal.distance]}`}>
          Training runs in waves of three weeks: build, build, easy. Set a race whenever you are ready.
        </Notice>
      )}
      <Confirm
        visible={isConfirming}
        title="Replace your current race?"
        message={`The plan and target time for ${goal.courseName ?? 'your current race'} will be replaced. Finished sessions and results stay.`}
        confirmTitle="Replace race"
        onConfirm={save}
        onCancel={() => setConfirming(false)}
      />
      <DiscardGuard when={isTyped} />
    </Screen>
  )
}

import { needsNewGoal } from '@coach/engine/planning'
import { DISTANCE_NAMES, DISTANCES } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { Action, Confirm, DiscardGuard, Notice, Screen, useToast, useTrial } from '../../../components'
import { useAthlete, useToday, useWrite } from '../../../store/hooks'
import { NO_GOAL, readGoal } from './goalAnswers'
import type { GoalAnswers } from './goalAnswers'
import { GoalFields } from './GoalFields'

interface Problem {
  field: string | null
  message: string
}

export function NewGoal(): ReactElement {
  const navigation = useNavigation()
  const state = useAthlete()
  const today = useToday()
  const write = useWrite()
  const trial = useTrial()
  const toast = useToast()
  const { goal, profile } = state
  const [answers, setAnswers] = useState<GoalAnswers>({ ...NO_GOAL, distance: goal.distance })
  const [problem, setProblem] = useState<Problem | null>(null)
  const [stage, setStage] = useState<'editing' | 'confirming' | 'saved'>('editing')
  const isRace = answers.type === 'race'
  const isTyped = answers.raceDate !== null || answers.courseName !== '' || answers.elevation !== ''
  const replacesRace = goal.type === 'race' && !needsNewGoal(state, today)
  const read = readGoal(isRace ? answers : { ...answers, distance: null }, profile.units)

  useEffect(() => {
    if (stage === 'saved') navigation.navigate('Tabs', { screen: 'Week' }, { pop: true })
  }, [stage, navigation])

  const save = () => {
    if (!read.ok) return
    const result = write('goalStarted', read.value)
    setStage(result.ok ? 'saved' : 'editing')
    if (result.ok) toast(isRace ? 'Your new plan is ready' : 'Off-season has started')
    else setProblem(result)
  }
  const submit = () => {
    const refusal = read.ok
      ? trial('goalStarted', read.value)
      : { field: 'courseElevationM', message: read.message }
    if (refusal) setProblem(refusal)
    else if (replacesRace) setStage('confirming')
    else save()
  }

  const footer = (
    <>
      {problem && !problem.field && <Notice kind="error">{problem.message}</Notice>}
      <Action title={isRace ? 'Build my plan' : 'Start off-season'} onPress={submit} />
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
      />
      {!isRace && (
        <Notice title={`Your distance stays: ${DISTANCE_NAMES[goal.distance]}`}>
          Training runs in waves of three weeks: build, build, easy. Set a race whenever you are ready.
        </Notice>
      )}
      <Confirm
        visible={stage === 'confirming'}
        title="Replace your current race?"
        message={`The plan and target time for ${goal.courseName ?? 'your current race'} will be replaced. Finished sessions and results stay.`}
        confirmTitle="Replace race"
        onConfirm={save}
        onCancel={() => setStage('editing')}
      />
      <DiscardGuard when={isTyped && stage !== 'saved'} />
    </Screen>
  )
}

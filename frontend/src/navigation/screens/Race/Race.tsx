import { outlookOf } from '@coach/engine/outlook'
import { needsNewGoal } from '@coach/engine/planning'
import type { Day, OnboardedState } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { Screen } from '../../../components'
import { useAthlete, useRefresh, useToday } from '../../../store/hooks'
import { GoalPrompt } from '../Goal/GoalPrompt'
import { AfterRaceCard } from './control/AfterRaceCard'
import { ConsistencyCard } from './control/ConsistencyCard'
import { CourseCard } from './control/CourseCard'
import { FactorsCard } from './control/FactorsCard'
import { HistoryCard } from './control/HistoryCard'
import { NewPaces } from './control/NewPaces'
import { OptionsCard } from './control/OptionsCard'
import { PreparationCard } from './control/PreparationCard'
import { RaceHero } from './control/RaceHero'
import { RaceLinks } from './control/RaceLinks'
import { SeasonChart } from './control/SeasonChart'
import { TimesCard } from './control/TimesCard'
import { TuneUpsCard } from './tuneUps/TuneUpsCard'

/** On a lower screen, the hero would push the verdict and its button out of view. */
const HERO_FIRST_FROM_HEIGHT = 720

function Ahead({ state, today }: { state: OnboardedState; today: Day }) {
  const outlook = outlookOf(state, today)
  const hasRace = state.goal.raceDate !== null
  const { height, fontScale } = useWindowDimensions()
  const isHeroFirst = height / fontScale >= HERO_FIRST_FROM_HEIGHT
  const hero = <RaceHero goal={state.goal} today={today} isOver={false} />
  return (
    <>
      {isHeroFirst && hero}
      <TimesCard state={state} today={today} isPrepared={outlook.preparation.isEnough} />
      {!isHeroFirst && hero}
      <FactorsCard state={state} outlook={outlook} />
      <NewPaces state={state} />
      <OptionsCard state={state} today={today} />
      <RaceLinks goal={state.goal} />
      {hasRace && <PreparationCard preparation={outlook.preparation} />}
      <TuneUpsCard state={state} today={today} />
      <SeasonChart history={state.forecastHistory} goal={state.goal} />
      {hasRace && <CourseCard goal={state.goal} units={state.profile.units} />}
      <ConsistencyCard score={state.consistency} />
      <HistoryCard state={state} />
    </>
  )
}

export function Race(): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const isOver = needsNewGoal(state, today)
  return (
    <Screen onRefresh={useRefresh()}>
      {isOver ? (
        <>
          <RaceHero goal={state.goal} today={today} isOver />
          <AfterRaceCard state={state} />
          <GoalPrompt />
          <SeasonChart history={state.forecastHistory} goal={state.goal} />
          <ConsistencyCard score={state.consistency} />
        </>
      ) : (
        <Ahead state={state} today={today} />
      )}
    </Screen>
  )
}

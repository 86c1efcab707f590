import { needsNewGoal } from '@coach/engine/planning'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { ListRow, Card, Screen, Tag } from '../../../components'
import { useAthlete, usePremium, useRefresh, useToday } from '../../../store/hooks'
import { GoalPrompt } from '../Goal/GoalPrompt'
import { AfterRacePanel } from './control/AfterRacePanel'
import { ConsistencyPanel } from './control/ConsistencyPanel'
import { ForecastPanel } from './control/ForecastPanel'
import { HistoryPanel } from './control/HistoryPanel'
import { RaceHero } from './control/RaceHero'
import { TargetPanel } from './control/TargetPanel'

function RacePlanLink() {
  const navigation = useNavigation()
  const isPremium = usePremium()
  return (
    <Card flush>
      <ListRow
        icon="map-marker-distance"
        title="Race plan"
        detail="Splits, fuelling and tactics"
        right={isPremium ? undefined : <Tag label="Premium" kind="warning" />}
        onPress={() =>
          isPremium
            ? navigation.navigate('RacePlan')
            : navigation.navigate('Paywall', { feature: 'racePlan' })
        }
      />
    </Card>
  )
}

export function Race(): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const isOver = needsNewGoal(state, today)
  return (
    <Screen onRefresh={useRefresh()}>
      <RaceHero state={state} today={today} isOver={isOver} />
      {isOver ? (
        <>
          <AfterRacePanel state={state} />
          <GoalPrompt />
        </>
      ) : (
        <>
          <TargetPanel state={state} today={today} />
          <RacePlanLink />
        </>
      )}
      {!isOver && <ForecastPanel state={state} />}
      <ConsistencyPanel score={state.consistency} />
      {!isOver && <HistoryPanel state={state} />}
    </Screen>
  )
}

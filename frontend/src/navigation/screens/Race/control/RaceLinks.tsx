import { isTriathlon } from '@coach/engine/records'
import type { Goal } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, ListRow, Tag } from '../../../../components'
import { usePremium } from '../../../../store/hooks'

export function RaceLinks({ goal }: { goal: Goal }): ReactElement {
  const navigation = useNavigation()
  const isPremium = usePremium()
  return (
    <Card flush>
      <ListRow
        icon="map-marker-distance"
        title="Race plan"
        detail="Splits, fuelling and tactics"
        right={isPremium ? undefined : <Tag label="Premium" kind="warning" />}
        onPress={() => navigation.navigate('RacePlan')}
      />
      <ListRow
        icon="timer-outline"
        title={isTriathlon(goal.distance) ? 'Results and thresholds' : 'Add or correct a result'}
        detail="What the forecast rests on"
        onPress={() => navigation.navigate('Results')}
      />
      {goal.raceDate === null ? (
        <ListRow icon="flag-checkered" title="Choose a race" onPress={() => navigation.navigate('NewGoal')} />
      ) : (
        <ListRow
          icon="pencil-outline"
          title="Edit race"
          detail="Date, name, climb and temperature"
          onPress={() => navigation.navigate('EditRace')}
        />
      )}
    </Card>
  )
}

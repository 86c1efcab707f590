import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Caption, ListRow, Card, Screen } from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { goalLine } from '../Goal/goalLine'
import { SubscriptionCard } from '../Paywall/SubscriptionCard'
import { AccountCard } from './account/AccountCard'
import { ConnectionsCard } from './connections/ConnectionsCard'
import { DisplayCard } from './DisplayCard'
import { HabitsCard } from './habits/HabitsCard'
import { RemindersCard } from './RemindersCard'
import { TrainingCard } from './training/TrainingCard'

export function Settings(): ReactElement {
  const { navigate } = useNavigation()
  const { goal } = useAthlete()
  const goalNow = goalLine(goal, useToday())
  return (
    <Screen>
      <Card flush>
        <ListRow
          icon="heart-pulse"
          title="Health"
          detail="Sickness, injury and cycle"
          onPress={() => navigate('Health')}
        />
        <ListRow
          icon="history"
          title="Activities"
          detail="Past training and file imports"
          onPress={() => navigate('Activities')}
        />
        <ListRow
          icon="flag-checkered"
          title="New goal"
          detail={goalNow ? `Now: ${goalNow}` : 'Choose what to train for next'}
          onPress={() => navigate('NewGoal')}
        />
      </Card>
      <TrainingCard />
      <HabitsCard />
      <DisplayCard />
      <RemindersCard />
      <ConnectionsCard />
      <SubscriptionCard />
      <AccountCard />
      <Caption>
        This coach does not replace medical, sports-medical or physiotherapy advice. You train at your own
        responsibility.
      </Caption>
    </Screen>
  )
}

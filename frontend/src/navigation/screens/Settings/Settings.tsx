import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { BelowFold, Caption, LinkRow, Panel, Screen } from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { goalLine } from '../Goal/goalLine'
import { SubscriptionCard } from '../Paywall/SubscriptionCard'
import { AccountPanel } from './account/AccountPanel'
import { ConnectionsPanel } from './connections/ConnectionsPanel'
import { DisplayPanel } from './DisplayPanel'
import { RemindersPanel } from './RemindersPanel'
import { TrainingPanel } from './training/TrainingPanel'

export function Settings(): ReactElement {
  const { navigate } = useNavigation()
  const { goal } = useAthlete()
  const goalNow = goalLine(goal, useToday())
  return (
    <Screen>
      <Panel flush>
        <LinkRow
          icon="heart-pulse"
          title="Health"
          detail="Sickness, injury and cycle"
          onPress={() => navigate('Health')}
        />
        <LinkRow
          icon="history"
          title="Activities"
          detail="Past training and file imports"
          onPress={() => navigate('Activities')}
        />
        <LinkRow
          icon="flag-checkered"
          title="New goal"
          detail={goalNow ? `Now: ${goalNow}` : 'Choose what to train for next'}
          onPress={() => navigate('NewGoal')}
        />
      </Panel>
      <TrainingPanel />
      <BelowFold>
        <DisplayPanel />
        <RemindersPanel />
        <ConnectionsPanel />
        <SubscriptionCard />
        <AccountPanel />
        <Caption>
          This coach does not replace medical, sports-medical or physiotherapy advice. You train at your own
          responsibility.
        </Caption>
      </BelowFold>
    </Screen>
  )
}

import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { EmptyState, Screen } from '../../../components'

export function MissingSession(): ReactElement {
  const navigation = useNavigation()
  return (
    <Screen>
      <EmptyState
        icon="calendar-remove-outline"
        title="This session is no longer in your plan"
        message="It was removed, or your week was recalculated."
        action={{
          title: 'Open your week',
          onPress: () => navigation.navigate('Tabs', { screen: 'Week' }, { pop: true }),
        }}
      />
    </Screen>
  )
}

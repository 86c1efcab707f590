import { CommonActions, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { EmptyState, Screen } from '../../components'

export function NotFound(): ReactElement {
  const navigation = useNavigation()
  // The first screen on offer is Welcome, Onboarding or the tabs, depending on who is here.
  const goToStart = () =>
    navigation.dispatch(({ routeNames }) =>
      CommonActions.reset({ index: 0, routes: routeNames.slice(0, 1).map((name) => ({ name })) }),
    )
  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        title="This page does not exist"
        message="The link may be old or mistyped."
        action={{ title: 'Go to the start', onPress: goToStart }}
      />
    </Screen>
  )
}

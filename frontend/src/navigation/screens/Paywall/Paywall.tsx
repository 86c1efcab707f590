// PENDING(workout)
import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Paywall(_props: StaticScreenProps<{ feature: 'chat' | 'racePlan' | 'watch' }>): ReactElement {
  return (
    <Screen>
      <Body>Paywall</Body>
    </Screen>
  )
}

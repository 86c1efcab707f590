// PENDING(workout)
import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Session(_props: StaticScreenProps<{ sessionId: string }>): ReactElement {
  return (
    <Screen>
      <Body>Session</Body>
    </Screen>
  )
}

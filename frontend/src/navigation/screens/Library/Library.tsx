// PENDING(content)
import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Library(_props: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  return (
    <Screen>
      <Body>Library</Body>
    </Screen>
  )
}

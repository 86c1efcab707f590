// PENDING(content)
import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Template(_props: StaticScreenProps<{ templateId: string; date?: string }>): ReactElement {
  return (
    <Screen>
      <Body>Template</Body>
    </Screen>
  )
}

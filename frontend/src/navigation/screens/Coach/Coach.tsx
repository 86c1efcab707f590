// PENDING(chat)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Coach(): ReactElement {
  return (
    <Screen>
      <Body>Coach</Body>
    </Screen>
  )
}

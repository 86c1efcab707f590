// PENDING(shell)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Welcome(): ReactElement {
  return (
    <Screen>
      <Body>Welcome</Body>
    </Screen>
  )
}

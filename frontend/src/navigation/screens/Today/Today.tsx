// PENDING(shell)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Today(): ReactElement {
  return (
    <Screen>
      <Body>Today</Body>
    </Screen>
  )
}

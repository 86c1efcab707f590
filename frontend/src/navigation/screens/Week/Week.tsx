// PENDING(shell)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Week(): ReactElement {
  return (
    <Screen>
      <Body>Week</Body>
    </Screen>
  )
}

// PENDING(shell)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function NewGoal(): ReactElement {
  return (
    <Screen>
      <Body>NewGoal</Body>
    </Screen>
  )
}

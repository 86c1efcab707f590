// PENDING(shell)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Onboarding(): ReactElement {
  return (
    <Screen>
      <Body>Onboarding</Body>
    </Screen>
  )
}

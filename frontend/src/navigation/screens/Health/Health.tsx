// PENDING(adapt)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Health(): ReactElement {
  return (
    <Screen>
      <Body>Health</Body>
    </Screen>
  )
}

// PENDING(race)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Race(): ReactElement {
  return (
    <Screen>
      <Body>Race</Body>
    </Screen>
  )
}

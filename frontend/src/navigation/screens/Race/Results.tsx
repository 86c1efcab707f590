// PENDING(race)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Results(): ReactElement {
  return (
    <Screen>
      <Body>Results</Body>
    </Screen>
  )
}

// PENDING(race)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function RacePlan(): ReactElement {
  return (
    <Screen>
      <Body>RacePlan</Body>
    </Screen>
  )
}

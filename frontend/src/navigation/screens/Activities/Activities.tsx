// PENDING(sync)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Activities(): ReactElement {
  return (
    <Screen>
      <Body>Activities</Body>
    </Screen>
  )
}

// PENDING(race)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function TargetEditor(): ReactElement {
  return (
    <Screen>
      <Body>TargetEditor</Body>
    </Screen>
  )
}

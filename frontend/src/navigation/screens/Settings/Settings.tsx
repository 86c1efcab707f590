// PENDING(sync)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function Settings(): ReactElement {
  return (
    <Screen>
      <Body>Settings</Body>
    </Screen>
  )
}

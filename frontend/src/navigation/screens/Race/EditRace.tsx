// PENDING(race)
import type { ReactElement } from 'react'
import { Body, Screen } from '../../../components'

export function EditRace(): ReactElement {
  return (
    <Screen>
      <Body>EditRace</Body>
    </Screen>
  )
}

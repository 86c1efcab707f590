import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

export function PlanLoading(): ReactElement {
  return <ActivityIndicator />
}

import type { ReactNode } from 'react'
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native'

export interface TappableProps extends AccessibilityProps {
  onPress: () => void
  disabled?: boolean
  /** How it shows that it is held: a control dims, and a row from edge to edge is tinted. */
  feedback?: 'dim' | 'tint' | 'none'
  style?: StyleProp<ViewStyle>
  testID?: string
  children?: ReactNode
}

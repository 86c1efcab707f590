import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import { colors } from '../theme'
import { pressOnSpace } from './access'

interface Props extends PressableProps {
  onPress: () => void
  /** How it shows that it is held: a control dims, and a row from edge to edge is tinted. */
  feedback?: 'dim' | 'tint' | 'none'
  style?: StyleProp<ViewStyle>
}

/** A `Pressable` that shows when it is held. With `accessible` off, it only widens the target of a control beside it. */
export function Tappable({ onPress, feedback = 'dim', style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      {...(rest.accessible === false ? { tabIndex: -1 } : { role: 'button' })}
      {...pressOnSpace(rest.role, onPress)}
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  )
}

const styles = StyleSheet.create({
  dim: { opacity: 0.6 },
  tint: { backgroundColor: colors.greenTint },
  none: {},
})

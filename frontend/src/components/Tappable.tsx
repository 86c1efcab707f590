import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import { colors } from '../theme'
import { pressOnSpace } from './access'
import { useGuardedPress } from './TapGuard'

interface Props extends PressableProps {
  onPress: () => void
  /** How it shows that it is held: a control dims, and a row from edge to edge is tinted. */
  feedback?: 'dim' | 'tint' | 'none'
  /** Each of several quick taps counts. */
  repeats?: boolean
  style?: StyleProp<ViewStyle>
}

/** A `Pressable` that shows when it is held. With `accessible` off, it only widens the target of a control beside it. */
export function Tappable({ onPress, feedback = 'dim', repeats, style, ...rest }: Props): ReactElement {
  const press = useGuardedPress(onPress, repeats)
  return (
    <Pressable
      {...(rest.accessible === false ? { tabIndex: -1 } : { role: 'button' })}
      {...pressOnSpace(rest.role, onPress)}
      {...rest}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  )
}

const styles = StyleSheet.create({
  dim: { opacity: 0.6 },
  tint: { backgroundColor: colors.greenTint },
  none: {},
})

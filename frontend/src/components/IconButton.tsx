import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { registerCustomIconType } from '@rneui/base'
import { Icon } from '@rneui/themed'
import type { Component, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radius, TOUCH_SIZE } from '../theme'
import type { IconName } from './Icon'
import { Tappable } from './Tappable'

registerCustomIconType('expo', MaterialCommunityIcons)

interface Props {
  icon: IconName
  label: string
  onPress: () => void
  color?: string
  disabled?: boolean
  tinted?: boolean
  /** Each of several quick taps counts. */
  repeats?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.green,
  disabled,
  tinted,
  repeats,
}: Props): ReactElement {
  return (
    <Icon
      type="expo"
      name={icon}
      color={color}
      iconProps={{ name: icon, 'aria-hidden': true }}
      Component={Tappable as unknown as typeof Component}
      aria-label={label}
      pressableProps={{ android_ripple: null }}
      disabled={disabled}
      onPress={onPress}
      {...{ repeats }}
      containerStyle={styles.frame}
      style={[styles.button, tinted && styles.tinted, disabled && styles.off]}
      disabledStyle={styles.clear}
    />
  )
}

const styles = StyleSheet.create({
  // Clipping would hide a browser's focus ring.
  frame: { overflow: 'visible' },
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, justifyContent: 'center', borderRadius: radius.pill },
  clear: { backgroundColor: 'transparent' },
  tinted: { borderWidth: 1, borderColor: colors.softBorder, backgroundColor: colors.greenTint },
  off: { opacity: 0.3 },
})

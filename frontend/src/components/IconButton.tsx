import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { colors, pressedLook, radius, TOUCH_SIZE } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'

interface Props {
  icon: IconName
  label: string
  onPress: () => void
  color?: string
  disabled?: boolean
  tinted?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.green,
  disabled,
  tinted,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        tinted && styles.tinted,
        pressed && pressedLook,
        disabled && styles.off,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { borderWidth: 1, borderColor: colors.softBorder, backgroundColor: colors.greenTint },
  off: { opacity: 0.3 },
})

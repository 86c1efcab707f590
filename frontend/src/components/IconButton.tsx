import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radius, TOUCH_SIZE } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Tappable } from './Tappable'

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
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, tinted && styles.tinted, disabled && styles.off]}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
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

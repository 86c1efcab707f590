import { Button } from '@rneui/themed'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radius, TOUCH_SIZE } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { useGuardedPress } from './TapGuard'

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
  const press = useGuardedPress(onPress, repeats)
  return (
    <Button
      type="clear"
      icon={<Icon name={icon} size={24} color={color} />}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      radius={radius.pill}
      buttonStyle={[styles.button, tinted && styles.tinted]}
      disabledStyle={styles.off}
    />
  )
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 0, paddingHorizontal: 0 },
  tinted: { borderWidth: 1, borderColor: colors.softBorder, backgroundColor: colors.greenTint },
  off: { opacity: 0.3 },
})

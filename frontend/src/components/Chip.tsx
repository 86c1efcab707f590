import { Chip as ElementsChip } from '@rneui/themed'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radius, space, TOUCH_SIZE, type } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { pressedState, pressOnSpace } from './access'
import { useGuardedPress } from './TapGuard'

export interface ChipProps {
  label: string
  onPress: () => void
  selected?: boolean
  icon?: IconName
  role?: 'button' | 'radio' | 'checkbox'
}

export function Chip({ label, onPress, selected, icon, role = 'button' }: ChipProps): ReactElement {
  const press = useGuardedPress(onPress)
  const state = role === 'button' ? pressedState(selected) : { 'aria-checked': Boolean(selected) }
  return (
    <ElementsChip
      title={label}
      icon={icon && <Icon name={icon} size={18} color={selected ? colors.white : colors.green} />}
      role={role}
      accessibilityRole={role}
      aria-label={label}
      {...state}
      {...pressOnSpace(role, onPress)}
      onPress={press}
      radius={radius.pill}
      containerStyle={styles.frame}
      buttonStyle={[styles.chip, selected && styles.selected]}
      titleStyle={[styles.label, { color: selected ? colors.white : colors.text }]}
    />
  )
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.softBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.green, backgroundColor: colors.green },
  label: { ...type.body, flexShrink: 1, paddingHorizontal: 0, fontSize: 15, fontWeight: '500' },
})

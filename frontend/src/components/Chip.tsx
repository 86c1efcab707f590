import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radius, space, TOUCH_SIZE } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { pressedState } from './pressedState'
import { Tappable } from './Tappable'
import { Body } from './Text'

export interface ChipProps {
  label: string
  onPress: () => void
  selected?: boolean
  icon?: IconName
  role?: 'button' | 'radio' | 'checkbox'
}

export function Chip({ label, onPress, selected, icon, role = 'button' }: ChipProps): ReactElement {
  const state = role === 'button' ? pressedState(selected) : { 'aria-checked': Boolean(selected) }
  return (
    <Tappable
      role={role}
      aria-label={label}
      {...state}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={selected ? colors.white : colors.green} />}
      <Body tone={selected ? 'light' : 'plain'} style={styles.label}>
        {label}
      </Body>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.softBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.green, backgroundColor: colors.green },
  label: { flexShrink: 1, fontSize: 15, fontWeight: '500' },
})

import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radius, space } from '../theme'
import type { ChipProps } from './Chip'
import { Icon } from './Icon'
import { ListRow } from './ListRow'

/** A choice that needs a sentence of explanation. */
export function ChoiceCard({
  label,
  detail,
  icon,
  selected,
  role,
  onPress,
}: ChipProps & { detail?: string }): ReactElement {
  const [on, off] =
    role === 'checkbox'
      ? (['checkbox-marked', 'checkbox-blank-outline'] as const)
      : (['check-circle', 'circle-outline'] as const)
  return (
    <ListRow
      title={label}
      detail={detail}
      left={icon && <Icon name={icon} size={28} color={colors.green} />}
      right={<Icon name={selected ? on : off} size={24} color={selected ? colors.green : colors.border} />}
      role={role}
      aria-checked={Boolean(selected)}
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      feedback="dim"
      containerStyle={[styles.card, selected && styles.selected]}
    />
  )
}

const styles = StyleSheet.create({
  card: {
    paddingRight: space.lg,
    paddingVertical: 14,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.green, backgroundColor: colors.greenTint },
})

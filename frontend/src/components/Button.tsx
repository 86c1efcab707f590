import { Button as ElementsButton } from '@rneui/themed'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radius, space, TOUCH_SIZE, type } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { useGuardedPress } from './TapGuard'

const KINDS = {
  primary: { fill: colors.green, edge: colors.green, ink: colors.white },
  outline: { fill: colors.card, edge: colors.green, ink: colors.green },
  quiet: { fill: 'transparent', edge: 'transparent', ink: colors.green },
  destructive: { fill: colors.card, edge: colors.red, ink: colors.red },
  onDark: { fill: colors.brightGreen, edge: colors.brightGreen, ink: colors.dark },
  quietOnDark: { fill: 'transparent', edge: 'transparent', ink: colors.greenOnDark },
}

/** The one button that a card, a notice or an empty state offers. */
export interface ButtonAction {
  title: string
  onPress: () => void
}

interface Props extends ButtonAction {
  kind?: keyof typeof KINDS
  icon?: IconName
  busy?: boolean
  disabled?: boolean
  /** As wide as its title, not as its parent. */
  compact?: boolean
  /** For screen readers, where the title alone is not enough. */
  label?: string
}

export function Button({
  title,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  compact,
  label,
}: Props): ReactElement {
  const press = useGuardedPress(onPress)
  const { fill, edge, ink } = KINDS[kind]
  const look = { backgroundColor: fill, borderColor: edge }
  return (
    <ElementsButton
      title={title}
      icon={icon && <Icon name={icon} size={20} color={ink} />}
      aria-label={label ?? title}
      aria-busy={busy}
      onPress={press}
      loading={busy}
      loadingProps={{ color: ink, accessibilityLabel: 'Working' }}
      disabled={disabled}
      radius={radius.control}
      containerStyle={compact && styles.hug}
      buttonStyle={[styles.button, look, compact && styles.compact]}
      titleStyle={[styles.title, { color: ink }]}
      disabledStyle={[look, styles.off]}
      disabledTitleStyle={{ color: ink }}
    />
  )
}

const styles = StyleSheet.create({
  button: { minHeight: 48, paddingHorizontal: space.lg, gap: space.sm, borderWidth: 1.5 },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md },
  hug: { alignSelf: 'flex-start', maxWidth: '100%' },
  title: { ...type.body, flexShrink: 1, paddingVertical: 0, fontWeight: '600' },
  off: { opacity: 0.4 },
})

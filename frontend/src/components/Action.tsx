import { Button } from '@rneui/themed'
import type { Component, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radius, space, TOUCH_SIZE } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Tappable } from './Tappable'
import { Body } from './Text'

const KINDS = {
  primary: { fill: colors.green, edge: colors.green, ink: colors.white },
  outline: { fill: colors.card, edge: colors.green, ink: colors.green },
  quiet: { fill: 'transparent', edge: 'transparent', ink: colors.green },
  destructive: { fill: colors.card, edge: colors.red, ink: colors.red },
  onDark: { fill: colors.brightGreen, edge: colors.brightGreen, ink: colors.dark },
  quietOnDark: { fill: 'transparent', edge: 'transparent', ink: colors.greenOnDark },
}

/** The one button that a card, a notice or an empty state offers. */
export interface Offer {
  title: string
  onPress: () => void
}

interface Props extends Offer {
  kind?: keyof typeof KINDS
  icon?: IconName
  busy?: boolean
  disabled?: boolean
  /** As wide as its title, not as its parent. */
  compact?: boolean
  /** For screen readers, where the title alone is not enough. */
  label?: string
}

export function Action({
  title,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  compact,
  label,
}: Props): ReactElement {
  const { fill, edge, ink } = KINDS[kind]
  const look = { backgroundColor: fill, borderColor: edge }
  return (
    <Button
      TouchableComponent={Tappable as unknown as typeof Component}
      style={styles.touchable}
      aria-label={label ?? title}
      aria-busy={busy}
      onPress={onPress}
      loading={busy}
      loadingProps={{ color: ink, 'aria-label': 'Working' }}
      disabled={disabled}
      radius={radius.control}
      containerStyle={compact && styles.hug}
      buttonStyle={[styles.button, look, compact && styles.compact]}
      disabledStyle={[look, styles.off]}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Body bold style={[styles.title, { color: ink }]}>
        {title}
      </Body>
    </Button>
  )
}

const styles = StyleSheet.create({
  touchable: { borderRadius: radius.control },
  button: { minHeight: 48, paddingHorizontal: space.lg, gap: space.sm, borderWidth: 1.5 },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md },
  hug: { alignSelf: 'flex-start', maxWidth: '100%' },
  title: { flexShrink: 1, textAlign: 'center' },
  off: { opacity: 0.4 },
})

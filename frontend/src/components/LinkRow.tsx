import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { colors, space } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Grow } from './Layout'
import { Tappable } from './Tappable'
import { Body, Caption } from './Text'
import { unbroken } from './unbroken'

interface Props {
  title: string
  onPress: () => void
  detail?: string
  value?: string
  icon?: IconName
  /** In place of `icon`. */
  left?: ReactNode
  /** In place of the chevron. */
  right?: ReactNode
  destructive?: boolean
  disabled?: boolean
  label?: string
  /** Goes under the detail. */
  children?: ReactNode
}

export function LinkRow(props: Props): ReactElement {
  const { title, onPress, detail, value, icon, left, right, destructive, disabled, label, children } = props
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={onPress} feedback="tint" style={styles.row}>
      {left ?? (icon && <Icon name={icon} size={24} color={destructive ? colors.red : colors.green} />)}
      <Grow gap={2}>
        <Body bold={!disabled} tone={destructive ? 'error' : disabled ? 'muted' : 'plain'}>
          {unbroken(title)}
        </Body>
        {detail ? <Caption>{detail}</Caption> : null}
        {children}
      </Grow>
      {value ? (
        <Body tone="muted" style={styles.value}>
          {value}
        </Body>
      ) : null}
      {right ?? (!disabled && <Icon name="chevron-right" color={colors.border} />)}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
})

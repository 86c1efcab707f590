import { ListItem } from '@rneui/themed'
import type { Component, ComponentProps, ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { StyleProp, TextProps, ViewStyle } from 'react-native'
import { colors, space } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { keepSetsTogether } from './keepSetsTogether'
import { Tappable } from './Tappable'
import { Body, Caption } from './Text'

interface Props extends Omit<ComponentProps<typeof Tappable>, 'children'> {
  title: string
  detail?: string
  value?: string
  icon?: IconName
  /** In place of `icon`. */
  left?: ReactNode
  /** In place of the chevron. */
  right?: ReactNode
  destructive?: boolean
  titleStyle?: TextProps['style']
  containerStyle?: StyleProp<ViewStyle>
  /** Goes under the detail. */
  children?: ReactNode
}

export function ListRow(props: Props): ReactElement {
  const {
    title,
    detail,
    value,
    icon,
    left,
    right,
    destructive,
    titleStyle,
    containerStyle,
    children,
    ...press
  } = props
  const { disabled } = press
  return (
    <ListItem
      Component={Tappable as unknown as typeof Component}
      feedback="tint"
      {...press}
      containerStyle={[styles.row, containerStyle]}
    >
      {/* As one child, since ListItem would also leave a gap for each part that is absent. */}
      <>
        {left ?? (icon && <Icon name={icon} size={24} color={destructive ? colors.red : colors.green} />)}
        <ListItem.Content style={styles.content}>
          <Body
            bold={!disabled}
            tone={destructive ? 'error' : disabled ? 'muted' : 'plain'}
            style={titleStyle}
          >
            {keepSetsTogether(title)}
          </Body>
          {detail ? <Caption>{detail}</Caption> : null}
          {children}
        </ListItem.Content>
        {value ? (
          <Body tone="muted" style={styles.value}>
            {value}
          </Body>
        ) : null}
        {right ?? (!disabled && <Icon name="chevron-right" color={colors.border} />)}
      </>
    </ListItem>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: 10,
    backgroundColor: 'transparent',
  },
  content: { alignItems: 'stretch', gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
})

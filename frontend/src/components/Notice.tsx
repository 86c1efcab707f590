import { Children } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../theme'
import { useAnnouncement } from './announce'
import { Button } from './Button'
import type { ButtonAction } from './Button'
import { Icon } from './Icon'
import { Grow } from './Layout'
import { Body } from './Text'

const KINDS = {
  info: { icon: 'information-outline', ink: colors.green, fill: colors.greenTint },
  success: { icon: 'check-circle-outline', ink: colors.green, fill: colors.greenTint },
  warning: { icon: 'alert-outline', ink: colors.warningText, fill: colors.orangeTint },
  error: { icon: 'alert-circle-outline', ink: colors.red, fill: colors.redTint },
} as const

interface Props {
  kind?: keyof typeof KINDS
  title?: string
  action?: ButtonAction
  /** Text. */
  children?: ReactNode
}

/** Several sentences as a list, and one as it is. */
export function bulleted(lines: string[]): string {
  return lines.map((line) => (lines.length > 1 ? `• ${line}` : line)).join('\n')
}

export function Notice({ kind = 'info', title, action, children }: Props): ReactElement {
  const { icon, ink, fill } = KINDS[kind]
  const announced = useAnnouncement(
    [title, Children.toArray(children).join('')].filter(Boolean).join('. '),
    kind === 'error' ? 'error' : 'message',
  )
  return (
    <View {...announced} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} color={ink} />
      <Grow gap={space.xs}>
        {title ? <Body bold>{title}</Body> : null}
        {children ? <Body style={styles.text}>{children}</Body> : null}
        {action && (
          <View style={styles.action}>
            <Button kind="outline" compact {...action} />
          </View>
        )}
      </Grow>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
  text: { fontSize: 15 },
  action: { marginTop: space.xs },
})

import type { ReactElement } from 'react'
import { StyleSheet, Text } from 'react-native'
import type { TextProps } from 'react-native'
import { colors, type } from '../theme'

interface Props extends TextProps {
  tone?: keyof typeof tones
  bold?: boolean
}

function Styled({ variant, tone = 'plain', bold, style, ...rest }: Props & { variant: keyof typeof type }) {
  return <Text {...rest} style={[styles[variant], tones[tone], bold && styles.bold, style]} />
}

export function Figure(props: Props): ReactElement {
  return <Styled variant="figure" {...props} />
}

export function Title(props: Props): ReactElement {
  return <Styled variant="title" role="heading" aria-level={2} {...props} />
}

export function Heading(props: Props): ReactElement {
  return <Styled variant="heading" role="heading" aria-level={2} {...props} />
}

export function Body(props: Props): ReactElement {
  return <Styled variant="body" {...props} />
}

export function Caption(props: Props): ReactElement {
  return <Styled variant="caption" tone="muted" {...props} />
}

const styles = StyleSheet.create({ ...type, bold: { fontWeight: '600' } })

const tones = StyleSheet.create({
  plain: { color: colors.text },
  muted: { color: colors.muted },
  green: { color: colors.green },
  warning: { color: colors.warningText },
  error: { color: colors.red },
  light: { color: colors.white },
  lightMuted: { color: colors.mutedOnDark },
})

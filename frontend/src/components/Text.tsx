import { useContext } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, Text } from 'react-native'
import type { TextProps } from 'react-native'
import { colors, TIGHT_TEXT_SCALE, type } from '../theme'
import { LargestScaleContext } from './TightText'

interface Props extends TextProps {
  tone?: keyof typeof tones
  bold?: boolean
  'aria-level'?: number
}

function useStyled(
  variant: keyof typeof type,
  { tone = 'plain', bold, style, ...rest }: Props,
): ReactElement {
  const isLarge = variant === 'figure' || variant === 'title'
  const largest = useContext(LargestScaleContext) ?? (isLarge ? TIGHT_TEXT_SCALE : undefined)
  return (
    <Text
      maxFontSizeMultiplier={largest}
      {...rest}
      style={[styles[variant], tones[tone], bold && styles.bold, style]}
    />
  )
}

export function Figure(props: Props): ReactElement {
  return useStyled('figure', props)
}

export function Title(props: Props): ReactElement {
  return useStyled('title', { role: 'heading', 'aria-level': 2, ...props })
}

export function Heading(props: Props): ReactElement {
  return useStyled('heading', { role: 'heading', 'aria-level': 2, ...props })
}

export function Body(props: Props): ReactElement {
  return useStyled('body', props)
}

export function Caption(props: Props): ReactElement {
  return useStyled('caption', { tone: 'muted', ...props })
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

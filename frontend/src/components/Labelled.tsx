import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ViewStyle } from 'react-native'
import { colors, radius, space } from '../theme'
import { useAnnouncement } from './announce'
import { useScrollIntoView } from './scrollIntoView'
import { Body, Caption } from './Text'

export interface LabelProps {
  label: string
  hint?: string
  error?: string | null
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean
  dark?: boolean
}

/** The outline that every input shares. */
export const inputBox = {
  minHeight: 48,
  paddingHorizontal: space.md,
  borderWidth: 1,
  borderRadius: radius.control,
  borderColor: colors.border,
  backgroundColor: colors.card,
} satisfies ViewStyle

/** A label above a control, and its error or hint below. */
export function Labelled(props: LabelProps & { children: ReactNode; isFocused?: boolean }): ReactElement {
  const { label, hint, error, hideLabel, dark, isFocused, children } = props
  const ref = useScrollIntoView(Boolean(error), isFocused)
  const announced = useAnnouncement(error, 'error')
  return (
    <View ref={ref} collapsable={false} style={styles.group}>
      {!hideLabel && (
        <Body bold tone={dark ? 'light' : 'plain'}>
          {label}
        </Body>
      )}
      {children}
      {error ? (
        <Caption {...announced} bold tone="error" style={dark && styles.errorOnDark}>
          {error}
        </Caption>
      ) : hint ? (
        <Caption tone={dark ? 'lightMuted' : 'muted'}>{hint}</Caption>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  errorOnDark: { color: colors.redOnDark },
})

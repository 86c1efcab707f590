import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../theme'
import { Caption } from './Text'

const KINDS = {
  neutral: { tone: 'muted', fill: colors.ground },
  success: { tone: 'green', fill: colors.greenTint },
  warning: { tone: 'warning', fill: colors.orangeTint },
  error: { tone: 'error', fill: colors.redTint },
} as const

export type TagKind = keyof typeof KINDS

export function Tag({ label, kind = 'neutral' }: { label: string; kind?: TagKind }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: KINDS[kind].fill }]}>
      <Caption bold tone={KINDS[kind].tone}>
        {label}
      </Caption>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.pill },
})

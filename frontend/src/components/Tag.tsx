import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../theme'
import { Caption } from './Text'

export const TAG_LOOKS = {
  neutral: { tone: 'muted', fill: colors.ground },
  success: { tone: 'green', fill: colors.greenTint },
  warning: { tone: 'warning', fill: colors.orangeTint },
  error: { tone: 'error', fill: colors.redTint },
} as const

export type TagKind = keyof typeof TAG_LOOKS

export function Tag({ label, kind = 'neutral' }: { label: string; kind?: TagKind }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: TAG_LOOKS[kind].fill }]}>
      <Caption bold tone={TAG_LOOKS[kind].tone}>
        {label}
      </Caption>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.card },
})

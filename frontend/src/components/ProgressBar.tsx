import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius } from '../theme'

interface Props {
  /** From 0 to 1. */
  value: number
  label: string
  color?: string
}

export function ProgressBar({ value, label, color = colors.brightGreen }: Props): ReactElement {
  const percent = Math.round(100 * Math.min(1, Math.max(0, value)))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.line, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
})

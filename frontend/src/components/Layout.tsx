import type { ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import type { ViewProps, ViewStyle } from 'react-native'
import { space } from '../theme'

interface StackProps extends ViewProps {
  gap?: number
}

interface RowProps extends StackProps {
  wrap?: boolean
  /** Pushes the first and last child to the edges. */
  spread?: boolean
}

// A browser gives each positioned box a layer of its own to paint and hit-test. These hold nothing absolute.
const IN_FLOW = Platform.OS === 'web' ? ({ position: 'static', zIndex: 'auto' } as object) : {}

const gaps = new Map<number, ViewStyle>()

/** A registered style is compiled once. An inline one is worked out again for each view that has it. */
function gapOf(gap: number): ViewStyle {
  const style = gaps.get(gap) ?? StyleSheet.create({ spaced: { ...IN_FLOW, gap } }).spaced
  gaps.set(gap, style)
  return style
}

export function Stack({ gap = space.md, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[gapOf(gap), style]} />
}

export function Row({ gap = space.sm, wrap, spread, style, ...rest }: RowProps): ReactElement {
  return (
    <View {...rest} style={[styles.row, gapOf(gap), wrap && styles.wrap, spread && styles.spread, style]} />
  )
}

/** Takes the rest of a row, and lets long text inside it wrap. */
export function Grow({ gap = 0, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[styles.grow, gapOf(gap), style]} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
})

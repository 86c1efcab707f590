import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { ViewProps, ViewStyle } from 'react-native'
import { viewOf } from '../platform/primitives'
import { space } from '../theme'

interface StackProps extends ViewProps {
  gap?: number
}

interface RowProps extends StackProps {
  wrap?: boolean
  /** Pushes the first and last child to the edges. */
  spread?: boolean
}

const gaps = new Map<number, ViewStyle>()

/** On the web, a registered style is a class. An inline one is set again on each view that has it. */
function gapOf(gap: number): ViewStyle {
  const style = gaps.get(gap) ?? StyleSheet.create({ spaced: { gap } }).spaced
  gaps.set(gap, style)
  return style
}

export function Stack({ gap = space.md, style, ...rest }: StackProps): ReactElement {
  return viewOf({ ...rest, style: [gapOf(gap), style] })
}

export function Row({ gap = space.sm, wrap, spread, style, ...rest }: RowProps): ReactElement {
  return viewOf({
    ...rest,
    style: [styles.row, gapOf(gap), wrap && styles.wrap, spread && styles.spread, style],
  })
}

/** Takes the rest of a row, and lets long text inside it wrap. */
export function Grow({ gap = 0, style, ...rest }: StackProps): ReactElement {
  return viewOf({ ...rest, style: [styles.grow, gapOf(gap), style] })
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
})

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ViewProps } from 'react-native'
import { space } from '../theme'

interface StackProps extends ViewProps {
  gap?: number
}

interface RowProps extends StackProps {
  wrap?: boolean
  /** Pushes the first and last child to the edges. */
  spread?: boolean
}

export function Stack({ gap = space.md, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[{ gap }, style]} />
}

export function Row({ gap = space.sm, wrap, spread, style, ...rest }: RowProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { rowGap: gap, columnGap: gap },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  )
}

/** Takes the rest of a row, and lets long text inside it wrap. */
export function Grow({ gap, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[styles.grow, { gap }, style]} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
})

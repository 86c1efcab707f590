import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { StyleSheet, Text } from 'react-native'
import { colors } from '../theme'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

export const ICON_FONT = MaterialCommunityIcons.font

interface Props {
  name: IconName
  size?: number
  color?: string
}

/** Decoration only: screen readers skip it, so put a word or a label beside it. */
export function Icon({ name, size = 22, color = colors.muted }: Props): ReactElement {
  // The library's own component is three deep, and each one asks again whether the font has loaded.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  )
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
})

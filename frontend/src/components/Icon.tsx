import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { textOf } from '../platform/primitives'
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
  return textOf({
    'aria-hidden': true,
    allowFontScaling: false,
    style: [styles.glyph, { fontSize: size, color }],
    children: String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name])),
  })
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
})

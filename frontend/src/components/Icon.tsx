import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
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
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
}

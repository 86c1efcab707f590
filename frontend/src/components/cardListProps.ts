import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'

export interface CardListProps<Item> {
  items: Item[]
  cardOf: (item: Item) => ReactElement
  /** The usual one, with its margin. */
  cardHeight: number
  /** How many cards fill the list's own height. */
  inSight: number
  /** What the items answer. When it changes, the list starts again from its top. */
  asked: string
  empty: ReactElement
  contentStyle: ViewStyle
}

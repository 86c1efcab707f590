import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'
import type { ReactElement } from 'react'
import type { CardListProps } from './cardListProps'

/** How far past the screen cards are drawn. Each one costs time whenever the items change. */
const DRAW_AHEAD = 150
/** A screenful, so that the first drawing is measured once. */
const FIRST_BATCH = { initialDrawBatchSize: 4 }
const NO_ANCHORING = { disabled: true }

export function CardList<Item>({
  items,
  cardOf,
  asked,
  empty,
  contentStyle,
}: CardListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null)
  const isScrolled = useRef(false)
  useScrollToTop(list)
  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [asked])

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={({ item }) => cardOf(item)}
      ListEmptyComponent={empty}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      drawDistance={DRAW_AHEAD}
      overrideProps={FIRST_BATCH}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  )
}

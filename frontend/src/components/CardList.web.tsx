import { useScrollToTop } from '@react-navigation/native'
import { Fragment, useEffect, useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'
import type { NativeScrollEvent } from 'react-native'
import { BelowFold } from './BelowFold'
import type { CardListProps } from './cardListProps'

const SPARE_CARDS = 3

/** Draws the cards in sight, and more as they are scrolled to. FlashList would lay the page out again to measure them. */
export function CardList<Item>(props: CardListProps<Item>): ReactElement {
  const { items, cardOf, cardHeight, inSight, asked, empty, contentStyle } = props
  const list = useRef<ScrollView>(null)
  const isScrolled = useRef(false)
  const [grown, setGrown] = useState({ asked, by: 0 })
  if (grown.asked !== asked && grown.by > 0) setGrown({ asked, by: 0 })
  const count = inSight + SPARE_CARDS + grown.by
  const undrawnHeight = Math.max(0, items.length - count) * cardHeight

  useScrollToTop(list)
  useEffect(() => {
    if (isScrolled.current) list.current?.scrollTo({ y: 0, animated: false })
  }, [asked])

  const follow = ({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent) => {
    isScrolled.current = y > 0
    const lacking = y + 2 * layoutMeasurement.height - (contentSize.height - undrawnHeight)
    if (y > 0 && lacking > 0 && undrawnHeight > 0)
      setGrown({ asked, by: grown.by + Math.ceil(lacking / cardHeight) + SPARE_CARDS })
  }
  // A card is keyed by its place, so that other items update it and need no new one.
  const cards = items.slice(0, count).map((item, place) => <Fragment key={place}>{cardOf(item)}</Fragment>)
  return (
    <ScrollView
      ref={list}
      onScroll={({ nativeEvent }) => follow(nativeEvent)}
      contentContainerStyle={contentStyle}
    >
      {items.length === 0 ? empty : cards.slice(0, inSight)}
      {items.length > inSight && (
        <BelowFold>
          {cards.slice(inSight)}
          <div style={{ height: undrawnHeight, overflowAnchor: 'none' }} />
        </BelowFold>
      )}
    </ScrollView>
  )
}

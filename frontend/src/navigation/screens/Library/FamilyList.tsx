import type { FamilyListing, Listing } from '@coach/engine/advice'
import type { SessionTemplate } from '@coach/engine/records'
import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { space } from '../../../theme'
import { FamilyCard } from './FamilyCard'

interface Props {
  families: FamilyListing[]
  /** Changes with the query and filters. The list then starts again from its top. */
  asked: string
  suited: ReadonlySet<SessionTemplate>
  favourites: string[]
  empty: ReactElement
  onOpen: (listing: Listing) => void
}

/** How far past the screen cards are drawn. Each one costs time at every keystroke. */
const DRAW_AHEAD = 150
/** A screenful, so that the first drawing is measured once. */
const FIRST_BATCH = { initialDrawBatchSize: 4 }
const NO_ANCHORING = { disabled: true }

export function FamilyList({ families, asked, suited, favourites, empty, onOpen }: Props): ReactElement {
  const list = useRef<FlashListRef<FamilyListing>>(null)
  const [expanded, setExpanded] = useState<string[]>([])
  const toggle = useCallback(
    (family: string) =>
      setExpanded((open) =>
        open.includes(family) ? open.filter((other) => other !== family) : [...open, family],
      ),
    [],
  )
  const isScrolled = useRef(false)
  useScrollToTop(list)
  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [asked])

  return (
    <FlashList
      ref={list}
      data={families}
      renderItem={({ item }) => (
        <FamilyCard
          {...item}
          suited={suited}
          isFavourite={favourites.includes(item.lead.template.family)}
          isExpanded={expanded.includes(item.lead.template.family)}
          onToggle={toggle}
          onOpen={onOpen}
        />
      )}
      ListEmptyComponent={empty}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      drawDistance={DRAW_AHEAD}
      overrideProps={FIRST_BATCH}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      // The web takes any scroll for a drag, also the jump to the top while typing.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.cards}
    />
  )
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: space.lg, paddingTop: space.xs },
})

import type { FamilyListing, Listing } from '@coach/engine/advice'
import type { SessionTemplate } from '@coach/engine/records'
import { useScrollToTop } from '@react-navigation/native'
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { FlatList, Platform, StyleSheet, useWindowDimensions } from 'react-native'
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

// Keyed by place, so that a keystroke refills the cards on screen and mounts none.
const placeOf = (_: FamilyListing, place: number) => String(place)

const CARD_HEIGHT = 140
/** The header, search bar, filters and tab bar. */
const AROUND_THE_LIST = 260

/** A keystroke redraws the cards in sight at once, and those below them a moment later. */
function useTopFirst(families: FamilyListing[]): FamilyListing[] {
  const inSight = Math.max(1, Math.ceil((useWindowDimensions().height - AROUND_THE_LIST) / CARD_HEIGHT))
  const earlier = useDeferredValue(families)
  return useMemo(
    () => [...families.slice(0, inSight), ...earlier.slice(inSight, families.length)],
    [families, earlier, inSight],
  )
}

export function FamilyList({ families, asked, suited, favourites, empty, onOpen }: Props): ReactElement {
  const shown = useTopFirst(families)
  const list = useRef<FlatList<FamilyListing>>(null)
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
    <FlatList
      ref={list}
      data={shown}
      keyExtractor={placeOf}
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
      initialNumToRender={6}
      windowSize={3}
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

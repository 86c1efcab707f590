import type { FamilyListing, Listing } from '@coach/engine/advice'
import type { SessionTemplate } from '@coach/engine/records'
import { useScrollToTop } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { FlatList, Platform, StyleSheet } from 'react-native'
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

export function FamilyList({ families, asked, suited, favourites, empty, onOpen }: Props): ReactElement {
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
      data={families}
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

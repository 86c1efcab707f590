import type { FamilyListing, Listing } from '@coach/engine/advice'
import type { SessionTemplate } from '@coach/engine/records'
import { useScrollToTop } from '@react-navigation/native'
import { useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { LIST_WINDOW } from '../../../components/listWindow'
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

export function FamilyList({ families, asked, suited, favourites, empty, onOpen }: Props): ReactElement {
  const list = useRef<FlatList<FamilyListing>>(null)
  useScrollToTop(list)
  const [expanded, setExpanded] = useState<string[]>([])
  const toggle = (family: string) =>
    setExpanded((open) =>
      open.includes(family) ? open.filter((other) => other !== family) : [...open, family],
    )

  return (
    <FlatList
      key={asked}
      ref={list}
      data={families}
      keyExtractor={({ lead }) => lead.template.family}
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
      {...LIST_WINDOW}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.cards}
    />
  )
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: space.lg, paddingTop: space.xs },
})

import type { FamilyListing, Listing } from '@coach/engine/advice'
import type { SessionTemplate } from '@coach/engine/records'
import { useCallback, useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { CardList } from '../../../components/CardList'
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

const CARD_HEIGHT = 148
/** The header, the search, the filters and the tab bar. */
const AROUND_THE_LIST = 270

export function FamilyList({ families, asked, suited, favourites, empty, onOpen }: Props): ReactElement {
  const { height } = useWindowDimensions()
  const [expanded, setExpanded] = useState<string[]>([])
  const toggle = useCallback(
    (family: string) =>
      setExpanded((open) =>
        open.includes(family) ? open.filter((other) => other !== family) : [...open, family],
      ),
    [],
  )

  return (
    <CardList
      items={families}
      cardOf={(item) => (
        <FamilyCard
          {...item}
          suited={suited}
          isFavourite={favourites.includes(item.lead.template.family)}
          isExpanded={expanded.includes(item.lead.template.family)}
          onToggle={toggle}
          onOpen={onOpen}
        />
      )}
      cardHeight={CARD_HEIGHT}
      inSight={Math.max(1, Math.ceil((height - AROUND_THE_LIST) / CARD_HEIGHT))}
      asked={asked}
      empty={empty}
      contentStyle={styles.cards}
    />
  )
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: space.lg, paddingTop: space.xs },
})

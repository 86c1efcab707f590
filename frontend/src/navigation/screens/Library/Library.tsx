import { browseLibrary } from '@coach/engine/advice'
import type { Listing } from '@coach/engine/advice'
import { formatDay } from '@coach/engine/calendar'
import { useNavigation } from '@react-navigation/native'
import type { NavigationProp, StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Caption, EmptyState, Grow, IconButton, Row, Screen, useAnnouncement } from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { colors, space } from '../../../theme'
import { FamilyList } from './FamilyList'
import { FilterBar } from './FilterBar'
import { browsingOf } from './filters'
import type { Filters } from './filters'
import { FilterSheet } from './FilterSheet'
import { SearchField } from './SearchField'
import { useSuited } from './useSuited'
import { familyCount, sessionCount } from './words'

type Params = { date?: string } | undefined

export function Library({ route }: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const { setParams } = useNavigation<NavigationProp<{ Library: Params }>>()
  const { profile, templates } = useAthlete()
  const today = useToday()
  const suited = useSuited()
  const [query, setQuery] = useState('')
  const [filters, setFilters] = useState<Filters>({})
  const [isFiltering, setFiltering] = useState(false)
  const date = route.params?.date && route.params.date >= today ? route.params.date : undefined

  const { families, passedOver } = browseLibrary(profile, suited, {
    ...browsingOf(query, filters, profile),
    own: templates,
  })
  const matches = families.reduce((sum, { levels }) => sum + levels.length, 0)
  const open = ({ template, minutes, distanceM }: Listing) =>
    navigation.navigate('Template', {
      templateId: template.id,
      ...(distanceM ? { distanceM } : { minutes }),
      ...(date && { date }),
    })

  const { onlyFavourites } = filters
  const ignored = passedOver.length > 0 ? `, ignoring “${passedOver.join(' ')}”` : ''
  const count =
    sessionCount(matches) +
    (matches > 0 ? ` in ${familyCount(families.length, onlyFavourites)}${ignored}` : '')
  const announced = useAnnouncement(count, 'value')
  const isFiltered = Object.values(filters).some(Boolean)
  const clear = isFiltered
    ? { title: 'Clear filters', onPress: () => setFilters({}) }
    : { title: 'Show all sessions', onPress: () => setQuery('') }
  const empty =
    onlyFavourites && profile.favourites.length === 0 ? (
      <EmptyState
        icon="heart-outline"
        title="No favourites yet"
        message="Open a session and tap its heart. Your plan then picks that kind more often."
        action={clear}
      />
    ) : (
      <EmptyState
        icon="magnify"
        title="No session matches"
        message={
          isFiltered
            ? 'Try fewer filters, or other words.'
            : 'Try a sport, a length or a kind of session, such as “tempo run”.'
        }
        action={clear}
      />
    )

  return (
    <Screen scroll={false} padded={false}>
      <Row style={styles.search}>
        <Grow>
          <SearchField value={query} onChange={setQuery} />
        </Grow>
        <IconButton
          tinted
          icon={onlyFavourites ? 'heart' : 'heart-outline'}
          color={onlyFavourites ? colors.red : colors.green}
          label={onlyFavourites ? 'Stop showing only favourites' : 'Show only favourites'}
          onPress={() => setFilters({ ...filters, onlyFavourites: !onlyFavourites })}
        />
        <IconButton
          tinted
          icon="plus"
          label="New session of your own"
          onPress={() => navigation.navigate('OwnEditor', date ? { date } : undefined)}
        />
      </Row>
      <FilterBar filters={filters} onChange={setFilters} onMore={() => setFiltering(true)} />
      <Row spread style={styles.summary}>
        <Caption testID="match-count" {...announced}>
          {count}
        </Caption>
        {date && (
          <Row gap={0}>
            <Caption bold tone="green">{`Adding to ${formatDay(date)}`}</Caption>
            <IconButton
              icon="close"
              label="Choose the day later"
              color={colors.muted}
              onPress={() => setParams({ date: undefined })}
            />
          </Row>
        )}
      </Row>
      <FamilyList
        families={families}
        asked={JSON.stringify([query, filters])}
        suited={suited}
        favourites={profile.favourites}
        empty={empty}
        onOpen={open}
      />
      {isFiltering && (
        <FilterSheet
          filters={filters}
          matches={matches}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md },
  summary: { paddingHorizontal: space.lg, paddingBottom: space.xs, flexWrap: 'wrap' },
})

import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip, SPORT_ICONS } from '../../../components'
import { space } from '../../../theme'
import { hiddenCount } from './filters'
import type { Filters } from './filters'
import { SPORT_OPTIONS } from './words'

interface Props {
  filters: Filters
  onChange: (filters: Filters) => void
  onMore: () => void
}

export function FilterBar({ filters, onChange, onMore }: Props): ReactElement {
  const { onlySuited } = filters
  const count = hiddenCount(filters)
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="tune-variant"
        label={count > 0 ? `Filters (${count})` : 'Filters'}
        selected={count > 0}
        onPress={onMore}
      />
      <Chip
        label="Suits me this week"
        selected={Boolean(onlySuited)}
        onPress={() => onChange({ ...filters, onlySuited: !onlySuited })}
      />
      {SPORT_OPTIONS.map(({ value: sport, label }) => (
        <Chip
          key={sport}
          icon={SPORT_ICONS[sport]}
          label={label}
          selected={filters.sport === sport}
          onPress={() => onChange({ ...filters, sport: filters.sport === sport ? undefined : sport })}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
})

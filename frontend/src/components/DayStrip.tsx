import { formatDay } from '@coach/engine/calendar'
import { countsAsPlanned, isSame } from '@coach/engine/records'
import type { Day, Zone } from '@coach/engine/records'
import { memo } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAthlete, useToday } from '../store/hooks'
import { colors, radius, space, ZONE_COLORS } from '../theme'
import { Tappable } from './Tappable'
import { Body, Caption } from './Text'
import { useIsNarrow } from './useIsNarrow'

interface Props {
  days: Day[]
  selected: Day
  onSelect: (day: Day) => void
}

const MOST_DOTS = 3

interface DayProps {
  day: Day
  isToday: boolean
  isSelected: boolean
  zones: Zone[]
  onSelect: (day: Day) => void
}

const StripDay = memo(function StripDay({ day, isToday, isSelected, zones, onSelect }: DayProps) {
  const count = zones.length === 1 ? '1 session' : `${zones.length || 'no'} sessions`
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDay(day)}${isToday ? ', today' : ''}, ${count}`}
      onPress={() => onSelect(day)}
      style={styles.day}
    >
      <Caption bold={isToday} tone={isToday ? 'green' : 'muted'} maxFontSizeMultiplier={1.3}>
        {formatDay(day).slice(0, 3)}
      </Caption>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Body bold maxFontSizeMultiplier={1.3}>
          {Number(day.slice(8))}
        </Body>
      </View>
      <View style={styles.dots}>
        {zones.slice(0, MOST_DOTS).map((zone, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: ZONE_COLORS[zone] }]} />
        ))}
      </View>
    </Tappable>
  )
}, isSame)

export function DayStrip({ days, selected, onSelect }: Props): ReactElement {
  const { sessions } = useAthlete()
  const today = useToday()
  const isNarrow = useIsNarrow()
  return (
    <View role="radiogroup" aria-label="Day" style={isNarrow ? styles.edgeToEdge : styles.strip}>
      {days.map((day) => (
        <StripDay
          key={day}
          day={day}
          isToday={day === today}
          isSelected={day === selected}
          zones={sessions
            .filter((each) => each.date === day && countsAsPlanned(each))
            .map(({ zone }) => zone)}
          onSelect={onSelect}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.green,
    backgroundColor: colors.card,
  },
  edgeToEdge: {
    flexDirection: 'row',
    margin: -space.lg,
    marginBottom: 0,
    borderBottomWidth: 1,
    borderColor: colors.green,
    backgroundColor: colors.card,
  },
  day: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: space.sm },
  circle: {
    width: 34,
    height: 34,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.greenTint },
  selected: { backgroundColor: colors.orange },
  dots: { height: 6, flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
})

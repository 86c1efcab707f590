import { formatDay } from '@coach/engine/calendar'
import { countsAsPlanned } from '@coach/engine/records'
import type { Day } from '@coach/engine/records'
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

export function DayStrip({ days, selected, onSelect }: Props): ReactElement {
  const { sessions } = useAthlete()
  const today = useToday()
  const isNarrow = useIsNarrow()
  return (
    <View role="radiogroup" aria-label="Day" style={isNarrow ? styles.edgeToEdge : styles.strip}>
      {days.map((day) => {
        const planned = sessions.filter((session) => session.date === day && countsAsPlanned(session))
        const count = planned.length === 1 ? '1 session' : `${planned.length || 'no'} sessions`
        return (
          <Tappable
            key={day}
            role="radio"
            aria-checked={day === selected}
            aria-label={`${formatDay(day)}${day === today ? ', today' : ''}, ${count}`}
            onPress={() => onSelect(day)}
            style={styles.day}
          >
            <Caption
              bold={day === today}
              tone={day === today ? 'green' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {formatDay(day).slice(0, 3)}
            </Caption>
            <View style={[styles.circle, day === today && styles.today, day === selected && styles.selected]}>
              <Body bold maxFontSizeMultiplier={1.3}>
                {Number(day.slice(8))}
              </Body>
            </View>
            <View style={styles.dots}>
              {planned.slice(0, MOST_DOTS).map(({ id, zone }) => (
                <View key={id} style={[styles.dot, { backgroundColor: ZONE_COLORS[zone] }]} />
              ))}
            </View>
          </Tappable>
        )
      })}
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

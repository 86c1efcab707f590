import { formatDay } from '@coach/engine/calendar'
import { isOffered } from '@coach/engine/records'
import type { Day } from '@coach/engine/records'
import moment from 'moment'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { DateData } from 'react-native-calendars'
import type { BasicDayProps } from 'react-native-calendars/src/calendar/day/basic'
// The library's WeekCalendar is this row in a pager of fixed height, which keeps eleven weeks mounted.
import Week from 'react-native-calendars/src/expandableCalendar/week'
import { useAthlete, useToday } from '../store/hooks'
import { colors, radius, space, ZONE_COLORS } from '../theme'
import { isOnOffer, optionalLast } from './sessionWords'
import { Tappable } from './Tappable'
import { Body, Caption } from './Text'
import { useIsNarrow } from './useIsNarrow'

interface Props {
  days: Day[]
  selected: Day
  onSelect: (day: Day) => void
}

const MOST_DOTS = 3

type DayProps = Omit<BasicDayProps, 'date'> & { date?: DateData }

function StripDay({ date, marking = {}, onPress }: DayProps) {
  if (!date) return null
  const { selected, today, dots = [], accessibilityLabel } = marking
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <Caption bold={today} tone={today ? 'green' : 'muted'} maxFontSizeMultiplier={1.3}>
        {formatDay(date.dateString).slice(0, 3)}
      </Caption>
      <View style={[styles.circle, today && styles.today, selected && styles.selected]}>
        <Body bold maxFontSizeMultiplier={1.3}>
          {date.day}
        </Body>
      </View>
      <View style={styles.dots}>
        {dots.slice(0, MOST_DOTS).map(({ color }, index) => (
          <View key={index} style={[styles.dot, color ? { backgroundColor: color } : styles.hollow]} />
        ))}
      </View>
    </Tappable>
  )
}

export function DayStrip({ days, selected, onSelect }: Props): ReactElement {
  const { sessions } = useAthlete()
  const today = useToday()
  const isNarrow = useIsNarrow()
  const markingOf = (day: Day) => {
    const offered = optionalLast(sessions.filter((session) => session.date === day && isOffered(session)))
    const planned = offered.filter(({ isOptional }) => !isOptional)
    const optional = offered.length > planned.length ? `, ${offered.length - planned.length} optional` : ''
    const count = planned.length === 1 ? '1 session' : `${planned.length || 'no'} sessions`
    return {
      selected: day === selected,
      today: day === today,
      dots: offered.map((session) => ({ color: isOnOffer(session) ? '' : ZONE_COLORS[session.zone] })),
      accessibilityLabel: `${formatDay(day)}${day === today ? ', today' : ''}, ${count}${optional}`,
    }
  }
  return (
    <View role="radiogroup" aria-label="Day" style={isNarrow ? styles.edgeToEdge : styles.strip}>
      <Week
        current={days[0]}
        firstDay={moment(days[0]).day()}
        markedDates={Object.fromEntries(days.map((day) => [day, markingOf(day)]))}
        dayComponent={StripDay}
        onDayPress={({ dateString }) => onSelect(dateString)}
        style={styles.week}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.green,
  },
  edgeToEdge: {
    margin: -space.lg,
    marginBottom: 0,
    borderBottomWidth: 1,
    borderColor: colors.green,
  },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch', alignItems: 'center', gap: 3, paddingVertical: space.sm },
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
  hollow: { borderWidth: 1, borderColor: colors.muted },
})

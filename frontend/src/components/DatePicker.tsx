import { WEEKDAY_NAMES } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import moment from 'moment'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Calendar } from 'react-native-calendars'
import { colors, radius, space, TOUCH_SIZE } from '../theme'
import { Button } from './Button'
import { IconButton } from './IconButton'
import { Row } from './Layout'
import { MonthGrid } from './MonthGrid'
import { pressedState } from './access'
import { Tappable } from './Tappable'
import { Body, Caption } from './Text'
import { TightText } from './TightText'

interface Props {
  value: Day | null
  today: Day
  min?: Day
  max?: Day
  onChoose: (day: Day) => void
}

const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`

function WeekdayNames() {
  return (
    <Row aria-hidden gap={0}>
      {Object.values(WEEKDAY_NAMES).map((name) => (
        <Caption key={name} style={styles.weekday}>
          {name.slice(0, 2)}
        </Caption>
      ))}
    </Row>
  )
}

/** A month's days, and behind the month's name a whole year, so a race next autumn is three taps away. */
export function DatePicker({
  value,
  today,
  min = '1970-01-01',
  max = '2199-12-31',
  onChoose,
}: Props): ReactElement {
  const clamp = (day: Day) => firstOfMonth(day < min ? min : day > max ? max : day)
  const [month, setMonth] = useState(clamp(value ?? today))
  const [unit, setUnit] = useState<'month' | 'year'>('month')
  const shifted = (count: number) => clamp(moment(month).add(count, unit).format('YYYY-MM-DD'))
  const arrow = (count: 1 | -1) => (
    <IconButton
      repeats
      icon={count < 0 ? 'chevron-left' : 'chevron-right'}
      label={`${count < 0 ? 'Previous' : 'Next'} ${unit}`}
      disabled={moment(shifted(count)).isSame(month, unit)}
      onPress={() => setMonth(shifted(count))}
    />
  )
  const title = moment(month).format(unit === 'month' ? 'MMMM YYYY' : 'YYYY')

  const renderDay = ({ date }: { date?: { dateString: Day; day: number } }) => {
    if (!date) return null
    const day = date.dateString
    const isOut = day < min || day > max
    return (
      <Tappable
        aria-label={moment(day).format('dddd D MMMM YYYY')}
        {...pressedState(day === value)}
        disabled={isOut}
        onPress={() => onChoose(day)}
        style={[
          styles.day,
          day === today && styles.today,
          day === value && styles.chosen,
          isOut && styles.out,
        ]}
      >
        <Body bold={day === value}>{date.day}</Body>
      </Tappable>
    )
  }

  return (
    <TightText>
      <View style={styles.picker}>
        <Row spread>
          {arrow(-1)}
          <Button
            kind="quiet"
            icon={unit === 'month' ? 'menu-down' : 'menu-up'}
            title={title}
            label={`${title}, choose a month`}
            onPress={() => setUnit(unit === 'month' ? 'year' : 'month')}
          />
          {arrow(1)}
        </Row>
        {unit === 'month' ? (
          <Calendar
            key={month}
            initialDate={month}
            firstDay={1}
            hideExtraDays
            customHeader={WeekdayNames}
            dayComponent={renderDay}
            theme={{ weekVerticalMargin: 1 }}
            style={styles.calendar}
          />
        ) : (
          <MonthGrid
            month={month}
            isInRange={(first) => clamp(first) === first}
            onChoose={(first) => {
              setMonth(first)
              setUnit('month')
            }}
          />
        )}
      </View>
    </TightText>
  )
}

const styles = StyleSheet.create({
  // As tall as a six-week month, so the arrows stay under the thumb from month to month.
  picker: { minHeight: 352, gap: space.xs, marginHorizontal: -space.sm },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: space.xs },
  day: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1, borderColor: colors.green },
  chosen: { borderWidth: 0, backgroundColor: colors.orange },
  out: { opacity: 0.3 },
})

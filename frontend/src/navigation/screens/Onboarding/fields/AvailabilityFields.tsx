import { WEEKDAY_NAMES } from '@coach/engine/calendar'
import { totalMinutes, WEEKDAYS } from '@coach/engine/records'
import type { Weekday } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Body, Checkbox, Grow, Labelled, Notice, Row, Select, Stack, Stepper } from '../../../../components'
import { TightText } from '../../../../components/TightText'
import { space } from '../../../../theme'
import { minuteOptions, suggestedMinutes, withHours } from './availability'
import type { WeeklyTime } from './availability'

interface Props extends WeeklyTime {
  onChange: (time: WeeklyTime) => void
  error?: string | null
  /** Goes under the hours. */
  children?: ReactNode
}

export function AvailabilityFields({
  weeklyHours,
  availability,
  onChange,
  error,
  children,
}: Props): ReactElement {
  const total = totalMinutes(availability)
  const setDay = (day: Weekday, minutes: number) =>
    onChange({ weeklyHours, availability: { ...availability, [day]: minutes } })
  return (
    <Stack gap={space.lg}>
      <Stepper
        label="Weekly hours"
        value={weeklyHours}
        min={3}
        max={20}
        format={(hours) => `${hours} h`}
        onChange={(hours) => onChange(withHours({ weeklyHours, availability }, hours))}
        hint="From 3 to 20. No week is planned larger."
      />
      {children}
      {total > 0 && total < weeklyHours * 60 && (
        <Notice kind="warning">
          {`Your days add up to ${formatMinutes(total)}, less than your ${weeklyHours} hours. The plan will keep to the days.`}
        </Notice>
      )}
      <Labelled
        label="Most time on each day"
        error={error}
        hint="These are limits, not targets. The plan keeps a rest day."
      >
        <TightText columns>
          {WEEKDAYS.map((day) => {
            const minutes = availability[day] ?? 0
            return (
              <Row key={day} style={styles.day}>
                <Grow>
                  <Checkbox
                    label={WEEKDAY_NAMES[day]}
                    value={minutes > 0}
                    onChange={(isOn) => setDay(day, isOn ? suggestedMinutes(weeklyHours, day) : 0)}
                  />
                </Grow>
                <View style={styles.minutes}>
                  {minutes > 0 ? (
                    <Select
                      label={`Time on ${WEEKDAY_NAMES[day]}`}
                      hideLabel
                      options={minuteOptions(minutes).map((value) => ({
                        value,
                        label: formatMinutes(value),
                      }))}
                      value={minutes}
                      onChange={(value) => setDay(day, value)}
                    />
                  ) : (
                    <Body tone="muted" style={styles.none}>
                      No training
                    </Body>
                  )}
                </View>
              </Row>
            )
          })}
        </TightText>
      </Labelled>
    </Stack>
  )
}

const styles = StyleSheet.create({
  day: { minHeight: 48 },
  minutes: { width: '52%' },
  none: { paddingLeft: space.md },
})

import { formatDate } from '@coach/engine/calendar'
import { DISTANCE_NAMES } from '@coach/engine/records'
import type { PlanWeek } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Caption, Grow, Card, Row } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { colors, radius, space } from '../../../theme'
import { waveName } from './weekFacts'

export function Waves({ weeks }: { weeks: PlanWeek[] }): ReactElement {
  const { goal } = useAthlete()
  const largest = Math.max(1, ...weeks.map(({ plannedMinutes }) => plannedMinutes))
  return (
    <Card title="Off-season waves">
      <Caption>{`Two weeks build and one is easy. Your distance stays: ${DISTANCE_NAMES[goal.distance]}.`}</Caption>
      <View role="list" aria-label="Off-season waves" style={styles.list}>
        {weeks.map((week) => (
          <View key={week.id} role="listitem" accessible style={styles.week}>
            <Row>
              <Caption bold tone="plain">
                {waveName(week)}
              </Caption>
              <Grow>
                <Caption>{formatDate(week.weekStart)}</Caption>
              </Grow>
              <Caption>{formatMinutes(week.plannedMinutes)}</Caption>
            </Row>
            <View
              style={[
                styles.bar,
                { width: `${(100 * week.plannedMinutes) / largest}%` },
                week.isDeload && styles.easy,
              ]}
            />
          </View>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  week: { gap: 2 },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.brightGreen },
  easy: { backgroundColor: colors.orange },
})

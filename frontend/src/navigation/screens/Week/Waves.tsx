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
          <Row key={week.id} role="listitem" accessible>
            <Caption style={styles.date}>{formatDate(week.weekStart)}</Caption>
            <Caption bold tone="plain" style={styles.name}>
              {waveName(week)}
            </Caption>
            <Grow>
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * week.plannedMinutes) / largest}%` },
                  week.isDeload && styles.easy,
                ]}
              />
            </Grow>
            <Caption style={styles.size}>{formatMinutes(week.plannedMinutes)}</Caption>
          </Row>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  date: { minWidth: 46 },
  name: { minWidth: 62 },
  size: { minWidth: 76, textAlign: 'right', fontVariant: ['tabular-nums'] },
  bar: { height: 10, borderRadius: radius.pill, backgroundColor: colors.brightGreen },
  easy: { backgroundColor: colors.orange },
})

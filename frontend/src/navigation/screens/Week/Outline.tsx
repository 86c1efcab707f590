import { formatDate } from '@coach/engine/calendar'
import { PHASE_NAMES } from '@coach/engine/records'
import type { Day, PlanWeek } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Caption, ListRow, Card, Stack } from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { PHASE_COLORS, radius, space } from '../../../theme'
import { longLines, stretchesOf, withLongSessions } from './weekFacts'

interface Props {
  weeks: PlanWeek[]
  onShow: (monday: Day) => void
}

export function Outline({ weeks, onShow }: Props): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const [showsWeeks, setShowsWeeks] = useState(false)
  const outline = withLongSessions(state, today, weeks)
  const rows = showsWeeks
    ? outline.map((week) => ({
        ...week,
        weeks: [week],
        title: `Week of ${formatDate(week.weekStart)}`,
        size: `${PHASE_NAMES[week.phase]}${week.isDeload ? ', deload' : ''} · ${formatMinutes(week.plannedMinutes)}`,
      }))
    : stretchesOf(outline).map((stretch) => ({
        ...stretch,
        title: PHASE_NAMES[stretch.phase],
        size: `${stretch.weeks.length === 1 ? '1 week' : `${stretch.weeks.length} weeks`} from ${formatDate(stretch.weekStart)}`,
      }))
  const largest = Math.max(1, ...weeks.map(({ plannedMinutes }) => plannedMinutes))
  const isRaceLargest = weeks.some(
    ({ phase, plannedMinutes }) => phase === 'race' && plannedMinutes === largest,
  )
  const top = `${formatMinutes(largest)}${isRaceLargest ? ' with the race' : ''}`
  const hasDeloads = weeks.some(({ isDeload }) => isDeload)
  return (
    <Card flush title="Outline to race day">
      <Stack gap={space.sm} style={styles.chart}>
        <View
          accessible
          role="img"
          aria-label={`Training time in each of ${weeks.length} weeks, up to ${top}`}
          style={[styles.bars, { gap: weeks.length > 40 ? 1 : 3 }]}
        >
          {weeks.map(({ id, phase, isDeload, plannedMinutes }) => (
            <View
              key={id}
              style={[
                styles.bar,
                { height: `${(100 * plannedMinutes) / largest}%`, backgroundColor: PHASE_COLORS[phase] },
                isDeload && styles.deload,
              ]}
            />
          ))}
        </View>
        <Caption>{`One bar a week, up to ${top}.${hasDeloads ? ' Pale bars are lighter weeks for recovery.' : ''}`}</Caption>
      </Stack>
      {rows.map(({ phase, weekStart, weeks: held, title, size }) => (
        <ListRow
          key={weekStart}
          left={<View style={[styles.dot, { backgroundColor: PHASE_COLORS[phase] }]} />}
          title={title}
          detail={[size, ...longLines(held, state.profile)].join('\n')}
          onPress={() => onShow(weekStart)}
        />
      ))}
      <Button
        kind="quiet"
        title={showsWeeks ? 'Show phases' : 'Show every week'}
        onPress={() => setShowsWeeks(!showsWeeks)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  bars: { height: 88, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, minHeight: 2, maxWidth: 40, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  deload: { opacity: 0.4 },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
})

import { addDays, formatDate, mondayOf } from '@coach/engine/calendar'
import { doneMinutes, durationOf, weekReason } from '@coach/engine/planning'
import { countsAsPlanned, isOffered, PHASE_NAMES } from '@coach/engine/records'
import type { Day, PlannedSession, PlanWeek } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  Button,
  Caption,
  Figure,
  Grow,
  Heading,
  IconButton,
  Card,
  ProgressBar,
  Row,
  Tag,
  Title,
  useAnnouncement,
} from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { space } from '../../../theme'
import { distanceLine, waveName, weekName } from './weekFacts'

interface Props {
  first: Day
  days: Day[]
  week: PlanWeek | undefined
  sessions: PlannedSession[]
  onShow: (monday: Day) => void
}

export function WeekSummary({ first, days, week, sessions, onShow }: Props): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const monday = mondayOf(first)
  const earlier = state.weeks.filter(({ weekStart }) => weekStart < monday).at(-1)
  const later = state.weeks.find(({ weekStart }) => weekStart > monday)
  const planned = durationOf(sessions.filter(countsAsPlanned))
  const optional = durationOf(sessions.filter(isOffered)) - planned
  const distance = distanceLine(sessions, state.profile)
  const done = doneMinutes(state, days)
  const isOffSeason = week?.phase === 'offseason'
  const name = first === monday ? weekName(first, today) : 'Your first seven days'
  const dates = `${formatDate(first)} – ${formatDate(addDays(first, 6))}`
  const announced = useAnnouncement(`${name}, ${dates}`, 'value')
  return (
    <Card>
      <Row gap={0} style={styles.pager}>
        <IconButton
          repeats
          icon="chevron-left"
          label="Earlier week"
          disabled={!earlier}
          onPress={() => earlier && onShow(earlier.weekStart)}
        />
        <Grow {...announced} style={styles.centred}>
          <Heading>{name}</Heading>
          <Caption>{dates}</Caption>
        </Grow>
        <IconButton
          repeats
          icon="chevron-right"
          label="Later week"
          disabled={!later}
          onPress={() => later && onShow(later.weekStart)}
        />
      </Row>
      <Row wrap spread style={styles.totals}>
        <View>
          <Caption>{week?.isOutline ? 'Forecast' : 'Planned'}</Caption>
          <Figure testID="planned-total">{formatMinutes(planned)}</Figure>
        </View>
        {first <= today && (
          <View style={styles.done}>
            <Caption>Done</Caption>
            <Title role="none" aria-level={undefined} testID="done-total" tone="green">
              {formatMinutes(done)}
            </Title>
          </View>
        )}
      </Row>
      {first <= today && <ProgressBar label="Done against planned" value={done / Math.max(1, planned)} />}
      {distance && <Caption>{distance}</Caption>}
      {optional > 0 && (
        <Caption>{`Plus ${formatMinutes(optional)} optional. It is never missed, but the weeks ahead grow only from what you do.`}</Caption>
      )}
      {week && (
        <>
          <Row wrap>
            <Tag kind="success" label={PHASE_NAMES[week.phase]} />
            {isOffSeason && (
              <Tag kind={week.isDeload ? 'warning' : 'neutral'} label={`${waveName(week)} week`} />
            )}
            {!isOffSeason && week.isDeload && <Tag kind="warning" label="Deload week" />}
          </Row>
          <Caption>{weekReason(week.isOutline ? { sessions } : state, week)}</Caption>
        </>
      )}
      {monday !== mondayOf(today) && (
        <Button
          kind="quiet"
          icon="arrow-u-left-top"
          title="Back to this week"
          onPress={() => onShow(mondayOf(today))}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  pager: { margin: -space.sm, marginBottom: 0 },
  centred: { alignItems: 'center' },
  totals: { alignItems: 'flex-end' },
  done: { alignItems: 'flex-end', paddingBottom: 2 },
})

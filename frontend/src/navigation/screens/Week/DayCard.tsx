import { formatDay } from '@coach/engine/calendar'
import { availableMinutes, doneMinutes, durationOf } from '@coach/engine/planning'
import { countsAsPlanned } from '@coach/engine/records'
import type { Day, PlannedSession } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Caption, Heading, IconButton, optionalLast, Row, SessionRow, Tag } from '../../../components'
import type { HeldMove } from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { colors, radius, shadow, space, TOUCH_SIZE } from '../../../theme'
import { ExtraActivities } from './ExtraActivities'
import { MovableSession } from './MovableSession'
import type { DayDrag } from './useDayDrag'
import { useDayMarks } from './useDayMarks'

interface Props {
  day: Day
  sessions: PlannedSession[]
  drag: DayDrag
  /** Whether the session being dragged may not land here. */
  isClosed: boolean
  onOptions: () => void
  onMove: (session: PlannedSession, held?: HeldMove) => void
  /** Opens a session that is only a forecast. */
  onRead: (session: PlannedSession) => void
}

export function DayCard({ day, sessions, drag, isClosed, onOptions, onMove, onRead }: Props): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const marks = useDayMarks()
  const { dragged, over, setDayView } = drag
  const [planned, done] = [durationOf(sessions.filter(countsAsPlanned)), doneMinutes(state, [day])]
  const isSource = dragged?.date === day
  const restText = availableMinutes(state.profile, day) === 0 ? 'No training' : 'Rest'
  const plannedText = planned > 0 ? formatMinutes(planned) : sessions.length === 0 && restText
  return (
    <View
      ref={(view) => setDayView(day, view)}
      collapsable={false}
      role="group"
      aria-label={formatDay(day)}
      style={[
        styles.card,
        isSource && styles.source,
        isClosed && styles.closed,
        over === day && !isClosed && !isSource && styles.target,
      ]}
    >
      <Row gap={0} style={styles.head}>
        <Row wrap style={styles.names}>
          <Heading aria-level={3}>{formatDay(day)}</Heading>
          {day === today && <Tag kind="success" label="Today" />}
          {marks.has('daysOff', day) && <Tag kind="warning" label="Day off" />}
          {marks.has('travelDays', day) && <Tag kind="warning" label="Travel" />}
        </Row>
        <Caption tone={done > 0 ? 'green' : 'muted'}>
          {done > 0 ? `${formatMinutes(done)} done` : plannedText}
        </Caption>
        {day >= today ? (
          <IconButton icon="dots-horizontal" label={`Options for ${formatDay(day)}`} onPress={onOptions} />
        ) : (
          <View style={styles.gap} />
        )}
      </Row>
      {optionalLast(sessions).map((session) =>
        !state.sessions.some(({ id }) => id === session.id) ? (
          <SessionRow key={session.id} session={session} onPress={() => onRead(session)} />
        ) : session.status === 'planned' && !session.isRace ? (
          <MovableSession key={session.id} session={session} drag={drag} onMenu={onMove} />
        ) : (
          <SessionRow key={session.id} session={session} />
        ),
      )}
      <ExtraActivities day={day} />
      {sessions.length > 0 && <View style={styles.foot} />}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { ...shadow, borderRadius: radius.card, backgroundColor: colors.card },
  source: { zIndex: 1 },
  closed: { opacity: 0.4 },
  target: { backgroundColor: colors.greenTint, boxShadow: `0 0 0 2px ${colors.green}` },
  head: { minHeight: TOUCH_SIZE, paddingLeft: space.lg, paddingRight: space.xs },
  names: { flex: 1, rowGap: 2, paddingVertical: space.xs },
  gap: { width: space.md },
  foot: { height: 6 },
})

import { formatDay } from '@coach/engine/calendar'
import { isFinished } from '@coach/engine/records'
import type { Day } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import {
  Button,
  Body,
  Caption,
  Card,
  isOnOffer,
  optionalLast,
  Row,
  SessionRow,
  Tag,
  WHY_OPTIONAL,
} from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'
import { space } from '../../../theme'
import { ExtraActivities } from '../Week/ExtraActivities'
import { useAddSession } from '../Week/useAddSession'
import { useDayMarks } from '../Week/useDayMarks'

export function DaySessions({ day }: { day: Day }): ReactElement {
  const today = useToday()
  const marks = useDayMarks()
  const addSession = useAddSession()
  const sessions = optionalLast(useAthlete().sessions.filter(({ date }) => date === day))
  const isOff = marks.has('daysOff', day)
  const isAllFinished = sessions.length > 0 && sessions.every(isFinished)
  const tag = isOff ? 'Day off' : marks.has('travelDays', day) && 'Travel'
  return (
    <Card
      flush
      title={day === today ? 'Today’s training' : formatDay(day)}
      action={tag && <Tag kind="warning" label={tag} />}
    >
      {sessions.every(isOnOffer) && (
        <Body tone="muted" style={styles.rest}>
          {sessions.length === 0
            ? 'Rest day. Recovery is part of the training.'
            : 'Rest day, unless you feel like more.'}
        </Body>
      )}
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {sessions.some(isOnOffer) && <Caption style={styles.rest}>{WHY_OPTIONAL}</Caption>}
      <ExtraActivities day={day} />
      <Row wrap spread style={styles.actions}>
        {day >= today && (isOff || !isAllFinished) && (
          <Button
            kind="outline"
            compact
            icon={isOff ? 'undo' : 'sleep'}
            title={isOff ? 'Undo day off' : 'Day off'}
            onPress={() => marks.set('daysOff', day, !isOff)}
          />
        )}
        {day >= today && !isOff && (
          <Button kind="quiet" compact icon="plus" title="Add session" onPress={() => addSession(day)} />
        )}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  rest: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  actions: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.xs, paddingBottom: space.md },
})

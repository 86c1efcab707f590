import type { Day, PlannedSession } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { ScrollView } from 'react-native'
import type { AnimatedRef } from 'react-native-reanimated'
import { Caption, MoveMenu, Stack, useRefusalOf } from '../../../components'
import type { HeldMove } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { space } from '../../../theme'
import { DayCard } from './DayCard'
import { DayOptions } from './DayOptions'
import { ForecastSheet } from './ForecastSheet'
import { useDayDrag } from './useDayDrag'

interface Props {
  days: Day[]
  scrollRef: AnimatedRef<ScrollView>
  sessions: PlannedSession[]
}

export function WeekDays({ days, sessions, scrollRef }: Props): ReactElement {
  const refusalOf = useRefusalOf()
  const [optionsDay, setOptionsDay] = useState<Day | null>(null)
  const [moving, setMoving] = useState<{ session: PlannedSession; held?: HeldMove } | null>(null)
  const [reading, setReading] = useState<PlannedSession | null>(null)
  const hasOpenSessions = useAthlete().sessions.some(
    ({ date, status }) => status === 'planned' && days.includes(date),
  )
  const drag = useDayDrag(scrollRef)
  const { dragged } = drag
  const closedDays = days.filter(
    (date) => dragged && date !== dragged.date && refusalOf('sessionMoved', { sessionId: dragged.id, date }),
  )
  const askMove = (session: PlannedSession, held?: HeldMove) => setMoving({ session, held })
  return (
    <Stack gap={space.sm} style={styles.aboveOtherCards}>
      {days.map((day) => (
        <DayCard
          key={day}
          day={day}
          drag={drag}
          isClosed={closedDays.includes(day)}
          sessions={sessions.filter(({ date }) => date === day)}
          onOptions={() => setOptionsDay(day)}
          onMove={askMove}
          onRead={setReading}
        />
      ))}
      {hasOpenSessions && (
        <Caption style={styles.hint}>
          Drag a session by its handle, or tap the handle to choose a day.
        </Caption>
      )}
      {optionsDay && <DayOptions day={optionsDay} onClose={() => setOptionsDay(null)} />}
      {moving && <MoveMenu {...moving} onClose={() => setMoving(null)} />}
      {reading && <ForecastSheet session={reading} onClose={() => setReading(null)} />}
    </Stack>
  )
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  aboveOtherCards: { zIndex: 1 },
})

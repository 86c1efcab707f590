import type { Day, PlannedSession } from '@coach/engine/records'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Caption, LongList, MoveMenu, Stack, useTrial } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { space } from '../../../theme'
import { DayCard } from './DayCard'
import { DayOptions } from './DayOptions'
import type { DayDrag } from './useDayDrag'

const DAYS_IN_SIGHT = 3

interface Props {
  days: Day[]
  drag: DayDrag
  isOutline: boolean
}

export function WeekDays({ days, drag, isOutline }: Props): ReactElement {
  const trial = useTrial()
  const [optionsDay, setOptionsDay] = useState<Day | null>(null)
  const [moving, setMoving] = useState<PlannedSession | null>(null)
  const hasOpenSessions = useAthlete().sessions.some(
    ({ date, status }) => status === 'planned' && days.includes(date),
  )
  const { dragged } = drag
  const closedDays = useMemo(
    () =>
      days.filter(
        (date) => dragged && date !== dragged.date && trial('sessionMoved', { sessionId: dragged.id, date }),
      ),
    [days, dragged, trial],
  )
  return (
    <Stack gap={space.sm} style={styles.aboveOtherCards}>
      <LongList key={days[0]} inSight={DAYS_IN_SIGHT}>
        {days.map((day) => (
          <DayCard
            key={day}
            day={day}
            drag={drag}
            isClosed={closedDays.includes(day)}
            isOutline={isOutline}
            onOptions={() => setOptionsDay(day)}
            onMove={setMoving}
          />
        ))}
      </LongList>
      {hasOpenSessions && (
        <Caption style={styles.hint}>
          Drag a session by its handle, or tap the handle to choose a day.
        </Caption>
      )}
      {optionsDay && <DayOptions day={optionsDay} onClose={() => setOptionsDay(null)} />}
      {moving && <MoveMenu visible session={moving} onClose={() => setMoving(null)} />}
    </Stack>
  )
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  aboveOtherCards: { zIndex: 1 },
})

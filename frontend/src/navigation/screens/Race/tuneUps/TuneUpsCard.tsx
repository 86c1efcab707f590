import { finishOf } from '@coach/engine/athlete'
import { formatDay } from '@coach/engine/calendar'
import { DISTANCE_NAMES, isTuneUp, raceDistanceOf } from '@coach/engine/records'
import type { Day, OnboardedState, PlannedSession } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Card, IconButton, ListRow, Row, useChange } from '../../../../components'
import { colors, space } from '../../../../theme'
import { AddTuneUp } from './AddTuneUp'

const STATUS_WORDS = {
  planned: '',
  done: 'Done',
  skipped: 'Skipped',
  removed: 'On a day off',
  paused: 'Paused',
}

function detailOf(state: OnboardedState, race: PlannedSession, today: Day): string {
  const finishSec = finishOf(state, race)
  const isDue = race.status === 'planned' && race.date < today
  const outcome = finishSec ? formatTime(finishSec) : isDue ? 'Add your result' : STATUS_WORDS[race.status]
  return [formatDay(race.date), DISTANCE_NAMES[raceDistanceOf(state, race)], outcome]
    .filter(Boolean)
    .join(' · ')
}

export function TuneUpsCard({ state, today }: { state: OnboardedState; today: Day }): ReactElement {
  const navigation = useNavigation()
  const change = useChange()
  return (
    <Card flush title="Tune-up races">
      {state.sessions.filter(isTuneUp).map((race) => (
        <Row key={race.id} gap={0} style={race.status !== 'done' && styles.row}>
          <ListRow
            icon="flag-outline"
            title={race.name}
            detail={detailOf(state, race, today)}
            right={race.status === 'done' ? undefined : false}
            onPress={() => navigation.navigate('Session', { sessionId: race.id })}
            style={styles.grow}
          />
          {race.status !== 'done' && (
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${race.name}`}
              color={colors.red}
              onPress={() => change('tuneUpRemoved', { sessionId: race.id }, 'Tune-up removed')}
            />
          )}
        </Row>
      ))}
      <AddTuneUp state={state} today={today} />
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs },
  grow: { flex: 1 },
})

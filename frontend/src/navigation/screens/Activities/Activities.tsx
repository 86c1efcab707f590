import type { Activity } from '@coach/engine/records'
import { corrected } from '@coach/engine/writes'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { Button, EmptyState, Notice, Screen, Stack, useToast } from '../../../components'
import { LIST_WINDOW } from '../../../components/listWindow'
import { useAthlete, useToday } from '../../../store/hooks'
import { space } from '../../../theme'
import { ActivityRow } from './ActivityRow'
import { DeleteActivity } from './DeleteActivity'
import { ImportCard } from './ImportCard'
import { LogWorkout } from './LogWorkout'
import { useOlderActivities } from './useOlderActivities'

export function Activities(): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const older = useOlderActivities()
  const toast = useToast()
  const [deleting, setDeleting] = useState<Activity | null>(null)
  const activities = [...[...state.activities].reverse(), ...older.activities]
  const analyses = new Map(
    [...state.analyses, ...older.analyses].map((analysis) => [analysis.activityId, analysis]),
  )

  function onDeleted(activity: Activity) {
    older.replace(activity, null)
    setDeleting(null)
    toast('Activity deleted')
  }

  let footer: ReactElement | null = null
  if (older.error) {
    footer = (
      <Notice
        kind="warning"
        title="Older activities could not be loaded"
        action={{ title: 'Try again', onPress: older.loadMore }}
      >
        {older.error}
      </Notice>
    )
  } else if (older.next) {
    footer = (
      <Button kind="quiet" title="Show older activities" busy={older.isLoading} onPress={older.loadMore} />
    )
  } else if (activities.length === 0) {
    const message =
      'Import a file from your watch, log a workout or mark a session done, and its analysis appears here.'
    footer = <EmptyState icon="history" title="No activities yet" message={message} />
  }

  return (
    <Screen scroll={false} padded={false}>
      <FlatList
        data={activities}
        {...LIST_WINDOW}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack>
            <LogWorkout day={today} onLogged={older.reloadFrom} />
            <ImportCard onImported={older.reload} />
          </Stack>
        }
        ListFooterComponent={footer}
        renderItem={({ item, index }) => (
          <ActivityRow
            activity={item}
            analysis={analyses.get(item.id)}
            display={state.profile}
            isNewest={index === 0}
            pastSessions={older.sessions}
            onCorrected={(changes) => older.replace(item, corrected(item, changes))}
            onDelete={() => setDeleting(item)}
          />
        )}
      />
      {deleting && (
        <DeleteActivity
          activity={deleting}
          onDeleted={() => onDeleted(deleting)}
          onCancel={() => setDeleting(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { padding: space.lg, gap: space.md },
})

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSyncStatus } from '../store/hooks'
import { colors, column, space } from '../theme'
import { useAnnouncement } from './announce'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Grow, Row } from './Layout'
import { Caption } from './Text'

export function SyncLine(): ReactElement {
  const { waiting, isOffline, problems, dismissProblem } = useSyncStatus()
  const changes = waiting === 1 ? '1 change waiting' : `${waiting} changes waiting`
  const status = [isOffline && 'Offline', waiting > 0 && changes].filter(Boolean).join(' · ')
  // One at a time, so that a long offline spell can't bury the screen.
  const [problem] = problems
  const announcedStatus = useAnnouncement(status, 'value')
  const announcedProblem = useAnnouncement(problem?.message, 'error')
  return (
    <>
      {status ? (
        <Row {...announcedStatus} style={styles.quiet}>
          <Icon name={isOffline ? 'cloud-off-outline' : 'cloud-upload-outline'} size={16} />
          <Caption>{status}</Caption>
        </Row>
      ) : null}
      {problem && (
        <View {...announcedProblem} style={styles.problem}>
          <Row style={styles.problemRow}>
            <Icon name="alert-circle-outline" color={colors.red} />
            <Grow>
              <Caption tone="plain">{problem.message}</Caption>
            </Grow>
            <IconButton
              icon="close"
              label="Dismiss"
              color={colors.muted}
              onPress={() => dismissProblem(problem.id)}
            />
          </Row>
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  quiet: { justifyContent: 'center', paddingVertical: space.xs, backgroundColor: colors.orangeTint },
  problem: { backgroundColor: colors.redTint },
  problemRow: { ...column, paddingLeft: space.lg, paddingVertical: space.xs },
})

import { ACTIVITY_NAMES, formatActivityDistance } from '@coach/engine/athlete'
import { formatDay } from '@coach/engine/calendar'
import type { Activity, Analysis, Correction, PastSession } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { Display } from '@coach/engine/workout'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Icon, ListRow, Card, SportIcon, Stack } from '../../../components'
import { AnalysisText } from '../../../components/AnalysisText'
import { colors, space } from '../../../theme'
import { ActivityActions } from './ActivityActions'

interface Props {
  activity: Activity
  analysis: Analysis | undefined
  display: Display
  /** The newest activity is open without a tap, like any that needs a look. */
  isNewest: boolean
  pastSessions: PastSession[]
  onCorrected: (changes: Correction) => void
  onDelete: () => void
}

export function ActivityRow({
  activity,
  analysis,
  display,
  isNewest,
  onDelete,
  ...editing
}: Props): ReactElement {
  const { sport, date, durationSec, isFlagged, isSportUnknown, forecastMove } = activity
  const [chosen, setOpen] = useState<boolean | null>(null)
  const isOpen = chosen ?? Boolean(isNewest || isSportUnknown || forecastMove)
  const facts = [
    formatMinutes(durationSec / 60),
    formatActivityDistance(activity, display),
    isFlagged && 'not counted',
  ]
  return (
    <Card flush>
      <ListRow
        title={`${ACTIVITY_NAMES[sport]}, ${formatDay(date)} ${date.slice(0, 4)}`}
        detail={facts.filter(Boolean).join(' · ')}
        left={<SportIcon sport={sport} muted={isFlagged} />}
        right={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.border} />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Stack style={styles.analysis}>
          {analysis && <AnalysisText analysis={analysis} />}
          <ActivityActions activity={activity} {...editing}>
            <Button
              kind="destructive"
              compact
              title="Delete activity"
              icon="trash-can-outline"
              onPress={onDelete}
            />
          </ActivityActions>
        </Stack>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  analysis: { padding: space.lg, paddingTop: space.xs },
})

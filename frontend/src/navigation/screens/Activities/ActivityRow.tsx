import { ACTIVITY_NAMES, formatActivityDistance } from '@coach/engine/athlete'
import { formatDay } from '@coach/engine/calendar'
import type { Activity, Analysis } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { Display } from '@coach/engine/workout'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Icon, ListRow, Card, SportIcon, Stack } from '../../../components'
import { AnalysisText } from '../../../components/AnalysisText'
import { colors, space } from '../../../theme'

interface Props {
  activity: Activity
  analysis: Analysis | undefined
  display: Display
  /** The newest activity shows its analysis without a tap. */
  isNewest: boolean
  onDelete: () => void
}

export function ActivityRow({ activity, analysis, display, isNewest, onDelete }: Props): ReactElement {
  const { sport, date, durationSec, isFlagged } = activity
  const [chosen, setOpen] = useState<boolean | null>(null)
  const isOpen = chosen ?? isNewest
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
          <Button
            kind="destructive"
            compact
            title="Delete activity"
            icon="trash-can-outline"
            onPress={onDelete}
          />
        </Stack>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  analysis: { padding: space.lg, paddingTop: space.xs },
})

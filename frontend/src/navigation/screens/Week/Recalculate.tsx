import { planChanges } from '@coach/engine/planning'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { bulleted, Button, Caption, Notice, Stack, useChange } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { space } from '../../../theme'

export function Recalculate(): ReactElement {
  const change = useChange()
  const lastChangeId = useAthlete().undoable.at(-1)?.id
  const [report, setReport] = useState<{ changeId?: string; lines: string[] } | null>(null)
  const recalculate = () =>
    change('weekRecalculated', {}, (before, after) => {
      const lines = planChanges(before, after)
      setReport(lines.length > 0 ? { changeId: after.undoable.at(-1)?.id, lines } : null)
      if (lines.length === 0) return 'Your week is up to date. No session changed.'
      return `Recalculated, with ${lines.length === 1 ? '1 change' : `${lines.length} changes`}`
    })
  return (
    <Stack gap={space.xs}>
      {report && report.changeId === lastChangeId && (
        <Notice title="What changed">{bulleted(report.lines)}</Notice>
      )}
      <Button kind="outline" icon="refresh" title="Recalculate" onPress={recalculate} />
      <Caption style={styles.note}>
        Plans the open sessions again around what you moved, swapped or added. In a clash, the lesser session
        gives way.
      </Caption>
    </Stack>
  )
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
})

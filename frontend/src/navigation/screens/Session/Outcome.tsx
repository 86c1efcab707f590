import type { PlannedSession } from '@coach/engine/records'

import type { ReactElement } from 'react'
import { Body, Caption, Panel, Stack, Tag } from '../../../components'
import { useAthlete } from '../../../store/hooks'

/** What the athlete did, and the coach's analysis of it. */
export function Outcome({ session }: { session: PlannedSession }): ReactElement {
  const { activities, analyses } = useAthlete()
  const activity = activities.find(({ matchedSessionId }) => matchedSessionId === session.id)
  const analysis = analyses.find(({ activityId }) => activityId === activity?.id)
  return (
    <Panel title="How it went" action={<Tag kind="success" label="Done" />}>
      {analysis && (
        <>
          <Body>{analysis.text}</Body>
          <Stack gap={2}>
            <Caption bold>What worked</Caption>
            <Body>{analysis.worked}</Body>
          </Stack>
          <Stack gap={2}>
            <Caption bold>What to change</Caption>
            <Body>{analysis.change}</Body>
          </Stack>
        </>
      )}
    </Panel>
  )
}

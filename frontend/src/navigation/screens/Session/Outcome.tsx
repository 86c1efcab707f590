import type { PlannedSession } from '@coach/engine/records'
import { formatDistance, formatMinutes } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Body, Caption, Panel, Stack, Tag } from '../../../components'
import { useAthlete } from '../../../store/hooks'

/** What the athlete did, and the coach's analysis of it. */
export function Outcome({ session }: { session: PlannedSession }): ReactElement {
  const { activities, analyses, profile } = useAthlete()
  const activity = activities.find(({ matchedSessionId }) => matchedSessionId === session.id)
  const analysis = analyses.find(({ activityId }) => activityId === activity?.id)
  const facts = activity && [
    formatMinutes(activity.durationSec / 60),
    activity.distanceM && formatDistance(activity.distanceM, profile.units),
    activity.rpe && `effort ${activity.rpe} of 10`,
  ]
  return (
    <Panel title="How it went" action={<Tag kind="success" label="Done" />}>
      {facts && <Body bold>{facts.filter(Boolean).join(' · ')}</Body>}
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

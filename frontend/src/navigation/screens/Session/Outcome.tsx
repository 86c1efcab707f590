import { activitiesOf, activityOf } from '@coach/engine/records'
import type { PlannedSession } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Card, Tag } from '../../../components'
import { AnalysisText } from '../../../components/AnalysisText'
import { useAthlete } from '../../../store/hooks'
import { ActivityActions } from '../Activities/ActivityActions'

/** What the athlete did, and the coach's analysis of it. */
export function Outcome({ session }: { session: PlannedSession }): ReactElement {
  const state = useAthlete()
  const activity = activityOf(state, session)
  const parts = activitiesOf(state, session)
  const analysis = state.analyses.find(({ activityId }) => activityId === activity?.id)
  return (
    <Card title="How it went" action={<Tag kind="success" label="Done" />}>
      {analysis && <AnalysisText analysis={analysis} />}
      {parts.map((part, index) => (
        <ActivityActions
          key={part.id}
          activity={part}
          editTitle={parts.length > 1 ? `Edit part ${index + 1}` : 'Edit'}
        />
      ))}
    </Card>
  )
}

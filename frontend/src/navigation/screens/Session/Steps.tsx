import { FIXED_FAMILY } from '@coach/engine/records'
import type { PlannedSession, SessionTemplate } from '@coach/engine/records'
import { fitNoteOf, sessionSteps } from '@coach/engine/workout'
import type { ReactElement } from 'react'
import { Caption, Card } from '../../../components'
import { ProfileBars } from '../../../components/ProfileBars'
import { StepList } from '../../../components/StepList'
import { TargetNotes } from '../../../components/TargetNotes'
import { useAthlete } from '../../../store/hooks'

interface Props {
  session: PlannedSession
  template: SessionTemplate | undefined
}

export function Steps({ session, template }: Props): ReactElement {
  const state = useAthlete()
  const steps = sessionSteps(state, session)
  const open = session.status === 'planned' ? template : undefined
  const fitNote = open && fitNoteOf(state, session, open)
  return (
    <Card title="Steps">
      <ProfileBars steps={steps} sport={session.sport} />
      {template?.family === FIXED_FAMILY && (
        <Caption>Follow your own workout. These steps only stand for its length and effort.</Caption>
      )}
      {fitNote && <Caption>{fitNote}</Caption>}
      <StepList steps={steps} sport={session.sport} />
      {open && <TargetNotes template={open} />}
    </Card>
  )
}

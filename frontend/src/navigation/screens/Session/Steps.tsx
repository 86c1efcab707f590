import type { PlannedSession, SessionTemplate } from '@coach/engine/records'
import { clampNoteOf, fitNoteOf, goesByEffort, sessionSteps } from '@coach/engine/workout'
import { useMemo } from 'react'
import type { ReactElement } from 'react'
import { Caption, Notice, Panel } from '../../../components'
import { ProfileBars } from '../../../components/ProfileBars'
import { StepList } from '../../../components/StepList'
import { useAthlete } from '../../../store/hooks'

interface Props {
  session: PlannedSession
  template: SessionTemplate | undefined
}

export function Steps({ session, template }: Props): ReactElement {
  const state = useAthlete()
  const steps = useMemo(() => sessionSteps(state, session), [state, session])
  const open = session.status === 'planned' ? template : undefined
  const clampNote = open && clampNoteOf(state, open)
  const fitNote = open && fitNoteOf(state, session, open)
  return (
    <Panel title="Steps">
      <ProfileBars steps={steps} sport={session.sport} />
      {fitNote && <Caption>{fitNote}</Caption>}
      <StepList steps={steps} sport={session.sport} />
      {clampNote && <Notice title="Goal pace is held back">{clampNote}</Notice>}
      {open && goesByEffort(state.profile, session.sport) && (
        <Caption>
          These steps go by effort until a test, or a threshold entered in Settings, gives you ranges.
        </Caption>
      )}
    </Panel>
  )
}

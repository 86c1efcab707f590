import { formatDay } from '@coach/engine/calendar'
import type { PlannedSession } from '@coach/engine/records'
import { sessionSteps } from '@coach/engine/workout'
import type { ReactElement } from 'react'
import { Body, Caption, Sheet } from '../../../components'
import { ProfileBars } from '../../../components/ProfileBars'
import { StepList } from '../../../components/StepList'
import { useAthlete } from '../../../store/hooks'
import { sessionLine } from '../Session/sessionLine'

interface Props {
  session: PlannedSession
  onClose: () => void
}

/** A session of a later week, which can be read and not yet changed. */
export function ForecastSheet({ session, onClose }: Props): ReactElement {
  const state = useAthlete()
  const steps = sessionSteps(state, session)
  return (
    <Sheet visible title={session.name} onClose={onClose}>
      <Body bold>{`${formatDay(session.date)} · ${sessionLine(state, session)}`}</Body>
      <Body>{session.why}</Body>
      <ProfileBars steps={steps} sport={session.sport} />
      <StepList steps={steps} sport={session.sport} />
      <Caption>A forecast, from your fitness today.</Caption>
    </Sheet>
  )
}

import { limitsBrokenBy } from '@coach/engine/advice'
import { EQUIPMENT_NAMES } from '@coach/engine/records'
import type { PlannedSession, SessionTemplate } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { fittedName, minutesRange, templateSteps } from '@coach/engine/workout'
import { useState } from 'react'
import type { ReactElement } from 'react'
import {
  Button,
  Body,
  Caption,
  LimitWarnings,
  Notice,
  Sheet,
  useChange,
  useRefusalOf,
} from '../../../components'
import { FitControl } from '../../../components/FitControl'
import { ProfileBars } from '../../../components/ProfileBars'
import { StepList } from '../../../components/StepList'
import { useAthlete, useClock } from '../../../store/hooks'

export interface Choice {
  template: SessionTemplate
  minutes: number
  isUnreadable?: boolean
}

interface Props {
  session: PlannedSession
  first: Choice
  onClose: () => void
  onSwapped: () => void
}

/** Shows a session at a length of the athlete's choosing, and puts it in the place of `session`. */
export function SwapSheet({ session, first, onClose, onSwapped }: Props): ReactElement {
  const state = useAthlete()
  const clock = useClock()
  const refusalOf = useRefusalOf()
  const change = useChange()
  const [{ template, minutes, isUnreadable }, setChoice] = useState(first)

  const sessionId = session.id
  const { least, most } = minutesRange(template, state.profile)
  const isOwn = template.id === session.prescribed.templateId
  const isUnchanged = isOwn && minutes === session.prescribed.durationMin
  const payload = { sessionId, templateId: template.id, durationMin: minutes }
  // While it doesn't fit, the nearest length that does stays on show, so the sheet holds still under the thumb.
  const shownMinutes = Math.min(most, Math.max(least, minutes))
  const steps = templateSteps(state, template, shownMinutes)
  const isChange = shownMinutes === minutes && !isUnchanged && !isUnreadable
  const refusal = isChange ? refusalOf('sessionSwapped', payload) : null
  const warnings = isChange ? limitsBrokenBy(state, clock, 'sessionSwapped', payload) : []
  const name = fittedName(template, state.profile, shownMinutes)

  const swap = () => {
    const message = isOwn ? `Fitted to ${formatMinutes(minutes)}` : `Swapped for ${name}`
    if (change('sessionSwapped', payload, message)) onSwapped()
  }
  const title = isOwn ? `Fit to ${formatMinutes(minutes)}` : 'Swap'
  const footer = (
    <>
      {refusal && <Notice kind="error">{refusal.message}</Notice>}
      <LimitWarnings warnings={warnings} />
      <Button
        title={warnings.length > 0 ? `${title} anyway` : title}
        disabled={!isChange || refusal !== null}
        onPress={swap}
      />
    </>
  )

  return (
    <Sheet visible title={name} onClose={onClose} footer={footer}>
      {!isOwn && <Body>{template.purpose}</Body>}
      {!isOwn && template.equipment.length > 0 && (
        <Caption>{`Needs: ${template.equipment.map((item) => EQUIPMENT_NAMES[item].toLowerCase()).join(', ')}`}</Caption>
      )}
      <FitControl
        template={template}
        minutes={minutes}
        onChange={(next, unreadable) => setChoice({ template, minutes: next, isUnreadable: unreadable })}
        onPick={(other, next) => setChoice({ template: other, minutes: next })}
      />
      {session.reduction && (
        <Caption>{`The day’s adjustment still applies on top. ${session.reduction.note}`}</Caption>
      )}
      {shownMinutes !== minutes && (
        <Caption bold>{`In ${formatMinutes(shownMinutes)}, it looks like this:`}</Caption>
      )}
      <ProfileBars steps={steps} sport={template.sport} />
      <StepList steps={steps} sport={template.sport} />
    </Sheet>
  )
}

import { limitsBrokenBy } from '@coach/engine/advice'
import { EQUIPMENT_NAMES } from '@coach/engine/records'
import type { PlannedSession, SessionTemplate } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { minutesRange, templateSteps } from '@coach/engine/workout'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { Action, Body, Caption, Notice, Sheet, useTrial } from '../../../components'
import { FitControl } from '../../../components/FitControl'
import { ProfileBars } from '../../../components/ProfileBars'
import { StepList } from '../../../components/StepList'
import { useAthlete, useClock } from '../../../store/hooks'
import { useChange } from './useSession'

export interface Choice {
  template: SessionTemplate
  minutes: number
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
  const trial = useTrial()
  const change = useChange()
  const [{ template, minutes }, setChoice] = useState(first)

  const sessionId = session.id
  const { least, most } = minutesRange(template, state.profile)
  const fits = minutes >= least && minutes <= most
  const isOwn = template.id === session.prescribed.templateId
  const isUnchanged = isOwn && minutes === session.prescribed.durationMin
  const payload = useMemo(
    () => ({ sessionId, templateId: template.id, durationMin: minutes }),
    [sessionId, template, minutes],
  )
  const preview = useMemo(
    () =>
      fits && {
        steps: templateSteps(state, template, minutes),
        refusal: isUnchanged ? null : trial('sessionSwapped', payload),
        warnings: isUnchanged ? [] : limitsBrokenBy(state, clock, 'sessionSwapped', payload),
      },
    [fits, isUnchanged, state, clock, template, minutes, payload, trial],
  )

  const swap = () => {
    const undo = () => change('swapUndone', { sessionId }, 'Back to the session as planned')
    const message = isOwn ? `Fitted to ${formatMinutes(minutes)}` : `Swapped for ${template.name}`
    if (change('sessionSwapped', payload, message, undo)) onSwapped()
  }
  const title = isOwn ? `Fit to ${formatMinutes(minutes)}` : 'Swap'
  const footer = (
    <>
      {preview && preview.refusal && <Notice kind="error">{preview.refusal.message}</Notice>}
      {preview && preview.warnings.length > 0 && (
        <Notice kind="warning" title="This breaks a limit of your week">
          {preview.warnings.join('\n')}
        </Notice>
      )}
      <Action
        title={preview && preview.warnings.length > 0 ? `${title} anyway` : title}
        disabled={!preview || isUnchanged || preview.refusal !== null}
        onPress={swap}
      />
    </>
  )

  return (
    <Sheet visible title={template.name} onClose={onClose} footer={footer}>
      {!isOwn && <Body>{template.purpose}</Body>}
      {!isOwn && template.equipment.length > 0 && (
        <Caption>{`Needs: ${template.equipment.map((item) => EQUIPMENT_NAMES[item].toLowerCase()).join(', ')}`}</Caption>
      )}
      <FitControl
        template={template}
        minutes={minutes}
        onChange={(next) => setChoice({ template, minutes: next })}
        onPick={(other, next) => setChoice({ template: other, minutes: next })}
      />
      {session.reduction && (
        <Caption>{`The day’s adjustment still applies on top. ${session.reduction.note}`}</Caption>
      )}
      {preview && <ProfileBars steps={preview.steps} sport={template.sport} />}
      {preview && <StepList steps={preview.steps} sport={template.sport} />}
    </Sheet>
  )
}

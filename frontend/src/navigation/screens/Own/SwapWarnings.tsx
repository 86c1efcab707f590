import { limitsBrokenBy } from '@coach/engine/advice'
import type { OwnTemplate } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { LimitWarnings } from '../../../components'
import { useAthlete, useClock } from '../../../store/hooks'

/** The week's limits that a draft would break in place of a planned session. */
export function SwapWarnings({
  sessionId,
  template,
}: {
  sessionId: string
  template: OwnTemplate
}): ReactElement {
  const state = useAthlete()
  const clock = useClock()
  const warnings = limitsBrokenBy({ ...state, templates: [template] }, clock, 'sessionSwapped', {
    sessionId,
    templateId: template.id,
  })
  return <LimitWarnings warnings={warnings} />
}

import { closedDayNotes } from '@coach/engine/advice'
import { planChanges } from '@coach/engine/planning'
import type { OnboardedState, Payload } from '@coach/engine/records'
import { useFormChange } from '../../../../components'
import type { WriteResult } from '../../../../store/hooks'

export function savedOutcome(before: OnboardedState, after: OnboardedState): string {
  const follows = planChanges(before, after).length > 0 ? ['Your coming sessions follow it.'] : []
  return ['Saved.', ...follows, ...closedDayNotes(before, after)].join(' ')
}

/** Saves settings, says what they did to the plan, and offers to undo it. */
export function useSaveProfile(): (fields: Payload<'profileChanged'>) => WriteResult {
  const change = useFormChange()
  return (fields) => change('profileChanged', fields, savedOutcome)
}

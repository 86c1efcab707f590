import { hasResult, NOVICE_MONTHS } from '../race'
import type { OnboardedState } from '../records'

export { isNovice, monthsTrained } from '../race'

/** Whether what the athlete told us points to someone who can't yet run for 20 minutes. */
export function startsWithRunWalk(state: OnboardedState): boolean {
  const { longestRunMin, trainingMonths } = state.profile
  if (longestRunMin !== null) return longestRunMin < 20
  if (hasResult(state)) return false
  if (trainingMonths !== null) return trainingMonths < NOVICE_MONTHS
  return state.goal.distance === '5k' || state.goal.distance === 'sprint'
}

/** Whether nothing that the athlete told us shows legs that are used to running. */
export function isUnproven(state: OnboardedState): boolean {
  return (
    startsWithRunWalk(state) || (!hasResult(state) && (state.profile.trainingMonths ?? 0) < NOVICE_MONTHS)
  )
}

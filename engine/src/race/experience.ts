import { daysBetween } from '../calendar'
import type { Day, OnboardedState } from '../records'
import { newestResult } from './efforts'

export const NOVICE_MONTHS = 6
const DAYS_A_MONTH = 30.4

/** The stated months of training and the time since. Null where the athlete stated none. */
export function monthsTrained({ profile, progress }: OnboardedState, day: Day): number | null {
  if (profile.trainingMonths === null) return null
  return profile.trainingMonths + Math.max(0, daysBetween(progress.startedOn ?? day, day)) / DAYS_A_MONTH
}

export function hasResult(state: OnboardedState): boolean {
  return newestResult(state.efforts) !== null
}

/** A novice has no result to go by, or has trained for under six months. */
export function isNovice(state: OnboardedState, day: Day): boolean {
  return !hasResult(state) || (monthsTrained(state, day) ?? NOVICE_MONTHS) < NOVICE_MONTHS
}

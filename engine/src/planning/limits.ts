import { weekdayOf } from '../calendar'
import { measureTemplate } from '../library'
import type { Paces } from '../library'
import { SHORTEST_TRAINING_DAY_MIN } from '../records'
import type { Day, Distance, OnboardedState, Profile, SessionTemplate } from '../records'
import { isNovice } from './experience'

export const LONG_RUN_CAP: Record<Distance, number> = {
  '5k': 75,
  '10k': 100,
  half: 135,
  marathon: 180,
  sprint: 75,
  olympic: 100,
  half_ironman: 135,
  full_ironman: 160,
}

/** The long run that a race asks for. A week gives up its fourth run sooner than stay under it. */
export const LONG_RUN_NEEDED: Record<Distance, number> = {
  '5k': 45,
  '10k': 70,
  half: 105,
  marathon: 150,
  sprint: 45,
  olympic: 70,
  half_ironman: 105,
  full_ironman: 135,
}

export const NOVICE_RUN_MINUTES = 120
export const NOVICE_RUNS = 4
export const NOVICE_WEEKS_WITHOUT_ZONE_5 = 6

export function hardDayLimit(state: OnboardedState, day: Day): number {
  return isNovice(state, day) ? 1 : state.profile.sport === 'tri' ? 3 : 2
}

/** The most of a week's running that its long run may be. */
export function longRunShare(distance: Distance, runs: number): number {
  if (runs <= 1) return 1
  return runs === 2 ? 0.6 : runs === 3 || distance === 'marathon' ? 0.5 : 0.35
}

export function isHard(template: SessionTemplate | undefined, paces: Paces): boolean {
  return template !== undefined && measureTemplate(template, paces).isHard
}

/** The minutes that the athlete has on a day. Too few for any session count as none. */
export function availableMinutes(profile: Profile, day: Day): number {
  const minutes = profile.availability[weekdayOf(day)] ?? 0
  return minutes < SHORTEST_TRAINING_DAY_MIN ? 0 : minutes
}

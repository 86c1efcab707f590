import { cachedByPaces, FAMILIES, flattenSteps, stepSeconds } from '../library'
import { hasResult, NOVICE_MONTHS } from '../race'
import type { OnboardedState, SessionTemplate } from '../records'
import { isLongCourse } from './season/demands'

export { WALKED_ROLES } from '../race'

const RUNS_UNBROKEN_MIN = 20
const SWIMS_UNBROKEN_M = 400

/** The ladders by which an athlete learns to run for half an hour, and to swim 400 m, without a break. */
export const LADDERS = {
  run: FAMILIES.get('run-intro') ?? [],
  swim: FAMILIES.get('swim-intro') ?? [],
}
/** A learner's long run, which builds time on their feet beside the ladder. */
export const WALK_BREAKS = 'run-walk-breaks'
export type LearnedSport = keyof typeof LADDERS

const workOf = (template: SessionTemplate) =>
  flattenSteps(template.steps).filter(({ kind }) => kind === 'work')

export const longestStretchMin = cachedByPaces((template, paces): number =>
  Math.max(0, ...workOf(template).map((step) => stepSeconds(step, template.sport, paces) / 60)),
)

/** Whether nothing that the athlete told us shows a body that is used to training. */
export function isUnproven(state: OnboardedState): boolean {
  return !hasResult(state) && (state.profile.trainingMonths ?? 0) < NOVICE_MONTHS
}

/** Whether what the athlete told us points to someone who starts on the ladder of this sport. */
export function startsAsLearner(state: OnboardedState, sport: LearnedSport): boolean {
  const { profile, goal, efforts } = state
  const { longestRunMin, longestSwimM, trainingMonths } = profile
  if (sport === 'swim') {
    if (profile.sport !== 'tri') return false
    if (longestSwimM !== null) return longestSwimM < SWIMS_UNBROKEN_M
    // A running result since setup says nothing of swimming.
    const isNew =
      (trainingMonths ?? 0) < NOVICE_MONTHS && efforts.every(({ source }) => source !== 'onboarding')
    return isNew && profile.cssSecPer100m === null && !isLongCourse(goal.distance)
  }
  if (longestRunMin !== null) return longestRunMin < RUNS_UNBROKEN_MIN
  return (
    isUnproven(state) && (trainingMonths !== null || goal.distance === '5k' || goal.distance === 'sprint')
  )
}

/** The highest rung whose longest stretch the athlete says they can already do. */
export function firstRung({ profile }: OnboardedState, sport: LearnedSport): number {
  const fits = (template: SessionTemplate): boolean =>
    sport === 'run'
      ? longestStretchMin(template, profile) <= (profile.longestRunMin ?? 0)
      : workOf(template).every(({ m = 0 }) => m <= (profile.longestSwimM ?? 0))
  return LADDERS[sport].findLast(fits)?.level ?? 1
}

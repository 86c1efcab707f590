import { DRILLS } from './drills'
import { LEG_EXERCISES } from './legs'
import { MOBILITY_EXERCISES } from './mobility'
import { TRUNK_EXERCISES } from './trunk'

export const EXERCISE_SOURCE = { ...DRILLS, ...LEG_EXERCISES, ...TRUNK_EXERCISES, ...MOBILITY_EXERCISES }
export type ExerciseId = keyof typeof EXERCISE_SOURCE

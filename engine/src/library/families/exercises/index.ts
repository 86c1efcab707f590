import { DRILLS } from './drills'
import { LEG_EXERCISES } from './legs'
import { MOBILITY_EXERCISES } from './mobility'
import { ROLLING } from './rolling'
import { TRUNK_EXERCISES } from './trunk'

export const EXERCISE_SOURCE = {
  ...DRILLS,
  ...LEG_EXERCISES,
  ...TRUNK_EXERCISES,
  ...MOBILITY_EXERCISES,
  ...ROLLING,
}
export type ExerciseId = keyof typeof EXERCISE_SOURCE

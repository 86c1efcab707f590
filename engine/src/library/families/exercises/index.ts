import { DRILLS } from './drills'
import { LEG_EXERCISES } from './legs'
import { LOADED_EXERCISES } from './loaded'
import { MAT_EXERCISES } from './mat'
import { MOBILITY_EXERCISES } from './mobility'
import { ROLLING } from './rolling'
import { SWIM_DRILLS } from './swimDrills'
import { TRUNK_EXERCISES } from './trunk'

export const EXERCISE_SOURCE = {
  ...DRILLS,
  ...SWIM_DRILLS,
  ...LEG_EXERCISES,
  ...TRUNK_EXERCISES,
  ...LOADED_EXERCISES,
  ...MAT_EXERCISES,
  ...MOBILITY_EXERCISES,
  ...ROLLING,
}
export type ExerciseId = keyof typeof EXERCISE_SOURCE

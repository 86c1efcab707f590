import type { Equipment } from '../../../records'

export interface ExerciseSource {
  name: string
  howTo: string
  /** Done on the left and then on the right. */
  sides?: true
  needs?: Equipment
}

export function both(name: string, howTo: string, needs?: Equipment): ExerciseSource {
  return { name, howTo, needs }
}

export function eachSide(name: string, howTo: string, needs?: Equipment): ExerciseSource {
  return { name, howTo, needs, sides: true }
}

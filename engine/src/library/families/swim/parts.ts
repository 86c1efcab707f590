import type { RepeatStep } from '../../../records'
import { EXERCISE_SOURCE } from '../exercises'
import type { ExerciseId } from '../exercises'
import type { Family } from '../family'
import { BY_EFFORT, coolDown, ladder, metres, rest, times, warmUp, work } from '../steps'
import type { StepMaker, Steps } from '../steps'

type Frame = Pick<Family, 'sport' | 'before' | 'after' | 'equipment' | 'indoors'>

export const easy = work(2, 'Easy freestyle')
export const steady = work(3, 'Steady freestyle')

export function drill(exercise: ExerciseId, zone: 1 | 2 = 2): StepMaker {
  return work(zone, EXERCISE_SOURCE[exercise].name, { ...BY_EFFORT, exercise })
}

/** `count` × `length`, with `restSec` at the wall after each. */
export function set(count: number, stroke: StepMaker, length: number, restSec: number): RepeatStep {
  return times(count, stroke(`${length}m`), rest(`${restSec}s`))
}

/** One swim of each length, with `restSec` at the wall after each. */
export function series(stroke: StepMaker, lengths: number[], restSec: number): Steps {
  return [...ladder(stroke, metres(...lengths), rest(`${restSec}s`)), rest(`${restSec}s`)]
}

const easyStart = warmUp(2, 'Easy swimming')
const easyEnd = coolDown(1, 'Easy, any stroke')
const builds = times(2, warmUp(3, 'Build from easy to quick', BY_EFFORT)('50m'), rest('15s'))

export const PLAIN_SWIM: Frame = { sport: 'swim', equipment: ['pool'], indoors: true, before: [], after: [] }
export const GENTLE_SWIM: Frame = {
  ...PLAIN_SWIM,
  before: [warmUp(1, 'Easy, any stroke', BY_EFFORT)('100m')],
  after: [easyEnd('50m')],
}
export const STEADY_SWIM: Frame = { ...PLAIN_SWIM, before: [easyStart('200m')], after: [easyEnd('100m')] }
export const HARD_SWIM: Frame = { ...STEADY_SWIM, before: [easyStart('300m'), builds] }

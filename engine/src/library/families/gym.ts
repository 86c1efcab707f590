import type { RepeatStep, SingleStep, Zone } from '../../records'
import { EXERCISE_SOURCE } from './exercises'
import type { ExerciseId } from './exercises'
import type { Family } from './family'
import { BY_EFFORT, coolDown, rest, times, warmUp, work } from './steps'
import type { Amount } from './steps'

/** Exercises in order, each with its repetitions or time: `{ squat: 10, plank: '30s' }`. */
type Moves = Partial<Record<ExerciseId, Amount>>
type Frame = Pick<Family, 'sport' | 'role' | 'zone' | 'indoors' | 'before' | 'after'>

function move(exercise: ExerciseId, amount: Amount, zone: Zone): SingleStep[] {
  const { name, sides } = EXERCISE_SOURCE[exercise]
  const labels = sides ? [`${name}, left`, `${name}, right`] : [name]
  return labels.map((label) => work(zone, label, { ...BY_EFFORT, exercise })(amount))
}

const eachMove = (moves: Moves, zone: Zone) =>
  Object.entries(moves).map(([exercise, amount]) => move(exercise as ExerciseId, amount, zone))

export interface Lifting {
  frame: Frame
  /** All the sets of one exercise before the next. */
  sets: (count: number, moves: Moves) => RepeatStep[]
  /** One set of each exercise, round after round. */
  circuit: (rounds: number, moves: Moves) => RepeatStep
}

/** The parts of a strength family whose sets take this much effort and rest. */
export function lifting(zone: Zone, restSec: number): Lifting {
  return {
    frame: {
      sport: 'strength',
      role: 'strength',
      zone,
      indoors: true,
      before: [warmUp(1, 'Get warm', { ...BY_EFFORT, exercise: 'general-warm-up' })('4min')],
      after: [coolDown(1, 'Walk about and shake out', BY_EFFORT)('1min')],
    },
    sets: (count, moves) => eachMove(moves, zone).map((steps) => times(count, steps, rest(`${restSec}s`))),
    circuit: (rounds, moves) => {
      const stations = eachMove(moves, zone).flatMap((steps, at) =>
        at === 0 ? steps : [rest('15s'), ...steps],
      )
      return times(rounds, stations, rest(`${restSec}s`))
    },
  }
}

export const MOBILITY: Frame = {
  sport: 'mobility',
  role: 'mobility',
  zone: 1,
  indoors: true,
  before: [],
  after: [],
}

/** Mobility moves one after another, `rounds` times through. */
export function flow(rounds: number, moves: Moves): SingleStep[] | RepeatStep {
  const steps = eachMove(moves, 1).flat()
  return rounds === 1 ? steps : times(rounds, steps)
}

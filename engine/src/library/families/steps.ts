import type { RepeatStep, SingleStep, Step, Zone } from '../../records'
import { METRES_PER_MILE } from '../../units'

/** '6min', '90s', '400m', '3mi', or a plain number of repetitions. */
export type Amount = `${number}min` | `${number}s` | `${number}m` | `${number}mi` | number
export type Steps = Step | Step[]
export type StepMaker = (amount: Amount) => SingleStep
type Extras = Pick<SingleStep, 'goalPace' | 'byEffort' | 'percent' | 'exercise' | 'sport'>

export const BY_EFFORT: Extras = { byEffort: true }
export const GOAL_PACE: Extras = { goalPace: true }

function measured(amount: Amount): Pick<SingleStep, 'sec' | 'm' | 'reps'> {
  if (typeof amount === 'number') return { reps: amount }
  const value = parseFloat(amount)
  if (amount.endsWith('min')) return { sec: value * 60 }
  if (amount.endsWith('mi')) return { m: Math.round(value * METRES_PER_MILE) }
  return amount.endsWith('s') ? { sec: value } : { m: value }
}

function maker(kind: SingleStep['kind']) {
  return (zone: Zone, label: string, extras: Extras = {}): StepMaker =>
    (amount) => ({ kind, zone, label, ...measured(amount), ...extras })
}

/** Each names a kind of step once: `const cruise = work(4, 'Cruise')`, then `cruise('6min')`. */
export const warmUp = maker('warmup')
export const work = maker('work')
export const recovery = maker('recovery')
export const coolDown = maker('cooldown')
export const rest = maker('rest')(1, 'Rest')

export function times(repeat: number, ...steps: Steps[]): RepeatStep {
  return { repeat, steps: steps.flat() }
}

/** Efforts of changing length with the same break between them. */
export function ladder(effort: StepMaker, amounts: Amount[], between: SingleStep): SingleStep[] {
  return amounts.flatMap((amount, rung) => (rung === 0 ? [effort(amount)] : [between, effort(amount)]))
}

export const minutes = (...values: number[]): Amount[] => values.map((value) => `${value}min` as const)
export const metres = (...values: number[]): Amount[] => values.map((value) => `${value}m` as const)

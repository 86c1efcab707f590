import type { RepeatStep, SingleStep, Sport, Step } from '../records'
import { poolUnitMetres } from '../units'
import { DEFAULT_PACES } from './paces'
import type { Paces } from './paces'
import { middle, RUN_ZONES, SWIM_ZONES } from './zones'

const SECONDS_PER_REP = 3
/** Drills and kicking are slower than whole-stroke swimming at the same effort. */
const DRILL_SLOWDOWN = 1.3
const BIKE_METRES_PER_SEC = 7.5
const WALK_METRES_PER_SEC = 1.5
const WALKING = /^(brisk )?walk/i
const LONGEST_SPRINT_SEC = 20
const LONGEST_SWIM_SPRINT_M = 25

export function isRepeat(step: Step): step is RepeatStep {
  return 'repeat' in step
}

/** Every single step in the order in which it is done, with repeats written out. */
export function flattenSteps(steps: readonly Step[], into: SingleStep[] = []): SingleStep[] {
  for (const step of steps) {
    if (isRepeat(step)) for (let round = 0; round < step.repeat; round++) flattenSteps(step.steps, into)
    else into.push(step)
  }
  return into
}

export function someStep(steps: readonly Step[], isWanted: (step: SingleStep) => boolean): boolean {
  return steps.some((step) => (isRepeat(step) ? someStep(step.steps, isWanted) : isWanted(step)))
}

/** A stride or sprint: so short that it trains form and power without tiring. */
export function isSprint(step: SingleStep): boolean {
  if (step.kind !== 'work' || step.zone < 4 || !step.byEffort) return false
  return step.sec === undefined
    ? (step.m ?? Infinity) <= LONGEST_SWIM_SPRINT_M
    : step.sec <= LONGEST_SPRINT_SEC
}

function secondsPerMetre(step: SingleStep, sport: Sport, paces: Paces): number {
  if (sport === 'bike') return 1 / BIKE_METRES_PER_SEC
  if (sport === 'swim') {
    const per100 = (paces.cssSecPer100m ?? DEFAULT_PACES.cssSecPer100m) + middle(SWIM_ZONES[step.zone])
    const drill = step.byEffort && step.exercise ? DRILL_SLOWDOWN : 1
    return (per100 / 100) * drill * poolUnitMetres(paces.pool)
  }
  const threshold = paces.thresholdPaceSecPerKm ?? DEFAULT_PACES.thresholdPaceSecPerKm
  return threshold / 10 / middle(step.percent ?? RUN_ZONES[step.zone])
}

/** Seconds of a step or a whole repeat, at mid-zone pace. A swim's `m` counts as yards in a yard pool. */
export function stepSeconds(step: Step, sport: Sport, paces: Paces): number {
  if (isRepeat(step)) return step.repeat * totalSeconds(step.steps, sport, paces)
  if (step.sec !== undefined) return step.sec
  if (step.m !== undefined) return step.m * secondsPerMetre(step, step.sport ?? sport, paces)
  return (step.reps ?? 0) * SECONDS_PER_REP
}

export function totalSeconds(steps: readonly Step[], sport: Sport, paces: Paces): number {
  let total = 0
  for (const step of steps) total += stepSeconds(step, sport, paces)
  return total
}

/** True metres, where time counts at mid-zone pace. Only steps in `sport` count, and a pool's timed steps go nowhere. */
export function totalMetres(steps: readonly Step[], sport: Sport, paces: Paces, inPool = false): number {
  const unit = sport === 'swim' ? poolUnitMetres(paces.pool) : 1
  let total = 0
  for (const step of steps) {
    if (isRepeat(step)) total += step.repeat * totalMetres(step.steps, sport, paces, inPool)
    else if (step.kind === 'rest' || (step.sport ?? sport) !== sport) continue
    else if (step.m !== undefined) total += step.m * unit
    else if (step.sec === undefined || inPool) continue
    else if (sport === 'run' && step.byEffort && WALKING.test(step.label))
      total += step.sec * WALK_METRES_PER_SEC
    else total += (step.sec / secondsPerMetre(step, sport, paces)) * unit
  }
  return total
}

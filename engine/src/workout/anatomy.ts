import { flattenSteps, isRepeat, stepSeconds } from '../library'
import type { Paces } from '../library'
import type { SessionTemplate, SingleStep, Sport, Step } from '../records'

export type EnduranceSport = 'run' | 'bike' | 'swim'

export function isEndurance(sport: Sport): sport is EnduranceSport {
  return sport !== 'strength' && sport !== 'mobility'
}

/** A repeat is of the kind of its first step. */
export function kindOf(step: Step | undefined): SingleStep['kind'] | undefined {
  return step && isRepeat(step) ? kindOf(step.steps[0]) : step?.kind
}

export function isBreak(step: Step | undefined): step is SingleStep {
  return step !== undefined && !isRepeat(step) && (step.kind === 'recovery' || step.kind === 'rest')
}

/** Easy time is what fitting trims and stretches: a plain warm-up or cool-down, or unbroken zone 1–2 work. */
export function isEasyTime(
  template: SessionTemplate,
  step: Step,
  next: Step | undefined,
): step is SingleStep {
  if (isRepeat(step) || step.zone > 2 || step.goalPace || step.reps !== undefined) return false
  if (step.kind === 'warmup' || step.kind === 'cooldown') return !step.exercise
  return step.kind === 'work' && !step.exercise && isEndurance(template.sport) && !isBreak(next)
}

/** The places of the steps and repeats that give a session its purpose. */
export function effortPlaces(template: SessionTemplate, steps: Step[]): number[] {
  return steps.flatMap((step, at) => {
    const kind = kindOf(step)
    const isFrame = kind === 'warmup' || kind === 'cooldown' || isBreak(step)
    return isFrame || isEasyTime(template, step, steps[at + 1]) ? [] : [at]
  })
}

/** Seconds of effort, without the breaks and easy time around it. */
export function workSeconds(template: SessionTemplate, steps: Step[], paces: Paces): number {
  const inWork = (step: Step): number => {
    if (isRepeat(step)) return step.repeat * step.steps.reduce((sum, inner) => sum + inWork(inner), 0)
    return step.kind === 'work' ? stepSeconds(step, template.sport, paces) : 0
  }
  return effortPlaces(template, steps).reduce((sum, at) => sum + inWork(steps[at]!), 0)
}

export function isContinuous(template: SessionTemplate): boolean {
  return effortPlaces(template, template.steps).length === 0
}

export function isInPool(template: SessionTemplate): boolean {
  return template.sport === 'swim' && flattenSteps(template.steps).some((step) => step.m !== undefined)
}

/** A step's seconds or metres. */
export function amountOf(step: SingleStep): number {
  return step.sec ?? step.m ?? 0
}

export function withAmount(step: SingleStep, amount: number): SingleStep {
  return step.sec === undefined ? { ...step, m: amount } : { ...step, sec: amount }
}

/** Amounts change by whole minutes, or by a distance that ends at the wall of any pool. */
export function unitOf(step: SingleStep, sport: Sport): number {
  if (step.sec !== undefined) return 60
  return sport === 'swim' ? 50 : 100
}

/** `steps` with `count` of them, from `at` on, replaced. */
export function spliced(steps: Step[], at: number, count: number, ...replacement: Step[]): Step[] {
  return [...steps.slice(0, at), ...replacement, ...steps.slice(at + count)]
}

export function repeated(count: number, steps: Step[]): Step[] {
  if (count < 1) return []
  return count === 1 ? steps : [{ repeat: count, steps }]
}

/** Where the effort at `at` ends: after its other side, if it is an exercise, and after its breaks. */
export function effortEnd(steps: Step[], at: number): number {
  const exerciseAt = (place: number) => {
    const step = steps[place]
    return step && !isRepeat(step) ? step.exercise : undefined
  }
  const exercise = exerciseAt(at)
  let end = at + 1
  while (isBreak(steps[end]) || (exercise !== undefined && exerciseAt(end) === exercise)) end++
  return end
}

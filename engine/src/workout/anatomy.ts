import { isRepeat, someStep, stepSeconds } from '../library'
import type { Paces } from '../library'
import { isEndurance } from '../records'
import type { SessionTemplate, SingleStep, Sport, Step } from '../records'

/** A repeat is of the kind of its first step. */
export function kindOf(step: Step | undefined): SingleStep['kind'] | undefined {
  return step && isRepeat(step) ? kindOf(step.steps[0]) : step?.kind
}

export function isBreak(step: Step | undefined): step is SingleStep {
  return step !== undefined && !isRepeat(step) && (step.kind === 'recovery' || step.kind === 'rest')
}

/** A test measures nothing unless it is done whole, and a classic is known by its structure. */
export function keepsShape({ role, isClassic }: SessionTemplate): boolean {
  return role === 'test' || isClassic === true
}

/** Easy time is what fitting trims and stretches: a plain warm-up or cool-down, or unbroken zone 1–2 work. */
export function isEasyTime(template: SessionTemplate, steps: Step[], at: number): boolean {
  const step = steps[at]!
  if (isRepeat(step) || step.zone > 2 || step.goalPace || step.exercise || step.reps !== undefined)
    return false
  if (step.kind === 'warmup' || step.kind === 'cooldown') return true
  // For a beginner, the easy running or swimming is the work.
  if (step.kind !== 'work' || keepsShape(template) || template.role === 'intro') return false
  if (!isEndurance(template.sport)) return false
  // Work before a break is a repetition, and so is the last of its set.
  const isLastOfSet =
    isBreak(steps[at - 1]) && (steps[at - 2] as SingleStep | undefined)?.label === step.label
  return !isBreak(steps[at + 1]) && !isLastOfSet
}

/** The places of the steps and repeats that give a session its purpose. */
export function effortPlaces(template: SessionTemplate, steps: Step[]): number[] {
  return steps.flatMap((step, at) => {
    const kind = kindOf(step)
    const isFrame = kind === 'warmup' || kind === 'cooldown' || isBreak(step)
    return isFrame || isEasyTime(template, steps, at) ? [] : [at]
  })
}

const isKeyWork = (step: SingleStep) =>
  step.kind === 'work' && Boolean(step.zone > 2 || step.goalPace || step.exercise)
const isWork = (step: SingleStep) => step.kind === 'work'

function secondsOf(steps: Step[], counts: (step: SingleStep) => boolean, sport: Sport, paces: Paces): number {
  let sum = 0
  for (const step of steps) {
    if (isRepeat(step)) sum += step.repeat * secondsOf(step.steps, counts, sport, paces)
    else if (counts(step)) sum += stepSeconds(step, sport, paces)
  }
  return sum
}

/** Seconds of the work that a session is about: its efforts, goal pace and exercises, or else its easy repetitions. */
export function workSeconds(template: SessionTemplate, steps: Step[], paces: Paces): number {
  const { sport, steps: written } = template
  if (secondsOf(written, isKeyWork, sport, paces) > 0) return secondsOf(steps, isKeyWork, sport, paces)
  const easyTime = written.filter((_, at) => isEasyTime(template, written, at))
  return Math.max(0, secondsOf(steps, isWork, sport, paces) - secondsOf(easyTime, isWork, sport, paces))
}

const continuity = new WeakMap<SessionTemplate, boolean>()

export function isContinuous(template: SessionTemplate): boolean {
  let known = continuity.get(template)
  if (known === undefined)
    continuity.set(template, (known = effortPlaces(template, template.steps).length === 0))
  return known
}

/** Its hours are its purpose, so it takes any length by more easy time before its efforts. */
export function isLong({ role, zone }: SessionTemplate): boolean {
  return role === 'long' || (role === 'brick' && zone <= 2)
}

export function isAquaJog({ sport, equipment }: SessionTemplate): boolean {
  return sport === 'run' && equipment.includes('pool')
}

export function isInPool(template: SessionTemplate): boolean {
  return template.sport === 'swim' && someStep(template.steps, (step) => step.m !== undefined)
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

/** Where the effort at `at` ends: after the work that follows it unbroken or its other side, and after its breaks. */
export function effortEnd(steps: Step[], at: number, sport: Sport): number {
  const single = (place: number) => {
    const step = steps[place]
    return step && !isRepeat(step) ? step : undefined
  }
  const first = single(at)
  const goesOn = (step?: SingleStep) =>
    first && step?.kind === 'work' && (isEndurance(sport) || step.exercise === first.exercise)
  let end = at + 1
  while (goesOn(single(end))) end++
  while (isBreak(steps[end])) end++
  return end
}

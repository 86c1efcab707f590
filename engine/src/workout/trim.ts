import { flattenSteps, isRepeat, someStep, stepSeconds, totalSeconds } from '../library'
import type { Paces } from '../library'
import { isEndurance } from '../records'
import type { SessionTemplate, SingleStep, Step } from '../records'
import { amountOf, isContinuous, isEasyTime, unitOf, withAmount } from './anatomy'

/** The shortest warm-up and cool-down, in seconds and in metres. */
function frameMinima(template: SessionTemplate): Record<'sec' | 'm', [number, number]> {
  const hasEffort =
    isEndurance(template.sport) &&
    (template.zone >= 3 || someStep(template.steps, (step) => step.kind === 'work' && step.zone >= 3))
  if (hasEffort) return { sec: template.role === 'express' ? [480, 240] : [600, 300], m: [200, 100] }
  return template.role === 'comeback' ? { sec: [120, 60], m: [50, 50] } : { sec: [300, 180], m: [100, 50] }
}

/** The share of its easy main part that a session needs. In a long one, the hours are the purpose. */
function easyShare(template: SessionTemplate): number {
  if (isContinuous(template) || template.role === 'comeback') return 0
  return template.role === 'long' || template.role === 'brick' ? 0.7 : 0.4
}

/** The steps with all easy time at its shortest. Each step keeps its place. */
export function tightened(template: SessionTemplate, steps: Step[]): Step[] {
  const minima = frameMinima(template)
  const share = easyShare(template)
  const tight = [...steps]
  steps.forEach((step, at) => {
    if (isRepeat(step) || !isEasyTime(template, steps, at)) return
    const [amount, unit] = [amountOf(step), unitOf(step, template.sport)]
    const measure = step.sec === undefined ? 'm' : 'sec'
    let spare = amount - Math.max((share === 0 ? 2 : 5) * unit, amount * share)
    if (step.kind !== 'work') {
      const least = minima[measure][step.kind === 'warmup' ? 0 : 1]
      const part = flattenSteps(tight).filter(({ kind }) => kind === step.kind)
      const whole = part.reduce((sum, each) => sum + (each[measure] ?? 0), 0)
      spare = Math.min(whole - least, amount - least / 2)
    }
    if (spare >= unit) tight[at] = withAmount(step, amount - Math.floor(spare / unit) * unit)
  })
  return tight
}

/** Takes easy time evenly from all steps until they last under `mostSec`. Null if they can't. */
export function trimmed(
  template: SessionTemplate,
  steps: Step[],
  paces: Paces,
  mostSec: number,
): Step[] | null {
  const { sport } = template
  let seconds = totalSeconds(steps, sport, paces)
  if (seconds < mostSec) return steps
  const tight = tightened(template, steps)
  if (totalSeconds(tight, sport, paces) >= mostSec) return null
  const parts = steps.flatMap((step, at) => {
    if (step === tight[at] || isRepeat(step)) return []
    const unit = unitOf(step, sport)
    const spareUnits = (amountOf(step) - amountOf(tight[at] as SingleStep)) / unit
    return {
      at,
      step,
      unit,
      unitSec: stepSeconds(withAmount(step, unit), sport, paces),
      spareUnits,
      taken: 0,
    }
  })
  while (seconds >= mostSec) {
    let fullest = parts[0]!
    for (const part of parts)
      if (part.taken / part.spareUnits < fullest.taken / fullest.spareUnits) fullest = part
    fullest.taken++
    seconds -= fullest.unitSec
  }
  const result = [...steps]
  for (const { at, step, unit, taken } of parts) result[at] = withAmount(step, amountOf(step) - taken * unit)
  return result
}

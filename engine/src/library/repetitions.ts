import type { SingleStep, Sport, Zone } from '../records'
import type { Paces } from './paces'
import { isSprint, stepSeconds } from './steps'

export type Intensity = 3 | 4 | 5 | 'sprint'

/** One unbroken effort above zone 2, such as a whole over-under block, and the recovery after it. */
export interface Repetition {
  intensity: Intensity
  sec: number
  m: number
  restSec: number
}

function mainZone(block: SingleStep[], seconds: (step: SingleStep) => number): Intensity {
  const inZone = (zone: Zone) =>
    block.reduce((sum, step) => sum + (step.zone === zone ? seconds(step) : 0), 0)
  return ([4, 3] as const).reduce<3 | 4 | 5>((most, zone) => (inZone(zone) > inZone(most) ? zone : most), 5)
}

export function repetitionsOf(steps: SingleStep[], sport: Sport, paces: Paces): Repetition[] {
  const seconds = (step: SingleStep) => stepSeconds(step, sport, paces)
  const isEffort = (step?: SingleStep) => step?.kind === 'work' && step.zone >= 3
  const isBreak = (step?: SingleStep) => step?.kind === 'recovery' || step?.kind === 'rest'
  const repetitions: Repetition[] = []
  for (let at = 0; at < steps.length;) {
    const start = at
    while (isEffort(steps[at])) at++
    if (at === start) {
      at++
      continue
    }
    const block = steps.slice(start, at)
    let restSec = 0
    while (isBreak(steps[at])) restSec += seconds(steps[at++]!)
    repetitions.push({
      intensity: block.every(isSprint) ? 'sprint' : mainZone(block, seconds),
      sec: block.reduce((sum, step) => sum + seconds(step), 0),
      m: block.reduce((sum, step) => sum + (step.m ?? 0), 0),
      restSec,
    })
  }
  return repetitions
}

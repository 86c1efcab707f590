import { fingerprint } from '../../records'
import type { SessionTemplate, Step } from '../../records'
import { isRepeat } from '../steps'

function shape(steps: Step[], countsLength: boolean): string[] {
  return steps.flatMap((step) => {
    if (isRepeat(step)) {
      const inner = shape(step.steps, true)
      return inner.length > 0 ? [`${step.repeat}x(${inner.join(' ')})`] : []
    }
    if (step.kind !== 'work') return []
    const length = step.sec ? `${step.sec}s` : step.m ? `${step.m}m` : `${step.reps}`
    return [[`z${step.zone}`, step.sport, step.exercise, countsLength && length].filter(Boolean).join(':')]
  })
}

/**
 * What is left of a session without its labels, warm-up, cool-down, recoveries and targets. Lengths
 * count only for repetitions (in a repeat, or three or more in a row), so a longer copy has the same signature.
 */
export function signatureOf({ sport, steps }: SessionTemplate): string {
  const efforts = steps.filter((step) => !isRepeat(step) && step.kind === 'work')
  return `${sport} ${shape(steps, efforts.length >= 3).join(' ')}`
}

/** A session's line in published-ids.txt: its id, and a fingerprint of its structure. */
export function publishedLine(template: SessionTemplate): string {
  return `${template.id} ${fingerprint(signatureOf(template))}`
}

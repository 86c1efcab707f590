// PENDING(workout)
import type { Paces } from '../library'
import type { SessionTemplate, Step } from '../records'

export interface MinutesRange {
  /** The shortest that keeps its purpose. */
  least: number
  /** As written, at these paces, in whole minutes. */
  natural: number
  /** The longest that easy time can sensibly stretch it to. */
  most: number
}

export function minutesRange(template: SessionTemplate, _paces: Paces): MinutesRange {
  return { least: template.durationMin, natural: template.durationMin, most: template.durationMin }
}

/** The steps that fill `minutes`, with at most `workScale` of the template's work. Never harder than written. */
export function fitSteps(template: SessionTemplate, _paces: Paces, _minutes: number, _workScale = 1): Step[] {
  return template.steps
}

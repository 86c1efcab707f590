import { totalMetres, totalSeconds } from '../library'
import type { Paces } from '../library'
import type { PlannedSession, SessionTemplate, Step } from '../records'
import { poolLength } from '../units'
import { isAquaJog, isInPool } from './anatomy'
import { fitSteps, minutesRange } from './fit'
import { inWholeLengths } from './pool'
import { elasticStep } from './stretch'
import { poolLengthM } from './text'

function coversGround(template: SessionTemplate): boolean {
  return template.sport === 'swim' || (template.sport === 'run' && !isAquaJog(template))
}

/** The whole metres of a run's or swim's steps, and null for any other session. */
export function distanceOf(template: SessionTemplate, steps: Step[], paces: Paces): number | null {
  return coversGround(template)
    ? Math.round(totalMetres(steps, template.sport, paces, isInPool(template)))
    : null
}

function easyMetresPerSec(template: SessionTemplate, paces: Paces): number {
  return totalMetres([{ ...elasticStep(template), sec: 1, m: undefined }], template.sport, paces)
}

/** The distance of a run or swim that is fitted to `minutes`, at the athlete's paces. */
export function distanceAt(
  template: SessionTemplate,
  paces: Paces,
  minutes: number,
  workScale = 1,
): number | null {
  if (!coversGround(template)) return null
  const { sport, steps } = template
  if (sport === 'swim' || workScale < 1 || minutes < minutesRange(template, paces).whole) {
    const fitted = fitSteps(template, paces, minutes, workScale)
    return distanceOf(template, inWholeLengths(fitted, sport, paces.pool), paces)
  }
  // A run that keeps all of its work differs only in easy time, so a whole season needs no fitting.
  const easySec = minutes * 60 - totalSeconds(steps, sport, paces)
  return Math.round(totalMetres(steps, sport, paces) + easySec * easyMetresPerSec(template, paces))
}

/** The minutes in which a session covers `metres`, by more or less easy time. Not rounded. */
export function minutesFor(template: SessionTemplate, paces: Paces, metres: number): number {
  const { sport, steps } = template
  const missing = metres - totalMetres(steps, sport, paces, isInPool(template))
  return (totalSeconds(steps, sport, paces) + missing / easyMetresPerSec(template, paces)) / 60
}

/** An unbroken session's one step over `metres`, or in a pool over the nearest whole lengths. */
export function stepsOver(template: SessionTemplate, paces: Paces, metres: number): Step[] {
  const { sec: _, ...step } = elasticStep(template)
  if (!isInPool(template)) return [{ ...step, m: Math.round(metres) }]
  const lengths = Math.max(1, Math.round(metres / poolLengthM(paces.pool)))
  return [{ ...step, m: lengths * poolLength(paces.pool) }]
}

/** The distance that the athlete chose for a session, unless a reduction has changed the session since. */
export function chosenDistance({ prescribed, templateId, durationMin }: PlannedSession): number | undefined {
  return templateId === prescribed.templateId && durationMin === prescribed.durationMin
    ? prescribed.distanceM
    : undefined
}

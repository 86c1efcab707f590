import { cachedByPaces, LONGEST_SESSION_MIN, SHORTEST_SESSION_MIN, totalSeconds } from '../library'
import type { Paces } from '../library'
import { isEndurance } from '../records'
import type { Role, SessionTemplate, Step } from '../records'
import { isContinuous, isLong } from './anatomy'
import { formsOf } from './lighten'
import type { Form } from './lighten'
import { stretched } from './stretch'
import { tightened, trimmed } from './trim'

export interface MinutesRange {
  /** The shortest that keeps its purpose. */
  least: number
  /** The shortest that keeps all of its work. */
  whole: number
  /** As written, at these paces, in whole minutes. */
  natural: number
  /** The longest that easy time can sensibly stretch it to. */
  most: number
}

const SHORTEST_COMEBACK_MIN = 5
const STRETCHY_ROLES: Role[] = ['easy', 'technique', 'intro', 'comeback', 'brick', 'goalPace']
/** Sessions that are short on purpose. */
const BRIEF_ROLES: Role[] = ['express', 'opener', 'test', 'offBike']

/** Kept apart from the range, because it is the same at every pace. */
const shortestForms = new WeakMap<SessionTemplate, Step[]>()

function shortestForm(template: SessionTemplate): Step[] {
  let shortest = shortestForms.get(template)
  if (shortest) return shortest
  shortest = template.steps
  for (const form of formsOf(template)) {
    if (!form.keepsPurpose) break
    shortest = form.steps
  }
  shortestForms.set(template, (shortest = tightened(template, shortest)))
  return shortest
}

function leastMinutes(template: SessionTemplate, paces: Paces): number {
  const { sport } = template
  if (template.role === 'comeback') return SHORTEST_COMEBACK_MIN
  if (isContinuous(template)) return SHORTEST_SESSION_MIN[sport]
  return Math.max(
    SHORTEST_SESSION_MIN[sport],
    Math.round(totalSeconds(shortestForm(template), sport, paces) / 60),
  )
}

function mostMinutes(template: SessionTemplate, natural: number): number {
  const { sport, role } = template
  if (!isEndurance(sport)) return sport === 'strength' ? Math.min(45, natural + 5) : Math.min(30, natural * 2)
  const longest = LONGEST_SESSION_MIN[sport]
  if (BRIEF_ROLES.includes(role)) return Math.min(longest, natural + 10)
  if (role === 'intro' && sport === 'swim') return natural + 5
  if (template.isClassic) return Math.min(longest, natural + 15)
  if (isContinuous(template) || isLong(template)) return longest
  const extra = (sport === 'bike' ? 60 : 30) * (STRETCHY_ROLES.includes(role) ? 2 : 1)
  return Math.min(longest, natural + (sport === 'swim' ? extra / 2 : extra))
}

export const minutesRange: (template: SessionTemplate, paces: Paces) => MinutesRange = cachedByPaces(
  (template, paces) => {
    const natural = Math.round(totalSeconds(template.steps, template.sport, paces) / 60)
    const least = Math.min(natural, leastMinutes(template, paces))
    const whole = totalSeconds(tightened(template, template.steps), template.sport, paces) / 60
    return {
      least,
      whole: isContinuous(template) ? least : Math.max(least, Math.round(whole)),
      natural,
      most: Math.max(natural, mostMinutes(template, natural)),
    }
  },
)

/**
 * Trims easy time first, then takes out work, and fills what is left over with easy time. Where not even
 * one effort fits between a safe warm-up and cool-down, all of the time is easy.
 */
export function fitForm(template: SessionTemplate, paces: Paces, minutes: number, workScale = 1): Form {
  const seconds = Math.max(1, Math.round(minutes)) * 60
  for (const form of formsOf(template)) {
    if (form.workShare > workScale + 1e-9 && !isContinuous(template)) continue
    const steps = trimmed(template, form.steps, paces, seconds + 30)
    if (steps) return { ...form, steps: stretched(template, steps, paces, seconds) }
  }
  const keepsPurpose = isContinuous(template)
  return { steps: stretched(template, [], paces, seconds), workShare: keepsPurpose ? 1 : 0, keepsPurpose }
}

/** The steps that fill `minutes`, with at most `workScale` of the template's work. Never harder than written. */
export function fitSteps(template: SessionTemplate, paces: Paces, minutes: number, workScale = 1): Step[] {
  return fitForm(template, paces, minutes, workScale).steps
}

/** A template's name counts its efforts, so a session with fewer of them goes by its family's name. */
export function fittedName(template: SessionTemplate, paces: Paces, minutes: number, workScale = 1): string {
  const isWhole = workScale >= 1 && minutes >= minutesRange(template, paces).whole
  return isWhole ? template.name : template.familyName
}

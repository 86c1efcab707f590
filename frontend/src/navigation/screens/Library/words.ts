import type { Listing } from '@coach/engine/advice'
import { flattenSteps } from '@coach/engine/library'
import { PHASE_NAMES } from '@coach/engine/records'
import type { Profile, SessionTemplate, TemplatePhase } from '@coach/engine/records'
import { capitalised, formatMinutes } from '@coach/engine/units'
import { formatShortAmount, stepsOver } from '@coach/engine/workout'
import { SPORT_NAMES } from '../../../components'
import { keepSetsTogether } from '../../../components/keepSetsTogether'

export function phaseName(phase: TemplatePhase): string {
  return phase === 'return' ? 'Return from illness' : PHASE_NAMES[phase]
}

export function sessionCount(count: number): string {
  return `${count} ${count === 1 ? 'session' : 'sessions'}`
}

export function familyCount(count: number, areFavourites = false): string {
  return `${count} ${areFavourites ? 'favourite ' : ''}${count === 1 ? 'family' : 'families'}`
}

/** "45 min", or for a session by distance "10 miles, 1 h 45 min". */
export function sizeWords({ template, minutes, distanceM }: Listing, profile: Profile): string {
  const [step] = distanceM ? flattenSteps(stepsOver(template, profile, distanceM)) : []
  const time = formatMinutes(minutes)
  return step ? `${formatShortAmount(step, template.sport, profile)}, ${time}` : time
}

/** What sets a level apart, for a list that has already named the family. */
export function levelName({ name, familyName }: SessionTemplate): string {
  const own = name.slice(familyName.length).replace(/^:? /, '')
  return keepSetsTogether(capitalised(own))
}

export const SPORT_OPTIONS = (['run', 'bike', 'swim', 'strength', 'mobility'] as const).map((value) => ({
  value,
  label: SPORT_NAMES[value],
}))

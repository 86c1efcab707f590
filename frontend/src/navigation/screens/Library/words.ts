import { PHASE_NAMES } from '@coach/engine/records'
import type { SessionTemplate, TemplatePhase } from '@coach/engine/records'
import { capitalised } from '@coach/engine/units'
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

/** What sets a level apart, for a list that has already named the family. */
export function levelName({ name, familyName }: SessionTemplate): string {
  const own = name.slice(familyName.length).replace(/^:? /, '')
  return keepSetsTogether(capitalised(own))
}

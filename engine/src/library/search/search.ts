import type { SessionTemplate } from '../../records'
import { TEMPLATES } from '../catalogue'
import type { Paces } from '../paces'
import { WEIGHTS } from './entries'
import { passes } from './filters'
import type { TemplateFilters } from './filters'
import { LONGEST_QUERY, termsOf } from './query'
import type { Term } from './query'
import { scoresOf } from './score'
import { indexOf } from './searchIndex'
import type { SearchIndex } from './searchIndex'
import { squeezed } from './words'

export interface TemplateQuery extends TemplateFilters {
  q?: string
  /** Lengths in `q` are then this athlete's, and otherwise a middling one's. */
  paces?: Paces
}

const WHOLE_NAME_SCORE = 1000
const NAME_START_SCORE = 100

/** The summed scores of the sessions that answer every term, and 0 for the rest. A word that no session has is passed over. */
function scoresOfAll(terms: Term[], index: SearchIndex, leastWeight: number, paces?: Paces): Float32Array {
  const [totals, ...others] = terms.flatMap((term) => scoresOf(term, index, leastWeight, paces) ?? [])
  if (!totals) return new Float32Array(index.templates.length)
  for (const scores of others) {
    for (let place = 0; place < totals.length; place++) {
      totals[place] = totals[place] && scores[place] ? totals[place]! + scores[place]! : 0
    }
  }
  return totals
}

/** Every match, best first: by name, then by exact words, then by their beginnings, then by near spellings. */
export function searchTemplates(
  { q = '', paces, ...filters }: TemplateQuery,
  templates: readonly SessionTemplate[] = TEMPLATES,
): SessionTemplate[] {
  const terms = termsOf(q)
  if (terms.length === 0) return templates.filter((template) => passes(template, filters))
  const index = indexOf(templates)
  const typed = q.slice(0, LONGEST_QUERY).trim()
  const [name, isSeveralWords] = [squeezed(typed), /[\s-]/.test(typed)]
  // A passing mention counts only when nothing is really about what was asked for.
  for (const leastWeight of [WEIGHTS.step, WEIGHTS.mention]) {
    const scores = scoresOfAll(terms, index, leastWeight, paces)
    const found: number[] = []
    for (let place = 0; place < templates.length; place++) {
      const known = index.names[place]!
      if (known === name) scores[place]! += WHOLE_NAME_SCORE
      else if (isSeveralWords && known.startsWith(name)) scores[place]! += NAME_START_SCORE
      if (scores[place]! > 0 && passes(templates[place]!, filters)) found.push(place)
    }
    if (found.length > 0)
      return found.sort((a, b) => scores[b]! - scores[a]! || a - b).map((place) => templates[place]!)
  }
  return []
}

/** Builds the index ahead of the first keystroke. */
export function prepareSearch(): void {
  indexOf(TEMPLATES)
}

export interface FamilyMatches {
  best: SessionTemplate
  /** The family's matching levels, easiest first. */
  levels: SessionTemplate[]
}

/** One entry a family, in the order of each family's best match. */
export function groupByFamily(matches: readonly SessionTemplate[]): FamilyMatches[] {
  const groups = new Map<string, FamilyMatches>()
  for (const template of matches) {
    const group = groups.get(template.family)
    if (group) group.levels.push(template)
    else groups.set(template.family, { best: template, levels: [template] })
  }
  for (const { levels } of groups.values()) levels.sort((a, b) => a.level - b.level)
  return [...groups.values()]
}

import type { SessionTemplate } from '../../records'
import { TEMPLATES } from '../catalogue'
import type { Paces } from '../paces'
import { ANY_SPORT_WORD, WEIGHTS } from './entries'
import { filtered } from './filters'
import type { TemplateFilters } from './filters'
import { LONGEST_QUERY, plainQuery, termsOf } from './query'
import type { Term } from './query'
import { scoresOf } from './score'
import { indexOf, raise } from './searchIndex'
import type { SearchIndex } from './searchIndex'
import { phraseOf, squeezed } from './words'

export interface TemplateQuery extends TemplateFilters {
  q?: string
  /** Lengths in `q` are then this athlete's, and otherwise a middling one's. */
  paces?: Paces
  /** The athlete's own sessions, which come first among equals. Their index is kept for as long as this array is. */
  own?: readonly SessionTemplate[]
}

export interface SearchResult {
  /** Best first: by name, then by exact words, then by their beginnings, then by near spellings. */
  matches: SessionTemplate[]
  /** Words of the query that the matches don't answer. */
  passedOver: string[]
}

const MOST_SCORE = 10_000
const WHOLE_NAME_SCORE = 1000
const NAME_START_SCORE = 100

interface Scored {
  term: Term
  /** Null for a word that no session has. */
  scores: Float32Array | null
}

/** For a query that is a session's name or its start, or a name for its family. Null for any other. */
function nameScores(typed: string, plain: string, index: SearchIndex): Float32Array | null {
  const { names, parts } = index
  const phrase = `phrase:${phraseOf(plain)}`
  const [name, isSeveralWords] = [squeezed(typed), /[\s-]/.test(typed)]
  const scores = new Float32Array(names.length)
  const initial = name.charCodeAt(0)
  let isName = parts.some(({ postings }) => postings.has(phrase))
  raise(scores, index, phrase, 1)
  for (let place = 0; place < names.length; place++) {
    const known = names[place]!
    if (known.charCodeAt(0) !== initial || !(isSeveralWords ? known.startsWith(name) : known === name))
      continue
    scores[place]! += known === name ? WHOLE_NAME_SCORE : NAME_START_SCORE
    isName = true
  }
  return isName ? scores : null
}

/** The sessions that are named or that answer every term, best first. */
function ranked(
  { templates, leads }: SearchIndex,
  named: Float32Array | null,
  byTerm: Float32Array[],
): SessionTemplate[] {
  const count = templates.length
  const ranks: number[] = []
  for (let place = 0; place < count; place++) {
    let total = 0
    for (let at = 0; at < byTerm.length && (at === 0 || total > 0); at++) {
      const score = byTerm[at]![place]!
      total = score > 0 ? total + score : 0
    }
    if (named) total += named[place]!
    // Score and place in one number sort natively, many times faster than by a comparing function.
    if (total > 0) ranks.push(Math.round((MOST_SCORE - total - leads[place]!) * 1000) * count + place)
  }
  const matches: SessionTemplate[] = []
  for (const rank of Float64Array.from(ranks).sort()) matches.push(templates[rank % count]!)
  return matches
}

/** A word that no session has is passed over. Where no session has all the rest, so is the least telling one. */
export function searchLibrary({ q = '', paces, own = [], ...filters }: TemplateQuery): SearchResult {
  const plain = plainQuery(q)
  const terms = termsOf(plain)
  if (terms.length === 0) return { matches: filtered([...own, ...TEMPLATES], filters), passedOver: [] }
  const index = indexOf(own)
  const named = nameScores(q.slice(0, LONGEST_QUERY).trim(), plain, index)
  const scored = (leastWeight: number): Scored[] =>
    terms.map((term) => ({ term, scores: scoresOf(term, index, leastWeight, paces) }))
  let isUnderstood = false
  const resultOf = (all: Scored[], dropped?: Term): SearchResult => {
    const used = all.filter(({ term, scores }) => scores && term !== dropped)
    const found = ranked(
      index,
      named,
      used.map(({ scores }) => scores!),
    )
    isUnderstood ||= found.length > 0
    const unused = named ? [] : all.filter((each) => !used.includes(each))
    return {
      matches: filtered(found, filters),
      passedOver: unused.map(({ term }) => term.typed),
    }
  }
  const exact = scored(WEIGHTS.step)
  const strict = resultOf(exact)
  // A passing mention counts only when nothing is really about what was asked for.
  const whole = strict.matches.length > 0 ? strict : resultOf(scored(WEIGHTS.mention))
  if (isUnderstood) return whole
  // First goes a word that was only guessed at or mentioned, and else the one whose loss widens the search least.
  const [best] = exact
    .filter(
      ({ term, scores }) =>
        scores && term.type !== 'without' && !(term.type === 'word' && ANY_SPORT_WORD.has(term.word)),
    )
    .map(({ term, scores }) => ({
      result: resultOf(exact, term),
      isTelling: term.type !== 'word' || scores!.some((score) => score >= WEIGHTS.trait),
    }))
    .filter(({ result }) => result.matches.length > 0)
    .sort(
      (a, b) =>
        Number(a.isTelling) - Number(b.isTelling) || a.result.matches.length - b.result.matches.length,
    )
  return best?.result ?? whole
}

export function searchTemplates(query: TemplateQuery): SessionTemplate[] {
  return searchLibrary(query).matches
}

/** Builds the index ahead of the first keystroke. */
export function prepareSearch(): void {
  indexOf()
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

import type { Role, SessionTemplate } from '../../records'
import type { Paces } from '../paces'
import { WEIGHTS } from './entries'
import { minutesOf, usualLength } from './lengths'
import type { Term } from './query'
import type { SearchIndex } from './searchIndex'
import { isWithinSlips } from './words'

const EXACT = 1
const PREFIX = 0.7
const FUZZY = 0.4
/** Each further reading of an amount counts this much of the one before. */
const NEXT_READING = 0.8
const LENGTH_SCORE = 20
/** Seldom what someone who only names a length is after. */
const OCCASIONAL: Role[] = ['test', 'opener', 'comeback']

type Match = [key: string, closeness: number]

/** The indexed words that a typed one may mean. Typos are tried only when it isn't a word or the start of one. */
function matchesOf(word: string, { vocabulary, postings }: SearchIndex): Match[] {
  const isWhole = postings.get(word)?.weights.some((weight) => weight >= WEIGHTS.sport)
  const begun = isWhole ? [word] : vocabulary.filter((known) => known.startsWith(word))
  if (begun.length > 0) return begun.map((known) => [known, known === word ? EXACT : PREFIX])
  if (word.length < 3 || /\d/.test(word)) return []
  for (const slips of word.length >= 7 ? [1, 2] : [1]) {
    const whole = vocabulary.filter((known) => isWithinSlips(word, known, slips))
    if (whole.length > 0) return whole.map((known) => [known, known[0] === word[0] ? FUZZY : FUZZY / 2])
    if (slips > 1 || word.length < 4) continue
    const isStart = (known: string, more: number) =>
      isWithinSlips(word, known.slice(0, word.length + more), 1)
    const started = vocabulary.filter(
      (known) => known[0] === word[0] && (isStart(known, 0) || isStart(known, 1)),
    )
    if (started.length > 0) return started.map((known) => [known, FUZZY])
  }
  return []
}

function lengthScore(template: SessionTemplate, minutes: number, paces?: Paces): number {
  const miss = Math.abs(minutesOf(template, paces) - minutes) / Math.max(5, minutes * 0.12)
  const near = miss <= 1 ? LENGTH_SCORE - 5 * miss - (OCCASIONAL.includes(template.role) ? 5 : 0) : 0
  return Math.max(near, usualLength(template, minutes) === minutes ? LENGTH_SCORE - 0.5 : 0)
}

/** How well each session answers a term, counting only entries of at least `leastWeight`. Null for an unknown word. */
export function scoresOf(
  term: Term,
  index: SearchIndex,
  leastWeight: number,
  paces?: Paces,
): Float32Array | null {
  const scores = new Float32Array(index.templates.length)
  if (term.type === 'between') {
    return scores.map((_, place) => {
      const minutes = minutesOf(index.templates[place]!, paces)
      return Number(minutes >= term.least && minutes <= term.most)
    })
  }
  if (term.type === 'length') {
    index.templates.forEach((template, place) => (scores[place] = lengthScore(template, term.minutes, paces)))
  }
  const loose = (term.type === 'keys' && leastWeight === WEIGHTS.mention && term.looseKeys) || []
  const matches: Match[] =
    term.type === 'word'
      ? matchesOf(term.word, index)
      : [...term.keys, ...loose].map((key, at) => [key, NEXT_READING ** at])
  if (matches.length === 0) return null
  for (const [key, closeness] of matches) {
    const { places = [], weights = [] } = index.postings.get(key) ?? {}
    for (let at = 0; at < places.length; at++) {
      const [place, weight] = [places[at]!, weights[at]!]
      if (weight >= leastWeight) scores[place] = Math.max(scores[place]!, weight * closeness)
    }
  }
  return scores
}

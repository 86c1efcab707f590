import type { Paces } from '../paces'
import { WEIGHTS } from './entries'
import { matchesOf } from './matches'
import type { Term } from './query'
import { raise } from './searchIndex'
import type { SearchIndex } from './searchIndex'
import { boundScores, distanceScores, lengthScores } from './sizes'

/** Each further reading of an amount counts this much of the one before. */
const NEXT_READING = 0.8

function wordScores(word: string, index: SearchIndex, leastWeight: number): Float32Array | null {
  const matches = matchesOf(word, index)
  if (matches.length === 0) return null
  const scores = new Float32Array(index.templates.length)
  for (const [key, closeness] of matches) raise(scores, index, key, closeness, leastWeight)
  return scores
}

/** How well each session answers a term, counting only entries of at least `leastWeight`. Null for an unknown word. */
export function scoresOf(
  term: Term,
  index: SearchIndex,
  leastWeight: number,
  paces?: Paces,
): Float32Array | null {
  const withKeys = (scores: Float32Array, keys: string[]) => {
    keys.forEach((key, at) => raise(scores, index, key, NEXT_READING ** at, leastWeight))
    return scores
  }
  switch (term.type) {
    case 'word':
      return wordScores(term.word, index, leastWeight)
    case 'without':
      return wordScores(term.word, index, WEIGHTS.trait)?.map((score) => (score ? 0 : 1)) ?? null
    case 'between':
      return boundScores(term.least, term.most, index, paces)
    case 'length':
      return withKeys(lengthScores(term.minutes, index, paces), term.keys)
    case 'distance':
      return withKeys(distanceScores(term.metres, index, paces), term.keys)
    case 'keys': {
      const loose = (leastWeight === WEIGHTS.mention && term.looseKeys) || []
      return withKeys(new Float32Array(index.templates.length), [...term.keys, ...loose])
    }
  }
}

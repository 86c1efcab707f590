import { ANY_SPORT_WORD } from './entries'
import type { SearchIndex } from './searchIndex'
import { isWithinSlips } from './words'

const EXACT = 1
const PREFIX = 0.7
const FUZZY = 0.4

type Match = [key: string, closeness: number]

/** The indexed words that a typed one may mean. Typos are tried only when it isn't a word or the start of one. */
export function matchesOf(word: string, { parts }: SearchIndex): Match[] {
  if (ANY_SPORT_WORD.has(word)) return [[word, EXACT]]
  const sameInitial = parts.flatMap(({ wordsByInitial }) => wordsByInitial.get(word[0]!) ?? [])
  const begun = sameInitial.filter((known) => known.startsWith(word))
  if (begun.length > 0) return begun.map((known) => [known, known === word ? EXACT : PREFIX])
  if (word.length < 4 || /\d/.test(word)) return []
  for (const slips of word.length >= 8 ? [1, 2] : [1]) {
    const isNear = (known: string) => isWithinSlips(word, known, slips)
    const whole = sameInitial.filter(isNear)
    if (whole.length > 0) return whole.map((known) => [known, FUZZY])
    // The first letter is seldom the wrong one, and then the only slip.
    const mayBeNear = (known: string) => known[1] === word[1] || known[0] === word[1] || known[1] === word[0]
    const others = slips > 1 ? [] : parts.flatMap(({ words }) => words.filter(mayBeNear).filter(isNear))
    if (others.length > 0) return others.map((known) => [known, FUZZY / 2])
    if (slips > 1) continue
    const isStart = (known: string, more: number) =>
      isWithinSlips(word, known.slice(0, word.length + more), 1)
    const started = sameInitial.filter((known) => isStart(known, 0) || isStart(known, 1))
    if (started.length > 0) return started.map((known) => [known, FUZZY])
  }
  return []
}

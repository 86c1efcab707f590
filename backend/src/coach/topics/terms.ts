import { stemmer } from 'stemmer'
import { once, readData } from '../data'
import { daysNamedIn } from '../language/dates'
import type { NamedDays } from '../language/dates'
import { rewrite, rewritesOf } from '../language/pattern'
import { findQuantities } from '../language/quantities'
import type { Quantity } from '../language/readers'

/** A word by its stem, or a day or an amount by its class, and then any wider classes that it belongs to. */
type Term = [string, ...string[]]

function dayClass({ name, form }: NamedDays): string {
  if (/^(?:last|yesterday)| ago$/.test(name)) return form === 'week' ? 'PASTWEEK+PAST' : 'PAST'
  if (form === 'week' || form === 'length') return form.toUpperCase() + 'LONG'
  if (/\d/.test(name)) return 'ONDATE+DAY'
  return /^(?:today|tonight|this [mae])/.test(name) ? 'TODAY+DAY' : 'DAY'
}

const RACE_NAMES: Record<number, string> = { 5000: '5k+FAR', 10_000: '10k+FAR' }
const LONGEST_REPETITION_M = 1700

function quantityClass(quantity: Quantity): string {
  if (quantity.kind === 'DISTANCE')
    return RACE_NAMES[quantity.metres] ?? (quantity.metres < LONGEST_REPETITION_M ? 'METRES' : 'FAR')
  if (quantity.kind !== 'TIME') return quantity.kind
  if (quantity.form === 'units') return quantity.text.includes('h') ? 'HOURS+LENGTH' : 'LENGTH'
  return quantity.form === 'clock' ? 'CLOCK' : 'NUMBER'
}

const NAMED_FIGURES = rewritesOf('namedFigures')
/** Any day will do, since only the form of a day's name is read. */
const SOME_DAY = '2027-01-04'

function tokensOf(text: string): string[] {
  const named = rewrite(text, NAMED_FIGURES)
  const days = daysNamedIn(named, SOME_DAY)
  const outline = (days[0]?.lead ?? ` ${named} `) + days.map((day) => dayClass(day) + day.trail).join('')
  const { skeleton, quantities } = findQuantities(outline)
  return (skeleton.match(/[\w+]+/g) ?? []).map((token) =>
    token === quantities[0]?.kind ? quantityClass(quantities.shift() as Quantity) : token,
  )
}

interface Words {
  slight: string
  exact: Record<string, string>
  same: string[]
  kinds: Record<string, string>
}

const stemOf = (token: string): string => (/^[a-z]+$/.test(token) ? stemmer(token) : token)
const LONGEST_PHRASE = 4

const words = once(() => {
  const { slight, exact, same, kinds } = readData<Words>('words.yaml')
  const stems = (phrase: string): string => phrase.split(' ').map(stemOf).join(' ')
  const listed = (lines: [string, string][]): Map<string, string> =>
    new Map(lines.flatMap(([name, line]) => line.split(', ').map((phrase) => [stems(phrase), name])))
  return {
    slight: new Set(stems(slight).split(' ')),
    exact: new Map(Object.entries(exact)),
    same: listed(same.map((line) => [stemOf(line.split(', ')[0] ?? ''), line])),
    kinds: listed(Object.entries(kinds)),
  }
})

export const withoutSlightWords = (text: string): string =>
  text.replace(/\S+ ?/g, (word) => (words().slight.has(stemOf(word.trim())) ? '' : word)).trim()

function termsOf(text: string): Term[] {
  const { exact, same, kinds } = words()
  const stems = tokensOf(text).map((token) => stemOf(exact.get(token) ?? token))
  const terms: Term[] = []
  for (let place = 0; place < stems.length;) {
    const phrase = stems.slice(place, place + LONGEST_PHRASE)
    while (phrase.length > 1 && !same.has(phrase.join(' '))) phrase.pop()
    const term = (same.get(phrase.join(' ')) ?? phrase.join(' ')).split('+') as Term
    const kind = kinds.get(term[0]) ?? kinds.get(`${terms.at(-1)?.[0]} ${term[0]}`)
    terms.push(kind ? [...term, kind] : term)
    place += phrase.length
  }
  return terms
}

const WEIGHTS = { word: 1, slight: 0.6, kind: 0.7, pair: 0.4, opening: 0.3 }

/** What normalised text is compared by: its words, their classes, neighbours in pairs, and each word with the first. */
export function featuresOf(text: string): Map<string, number> {
  const features = new Map<string, number>()
  const terms = termsOf(text)
  for (const [place, term] of terms.entries()) {
    const [word, ...kinds] = term
    const before = terms[place - 1] ?? ['^']
    const isSlight = words().slight.has(word)
    for (const kind of kinds) features.set(kind, WEIGHTS.kind)
    features.set(word, isSlight ? WEIGHTS.slight : WEIGHTS.word)
    features.set(`${before[0]} ${word}`, WEIGHTS.pair).set(`${before.at(-1)} ${term.at(-1)}`, WEIGHTS.pair)
    if (!isSlight && place > 0) features.set(`${terms[0]?.[0]}>${word}`, WEIGHTS.opening)
  }
  return features
}

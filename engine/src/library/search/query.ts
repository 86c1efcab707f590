import { METRES_PER_MILE, METRES_PER_YARD } from '../../units'
import { ANY_SPORT_WORD } from './entries'
import { withFigures } from './spokenAmounts'
import { plainText, tokensOf, wordsOf } from './words'

export const LONGEST_QUERY = 200
const MOST_WORDS = 12
/** Below this, "3 min" can only mean a repetition. */
const SHORTEST_SESSION_MIN = 5
const LONGEST_REPETITION_M = 2000
const OUTING_WORDS = new Set([
  'easy',
  'long',
  'recovery',
  'endurance',
  'continuous',
  'walk',
  'tempo',
  'steady',
  'threshold',
  'water',
  'pool',
  'treadmill',
  'trail',
])
const SET_WORDS = new Set([
  'rep',
  'repeat',
  'repetition',
  'interval',
  'pace',
  'test',
  'trial',
  'timetrial',
  'couch',
])
const RACE_NAMES: Record<number, string> = { 5: '5k', 10: '10k', 21: 'halfmarathon', 42: 'marathon' }
const RACES = Object.values(RACE_NAMES)

/** One thing asked for. `keys` are the index entries that it may mean, likeliest first, and `looseKeys` the next best. */
type Meaning =
  | { type: 'word'; word: string }
  | { type: 'without'; word: string }
  | { type: 'distance'; metres: number; keys: string[] }
  | { type: 'keys'; keys: string[]; looseKeys?: string[] }
  | { type: 'length'; minutes: number; keys: string[] }
  | { type: 'between'; least: number; most: number }
export type Term = Meaning & { typed: string }

const NUMBER = String.raw`(\d+(?:\.\d+)?)`
const UNIT = String.raw`(min(?:ute)?s?|s(?:ec(?:ond)?s?)?|mi(?:le[rs]?)?|m(?:et(?:er|re)s?|s)?|y(?:ar)?ds?|k(?:ilomet(?:er|re)s?|ms?|s)?|reps?)`
const pattern = (source: string) => new RegExp(source, 'g')

/** What an amount may mean as a step: "400s" are 400 m repeats, and "30s" are seconds. */
function amountsOf(value: number, unit = ''): string[] {
  if (unit.startsWith('min')) return [`${value * 60}s`]
  if (unit.startsWith('mi')) return [`${Math.round(value * METRES_PER_MILE)}m`, `${value * 1600}m`]
  if (unit.startsWith('k')) return [`${value * 1000}m`]
  if (unit.startsWith('r')) return [`${value}r`]
  if (unit === 's' && value >= 50 && value % 25 === 0) return [`${value}m`]
  if (unit.startsWith('s')) return [`${value}s`]
  if (value === 1600) return ['1600m', ...amountsOf(1, 'mi')]
  if (unit.startsWith('y') || value >= 100) return [`${value}m`]
  return unit ? [`${value}m`, `${value * 60}s`] : [`${value * 60}s`, `${value}m`, `${value}s`, `${value}r`]
}

/** True metres, where the unit is one of distance. "45m" is minutes. */
function metresOf(value: number, unit: string): number | null {
  if (/^mi(?!n)/.test(unit)) return value * METRES_PER_MILE
  if (unit.startsWith('k')) return value * 1000
  if (unit.startsWith('y')) return value * METRES_PER_YARD
  if (unit === '') return value >= 1000 ? value : null
  return /^m(?!i)/.test(unit) && value >= 100 ? value : null
}

function amountTerm(digits: string, unit = ''): Meaning {
  const value = Number(digits)
  const keys = amountsOf(value, unit).map((amount) => `rep:${amount}`)
  if (unit === '') keys.push(digits)
  const metres = metresOf(value, unit)
  if (metres !== null) {
    const race = unit.startsWith('k') ? RACE_NAMES[Math.floor(metres / 1000)] : undefined
    return { type: 'distance', metres: Math.round(metres), keys: race ? [race, ...keys] : keys }
  }
  const isMinutes = unit.startsWith('min') || ((unit === '' || unit === 'm') && value < 100)
  return isMinutes && value >= SHORTEST_SESSION_MIN
    ? { type: 'length', minutes: value, keys }
    : { type: 'keys', keys }
}

function setTerm(count: string, digits: string, unit?: string): Meaning {
  const amounts = amountsOf(Number(digits), unit)
  return {
    type: 'keys',
    keys: amounts.map((each) => `set:${count}x${each}`),
    looseKeys: amounts.map((each) => `rep:${each}`),
  }
}

const between = (least: number, most: number): Meaning => ({ type: 'between', least, most })

const READERS: [RegExp, (...groups: string[]) => Meaning][] = [
  [/\bz(?:one)? ?([1-5])\b/g, (zone) => ({ type: 'keys', keys: [`zone:${zone}`] })],
  [pattern(String.raw`\b(\d+) ?x ?${NUMBER}(?: ?${UNIT})?\b`), setTerm],
  [/\b(\d+) ?x(?= |$)/g, (count) => ({ type: 'keys', keys: [`count:${count}`] })],
  [
    /(?:\b(?:under|below|max|within|less than|up to)|<=?) ?(\d+) ?(?:min\w*|m)\b/g,
    (most) => between(0, Number(most)),
  ],
  [
    /(?:\b(?:over|above|more than|at least)|>=?) ?(\d+) ?(?:min\w*|m)\b/g,
    (least) => between(Number(least), Infinity),
  ],
  [
    /(?<![\d-])([1-9]\d) ?(?:-|to) ?([1-9]\d+) ?min\w*/g,
    (one, other) => between(Math.min(+one, +other), Math.max(+one, +other)),
  ],
  [pattern(String.raw`(?<![\w/.])${NUMBER}(?:[ -]?${UNIT})?(?![\w/])`), amountTerm],
  [/\bmiles?\b/g, () => amountTerm('1', 'mi')],
  [/\bno (\p{L}+)/gu, (word) => ({ type: 'without', word: wordsOf(word)[0] ?? word })],
]

/** Without a sport, "10k" is a race and "1000 m" a repetition. With one, or with "easy", they are how far to go. */
function settled(term: Term, terms: Term[]): Term {
  if (term.type !== 'distance') return term
  const { metres, keys } = term
  const isOuting = terms.some(
    (other) => other.type === 'word' && (ANY_SPORT_WORD.has(other.word) || OUTING_WORDS.has(other.word)),
  )
  const isSet = terms.some((other) => other.type === 'word' && SET_WORDS.has(other.word))
  const isWhole = metres > LONGEST_REPETITION_M && !keys.some((key) => RACES.includes(key))
  return !isSet && (isOuting || isWhole) ? term : { type: 'keys', keys, typed: term.typed }
}

/** What search reads of a query, made plain. */
export function plainQuery(query: string): string {
  return plainText(query.slice(0, LONGEST_QUERY))
}

export function termsOf(plain: string): Term[] {
  const terms: Term[] = []
  let rest = withFigures(plain)
  for (const [reader, term] of READERS) {
    rest = rest.replace(reader, (typed, ...groups: unknown[]) => {
      terms.push({ ...term(...(groups.slice(0, -2) as string[])), typed })
      return ' '
    })
  }
  for (const typed of tokensOf(rest))
    for (const word of wordsOf(typed)) terms.push({ type: 'word', word, typed })
  return terms.slice(0, MOST_WORDS).map((term) => settled(term, terms))
}

export interface Asked {
  minutes?: number
  metres?: number
}

/** The length or distance of the whole session that a query names, as in "45 min ride" or "10 mile run". */
export function sizeAsked(query: string): Asked {
  const term = termsOf(plainQuery(query)).find(({ type }) => type === 'length' || type === 'distance')
  return term?.type === 'length'
    ? { minutes: term.minutes }
    : term?.type === 'distance'
      ? { metres: term.metres }
      : {}
}

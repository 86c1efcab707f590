import { plainText, wordsOf } from './words'

export const LONGEST_QUERY = 200
const MOST_WORDS = 12
/** Below this, "3 min" can only mean a repetition. */
const SHORTEST_SESSION_MIN = 5

/** One thing asked for. `keys` are the index entries that it may mean, likeliest first, and `looseKeys` the next best. */
export type Term =
  | { type: 'word'; word: string }
  | { type: 'keys'; keys: string[]; looseKeys?: string[] }
  | { type: 'length'; minutes: number; keys: string[] }
  | { type: 'between'; least: number; most: number }

const NUMBER = String.raw`(\d+(?:\.\d+)?)`
const UNIT = String.raw`(min(?:ute)?s?|s(?:ec(?:ond)?s?)?|mi(?:les?)?|m(?:et(?:er|re)s?|s)?|y(?:ar)?ds?|k(?:m|s)?|reps?)`
const HOURS = String.raw`\b${NUMBER} ?h(?:(?:ou)?rs?)?(?: ?(\d{1,2})(?: ?m(?:in(?:ute)?s?)?)?)?\b`
const pattern = (source: string) => new RegExp(source, 'g')

/** What an amount may mean as a step: "400s" are 400 m repeats, and "30s" are seconds. */
function amountsOf(value: number, unit = ''): string[] {
  if (unit.startsWith('min')) return [`${value * 60}s`]
  if (unit.startsWith('mi')) return [`${value * 1600}m`]
  if (unit.startsWith('k')) return [`${value * 1000}m`]
  if (unit.startsWith('r')) return [`${value}r`]
  if (unit === 's' && value >= 50 && value % 25 === 0) return [`${value}m`]
  if (unit.startsWith('s')) return [`${value}s`]
  if (unit.startsWith('y') || (unit && value >= 100)) return [`${value}m`]
  return unit ? [`${value}m`, `${value * 60}s`] : [`${value * 60}s`, `${value}m`, `${value}s`, `${value}r`]
}

function amountTerm(digits: string, unit = ''): Term {
  const value = Number(digits)
  const keys = amountsOf(value, unit).map((amount) => `rep:${amount}`)
  const isMinutes = unit.startsWith('min') || ((unit === '' || unit === 'm') && value < 100)
  if (unit === '') keys.push(digits)
  return isMinutes && value >= SHORTEST_SESSION_MIN
    ? { type: 'length', minutes: value, keys }
    : { type: 'keys', keys }
}

function setTerm(count: string, digits: string, unit?: string): Term {
  const amounts = amountsOf(Number(digits), unit)
  return {
    type: 'keys',
    keys: amounts.map((each) => `set:${count}x${each}`),
    looseKeys: amounts.map((each) => `rep:${each}`),
  }
}

const between = (least: number, most: number): Term => ({ type: 'between', least, most })

const READERS: [RegExp, (...groups: string[]) => Term][] = [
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
  [pattern(String.raw`(?<![\w/.])(?!(?:5|10)k\b)${NUMBER}(?:[ -]?${UNIT})?(?![\w/])`), amountTerm],
  [/\bmiles?\b/g, () => amountTerm('1', 'mi')],
]

function withHoursAsMinutes(plain: string): string {
  return plain
    .replace(/\bhalf (?:an )?hour\b/g, '30 min')
    .replace(/\b(?:an? |one )?hour and a half\b/g, '90 min')
    .replace(
      /\b(one|two|three|four)[ -](?=hours?\b)/g,
      (_, word: string) => `${['one', 'two', 'three', 'four'].indexOf(word) + 1} `,
    )
    .replace(/\b(\d):([0-5]\d)\b/g, '$1h$2')
    .replace(/(\d)-(?=h)/g, '$1 ')
    .replace(
      pattern(HOURS),
      (_, hours: string, minutes = '0') => `${Math.round(Number(hours) * 60 + Number(minutes))} min`,
    )
    .replace(/\b(?:an )?hour\b/g, '60 min')
}

export function termsOf(query: string): Term[] {
  const terms: Term[] = []
  let rest = withHoursAsMinutes(plainText(query.slice(0, LONGEST_QUERY)))
  for (const [reader, term] of READERS) {
    rest = rest.replace(reader, (_, ...groups: unknown[]) => {
      terms.push(term(...(groups.slice(0, -2) as string[])))
      return ' '
    })
  }
  for (const word of wordsOf(rest)) terms.push({ type: 'word', word })
  return terms.slice(0, MOST_WORDS)
}

/** The session length that a query names, as in "45 min ride". */
export function minutesAsked(query: string): number | null {
  return termsOf(query).find((term) => term.type === 'length')?.minutes ?? null
}

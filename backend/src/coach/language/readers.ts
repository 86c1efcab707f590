import { RUN_METRES } from '@coach/engine/race'
import type { Units } from '@coach/engine/records'
import { METRES_PER_MILE, METRES_PER_YARD } from '@coach/engine/units'
import { listOf, oneOf } from './pattern'

/** `units` says what it counts (3h 45m), `clock` could be hours or minutes (3:45), and `bare` is a lone number. */
export interface Duration {
  form: 'units' | 'clock' | 'bare'
  /** In a form that the engine's parser reads. */
  text: string
}

export type Quantity =
  | ({ kind: 'TIME' } & Duration)
  | ({ kind: 'PACE'; per: Units | null } & Duration)
  | { kind: 'SPEED'; metresPerHour: number }
  | { kind: 'PERCENT'; value: number }
  | { kind: 'DISTANCE'; metres: number }
  | { kind: 'DATE' | 'OCLOCK' | 'NUMBER' }

type Parts = Partial<Record<string, string>>
export type Reader<Result> = readonly [RegExp, (parts: Parts) => Result]

/** Matches at one position only, and up to the end of a word. */
export const here = (source: string): RegExp => new RegExp(`${oneOf(source)}(?= )`, 'y')

export const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ')
export const MONTH = oneOf(`jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|
  sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?`)

const NUMBER = '\\d+(?:\\.\\d+)?'
export const TH = '(?:st|nd|rd|th)'
/** Between the two ends of "18 to 20 March". */
export const DATE_LINK = '(?:to|or|and|until|till|through)'
const COUNTED = listOf('counted')
const COUNTS = listOf('counts')
const NO_TIME_FOLLOWS = '(?! (?:hours|minutes|seconds|[0-5]\\d)\\b)'

/** A number that belongs to what follows it is not the tail of a time: "20 minutes 5 km". */
const UNCLAIMED = `(?= )(?! (?:${COUNTED}|km|miles|metres|percent|am|pm|${TH}|hours)\\b)`
const AND = '(?: ,)?(?: and)?'
const SECONDS = `(?:${AND} (?<s>\\d\\d?) seconds| (?<s2>\\d\\d)${UNCLAIMED}(?! minutes))?`
const MINUTES = `(?:${AND} (?<m>\\d\\d?) minutes|(?: and)? (?:oh )?(?<m2>\\d\\d?)${UNCLAIMED}(?! seconds))?`
const AS_A_PACE = '(?<= 1?\\d \\d\\d)(?= km| miles)'

function inUnits({ h, m, m2, s, s2 }: Parts): Duration {
  const parts = [h && `${h}h`, (m ?? m2) && `${m ?? m2}m`, (s ?? s2) && `${s ?? s2}s`]
  return { form: 'units', text: parts.filter(Boolean).join(' ') }
}

function inTwoParts({ a, b, unit }: Parts): Duration {
  if (!unit) return { form: 'clock', text: `${a}:${b}` }
  return inUnits(unit === 'hours' ? { h: a, m: b } : { m: a, s: b })
}

const asTyped = (form: Duration['form']) => (parts: Parts) => ({ form, text: parts.text ?? '' })

export const DURATIONS: Reader<Duration>[] = [
  [here('(?<text>\\d+(?::\\d+){2,3})(?: hours| minutes)?'), asTyped('clock')],
  [here('(?<a>\\d+):(?<b>\\d+)(?: hours| minutes)?'), inTwoParts],
  // "3.45 hours" means 3:45, while "3.5 hours" and "3.25 hours" are fractions.
  [here('(?<a>\\d+)\\.(?!25 hours|25 minutes)(?<b>[0-5]\\d)(?: (?<unit>hours|minutes))?'), inTwoParts],
  [here('(?<h>\\d+) hours (?<m>\\d\\d?):(?<s>\\d\\d)'), inUnits],
  [here(`(?<h>${NUMBER}) hours${MINUTES}${SECONDS}`), inUnits],
  [here(`(?<m>${NUMBER}) minutes${SECONDS}`), inUnits],
  [here(`(?<s>${NUMBER}) seconds`), inUnits],
  [here(`(?<h>\\d\\d?) (?<m>[0-5]\\d)(?: and)? (?<s>[0-5]\\d)(?: seconds|${UNCLAIMED})`), inUnits],
  [here(`(?<a>\\d\\d?) (?<b>[0-5]\\d)(?: minutes| seconds| hours|${UNCLAIMED}|${AS_A_PACE})`), inTwoParts],
  [here(`(?<text>${NUMBER})`), asTyped('bare')],
]

const just = (kind: 'DATE' | 'OCLOCK' | 'NUMBER') => (): Quantity => ({ kind })
const METRES_IN: Record<string, number> = {
  metres: 1,
  yards: METRES_PER_YARD,
  km: 1000,
  kph: 1000,
  miles: METRES_PER_MILE,
  mph: METRES_PER_MILE,
}
const metresOf = ({ n, unit = '' }: Parts): number => Number(n) * (METRES_IN[unit] ?? 0)
const fixed = (metres: number) => (): Quantity => ({ kind: 'DISTANCE', metres })
const percent = ({ n }: Parts): Quantity => ({ kind: 'PERCENT', value: Number(n) })
const speed = (parts: Parts): Quantity => ({ kind: 'SPEED', metresPerHour: metresOf(parts) })
const distance = (parts: Parts): Quantity => ({ kind: 'DISTANCE', metres: metresOf(parts) })
const A_DOTTED_PACE = '[3-9]\\.[0-5][05] (?:km|miles)'

/** Numbers that say what they are, and so can't be a race time. */
export const LABELLED: Reader<Quantity>[] = [
  [here(`\\d{4}_\\d\\d_\\d\\d|\\d\\d?(?: ${TH})?(?: of)? ${MONTH}(?<!\\d may)|\\d\\d? ${TH}`), just('DATE')],
  [here(`(?<=\\b${MONTH} )[0-3]?\\d(?! km)${NO_TIME_FOLLOWS}`), just('DATE')],
  [
    here(
      `[0-3]?\\d(?:(?= ${DATE_LINK} (?:the )?\\d\\d? (?:${TH}|${MONTH}) )|(?<=${MONTH} \\d\\d? ${DATE_LINK} \\d+)${NO_TIME_FOLLOWS})`,
    ),
    just('DATE'),
  ],
  [
    here(`[\\d:.]+(?: \\d\\d)? (?:am(?! i\\b)|pm|o ?clock|in the (?:morning|evening|afternoon))`),
    just('OCLOCK'),
  ],
  [here('[\\d:.]+(?: minutes)? (?:/|per|a) 100(?: metres| yards)?'), just('NUMBER')],
  [here('\\d\\d? / \\d\\d?(?: / \\d+)?|70\\.3|140\\.6'), just('NUMBER')],
  [here('(?:19|20)[0-3]\\d(?<!(?:to|sub|under) \\d+)(?! seconds| metres| yards)'), just('NUMBER')],
  [here('26\\.2(?: miles)?'), fixed(RUN_METRES.marathon)],
  [here('13\\.1(?: miles)?'), fixed(RUN_METRES.half)],
  [here(`(?<n>${NUMBER}) percent`), percent],
  [here(`(?<n>${NUMBER}) (?<unit>kph|mph|(?:km|miles)(?= hourly))`), speed],
  [here(`(?!${A_DOTTED_PACE})(?<n>${NUMBER}) (?<unit>km|miles|metres|yards)`), distance],
  [here(`${NUMBER}(?= ${COUNTED}\\b)`), just('NUMBER')],
  [
    here(`(?<=\\b${COUNTS} )(?<!race day |(?:\\d|per|a|/) (?:km|miles) )\\d+${NO_TIME_FOLLOWS}`),
    just('NUMBER'),
  ],
]

import { METRES_PER_MILE } from '@coach/engine/units'
import { oneOf } from './pattern'

/** `units` says what it counts (3h 45m), `clock` could be hours or minutes (3:45), and `bare` is a lone number. */
export interface Duration {
  form: 'units' | 'clock' | 'bare'
  /** In a form that the engine's parser reads. */
  text: string
}

export type Quantity =
  | ({ kind: 'TIME' } & Duration)
  | ({ kind: 'PACE'; per: 'km' | 'mi' | null } & Duration)
  | { kind: 'SPEED'; metresPerHour: number }
  | { kind: 'PERCENT'; value: number }
  | { kind: 'DISTANCE'; metres: number }
  | { kind: 'DATE' | 'OCLOCK' | 'NUMBER'; text: string }

export const MONTH = oneOf(`jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|
  sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?`)

const COUNTED =
  oneOf(`weeks?|days?|months?|years?|yo|nights?|times|x|kg|kgs|kilos?|lbs?|pounds|stone|bpm|watts|ms|
  degrees?|c|f|g|grams?|ml|litres?|liters?|gels?|calories|kcal|reps?|sets|laps?|lengths|runs|rides|swims|sessions?|
  workouts?|intervals|races|marathon(?<![:.]\\d+ marathon| \\d\\d? \\d\\d marathon|(?:sub|under|break) \\d+ marathon)|
  halves|kids|children|people|feet|ft|steps|spm|rpm|dollars|euros|quid|bucks|beers|things|hills`)
const NUMBER = '\\d+(?:\\.\\d+)?'
/** A number that belongs to what follows it is not the tail of a time: "20 minutes 5 km". */
const UNCLAIMED = `(?= )(?! (?:${COUNTED}|km|miles|metres|percent|am|pm|st|nd|rd|th|hours)\\b)`
const SECONDS = `(?:(?: ,)?(?: and)? (?<s>\\d\\d?) seconds| (?<s2>\\d\\d)${UNCLAIMED}(?! minutes))?`

const sticky = (source: string): RegExp => new RegExp(`${source}(?= )`, 'y')

type Parts = Partial<Record<string, string>>
type Reader<Result> = readonly [RegExp, (parts: Parts) => Result]

function inUnits({ h, m, m2, s, s2 }: Parts): Duration {
  const parts = [h && `${h}h`, (m ?? m2) && `${m ?? m2}m`, (s ?? s2) && `${s ?? s2}s`]
  return { form: 'units', text: parts.filter(Boolean).join(' ') }
}

/** "3.45 hours" means 3:45, while "3.5 hours" and "3.75 hours" are fractions. */
function dotted({ a, b, unit }: Parts): Duration {
  return unit
    ? inUnits(unit === 'hours' ? { h: a, m: b } : { m: a, s: b })
    : { form: 'clock', text: `${a}:${b}` }
}

const DURATIONS: Reader<Duration>[] = [
  [sticky('(?<text>\\d+(?::\\d+){2,3})(?: hours| minutes)?'), ({ text = '' }) => ({ form: 'clock', text })],
  [sticky('(?<a>\\d+):(?<b>\\d+)(?: hours| minutes)?'), dotted],
  [sticky('(?<a>\\d+)\\.(?!25 (?:hours|minutes))(?<b>[0-5]\\d)(?: (?<unit>hours|minutes))?'), dotted],
  [sticky('(?<h>\\d+) hours (?<m>\\d\\d?):(?<s>\\d\\d)'), inUnits],
  [
    sticky(
      `(?<h>${NUMBER}) hours(?:(?: ,)?(?: and)? (?<m>\\d\\d?) minutes|(?: and)? (?:oh )?(?<m2>\\d\\d?)${UNCLAIMED}(?! seconds))?${SECONDS}`,
    ),
    inUnits,
  ],
  [sticky(`(?<m>${NUMBER}) minutes${SECONDS}`), inUnits],
  [sticky(`(?<s>${NUMBER}) seconds`), inUnits],
  [sticky(`(?<h>\\d\\d?) (?<m>[0-5]\\d)(?: and)? (?<s>[0-5]\\d)(?: seconds|${UNCLAIMED})`), inUnits],
  [
    sticky(
      `(?<a>\\d\\d?) (?<b>[0-5]\\d)(?: minutes| seconds| hours|${UNCLAIMED}|(?<= 1?\\d \\d\\d)(?= km| miles))`,
    ),
    dotted,
  ],
  [sticky(`(?<text>${NUMBER})`), ({ text = '' }) => ({ form: 'bare', text })],
]

const asWritten = (kind: 'DATE' | 'OCLOCK' | 'NUMBER') => (parts: Parts) => ({ kind, text: parts.text ?? '' })
const metresIn = (unit = ''): number =>
  /^(?:miles|mph)/.test(unit) ? METRES_PER_MILE : unit === 'metres' ? 1 : 1000

/** Numbers that say what they are, and so can't be a race time. */
const LABELLED: Reader<Quantity>[] = [
  [sticky('(?<text>\\d{4}_\\d\\d_\\d\\d)'), asWritten('DATE')],
  [
    sticky(
      `(?<text>\\d\\d?(?: (?:st|nd|rd|th))?(?: of)? ${MONTH}(?<!\\d may)|\\d\\d? (?:st|nd|rd|th)(?: of may| may)?)`,
    ),
    asWritten('DATE'),
  ],
  [sticky(`(?<=\\b${MONTH} )(?<text>[0-3]?\\d)(?! (?:hours|minutes|km|[0-5]\\d)\\b)`), asWritten('DATE')],
  [sticky('(?<text>\\d\\d? / \\d\\d?(?: / \\d+)?)'), asWritten('NUMBER')],
  [
    sticky(
      '(?<text>[\\d:.]+(?: \\d\\d)? (?:am(?! i\\b)|pm|o clock|oclock|in the (?:morning|evening|afternoon)))',
    ),
    asWritten('OCLOCK'),
  ],
  [sticky('(?<=(?:half|quarter) past )(?<text>\\d+)'), asWritten('OCLOCK')],
  [sticky('(?<text>[\\d:.]+)(?: minutes)? (?:/|per|a) 100(?: metres)?'), asWritten('NUMBER')],
  [sticky('(?<text>70\\.3|140\\.6|(?:19|20)[0-3]\\d(?<!(?:to|sub|under) \\d+))'), asWritten('NUMBER')],
  [
    sticky('(?<n>26\\.2|13\\.1)(?: miles)?'),
    ({ n }) => ({ kind: 'DISTANCE', metres: n === '26.2' ? 42_195 : 21_097.5 }),
  ],
  [sticky(`(?<n>${NUMBER}) percent`), ({ n }) => ({ kind: 'PERCENT', value: Number(n) })],
  [
    sticky(`(?<n>${NUMBER}) (?<unit>kph|mph|(?:km|miles) hourly)`),
    ({ n, unit }) => ({ kind: 'SPEED', metresPerHour: Number(n) * metresIn(unit) }),
  ],
  [
    sticky(`(?![3-9]\\.[0-5][05] (?:km|miles))(?<n>${NUMBER}) (?<unit>km|miles|metres)`),
    ({ n, unit }) => ({ kind: 'DISTANCE', metres: Number(n) * metresIn(unit) }),
  ],
  [sticky(`(?<text>${NUMBER})(?= ${COUNTED}\\b)`), asWritten('NUMBER')],
  [
    sticky(
      `(?<=\\b${oneOf(`zone|z|week|day|age|aged|turned|turning|turn|i am|level|x|number|bib|km|miles|rpe|hrv|ftp|
      top|wave|corral|weigh|(?:hrv|ftp|rate|readiness|score|weight|cadence) (?:is|was|of|to|at)`)} )(?<!race day |\\d (?:km|miles) |(?:per|a|/) (?:km|miles) )(?<text>\\d+)(?! (?:hours|minutes|seconds|[0-5]\\d)\\b)`,
    ),
    asWritten('NUMBER'),
  ],
]

const PER_UNIT = sticky(
  '(?: minutes)?(?: flat)?(?: pace)?(?<direction> (?:faster|quicker|slower|off))?(?<link> (?:per|a|an|each|every|/|for each|for every|to the|in))?(?: minutes)?(?: per| /)? (?<unit>km|miles)(?: s)?',
)
const PLURAL = sticky(' s')

function readAt<Result>(readers: Reader<Result>[], text: string, index: number): [Result, number] | null {
  for (const [pattern, read] of readers) {
    pattern.lastIndex = index
    const match = pattern.exec(text)
    if (match) return [read(match.groups ?? {}), pattern.lastIndex]
  }
  return null
}

interface Found {
  quantity: Quantity
  end: number
  /** A word from inside the quantity that its clause still needs: "10 seconds faster per km". */
  kept?: string
}

function quantityAt(text: string, index: number): Found | null {
  const labelled = readAt(LABELLED, text, index)
  if (labelled) return { quantity: labelled[0], end: labelled[1] }
  const [duration, end] = readAt(DURATIONS, text, index) ?? []
  if (!duration || !end) return null
  PER_UNIT.lastIndex = PLURAL.lastIndex = end
  const per = PER_UNIT.exec(text)?.groups
  if (per && !duration.text.includes('h')) {
    const quantity = { kind: 'PACE', per: per.unit === 'km' ? 'km' : 'mi', ...duration } as const
    return { quantity, end: PER_UNIT.lastIndex, kept: per.direction }
  }
  if (PLURAL.test(text)) return { quantity: { kind: 'PACE', per: null, ...duration }, end: PLURAL.lastIndex }
  return { quantity: { kind: 'TIME', ...duration }, end }
}

/** Normalised text with each quantity replaced by the name of its kind, and the quantities in their order. */
export function findQuantities(text: string): { skeleton: string; quantities: Quantity[] } {
  const quantities: Quantity[] = []
  const numberStart = /(?<= )\d/g
  let [skeleton, copied] = ['', 0]
  for (let start = numberStart.exec(text); start; start = numberStart.exec(text)) {
    const found = quantityAt(text, start.index)
    if (!found) continue
    quantities.push(found.quantity)
    skeleton += text.slice(copied, start.index) + found.quantity.kind + (found.kept ?? '')
    copied = numberStart.lastIndex = found.end
  }
  return { skeleton: skeleton + text.slice(copied), quantities }
}

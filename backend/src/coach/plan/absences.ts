import type { Day } from '@coach/engine/records'
import { anywhere, atEnd } from '../language/pattern'
import { MONTH } from '../language/readers'
import { isName } from '../language/spelling'
import type { Situation } from '../situation'
import * as cue from './cues'
import { hintIn, orEarlier } from './hints'
import { requestsIn } from './parts'
import type { Part, Request } from './parts'

export interface Absence {
  kind: 'dayOff' | 'travel'
  /** None where the coach has to ask. */
  dates: Day[]
}

const EXCEPT = atEnd('(?:except|apart from|other than)(?: for| on)? ')

function datesOf(requests: Request[], parts: Part[], kind: Absence['kind'], today: Day): Day[] {
  const excepted = parts.flatMap(({ spans }) =>
    spans.flatMap(({ lead, days }) => (EXCEPT.test(lead) ? days : [])),
  )
  const dates = requests.flatMap(({ span }) =>
    span?.endsOnReturn && kind === 'dayOff' ? span.days.slice(0, -1) : (span?.days ?? []),
  )
  return [...new Set(dates)].filter((day) => day >= today && !excepted.includes(day)).sort()
}

const SOME_OTHER_TIME = anywhere(
  `(?!may)${MONTH}|months?|weeks?|days(?! off)|few|couple|next|soon|later|sometime|christmas|easter|birthday|while|until|on (?:the|my)`,
)
const AS_A_RULE = anywhere('should|usually|normally|always|every|often|ever|after|before|when|if')
const CAN_TRAIN = anywhere('can (?:run|train|do|make|manage)|(?:is|are) (?:fine|ok|good)|free')

const ONE_DAY = anywhere('(?:a|1) (?:day off|rest day)')

function hintsOfDaysOff(parts: Part[]): Request[] {
  const busy = parts.some(({ text }) => text.startsWith('but ')) ? [] : requestsIn(parts, cue.BUSY)
  return [
    ...requestsIn(parts, cue.RULES_OUT),
    ...busy.filter(({ span }) => span && span.days.length <= 2),
    ...(parts.some(({ text }) => CAN_TRAIN.test(text)) ? requestsIn(parts, cue.BUT_NOT) : []),
  ]
}

/** Days on which the athlete can't train, or wants not to. */
export function daysOffIn(parts: Part[], situation: Situation): Absence | null {
  const said = requestsIn(parts, cue.DAY_OFF)
  const dated = [...said, ...hintsOfDaysOff(parts)].filter(({ span }) => span)
  if (dated.length > 0) {
    // "A wedding on Saturday, so I am busy and can't train on Friday": a day in the request itself outranks the rest.
    const direct = dated.filter(({ part, span }) => part.spans.some((each) => each === span))
    const dates = datesOf(direct.length > 0 ? direct : dated, parts, 'dayOff', situation.today)
    if (dates.length === 0 && dated.some(({ span }) => span?.days.length)) return null
    const isOneOfThem = dates.length > 2 && said.some(({ part }) => ONE_DAY.test(part.text))
    return { kind: 'dayOff', dates: isOneOfThem ? [] : dates }
  }
  if (said.every(({ part }) => AS_A_RULE.test(part.text))) return null
  if (parts.some(({ text, spans }) => SOME_OTHER_TIME.test(text) || spans.length > 0))
    return { kind: 'dayOff', dates: [] }
  const { days } = orEarlier(hintIn('', []), situation)
  return { kind: 'dayOff', dates: days.length > 0 ? days : [situation.today] }
}

function toAPlace(parts: Part[]): Request[] {
  const places = parts.flatMap(({ text, spans }) =>
    spans.length > 0 ? [...text.matchAll(cue.GOES_TO)].filter(([, word = '']) => isName(word)) : [],
  )
  return places[0] ? requestsIn(parts, anywhere(places[0][0])) : []
}

/** Days on which the athlete is away from home. */
export function travelIn(parts: Part[], today: Day): Absence | null {
  const named = requestsIn(parts, cue.TRAVEL)
  const said = (named.length > 0 ? named : toAPlace(parts)).filter(({ part }) => !cue.NO_TRIP.test(part.text))
  const dates = datesOf(said, parts, 'travel', today)
  const isPast = dates.length === 0 && said.some(({ span }) => span?.days.length)
  return said.length === 0 || isPast ? null : { kind: 'travel', dates }
}

import type { Day } from '@coach/engine/records'
import { MY_OWN, SOMEONE_ELSE } from '../goal/cues'
import type { NamedDays } from '../language/dates'
import { anywhere, atEnd, lastEnd, upTo } from '../language/pattern'
import { IS_FINE, spansOf } from '../language/spans'
import type { Span } from '../language/spans'

/** One thought of a message, in which DAY stands for each span of days. */
export interface Part {
  text: string
  spans: (Span & { index: number })[]
}

const BREAK =
  / [,.?](?: |$)| (?=(?:but|so|because|though|although|however|(?:and|as|since) (?:i|we|my|will|can|it))\b)| (?=i )(?<!\b(?:can|could|should|shall|may|will|do|did|am|have|if|that|think|all|way|chance|what|when|how|why|but|so|and|as|because|since|though) )/

/** The words of a message, with DAY in place of each name or span. */
export function outlineOf(text: string, names: { lead: string; trail: string }[]): string {
  return names.length === 0 ? text : [names[0]?.lead, ...names.map(({ trail }) => trail)].join('DAY').trim()
}

export function partsOf(text: string, named: NamedDays[], today: Day): Part[] {
  const spans = spansOf(named, today)
  let place = 0
  return outlineOf(text, spans)
    .split(BREAK)
    .map((words) => {
      const own: Part['spans'] = []
      for (let index = words.indexOf('DAY'); index >= 0; index = words.indexOf('DAY', index + 1))
        own.push({ ...(spans[place++] as Span), index })
      return { text: words, spans: own }
    })
}

export const REPORTS = anywhere(
  'ran|did(?! not)|rode|swam|was|were|took|went|had|felt|managed|slept|missed|skipped',
)
const SPARES = atEnd(
  `(?:(?<!all i )can (?:still )?(?:run|do|train|make|manage)|free|except|apart from|other than|told|found out|${REPORTS.source} ${upTo(2)}\\w+|${REPORTS.source})(?: on| for)? `,
)

/** Whether a day is named only in passing: "I ran well today", "Thursday is fine". */
const isSpared = ({ lead, trail }: Span): boolean => SPARES.test(lead.slice(-40)) || IS_FINE.test(trail)

const NOT_ASKED =
  anywhere(`^(?:(?:so|but|and|ok) )?(?:what|why|how(?! about| do i| can i)|when|which|is(?! it (?:ok|possible)| there)|are|does|do i|there is|if(?! possible))|
  took|had|was|were|got back|back from|last (?:week|month|year)`)
const DECLINED = atEnd(
  '(?:do not|never|no need (?:to|for)|not want|not going to|will not|not|no longer|undo|cancel|remove|delete)(?: (?:need|want|have|take|taking|to|be|a|an|any|the|my|DAY|day|make|give|put|mark|me|down))* ',
)

function isAsked(before: string): boolean {
  // "My wife works on Friday, can't get out": once its day is named, what was said of someone else is over.
  const isAnothers =
    lastEnd(SOMEONE_ELSE, before) > Math.max(lastEnd(MY_OWN, before), before.lastIndexOf('DAY'))
  return !isAnothers && !NOT_ASKED.test(before) && !DECLINED.test(before)
}

export interface Request {
  part: Part
  /** The span nearest to its words, or else the nearest that the message has. */
  span: Span | null
}

/** Only the last few count, which bounds the work. */
const MOST_REQUESTS = 5

/** The parts in which the athlete says this of themselves and of now, and not as a question or a denial. */
export function requestsIn(parts: Part[], cue: RegExp): Request[] {
  const found = parts.flatMap((part, place) => {
    const match = cue.exec(part.text)
    if (!match) return []
    const before = part.text.slice(Math.max(0, match.index - 80), match.index)
    return isAsked(before) ? [{ part, place, start: match.index, end: match.index + match[0].length }] : []
  })
  return found.slice(-MOST_REQUESTS).map(({ part, place, start, end }) => {
    const gap = ({ index }: { index: number }): number => Math.max(0, start - index - 3, index - end)
    const [own] = part.spans
      .filter((span) => gap(span) === 0 || !isSpared(span))
      .sort((a, b) => gap(a) - gap(b))
    const others = nearestFirst(parts, place).flatMap(({ spans }) => spans)
    return { part, span: own ?? others.find((span) => !isSpared(span)) ?? part.spans[0] ?? null }
  })
}

/** The parts around one, from the nearest, and the earlier of two that are as near. */
export function nearestFirst(parts: Part[], place: number): Part[] {
  return [-1, 1, -2, 2, -3, 3].flatMap((step) => parts[place + step] ?? [])
}

import type { Day } from '@coach/engine/records'
import type { Message } from '../language'
import type { NamedDays } from '../language/dates'
import { anywhere, atEnd, atStart, oneOf, upTo } from '../language/pattern'
import type { Situation } from '../situation'
import { SESSION_WORDS } from './cues'
import { hintIn, isBlank, orEarlier } from './hints'
import type { SessionHint } from './hints'
import { outlineOf, REPORTS } from './parts'

export interface MoveIntent {
  kind: 'move'
  hint: SessionHint
  to: Day | null
  /** Named by its weekday alone, so a session of next week may mean next week's. */
  isWeekday: boolean
  /** "A day later", in place of a day. */
  byDays: number | null
  /** Two days are to trade their sessions. */
  isExchange: boolean
  isTimeOfDay: boolean
}

const A_SESSION = `(?:(?:the|my|that|this|DAY) )?${upTo(2)}${SESSION_WORDS}`
const EXCHANGE = oneOf('swap|swapping|switch|flip|trade|exchange')
const MOVE = oneOf(`move|moving|shift|reschedule|postpone|push|bring|delay|bump|slide|defer|${EXCHANGE}`)
const TRADES_DAYS = atStart(`${EXCHANGE} ${upTo(5)}(?:and|with|for) DAY`)
const ORDER = anywhere(`${MOVE}
  (?:back |forward |up )?(?:DAY|it|that|to DAY|(?!an? |house|home)${A_SESSION})|(?:put|change|pull|stick) (?:DAY|it|(?!an? )${A_SESSION}) ${upTo(2)}(?:to|on|until|back|forward) ${upTo(2)}(?:DAY|days?)|
  (?:moved|rescheduled|pushed|shifted)(?<=\\b${SESSION_WORDS} \\w+)`)
const ENDS = '(?=$| (?:instead|please|then|rather|would|works|[?.,]))'
/** A session given another day, with no verb of moving: "can I do the long run on Saturday?". */
const GIVEN_A_DAY =
  anywhere(`(?<!no )(?:${SESSION_WORDS}|(?:go|run) long|do (?:it|that)) (?:(?!DAY|or |and )\\w+ ){0,3}DAY${ENDS}|
  DAY (?:\\w+ ){1,2}(?:than|instead of) DAY|DAY instead|days? (?:earlier|later|sooner|early)`)
const ASKS_FOR_IT =
  anywhere(`(?:^|, )(?:(?:can|could) (?:DAY|the|it|(?:my (?:\\w+ )?${SESSION_WORDS}))|do the|do my|lets)|(?:would|can|could|will) (?:rather|prefer|like|you|we|i|do|run)|
  want|needs?|please|instead|better|ok (?:to|if)|lets|going to do|to DAY(?<=\\b${SESSION_WORDS} to DAY)`)
/** With these, a session and a day are a question about it, a wish for one more, or another kind of change. */
const NOT_A_MOVE = anywhere(`add|extra|another|an? (?:easy |long |short )?(?:run|ride|swim|session)|
  explain|tell|show|(?<!how |what )about|see|know|describe|send|keep|before|after|skip|cancel|drop|remove|delete|off|rest|wait for|no|not`)

const TO_IT = atEnd('(?:to|until|till|til|onto|with|(?<!(?:planned|plan|set|scheduled|down) )for)(?: on)? ')
const IS_PREFERRED =
  /^ (?:instead(?! of)|(?:works|is|would be|suits me|suits) better|(?:instead of|rather than) $)/
const FROM_IT = atEnd('(?:from|instead of|than|not (?:do|make|train|run)|busy|away|working)(?: on)? ')
const OWNS_A_SESSION = atStart(` (?!(?:for|and|so|i|is|to|the|my|can|please)\\b)${upTo(1)}${SESSION_WORDS}`)
const IS_MOVED = atEnd(`(?:${MOVE}|put) `)

const STEP =
  /\b(?:by |(?:back|forward|up|on) )(a|[1-6]) days?\b|\b(a|the|[1-6]) days? (?:later|earlier|sooner|early|after|before)\b/
const EARLIER = anywhere('earlier|sooner|early|day before|(?:bring|pull) .*forward|up (?:by )?\\w+ days?')
const LATER = anywhere('later|day after|postpone|delay|defer|push')

function stepIn(outline: string): number | null {
  const [, ...counts] = STEP.exec(outline) ?? []
  const count = counts.find(Boolean)
  const way = count && (EARLIER.test(outline) ? -1 : LATER.test(outline) ? 1 : null)
  return way ? way * (Number(count) || 1) : null
}

/** Of the days from the request on, the one that the session leaves and the one that it goes to. */
function ends(named: NamedDays[], isOrder: boolean): Partial<Record<'from' | 'to', NamedDays>> {
  const tail = ({ lead }: NamedDays): string => lead.slice(-40)
  const isSource = (each: NamedDays): boolean =>
    FROM_IT.test(tail(each)) ||
    IS_MOVED.test(tail(each)) ||
    (OWNS_A_SESSION.test(each.trail) && !TO_IT.test(tail(each)))
  const from = named.find(isSource)
  const rest = named.filter((each) => each !== from && !each.lead.endsWith(' not '))
  const to =
    rest.findLast((each) => TO_IT.test(tail(each)) || IS_PREFERRED.test(each.trail)) ??
    (from || rest.length > 1 || !isOrder ? rest.findLast((each) => !isSource(each)) : undefined)
  return { from: from ?? rest.find((each) => each !== to), to }
}

const LAST_BREAK = /^.*(?:[,.?]| (?:but|so|because)) /
const NEXT_BREAK = / (?:[.?]|but|because|since|as|(?:, |and )?(?:i am|i have|keep|leave))(?: .*|$)/

const DENIES = /\b(?:not|never) (?:\w+ ){0,2}$/

interface Wording {
  /** What leads up to the request: "it is my birthday on Friday, so". Its days are not the move's. */
  reason: string
  words: string
  isOrder: boolean
}

function wordingIn(outline: string): Wording | null {
  const order = ORDER.exec(outline)
  const match =
    order ?? (/DAY|\bdays?\b/.test(outline) && ASKS_FOR_IT.test(outline) ? GIVEN_A_DAY.exec(outline) : null)
  if (!match) return null
  const before = outline.slice(0, match.index)
  const startsWithVerb = order !== null && !match[0].endsWith('ed')
  const reason = startsWithVerb ? before : (LAST_BREAK.exec(before)?.[0] ?? '')
  const words = before.slice(reason.length) + outline.slice(match.index).replace(NEXT_BREAK, '')
  const isAsked =
    !DENIES.test(before.slice(-40)) && !REPORTS.test(words) && (order ?? !NOT_A_MOVE.test(words))
  return isAsked ? { reason, words, isOrder: order !== null } : null
}

const daysIn = (outline: string): number => outline.split('DAY').length - 1

/** A wish to do a session on another day. */
export function moveIntent(message: Message, named: NamedDays[], situation: Situation): MoveIntent | null {
  const wording = wordingIn(outlineOf(message.text, named))
  if (!wording) return null
  const { reason, words, isOrder } = wording
  const first = daysIn(reason)
  const isPut = /^(?:put|stick) | instead/.test(words)
  const { from, to } = ends(named.slice(first, first + daysIn(words)), isOrder && !isPut)
  const own = hintIn(words, from?.days ?? [])
  const isVague = !from && !own.kind && (own.sport === 'run' || !own.sport)
  // "Can I do the run on Thursday?" may well be about Thursday's own run.
  if (!isOrder && isVague && !/instead|better|earlier|later/.test(words)) return null

  // In "I can't do Thursday, move it to Saturday", only the reason says which session.
  const cause = REPORTS.test(reason) ? '' : reason
  const lost = (cause && named[first - 1]?.days) || []
  const days = lost.filter((day) => day >= situation.today && !to?.days.includes(day))
  const known = isBlank(own) ? hintIn(cause, days) : own.kind || from ? own : { ...own, days }
  return {
    kind: 'move',
    hint: orEarlier(known, situation),
    to: to?.days.length === 1 ? (to.days[0] ?? null) : null,
    isWeekday: to?.form === 'weekday',
    byDays: to ? null : stepIn(words),
    isExchange: Boolean(from && to) && TRADES_DAYS.test(words),
    isTimeOfDay: !to && /OCLOCK|TIME|\b(?:morning|evening|afternoon|lunchtime)\b/.test(message.skeleton),
  }
}

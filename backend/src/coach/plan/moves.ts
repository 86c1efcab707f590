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
const ORDER =
  anywhere(`(?:move|moving|shift|reschedule|postpone|push|bring|delay|bump|slide|defer|${EXCHANGE})
  (?:back |forward |up )?(?:DAY|it|that|to DAY|(?!an? |house|home)${A_SESSION})|(?:put|change|pull|stick) (?:DAY|it|(?!an? )${A_SESSION}) ${upTo(2)}(?:to|on|until|back|forward) ${upTo(2)}(?:DAY|days?)|
  (?:moved|rescheduled|pushed|shifted)(?<=\\b${SESSION_WORDS} \\w+)`)
const ENDS = '(?=$| (?:instead|please|then|rather|[?.,]))'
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
const IS_MOVED = atEnd(
  `(?:move|shift|reschedule|postpone|push|bring|delay|bump|slide|defer|put|${EXCHANGE}) `,
)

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

/** A wish to do a session on another day. */
export function moveIntent(message: Message, named: NamedDays[], situation: Situation): MoveIntent | null {
  const outline = outlineOf(message.text, named)
  const order = ORDER.exec(outline)
  const match =
    order ?? (/DAY|\bdays?\b/.test(outline) && ASKS_FOR_IT.test(outline) ? GIVEN_A_DAY.exec(outline) : null)
  if (!match) return null
  // Days outside the request are its reason: "it is my birthday on Friday, so move the long run to Saturday".
  const reason = LAST_BREAK.exec(outline.slice(0, match.index))?.[0] ?? ''
  const words = outline.slice(reason.length).replace(NEXT_BREAK, '')
  const isDenied = /\bnot (?:\w+ ){0,2}$/.test(outline.slice(reason.length, match.index))
  if (isDenied || REPORTS.test(words) || (!order && NOT_A_MOVE.test(words))) return null
  const countIn = (text: string): number => text.split('DAY').length - 1
  const first = countIn(reason)
  const isPut = /^(?:put|stick) /.test(match[0]) || words.includes(' instead')
  const { from, to } = ends(named.slice(first, first + countIn(words)), order !== null && !isPut)

  const own = hintIn(
    order && !order[0].endsWith('ed') ? words.slice(order.index - reason.length) : words,
    from?.days ?? [],
  )
  const isVague = !from && !own.kind && (own.sport === 'run' || !own.sport)
  // "Can I do the run on Thursday?" may well be about Thursday's own run.
  if (!order && isVague && !/instead|better|earlier|later/.test(words)) return null
  const lost = named[first - 1]?.days.filter((day) => day >= situation.today && !to?.days.includes(day)) ?? []
  const known = isBlank(own) ? hintIn(reason, lost) : own.kind || from ? own : { ...own, days: lost }
  return {
    kind: 'move',
    hint: orEarlier(known, situation),
    to: to?.days.length === 1 ? (to.days[0] ?? null) : null,
    isWeekday: to?.form === 'weekday',
    byDays: to ? null : stepIn(words),
    isExchange:
      Boolean(from && to) &&
      new RegExp(`^${EXCHANGE} .*(?:and|with|for) DAY`).test(words.slice(match.index - reason.length)),
    isTimeOfDay: !to && /OCLOCK|TIME|\b(?:morning|evening|afternoon|lunchtime)\b/.test(message.skeleton),
  }
}

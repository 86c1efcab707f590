import type { Judged, Role } from '../goal/judged'
import { nearest, secondsOf } from '../goal/readings'
import { hasForm } from '../language'
import type { Mention } from '../language'
import { anywhere, atEnd, atStart, oneOf } from '../language/pattern'
import { isAboutPlan } from '../situation'
import type { Situation } from '../situation'
import { LONGER, SHORTER } from './cues'

export type Length = { minutes: number } | { byMinutes: number } | null

const USUAL_SESSION_SEC = 3600
const NOT_A_LENGTH: Role[] = ['past', 'others', 'timeOfDay', 'otherRace']

const OLD_LENGTH = atEnd('of|(?<!(?:more|longer|less) )than|from|not|back')
const ELSE = oneOf(
  'meetings?|drive|driving|flight|commute|shift|call|appointment|lecture|class|exam|work|nap|delay|journey',
)
const OF_SOMETHING_ELSE = atStart(
  `(?:long |of )?${ELSE}|late|early|ago|away|before|after|into|in bed|of core`,
)
const ELSE_TAKES = atEnd(`(?:${ELSE}|working) (?:is|for|takes|lasts)`)
const NOT_THE_SESSION =
  anywhere(`slept|sleep|weekly|(?:a|per|each|next) week|this week(?<!run .*)|availability|
  warmup|cooldown|rests?|recoveries|pace|stretch|commute|school run|schedule|be able|watch`)

const HAS_ONLY = atEnd(
  '(?:have|got|only|spare|manage|can do|can fit|time for)(?: the \\w+ for)?(?: (?:got|only|about|like|maybe|around|for))*',
)
const AT_MOST = atStart(
  '(?:\\w+ )?(?:max|maximum|tops|at most|or less|is all|is my limit|only|free|to spare|available)',
)
const ASKS =
  anywhere(`make|cap|limit|knock|shave|take|extend|add|bump|set|change|drop|bring|keep|squeeze|fit|give me|lets|please|instead|
  ^(?:can|could)|want|would like|fancy|prefer|(?:should|to) be|(?:more|longer) than|ok$|${SHORTER.source}`)

/** Whether a length is all the time that the athlete has. */
const isAllThereIs = ({ before, after }: Mention): boolean => HAS_ONLY.test(before) || AT_MOST.test(after)

function isAskedFor({ role, mention }: Judged, situation: Situation): boolean {
  const { before, after, clause } = mention
  if (NOT_A_LENGTH.includes(role) || clause.mood === 'supposed') return false
  if (
    !hasForm(mention, 'units') &&
    (role !== 'training' || (/\b(?:at|by)$/.test(before) && hasForm(mention, 'clock')))
  )
    return false
  if (OLD_LENGTH.test(before) || ELSE_TAKES.test(before) || OF_SOMETHING_ELSE.test(after)) return false
  if (NOT_THE_SESSION.test(clause.text)) return false
  return isAllThereIs(mention) || ASKS.test(clause.text) || isAboutPlan(situation)
}

/** The length that the athlete wants for a session. A time that is only reported, or is of something else, is none. */
export function lengthIn(judged: Judged[], situation: Situation): { length: Length; isLimit: boolean } {
  const mention = judged.findLast((item) => isAskedFor(item, situation))?.mention
  const sec = mention?.quantity.kind === 'TIME' && nearest(secondsOf(mention.quantity), USUAL_SESSION_SEC)
  if (!mention || !sec || sec % 60 !== 0) return { length: null, isLimit: false }
  const minutes = sec / 60
  const isChange =
    /\b(?:by|add|extra|another)$/.test(mention.before) ||
    /^(?:shorter|longer|off|less|more|extra|from)\b/.test(mention.after)
  const byMinutes = LONGER.test(mention.clause.text) ? minutes : -minutes
  return { length: isChange ? { byMinutes } : { minutes }, isLimit: isAllThereIs(mention) }
}

import { isTimed } from '../language'
import type { Mention, Message } from '../language'
import { anywhere, atStart, oneOf, upTo } from '../language/pattern'
import { AT_WORST, BEAT, BOUND, FIRST_DIGIT, NEGATED } from './cues'

const A_BARRIER = atStart(
  `barrier|(?:wall|ceiling|mark) ${upTo(3)}(?:falls?|down)|${upTo(4)}(?:to|be|getting|gets) (?:beat|beaten|break|broken|crack|cracked)(?! [A-Z])`,
)
const NOTHING_MORE = oneOf('$|this|if|by|at|on|for|is|would|will|now|please')
/** "…and I mean to get under it", "I'm going under": a bound whose time was named before. */
const POINTS_BACK =
  anywhere(`(?:${BEAT}|(?:right|good|fast) side of) (?:it|that|him|her|them)(?! (?:by TIME|down|up|into))|
  (?:going|go|get|be|dip|sneak|duck|come in|finish|anything|shade|hair|bit|second|whisker) (?:under|below|inside)(?= ?${NOTHING_MORE})|
  (?:going|go|break|smash|crash|bust)\\w* through it`)

/** The clauses from a time up to the next one, of which only the words after it count in its own. */
export function wordsAfter(mention: Mention, { clauses, mentions }: Message): string[] {
  const next = mentions.slice(mentions.indexOf(mention) + 1).find(isTimed)
  const start = clauses.indexOf(mention.clause) + 1
  const end = Math.min(start + 3, next ? clauses.indexOf(next.clause) : clauses.length)
  return [mention.after.split(/TIME|PACE/)[0] ?? '', ...clauses.slice(start, end).map(({ text }) => text)]
}

/** In "ten minutes under four hours" and "beat four hours by ten minutes", the four hours are only a starting point. */
export function isBase({ before, after }: Mention): boolean {
  const followsAmount =
    /\bTIME (?:under|below|inside|over|above|past|beyond|outside|(?:shy|short|on top) of|\w+er than)$/.test(
      before,
    )
  return (
    followsAmount ||
    /^(?:minus|plus) TIME/.test(after) ||
    (BOUND.test(before) && /TIME/.test(before) && after.startsWith('by TIME'))
  )
}

/** Whether a time is one to be beaten, which makes the target one second less. */
export function isBound(mention: Mention, message: Message): boolean {
  const { before, after } = mention
  if (AT_WORST.test(before) || isBase(mention)) return false
  if (BOUND.test(before) || FIRST_DIGIT.test(before) || A_BARRIER.test(after)) return true
  return wordsAfter(mention, message).some((text) => POINTS_BACK.test(text) && !NEGATED.test(text))
}

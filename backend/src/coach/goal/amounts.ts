import type { Mention } from '../language'
import { anywhere, atEnd, atStart, upTo } from '../language/pattern'
import type { Situation } from '../situation'
import { BOUND, ONLY_A_QUANTITY, rightBefore } from './cues'
import { directionIn } from './directions'
import type { Direction } from './directions'
import { isFar } from './readings'
import type { Reading } from './readings'

const THE_TARGET = `(?:(?:my|the|our) ${upTo(2)}(?:goal|target|time)|it|that)`
const NAMES_A_FINISH = rightBefore('to|at|as|is|be|in|of|for|(?:go|going|stick|happy) with')
const APPLIED_TO_THE_TARGET = atStart(`(?:from|out of|on|onto|on top of|ahead of|behind) ${THE_TARGET}|
  (?:to be )?(?:added|(?:taken|knocked|shaved|cut) (?:off|from|away)|removed|cut)|
  (?:of |as a )?(?:cushion|buffer|slack|leeway|breathing|wiggle)`)
const PARTICLE = '(?:up|down|back|out|forward)'
const ENDS_THE_VERB = atStart(`${PARTICLE}(?= please|$)`)
const FOLLOWS_THE_TARGET = atEnd(
  `(?:${THE_TARGET}|(?:goal|target)(?: time)?|^[a-z]+)(?: ${PARTICLE}| off| with| slip| slide| drift| drop)?(?: about| around)?`,
)
const DESCRIBES_THE_TARGET = atEnd(`${THE_TARGET} is(?: about| around)?`)
const IS_A_NEW_TARGET = anywhere('(?:a|an|new|^(?!lower)\\w+er) (?:\\w+ )?(?:goal|target)|^(?!lower)\\w+er$')
/** "Drop my goal" is said of a slightly slower time too, so only a larger step counts as the wrong way. */
const CLEARLY = 0.1

function isUnlikelyFinish(reading: Reading, direction: Direction, situation: Situation): boolean {
  if (reading.kind !== 'time' || isFar(reading.sec, situation)) return true
  const slowerBy = reading.sec / situation.usualSec - 1
  return direction === 'faster' ? slowerBy > CLEARLY : slowerBy < -CLEARLY
}

/**
 * Whether a time such as 2:30, which could be a whole race, is an amount instead. Grammar settles "take 2:30 from my
 * goal". "Relax my goal 2:30" lacks its "by" or "to", and is an amount where a finish would be far off or the wrong way.
 */
export function isClockAmount(mention: Mention, asFinish: Reading, situation: Situation): boolean {
  const { before, after, clause, lead, quantity } = mention
  const finishSec = asFinish.kind === 'time' ? asFinish.sec : null
  if (DESCRIBES_THE_TARGET.test(before) && after.startsWith('too ')) return finishSec !== situation.targetSec
  if (NAMES_A_FINISH.test(before) || BOUND.test(before)) return false
  // "Stamp 3:56 on it" names the finish, and so does any likely time where there is no target to add to.
  const mayBeStamped = /^on (?:it|that)\b/.test(after) || (after.startsWith('on ') && !situation.targetSec)
  if (mayBeStamped && finishSec && !isFar(finishSec, situation)) return false
  if (APPLIED_TO_THE_TARGET.test(after)) return directionIn(clause.text) !== null

  const isUnderAMinute = 'text' in quantity && /^0:\d\d$/.test(quantity.text)
  if (ONLY_A_QUANTITY.test(clause.text) && directionIn(lead)) return isUnderAMinute || !finishSec
  const direction = directionIn(ENDS_THE_VERB.test(after) ? clause.text : before)
  if (!direction || !FOLLOWS_THE_TARGET.test(before) || IS_A_NEW_TARGET.test(before)) return false
  return isUnderAMinute || isUnlikelyFinish(asFinish, direction, situation)
}

import { isTriathlon } from '@coach/engine/records'
import type { Message } from '../language'
import { anywhere, isIn } from '../language/pattern'
import { isAboutPlan, isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { BOUND, ONLY_A_QUANTITY, PAST, SOMEONE_ELSE } from './cues'
import { ADVICE, isFact, isPast, isSomeoneElses, Weight } from './evidence'
import type { Candidate, Role } from './judged'
import { isOtherRace } from './races'
import { isLikelyFinish } from './readings'
import { isTimeOfDay, sideTopicOf, WORKOUT_WORDS } from './sideTopics'

const A_RACE = anywhere('race|parkrun|pb|trial|DISTANCE|half|marathon')
const A_TRIATHLON = anywhere('ironman|olympic|sprint')
/** A triathlon's longest leg is about half of it, so a time under this share of the whole is a leg's. */
const LEG_SHARE = 0.64

function roleByDistance(
  { mention, reading }: Candidate,
  message: Message,
  situation: Situation,
): Role | null {
  const { text } = mention.clause
  const isOther = isOtherRace(mention, message, situation.distance)
  if (!isTriathlon(situation.distance)) return isOther ? 'otherRace' : null
  const isShort = reading.kind !== 'time' || reading.sec < situation.usualSec * LEG_SHARE
  if (isShort && (isOther || /\brun\b/.test(text))) return 'leg'
  return isOther && A_TRIATHLON.test(text) ? 'otherRace' : null
}

/** The role of a quantity that its own message gives to something other than this athlete's coming race. */
export function roleElsewhere(candidate: Candidate, message: Message, situation: Situation): Role | null {
  const { mention, reading, isChange } = candidate
  const { before, clause } = mention
  if (!isChange && isTimeOfDay(mention)) return 'timeOfDay'
  if (isSomeoneElses(mention)) return ADVICE.test(before) ? 'asked' : 'others'
  const side = sideTopicOf(mention, message, situation.distance)
  if (clause.mood !== 'supposed' && isPast(mention)) return side && !isIn(A_RACE, clause) ? side : 'past'
  // No leg takes as long as the race, so that is the whole: "swim, bike and run, call it 12 hours".
  const isWhole =
    side === 'leg' && mention.quantity.kind === 'TIME' && !isChange && isLikelyFinish(reading, situation)
  if (side && !isWhole) return side
  return roleByDistance(candidate, message, situation) ?? (isFact(mention) ? 'fact' : null)
}

const OF_ANOTHER_TIME = anywhere(
  `${PAST.source}|${SOMEONE_ELSE.source}|${WORKOUT_WORDS}|pb|what time|when|starts?|sleep`,
)

/** The role of a short answer that goes on with an earlier subject, such as a session or a past race. */
export function roleFromThread(
  { mention, reading, isChange, weight }: Candidate,
  situation: Situation,
): Role | null {
  if (!situation.previousText || isAboutTarget(situation) || BOUND.test(mention.before)) return null
  const isTerse = isIn(ONLY_A_QUANTITY, mention.clause) || weight === Weight.none
  if (!isAboutPlan(situation)) {
    return isTerse && OF_ANOTHER_TIME.test(situation.previous().skeleton) ? 'unclear' : null
  }
  const isOfSession =
    isChange || isTerse || !isLikelyFinish(reading, situation) || /\bit\b/.test(mention.before)
  return isOfSession ? 'training' : null
}

import { isTriathlon } from '@coach/engine/records'
import { hasForm, isTimed } from '../language'
import type { Mention, Message } from '../language'
import { CHANGE_VERB } from '../language/moods'
import { anywhere, atStart } from '../language/pattern'
import { isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { changedFinish, isChange } from './changes'
import * as cue from './cues'
import { directionIn } from './directions'
import { ADVICE, isFact, isPast, isRejected, isSomeoneElses, isStatement, Weight, weightOf } from './evidence'
import { isOtherRace } from './races'
import { apart, isLikelyFinish, readAsFinish } from './readings'
import type { Reading } from './readings'
import { isTimeOfDay, sideTopicOf, WORKOUT_WORDS } from './sideTopics'

export type Role =
  | 'wanted'
  | 'asked' // the subject of a question, or a mere possibility
  | 'unclear' // could be a target, with too little to say that it is
  | 'rejected' // the old value, or one that is turned down
  | 'past'
  | 'others' // someone else's
  | 'fact'
  | 'otherRace'
  | 'leg'
  | 'training' // a workout's length, sleep, the week's hours
  | 'timeOfDay'

export const SIDE_ROLES: Role[] = ['training', 'timeOfDay', 'leg', 'otherRace']

interface Candidate {
  mention: Mention
  /** The finish time that it would stand for, with any bound or change worked in. */
  reading: Reading
  isChange: boolean
  weight: number
}

export interface Judged extends Candidate {
  role: Role
}

export const secOf = ({ reading }: Judged): number | null => (reading.kind === 'time' ? reading.sec : null)

const A_RACE = anywhere('race|parkrun|pb|trial|DISTANCE|half|marathon')
/** A triathlon's longest leg is about half of it, so a time this far under the whole is a leg's. */
const LEG_GAP = 0.45

/** The role of a quantity that belongs to something other than this athlete's coming race. */
function roleElsewhere(
  { mention, reading, isChange }: Candidate,
  message: Message,
  situation: Situation,
): Role | null {
  const { before, clause } = mention
  if (!isChange && isTimeOfDay(mention)) return 'timeOfDay'
  if (isSomeoneElses(mention)) return ADVICE.test(before) ? 'asked' : 'others'
  const side = sideTopicOf(mention, message, situation.distance)
  if (clause.mood !== 'supposed' && isPast(mention)) return side && !A_RACE.test(clause.text) ? side : 'past'
  // No leg takes as long as the race, so that is the whole: "swim, bike and run, call it 12 hours".
  const isWhole =
    side === 'leg' && mention.quantity.kind === 'TIME' && !isChange && isLikelyFinish(reading, situation)
  if (side && !isWhole) return side
  const isOther = isOtherRace(mention, message, situation.distance)
  if (!isTriathlon(situation.distance)) return isOther ? 'otherRace' : isFact(mention) ? 'fact' : null
  const isShort = reading.kind !== 'time' || Math.log(situation.usualSec / reading.sec) > LEG_GAP
  if ((isOther || /\brun\b/.test(clause.text)) && isShort) return 'leg'
  return isOther && /\b(?:ironman|olympic|sprint)\b/.test(clause.text)
    ? 'otherRace'
    : isFact(mention)
      ? 'fact'
      : null
}

/** "Slacken it by", "wipe", "let's go": a change that is asked for with no other object than the time. */
const PLAIN_ORDER = new RegExp(
  `^(?:(?:lets|(?:can|could) (?:you|we|i)|i (?:want|would like|need|will)(?: to)?) )?(?:(?!i\\b|the|my|it\\b)[a-z]+)?` +
    '(?: (?:it|that|things|me|(?:my|the) (?:bar|ambitions?|expectations)|up|down|off|out|in|on|back|by|another|about|an?|extra))*$',
)
const FEELS_FASTER = anywhere(
  '(?:want|like|need|lets|can|make it|aim)\\b.* (?:faster|quicker|slower|easier|harder|ambitious)',
)
/** "Book my massage for": an order about something that is not the race. */
const OTHER_OBJECT = new RegExp(
  `\\b${CHANGE_VERB} (?:my|the) (?:[a-z]+ ){0,2}(?!to$|for$|at$|by$)[a-z]+(?: to| for| at| by)?$`,
)
const OF_THE_TARGET = anywhere(
  'time|pace|plan|training|number|sights|bar|ambitions?|expectations?|goalposts|clock|sub|under|break|it',
)
/** A time this far from the target needs more than "let's do" to be taken for a new one. */
const FAR = 0.35
const OF_ANOTHER_TIME = anywhere(
  `${cue.PAST.source}|${cue.SOMEONE_ELSE.source}|${WORKOUT_WORDS}|pb|what time|when|starts?|sleep`,
)
const KEEPS_ASKING = /^(?:what about|(?:sub )?TIME$)(?!.*\b(?:instead|then)\b)/

/** Whether a short answer goes on with an earlier subject, such as a session or a past race. */
function continuesOtherSubject(
  { mention, reading, isChange, weight }: Candidate,
  situation: Situation,
): boolean {
  if (!situation.previousText || isAboutTarget(situation) || cue.BOUND.test(mention.before)) return false
  const isTerse = cue.ONLY_A_QUANTITY.test(mention.clause.text) || weight === Weight.none
  if (!situation.topic?.startsWith('plan'))
    return isTerse && OF_ANOTHER_TIME.test(situation.previous().skeleton)
  return isChange || isTerse || !isLikelyFinish(reading, situation) || /\bit\b/.test(mention.before)
}

function roleOf(candidate: Candidate, message: Message, situation: Situation): Role {
  const { mention, reading, weight } = candidate
  const { before, clause } = mention
  const elsewhere = roleElsewhere(candidate, message, situation)
  if (elsewhere) return elsewhere
  const wasAssessed = situation.topic === 'assessment' && situation.discussedSec !== null
  const isAnotherQuestion =
    wasAssessed &&
    /^(?:and |ok |ok and )?(?:what about|and)\b.*\?$/.test(message.skeleton) &&
    KEEPS_ASKING.test(clause.text)
  if (clause.mood !== 'plain' || isAnotherQuestion) return 'asked'
  if (/^(?:no (?:, )?)?i said TIME$/.test(message.skeleton)) return 'wanted'
  if (candidate.isChange ? cue.NEGATED.test(before) : isRejected(mention)) return 'rejected'

  const isOnTopic = isAboutTarget(situation) || cue.GOAL_NOUN.test(message.skeleton)
  const isOfRace = isOnTopic || cue.THE_RACE.test(clause.text)
  if (!isOfRace && continuesOtherSubject(candidate, situation))
    return situation.topic?.startsWith('plan') ? 'training' : 'unclear'
  if (candidate.isChange) {
    const isOrder =
      PLAIN_ORDER.test(before) && (directionIn(clause.text) !== null || /\bon it\b/.test(mention.after))
    return isOnTopic || isOrder || (isOfRace && weight > Weight.none) || FEELS_FASTER.test(clause.text)
      ? 'wanted'
      : 'fact'
  }
  if (reading.kind !== 'time') {
    const isMalformed =
      reading.kind === 'unreadable' && mention.quantity.kind === 'TIME' && weight >= Weight.wished
    const isAnswer = isAboutTarget(situation) && weight > Weight.none
    return cue.GOAL_NOUN.test(clause.text) || isAnswer || isMalformed ? 'wanted' : 'fact'
  }
  if (!isOfRace && OTHER_OBJECT.test(before) && !OF_THE_TARGET.test(before)) return 'unclear'
  const restatesGoal = isAboutTarget(situation) || (isOnTopic && before === 'it is')
  if (weight <= Weight.hinted && !restatesGoal && isStatement(mention)) return 'fact'
  if (weight === Weight.none)
    return isLikelyFinish(reading, situation) && (isOfRace || hasForm(mention, 'clock'))
      ? 'wanted'
      : 'unclear'
  const isFar = situation.targetSec !== null && apart(reading.sec, situation.targetSec) > FAR
  return isFar && !isOfRace && weight < Weight.ordered && !cue.AIM.test(before) && !cue.BOUND.test(before)
    ? 'unclear'
    : 'wanted'
}

const MAY_FOLLOW_A_TIME =
  atStart(`[A-Z]+|flat|dead|even|please|for|in|on|at|as|is|was|would|will|and|or|to|instead|now|then|
  this|next|it|off|more|less|faster|slower|quicker|marathon|half|ironman|goal|target|pace|thanks|not|sounds|feels|seems|
  realistic|possible|doable|achievable|here|baby|barrier|mark|finish|from|overall|total|again|too|coach|ok|with|by|if|
  attempt|anymore|the|my|a|time|rather|exactly|lets|let|keep|go|maybe|though|tops|max`)

/** A lone number is a time only where one is due: "sub 4", "make it 50". "I have 3 questions" holds none. */
function isCount(mention: Mention): boolean {
  const { before, after } = mention
  return hasForm(mention, 'bare') && after !== '' && !MAY_FOLLOW_A_TIME.test(after) && !cue.BOUND.test(before)
}

function bounded({ before, after }: Mention, reading: Reading): Reading {
  const isBound = (cue.BOUND.test(before) || after.startsWith('barrier')) && !cue.AT_WORST.test(before)
  return isBound && reading.kind === 'time' ? { ...reading, sec: reading.sec - 1 } : reading
}

/** A long message has its point at one end or the other, and judging only those bounds the work. */
const JUDGED_AT_EACH_END = 5

/** Gives each time, pace and percentage in a message its role. */
export function judgeQuantities(whole: Message, situation: Situation): Judged[] {
  const timed = whole.mentions.filter((mention) => isTimed(mention) && !isCount(mention))
  const kept = timed.filter((_, place) => Math.min(place, timed.length - 1 - place) < JUDGED_AT_EACH_END)
  const message = {
    ...whole,
    mentions: whole.mentions.filter((mention) => !isTimed(mention) || kept.includes(mention)),
  }
  return kept.map((mention) => {
    const asFinish = readAsFinish(mention, situation)
    const changes = isChange(mention, asFinish, message, situation)
    const reading = changes ? changedFinish(mention, message, situation) : bounded(mention, asFinish)
    const candidate = { mention, reading, isChange: changes, weight: weightOf(mention) }
    return { ...candidate, role: roleOf(candidate, message, situation) }
  })
}

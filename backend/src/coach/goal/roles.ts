import { hasForm, isTimed } from '../language'
import type { Mention, Message } from '../language'
import { CHANGE_VERB } from '../language/moods'
import { anywhere, atEnd, atStart, isIn, oneOf } from '../language/pattern'
import { isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { isBase, isBound } from './bounds'
import { changedFinish, isChange, lastChange } from './changes'
import * as cue from './cues'
import { directionIn } from './directions'
import { roleElsewhere, roleFromThread } from './elsewhere'
import { isDeniedFromAfar, isRejected, isStatement, Weight, weightOf } from './evidence'
import { secOf } from './judged'
import type { Candidate, Judged, Role } from './judged'
import { apart, isLikelyFinish, readAsFinish } from './readings'
import type { Reading } from './readings'

/** How near a quantity stands to the subject of the target. */
interface Setting {
  /** The message or the thread speaks of the target. */
  isOnTopic: boolean
  /** That, or its clause speaks of the race. */
  isOfRace: boolean
}

const ASKING = '(?:lets|(?:can|could) (?:you|we|i)|i (?:want|would like|need|will)(?: to)?)'
const NO_OBJECT = oneOf(
  'it|that|things|me|(?:my|the) (?:bar|ambitions?|expectations)|up|down|off|out|in|on|back|by|another|about|an?|extra',
)
/** "Slacken it by", "wipe", "let's go": any verb, with no other object than the time. */
const PLAIN_ORDER = new RegExp(`^(?:${ASKING} )?(?:(?!(?:i|the|my|it)\\b)[a-z]+)?(?: ${NO_OBJECT})*$`)
const WANTS_A_CHANGE = anywhere(
  '(?:want|like|need|lets|can|make it|aim)\\b.* (?:faster|quicker|slower|easier|harder|ambitious)',
)

function roleOfChange(
  { mention: { before, after, clause }, weight }: Candidate,
  { isOnTopic, isOfRace }: Setting,
): Role {
  const isOrder = PLAIN_ORDER.test(before) && (directionIn(clause.text) !== null || after.startsWith('on it'))
  // "10 minutes over 3 hours" names a finish, so it needs no more said of the race than a finish does.
  const namesAFinish = /^(?!and|or|to|for|in|of|off)\S+ (?:of )?TIME/.test(after)
  const isAskedFor =
    isOrder || ((isOfRace || namesAFinish) && weight > Weight.none) || isIn(WANTS_A_CHANGE, clause)
  return isOnTopic || isAskedFor ? 'wanted' : 'fact'
}

/** A time that can't be read, or is far from any finish, still gets an answer where it was meant as the target. */
function roleOfOddTime({ mention, reading, weight }: Candidate, situation: Situation): Role {
  const isMalformed =
    reading.kind === 'unreadable' && mention.quantity.kind === 'TIME' && weight >= Weight.wished
  const isAnswer = isAboutTarget(situation) && weight > Weight.none
  return isIn(cue.GOAL_NOUN, mention.clause) || isAnswer || isMalformed ? 'wanted' : 'fact'
}

/** "Book my massage for": an order with an object of its own. */
const HAS_AN_OBJECT = atEnd(
  `${CHANGE_VERB} (?:my|the) (?:[a-z]+ ){0,2}(?!(?:to|for|at|by)$)[a-z]+(?: to| for| at| by)?`,
)
const OF_THE_TARGET = anywhere(
  'time|pace|plan|training|number|sights|bar|ambitions?|expectations?|goalposts|clock|sub|under|break|it',
)
/** A time this far from the target needs more than "let's do" to be taken for a new one. */
const FAR = 0.35

function roleOfFinish(
  { mention, reading, weight }: Candidate,
  { isOnTopic, isOfRace }: Setting,
  situation: Situation,
): Role {
  const { before } = mention
  if (!isOfRace && HAS_AN_OBJECT.test(before) && !OF_THE_TARGET.test(before)) return 'unclear'
  const restatesGoal = isAboutTarget(situation) || (isOnTopic && before === 'it is')
  if (weight <= Weight.hinted && !restatesGoal && isStatement(mention)) return 'fact'
  if (weight === Weight.none) {
    return isLikelyFinish(reading, situation) && (isOfRace || hasForm(mention, 'clock'))
      ? 'wanted'
      : 'unclear'
  }
  const isFar =
    reading.kind === 'time' && situation.targetSec !== null && apart(reading.sec, situation.targetSec) > FAR
  const isPlain = isOfRace || weight >= Weight.ordered || cue.AIM.test(before) || cue.BOUND.test(before)
  return isFar && !isPlain ? 'unclear' : 'wanted'
}

/** "And 3:50?", after the coach has weighed another time. */
const ASKS_AGAIN = /^(?:ok )?(?:(?:and )?what about|and) (?:an? |sub )*(?:TIME|PACE) \?$/
const INSISTS = /^(?:no (?:, )?)?i said TIME$/

function roleOf(candidate: Candidate, message: Message, situation: Situation): Role {
  const { mention, reading } = candidate
  const elsewhere = roleElsewhere(candidate, message, situation)
  if (elsewhere) return elsewhere
  const wasAssessed = situation.topic === 'assessment' && situation.discussedSec !== null
  if (mention.clause.mood !== 'plain' || (wasAssessed && ASKS_AGAIN.test(message.skeleton))) return 'asked'
  if (INSISTS.test(message.skeleton)) return 'wanted'
  if (!candidate.isChange && isBase(mention)) return 'fact'
  if (isDeniedFromAfar(mention, message)) return 'rejected'
  if (candidate.isChange ? cue.NEGATED.test(mention.before) : isRejected(mention)) return 'rejected'

  const isOnTopic = isAboutTarget(situation) || isIn(cue.GOAL_NOUN, message)
  const setting = { isOnTopic, isOfRace: isOnTopic || isIn(cue.THE_RACE, mention.clause) }
  const fromThread = setting.isOfRace ? null : roleFromThread(candidate, situation)
  if (fromThread) return fromThread
  // "3:48 would beat my 4:02 by 14 minutes": between two times, a difference only compares them.
  if (candidate.isChange && /TIME.* TIME.* by$/.test(mention.before)) return 'fact'
  if (candidate.isChange) return roleOfChange(candidate, setting)
  return reading.kind === 'time'
    ? roleOfFinish(candidate, setting, situation)
    : roleOfOddTime(candidate, situation)
}

const MAY_FOLLOW_A_TIME =
  atStart(`[A-Z]+|flat|dead|even|please|for|in|on|at|as|is|was|would|will|and|or|to|instead|now|then|
  this|next|it|off|more|less|faster|slower|quicker|marathon|half|ironman|goal|target|pace|thanks|not|sounds|feels|seems|
  realistic|possible|doable|achievable|here|baby|barrier|mark|finish|from|overall|total|again|too|coach|ok|with|by|if|
  attempt|anymore|back|the|my|a|time|rather|exactly|lets|let|keep|go|maybe|though|tops|max`)

/** A lone number is a time only where one is due: "sub 4", "make it 50". "I have 3 questions" holds none. */
function isCount(mention: Mention): boolean {
  const { before, after } = mention
  return hasForm(mention, 'bare') && after !== '' && !MAY_FOLLOW_A_TIME.test(after) && !cue.BOUND.test(before)
}

function bounded(mention: Mention, reading: Reading, message: Message): Reading {
  return reading.kind === 'time' && isBound(mention, message) ? { ...reading, sec: reading.sec - 1 } : reading
}

/** "3:20, no, 25" and "make that 50", after 3:45, change the minutes. */
function withOtherMinutes(mention: Mention, last: Judged | undefined, situation: Situation): Reading | null {
  const minutes = hasForm(mention, 'bare') && 'text' in mention.quantity ? Number(mention.quantity.text) : NaN
  if (!(minutes >= 15 && minutes < 60) || readAsFinish(mention, situation).kind !== 'doubtful') return null
  const isCorrection = cue.CORRECTION.test(mention.clause.opener + mention.before) || mention.lead === ''
  const fromThread =
    situation.topic === 'target' && !lastChange(situation).amount ? situation.discussedSec : null
  const sec = last ? !last.isChange && isCorrection && secOf(last) : fromThread
  return sec && sec > 3600 ? { kind: 'time', sec: sec - (sec % 3600) + minutes * 60 } : null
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
  const judged: Judged[] = []
  for (const mention of kept) {
    const last = judged.at(-1)
    const earlier = last?.isChange && last.role === 'wanted' ? last : undefined
    const asFinish = withOtherMinutes(mention, last, situation) ?? readAsFinish(mention, situation)
    const changes = isChange(mention, asFinish, message, situation, earlier)
    const reading = changes
      ? changedFinish(mention, message, situation, earlier)
      : bounded(mention, asFinish, message)
    const candidate = { mention, reading, isChange: changes, weight: weightOf(mention) }
    judged.push({ ...candidate, role: roleOf(candidate, message, situation) })
  }
  return judged
}

import { hasForm, isTimed, nearby } from '../language'
import type { Mention, Message } from '../language'
import { anywhere, atEnd, atStart, isIn, upTo } from '../language/pattern'
import { isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { isClockAmount } from './amounts'
import { CORRECTION, GOAL_NOUN, rightBefore } from './cues'
import { directionIn, directionSaidIn } from './directions'
import type { Direction } from './directions'
import { Weight } from './evidence'
import type { Candidate } from './judged'
import { apart, isLikelyFinish, likelyFinishes, readAsChange } from './readings'
import type { Reading } from './readings'

/** "Another 5 minutes" goes the way that the last change went, and otherwise adds time. */
const MORE = anywhere('more|extra|another|additional|further')
const CHANGE_BEFORE =
  rightBefore(`by|another|extra|additional|further|add|adding|add on|plus|minus|shave|shaving|knock|
  trim|chop|subtract|deduct|lop|tack on|(?:take|cut|knock|shave|trim|chop|slash) off`)
const CHANGE_AFTER =
  atStart(`(?:or so )?(?:faster|quicker|slower|off(?! the (?:bike|back))|less|more(?! like| realistic)|
  longer|sooner|earlier|later|extra|lower|higher|harder|easier|better than|(?:under|below|over|inside|shy of|short of) (?:TIME|my|the|that)|(?:above|past|beyond|outside|on top of) TIME)`)
const A_FINISH_IS_DUE = rightBefore('to|at|as|is|be|in|sub|under|break')
const OF_THE_FINISH = anywhere(`${GOAL_NOUN.source}|the finish|the line|goalposts|aiming`)
export const NEGATIVE = atEnd('(?:to|is|be) minus')

/** No real change of mind moves a finish time by more than this share. */
const LARGEST_CHANGE = 0.4
const SMALL_STEP = 0.15

interface LastChange {
  direction: Direction | null
  amount: Mention | undefined
}

/** The change that the athlete's previous message asked for, as far as it said. */
export function lastChange(situation: Situation): LastChange {
  const { skeleton, mentions } = situation.previous()
  const amounts = mentions.filter(isTimed).slice(-3)
  const namedAFinish = likelyFinishes(amounts, situation).length > 0
  if (!isAboutTarget(situation) || namedAFinish) return { direction: null, amount: undefined }
  return {
    direction: directionIn(skeleton) ?? (MORE.test(skeleton) ? 'slower' : null),
    amount: amounts.at(-1),
  }
}

const isWordedAsChange = ({ before, after }: Mention): boolean =>
  CHANGE_AFTER.test(after) || CHANGE_BEFORE.test(before)

/** "And 30 seconds" adds to what the last message asked for. */
const addsToLast = ({ skeleton }: Message, situation: Situation): boolean =>
  situation.topic === 'target' &&
  situation.discussedSec !== null &&
  /^and TIME(?: please)?(?: \.)?$/.test(skeleton)

/** Whether a quantity is an amount to change a time by, as opposed to a time. `earlier` is a change before it. */
export function isChange(
  mention: Mention,
  asFinish: Reading,
  message: Message,
  situation: Situation,
  earlier: Candidate | undefined,
): boolean {
  const { before, after, quantity } = mention
  if (quantity.kind === 'PERCENT') return true
  const amount = readAsChange(mention, situation.usualSec, situation)
  if (amount === null || amount > situation.usualSec * LARGEST_CHANGE || NEGATIVE.test(before)) return false
  if (/\bsub$/.test(before)) return false
  if (isWordedAsChange(mention) || (hasForm(mention, 'units') && addsToLast(message, situation))) return true
  if (hasForm(mention, 'clock') && isClockAmount(mention, asFinish, situation)) return true
  // After "10 minutes faster", "only 5" is minutes again and not five hours.
  const isFarOff = asFinish.kind !== 'time' || apart(asFinish.sec, situation.usualSec) > SMALL_STEP
  if (
    hasForm(mention, 'bare') &&
    isFarOff &&
    !/\b(?:to|under|break)$/.test(before) &&
    (earlier ?? lastChange(situation).amount)
  )
    return true
  const couldBeFinish =
    isLikelyFinish(asFinish, situation) || (asFinish.kind === 'time' && hasForm(mention, 'clock'))
  if (couldBeFinish) return false
  // Nobody finishes in a small share of their time, so beside the target such a length can only be a change to it.
  const isSmall = hasForm(mention, 'units') && amount < situation.usualSec * SMALL_STEP
  if (A_FINISH_IS_DUE.test(before) && !/^(?:too|[a-z]+er|to|in me)\b/.test(after)) return false
  return (
    (isSmall && isIn(OF_THE_FINISH, message)) ||
    directionIn(nearby(mention)) !== null ||
    directionSaidIn(message.skeleton) !== null ||
    MORE.test(nearby(mention)) ||
    lastChange(situation).direction !== null
  )
}

const THE_TARGET = anywhere('(?:my|the|current|original) (?:goal|target)')
const THAN_THAT = anywhere('(?:than|to|off|from|on) (?:that|this)')
const THAN_THE_FORECAST = anywhere(
  `(?:than|off|from|under|below|over|on|onto|to|beat) ${upTo(2)}(?:forecast|prediction|predicted)`,
)
const A_RESULT = '(?:pb|best|last (?:year|time|race|marathon|half)|previous|record|friend|him|her)'
const THAN_A_RESULT = anywhere(
  `(?:than|off|from|under|below|inside|over|on|onto|to|beat) ${upTo(2)}${A_RESULT}`,
)

const OWN_RESULT = anywhere('my (?:\\w+ )?(?:pb|best)|i (?:ran|did|finished)')
const MULTIPLIED = atStart('double|twice')

/** The time that a change starts from: one named with it, the one under discussion, or the target. */
function baseOf(mention: Mention, message: Message, situation: Situation): number | null {
  const text = nearby(mention)
  const others = message.mentions.filter(
    (other) =>
      other !== mention &&
      other.quantity.kind === 'TIME' &&
      !(hasForm(other, 'bare') && isWordedAsChange(other)),
  )
  const [beside] = likelyFinishes(
    others.filter(({ clause }) => clause === mention.clause),
    situation,
  )
  if (beside) return beside
  const named = likelyFinishes(others, situation)
  if (THAN_THE_FORECAST.test(text)) return situation.forecastSec
  const isOfTarget = THE_TARGET.test(text) && !THAN_THAT.test(text)
  const followsResult = OWN_RESULT.test(mention.lead) && /^(?:faster|quicker|slower)$/.test(mention.after)
  const refersBack = (/\b(?:that|it)\b/.test(text) || followsResult) && !isOfTarget && named.length > 0
  if (MULTIPLIED.test(mention.lead)) return null
  if (THAN_A_RESULT.test(text) || refersBack) return named.at(-1) ?? null

  const { discussedSec, usualSec, offer } = situation
  if (discussedSec === null || !isAboutTarget(situation) || /\b(?:current|original)\b/.test(text))
    return usualSec
  if (MORE.test(text) || THAN_THAT.test(text) || addsToLast(message, situation)) return discussedSec
  const replacesAmount =
    lastChange(situation).amount && (isIn(CORRECTION, message) || !directionIn(text) || /\bonly\b/.test(text))
  return replacesAmount || (isOfTarget && !offer) ? usualSec : discussedSec
}

export function moved(baseSec: number, amountSec: number, direction: Direction): number {
  return Math.round(direction === 'faster' ? baseSec - amountSec : baseSec + amountSec)
}

/** "Four minutes, so deduct that from my goal": the way may be given in a clause that points at the amount. */
function directionOfOrder({ clauses }: Message): Direction | null {
  const orders = clauses.filter(({ text }) => OF_THE_FINISH.test(text) || /\b(?:it|that|them)\b/.test(text))
  return (
    orders
      .slice(-3)
      .map(({ text }) => directionIn(text))
      .findLast(Boolean) ?? null
  )
}

/** "Take 10 off, and then another 5": a second change that builds on the first. */
const GOES_ON = /^(?:and|then|but|plus) (?:then\b|.*\b(?:another|more|further|back)\b)/
const BY_AS_MUCH = anywhere('by (?:the same|that|as much)|that much')

/** The finish time after a relative change. */
export function changedFinish(
  mention: Mention,
  message: Message,
  situation: Situation,
  earlier: Candidate | undefined,
): Reading {
  const last = earlier?.reading.kind === 'time' ? earlier.reading : undefined
  const goesOn =
    last && (earlier?.weight ?? 0) >= Weight.ordered && GOES_ON.test(mention.clause.opener + nearby(mention))
  const baseSec = goesOn ? last.sec : baseOf(mention, message, situation)
  if (!baseSec)
    return {
      kind: 'unreadable',
      message: 'I don’t know the time that you are comparing with, so tell me the finish time itself.',
    }
  const amountSec = readAsChange(mention, baseSec, situation) ?? 0
  const text = nearby(mention)
  const byAsMuch = isIn(BY_AS_MUCH, message)
    ? message.clauses.findLast((clause) => isIn(BY_AS_MUCH, clause))
    : null
  const direction =
    (byAsMuch && directionIn(byAsMuch.text)) ??
    directionIn(text, message.skeleton) ??
    last?.direction ??
    directionOfOrder(message) ??
    lastChange(situation).direction ??
    (MORE.test(text) || addsToLast(message, situation) ? 'slower' : null)
  if (direction) return { kind: 'time', sec: moved(baseSec, amountSec, direction), direction }
  return {
    kind: 'doubtful',
    options: [moved(baseSec, amountSec, 'faster'), moved(baseSec, amountSec, 'slower')],
  }
}

import { isTimed } from '../language'
import type { Message } from '../language'
import { anywhere, isIn } from '../language/pattern'
import { isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { ACCEPT, BEAT_THAT, CANCEL, CLEAR, PRAISE, TAKE_THAT, UNDO } from './answerCues'
import { lastChange, moved } from './changes'
import { CORRECTION, GOAL_NOUN, NEGATED } from './cues'
import { directionSaidIn } from './directions'
import type { GoalIntent, Suggestion } from './intent'
import { likelyFinishes, readAsChange, readAsFinish, unitNamedIn } from './readings'
import { NEAR_DAY, WORKOUT_WORDS } from './sideTopics'

const OTHER_SUBJECT = anywhere(`${WORKOUT_WORDS}|${NEAR_DAY.source}|week|weekly|sleep|weight`)

/** Whether a clause that is no question matches. */
function says({ clauses }: Message, pattern: RegExp): boolean {
  return clauses.some(({ mood, text }) => mood !== 'question' && pattern.test(text))
}

const setTo = (sec: number | undefined): GoalIntent | null => (sec ? { kind: 'setTarget', sec } : null)

const PICKS: [RegExp, (times: number[]) => number | undefined][] = [
  [
    anywhere('the (?:first|former|earlier)|^first (?:thing|option)|what i said (?:first|before)'),
    (times) => times[0],
  ],
  [
    anywhere('the (?:second|latter|last)(?! (?:year|time|week))|^second (?:thing|option)'),
    (times) => times.at(-1),
  ],
  [anywhere('the (?:faster|quicker|harder)'), (times) => Math.min(...times)],
  [anywhere('the (?:slower|easier|safer)'), (times) => Math.max(...times)],
]

/** "The first one", of the times that the athlete has named lately. */
function picked(message: Message, situation: Situation): GoalIntent | null {
  const pick = PICKS.find(([words]) => says(message, words))?.[1]
  if (!pick) return null
  const byMessage = situation
    .earlier()
    .map(({ mentions }) => likelyFinishes(mentions.filter(isTimed).slice(0, 5), situation))
  const times = [byMessage.at(-1) ?? [], byMessage.flat()].find((each) => each.length > 1)
  return times ? setTo(pick(times)) : null
}

const SUGGESTIONS: [RegExp, Suggestion][] = [
  [anywhere('(?:the|your|^) ?safer?'), 'safe'],
  [anywhere('(?:the|your|^) ?(?:likely|middle)'), 'likely'],
  [anywhere('(?:the|your|^) ?stretch'), 'stretch'],
  [anywhere('(?:to|with|match|use|take) (?:the|your|my) (?:forecast|prediction|predicted)'), 'forecast'],
]

function suggested(message: Message): GoalIntent | null {
  const which = SUGGESTIONS.find(([words]) => says(message, words))?.[1]
  return which && !says(message, NEGATED) ? { kind: 'takeSuggestion', which } : null
}

const WRONG_WAY = /\b(?:meant|mean|not|other way)\b|^no\b(?!.*\btoo\b)/

/** "No, slower" turns the last change round, or completes one that had no direction. Otherwise it needs an amount. */
function redirected(message: Message, situation: Situation): GoalIntent | null {
  const direction = directionSaidIn(message.skeleton.replace(/\bnot (?:faster|slower|quicker)\b/, ''))
  if (
    !direction ||
    says(message, TAKE_THAT) ||
    (says(message, ACCEPT) && !/\bit \w+er\b/.test(message.skeleton))
  )
    return null
  const last = lastChange(situation)
  const amountSec = last.amount && readAsChange(last.amount, situation.usualSec, situation)
  const completes =
    last.direction === null || (last.direction !== direction && WRONG_WAY.test(message.skeleton))
  return amountSec && completes
    ? setTo(moved(situation.usualSec, amountSec, direction))
    : { kind: 'askTarget', direction }
}

/** "Again": the last change once more. */
function repeated({ skeleton }: Message, situation: Situation): GoalIntent | null {
  if (!/^(?:and |ok |do it |same )?(?:again|once more)\b/.test(skeleton) || !situation.discussedSec)
    return null
  const { amount, direction } = lastChange(situation)
  const amountSec = amount && readAsChange(amount, situation.usualSec, situation)
  return amountSec && direction ? setTo(moved(situation.discussedSec, amountSec, direction)) : null
}

/** "I meant per mile", after a pace in kilometres. */
function inOtherUnit({ skeleton }: Message, situation: Situation): GoalIntent | null {
  const per = unitNamedIn(skeleton.replace(/\bnot (?:per |a |in )?(?:km|miles)\b/, ''))
  const isCorrection = CORRECTION.test(skeleton) || skeleton.split(' ').length < 4
  const last = per && isCorrection ? situation.previous().mentions.findLast(isTimed) : undefined
  if (!last || !('form' in last.quantity)) return null
  const reading = readAsFinish({ ...last, quantity: { ...last.quantity, kind: 'PACE', per } }, situation)
  return reading.kind === 'time' ? setTo(reading.sec) : null
}

const opensWith = (word: string): RegExp => new RegExp(`^(?:(?:ok|actually|oh|wait|well|,) )*${word}\\b`)
const [YES, NO] = [opensWith('yes'), opensWith('no(?! problem| worries| doubt)')]
const WANTS_ANOTHER = /\b(?:want|like|need) to (?:change|update|adjust)\b(?!.* to (?:that|this))/

const SETS_IT = anywhere('(?:set|lock|chase|(?:go|aim|shoot|train) for) it')

function agrees(message: Message): boolean {
  const { skeleton, clauses } = message
  if (clauses.some(({ mood }) => mood === 'question') || says(message, NEGATED)) return false
  const isBrief = clauses.every(
    ({ text }) => text === '' || (PRAISE.test(text) && text.split(' ').length < 3),
  )
  return YES.test(skeleton) || (isBrief && /\b(?:ok|please|perfect)\b/.test(skeleton))
}

function answered(message: Message, situation: Situation): GoalIntent | null {
  const { discussedSec, offer, topic } = situation
  const isOnTarget = isAboutTarget(situation)
  const affirmed = { ...message, clauses: message.clauses.filter(({ text }) => !NEGATED.test(text)) }
  if (discussedSec && says(affirmed, BEAT_THAT)) return setTo(discussedSec - 1)
  const takesThat = says(affirmed, TAKE_THAT) || says(affirmed, SETS_IT)
  const acts = takesThat || says(affirmed, ACCEPT)
  if (!acts && NO.test(message.skeleton)) return isOnTarget || offer ? { kind: 'keep' } : null
  if (!acts && !agrees(message)) return null
  // A time that only came up in passing needs "make that my goal": a bare yes is not about it.
  const isMeant = isOnTarget || (takesThat && (!offer || says(message, GOAL_NOUN)))
  if (discussedSec && isMeant && !(topic === 'target' && WANTS_ANOTHER.test(message.skeleton)))
    return setTo(discussedSec)
  if (isOnTarget) return { kind: 'askTarget', direction: null }
  return offer && !says(message, GOAL_NOUN) ? { kind: 'repeatOffer' } : null
}

/** "Yes", "never mind", "no, slower": a message with no time of its own that answers what the coach last said. */
export function followUpIntent(message: Message, situation: Situation): GoalIntent | null {
  const namesGoal = isIn(GOAL_NOUN, message)
  const cancels = says(message, CANCEL)
  if (says(message, CLEAR) && !(situation.offer && cancels)) return { kind: 'clearTarget' }
  if (isIn(OTHER_SUBJECT, message) && !namesGoal) return null
  if (!situation.offer && says(message, UNDO)) return { kind: 'undo' }
  if (!isAboutTarget(situation))
    return cancels
      ? { kind: 'keep' }
      : ((namesGoal ? suggested(message) : null) ?? answered(message, situation))
  const isAsked = message.clauses.some(({ mood }) => mood === 'question')
  return (
    picked(message, situation) ??
    (cancels ? { kind: 'keep' } : null) ??
    suggested(message) ??
    repeated(message, situation) ??
    (isAsked ? null : (redirected(message, situation) ?? inOtherUnit(message, situation))) ??
    answered(message, situation)
  )
}

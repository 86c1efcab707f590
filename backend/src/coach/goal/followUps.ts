import type { Message } from '../language'
import { FEASIBILITY } from '../language/clauses'
import { anywhere } from '../language/pattern'
import { isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { directionIn, reversedChange } from './changes'
import * as cue from './cues'
import type { GoalIntent, Suggestion } from './intent'
import { readAsFinish, unitNamedIn } from './readings'
import { WORKOUT_WORDS } from './sideTopics'

const OTHER_SUBJECT = anywhere(
  `${WORKOUT_WORDS}|today|tomorrow|\\w+day(?<!race day)|week|weekly|sleep|weight`,
)
const SUGGESTION =
  /\b(?:the|your|a) (safe|safer|likely|middle|stretch|forecast|prediction|predicted)\b|\b(?:to|with|match) my (forecast|prediction|predicted)\b|^(safe|likely|stretch)\b/

function suggestionIn(text: string): Suggestion | null {
  const word = SUGGESTION.exec(text)?.slice(1).find(Boolean)
  return word
    ? word.startsWith('safe')
      ? 'safe'
      : word === 'stretch'
        ? 'stretch'
        : /^[fp]/.test(word)
          ? 'forecast'
          : 'likely'
    : null
}

/** "I meant per mile", after a pace in kilometres. */
function inOtherUnit(message: Message, situation: Situation): GoalIntent | null {
  const units = unitNamedIn(message.skeleton.replace(/\bnot (?:per |a |in )?(?:km|miles)\b/, ''))
  const last = units && situation.previous().mentions.findLast(({ quantity }) => 'form' in quantity)
  if (!last || !('form' in last.quantity)) return null
  const quantity = { ...last.quantity, kind: 'PACE', per: units === 'metric' ? 'km' : 'mi' } as const
  const reading = readAsFinish({ ...last, quantity }, situation)
  return reading.kind === 'time' ? { kind: 'setTarget', sec: reading.sec } : null
}

/** "Yes", "never mind", "no, slower": a message that answers what the coach last said. */
export function followUpIntent(message: Message, situation: Situation): GoalIntent | null {
  const { skeleton, clauses } = message
  const plain = clauses.filter(({ mood }) => mood !== 'question')
  const says = (pattern: RegExp): boolean => plain.some(({ text }) => pattern.test(text))
  const isElsewhere = OTHER_SUBJECT.test(skeleton) && !cue.GOAL_NOUN.test(skeleton)
  if (
    says(cue.CLEAR) &&
    !says(/\b(?:do not|never) (?:clear|remove|delete|drop)/) &&
    !(situation.offer && says(cue.CANCEL))
  )
    return { kind: 'clearTarget' }
  if (isElsewhere) return null
  if (
    !situation.offer &&
    says(/\b(?:undo|revert|(?:change|put|set|switch) (?:it|my (?:goal|target)) back)\b/)
  )
    return { kind: 'undo' }
  if (says(cue.CANCEL)) return { kind: 'keep' }
  const isOnTarget = isAboutTarget(situation)
  const which =
    isOnTarget || says(cue.GOAL_NOUN) ? plain.map(({ text }) => suggestionIn(text)).find(Boolean) : null
  if (which && !says(/\bis a (?:bit of a )?stretch\b/) && !says(cue.NEGATED))
    return { kind: 'takeSuggestion', which }
  const direction =
    isOnTarget && plain.length === clauses.length
      ? directionIn(skeleton.replace(/\b(?:ahead|down|up)\b/g, ''))
      : null
  if (direction && !says(cue.TAKE_THAT)) {
    const sec = /\b(?:meant|mean|not|other way)\b|^no\b(?!.*\btoo\b)/.test(skeleton)
      ? reversedChange(direction, situation)
      : null
    return sec ? { kind: 'setTarget', sec } : { kind: 'askTarget', direction }
  }
  const corrected = isOnTarget && cue.CORRECTION.test(skeleton) ? inOtherUnit(message, situation) : null
  if (corrected) return corrected
  const refuses = /^(?:(?:ok|actually|oh|wait|well|,) )*no\b(?! (?:problem|worries|doubt))/.test(skeleton)
  const acts = (says(cue.ACCEPT) || says(cue.TAKE_THAT)) && !says(cue.NEGATED)
  if (refuses && !acts) return isOnTarget || situation.offer ? { kind: 'keep' } : null
  const isBrief = clauses.every(
    ({ text }) => text === '' || text === 'thanks' || (cue.PRAISE.test(text) && text.split(' ').length < 3),
  )
  const agrees =
    /^(?:(?:ok|oh|well|,) )*yes\b/.test(skeleton) ||
    (isBrief && /\b(?:ok|please|perfect)\b/.test(skeleton) && !/\bthanks\b/.test(skeleton))
  if (!acts && !(agrees && plain.length === clauses.length && !says(cue.NEGATED))) return null
  // A time that only came up in passing needs "make that my goal": a bare yes is not about it.
  const isTakenUp =
    isOnTarget || (says(cue.GOAL_NOUN) && says(cue.TAKE_THAT)) || (!situation.offer && says(cue.TAKE_THAT))
  if (
    situation.discussedSec !== null &&
    isTakenUp &&
    !says(/\b(?:want|like|need) to (?:change|update|adjust)\b/)
  )
    return { kind: 'setTarget', sec: situation.discussedSec }
  return situation.offer
    ? { kind: 'repeatOffer' }
    : isOnTarget
      ? { kind: 'askTarget', direction: null }
      : null
}

/** A message about the target that names no time. */
export function untimedIntent({ skeleton, clauses }: Message, situation: Situation): GoalIntent | null {
  const namesGoal = cue.GOAL_NOUN.test(skeleton)
  if (
    OTHER_SUBJECT.test(skeleton) &&
    !/\b(?:my|the|new|race) (?:goal|target)\b(?! (?:for|pace|this))/.test(skeleton)
  )
    return null
  const isAsked = clauses.some(({ mood }) => mood === 'question')
  if (cue.SUGGEST.test(skeleton) && !/\bpace\b/.test(skeleton)) return { kind: 'suggest' }
  if (!namesGoal && !(isAboutTarget(situation) && /\b(?:it|that)\b/.test(skeleton))) {
    const wantsSpeed =
      /\b(?:want|like|think i can|need) (?:to )?(?:go|run|be|finish|race|aim) (?:\w+ ){0,2}(?:faster|quicker|slower)\b/.test(
        skeleton,
      )
    return wantsSpeed ? { kind: 'askTarget', direction: directionIn(skeleton) } : null
  }
  if (isAsked && FEASIBILITY.test(skeleton)) {
    return situation.discussedSec !== null && !namesGoal
      ? { kind: 'assess', sec: situation.discussedSec }
      : { kind: 'showTarget' }
  }
  if (cue.COMMAND.test(skeleton) || (!isAsked && cue.DISCONTENT.test(skeleton)))
    return { kind: 'askTarget', direction: directionIn(skeleton) }
  return namesGoal && !/\b(?:pace|splits)\b/.test(skeleton) ? { kind: 'showTarget' } : null
}

import { isTriathlon } from '@coach/engine/records'
import type { Mention, Message } from '../language'
import { lastEnd } from '../language/pattern'
import { isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { applyChange, isChange } from './changes'
import * as cue from './cues'
import { apart, isLikelyFinish, readAsFinish } from './readings'
import type { Reading } from './readings'
import { isOtherRace, isTimeOfDay, sideTopicOf } from './sideTopics'

export type Role =
  | 'wanted'
  | 'asked' // the subject of a question, or a mere possibility
  | 'unclear' // could be a target, with nothing to say that it is
  | 'rejected' // the old value, or one that is turned down
  | 'past'
  | 'others' // someone else's
  | 'fact'
  | 'otherRace'
  | 'leg'
  | 'training' // a workout's length, sleep, the week's hours
  | 'timeOfDay'

export interface Judged {
  mention: Mention
  role: Role
  /** The finish time that it would stand for, with any bound or change worked in. */
  reading: Reading
  isChange: boolean
  /** How plainly a wanted time was asked for. Of several, the highest wins. */
  weight: number
}

function isPast({ before, after, clause }: Mention): boolean {
  const pastEnd = lastEnd(cue.PAST, before)
  const wishEnd = Math.max(
    lastEnd(cue.WISH, before),
    lastEnd(cue.COMMAND, before),
    lastEnd(cue.GOAL_NOUN, before),
  )
  if (pastEnd < 0) return wishEnd < 0 && cue.PAST_AFTER.test(after) && !cue.GOAL_NOUN.test(after)
  if (
    /^i (?:set|put) /.test(before) ||
    /\b(?:had|was|were) (?:\w+ing|a goal|a target)\b(?<!thinking|hoping|wondering)/.test(before)
  )
    return true
  const isUnreal =
    cue.UNREAL.test(`${clause.opener}${before}`) &&
    /\b(?:was|were|ran|did|went|got|finished|broke|had|aimed|tried|took)$/.test(before.slice(0, pastEnd))
  return pastEnd >= wishEnd && !isUnreal
}

function isSomeoneElses({ before, after, clause }: Mention, message: Message): boolean {
  const otherEnd = lastEnd(cue.SOMEONE_ELSE, before)
  if (otherEnd >= 0) return otherEnd > lastEnd(cue.MY_OWN, before)
  if (/^(?:\S+ ){0,2}(?:is|was) (?:his|her|their|(?:my|a) \w+ s)\b|^(?:pacers?|pace group)\b/.test(after))
    return !cue.WISH.test(before)
  const lead = message.clauses[message.clauses.indexOf(clause) - 1]
  const sharesSubject =
    clause.opener.startsWith('and') &&
    /^(?:is|was|has|\w+ing|\w+s)\b/.test(before) &&
    !cue.MY_OWN.test(before)
  return sharesSubject && lead !== undefined && cue.SOMEONE_ELSE.test(lead.text)
}

function isRejected({ before, after }: Mention): boolean {
  if (cue.AT_WORST.test(before)) return false
  if (cue.REJECTED_BEFORE.test(before) || cue.REJECTED_AFTER.test(after)) return true
  const leadsToAnother =
    /^(?:(?:goal|target|time|pace|down|up|back|out|over) )*(?:to|into|with|for|becomes) (?:\S+ ){0,3}(?:TIME|PACE)/.test(
      after,
    )
  if (leadsToAnother && !/\bto(?: a| sub)?$/.test(before)) return true
  if (/\bfrom(?: \S+){0,3}$/.test(before) && !/\bfrom now\b|\bto(?: a| sub| under)*$/.test(before))
    return true
  const sinceLastQuantity = before.split(/\b(?:TIME|PACE)\b/).at(-1) ?? ''
  const scope = /\b(?:or|nor)$/.test(before) ? before : sinceLastQuantity
  return lastEnd(cue.NEGATED, scope) > lastEnd(/\b(?:anymore|any more|lets|instead)\b/, scope)
}

function weightOf({ before, after, clause }: Mention): number {
  const namesGoal = cue.GOAL_NOUN.test(clause.text)
  const commands = cue.COMMAND.test(before)
  const wishes = cue.WISH.test(before) || cue.WISHED_AFTER.test(after)
  const muses =
    /\b(?:think|reckon|could|can|hope|dream|love|ideally)\b/.test(before) && !namesGoal && !commands
  const isBounded = cue.BOUND.test(before) || cue.AT_WORST.test(before)
  if (commands) return namesGoal ? 4 : 3
  if (namesGoal) return /\bnew\b/.test(clause.text) ? 4 : wishes ? 3 : 2
  if (wishes) return muses || /\b(?:pb|best)\b/.test(before) ? 1.5 : 2
  return isBounded || cue.ONLY_A_QUANTITY.test(clause.text) ? 1 : 0
}

function finishOf(mention: Mention, asFinish: Reading): Reading {
  const isBound =
    (cue.BOUND.test(mention.before) || cue.BOUND_AFTER.test(mention.after)) &&
    !cue.AT_WORST.test(mention.before)
  return isBound && asFinish.kind === 'time' ? { ...asFinish, sec: asFinish.sec - 1 } : asFinish
}

function changedFinish(mention: Mention, message: Message, situation: Situation): Reading {
  const changed = applyChange(mention, message, situation)
  if ('sec' in changed) return { kind: 'time', sec: changed.sec }
  if ('options' in changed) return { kind: 'doubtful', options: changed.options }
  return {
    kind: 'unreadable',
    message: 'I don’t know the time that you are comparing with, so tell me the finish time itself.',
  }
}

const STATES_A_FACT =
  /^(?:the|my|our|there|a|it|that|this) (?:\S+ ){0,6}(?:is|are|takes|lasts|has|will take)\b|^i (?:am|run|do|train|work)\b/
/** A triathlon's longest leg is about half of it, so a time this far under the whole is a leg's. */
const LEG_GAP = 0.45

function roleOf(judged: Omit<Judged, 'role'>, message: Message, situation: Situation): Role {
  const { mention, reading, weight } = judged
  const { before, clause } = mention
  if (isTimeOfDay(mention) && !judged.isChange) return 'timeOfDay'
  if (isSomeoneElses(mention, message))
    return cue.ADVISED.test(before) && /\b(?:i|me)\b/.test(before) ? 'asked' : 'others'
  const side = sideTopicOf(mention, message, situation.distance)
  if (isPast(mention) && clause.mood !== 'supposed')
    return side && !/\b(?:race|parkrun|pb|trial|DISTANCE|half|marathon)\b/.test(clause.text) ? side : 'past'
  if (side) return side
  if (isOtherRace(mention, message, situation.distance))
    return isTriathlon(situation.distance) ? 'leg' : 'otherRace'
  const namesGoal = cue.GOAL_NOUN.test(clause.text)
  const isFarUnder =
    reading.kind !== 'time' ||
    (reading.sec < situation.usualSec && apart(reading.sec, situation.usualSec) > LEG_GAP)
  if (isTriathlon(situation.distance) && isFarUnder && /\brun\b/.test(clause.text)) return 'leg'
  const factEnd = lastEnd(cue.FACT, before)
  if (
    factEnd > Math.max(lastEnd(cue.WISH, before), lastEnd(cue.COMMAND, before)) &&
    !/\b(?:set|change|make|update|use)\b/.test(before)
  )
    return 'fact'
  if (weight <= 1 && cue.FACT.test(mention.after)) return 'fact'
  if (clause.mood !== 'plain') return 'asked'
  if (judged.isChange ? lastEnd(cue.NEGATED, before) >= 0 : isRejected(mention)) return 'rejected'
  const isOnTopic = isAboutTarget(situation) || cue.GOAL_NOUN.test(message.skeleton)
  const staysOnPlan = situation.topic?.startsWith('plan') && !isOnTopic && !cue.THE_RACE.test(clause.text)
  if (staysOnPlan && (judged.isChange || !isLikelyFinish(reading, situation) || /\bit\b/.test(before)))
    return 'training'
  if (judged.isChange) {
    const isOfRace =
      cue.THE_RACE.test(clause.text) ||
      /\b(?:faster|quicker|slower|off|add|my time|ambitious|aggressive)\b/.test(clause.text)
    return isOnTopic || (isOfRace && weight > 0) ? 'wanted' : 'fact'
  }
  if (reading.kind !== 'time' && !namesGoal && !(isAboutTarget(situation) && weight > 0)) {
    return weight >= 2 && reading.kind === 'unreadable' && mention.quantity.kind === 'TIME'
      ? 'wanted'
      : 'fact'
  }
  if (weight > 0) return 'wanted'
  if (STATES_A_FACT.test(before)) return 'fact'
  const isBare = mention.quantity.kind === 'TIME' && mention.quantity.form === 'bare'
  return isLikelyFinish(reading, situation) && (isOnTopic || cue.THE_RACE.test(clause.text)) && !isBare
    ? 'wanted'
    : 'unclear'
}

/** A lone number is a time only where one is due: "sub 4", "make it 50". "I have 3 questions" holds none. */
function isCountOfSomething({ quantity, after }: Mention): boolean {
  if (quantity.kind !== 'TIME' || quantity.form !== 'bare') return false
  return !/^(?:$|[A-Z]|(?:flat|dead|even|please|for|in|on|at|as|is|was|would|will|and|or|to|instead|now|then|this|next|it|off|more|less|faster|slower|quicker|marathon|half|ironman|goal|target|pace|thanks|not|sounds|feels|seems|realistic|possible|doable|achievable|here|baby|barrier|mark|finish|from|overall|total|again|too|coach|ok|with|by|if|attempt|anymore|the|my|a|time|rather|exactly|club|mate|lets|go)\b)/.test(
    after,
  )
}

/** The end of a long message holds its conclusion, and judging only that bounds the work. */
const MOST_JUDGED = 12

/** Gives each time, pace and percentage in a message its role. */
export function judgeQuantities(whole: Message, situation: Situation): Judged[] {
  const timed = whole.mentions.filter(
    (mention) =>
      /TIME|PACE|SPEED|PERCENT/.test(mention.quantity.kind) &&
      (!isCountOfSomething(mention) || cue.BOUND.test(mention.before)),
  )
  const kept = timed.length > MOST_JUDGED ? [...timed.slice(0, 2), ...timed.slice(2 - MOST_JUDGED)] : timed
  const message = kept === timed ? whole : { ...whole, mentions: kept }
  return kept.map((mention) => {
    const asFinish = readAsFinish(mention, situation)
    const changes = isChange(mention, asFinish, message, situation)
    const reading = changes ? changedFinish(mention, message, situation) : finishOf(mention, asFinish)
    const judged = { mention, reading, isChange: changes, weight: weightOf(mention) }
    return { ...judged, role: roleOf(judged, message, situation) }
  })
}

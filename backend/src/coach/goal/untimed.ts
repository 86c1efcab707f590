import type { Message } from '../language'
import { FEASIBILITY } from '../language/moods'
import { anywhere, upTo } from '../language/pattern'
import { isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { DISCONTENT, SUGGEST } from './answerCues'
import { COMMAND, GOAL_NOUN } from './cues'
import { directionIn } from './directions'
import { OTHER_SUBJECT } from './followUps'
import type { GoalIntent } from './intent'

const THE_TARGET = anywhere('(?:my|the|new|race) (?:goal|target)(?! (?:for|pace|this))')
const WANTS_SPEED = anywhere(
  `(?:want|like|think i can|need) (?:to )?(?:go|run|be|finish|race|aim) ${upTo(2)}(?:faster|quicker|slower|higher|lower)`,
)
const COULD_I = anywhere('^(?:could|can) i (?:do|run|manage|match) (?:that|the same)(?= too| as well| \\?|$)')
const OF_PACING = anywhere('pace|pacing|splits')
const NOT_A_TIME =
  /\b(?:goal|target)(?: time)? (?:to|is|as) (?:be )?(?!something|the|that|my|too|a\b)([a-z]+)$/

/** A message about the target that names no time. */
export function untimedIntent({ skeleton, clauses }: Message, situation: Situation): GoalIntent | null {
  if (OTHER_SUBJECT.test(skeleton) && !THE_TARGET.test(skeleton)) return null
  const namesGoal = GOAL_NOUN.test(skeleton)
  const isAsked = clauses.some(({ mood }) => mood === 'question')
  const ask = {
    kind: 'askTarget',
    direction: directionIn(skeleton.replace('aim higher', 'faster').replace('aim lower', 'slower')),
  } as const
  if (isAsked && OF_PACING.test(skeleton)) return null
  if (SUGGEST.test(skeleton)) return { kind: 'suggest' }
  if (situation.discussedSec && COULD_I.test(skeleton)) return { kind: 'assess', sec: situation.discussedSec }
  if (!namesGoal && !(isAboutTarget(situation) && /\b(?:it|that)\b/.test(skeleton)))
    return WANTS_SPEED.test(skeleton) ? ask : null
  if (isAsked && FEASIBILITY.test(skeleton)) {
    return situation.discussedSec && !namesGoal
      ? { kind: 'assess', sec: situation.discussedSec }
      : { kind: 'showTarget' }
  }
  const word = COMMAND.test(skeleton) && !ask.direction && NOT_A_TIME.exec(skeleton)?.[1]
  if (word)
    return { kind: 'badTarget', message: `“${word}” is not a time. Give me one such as 3:45:00 or 22:30.` }
  if (COMMAND.test(skeleton) || (!isAsked && DISCONTENT.test(skeleton))) return ask
  return namesGoal ? { kind: 'showTarget' } : null
}

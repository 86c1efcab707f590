import { isTimed } from '../language'
import type { Message } from '../language'
import { anywhere, isIn } from '../language/pattern'
import { isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { GOAL_NOUN, NEGATED } from './cues'
import type { GoalIntent } from './intent'
import { likelyFinishes } from './readings'

const MIDWAY = anywhere(
  'split the difference|(?:halfway|half way|midway|midpoint) (?:between|TIME|that|it|those|them)|meet (?:me |you )?(?:halfway|half way)|in the middle|in between|middle ground',
)

/** "Split the difference": halfway between two times, which are the message's own or else the latest in the thread. */
export function midwayIntent(message: Message, situation: Situation): GoalIntent | null {
  const isAsked = message.clauses.some(
    ({ text, mood }) => MIDWAY.test(text) && mood === 'plain' && !NEGATED.test(text),
  )
  const isOnTarget = isAboutTarget(situation)
  if (!isAsked || !(isOnTarget || isIn(GOAL_NOUN, message))) return null
  const timesIn = ({ mentions }: Message): number[] =>
    likelyFinishes(mentions.filter(isTimed).slice(-3), situation)
  const own = timesIn(message)
  // In "split the difference, 3:50", the athlete has done the sum.
  if (own.length > 2 || (own.length === 1 && !/\b(?:between|and|or)\b/.test(message.skeleton))) return null
  const recalled = isOnTarget ? timesIn(situation.previous()).slice(-2) : []
  const thread = recalled.length === 2 ? recalled : [situation.discussedSec, situation.targetSec]
  const [a, b] = new Set([...own, ...thread].filter((sec) => sec !== null))
  return a && b ? { kind: 'setTarget', sec: Math.round((a + b) / 2) } : null
}

import { redFlagsIn } from '@coach/engine/athlete'
import type { RedFlag } from '@coach/engine/athlete'
import { GOAL_NOUN } from './goal/cues'
import { followUpIntent } from './goal/followUps'
import type { GoalIntent } from './goal/intent'
import { settle } from './goal/scorer/settle'
import { parseMessage } from './language'
import type { Message } from './language'
import { isAboutPlan, isAboutTarget } from './situation'
import type { Situation } from './situation'
import { continued } from './thread'
import { topicsOf } from './topics/likeness'
import type { Match } from './topics/likeness'

export interface Understanding {
  message: Message
  flags: RedFlag[]
  /** The nearest topics, best first. */
  matches: Match[]
  /** What the goal-time reader made of the message, if it was about the target. */
  goal?: GoalIntent | null
  /** A time to ask about or weigh, where no topic is sure. */
  guess?: GoalIntent | null
}

/** The topics under which a message may still set, weigh or keep a target. */
const isOnTarget = ({ topic: { then = '', areas } }: Match): boolean =>
  ['target', 'showTarget', 'undo'].includes(then) || areas.includes('talk/small-talk.yaml')
/** How sure another topic must be to keep a message from the goal-time reader, and to overrule a target that it reads. */
const ELSEWHERE = { forQuestion: 0.5, forTarget: 0.95, forHours: 0.3 }
const WEIGHS = /^(?:am i|(?:what|which) (?:splits?|paces?)|(?:would|will) (?!you)[^,.?]* get me)\b[^,.?]*\??$/

function readTarget(message: Message, matches: Match[], situation: Situation): Partial<Understanding> {
  const others = matches.filter((match) => !isOnTarget(match)).map(({ chance }) => chance)
  const hasHours = matches.some(({ topic, chance }) => topic.then === 'hours' && chance >= ELSEWHERE.forHours)
  const isOfHours = hasHours && !isAboutTarget(situation) && !GOAL_NOUN.test(message.text)
  if (isOfHours || (others[0] ?? 0) >= ELSEWHERE.forTarget) return {}
  const elsewhere = others.slice(0, isAboutTarget(situation) ? 1 : 3).reduce((sum, each) => sum + each, 0)
  const { judged, intent, guess } = settle(message, situation)
  const isUntimed = judged.every(({ role }) => role === 'rejected' || role === 'fact')
  const followUp = isUntimed ? followUpIntent(message, situation) : null
  const read = intent ?? (judged.length > 0 && followUp?.kind === 'setTarget' ? null : followUp)
  const isWeighed = read?.kind === 'setTarget' && WEIGHS.test(message.text)
  const goal = isWeighed ? { ...read, kind: 'assess' as const } : read
  const onlyAsks =
    matches[0]?.topic.areas.includes('race') && /\b(?:what|how|where) (?!about|if|do you)/.test(message.text)
  const fallback = goal?.kind === 'assess' ? goal : null
  const isOrder = goal?.kind === 'setTarget' && !onlyAsks
  return { goal: isOrder || elsewhere < ELSEWHERE.forQuestion ? goal : null, guess: guess ?? fallback }
}

/** What a message is about. Red flags outrank everything else in it. */
export function understand(typed: string, situation: Situation): Understanding {
  const message = parseMessage(typed)
  // As typed for words that normalising drops, and normalised for typos.
  const flags = redFlagsIn([typed, message.text])
  if (flags.length > 0) return { message, flags, matches: [] }
  const matches = topicsOf(message.text)
  // The goal-time reader follows its own thread.
  const hasTimeInMind = situation.discussedSec && !isAboutPlan(situation) && !/\d/.test(message.text)
  const target = isAboutTarget(situation) || hasTimeInMind ? readTarget(message, matches, situation) : null
  const whole = target?.goal || target?.guess ? null : continued(message, matches, situation)
  return { flags, message, matches, ...(whole ?? target ?? readTarget(message, matches, situation)) }
}

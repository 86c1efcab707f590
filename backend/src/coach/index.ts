import { newMessage } from '@coach/engine/records'
import type { ChatMessage, Clock, OnboardedState } from '@coach/engine/records'
import { raceIsOver } from './answers'
import { redFlagReply, withCaution } from './answers/health'
import { targetReply } from './answers/target'
import { bestAnswer, isTalk, NEEDED } from './choose'
import { likelyFinishes } from './goal/readings'
import { isTimed } from './language'
import type { Reply, Scene } from './reply'
import { isAboutTarget, situationOf } from './situation'
import { understand } from './understand'
import type { Understanding } from './understand'

function unsure({ matches, guess }: Understanding, scene: Scene): Reply {
  const { topic, discussedSec } = scene.situation
  // Words that mean nothing else, straight after a time was weighed, are likeliest a yes to it.
  const isYes = topic === 'assessment' && discussedSec && /^(?!is |wh|how )(?:\S+ ){0,2}\S+$/.test(scene.text)
  const asked = guess ?? (isYes ? ({ kind: 'confirmTarget', sec: discussedSec } as const) : null)
  if (asked) return targetReply(asked, scene)
  const near = matches.filter((match) => match.chance >= NEEDED.chip && !isTalk(match))
  const chips = [...near.slice(0, 3).map(({ topic }) => topic.ask), 'What can you do?']
  const text = `I’m not sure what you mean. ${near[0] ? 'Is it one of these? If not, try' : 'Try'} other words, one thing at a time.`
  return { text, chips, isUnsure: true, ...(isAboutTarget(scene.situation) && { topic }) }
}

/** The coach's answer to a message, given the plan and the thread so far. It changes nothing. */
export function replyTo(state: OnboardedState, typed: string, clock: Clock): Reply {
  const situation = situationOf(state, clock)
  const understood = understand(typed, situation)
  const { message, flags, matches, goal } = understood
  const scene = { ...clock, state, situation, message, text: message.text }
  if (flags.length > 0) return redFlagReply(flags, scene)
  const over = goal && !['undo', 'keep', 'repeatOffer'].includes(goal.kind) ? raceIsOver(scene) : null
  const reply =
    over ?? (goal ? targetReply(goal, scene) : (bestAnswer(matches, scene) ?? unsure(understood, scene)))
  // A time stays in mind across a question on something else, for a later "set my goal to that".
  const mentioned = likelyFinishes(message.mentions.filter(isTimed).slice(-3), situation).at(-1)
  const inMind = (goal ? null : mentioned) ?? (goal || reply.proposedChange ? null : situation.discussedSec)
  return {
    ...withCaution(reply, matches, scene),
    discussedSec: reply.discussedSec ?? (reply.topic === 'target' ? null : inMind),
  }
}

/** What one message adds to the thread: itself, the coach's answer (which takes `id`), and any card it calls off. */
export function exchange(state: OnboardedState, text: string, clock: Clock, id: string): ChatMessage[] {
  const { withdrawn, ...reply } = replyTo(state, text, clock)
  const shared = { userId: state.user.id, createdAt: clock.now }
  return [
    ...(withdrawn ? [{ ...withdrawn, dismissed: true }] : []),
    newMessage({ ...shared, id: `${id}-asked`, role: 'user', text }),
    newMessage({ ...shared, ...reply, id, role: 'coach' }),
  ]
}

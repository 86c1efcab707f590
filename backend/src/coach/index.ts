import { newMessage } from '@coach/engine/records'
import type { ChatMessage, Clock, OnboardedState } from '@coach/engine/records'
import { ANSWERS, raceIsOver } from './answers'
import { redFlagReply, withCaution } from './answers/health'
import { targetReply } from './answers/target'
import { likelyFinishes } from './goal/readings'
import { isTimed } from './language'
import { anywhere, atStart } from './language/pattern'
import { asReply, paragraphs } from './reply'
import type { Reply, Scene } from './reply'
import { isAboutTarget, situationOf } from './situation'
import type { Match } from './topics/likeness'
import type { Topic } from './topics/table'
import { featuresOf } from './topics/terms'
import { understand } from './understand'
import type { Understanding } from './understand'

/** The chance that an answer needs, and a card, and their lead over the next. Under `chip`, a topic is ruled out. */
const NEEDED = { answer: 0.3, card: 0.45, lead: 0.1, chip: 0.04 }
const ONLY_ASKS = atStart(
  'what(?! about)|why|when|should|is it (?:bad|better|worth)|does|do i|how(?! about| do i| can i)',
)
const DENIES = anywhere(
  '(?:do not|never|no need (?:to|for)) (?:\\w+ )?(?:move|skip|cancel|give|mark|change|day off)',
)

/** A card needs a request for that very change: not a question about it, a denial, or another person's doings. */
function isRequest(text: string): boolean {
  const isOfAnother = featuresOf(text).has('my SOMEONE') && !/\b(?:i|me|we|so|you)\b|,/.test(text)
  return !ONLY_ASKS.test(text) && !DENIES.test(text) && !isOfAnother
}

function answer({ say, then = '', of }: Topic, scene: Scene): Reply | null {
  const said = ANSWERS.get(then)?.({ ...scene, of })
  const reply = said ? asReply(said) : null
  if (reply?.proposedChange && !reply.isFree && !say && !isRequest(scene.text)) return null
  return say ? { ...reply, text: paragraphs(say, reply?.text) } : reply
}

/** The likeliest answer, if it is sure enough. Topics that give the same one add up, and one that gives none drops out. */
function bestAnswer(matches: Match[], scene: Scene): Reply | null {
  const near = matches.filter(({ chance }) => chance >= NEEDED.lead)
  const tried = near.map(({ topic, chance }) => ({ reply: answer(topic, scene), chance }))
  const chanceOf = (text?: string): number =>
    tried.reduce((sum, { reply, chance }) => sum + (reply?.text === text ? chance : 0), 0)
  const texts = new Set(tried.flatMap(({ reply }) => reply?.text ?? []))
  const [best, next = ''] = [...texts].sort((a, b) => chanceOf(b) - chanceOf(a))
  const reply = tried.find((each) => best && each.reply?.text === best)?.reply ?? null
  // Ruling one topic out says little for the rest, so no more than half is shared out.
  const left = Math.max(0.5, 1 - chanceOf(undefined))
  const isSure = chanceOf(best) / left >= NEEDED[reply?.proposedChange ? 'card' : 'answer']
  return isSure && chanceOf(best) - chanceOf(next) >= NEEDED.lead ? reply : null
}

function unsure({ matches, guess }: Understanding, scene: Scene): Reply {
  const { topic, discussedSec } = scene.situation
  // Words that mean nothing else, straight after a time was weighed, are likeliest a yes to it.
  const isYes = topic === 'assessment' && discussedSec && scene.text.split(' ').length < 4
  const asked = guess ?? (isYes ? ({ kind: 'confirmTarget', sec: discussedSec } as const) : null)
  if (asked) return targetReply(asked, scene)
  const near = matches.filter(({ topic, chance }) => chance >= NEEDED.chip && !topic.areas.includes('talk'))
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

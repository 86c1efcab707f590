import { writesOf } from '@coach/engine/writes'
import { ANSWERS } from './answers'
import { propose } from './cards/propose'
import { unitsIn } from './details'
import { parseMessage } from './language'
import { anywhere } from './language/pattern'
import { asReply, paragraphs } from './reply'
import type { Reply, Scene } from './reply'
import { topicsOf } from './topics/likeness'
import type { Match } from './topics/likeness'
import { featuresOf } from './topics/terms'

/** The chance that an answer or safety advice needs, and its lead over the next. Under `chip`, a topic is ruled out. */
export const NEEDED = { answer: 0.6, health: 0.45, part: 0.85, lead: 0.1, chip: 0.04 }
const ONLY_ASKS =
  anywhere(`should i|i might(?! (?:have|be))|good idea|wise|do you think|what happens|right(?= \\?$|$)|
  ^(?:what(?! about)|why|when|should|does|(?:do|did|have|am|if|will) i|how(?! about| do i| can i))|
  ^(?:is|would)(?! (?:it|that) (?:be )?(?:ok|possible|fine)| there| you| like| love| prefer| rather)`)
const OF_THE_ATHLETE = /\b(?:i|me|we|so(?! work| s?he| they)|you|no|(?:with|for|at|visiting) my)\b|,/
const DENIES =
  /\b(?:do not|never|no need \w+) (?:\w+ )?(?:move|skip|cancel|give|mark|change|day off)\b(?!.*day again)/
/** "Easter Monday" is not the coming Monday, and the coach has no calendar of holidays that move. */
const UNDATED_HOLIDAY = anywhere(`(?<!a )good friday(?! \\d)|(?:over|at|for) easter(?!.* \\d)|
  (?<!this |next )(?:easter|bank holiday|thanksgiving) (?:\\w+day|week|weekend)(?! \\d)`)

function answer({ say, then = '', of, asked, areas }: Match['topic'], scene: Scene): Reply | null {
  const { text, state } = scene
  const isChange = areas.includes('changes')
  const profile = { ...state.profile, units: unitsIn(scene) }
  const said = ANSWERS.get(then)?.({ ...scene, of, state: isChange ? state : { ...state, profile } })
  const reply = said ? asReply(said) : null
  if (!isChange || reply?.isFree) return say ? { ...reply, text: paragraphs(say, reply?.text) } : reply
  // A card needs a request for that very change: not a question about it, a denial, or another person's doings.
  if (ONLY_ASKS.test(text)) return asked ? { text: asked, topic: 'plan' } : null
  const isOfAnother = featuresOf(text).has('my SOMEONE') && !OF_THE_ATHLETE.test(text)
  return DENIES.test(text) || isOfAnother ? null : reply
}

/** The likeliest answer, if it is sure enough. Topics that give the same one add up, and one that gives none drops out. */
function likeliest(matches: Match[], scene: Scene): Reply | null {
  const near = matches.filter(({ chance }) => chance >= NEEDED.lead)
  const tried = near.map(({ topic, chance }) => ({ reply: answer(topic, scene), chance }))
  const chanceOf = (text?: string): number =>
    tried.reduce((sum, { reply, chance }) => sum + (reply?.text === text ? chance : 0), 0)
  const texts = new Set(tried.flatMap(({ reply }) => reply?.text ?? []))
  const [best, next = ''] = [...texts].sort((a, b) => chanceOf(b) - chanceOf(a))
  const reply = tried.find((each) => best && each.reply?.text === best)?.reply ?? null
  // Ruling one topic out says little for the rest, so no more than half is shared out, and none to a card.
  const left = reply?.proposedChange ? 1 : Math.max(0.5, 1 - chanceOf(undefined))
  const isSure = chanceOf(best) >= (reply?.isFree ? NEEDED.health : NEEDED.answer) * left
  return isSure && chanceOf(best) - chanceOf(next) >= NEEDED.lead ? reply : null
}

export const isTalk = ({ topic }: Match): boolean => topic.areas.includes('talk')
const isChat = (match: Match): boolean => isTalk(match) && (match.topic.then ?? 'starters') === 'starters'
const needsADay = ({ topic, chance }: Match): boolean =>
  chance >= NEEDED.lead && ['plan', 'changes'].includes(topic.areas[0] ?? '')
const NEXT_REQUEST =
  / (?:[,.] )?(?:and|then|also|[,.]) (?:also |then |can you )*(?=(?:move|skip|add|make|swap|cut|shorten|cancel|put|log|take) (?!it|that)|(?:the \w+|(?<= to .*)\w+day) (?:\w+ ){0,2}to \w+day)/

/** The answer of the likeliest topic. Two requests in one message share a card. */
export function bestAnswer(matches: Match[], scene: Scene): Reply | null {
  const isUnwell = matches[0]?.topic.areas.includes('changes/health.yaml')
  if (!isUnwell && matches.some(needsADay) && UNDATED_HOLIDAY.test(scene.text))
    return {
      text: 'I don’t know when that holiday falls. Say it again with the date in its place.',
      isUnsure: true,
    }
  const parts = scene.text
    .split(NEXT_REQUEST, 3)
    .map((part) => part.replace(/^(?=(?:the|\w+day) .*to )/, 'move '))
  const scenes = parts[1] ? parts.map((text) => ({ ...scene, text, message: parseMessage(text) })) : []
  const changes = scenes.flatMap((part) => likeliest(topicsOf(part.text), part)?.proposedChange ?? [])
  const areRequests = changes.length === parts.length && NEXT_REQUEST.test(` , ${scene.text}`)
  if (areRequests) return propose(scene, changes.flatMap(writesOf))
  // Small talk or a reason can hide the one sentence that is plain.
  const isHidden = !matches[0] || matches[0].chance < NEEDED.answer || isChat(matches[0])
  const clauses = isHidden ? scene.text.split(/ (?:[,.?]|so) /, 4).map(topicsOf) : []
  const isPlain = ({ topic, chance }: Match): boolean =>
    !topic.unless?.test(scene.text) &&
    chance >= (topic === matches[0]?.topic && topic.areas[0] !== 'changes' ? NEEDED.answer : NEEDED.part)
  const plain = clauses.filter(([best]) => best && isPlain(best) && !isTalk(best))
  const [, second] = plain.filter(([best]) => best?.topic.areas.includes('changes'))
  return likeliest((second && !/ so /.test(scene.text) ? null : plain.at(-1)) ?? matches, scene)
}

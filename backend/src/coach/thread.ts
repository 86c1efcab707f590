import { addDays, formatDate } from '@coach/engine/calendar'
import { GOAL_NOUN } from './goal/cues'
import { parseMessage } from './language'
import type { Message } from './language'
import { daysNamedIn } from './language/dates'
import { anywhere } from './language/pattern'
import { isAboutPlan, isAboutTarget } from './situation'
import type { Situation } from './situation'
import { topicsOf } from './topics/likeness'
import type { Match } from './topics/likeness'
import { withoutSlightWords } from './topics/terms'

interface Read {
  message: Message
  matches: Match[]
}

const FILLER =
  /^(?:(?:and|or|can you|ok|no|sorry|oops|actually|wait|i meant|(?:what|how) about|make (?:it|that)|it is|what is that|if|for|on|the|an?|,) )+| instead\b| ?[?.]$/g
const THE_NEXT = /^(?:(?:day|week|thing) after|next day|following \w+)(?: that)?$/
const AMOUNT = /\b\d[\d:.]*(?: (?:minutes|hours|km|miles|metres|degrees))?/g
const SESSION =
  /\b(?:(?:long|easy|recovery|tempo) )?(?:run(?:ning)?|ride|bike|power|swim(?:ming)?|intervals|tempo|easy|half marathon|half|marathon|5 km|10 km)\b/g

/** The earlier message, with the day, the amount or the session of a fragment in place of its own. */
function amended(earlier: string, fragment: string, { today }: Situation): string {
  const { days = [], form } = daysNamedIn(earlier, today).at(-1) ?? {}
  const next = (form === 'week' ? 'the week of ' : '') + formatDate(addDays(days.at(-1) ?? today, 1))
  const words = fragment.replace(FILLER, '').replace(THE_NEXT, next.toLowerCase())
  const dayOf = (text: string): string | undefined => daysNamedIn(text, today).at(-1)?.name
  const lastOf = (pattern: RegExp) => (text: string) => text.match(pattern)?.at(-1)
  const amount = /^\d+$/.test(words) ? /\b\d+\b/g : AMOUNT
  const old = [dayOf, lastOf(amount), lastOf(SESSION), lastOf(/before|after|during/g)]
    .map((find) => find(words) && find(earlier))
    .find(Boolean)
  if (!old) return `${earlier.replace(/ [?.]$/, '')} ${words}`
  if (/ (?:too|as well)$/.test(words)) return earlier.replace(old, `${old} and ${words}`)
  const place = earlier.lastIndexOf(old)
  return earlier.slice(0, place) + words + earlier.slice(place + old.length)
}

const read = (text: string): Read => ({ message: parseMessage(text), matches: topicsOf(text) })
const isFragment = (text: string, [best]: Match[] = topicsOf(text)): boolean =>
  /^(?:(?:and|or|actually|what about) [\d:]+|\w+day|what pace)(?: \?)?$/.test(text) ||
  best?.topic.then === 'again'

const LONGEST_ANSWER_WORDS = 6
const NEW_SUBJECT =
  /\b(?:no|never|cancel|what|how|why|when|thanks|can|should|move|skip|add|goal|target|meant|actually|instead)\b/
const REFERS_BACK = anywhere(`(?:that|this) thing|(?<!forget |leave )it|them|that|those|they|thing|these|mine|
  (?<=add |have )(?:1|any)(?=$| (?:on|in|this|to\\w+|next|for|\\?))`)
const ADRIFT = anywhere('mine|(?:add|have) 1|skip (?:that|this) thing')
const TERSE = /^(?:and )?how (?:often|many|much|long)(?: days| times| for)?(?: \?)?$/
const NEW_FIGURE = /^(?:change|set|make|move|update) \w+ (?:to )?\d|\bit is (?:now )?\d/
const SURE = { alone: 0.95, joined: 0.5, fresh: 0.7, same: 0.05 }

/**
 * A message that leans on the one before, read as a whole one: "and Friday?", the answer to "Which day?", or "how
 * often should I do them?". Null for one that stands by itself.
 */
export function continued(message: Message, matches: Match[], situation: Situation): Read | null {
  if (!situation.previousText) return null
  const [{ text }, [best], before] = [message, matches, situation.previous().text.replace(/ [?.]$/, '')]
  const isShort = message.skeleton.split(' ').length <= LONGEST_ANSWER_WORDS
  if (situation.topic === 'planQuestion' && isShort && !NEW_SUBJECT.test(text))
    return { ...read(`${before} for ${text}`), matches: topicsOf(before) }
  const isOfPlan = isAboutPlan(situation) && !GOAL_NOUN.test(text) && !/\d:\d|sub|faster|slower/.test(text)
  if (
    isFragment(text, matches) ||
    (isOfPlan && situation.offer && /\bmake (?:it|that) (?:\d|\w+day)/.test(text))
  ) {
    const texts = situation.earlier().map((each) => each.text)
    const start = Math.max(
      0,
      texts.findLastIndex((each) => !isFragment(each)),
    )
    return read([...texts.slice(start), text].reduce((all, each) => amended(all, each, situation)))
  }
  if (isAboutTarget(situation)) return null
  if (!REFERS_BACK.test(text)) {
    // Where the words alone leave a doubt, the subject in hand settles it.
    const held = (best?.chance ?? 0) < SURE.fresh && topicsOf(before)[0]?.topic
    const isSame =
      TERSE.test(text) || matches.some(({ topic, chance }) => topic === held && chance >= SURE.same)
    return held && isSame && held.areas[0] === 'knowledge'
      ? { message, matches: [{ topic: held, chance: 1 }] }
      : null
  }
  const named = before.match(SESSION)?.[0] ?? 'session'
  const [day, other] = situation.offer ? [] : daysNamedIn(before, situation.today)
  const subject = isOfPlan
    ? `${day?.days.length === 1 && !other ? day.name : 'the'} ${named}`
    : withoutSlightWords(before)
  const joined = read(text.replace(REFERS_BACK, (word) => (word === 'mine' ? `my ${subject}` : subject)))
  const mayChange =
    isOfPlan || /\badd 1\b/.test(text) || (/ftp|css|hours|race$/.test(subject) && NEW_FIGURE.test(text))
  const isAdrift = ADRIFT.test(text) || (mayChange && best?.topic.then === 'target')
  const [own, [nearest]] = [isAdrift ? 0 : (best?.chance ?? 0), joined.matches]
  const isBetter = nearest && own < SURE.alone && nearest.chance >= Math.max(own, SURE.joined)
  if (!isBetter || nearest.topic.then === 'target') return null
  return mayChange || !nearest.topic.areas.includes('changes') ? joined : null
}

import { parseMessage } from './language'
import type { Message } from './language'
import { daysNamedIn } from './language/dates'
import { anywhere } from './language/pattern'
import { isAboutTarget } from './situation'
import type { Situation } from './situation'
import { topicsOf } from './topics/likeness'
import type { Match } from './topics/likeness'

interface Read {
  message: Message
  matches: Match[]
}

const FILLER =
  /^(?:(?:and|ok|no|sorry|oops|actually|wait|i meant|(?:what|how) about|make (?:it|that)|it is|what is that|if|for|on|the|an?|,) )+| instead\b| ?[?.]$/g
const AMOUNT = /\b\d[\d:.]*(?: (?:minutes|hours|km|miles|metres|degrees))?/g
const SESSION =
  /\b(?:(?:long|easy|recovery|tempo) )?(?:run|ride|bike|swim|intervals|tempo|easy|half marathon|half|marathon)\b/g

/** The earlier message, with the day, the amount or the session of a fragment in place of its own. */
function amended(earlier: string, fragment: string, { today }: Situation): string {
  const words = fragment.replace(FILLER, '').trim()
  const dayOf = (text: string): string | undefined => daysNamedIn(text, today).at(-1)?.name
  const lastOf = (pattern: RegExp) => (text: string) => text.match(pattern)?.at(-1)
  const old = [dayOf, lastOf(AMOUNT), lastOf(SESSION)].find((find) => find(words))?.(earlier)
  const place = old ? earlier.lastIndexOf(old) : -1
  return old
    ? earlier.slice(0, place) + words + earlier.slice(place + old.length)
    : `${earlier.replace(/ [?.]$/, '')} ${words}`
}

const isFragment = ([best]: Match[]): boolean => best?.topic.then === 'again'
const LONGEST_ANSWER_WORDS = 6
const NEW_SUBJECT = anywhere('no|never|cancel|what|how|why|when|thanks|can|should|move|skip|add|goal|target')
const REFERS_BACK = anywhere('it|them|that|those|they|thing|these')
const SURE_ALONE = 0.6

/**
 * A message that leans on the one before, read as a whole one: "and Friday?", the answer to "Which day?", or "how
 * often should I do them?". Null for one that stands by itself. The goal-time reader follows its own thread.
 */
export function continued(message: Message, matches: Match[], situation: Situation): Read | null {
  if (!situation.previousText || isAboutTarget(situation)) return null
  const isShort = message.skeleton.split(' ').length <= LONGEST_ANSWER_WORDS
  const isAnswer = situation.topic === 'planQuestion' && isShort && !NEW_SUBJECT.test(message.text)
  if (isAnswer) {
    const { text } = situation.previous()
    return {
      message: parseMessage(`${text.replace(/ [?.]$/, '')} for ${message.text}`),
      matches: topicsOf(text),
    }
  }
  if (isFragment(matches)) {
    const texts = [...situation.earlier(), message].map(({ text }) => text)
    const start = texts.findLastIndex((text) => !isFragment(topicsOf(text)))
    const text = texts.slice(Math.max(0, start)).reduce((all, fragment) => amended(all, fragment, situation))
    return { message: parseMessage(text), matches: topicsOf(text) }
  }
  if (!REFERS_BACK.test(message.text) || (matches[0]?.chance ?? 0) >= SURE_ALONE) return null
  const subject = situation
    .previous()
    .text.replace(/^.*\b(?:is|are|about|do|does|i|my|an?) /, '')
    .replace(/ [?.]$/, '')
  const joined = parseMessage(message.text.replace(REFERS_BACK, subject))
  const nearest = topicsOf(joined.text)
  return nearest[0]?.topic.say && nearest[0].chance >= SURE_ALONE
    ? { message: joined, matches: nearest }
    : null
}

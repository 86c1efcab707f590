import type { Message } from '../../language'
import { isIn } from '../../language/pattern'
import type { Situation } from '../../situation'
import { isBase, wordsAfter } from '../bounds'
import { GOAL_NOUN } from '../cues'
import { Weight } from '../evidence'
import { chosen, timedIntent } from '../intent'
import type { GoalIntent } from '../intent'
import { secOf } from '../judged'
import type { Judged } from '../judged'
import { apart } from '../readings'
import { judgeQuantities } from '../roles'
import { grammarOf, wordsOf } from './grammar'
import { classOf } from './wordClasses'

/** A time that could be the new target, and what is known of it as a list of named features. */
export interface Option {
  item: Judged
  sec: number
  features: string[]
}

/** What the rules make of a message, and the times that the scorer may choose from. */
export interface Evidence {
  judged: Judged[]
  intent: GoalIntent | null
  options: Option[]
}

const LONGEST_CLAUSE = 120

/** The words and pairs of word classes in a stretch of text, and its classes, both with and without their place. */
function contentOf(zone: string, texts: string[]): string[] {
  const found: string[] = []
  for (const text of texts) {
    let previous = ''
    for (const word of wordsOf(text.slice(0, LONGEST_CLAUSE))) {
      const kind = classOf(word)
      found.push(word, kind, `${zone}:${kind}`)
      if (previous) found.push(`${previous} ${kind}`)
      previous = kind
    }
  }
  return found
}

const NEARNESS = [0.001, 0.1, 0.2, 0.35]
/** The point of a message with many times comes late, and weighing only these bounds the work. */
const MOST_OPTIONS = 4
const CLAUSES_BEFORE = 2

function featuresOf(
  item: Judged,
  verdict: string,
  rivals: Judged[],
  message: Message,
  { usualSec, namesGoal }: { usualSec: number; namesGoal: boolean },
): string[] {
  const { mention, role, weight, isChange } = item
  const { before, after, clause, quantity } = mention
  const place = message.clauses.indexOf(clause)
  const earlier = message.clauses.slice(Math.max(0, place - CLAUSES_BEFORE), place).map(({ text }) => text)
  const [left = '^', farLeft = '^'] = wordsOf(before).reverse()
  const [right = '$', farRight = '$'] = wordsOf(after)
  const shape = isChange ? 'change' : `${quantity.kind} ${'form' in quantity ? quantity.form : ''}`
  const nearness = NEARNESS.findIndex((most) => apart(secOf(item) ?? 1, usualSec) < most)
  // A goal is a round number, and a result seldom is.
  const isRound = isChange || quantity.kind !== 'TIME' || [0, 4].includes((secOf(item) ?? 0) % 5)
  const rank = rivals.length < 2 ? 'only' : item === rivals.at(-1) ? 'last' : 'earlier'
  const ruled = [verdict, `${verdict} ${role}`, `${role} ${weight}`, role, `weight ${weight}`]
  const timed = [shape, `near ${nearness}`, `${shape} ${nearness}`, rank, `${rank} ${role}`]
  return [
    'any',
    ...ruled.map((each) => `rules:${each}`),
    ...timed.map((each) => `time:${each}`),
    ...grammarOf(mention).flatMap((each) => [`grammar:${each}`, `grammar:${each} ${namesGoal}`]),
    `goal:${namesGoal} ${shape}`,
    `round:${isRound}`,
    `round:${isRound} ${weight > Weight.hinted}`,
    `mood:${clause.mood}`,
    `opener:${wordsOf(clause.opener)[0] ?? ''}`,
    `ends:${message.skeleton.endsWith('?')}`,
    `first:${classOf(wordsOf(clause.text)[0] ?? '')}`,
    ...[left, classOf(left), `${classOf(farLeft)} ${classOf(left)}`].map((each) => `left:${each}`),
    ...[right, classOf(right), `${classOf(right)} ${classOf(farRight)}`].map((each) => `right:${each}`),
    `around:${classOf(left)} ${classOf(right)}`,
    ...contentOf('before', [before]),
    ...contentOf('after', [after]),
    ...contentOf('earlier', earlier),
    ...contentOf('later', wordsAfter(mention, message).slice(1)),
  ]
}

export function evidenceOf(message: Message, situation: Situation): Evidence {
  const judged = judgeQuantities(message, situation)
  const intent = timedIntent(judged, message, situation)
  const readable = judged.filter((item) => secOf(item) !== null && !isBase(item.mention))
  const ruledSec = intent && 'sec' in intent ? intent.sec : null
  const wanted = readable.filter(({ role }) => role === 'wanted')
  const ruled = chosen(wanted, message, situation) ?? readable.findLast((item) => secOf(item) === ruledSec)
  // By the forecast, since the likely time moves with the planner, and the weights must not.
  const setting = {
    usualSec: situation.targetSec ?? situation.forecastSec,
    namesGoal: isIn(GOAL_NOUN, message),
  }
  const shown = readable.filter((item) => item === ruled || readable.slice(-MOST_OPTIONS).includes(item))
  const options = shown.map((item) => {
    const verdict = `${item === ruled ? 'picked' : 'passed'} ${intent?.kind ?? 'none'}`
    const features = [...new Set(featuresOf(item, verdict, readable, message, setting))]
    return { item, sec: secOf(item) ?? 0, features }
  })
  return { judged, intent, options }
}

/** Each score's chance of being the right one, against one more choice, "none of them", that scores zero. */
export function chancesOf(scores: number[]): number[] {
  const total = scores.reduce((sum, score) => sum + Math.exp(score), 1)
  return scores.map((score) => Math.exp(score) / total)
}

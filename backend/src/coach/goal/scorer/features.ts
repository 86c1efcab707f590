import type { Message } from '../../language'
import { anywhere } from '../../language/pattern'
import type { Situation } from '../../situation'
import { ACCEPT, CANCEL, TAKE_THAT } from '../answerCues'
import { wordsAfter } from '../bounds'
import { COMMAND, FACT, GOAL_NOUN, PAST, SOMEONE_ELSE, THE_RACE, WISH } from '../cues'
import { chosen, timedIntent } from '../intent'
import type { GoalIntent } from '../intent'
import { secOf } from '../judged'
import type { Judged } from '../judged'
import { apart } from '../readings'
import { judgeQuantities } from '../roles'
import { NEAR_DAY, WORKOUT_WORDS } from '../sideTopics'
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

const CUES = Object.entries({
  GOAL_NOUN,
  THE_RACE,
  COMMAND,
  WISH,
  PAST,
  SOMEONE_ELSE,
  FACT,
  ACCEPT,
  TAKE_THAT,
  CANCEL,
  NEAR_DAY,
  WORKOUT: anywhere(WORKOUT_WORDS),
})

const pairsOf = (words: string[]): string[] => words.slice(1).map((word, place) => `${words[place]} ${word}`)

/** The cues, words, word classes and pairs of classes in a stretch of text. */
function contentOf(texts: string[]): string[] {
  return texts.flatMap((text) => {
    const words = wordsOf(text)
    const classes = words.map(classOf)
    const cues = text ? CUES.filter(([, cue]) => cue.test(text)).map(([name]) => `#${name}`) : []
    return [...cues, ...words, ...classes, ...pairsOf(classes)]
  })
}

const NEARNESS = [0.001, 0.1, 0.2, 0.35]
const CLAUSES_BEFORE = 2
const LONGEST_CLAUSE = 120

function featuresOf(
  item: Judged,
  verdict: string,
  rivals: Judged[],
  message: Message,
  usualSec: number,
): string[] {
  const { mention, role, weight, isChange } = item
  const { before, after, clause, quantity } = mention
  const place = message.clauses.indexOf(clause)
  const earlier = message.clauses.slice(Math.max(0, place - CLAUSES_BEFORE), place).map(({ text }) => text)
  const content = {
    before: contentOf([before]),
    after: contentOf([after]),
    earlier: contentOf(earlier.map((text) => text.slice(-LONGEST_CLAUSE))),
    later: contentOf(
      wordsAfter(mention, message)
        .slice(1)
        .map((text) => text.slice(0, LONGEST_CLAUSE)),
    ),
  }
  const [left = '^', farLeft = '^'] = wordsOf(before).reverse()
  const [right = '$', farRight = '$'] = wordsOf(after)
  const shape = isChange ? 'change' : `${quantity.kind} ${'form' in quantity ? quantity.form : ''}`
  const nearness = NEARNESS.findIndex((most) => apart(secOf(item) ?? 1, usualSec) < most)
  const namesGoal = GOAL_NOUN.test(message.skeleton)
  // A goal is a round number, and a result seldom is.
  const isRound = isChange || quantity.kind !== 'TIME' || [0, 4].includes((secOf(item) ?? 0) % 5)
  const rank = rivals.length < 2 ? 'only' : item === rivals.at(-1) ? 'last' : 'earlier'
  return [
    'any',
    ...[verdict, `${verdict} ${role}`, `${role} ${weight}`, role, `weight ${weight}`].map(
      (each) => `rules:${each}`,
    ),
    ...[shape, `near ${nearness}`, `${shape} ${nearness}`, rank, `${rank} ${role}`].map(
      (each) => `time:${each}`,
    ),
    ...grammarOf(mention).flatMap((each) => [`grammar:${each}`, `grammar:${each} ${namesGoal}`]),
    `goal:${namesGoal} ${shape}`,
    `round:${isRound}`,
    `mood:${clause.mood}`,
    `opener:${wordsOf(clause.opener)[0] ?? ''}`,
    `ends:${message.skeleton.endsWith('?')}`,
    `first:${classOf(wordsOf(clause.text)[0] ?? '')}`,
    ...[left, classOf(left), `${classOf(farLeft)} ${classOf(left)}`].map((each) => `left:${each}`),
    ...[right, classOf(right), `${classOf(right)} ${classOf(farRight)}`].map((each) => `right:${each}`),
    `around:${classOf(left)} ${classOf(right)}`,
    ...Object.entries(content).flatMap(([zone, all]) => all.flatMap((each) => [`${zone}:${each}`, each])),
  ]
}

export function evidenceOf(message: Message, situation: Situation): Evidence {
  const judged = judgeQuantities(message, situation)
  const intent = timedIntent(judged, message, situation)
  const readable = judged.filter((item) => secOf(item) !== null)
  const ruledSec = intent && 'sec' in intent ? intent.sec : null
  const wanted = chosen(
    readable.filter(({ role }) => role === 'wanted'),
    message,
    situation,
  )
  const ruled = wanted ?? readable.findLast((item) => secOf(item) === ruledSec)
  const options = readable.map((item) => {
    const verdict = `${item === ruled ? 'picked' : 'passed'} ${intent?.kind ?? 'none'}`
    const features = [...new Set(featuresOf(item, verdict, readable, message, situation.usualSec))]
    return { item, sec: secOf(item) ?? 0, features }
  })
  return { judged, intent, options }
}

/** Each score's chance of being the right one, against one more choice, "none of them", that scores zero. */
export function chancesOf(scores: number[]): number[] {
  const total = scores.reduce((sum, score) => sum + Math.exp(score), 1)
  return scores.map((score) => Math.exp(score) / total)
}

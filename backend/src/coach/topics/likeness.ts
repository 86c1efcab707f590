import { readFileSync } from 'node:fs'
import { dataFile, once } from '../data'
import { libraryItemIn } from './library'
import { allTopics } from './table'
import type { Topic } from './table'
import { featuresOf } from './terms'

/** What `npm run coach` learns from the examples. */
export interface Model {
  /** A fingerprint of those examples. */
  learnedFrom: string
  /** Each topic by its `ask`, and then each area. */
  labels: string[]
  /** In hundredths: a feature's rarity, and then pairs of a label's place and the feature's weight for it. */
  features: Record<string, number[]>
}

type Sized = [name: string, size: number]
export interface Match {
  topic: Topic
  chance: number
}

/** A word that no example has is taken for rarer than any, so it thins out what the known ones say. */
const RAREST = 3.2

/** Each feature's weight times its rarity, scaled to a length of one. */
export function unitVector(features: Map<string, number>, rarityOf: (name: string) => number): Sized[] {
  const sized = [...features].map(([name, weight]): Sized => [name, weight * rarityOf(name)])
  const length = Math.hypot(...sized.map(([, size]) => size)) || 1
  return sized.map(([name, size]) => [name, size / length])
}

/** A topic's score is its own label's and its areas'. These become chances that add up to one. */
export function chancesFrom(scores: Float64Array, labelsByTopic: number[][]): number[] {
  const odds = labelsByTopic.map((own) => Math.exp(scores[own[0]!]! + scores[own[1]!]! + scores[own[2]!]!))
  const total = odds.reduce((sum, each) => sum + each, 0)
  return odds.map((each) => each / total)
}

export function labelsOf(topics: Topic[], labels: string[]): number[][] {
  return topics.map(({ ask, areas }) => [ask, ...areas].map((label) => labels.indexOf(label)))
}

const learned = once(() => {
  const { labels, features } = JSON.parse(readFileSync(dataFile('likeness.json'), 'utf8')) as Model
  return { labels, features: new Map(Object.entries(features)), byTopic: labelsOf(allTopics(), labels) }
})

/** Whether some example has these words, side by side. */
const isFamiliar = (text: string): boolean =>
  [...featuresOf(text).keys()].every((name) => /[>^]/.test(name) || learned().features.has(name))

const LEAST_CHANCE = 0.005

/** Best first. Topics that one function answers count as one. */
function ranked(text: string): Match[] {
  const { labels, features, byTopic } = learned()
  const scores = new Float64Array(labels.length)
  const rarityOf = (name: string): number =>
    (features.get(name)?.[0] ?? 0) / 100 || (/[ >]/.test(name) ? 0 : RAREST)
  for (const [name, size] of unitVector(featuresOf(text), rarityOf)) {
    const row = features.get(name) ?? []
    for (let at = 1; at < row.length; at += 2) scores[row[at]!]! += (size * row[at + 1]!) / 100
  }
  const all = chancesFrom(scores, byTopic)
    .flatMap((chance, place) => (chance > LEAST_CHANCE ? { topic: allTopics()[place] as Topic, chance } : []))
    .filter(({ topic: { unless, needs } }) => !unless?.test(text) && (needs?.test(text) ?? true))
  const byAnswer = new Map<string, Match>()
  for (const { topic, chance } of all.sort((a, b) => b.chance - a.chance)) {
    const first = byAnswer.get(topic.then ?? topic.ask) ?? { topic, chance: 0 }
    byAnswer.set(topic.then ?? topic.ask, { ...first, chance: first.chance + chance })
  }
  return [...byAnswer.values()].sort((a, b) => b.chance - a.chance)
}

const PLAINLY = 0.9
const ASKS_WHAT = /\b(?:what (?:is|are) (?!my|on)|how (?:do (?:i|you)|to) do|explain)/

/**
 * The topics that normalised text is most like. The library outgrows the examples, so a name from it is also read as
 * the word that stands for all of them: always if the examples lack it, and otherwise if that alone is plain.
 */
export function topicsOf(text: string): Match[] {
  const [matches, name] = [ranked(text), libraryItemIn(text)?.words]
  const isSettled = (matches[0]?.chance ?? 0) >= PLAINLY && !/session|exercise|drill|how do i do/.test(text)
  if (!name || ((isSettled || !ASKS_WHAT.test(text)) && isFamiliar(name))) return matches
  const [best, ...others] = ranked(text.replace(name, 'somename'))
  const isBetter = best?.topic.then === 'library' ? best.chance >= PLAINLY : !isFamiliar(name)
  return best && isBetter ? [best, ...others] : matches
}

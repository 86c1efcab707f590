import { fingerprint } from '@coach/engine/records'
import { normalise } from '../language/normalise'
import { chancesFrom, labelsOf, unitVector } from '../topics/likeness'
import type { Model } from '../topics/likeness'
import type { Topic } from '../topics/table'
import { featuresOf } from '../topics/terms'
import { PHRASES } from './phrases'
import { seeded } from './train'

const SETTINGS = {
  rounds: 32,
  step: 3.5,
  areaShare: 0.5,
  dropout: 0.2,
  margin: 2,
  evenShare: 0.4,
  leastWeight: 0.15,
}

/** The goal-time reader's own wordings are examples of its topic too. */
const GOAL_WORDINGS = PHRASES.flatMap(({ say, expectSec }) =>
  say.length === 1 && expectSec !== null ? say : [],
)

const featuresIn = (text: string) => featuresOf(normalise(text).trim())

/** An answer's telling words are an example of its topic too, a sentence at a time. */
const wordsOfAnswer = (say = '') =>
  (say.match(/[^.?:]{15,}/g) ?? []).map(
    (sentence) =>
      new Map([...featuresIn(sentence)].filter(([name, weight]) => weight === 1 && /^[a-z]+$/.test(name))),
  )

const examplesOf = (topics: Topic[]) =>
  topics.map(({ ask, like, then, say, areas }) => [
    ...[ask, ...like, ...(then === 'target' ? GOAL_WORDINGS : [])].map(featuresIn),
    ...(areas.includes('talk') ? [] : wordsOfAnswer(say)),
  ])

/** It changes with any example, and with how the examples are read. */
export const fingerprintOf = (topics: Topic[]): string =>
  fingerprint([
    topics.map(({ areas }) => areas),
    examplesOf(topics).map((all) => all.map((each) => [...each])),
  ])

/**
 * Softmax regression by stochastic descent, with features dropped at random. A feature has a weight only for the
 * topics and areas whose examples have it, which keeps the model small.
 */
export function trainTopics(topics: Topic[], settings = SETTINGS): Model {
  const { rounds, step, areaShare, dropout, margin, evenShare, leastWeight } = settings
  const labels = [...topics.map(({ ask }) => ask), ...new Set(topics.flatMap(({ areas }) => areas))]
  const byTopic = labelsOf(topics, labels)
  const read = examplesOf(topics)
  const seenWith = new Map<string, Set<number>>()
  for (const [place, examples] of read.entries())
    for (const name of new Set(examples.flatMap((features) => [...features.keys()])))
      seenWith.set(name, new Set([...(seenWith.get(name) ?? []), ...byTopic[place]!]))
  const rows = new Map(
    [...seenWith].map(([name, seen]) => {
      const rarity = Math.sqrt(
        Math.log(1 + topics.length / [...seen].filter((at) => at < topics.length).length),
      )
      return [name, { rarity, labels: [...seen], weights: new Float64Array(seen.size) }]
    }),
  )
  const vectors = read.map((examples, place) =>
    examples.map((features) => ({
      place,
      parts: unitVector(features, (name) => rows.get(name)!.rarity).map(([name, size]) => ({
        ...rows.get(name)!,
        size,
      })),
    })),
  )
  const random = seeded()
  const all = vectors
    .flat()
    .map((example) => ({ ...example, order: random() }))
    .sort((a, b) => a.order - b.order)
  let next = 0
  const pick = <Item>(items: Item[]): Item => items[Math.floor(random() * items.length)]!
  const turns = rounds * all.length
  const [scores, errors] = [new Float64Array(labels.length), new Float64Array(labels.length)]
  for (let turn = 0; turn < turns; turn++) {
    // Drawing by topic keeps one with few examples from being outvoted.
    const { place, parts } = random() < evenShare ? pick(pick(vectors)) : all[next++ % all.length]!
    const shown = parts.filter(() => random() >= dropout)
    scores.fill(0)
    for (const { labels, weights, size } of shown)
      for (let at = 0; at < labels.length; at++) scores[labels[at]!]! += size * weights[at]!
    scores[place]! -= margin
    errors.fill(0)
    chancesFrom(scores, byTopic).forEach((chance, topic) => {
      const error = chance - (topic === place ? 1 : 0)
      for (const label of byTopic[topic]!) errors[label]! += label === topic ? error : error * areaShare
    })
    const rate = step * (1 - turn / turns)
    for (const { labels, weights, size } of shown)
      for (let at = 0; at < labels.length; at++) weights[at]! -= rate * size * errors[labels[at]!]!
  }
  // Dropped features are back when a message is read, and the weights shrink to match.
  const hundredths = (weight: number): number => Math.round(100 * weight * (1 - dropout))
  const features = [...rows].map(([name, row]) => {
    const kept = row.labels.flatMap((label, at) =>
      Math.abs(row.weights[at]!) >= leastWeight ? [label, hundredths(row.weights[at]!)] : [],
    )
    return [name, [Math.round(100 * row.rarity), ...kept]] as const
  })
  return { learnedFrom: fingerprintOf(topics), labels, features: Object.fromEntries(features.sort()) }
}

import { chancesOf, evidenceOf } from '../goal/scorer/features'
import { parseMessage } from '../language'
import { situationOf } from '../situation'
import { racer } from './conversation'
import type { Phrase } from './score'

const SETTINGS = {
  rounds: 30,
  step: 0.08,
  shrink: 0.01,
  dropout: 0.2,
  ruleDropout: 0.5,
  leastUses: 3,
  leastWeight: 0.05,
}

/** Put before a copy of each message, so that the scorer learns to look past them. */
const SMALL_TALK = [
  'Hi coach, I bought new shoes.',
  'Morning!',
  'It rained all night.',
  'Hope you are well.',
  'Quick one.',
]

interface Cell {
  name: string
  isRule: boolean
  uses: number
  weight: number
  /** The sum of its squared slopes, which slows its steps. */
  squares: number
}

interface Example {
  options: string[][]
  isRight: boolean[]
}

function exampleOf({ distance, currentSec, expectSec }: Phrase, text: string): Example[] {
  const { state, clock } = racer(distance, currentSec)
  const { options } = evidenceOf(parseMessage(text), situationOf(state, clock))
  const isRight = options.map(({ sec }) => sec === expectSec)
  // Where the rules misread the time itself, there is no right choice to learn from.
  const isUsable = options.length > 0 && (expectSec === null || isRight.includes(true))
  return isUsable ? [{ options: options.map(({ features }) => features), isRight }] : []
}

/** Park and Miller's generator, so that each run gives the same weights. */
export function seeded(): () => number {
  let seed = 1
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647
}

/** Fits the scorer's weights to the one-message phrases: softmax regression by AdaGrad, with features dropped at random. */
export function train(phrases: Phrase[]): Record<string, number> {
  const { rounds, step, shrink, dropout, ruleDropout, leastUses, leastWeight } = SETTINGS
  const single = phrases.filter(({ say }) => say.length === 1)
  const plain = single.flatMap((phrase) => exampleOf(phrase, phrase.say.join('')))
  const padded = single.flatMap((phrase, place) =>
    exampleOf(phrase, `${SMALL_TALK[place % SMALL_TALK.length]} ${phrase.say.join('')}`),
  )
  const cells = new Map<string, Cell>()
  for (const name of plain.flatMap(({ options }) => [...new Set(options.flat())])) {
    const cell = cells.get(name) ?? {
      name,
      isRule: name.startsWith('rules:'),
      uses: 0,
      weight: 0,
      squares: 0.1,
    }
    cells.set(name, { ...cell, uses: cell.uses + 1 })
  }
  const examples = [...plain, ...padded].map(({ options, isRight }) => ({
    isRight,
    options: options.map((names) =>
      names.flatMap((name) => cells.get(name) ?? []).filter(({ uses }) => uses >= leastUses),
    ),
  }))

  // What is left after dropping counts for more, so that the sum keeps its size.
  const boost = ({ isRule }: Cell): number => (isRule ? 1 : 1 / (1 - dropout))
  const random = seeded()
  for (let turn = 0; turn < rounds * examples.length; turn++) {
    const { options = [], isRight = [] } = examples[Math.floor(random() * examples.length)] ?? {}
    // The rules were fitted to many of these phrases, and are right on them more often than on new ones.
    const hidesRules = random() < ruleDropout
    const shown = options.map((all) =>
      all.filter(({ isRule }) => (isRule ? !hidesRules : random() >= dropout)),
    )
    const chances = chancesOf(
      shown.map((all) => all.reduce((sum, cell) => sum + cell.weight * boost(cell), 0)),
    )
    const rightChance = chances.reduce((sum, chance, place) => sum + (isRight[place] ? chance : 0), 0)
    for (const [place, chance] of chances.entries()) {
      const error = chance - (isRight[place] ? chance / rightChance : 0)
      for (const cell of shown[place] ?? []) {
        const slope = error * boost(cell) + shrink * cell.weight
        cell.squares += slope * slope
        cell.weight -= (step * slope) / Math.sqrt(cell.squares)
      }
    }
  }
  const kept = [...cells.values()].filter(({ weight }) => Math.abs(weight) >= leastWeight)
  return Object.fromEntries(kept.map(({ name, weight }) => [name, Number(weight.toFixed(2))] as const).sort())
}

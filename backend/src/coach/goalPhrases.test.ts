import { describe, expect, it } from 'vitest'
import weights from './goal/scorer/weights.json'
import { racer, say } from './testing/conversation'
import { HARD_PHRASES, PHRASES } from './testing/phrases'
import { score } from './testing/score'
import type { Phrase } from './testing/score'
import { train } from './testing/train'

const failures = (phrases: Phrase[]) =>
  phrases
    .map(score)
    .filter(({ outcome }) => outcome !== 'right')
    .map(({ phrase, outcome, gotSec }) => `${outcome}: ${phrase.say.join(' / ')} gave ${gotSec}`)

const reworded = (change: (text: string) => string) =>
  PHRASES.map((phrase) => ({ ...phrase, say: phrase.say.map(change) }))

describe('the target that a conversation proposes', () => {
  it.each([...new Set(PHRASES.map(({ kind }) => kind))])('is right for each %s wording', (kind) => {
    expect(failures(PHRASES.filter((phrase) => phrase.kind === kind))).toEqual([])
  })

  it('is the same in capitals, with curly apostrophes and with stray spaces', () => {
    const shouted = reworded((text) => `  ${text.toUpperCase().replaceAll("'", '’').replaceAll(' ', '  ')} `)
    expect(failures(shouted)).toEqual([])
  })

  it('is the same after a greeting and some small talk', () => {
    const single = reworded((text) => `Hi coach, I bought new shoes. ${text}`).filter(
      ({ say }) => say.length === 1,
    )
    expect(failures(single)).toEqual([])
  })
})

describe('the scorer', () => {
  it('has the weights that `npm run coach` would write', () => {
    const stored = new Map(Object.entries(weights))
    const fresh = new Map(Object.entries(train([...PHRASES, ...HARD_PHRASES])))
    // Another processor may round a weight the other way, or across the size below which it is dropped.
    const isStale = (name: string) => Math.abs((stored.get(name) ?? 0) - (fresh.get(name) ?? 0)) > 0.055
    expect([...stored.keys(), ...fresh.keys()].filter(isStale)).toEqual([])
  }, 120_000)

  it('gets 96% of the hard wordings right, with under 0.5% wrong times', () => {
    const failed = failures(HARD_PHRASES)
    expect(failed.length / HARD_PHRASES.length).toBeLessThan(0.04)
    expect(failed.filter((line) => line.startsWith('wrong time')).length / HARD_PHRASES.length).toBeLessThan(
      0.005,
    )
  }, 60_000)

  it('asks again after an answer to its verdict that it can’t read', () => {
    const answer = say(racer('marathon', 14400), 'Is 3:45 realistic?', 'tally ho')
    expect(answer.text).toBe('Do you want 3:45:00 as your race target?')
    expect(answer.proposedChange).toBeNull()
  })
})

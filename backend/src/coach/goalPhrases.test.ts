import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { score } from './testing/score'
import type { Phrase } from './testing/score'

// The conversations are model-written and model-labelled.
const PHRASES: Phrase[] = readFileSync(new URL('testing/phrases.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))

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

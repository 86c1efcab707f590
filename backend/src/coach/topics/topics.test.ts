import { readFileSync } from 'node:fs'
import { EXERCISES, FAMILIES } from '@coach/engine/library'
import { describe, expect, it } from 'vitest'
import { ANSWERS } from '../answers'
import { dataFile } from '../data'
import { racer, say } from '../testing/conversation'
import { fingerprintOf } from '../testing/trainTopics'
import { allTopics } from './table'

const answerTo = (text: string) => say(racer('half_ironman', 21_600), text)

describe('the table of topics', () => {
  it('has the weights that `npm run coach` would write', () => {
    const { learnedFrom } = JSON.parse(readFileSync(dataFile('likeness.json'), 'utf8'))
    expect(learnedFrom).toBe(fingerprintOf(allTopics()))
  }, 30_000)

  it('gives each topic an answer, and uses each answering function', () => {
    const named = allTopics().flatMap(({ then }) => then ?? [])
    expect(new Set(named)).toEqual(new Set([...ANSWERS.keys(), 'again']))
    expect(allTopics().filter(({ say, then }) => !say && !then)).toEqual([])
  })

  it('lists no wording under two topics with different answers', () => {
    const owners = new Map<string, string>()
    const twice = allTopics().flatMap(({ ask, then, like }) =>
      [ask, ...like].filter((text) => {
        const key = text.toLowerCase().replace(/[^\w ]/g, '')
        const owner = owners.get(key) ?? then ?? ask
        owners.set(key, owner)
        return owner !== (then ?? ask)
      }),
    )
    expect(twice).toEqual([])
  })

  it('opens no answer with a yes or a no, which another wording of the question would turn round', () => {
    const verdicts = allTopics().filter(
      ({ say = '', areas }) => !areas.includes('talk') && /^(?:[^.]*, )?(?:yes|no)[.,:]/i.test(say),
    )
    expect(verdicts.map(({ ask }) => ask)).toEqual([])
  })

  it('answers the chip of each topic of knowledge with that topic', () => {
    const knowledge = allTopics().filter(({ say, areas }) => say && !areas.includes('talk'))
    expect(knowledge.length).toBeGreaterThan(300)
    expect(
      knowledge.filter(({ ask, say }) => !answerTo(ask).text.includes(say)).map(({ ask }) => ask),
    ).toEqual([])
  }, 30_000)

  it('understands the chip of every other topic', () => {
    const others = allTopics().filter(({ say, areas }) => !say && !areas.includes('talk'))
    expect(others.filter(({ ask }) => answerTo(ask).text.includes('not sure')).map(({ ask }) => ask)).toEqual(
      [],
    )
  }, 30_000)
})

describe('the library’s own words', () => {
  it('explain every family', () => {
    const unexplained = [...FAMILIES.values()].filter(
      ([{ familyName, purpose }]) => !answerTo(`What is the ${familyName} session?`).text.includes(purpose),
    )
    expect(unexplained.map(([{ familyName }]) => familyName)).toEqual([])
  }, 30_000)

  it('explain every exercise', () => {
    const unexplained = Object.values(EXERCISES).filter(
      ({ name, howTo }) => !answerTo(`how do I do a ${name}?`).text.includes(howTo),
    )
    expect(unexplained.map(({ name }) => name)).toEqual([])
  }, 30_000)
})

describe('a message that is like no topic', () => {
  it('is declined, with the nearest topics as chips', () => {
    const answer = answerTo('wetsuit sauna protein blisters')
    expect(answer).toMatchObject({ isUnsure: true, proposedChange: null })
    expect(answer.chips.join()).toMatch(/wetsuit|sauna|protein|blisters/)
  })

  it('differs from an answer in `isUnsure`', () => {
    expect(['blorp', 'how long do shoes last'].map((text) => answerTo(text).isUnsure)).toEqual([true, false])
  })
})

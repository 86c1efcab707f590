import { expect, test } from 'vitest'
import { findTemplate, flattenSteps, TEMPLATES } from '../library'
import { MONDAY, onboardedAthlete } from '../testing'
import { fitNoteOf, minutesRange, sessionSteps, templateSteps } from '.'

const swimmerIn = (pool) =>
  onboardedAthlete({ profile: { sport: 'tri', pool, cssSecPer100m: 115 }, goal: { distance: 'olympic' } })

test('no swim stops in the middle of a 50 m pool, at any length that it fits to', () => {
  const { state } = swimmerIn('50m')
  const stopping = TEMPLATES.filter(({ sport }) => sport === 'swim').filter((template) => {
    const { least, most } = minutesRange(template, state.profile)
    return [undefined, least, least + 7, most].some((minutes) =>
      flattenSteps(templateSteps(state, template, minutes)).some(({ m = 0 }) => m % 50 !== 0),
    )
  })
  expect(stopping.map(({ id }) => id)).toEqual([])
})

test.each([
  ['25m', { repeat: 8, steps: [{ m: 25 }, { sec: 45 }] }, null],
  ['50m', { repeat: 4, steps: [{ m: 50 }, { sec: 90 }] }, expect.stringContaining('50 m pool')],
])('8 × 25 keeps its distance and its rest in a %s pool', (pool, set, note) => {
  const athlete = swimmerIn(pool)
  const id = athlete.write('sessionAdded', { templateId: 'swim-intro-1', date: MONDAY })
  const session = athlete.state.sessions.find((each) => each.id === id)
  expect(sessionSteps(athlete.state, session)).toMatchObject([{}, set, {}])
  expect(fitNoteOf(athlete.state, session, findTemplate('swim-intro-1'))).toEqual(note)
})

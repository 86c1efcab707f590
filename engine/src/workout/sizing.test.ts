import { expect, test } from 'vitest'
import { onboardedAthlete } from '../testing'
import { sessionSteps } from '.'

function adding(profile = {}) {
  const athlete = onboardedAthlete({ profile: { thresholdPaceSecPerKm: 330, ...profile } })
  const session = (id) => athlete.state.sessions.find((each) => each.id === id)
  return {
    athlete,
    session,
    add: (templateId, distanceM) =>
      athlete.write('sessionAdded', { templateId, date: athlete.today, distanceM }),
    amounts: (id) => sessionSteps(athlete.state, session(id)).map(({ m, sec }) => m ?? `${sec / 60} min`),
  }
}

test('a session that is added or swapped in by distance keeps that distance, also through an undo', () => {
  const { athlete, session, add, amounts } = adding()
  const sessionId = add('run-long-1', 16_093)
  expect([amounts(sessionId), session(sessionId).durationMin]).toEqual([[16_093], 107])
  athlete.write('sessionSwapped', { sessionId, templateId: 'run-easy-1', distanceM: 8000 })
  expect(amounts(sessionId)).toEqual([8000])
  athlete.write('swapUndone', { sessionId })
  expect(amounts(sessionId)).toEqual([16_093])
  athlete.write('sessionSwapped', { sessionId, templateId: 'run-long-1', durationMin: 80 })
  expect(amounts(sessionId)).toEqual(['80 min'])
})

test('a swim ends at a wall, and a slow runner can still choose 20 miles', () => {
  const { add, amounts } = adding({ pool: '25yd' })
  expect(amounts(add('swim-continuous-1', 1500))).toEqual([1650])
  expect(amounts(add('run-long-1', 32_187))).toEqual([32_187])
})

test('a distance that a session can’t take is refused with the reason', () => {
  const { add } = adding()
  expect(() => add('strength-core-1', 1000)).toThrow('goes by minutes')
  expect(() => add('run-easy-1', 80_000)).toThrow('can be 60 km at most')
  expect(() => add('run-cruise-1', 30_000)).toThrow('keeps its purpose from')
})

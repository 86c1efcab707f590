import { expect, test } from 'vitest'
import { templateOf } from '../library'
import { seenOf } from '../records'
import { onboardedAthlete } from '../testing'
import { sessionSteps } from '../workout'

const CLUB = { weekday: 'wed', sport: 'run', durationMin: 60, isHard: true, name: 'Track night' }

function clubRunner() {
  const athlete = onboardedAthlete({ profile: { fixedSessions: [CLUB] } })
  const sessionId = athlete.state.sessions.find(({ name }) => name === CLUB.name).id
  return { athlete, sessionId, session: () => athlete.state.sessions.find(({ id }) => id === sessionId) }
}

test('a weekly session comes back whole when its swap is undone', () => {
  const { athlete, sessionId, session } = clubRunner()
  const before = session()
  athlete.write('sessionSwapped', { sessionId, templateId: 'run-easy-1' })
  athlete.write('swapUndone', { sessionId })
  expect(session()).toEqual(before)
})

test('a weekly session keeps its main set when it is fitted to other minutes', () => {
  const { athlete, sessionId, session } = clubRunner()
  athlete.write('sessionSwapped', { sessionId, templateId: session().templateId, durationMin: 50 })
  expect(sessionSteps(athlete.state, session()).map(({ zone }) => zone)).toContain(4)
})

test('a weekly session that was done offline keeps its template, though its length has been changed since', () => {
  const { athlete, sessionId, session } = clubRunner()
  const seen = seenOf(session())
  athlete.write('profileChanged', { fixedSessions: [{ ...CLUB, durationMin: 75 }] })
  athlete.write('sessionDone', { sessionId, seen, durationMin: 60, rpe: 7 })
  expect(session()).toMatchObject({ status: 'done', durationMin: 60 })
  expect(templateOf(session()).name).toBe(CLUB.name)
})

import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { templateOf, totalSeconds } from '../library'
import { MONDAY, onboardedAthlete } from '../testing'
import { distanceOf, sessionSteps } from '../workout'

const fiveK = { distanceM: 5000, timeSec: 1260 }

test.each([
  ['profileChanged', () => ({ thresholdPaceSecPerKm: 270 })],
  ['resultAdded', () => fiveK],
  ['sessionDone', (sessionId) => ({ sessionId, durationMin: 45, rpe: 9, test: { run: fiveK } })],
])('after new paces from %s, every open run is as long and as far as its steps', (type, payloadFor) => {
  const athlete = onboardedAthlete()
  const trial = athlete.write('sessionAdded', { templateId: 'run-test-1', date: MONDAY })
  const chosen = athlete.write('sessionAdded', {
    templateId: 'run-easy-1',
    date: addDays(MONDAY, 4),
    distanceM: 9000,
  })
  athlete.write(type, payloadFor(trial))
  const { sessions, profile } = athlete.state
  expect(sessions.find(({ id }) => id === chosen)).toMatchObject({ distanceM: 9000, status: 'planned' })
  for (const run of sessions.filter(({ sport, status }) => sport === 'run' && status === 'planned')) {
    const steps = sessionSteps(athlete.state, run)
    expect(Math.abs(totalSeconds(steps, 'run', profile) / 60 - run.durationMin)).toBeLessThan(1)
    expect(Math.abs(distanceOf(templateOf(run), steps, profile) / run.distanceM - 1)).toBeLessThan(0.03)
  }
})

test('a skipped session comes back at the paces set since', () => {
  const athlete = onboardedAthlete()
  const sessionId = athlete.write('sessionAdded', { templateId: 'run-easy-1', date: addDays(MONDAY, 4) })
  const metres = () => athlete.state.sessions.find(({ id }) => id === sessionId).distanceM
  const before = metres()
  athlete.write('sessionSkipped', { sessionId })
  athlete.write('resultAdded', fiveK)
  athlete.write('sessionReopened', { sessionId })
  expect(metres()).toBeGreaterThan(1.15 * before)
})

import { describe, expect, it } from 'vitest'
import { addDays } from '../calendar'
import { add, EASY_RUN, importWorkout, INTERVALS } from '../planning/reductions/testing'
import { MONDAY, onboardedAthlete } from '../testing'
import { consistencyScore } from '.'

describe('analysis', () => {
  it.each([
    [EASY_RUN, 1, { rpe: 4 }, /right effort/, /Nothing to change/],
    [EASY_RUN, 1, { rpe: 8 }, /planned time\./, /too hard for an easy day/],
    [EASY_RUN, 0.5, { rpe: 4 }, /still counts/, /Do not make up/],
    [EASY_RUN, 0.5, { rpe: 9 }, /still counts/, /ended early/],
    [EASY_RUN, 1.5, { rpe: 4 }, /stamina/, /nearer the planned time/],
    [EASY_RUN, 1, { rpe: 4, distanceM: 8000 }, /planned time\./, /too fast for an easy run/],
    [EASY_RUN, 1, { rpe: 4, distanceM: 40_000 }, /not possible/, /Correct its sport/],
    [INTERVALS, 1, { rpe: 9 }, /right effort/, /Nothing to change/],
    [INTERVALS, 1, { rpe: 5 }, /planned time\./, /easier than intended/],
  ])('compares planned with done (%#)', (like, share, done, worked, change) => {
    const athlete = onboardedAthlete()
    const { id, durationMin, name } = add(athlete, like, MONDAY, like === EASY_RUN ? 40 : undefined)()
    athlete.write('sessionDone', { sessionId: id, durationMin: durationMin * share, ...done })
    const [analysis] = athlete.state.analyses
    expect(analysis).toMatchObject({
      worked: expect.stringMatching(worked),
      change: expect.stringMatching(change),
    })
    expect(analysis.text).toContain(name)
    expect(JSON.stringify(analysis)).not.toMatch(/TSS|CTL|ATL|TRIMP|\bload\b|RPE/i)
  })

  it.each([
    ['run-test-2', 0.7, 10, /took the test/, /Keep the next day easy/],
    ['run-test-1', 1, 5, /took the test/, /undersell/],
    ['strength-core-1', 1, 6, /right effort, which makes you harder to injure/, /Nothing to change/],
    ['strength-core-1', 1, 9, /planned time\./, /Stop each set/],
    ['mobility-hips-1', 1, 2, /moving freely/, /Nothing to change/],
    ['mobility-hips-1', 1, 6, /planned time\./, /mild stretch/],
    ['run-easy-1', 1, 1, /right effort/, /Nothing to change/],
  ])('judges %s by its own purpose (%#)', (templateId, share, rpe, worked, change) => {
    const athlete = onboardedAthlete()
    const sessionId = athlete.write('sessionAdded', { templateId, date: MONDAY })
    const { durationMin } = athlete.state.sessions.find(({ id }) => id === sessionId)
    athlete.write('sessionDone', { sessionId, durationMin: Math.round(durationMin * share), rpe })
    expect(athlete.state.analyses[0].worked).toMatch(worked)
    expect(athlete.state.analyses[0].change).toMatch(change)
  })

  it("speaks in the athlete's units", () => {
    const athlete = onboardedAthlete({ profile: { units: 'imperial' } })
    importWorkout(athlete, addDays(MONDAY, -1), 50, { distanceM: 10_000, avgHr: 151 })
    expect(athlete.state.analyses[0].text).toContain('Run. 50 min, 6.2 mi, 8:03/mi, average heart rate 151.')
  })
})

describe('consistency', () => {
  it('has no score before a session was due, and 100 for doing as told', () => {
    const athlete = onboardedAthlete()
    expect(athlete.state.consistency).toBeNull()
    athlete.train(10)
    expect(athlete.state.consistency).toBe(100)
  })

  it('weighs a recent missed week more than an older one', () => {
    const { state } = onboardedAthlete()
    const days = [0, 7, 14].map((offset) => addDays(MONDAY, offset))
    const sessions = days.map((date) => ({ date, status: 'planned', durationMin: 60 }))
    const scores = days.map((missed) => {
      const activities = days
        .filter((date) => date !== missed)
        .map((date) => ({ date, sport: 'run', durationSec: 3600 }))
      return consistencyScore({ ...state, sessions, activities }, addDays(MONDAY, 15))
    })
    expect(scores).toEqual([73, 67, 60])
  })

  it('does not let a huge week hide an empty one', () => {
    const athlete = onboardedAthlete()
    athlete.goTo(addDays(MONDAY, 14))
    importWorkout(athlete, addDays(MONDAY, 8), 1200, { sport: 'bike' })
    const [first, second] = athlete.state.weeks.map(({ plannedMinutes }) => plannedMinutes)
    expect(athlete.state.consistency).toBe(Math.round((100 * 5 * second) / (4 * first + 5 * second)))
  })

  it('leaves out days off and sick days', () => {
    const athlete = onboardedAthlete()
    athlete.write('dayOffTaken', { date: addDays(MONDAY, 6) })
    athlete.write('dayOffTaken', { date: addDays(MONDAY, 5) })
    athlete.train(7)
    athlete.goTo(addDays(MONDAY, 12))
    expect(athlete.state.consistency).toBeLessThan(100)
    athlete.write('episodeStarted', { kind: 'sick', start: addDays(MONDAY, 7) })
    expect(athlete.state.consistency).toBe(100)
  })
})

it('calls a tune-up practice, and not what the training was for', () => {
  const athlete = onboardedAthlete()
  const sessionId = athlete.write('tuneUpAdded', { date: MONDAY, distance: '10k' })
  athlete.write('sessionDone', { sessionId, durationMin: 51, rpe: 9 })
  expect(athlete.state.analyses[0].worked).toMatch(/practice for your goal/)
})

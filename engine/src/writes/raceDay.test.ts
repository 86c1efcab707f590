import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { needsNewGoal } from '../planning'
import { assessTarget, describeBasis, racePlan } from '../race'
import { MONDAY, onboardedAthlete } from '../testing'
import { formatElevation } from '../units'

test('a race’s finish time becomes a result, is held against the target, and ends the goal’s countdown', () => {
  const raceDate = addDays(MONDAY, 6)
  const athlete = onboardedAthlete({ goal: { raceDate, targetTimeSec: 13_500 } })
  athlete.goTo(raceDate)
  const sessionId = athlete.sessionsOn(raceDate)[0].id
  const run = { distanceM: 42_195, timeSec: 13_961 }
  expect(needsNewGoal(athlete.state, raceDate)).toBe(false)

  athlete.write('sessionDone', { sessionId, durationMin: 233, rpe: 9, test: { run } })
  expect(athlete.state.efforts.at(-1)).toMatchObject({ ...run, date: raceDate, source: 'entered' })
  expect(athlete.state.analyses).toMatchObject([
    {
      text: 'Race day: Marathon. 3:52:41, 42.2 km, 5:31/km, effort 9 out of 10.',
      worked: 'You finished, 7:41 over your target of 3:45:00.',
    },
  ])
  expect(needsNewGoal(athlete.state, raceDate)).toBe(true)

  athlete.write('sessionReopened', { sessionId })
  expect(athlete.state.efforts.map(({ source }) => source)).toEqual(['onboarding'])
  expect(needsNewGoal(athlete.state, raceDate)).toBe(false)
})

test('a 30-minute test is named by its pace, not as an hour that was never run', () => {
  const athlete = onboardedAthlete({ profile: { units: 'imperial' } })
  const sessionId = athlete.write('sessionAdded', { templateId: 'run-test-2', date: MONDAY })
  const run = { distanceM: 9656, timeSec: 3600 }
  athlete.write('sessionDone', { sessionId, durationMin: 45, rpe: 9, test: { run } })
  expect(describeBasis(athlete.state)).toBe('The forecast rests on your test at 10:00/mi on 4 Jan.')
})

test('an athlete who thinks in miles gets pounds, fluid ounces and the feet that they typed', () => {
  const { state } = onboardedAthlete({ profile: { units: 'imperial' } })
  const advice = racePlan(state).fuelAdvice.join(' ')
  expect(advice).toMatch(/for each pound.*14–27 fl oz/)
  expect(advice).not.toMatch(/\b(kg|ml)\b/)
  expect(formatElevation(Math.round(120 * 0.3048), 'imperial')).toBe('120 ft')
})

test('a walk or a run-walk leaves an unknown forecast alone, and the first real run replaces it', () => {
  const athlete = onboardedAthlete({ goal: { distance: '5k' }, recentResult: null })
  const reason = () => assessTarget(athlete.state, 2100, MONDAY).reason
  const finish = (templateId) => {
    const sessionId = athlete.write('sessionAdded', { templateId, date: MONDAY })
    athlete.write('sessionDone', { sessionId, durationMin: 40, rpe: 4, distanceM: 5000 })
    return athlete.state.forecast.predictedSec
  }
  expect(['run-walking-1', 'run-intro-1'].map(finish)).toEqual([1800, 1800])
  expect(reason()).toMatch(/an assumed time of/)
  expect(finish('run-easy-1')).toBe(2400)
  expect(reason()).toMatch(/comes from a training run/)
})

test.each([
  ['imperial', 'From 2.5 mi'],
  ['metric', 'From 4 km'],
])('the finish of a 5K in %s units starts “%s”', (units, start) => {
  const { state } = onboardedAthlete({ profile: { units }, goal: { distance: '5k' } })
  expect(racePlan(state).tactics).toContain(start)
})

test('a novice who has not run most of the race’s time unbroken is told to take walk breaks', () => {
  const titles = (longestRunMin) => {
    const options = { profile: { longestRunMin }, goal: { distance: '10k' as const }, recentResult: null }
    return racePlan(onboardedAthlete(options).state).tacticsByTopic.map(({ title }) => title)
  }
  expect(titles(30)).toContain('Walk breaks')
  expect(titles(50)).not.toContain('Walk breaks')
})

/** The race is marked done on its day, and then the athlete moves on. */
function racedThen(type, payload) {
  const athlete = onboardedAthlete({ goal: { distance: '10k', raceDate: MONDAY } })
  const sessionId = athlete.sessionsOn(MONDAY)[0].id
  const activityId = athlete.write('sessionDone', { sessionId, durationMin: 50, rpe: 9 })
  athlete.write(type, payload)
  const statusNow = () => athlete.state.sessions.find(({ id }) => id === sessionId).status
  return { athlete, sessionId, activityId, statusNow }
}

test.each([
  ['goalStarted', { type: 'offseason' }],
  ['goalStarted', { type: 'race', distance: 'half', raceDate: addDays(MONDAY, 90) }],
  ['raceEdited', { raceDate: addDays(MONDAY, 7) }],
])('after %s %o, a race that is taken back counts as skipped', (type, payload) => {
  for (const undo of ['sessionReopened', 'activityDeleted']) {
    const { athlete, sessionId, activityId, statusNow } = racedThen(type, payload)
    athlete.write(undo, undo === 'sessionReopened' ? { sessionId } : { activityId })
    expect([statusNow(), athlete.state.activities]).toEqual(['skipped', []])
    expect(() => athlete.write('sessionReopened', { sessionId })).toThrow(/goal has changed/)
  }
})

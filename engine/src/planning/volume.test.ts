import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'
import { inWeek } from './amounts'

const activeWeek = ({ state }) => state.weeks.find(({ status }) => status === 'active')

/** Lives one week, doing this share of each session. */
function doShare(athlete, share) {
  for (let day = 0; day < 7; day++) {
    for (const { id, durationMin, status } of athlete.sessionsOn(athlete.today)) {
      if (status === 'planned' && share > 0) {
        athlete.write('sessionDone', { sessionId: id, durationMin: Math.round(durationMin * share), rpe: 4 })
      }
    }
    athlete.goTo(addDays(athlete.today, 1))
  }
}

describe("the week's size", () => {
  test('starts at the weekly hours, with a deload at 60% every fourth week', () => {
    const { state } = onboardedAthlete()
    expect(state.weeks.map(({ status }) => status).slice(0, 2)).toEqual(['active', 'draft'])
    expect(state.weeks[0].plannedMinutes).toBe(360)
    expect(state.weeks.flatMap(({ isDeload }, index) => (isDeload ? [index + 1] : []))).toEqual([
      4, 8, 12, 16,
    ])
    expect(state.weeks[3].plannedMinutes).toBe(216)
    expect(state.weeks.slice(-4).map(({ phase }) => phase)).toEqual(['taper', 'taper', 'race', 'recovery'])
    expect(state.weeks.slice(-4, -2).map(({ plannedMinutes }) => plannedMinutes)).toEqual([288, 216])
  })

  test('asks for at most 10% over what was done, and offers the rest, strength first', () => {
    const athlete = onboardedAthlete()
    doShare(athlete, 0.8)
    const done = athlete.state.activities.reduce((sum, { durationSec }) => sum + durationSec / 60, 0)
    const { plannedMinutes, optionalMinutes, reason, weekStart } = activeWeek(athlete)
    expect(done * 1.1 - plannedMinutes).toSatisfy((under) => under >= 0 && under <= 5)
    expect(plannedMinutes + optionalMinutes).toBe(360)
    expect(reason).toMatch(/at most 10% more than that and the rest is optional/)
    const sessions = inWeek(athlete.state.sessions, weekStart)
    expect(sessions.find(({ sport }) => sport === 'strength').isOptional).toBe(true)
    expect(sessions.find(({ templateId }) => templateId === 'run-long-1').isOptional).toBe(false)
  })

  test.each([
    [10, 0.7],
    [21, 0.5],
    [42, 0.35],
  ])('restarts after %d days without training at %d of the full week', (days, share) => {
    const athlete = onboardedAthlete()
    athlete.train(14)
    athlete.goTo(addDays(athlete.today, days))
    expect(activeWeek(athlete).normalMinutes).toBe(Math.round(360 * share))
  })

  test('offers half the hours after an empty week', () => {
    const athlete = onboardedAthlete()
    doShare(athlete, 0)
    expect(activeWeek(athlete)).toMatchObject({ plannedMinutes: 90, optionalMinutes: 90 })
  })

  test('is never smaller for having done more', () => {
    const sizes = [0, 0.3, 0.5, 0.7, 0.9, 1, 1.3].map((share) => {
      const athlete = onboardedAthlete()
      doShare(athlete, share)
      return activeWeek(athlete).plannedMinutes
    })
    expect(sizes).toEqual([...sizes].sort((a, b) => a - b))
    expect(sizes.at(-1)).toBe(360)
  })

  test('does not shrink after a deload, a first part week or days off', () => {
    const athlete = onboardedAthlete({ today: addDays(MONDAY, 4) })
    athlete.train(3)
    expect(activeWeek(athlete).plannedMinutes).toBe(360)
    athlete.write('dayOffTaken', { date: addDays(athlete.today, 6) })
    athlete.train(7)
    expect(activeWeek(athlete).plannedMinutes).toBe(360)
    for (const offset of [1, 3, 6]) athlete.write('dayOffTaken', { date: addDays(athlete.today, offset) })
    athlete.train(7)
    expect(activeWeek(athlete)).toMatchObject({ isDeload: true, normalMinutes: 360 })
    athlete.train(7)
    expect(activeWeek(athlete).plannedMinutes).toBe(360)
  })

  test('follows days off that go on for a second week', () => {
    const athlete = onboardedAthlete()
    for (let week = 0; week < 2; week++) {
      for (const offset of [1, 2, 3, 6])
        athlete.write('dayOffTaken', { date: addDays(athlete.today, offset) })
      athlete.train(7)
    }
    expect(activeWeek(athlete).normalMinutes).toBeLessThan(330)
  })

  test('is worked out again when last week is completed late', () => {
    const athlete = onboardedAthlete()
    const missed = inWeek(athlete.state.sessions, MONDAY)
    athlete.goTo(addDays(MONDAY, 7))
    expect(activeWeek(athlete).plannedMinutes).toBe(90)
    for (const { id, durationMin } of missed)
      athlete.write('sessionDone', { sessionId: id, durationMin, rpe: 4 })
    expect(activeWeek(athlete).plannedMinutes).toBe(360)
  })

  test('runs in waves of build, build, easy off-season, at the same distance', () => {
    const athlete = onboardedAthlete()
    athlete.train(9)
    athlete.write('goalStarted', { type: 'offseason' })
    const coming = athlete.state.weeks.filter(({ status }) => status !== 'past')
    expect(athlete.state.goal).toMatchObject({ distance: 'marathon', raceDate: null })
    expect(coming.map(({ isDeload }) => isDeload)).toEqual([
      false,
      false,
      true,
      false,
      false,
      true,
      false,
      false,
      true,
    ])
  })

  test('is caught up after a long absence', () => {
    const athlete = onboardedAthlete()
    athlete.goTo(addDays(MONDAY, 7 * 10 + 2))
    expect(activeWeek(athlete)).toMatchObject({ weekStart: addDays(MONDAY, 70), normalMinutes: 126 })
    expect(athlete.state.weeks.filter(({ status }) => status === 'past')).toHaveLength(6)
  })
})

test('the draft claims no training that is still to come', () => {
  const athlete = onboardedAthlete()
  athlete.goTo(addDays(MONDAY, 2))
  athlete.write('weekRecalculated', {})
  expect(athlete.state.weeks[1].reason).toMatch(/^You are on course for .* in the week of 4 Jan/)
})

test('where the days hold less than the hours, the days win and the week says so', () => {
  const { state } = onboardedAthlete({ profile: { availability: { wed: 60, sun: 60 } } })
  expect(state.weeks[0]).toMatchObject({
    plannedMinutes: 120,
    reason: 'Your available days hold 2 h of the 6 hours you asked for.',
  })
})

test.each([
  ['run', '5k', [60]],
  ['run', '10k', [80, 55]],
  ['run', 'half', [70, 50]],
  ['run', 'marathon', [80, 60, 40]],
  ['tri', 'full_ironman', [75, 55, 35]],
])('the taper of a %s %s is %j percent of a normal week, the race apart', (sport, distance, percents) => {
  const { state } = onboardedAthlete({ profile: { sport, weeklyHours: 5 }, goal: { distance } })
  const race = Math.round(state.forecast.predictedSec / 60)
  const taper = state.weeks.filter(({ phase }) => phase === 'taper' || phase === 'race')
  const minutes = taper.map(({ phase, plannedMinutes }) => plannedMinutes - (phase === 'race' ? race : 0))
  expect(minutes).toEqual(percents.map((percent) => percent * 3))
})

import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { findTemplate } from '../library'
import { MONDAY, onboardedAthlete } from '../testing'
import { inWeek } from './amounts'

const BIG_WEEK = { mon: 120, tue: 150, wed: 150, thu: 150, fri: 120, sat: 390, sun: 240 }

function season(weeks, distance, profile, rest = {}) {
  const athlete = onboardedAthlete({
    profile: { sport: 'tri', ...profile },
    goal: { distance, raceDate: addDays(MONDAY, weeks * 7 - 1) },
    ...rest,
  })
  return Array.from({ length: weeks - 1 }, () => {
    const sessions = inWeek(athlete.state.sessions, athlete.today)
    athlete.train(7)
    return sessions.map((session) => ({ ...findTemplate(session.templateId), ...session }))
  })
}

describe('a 16-hour full-distance triathlete', () => {
  const weeks = season(24, 'full_ironman', {
    weeklyHours: 16,
    availability: BIG_WEEK,
    ftpW: 220,
    cssSecPer100m: 110,
    equipment: ['open_water'],
  })
  const all = weeks.flat()

  test('swims at threshold in the build', () => {
    expect(all.filter(({ family }) => family.startsWith('swim-css')).length).toBeGreaterThanOrEqual(3)
  })

  test('runs only easy on the eve of the long run', () => {
    const eves = all.filter(({ family }) => family === 'run-long').map(({ date }) => addDays(date, -1))
    const runs = all.filter(({ sport, date }) => sport === 'run' && eves.includes(date))
    expect(runs.length).toBeGreaterThan(0)
    expect(runs.filter(({ role }) => role === 'quality')).toEqual([])
  })

  test('never has two tests on a day', () => {
    const days = all.filter(({ role }) => role === 'test').map(({ date }) => date)
    expect(days.length).toBeGreaterThanOrEqual(3)
    expect(new Set(days).size).toBe(days.length)
  })

  test('is sent to open water only in the weeks near the race, when it is in season', () => {
    const dates = all.filter(({ family }) => family === 'swim-open-water').map(({ date }) => date)
    expect(dates.length).toBeGreaterThan(0)
    expect(dates[0] >= addDays(MONDAY, 17 * 7)).toBe(true)
  })
})

test('a half-distance triathlete on 9 hours rides for nearly as long as the race will take', () => {
  const rides = season(18, 'half_ironman', { weeklyHours: 9, ftpW: 220 })
    .flat()
    .filter(({ sport }) => sport === 'bike')
  expect(Math.max(...rides.map(({ durationMin }) => durationMin))).toBeGreaterThanOrEqual(175)
})

test('a novice on run-walk goes from bike to run before their first triathlon', () => {
  const all = season(12, 'sprint', { weeklyHours: 5 }, { recentResult: null }).flat()
  const runs = all.filter(({ sport, brickId }) => sport === 'run' && brickId)
  expect(runs.length).toBeGreaterThan(0)
  for (const run of runs) expect(run.why).toMatch(/after the ride/)
})

test.each([
  [3, 2],
  [5, 3],
])('a run-walking triathlete on %d hours runs %d times in a normal base week', (weeklyHours, runs) => {
  const weeks = season(12, 'sprint', { weeklyHours }, { recentResult: null }).slice(0, 3)
  expect(weeks.map((week) => week.filter(({ sport }) => sport === 'run').length)).toEqual([runs, runs, runs])
})

test('a new swimmer has first lengths in each of the first four weeks', () => {
  const weeks = season(12, 'sprint', { weeklyHours: 5 }, { recentResult: null }).slice(0, 4)
  expect(weeks.filter((week) => week.some(({ family }) => family === 'swim-intro'))).toHaveLength(4)
})

import { describe, expect, test } from 'vitest'
import { addDays, daysBetween, weekdayOf } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'
import { easySpeed, tuneUpWarning } from '.'
import { limitFaults, shortSports } from './testing/faults'
import { live, longestOf, seasonOf } from './testing/live'

const CLUB = { weekday: 'wed', sport: 'run', durationMin: 70, isHard: true, name: 'Track night' }

test('a season is built around the long days and the club night, without strength', () => {
  const habits = { longRunDay: 'fri', longRideDay: 'sun', strength: false, fixedSessions: [CLUB] }
  const weeks = seasonOf({
    profile: { sport: 'tri', weeklyHours: 8, ...habits },
    goal: { distance: 'olympic' },
  })
  expect([limitFaults(weeks), shortSports(weeks)]).toEqual([[], []])
  for (const { sessions } of weeks.slice(0, -1)) {
    const daysOf = (words) =>
      sessions.filter(({ name, why }) => words.test(name + why)).map(({ date }) => weekdayOf(date))
    expect([/Track night/, /week's long run/, /week's long ride/, /^$|Strength/].map(daysOf)).toEqual([
      ['wed'],
      ['fri'],
      ['sun'],
      [],
    ])
  }
})

test('a club night’s distance allows for its breaks, and in race week it is easy', () => {
  const weeks = seasonOf({
    profile: { fixedSessions: [{ ...CLUB, weekday: 'tue' }] },
    goal: { distance: 'half', raceDate: addDays(MONDAY, 27) },
  })
  const nights = weeks.map(({ sessions }) => sessions.find(({ name }) => name === CLUB.name))
  expect(nights.map(({ isHard }) => isHard)).toEqual([true, true, true, false])
  expect(nights[3].why).toMatch(/Keep it easy/)
  expect(nights[0].distanceM).toBeLessThan(CLUB.durationMin * easySpeed('run', weeks[0].state.profile))
})

test('a club night on a day with no time is refused with the cause', () => {
  const athlete = onboardedAthlete({ profile: { availability: { tue: 90, sun: 180 } } })
  expect(() => athlete.write('profileChanged', { fixedSessions: [CLUB] })).toThrow(
    /Track night is on Wednesday, when you have no time/,
  )
})

describe('a tune-up race', () => {
  test.each([61, 69, 97])(
    'on day %d is eased into and recovered from, and the marathon is still reached',
    (offset) => {
      const [athlete, date] = [onboardedAthlete(), addDays(MONDAY, offset)]
      athlete.write('tuneUpAdded', { date, distance: 'half' })
      const weeks = live(athlete)
      const within = (from, to) =>
        weeks
          .flatMap(({ sessions }) => sessions)
          .filter((each) => daysBetween(date, each.date) >= from && daysBetween(date, each.date) <= to)
      expect(within(0, 1)).toEqual([])
      expect(within(-2, 7).filter(({ isHard }) => isHard)).toEqual([])
      expect(within(-2, 4).filter(({ durationMin }) => durationMin > 60)).toEqual([])
      expect(shortSports(weeks)).toEqual([])
    },
  )

  test.each([
    ['5k', 61],
    ['10k', 62],
    ['half', 69],
  ])(
    'a %s on day %d makes its week and the next smaller, also in a plan that is growing',
    (distance, offset) => {
      const athlete = onboardedAthlete({ profile: { weeklyHours: 7, currentWeeklyMin: 200 } })
      athlete.write('tuneUpAdded', { date: addDays(MONDAY, offset), distance })
      for (const week of live(athlete, Math.floor(offset / 7) + 2).slice(-2)) {
        expect(week.plannedMinutes).toBeLessThan(week.normalMinutes * 0.85)
        expect(week.reason).toBe('The days around your race are kept short and easy.')
        const near = week.sessions.filter(({ date }) => Math.abs(daysBetween(MONDAY, date) - offset) <= 2)
        expect(near.filter(({ zone }) => zone > 2)).toEqual([])
      }
    },
  )

  test('over three sports does not count as a long run', () => {
    const athlete = onboardedAthlete({
      profile: { sport: 'tri', weeklyHours: 9, longestRunMin: 50 },
      goal: { distance: 'half_ironman', raceDate: addDays(MONDAY, 55) },
    })
    athlete.write('tuneUpAdded', { date: addDays(MONDAY, 13), distance: 'olympic' })
    const runs = live(athlete).map(({ sessions }) => longestOf(sessions, 'run'))
    runs.forEach((minutes, at) => expect(minutes).toBeLessThanOrEqual(Math.max(50, ...runs.slice(0, at)) + 5))
  })

  test('is refused in the past and after the goal, and warned of when it is long and late', () => {
    const athlete = onboardedAthlete()
    const add = (offset) => () =>
      athlete.write('tuneUpAdded', { date: addDays(MONDAY, offset), distance: '10k' })
    expect(add(-1)).toThrow(/in the past/)
    expect(add(140)).toThrow(/before your goal race/)
    expect(tuneUpWarning(athlete.state, addDays(MONDAY, 125), 'marathon')).toMatch(/within three weeks/)
    expect(tuneUpWarning(athlete.state, addDays(MONDAY, 125), '10k')).toBeNull()
  })
})

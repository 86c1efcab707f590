import { describe, expect, it } from 'vitest'
import { FIRST_ANSWERS, readAnswers } from './answers'
import type { Answers } from './answers'

function read(typed: Partial<Answers['typed']>, chosen: Partial<Answers> = {}, elevation = '') {
  const goal = { ...FIRST_ANSWERS.goal, distance: 'olympic' as const, raceDate: '2027-05-23', elevation }
  const texts = { ...FIRST_ANSWERS.typed, resultTime: '25:00', ...typed }
  return readAnswers({ ...FIRST_ANSWERS, sport: 'tri', goal, ...chosen, typed: texts }, 'Europe/Paris')
}

describe('reading the onboarding answers', () => {
  it.each(['25:00', ' 25 min ', '25.00', '5:00/km'])('reads a 5K of "%s" as 1,500 s', (resultTime) => {
    expect(read({ resultTime }).payload.recentResult).toEqual({ distanceM: 5000, timeSec: 1500 })
  })

  it.each([
    ['90', 90],
    ['90 min', 90],
    ['1:30', 90],
    ['1h30', 90],
    ['1,5 h', 90],
    ['45:00', 45],
    ['0', 0],
    ['  ', null],
  ])('reads a longest run of "%s"', (longestRun, minutes) => {
    expect(read({ longestRun }).payload.profile.longestRunMin).toBe(minutes)
  })

  it("asks whether 1.5 is hours or minutes, and gives a limit in the athlete's unit", () => {
    expect(
      read({ longestRun: '1.5', css: '8:00' }, { units: 'imperial', pool: '25yd' }, '40000').problems,
    ).toEqual({
      'profile.longestRunMin': expect.stringContaining('could be hours or minutes'),
      'profile.cssSecPer100m': 'Enter a value from 0:46/100 yd to 5:29/100 yd.',
      'goal.courseElevationM': 'The elevation gain can be 32810 ft at most.',
    })
  })

  it('stores imperial answers as metric', () => {
    const { payload, problems } = read(
      { weight: '154 lb', css: '1:40' },
      { units: 'imperial', pool: '25yd' },
      '1,000 ft',
    )
    expect(problems).toEqual({})
    expect(payload.profile).toMatchObject({ weightKg: 69.9, cssSecPer100m: 109 })
    expect(payload.goal.courseElevationM).toBe(305)
  })

  it('names every field at fault', () => {
    const { problems } = read(
      { resultTime: '5 min', weight: '7', ftp: 'lots' },
      { availability: { mon: 0 } },
      '-5',
    )
    expect(problems).toEqual({
      'recentResult.timeSec': expect.stringContaining('world best'),
      'profile.weightKg': expect.stringContaining('30 to 250'),
      'profile.ftpW': expect.stringContaining('not a number'),
      'profile.availability': expect.stringContaining('at least one available day'),
      'goal.courseElevationM': expect.stringContaining('negative'),
    })
  })

  it('leaves out what was entered and is no longer asked', () => {
    const { payload, problems } = read(
      { ftp: 'lots', resultTime: 'soon' },
      { sport: 'run', resultMetres: null, cycleTracking: false, lastPeriodStart: '2027-01-01' },
    )
    expect(problems).toEqual({})
    expect(payload).toMatchObject({ profile: { ftpW: null, lastPeriodStart: null }, recentResult: null })
  })
})

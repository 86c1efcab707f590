import { describe, expect, it } from 'vitest'
import { addDays } from '../calendar'
import { importWorkout } from '../planning/reductions/testing'
import { MONDAY, onboardedAthlete } from '../testing'
import { checkinOn, readHrv, readinessBand, readSleep } from '.'

function score(athlete, answers) {
  athlete.write('checkedIn', { date: athlete.today, feeling: 'ok', ...answers })
  return checkinOn(athlete.state, athlete.today).readiness
}

function withBaseline(readings) {
  const athlete = onboardedAthlete()
  readings.forEach((hrvMs, index) =>
    athlete.write('checkedIn', { date: addDays(MONDAY, -1 - index), feeling: 'ok', hrvMs }),
  )
  return athlete
}

describe('readiness', () => {
  it.each([
    [{ feeling: 'great' }, 100],
    [{ feeling: 'ok' }, 85],
    [{ feeling: 'tired' }, 60],
    [{ feeling: 'tired', hrvMs: 70, sleepMin: 420 }, 65],
    [{ feeling: 'tired', hrvMs: 70, sleepMin: 270 }, 65],
    [{ feeling: 'tired', hrvMs: 70, sleepMin: 260 }, 39],
    [{ feeling: 'exhausted' }, 39],
    [{ feeling: 'exhausted', hrvMs: 70, sleepMin: 540 }, 39],
    [{ hrvMs: 42, sleepMin: 300 }, 36],
    [{ hrvMs: 51, sleepMin: 420 }, 80],
    [{ hrvMs: 90, sleepMin: 600 }, 100],
    [{ sleepMin: 270 }, 50],
  ])('%j against a baseline of 60 ms scores %i', (answers, expected) => {
    expect(score(withBaseline([55, 60, 65]), answers)).toBe(expected)
  })

  it('uses HRV only with three readings in the previous 28 days', () => {
    const athlete = withBaseline([60, 60])
    athlete.write('checkedIn', { date: addDays(MONDAY, -29), feeling: 'ok', hrvMs: 60 })
    expect(score(athlete, { hrvMs: 42, sleepMin: 420 })).toBe(100)
    athlete.write('checkedIn', { date: addDays(MONDAY, -28), feeling: 'ok', hrvMs: 60 })
    expect(checkinOn(athlete.state, MONDAY).readiness).toBe(60)
  })

  it.each([
    ['steady weeks', [200, 200, 200, 200], 100],
    ['a week half over the mean', [300, 100, 200, 200], 75],
    ['a week of rest', [0, 300, 300, 300], 100],
    ['under two weeks of history', [600], 100],
  ])('rates %s', (_, weeks, expected) => {
    const athlete = onboardedAthlete()
    weeks.forEach(
      (minutes, age) => minutes && importWorkout(athlete, addDays(MONDAY, -7 * (age + 1)), minutes),
    )
    importWorkout(athlete, MONDAY, 240)
    importWorkout(athlete, addDays(MONDAY, -1), 49 * 60)
    expect(score(athlete, { feeling: 'great' })).toBe(expected)
  })

  it('keeps a past score when its baseline leaves the window', () => {
    const athlete = withBaseline([60, 60, 60])
    score(athlete, { hrvMs: 42, sleepMin: 300 })
    athlete.goTo(addDays(MONDAY, 45))
    score(athlete, {})
    expect(athlete.state.checkins.map(({ readiness }) => readiness)).toEqual([36, 85])
  })

  it('has bands under 40, from 40 to 65, and above', () => {
    expect([39, 40, 65, 66].map((value) => readinessBand(value).intensityScale)).toEqual([0.6, 0.85, 0.85, 1])
  })

  it.each([
    [{ hrvMs: 0 }, /HRV/],
    [{ hrvMs: 900 }, /HRV/],
    [{ sleepMin: 1800 }, /Sleep/],
    [{ date: addDays(MONDAY, 1) }, /future/],
    [{ date: addDays(MONDAY, -43) }, /six weeks/],
  ])('refuses %j', (answers, cause) => {
    expect(() => score(onboardedAthlete(), answers)).toThrow(cause)
  })

  it('keeps the check-in that was made last, whichever arrives last', () => {
    const athlete = onboardedAthlete()
    score(athlete, { feeling: 'great' })
    athlete.write('checkedIn', { date: MONDAY, feeling: 'exhausted' }, { at: `${MONDAY}T06:00:00.000Z` })
    expect(athlete.state.checkins).toMatchObject([{ feeling: 'great' }])
    expect(athlete.state.messages).toEqual([])
  })
})

describe('typed readings', () => {
  it.each(['7.5', '7,5', '7:30', ' 7h30 ', '7 H 30 min', '7.5 hours', '450 min'])(
    'reads sleep of "%s"',
    (text) => {
      expect(readSleep(text)).toEqual({ ok: true, value: 450 })
    },
  )

  it.each([
    ['30', /20 hours/],
    ['7.30', /two ways/],
    ['-2', /negative/],
    ['lots', /not a time/],
  ])('refuses sleep of "%s"', (text, cause) => {
    expect(readSleep(text)).toMatchObject({ ok: false, message: expect.stringMatching(cause) })
  })

  it('reads HRV, a sleepless night and empty fields', () => {
    expect(
      [readHrv('61,6 ms'), readHrv(' '), readSleep('0'), readSleep('')].map(({ value }) => value),
    ).toEqual([62, null, 0, null])
  })
})

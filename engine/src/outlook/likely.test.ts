import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { courseFor, lossOver, riegel } from '../race'
import { oneHill, recordRun, trackOf, triathlete } from '../race/testing'
import { MONDAY, onboardedAthlete } from '../testing'
import { equivalentTime, outlookOf } from '.'
import { factorsOf, live } from './testing'

const HALF = { distanceM: 21_097.5, timeSec: 6300 }
const likely = ({ state }) => state.forecast.likelySec
const inWeeks = (weeks) => addDays(MONDAY, 7 * weeks - 1)

describe('weekly running', () => {
  test.each([200, 300, 600])(
    '%i stated minutes count as running in the middle of zone 2, with nothing on top',
    (currentWeeklyMin) => {
      const athlete = onboardedAthlete({
        profile: { currentWeeklyMin },
        goal: { raceDate: inWeeks(1) },
        recentResult: HALF,
      })
      const km = (currentWeeklyMin * 60 * 0.825) / athlete.state.profile.thresholdPaceSecPerKm
      const loss = lossOver(42_195, km) - lossOver(HALF.distanceM, km)
      expect(Object.keys(factorsOf(athlete))).toEqual(['volume'])
      expect(likely(athlete) / riegel(HALF, 42_195)).toBeCloseTo(Math.exp(loss), 3)
    },
  )

  test('planned running counts from the first day, also for a race at the same distance', () => {
    for (const recentResult of [HALF, { distanceM: 42_195, timeSec: 14_400 }]) {
      const athlete = onboardedAthlete({ recentResult })
      const before = likely(athlete)
      athlete.write('profileChanged', { weeklyHours: 9 })
      expect(likely(athlete)).toBeLessThan(before - 120)
    }
  })

  test('recorded running well beyond the plan counts once four weeks are on record', () => {
    const athlete = onboardedAthlete()
    const { volume } = factorsOf(athlete)
    const week = () => {
      athlete.write('activityLogged', {
        sport: 'run',
        date: athlete.today,
        durationMin: 200,
        rpe: 3,
        distanceM: 30_000,
      })
      live(athlete, 7)
      return factorsOf(athlete).volume
    }
    expect([week(), week(), week()]).toEqual([volume, volume, volume])
    week()
    expect(week()).toBeLessThan(volume - 120)
  })
})

describe('training', () => {
  test.each([
    [6, 20, 0.003 * 19],
    [6, 40, 0.06],
    [24, 20, 0.0015 * 19],
    [null, 40, 0.04],
    [60, 20, 0.0006 * 19],
    [60, 50, 0.02],
  ])('after %s months, %i weeks to a 5K bring %d', (trainingMonths, weeks, share) => {
    const athlete = onboardedAthlete({
      profile: { trainingMonths },
      goal: { distance: '5k', raceDate: inWeeks(weeks) },
    })
    expect(factorsOf(athlete)).toEqual({ toCome: Math.round(1500 * (1 - share)) - 1500 })
  })

  test('weeks that were done keep their gain through a slightly faster run, and a result replaces it', () => {
    const athlete = live(onboardedAthlete({ goal: { distance: '5k' } }), 70)
    const [before, { done, toCome }] = [likely(athlete), factorsOf(athlete)]
    expect(done).toBeCloseTo(-22.5, -0.3)
    recordRun(athlete, 5000, 1495)
    expect([athlete.state.forecast.predictedSec, likely(athlete)]).toEqual([1495, before])
    athlete.write('resultAdded', { distanceM: 5000, timeSec: 1500, date: athlete.today })
    athlete.write('activityDeleted', { activityId: athlete.state.activities.at(-1).id })
    expect(Object.keys(factorsOf(athlete))).toEqual(['toCome'])
    expect(factorsOf(athlete).toCome).toBeCloseTo(toCome, -0.5)
  })

  test('a fast run leaves the forecast after 90 days, and the likely time keeps what it showed', () => {
    const athlete = onboardedAthlete({ goal: { distance: '5k' } })
    recordRun(athlete, 5000, 1400)
    const before = likely(athlete)
    live(athlete, 95)
    expect(athlete.state.forecast).toMatchObject({ predictedSec: 1500, keptSec: 0 })
    expect(before - likely(athlete)).toBeOneOf([0, 1])
  })
})

describe('time off', () => {
  /** A 50:00 10K runner who trains, stops, and trains again up to race day. */
  function lossAfter(daysOff, daysBack, instead = () => {}) {
    const raceDate = addDays(MONDAY, 14 + daysOff + daysBack)
    const athlete = live(
      onboardedAthlete({
        goal: { distance: '10k', raceDate },
        recentResult: { distanceM: 10_000, timeSec: 3000 },
      }),
      14,
    )
    for (let day = 0; day < daysOff; day++) {
      instead(athlete)
      live(athlete, 1, { does: 0 })
    }
    const { timeOff = 0, volume = 0, done = 0 } = factorsOf(live(athlete, daysBack))
    return timeOff / (3000 + volume + done)
  }

  test.each([
    [5, 0],
    [14, 0.023],
    [28, 0.063],
    [56, 0.152],
    [90, 0.208],
  ])('%i days before the race cost %d', (days, loss) => expect(lossAfter(days, 0)).toBeCloseTo(loss, 1.8))

  test('half of it with cross-training, and none once as long has been trained again', () => {
    const ride = (athlete) => recordRun(athlete, 25_000, 3600, { sport: 'bike' })
    expect(lossAfter(28, 0, ride)).toBeCloseTo(0.032, 2)
    expect(lossAfter(28, 14)).toBeGreaterThan(0.015)
    expect(lossAfter(28, 32)).toBe(0)
  })

  test('weeks that are imported late were no time off', () => {
    const athlete = onboardedAthlete({ goal: { raceDate: inWeeks(12) } })
    athlete.goTo(addDays(MONDAY, 77))
    expect(factorsOf(athlete).timeOff).toBeGreaterThan(1800)
    const activities = Array.from({ length: 26 }, (_, index) => {
      const date = addDays(MONDAY, 3 * index)
      return {
        externalId: date,
        sport: 'run',
        date,
        start: `${date}T07:00:00Z`,
        durationSec: 5400,
        distanceM: 14_000,
        avgHr: null,
      }
    })
    athlete.write('activitiesImported', { activities })
    expect(factorsOf(athlete).timeOff).toBeUndefined()
  })
})

describe('the longest run', () => {
  const late = (longestRunMin) =>
    onboardedAthlete({ profile: { longestRunMin }, goal: { raceDate: inWeeks(2) } })

  test('costs nothing from 25 km, and about 13 minutes at 19', () => {
    expect(factorsOf(late(165)).longest).toBeUndefined()
    expect(factorsOf(late(121)).longest / 60).toBeCloseTo(13, -0.3)
    expect([121, 90].map((minutes) => late(minutes).state.forecast.isFinishInDoubt)).toEqual([false, true])
  })

  test('stands against the demand, in the athlete’s units', () => {
    const textIn = (units) =>
      outlookOf(onboardedAthlete({ profile: { units, longestRunMin: 100 } }).state, MONDAY).preparation.text
    expect(textIn('metric')).toMatch(/^Longest run 15.5 of 30.5 km, due on \d+ (Apr|May)\.$/)
    expect(textIn('imperial')).toMatch(/^Longest run 10 of 19 mi, due/)
  })
})

test('heat costs nothing up to 15 °C, then about 0.3% a degree, and less in a short race', () => {
  const shareAt = (distance, expectedTempC) => {
    const athlete = onboardedAthlete({ goal: { distance, expectedTempC } })
    const { heat = 0 } = factorsOf(athlete)
    return (100 * heat) / (likely(athlete) - heat)
  }
  expect([shareAt('half', 15), shareAt('half', -5)]).toEqual([0, 0])
  expect(shareAt('half', 25)).toBeCloseTo(3, 1)
  expect(shareAt('5k', 25)).toBeLessThan(1.5)
  expect(shareAt('marathon', 25)).toBeGreaterThan(3.2)
})

test('the hills count only for their difference from the total climb', () => {
  const on = (track) => {
    const athlete = onboardedAthlete()
    athlete.write('courseGiven', { leg: 'run', course: courseFor(athlete.state, 'run', track) })
    return athlete
  }
  const [level, steep, downhill] = [() => 50, oneHill(10_000, 3000, 300), (at) => 500 - at / 100].map(
    (heightAt) => on(trackOf(42_200, heightAt)),
  )
  expect(factorsOf(level).hills).toBeUndefined()
  expect(factorsOf(downhill).hills).toBeLessThan(-400)
  const before = likely(steep)
  steep.write('raceEdited', { courseElevationM: 0 })
  expect(Math.abs(likely(steep) - before)).toBeLessThan(3)
  expect(before / likely(level)).toBeCloseTo((1 + (6000 * 0.205) / 42_195) ** 1.06, 2)
})

test('a higher FTP never worsens a triathlon, and a lower one is a result', () => {
  const athlete = live(triathlete('olympic'), 56)
  const before = likely(athlete)
  athlete.write('profileChanged', { ftpW: 212 })
  expect(likely(athlete)).toBe(before)
  athlete.write('profileChanged', { ftpW: 209 })
  expect(likely(athlete)).toBeGreaterThan(before + 30)
})

test('a marathon time is given as a half by the formula and by real runners', () => {
  const { formulaSec, typicalSec } = equivalentTime(onboardedAthlete().state, MONDAY, 'half', 14_400)
  expect(formulaSec).toBeCloseTo(14_400 / 2 ** 1.06, -0.3)
  expect(typicalSec / formulaSec).toBeCloseTo(0.94, 1.5)
})

test('the logbook and the history stay bounded, and a new goal starts a new history', () => {
  const athlete = onboardedAthlete({ goal: { type: 'offseason' } })
  for (let week = 1; week <= 120; week++) athlete.goTo(addDays(MONDAY, 7 * week))
  expect([athlete.state.logbook.weeks.length, athlete.state.forecastHistory.length]).toEqual([53, 105])
  athlete.write('goalStarted', { type: 'race', distance: '10k', raceDate: addDays(athlete.today, 90) })
  expect(athlete.state.forecastHistory).toHaveLength(1)
})

test('a longest run past the demand is given as it is, and one from setup says so', () => {
  const athlete = onboardedAthlete({ profile: { longestRunMin: 130 }, goal: { distance: 'half' } })
  const text = () => outlookOf(athlete.state, MONDAY).preparation.text
  expect(text()).toMatch(/^Longest run 20(.5)? km \(17 km needed\), going by your setup\.$/)
  athlete.write('activityLogged', { sport: 'run', date: MONDAY, durationMin: 160, rpe: 4 })
  expect(text()).toBe('Longest run 25 km (17 km needed), done.')
})

test('a sport with no session on record says so', () => {
  expect(outlookOf(triathlete('half_ironman').state, MONDAY).preparation.text).toMatch(
    /Longest ride not recorded yet, with 3 h 15 min due on/,
  )
})

const textOf = ({ state, today }, kind) =>
  outlookOf(state, today).factors.find((factor) => factor.kind === kind).text

test('a break that is over is told as one', () => {
  const athlete = live(live(onboardedAthlete({ goal: { raceDate: inWeeks(8) } }), 7), 35, { does: 0 })
  expect(textOf(athlete, 'timeOff')).toMatch(/^35 days without running so far/)
  recordRun(athlete, 3000, 1200)
  expect(textOf(athlete, 'timeOff')).toMatch(/^You went back to running on 15 Feb, after 35 days off/)
})

test('hills that take time off say what the forecast had allowed for them', () => {
  const athlete = onboardedAthlete()
  const course = courseFor(athlete.state, 'run', trackOf(42_200, oneHill(1000, 20_000, 200)))
  athlete.write('courseGiven', { leg: 'run', course })
  expect(textOf(athlete, 'hills')).toMatch(
    /^The forecast adds 3 min for 200 m of climbing\. .* cost only \d+ s\.$/,
  )
})

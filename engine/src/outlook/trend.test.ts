import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { trendSince } from '../race'
import { recordRun, seededRandom, triathlete } from '../race/testing'
import { MONDAY, onboardedAthlete } from '../testing'
import { paceOffers } from '.'
import { live } from './testing'

const predicted = ({ state }) => state.forecast.predictedSec

test('2% of noise seldom moves the forecast by 2% in a season, and 6% gained in 13 weeks nearly always does', () => {
  const random = seededRandom(7)
  const noise = () => 20 * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random())
  const trendOf = (count, gainAWeek) => {
    const weeks = Array.from({ length: count }, (_, week) => ({
      weekStart: addDays(MONDAY, 7 * week),
      samples: [1, 3, 5, 6].map((day) => [day, 'run h2', noise() + gainAWeek * (week + day / 7)]),
    }))
    return trendSince({ weeks }, 'run', MONDAY).map(({ gain }) => gain)
  }
  const seasons = Array.from({ length: 300 })
  expect(seasons.filter(() => Math.max(...trendOf(20, 0)) >= 0.02).length).toBeLessThan(6)
  expect(seasons.filter(() => trendOf(13, 60 / 13).at(-1) < 0.0203).length).toBeLessThan(12)
})

/** Three easy hours a week for `weeks`, with whatever `fields` gives for each week. */
function record(athlete, weeks, fields) {
  for (let day = 0; day < 7 * weeks; day++) {
    const { distanceM = 9000, ...others } = fields(Math.floor(day / 7))
    if ([1, 3, 5].includes(day % 7)) recordRun(athlete, distanceM, 3600, { avgHr: 145, ...others })
    athlete.goTo(addDays(athlete.today, 1))
  }
  return athlete
}
const fasterFromWeek3 = (week) => ({ distanceM: week < 3 ? 9000 : 9500 })

describe('the trend', () => {
  test('follows speed at a heart rate, and falls back no further than the effort', () => {
    const athlete = record(onboardedAthlete(), 8, fasterFromWeek3)
    expect(predicted(athlete) / 14_387).toBeCloseTo(0.955, 1.7)
    expect(predicted(record(athlete, 6, () => ({ distanceM: 8000 })))).toBe(14_387)
  })

  test('follows a falling heart rate at one speed, and runs that are only marked done', () => {
    const calmer = record(onboardedAthlete(), 8, (week) => ({ avgHr: week < 3 ? 145 : 140 }))
    const marked = live(onboardedAthlete(), 91, {
      records: 'distance',
      gainADay: 0.06 / 91,
      random: seededRandom(2),
    })
    for (const athlete of [calmer, marked]) expect(predicted(athlete) / 14_387).toBeLessThan(0.98)
  })

  test.each([
    ['running harder', (week) => (week < 3 ? {} : { distanceM: 9500, avgHr: 151 })],
    ['intervals', (week) => ({ ...fasterFromWeek3(week), detail: { steady: null } })],
    ['runs with neither heart rate nor effort', (week) => ({ ...fasterFromWeek3(week), avgHr: null })],
    ['the end of walking', (week) => ({ distanceM: week < 3 ? 5500 : 9000 })],
  ])('sees no gain in %s', (_, fields) => {
    expect(predicted(record(onboardedAthlete(), 8, fields))).toBe(14_387)
  })

  test('starts again from a new result', () => {
    const athlete = record(onboardedAthlete(), 8, fasterFromWeek3)
    athlete.write('resultAdded', { distanceM: 5000, timeSec: 1500 })
    expect(predicted(record(athlete, 6, () => ({ distanceM: 9500 })))).toBe(14_387)
  })
})

describe('new paces', () => {
  test('are offered from 2%, change nothing until they are taken, and are offered back when the gain goes', () => {
    const athlete = onboardedAthlete()
    recordRun(athlete, 5000, 1475)
    expect(paceOffers(athlete.state)).toEqual([])
    const activityId = recordRun(athlete, 5000, 1440)
    const [offer] = paceOffers(athlete.state)
    expect([offer.text, athlete.state.profile.thresholdPaceSecPerKm]).toEqual([
      expect.stringMatching(/4% ahead.*5:15\/km to 5:03\/km/),
      315,
    ])
    athlete.write('profileChanged', offer.profile)
    expect([paceOffers(athlete.state), athlete.state.forecast.basis.id]).toEqual([[], activityId])
    athlete.goTo(addDays(MONDAY, 92))
    expect(paceOffers(athlete.state)).toMatchObject([{ profile: { thresholdPaceSecPerKm: 315 } }])
  })

  test.each([290, 340])(
    'leave a typed pace of %i alone while the forecast has not moved',
    (thresholdPaceSecPerKm) => {
      expect(paceOffers(onboardedAthlete({ profile: { thresholdPaceSecPerKm } }).state)).toEqual([])
    },
  )

  test('come from a strong ride or swim, and not from an easy one', () => {
    const athlete = triathlete('olympic')
    const ride = (best20MinPowerW) =>
      recordRun(athlete, 30_000, 3600, { sport: 'bike', detail: { best20MinPowerW } })
    const swim = (sec) => recordRun(athlete, 1000, sec, { sport: 'swim' })
    ride(222)
    swim(1140)
    expect(paceOffers(athlete.state)).toEqual([])
    ride(240)
    swim(1080)
    expect(paceOffers(athlete.state).map(({ profile }) => profile)).toEqual([
      { cssSecPer100m: 108 },
      { ftpW: 228 },
    ])
  })

  test('come from more power for the same heart rate in ordinary rides', () => {
    const athlete = record(triathlete('olympic'), 9, (week) => ({
      sport: 'bike',
      distanceM: 28_000,
      detail: { avgPowerW: week < 3 ? 140 : 151 },
    }))
    expect(paceOffers(athlete.state)[0].profile.ftpW).toBeCloseTo(224, -0.8)
  })
})

test('a trend arrives over several runs, and not in one step', () => {
  const weeks = Array.from({ length: 7 }, (_, week) => ({
    weekStart: addDays(MONDAY, 7 * week),
    samples: [1, 3, 5].map((day) => [day, 'run h2', week < 3 ? 0 : 30]),
  }))
  const gains = trendSince({ weeks }, 'run', MONDAY).map(({ gain }) => gain)
  expect(gains.at(-1)).toBeGreaterThan(0.02)
  expect(Math.max(...gains.map((gain, at) => gain - (gains[at - 1] ?? 0)))).toBeLessThan(0.008)
})

import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { withForecast } from '../outlook'
import { DISTANCES, isTriathlon } from '../records'
import { MONDAY, onboardedAthlete } from '../testing'
import { describeBasis } from './basis'
import { idealSpeed, rideSeconds, rideWatts } from './bike'
import { terrainOf } from './course'
import { forecastFor } from './prediction'
import { recordRun, triathlete } from './testing'
import { isImpossible } from './worldBests'

const predicted = (athlete) => athlete.state.forecast.predictedSec

describe('the forecast', () => {
  test('a 25:00 5K gives 5:15/km at threshold and a 3:59:47 marathon, ±3%', () => {
    const { state } = onboardedAthlete()
    expect(state.profile.thresholdPaceSecPerKm).toBe(315)
    expect(state.forecast).toMatchObject({
      predictedSec: 14_387,
      lowSec: 13_955,
      highSec: 14_819,
      isProvisional: false,
    })
    expect(describeBasis(state)).toBe('The forecast rests on your 5K in 25:00.')
  })

  test('each metre climbed adds 2.5 flat metres, on the goal’s course only', () => {
    const { state } = onboardedAthlete({ goal: { courseElevationM: 400 } })
    expect(state.forecast.predictedSec).toBe(Math.round(1500 * (43_195 / 5000) ** 1.06))
    expect(forecastFor(state, '5k').predictedSec).toBe(1500)
  })

  test.each(DISTANCES)('%s has a provisional forecast from day one with fitness unknown', (distance) => {
    const profile = { sport: isTriathlon(distance) ? 'tri' : 'run' }
    const { state } = onboardedAthlete({ profile, goal: { type: 'offseason', distance }, recentResult: null })
    expect(state.forecast).toMatchObject({
      isProvisional: true,
      basis: null,
    })
    expect(state.forecast.predictedSec).toBeGreaterThanOrEqual(1800)
    expect(describeBasis(state)).toMatch(/assumed 5K of 30:00.*provisional/)
  })

  test('settling again keeps the state, and an unrelated write keeps the forecast', () => {
    const athlete = onboardedAthlete()
    recordRun(athlete, 8000, 3000)
    const { state } = athlete
    expect(withForecast(state, { today: MONDAY, now: '2027-01-04T20:00:00.000Z' })).toBe(state)
    athlete.write('targetChanged', { targetTimeSec: 13_500 })
    expect(athlete.state.forecast).toBe(state.forecast)
  })
})

describe('what the forecast rests on', () => {
  test('a faster run improves it and leaves the threshold; an easy, short or impossible one does nothing', () => {
    const athlete = onboardedAthlete()
    recordRun(athlete, 10_000, 4200)
    recordRun(athlete, 2000, 400)
    recordRun(athlete, 12_000, 900)
    expect(predicted(athlete)).toBe(14_387)
    recordRun(athlete, 10_000, 2880)
    expect(predicted(athlete)).toBe(Math.round(2880 * 4.2195 ** 1.06))
    expect(athlete.state.profile.thresholdPaceSecPerKm).toBe(315)
  })

  test('a run marked done with its distance moves it, and reopening the session moves it back', () => {
    const athlete = onboardedAthlete()
    const { id: sessionId, date } = athlete.state.sessions.find(({ sport }) => sport === 'run')
    athlete.goTo(date)
    athlete.write('sessionDone', { sessionId, durationMin: 48, rpe: 8, distanceM: 10_000 })
    expect(predicted(athlete)).toBe(Math.round(2880 * 4.2195 ** 1.06))
    athlete.write('sessionReopened', { sessionId })
    expect(predicted(athlete)).toBe(14_387)
  })

  test('a ride never feeds it', () => {
    const athlete = onboardedAthlete()
    recordRun(athlete, 40_000, 9000, { sport: 'bike' })
    expect(predicted(athlete)).toBe(14_387)
  })

  test('the first real run replaces the default, even a slow one', () => {
    const athlete = onboardedAthlete({ goal: { distance: '5k' }, recentResult: null })
    recordRun(athlete, 5000, 2100)
    expect(athlete.state.forecast).toMatchObject({ predictedSec: 2100, isProvisional: true })
  })

  test('a run counts for 90 days, long after its activity has left the state', () => {
    const athlete = onboardedAthlete()
    recordRun(athlete, 5000, 1400)
    athlete.goTo(addDays(MONDAY, 90))
    expect(athlete.state.activities).toEqual([])
    expect(athlete.state.forecast.basis.timeSec).toBe(1400)
    athlete.goTo(addDays(MONDAY, 91))
    expect(predicted(athlete)).toBe(14_387)
  })

  test('deleting a faulty recording brings back an older best', () => {
    const athlete = onboardedAthlete()
    recordRun(athlete, 5000, 1400)
    athlete.goTo(addDays(MONDAY, 60))
    const activityId = recordRun(athlete, 5000, 1000)
    athlete.write('activityDeleted', { activityId })
    expect(athlete.state.forecast.basis.timeSec).toBe(1400)
  })

  test('daily runs leave a bounded summary', () => {
    const athlete = onboardedAthlete()
    for (let day = 0; day < 110; day++) {
      athlete.goTo(addDays(MONDAY, day))
      recordRun(athlete, 8000, 2600 + day)
    }
    expect(athlete.state.efforts.length).toBeLessThanOrEqual(16)
  })

  test.each([
    ['run', 5000, 300, true],
    ['run', 5000, 760, false],
    ['run', 42_195, 7300, false],
    ['run', 50, 9, false],
    ['bike', 180_000, 9000, true],
    ['bike', 180_000, 15_000, false],
    ['swim', 1500, 600, true],
    ['strength', null, 49 * 3600, true],
    ['run', null, 3600, false],
  ])('%s of %s m in %i s is impossible: %s', (sport, distanceM, durationSec, expected) => {
    expect(isImpossible({ sport, distanceM, durationSec })).toBe(expected)
  })
})

describe('a triathlon', () => {
  test('200 W on clip-ons gives 33.6 km/h, and watts come back from a time', () => {
    const rider = { weightKg: null, bikeKind: 'clip_ons', ftpW: null }
    expect(idealSpeed(200, rider) * 3.6).toBeCloseTo(33.6, 1)
    const ride = { rider, terrain: terrainOf(undefined, 90_000), elevationM: 700, limitW: 600 }
    expect(rideWatts(ride, rideSeconds(ride, 185))).toBeCloseTo(185, 2)
  })

  test.each([
    ['sprint', [18, 3, 46, 3, 30]],
    ['olympic', [19, 4, 45, 2, 30]],
    ['half_ironman', [11, 2, 50, 1, 35]],
    ['full_ironman', [11, 1, 50, 1, 37]],
  ])('the legs of a mid-pack %s are within 4 points of real finishers’ shares', (distance, shares) => {
    const { legs, predictedSec } = triathlete(distance).state.forecast
    expect(legs.reduce((sum, leg) => sum + leg.timeSec, 0)).toBe(predictedSec)
    legs.forEach((leg, index) =>
      expect(Math.abs((100 * leg.timeSec) / predictedSec - shares[index])).toBeLessThan(4),
    )
  })

  test('climbing slows the bike alone, and FTP speeds it up', () => {
    const legsOf = (athlete) => athlete.state.forecast.legs.map((leg) => leg.timeSec)
    const athlete = triathlete('half_ironman')
    const [swim, t1, bike, t2, run] = legsOf(athlete)
    athlete.write('raceEdited', { courseElevationM: 1000 })
    expect(legsOf(athlete)).toEqual([swim, t1, bike + 2000, t2, run])
    athlete.write('profileChanged', { ftpW: 260 })
    expect(legsOf(athlete)[2]).toBeLessThan(bike + 2000)
  })
})

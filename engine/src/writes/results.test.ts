import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { paceOffers } from '../outlook'
import { recordRun } from '../race/testing'
import { MONDAY, onboardedAthlete } from '../testing'

const fiveKRunner = () => onboardedAthlete({ goal: { distance: '5k' } })
const figures = ({ state }) => [state.forecast.predictedSec, state.profile.thresholdPaceSecPerKm]

test('adding, correcting and removing a result move the forecast and the threshold', () => {
  const athlete = fiveKRunner()
  const resultId = athlete.write('resultAdded', { distanceM: 5000, timeSec: 1800 })
  expect(figures(athlete)).toEqual([1800, 374])
  athlete.write('resultCorrected', { resultId, distanceM: 5000, timeSec: 1200 })
  expect(figures(athlete)).toEqual([1200, 255])
  athlete.write('resultRemoved', { resultId })
  expect(figures(athlete)).toEqual([1500, 315])
})

test('an older result changes neither the forecast nor a threshold that the athlete typed', () => {
  const athlete = fiveKRunner()
  athlete.write('profileChanged', { thresholdPaceSecPerKm: 300 })
  athlete.write('resultAdded', { distanceM: 5000, timeSec: 1200, date: '2025-06-01' })
  expect(figures(athlete)).toEqual([1500, 300])
})

test('a newer result outranks a faster run before it', () => {
  const athlete = fiveKRunner()
  recordRun(athlete, 5000, 1400)
  athlete.goTo(addDays(MONDAY, 1))
  athlete.write('resultAdded', { distanceM: 5000, timeSec: 1600 })
  expect(athlete.state.forecast.predictedSec).toBe(1600)
})

test('removing the only result makes the forecast provisional', () => {
  const athlete = fiveKRunner()
  athlete.write('resultRemoved', { resultId: athlete.state.efforts[0].id })
  expect(figures(athlete)).toEqual([1800, null])
  expect(athlete.state.forecast.isProvisional).toBe(true)
})

test.each([
  [{ timeSec: 300 }, /5 min for 5K is faster than the world best/],
  [{ timeSec: 25 * 3600 }, /slower than a slow walk/],
  [{ timeSec: 1400, date: addDays(MONDAY, 1) }, /future/],
])('the result %o is refused with its cause', (fields, cause) => {
  expect(() => fiveKRunner().write('resultAdded', { distanceM: 5000, ...fields })).toThrow(cause)
})

test('a correction made before a removal does not bring the result back', () => {
  const athlete = fiveKRunner()
  const resultId = athlete.write('resultAdded', { distanceM: 5000, timeSec: 1400 })
  const { now } = athlete.clock
  athlete.goTo(addDays(MONDAY, 1))
  athlete.write('resultRemoved', { resultId })
  athlete.write('resultCorrected', { resultId, distanceM: 5000, timeSec: 1300 }, { at: now })
  expect(athlete.state.forecast.predictedSec).toBe(1500)
})

test.each([0, 60])('removing a recorded run of %i days ago leaves it out of the forecast', (days) => {
  const athlete = fiveKRunner()
  const resultId = recordRun(athlete, 5000, 1000)
  athlete.goTo(addDays(MONDAY, days))
  athlete.write('resultRemoved', { resultId })
  expect(athlete.state.forecast.predictedSec).toBe(1500)
  expect(athlete.state.activities.map(({ isLeftOut }) => isLeftOut)).toEqual(days ? [] : [true])
})

test('the result from setup is dated that day, so a slower one from before it stays behind until that date is changed', () => {
  const athlete = fiveKRunner()
  const [{ id: resultId, date }] = athlete.state.efforts
  expect(date).toBe(MONDAY)
  athlete.write('resultAdded', { distanceM: 5000, timeSec: 1620, date: '2026-12-20' })
  expect(figures(athlete)).toEqual([1500, 315])
  athlete.write('resultCorrected', { resultId, distanceM: 5000, timeSec: 1500, date: '2026-11-01' })
  expect(athlete.state.forecast.basis).toMatchObject({ timeSec: 1620, date: '2026-12-20' })
})

test('a faster race from the four weeks before setup counts', () => {
  const athlete = fiveKRunner()
  athlete.write('resultAdded', { distanceM: 5000, timeSec: 1440, date: '2026-12-20' })
  expect(athlete.state.forecast.predictedSec).toBe(1440)
})

test('setup takes the day of its result, and refuses one to come', () => {
  const dated = (date) => onboardedAthlete({ recentResult: { distanceM: 5000, timeSec: 1500, date } })
  expect(dated('2026-11-01').state.forecast.basis.date).toBe('2026-11-01')
  expect(() => dated('2027-02-01')).toThrow(/future/)
})

test('a slow marathon sets the forecast and leaves the training paces, also once it is corrected', () => {
  const athlete = onboardedAthlete()
  const resultId = athlete.write('resultAdded', { distanceM: 42_195, timeSec: 17_000 })
  expect(figures(athlete)).toEqual([17_000, 315])
  expect(paceOffers(athlete.state)).toEqual([])
  athlete.write('resultCorrected', { resultId, distanceM: 42_195, timeSec: 13_000 })
  expect(figures(athlete)).toEqual([13_000, 286])
  athlete.write('resultCorrected', { resultId, distanceM: 42_195, timeSec: 16_600 })
  expect(figures(athlete)).toEqual([16_600, 315])
  athlete.write('resultRemoved', { resultId })
  expect(figures(athlete)).toEqual([14_387, 315])
})

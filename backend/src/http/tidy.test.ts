import { afterAll, expect, test } from 'vitest'
import { testServer } from '../testing'
import { tidyInstant } from './tidy'

const server = await testServer()
afterAll(() => server.close())

test('onboarding reads any letter case, numbers as text, and null for a field left out', async () => {
  const athlete = await server.register()
  await athlete.ok('POST', '/onboarding', {
    profile: {
      sport: ' Run',
      weeklyHours: '6',
      availability: { Tue: '90', SAT: 180, sun: null },
      timezone: 'Europe/Paris',
      planMode: null,
      cycleTracking: null,
    },
    goal: { type: 'RACE', distance: '10K', raceDate: ' 2027-04-04 ', courseName: '10' },
    recentResult: { distanceM: '5000', timeSec: ' 1500' },
  })
  const { profile, goal, forecast } = await athlete.state()
  expect(profile).toMatchObject({ sport: 'run', weeklyHours: 6, planMode: 'pyramidal', cycleTracking: false })
  expect(profile.availability).toEqual({ tue: 90, sat: 180 })
  expect(goal).toMatchObject({ distance: '10k', raceDate: '2027-04-04', courseName: '10' })
  expect(forecast.predictedSec).toBe(3127)
})

test('a field with a default takes a number as text too', async () => {
  const athlete = await server.register()
  const { connection } = await athlete.ok('POST', '/connections', { name: 'Script', days: '30' })
  expect(connection.expiresAt).toMatch(/^2027-02-03/)
})

test('null still clears a field that can be empty', async () => {
  const athlete = await server.onboard({ profile: { ftpW: 200, deloadEvery: 3 } })
  const profile = await athlete.ok('PATCH', '/profile', { ftpW: null, deloadEvery: null })
  expect(profile).toMatchObject({ ftpW: null, deloadEvery: 3 })
})

test.each([
  ['/checkins/2027-01-04', 'PUT', { feeling: null }, 'feeling'],
  ['/checkins/2027-01-04', 'PUT', { feeling: 'ok', sleepMin: '' }, 'sleepMin'],
  ['/goal/target', 'PUT', { targetTimeSec: '13,500' }, 'targetTimeSec'],
  ['/goal/target', 'PUT', { targetTimeSec: '3.45' }, 'targetTimeSec'],
  ['/profile', 'PATCH', { availability: { tue: 30, Tue: 90 } }, 'availability'],
])('what leaves doubt is refused: %s %s %j', async (path, method, body, field) => {
  const athlete = await server.onboard()
  expect(await athlete.call(method, path, body)).toMatchObject({ status: 400, body: { field } })
})

test.each([
  ['2027-01-04T10:00Z', '2027-01-04T10:00:00Z'],
  [' 2027-01-04 10:00:05.250 +0530', '2027-01-04T10:00:05.250+05:30'],
  ['2027-01-04t10:00:00-08', '2027-01-04T10:00:00-08:00'],
  ['2027-01-04T10:00:00', '2027-01-04T10:00:00'],
])('the instant "%s" is read as %s', (given, clean) => {
  expect(tidyInstant(given)).toBe(clean)
})

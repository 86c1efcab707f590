import { onboardedAthlete } from '@coach/engine/testing'
import { expect, it } from 'vitest'
import { say } from './testing/conversation'

const triathlete = () =>
  onboardedAthlete({
    profile: { sport: 'tri', weeklyHours: 11, ftpW: 240, cssSecPer100m: 110 },
    goal: { distance: 'half_ironman' },
  })

it.each([
  ['what is my FTP', /FTP of 240 W/],
  ['whats my css?', /CSS of 1:50\/100 m/],
  ['what are my zones', /threshold pace.*FTP of 240 W.*CSS of 1:50/s],
  ['what is a brick?', /ride with a run straight after/],
  ['do I need a wetsuit?', /organiser’s guide/],
  ['what pace should I swim', /^In the water, from your CSS of 1:50/],
  ['when is my next test?', /next test is|no test planned/],
  ['I panic in open water', /Never swim alone/],
])('answers a triathlete’s “%s”, and proposes nothing', (message, answer) => {
  expect(say(triathlete(), message)).toMatchObject({
    text: expect.stringMatching(answer),
    proposedChange: null,
  })
})

it('still moves an FTP test that is named', () => {
  const athlete = triathlete()
  const sessionId = athlete.write('sessionAdded', { templateId: 'bike-test-1', date: athlete.today })
  expect(say(athlete, 'move my ftp test to Friday').proposedChange).toMatchObject({ type: 'move', sessionId })
})

it('names the next test once one is planned', () => {
  const athlete = triathlete()
  athlete.write('sessionAdded', { templateId: 'bike-test-1', date: athlete.today })
  expect(say(athlete, 'when is my next test?').text).toMatch(/^Your next test is FTP test.* today/)
})

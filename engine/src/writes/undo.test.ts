import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { recordRun } from '../race/testing'
import { MONDAY, onboardedAthlete } from '../testing'
import { lacksTestResult } from '../workout'

const FIVE_K = { distanceM: 5000, timeSec: 1200 }
const TYPED = { ftpW: 200, cssSecPer100m: 120, thresholdPaceSecPerKm: 300 }
const find = ({ state }, id) => state.sessions.find((session) => session.id === id)
const facts = ({ state: { profile, efforts, sessions, activities, forecast } }) => ({
  profile,
  efforts,
  sessions,
  activities,
  predictedSec: forecast.predictedSec,
})

function takeTest(athlete, result, sessionId = addTest(athlete)) {
  const activityId = athlete.write('sessionDone', { sessionId, durationMin: 45, rpe: 9, test: result })
  return { sessionId, activityId }
}
const addTest = (athlete, templateId = 'bike-test-1') =>
  athlete.write('sessionAdded', { templateId, date: MONDAY })

describe.each(['sessionReopened', 'activityDeleted'])('%s', (undo) => {
  test.each([{ ftpW: 250, cssSecPer100m: 100 }, { run: FIVE_K }, { run: FIVE_K, ftpW: 250 }])(
    'gives back all that the test %j replaced',
    (result) => {
      const athlete = onboardedAthlete({ profile: TYPED })
      const sessionId = addTest(athlete)
      const before = facts(athlete)
      athlete.write(undo, takeTest(athlete, result, sessionId))
      expect(facts(athlete)).toEqual(before)
    },
  )

  test('leaves a threshold that was typed after the test', () => {
    const athlete = onboardedAthlete({ profile: TYPED })
    const taken = takeTest(athlete, { ftpW: 250, run: FIVE_K })
    athlete.write('profileChanged', { ftpW: 260, thresholdPaceSecPerKm: 280 })
    athlete.write(undo, taken)
    expect(athlete.state.profile).toMatchObject({ ftpW: 260, thresholdPaceSecPerKm: 280 })
  })

  test('takes back two tests in the order they were taken', () => {
    const athlete = onboardedAthlete({ profile: TYPED })
    const tests = [250, 270].map((ftpW) => takeTest(athlete, { ftpW }))
    const after = tests.map((taken) => (athlete.write(undo, taken), athlete.state.profile.ftpW))
    expect(after).toEqual([270, 200])
  })
})

test('a test stored by release 0.1.0 is still taken back', () => {
  const athlete = onboardedAthlete({ profile: TYPED })
  const { sessionId } = takeTest(athlete, { ftpW: 250 })
  const sessions = athlete.state.sessions.map(({ thresholdsMeasured, ...session }) => session)
  athlete.state = { ...athlete.state, sessions }
  athlete.write('sessionReopened', { sessionId })
  expect(athlete.state.profile.ftpW).toBe(200)
})

test('removing a result, even a corrected one, gives back the threshold pace that was typed', () => {
  const athlete = onboardedAthlete({ profile: TYPED, recentResult: null })
  const resultId = athlete.write('resultAdded', FIVE_K)
  athlete.write('resultCorrected', { ...FIVE_K, resultId, timeSec: 1260 })
  expect(athlete.state.profile.thresholdPaceSecPerKm).toBe(267)
  athlete.write('resultRemoved', { resultId })
  expect(athlete.state.profile.thresholdPaceSecPerKm).toBe(300)
})

describe('an imported run', () => {
  function withImportedTest() {
    const athlete = onboardedAthlete()
    for (const { id } of athlete.sessionsOn(MONDAY)) athlete.write('sessionSkipped', { sessionId: id })
    const sessionId = addTest(athlete, 'run-test-1')
    recordRun(athlete, 7000, 2700)
    takeTest(athlete, { run: FIVE_K }, sessionId)
    athlete.write('sessionReopened', { sessionId })
    return { athlete, sessionId }
  }

  test('stays when its test is undone, without what was entered for it', () => {
    const { state } = withImportedTest().athlete
    expect(state.activities).toMatchObject([{ distanceM: 7000, rpe: null, matchedSessionId: null }])
    expect(state.forecast.basis.source).toBe('onboarding')
    expect(state.profile.thresholdPaceSecPerKm).toBe(315)
  })

  test('counts once when the session is marked done again', () => {
    const { athlete, sessionId } = withImportedTest()
    athlete.write('sessionDone', { sessionId, durationMin: 45, rpe: 8 })
    expect(athlete.state.activities).toMatchObject([{ distanceM: 7000, rpe: 8, matchedSessionId: sessionId }])
    expect(lacksTestResult(athlete.state, find(athlete, sessionId))).toBe(true)
  })

  test.each([
    [40, 1],
    [20, 2],
  ])("and tomorrow's run, marked done today with %i minutes, make %i", (durationMin, count) => {
    const athlete = onboardedAthlete()
    for (const { id } of athlete.sessionsOn(MONDAY)) athlete.write('sessionSkipped', { sessionId: id })
    const sessionId = athlete.write('sessionAdded', { templateId: 'run-easy-1', date: addDays(MONDAY, 1) })
    recordRun(athlete, 7000, 2500)
    athlete.write('sessionDone', { sessionId, durationMin, rpe: 3 })
    expect(athlete.state.activities).toHaveLength(count)
  })
})

test("undoing a second swap gives the first, and undoing that the coach's session", () => {
  const athlete = onboardedAthlete()
  const sessionId = athlete.sessionsOn(addDays(MONDAY, 6))[0].id
  const planned = find(athlete, sessionId)
  athlete.write('sessionSwapped', { sessionId, templateId: 'run-easy-1' })
  const swapped = find(athlete, sessionId)
  athlete.write('sessionSwapped', { sessionId, templateId: 'run-strides-1' })
  athlete.write('swapUndone', { sessionId })
  expect(find(athlete, sessionId)).toEqual(swapped)
  athlete.write('swapUndone', { sessionId })
  expect(find(athlete, sessionId)).toEqual(planned)
})

test.each([
  ['dayOffTaken', 'dayOffUndone', { date: addDays(MONDAY, 6) }],
  ['travelMarked', 'travelUnmarked', { date: addDays(MONDAY, 6) }],
  ['favouriteAdded', 'favouriteRemoved', { familyId: 'run-easy' }],
  ['sessionAdded', 'sessionDeleted', { templateId: 'bike-long-brick-1', date: MONDAY }],
  ['episodeStarted', 'episodeRemoved', { kind: 'sick' }],
  ['resultAdded', 'resultRemoved', FIVE_K],
])('%s is undone by %s', (type, undo, payload) => {
  const athlete = onboardedAthlete({ profile: TYPED })
  const before = facts(athlete)
  const id = athlete.write(type, payload)
  expect(facts(athlete)).not.toEqual(before)
  athlete.write(undo, { ...payload, sessionId: id, episodeId: id, resultId: id })
  expect(facts(athlete)).toEqual(before)
})

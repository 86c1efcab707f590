import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { Refusal } from '../records'
import { MONDAY, onboardedAthlete, TestAthlete } from '../testing'
import { upgradeState } from '../upgrade'

const day = (offset) => addDays(MONDAY, offset)
const madeAt = (minute, on = MONDAY) => ({ at: `${on}T09:${10 + minute}:00.000Z`, day: on })
const find = ({ state }, id) => state.sessions.find((session) => session.id === id)

/** Writes made on Monday arrive on Tuesday. */
function synced(athlete, writes) {
  const server = Object.assign(new TestAthlete(), athlete)
  server.goTo(day(1))
  for (const [minute, type, payload] of writes) server.write(type, payload, madeAt(minute))
  return server
}

function onSession(athlete, sessionId) {
  const { date, templateId, durationMin } = find(athlete, sessionId)
  return { sessionId, seen: { date, templateId, durationMin } }
}

test("two devices' writes to one record end the same in any order of arrival", () => {
  const athlete = onboardedAthlete({ profile: { sport: 'tri' }, goal: { distance: 'half_ironman' } })
  const added = athlete.write('sessionAdded', { templateId: 'run-easy-1', date: day(2) })
  const ride = athlete.write('sessionAdded', { templateId: 'bike-long-brick-1', date: day(5) })
  const coachs = athlete.sessionsOn(day(3))[0].id
  const ids = [added, coachs, ride, `${ride}-run`]
  const on = (...among) => fc.constantFrom(...among.map((id) => onSession(athlete, id)))
  const date = fc.integer({ min: 1, max: 12 }).map(day)
  const write = (type, target, fields = {}) =>
    fc.tuple(target, fc.record(fields)).map(([one, two]) => [type, { ...one, ...two }])
  const nothing = fc.constant({})
  const anyWrite = fc.oneof(
    { weight: 4, arbitrary: write('sessionMoved', on(...ids), { date }) },
    write('sessionSwapped', on(added, coachs), {
      templateId: fc.constantFrom('run-easy-1', 'run-strides-1'),
    }),
    write('sessionDeleted', on(added)),
    write('targetChanged', nothing, { targetTimeSec: fc.integer({ min: 18_000, max: 25_000 }) }),
    write('raceEdited', nothing, { courseElevationM: fc.nat(900) }),
    write('checkedIn', fc.constant({ date: MONDAY }), { feeling: fc.constantFrom('ok', 'tired') }),
    write('travelMarked', nothing, { date }),
    write('travelUnmarked', nothing, { date }),
  )
  const outcome = (writes) => {
    const server = synced(athlete, writes)
    const { goal, checkins, travelDays } = server.state
    const isDeleted = writes.some(([, type]) => type === 'sessionDeleted')
    // A session that comes back is as its last writer saw it, so only its being there is compared.
    const sessions = ids.slice(0, 3).map((id) => find(server, id))
    const shown = sessions.map(
      (each) => each && [each.origin, (isDeleted && each.id === added) || [each.date, each.prescribed]],
    )
    return { shown, goal: [goal.targetTimeSec, goal.courseElevationM], checkins, travelDays }
  }
  const orders = fc
    .array(anyWrite, { minLength: 2, maxLength: 5 })
    .map((writes) => writes.map((each, minute) => [minute, ...each]))
    .chain((writes) =>
      fc.tuple(fc.constant(writes), fc.shuffledSubarray(writes, { minLength: writes.length })),
    )
  fc.assert(
    fc.property(orders, ([made, arrived]) => {
      expect(outcome(arrived)).toEqual(outcome(made))
    }),
    { seed: 7, numRuns: 300 },
  )
})

test('a session that the athlete added keeps its stamps when it moves', () => {
  const athlete = onboardedAthlete()
  const sessionId = athlete.write('sessionAdded', { templateId: 'run-easy-1', date: day(2) })
  const server = synced(athlete, [
    [2, 'sessionMoved', { sessionId, date: day(4) }],
    [1, 'sessionMoved', { sessionId, date: day(3) }],
  ])
  expect(find(server, sessionId).date).toBe(day(4))
})

test('stamps stored by release 0.1.0 still count', () => {
  const athlete = onboardedAthlete()
  const sessionId = athlete.write('sessionAdded', { templateId: 'run-easy-1', date: day(30) })
  const episodeId = athlete.write('episodeStarted', { kind: 'sick' })
  athlete.write('episodeEnded', { episodeId, availableMinutes: 20 })
  const stamps = {
    [`session:date:${sessionId}:${day(2)}`]: madeAt(3).at,
    [`session:date:${sessionId}:${day(3)}`]: madeAt(1).at,
    [`episode:${MONDAY}:${episodeId}`]: madeAt(3).at,
  }
  athlete.state = upgradeState({ ...athlete.state, stamps })
  const server = synced(athlete, [
    [2, 'sessionMoved', { sessionId, date: day(31) }],
    [2, 'episodeEnded', { episodeId, availableMinutes: 10 }],
  ])
  expect(find(server, sessionId).date).toBe(day(30))
  expect(server.state.episodes[0].availableMinutes).toBe(20)
})

test('a stamp stays for as long as its record, and then goes', () => {
  const athlete = onboardedAthlete()
  const added = athlete.write('sessionAdded', { templateId: 'run-easy-1', date: day(2) })
  const resultId = athlete.write('resultAdded', { distanceM: 5000, timeSec: 1400 })
  athlete.write('resultRemoved', { resultId })
  const coachs = athlete.sessionsOn(day(3))[0].id
  for (const sessionId of [added, coachs]) athlete.write('sessionMoved', { sessionId, date: day(50) })
  athlete.goTo(day(70))
  expect(Object.keys(athlete.state.stamps).filter((key) => key.startsWith('session'))).toHaveLength(2)
  athlete.goTo(day(120))
  expect(Object.keys(athlete.state.stamps)).toEqual(['goal'])
})

test('a completion is kept even if another device removed the session afterwards', () => {
  const athlete = onboardedAthlete()
  const added = onSession(athlete, athlete.write('sessionAdded', { templateId: 'run-easy-1', date: MONDAY }))
  const server = synced(athlete, [
    [2, 'sessionDeleted', added],
    [1, 'sessionDone', { ...added, durationMin: 30, rpe: 3 }],
  ])
  expect(server.state.activities).toMatchObject([{ durationSec: 1800, matchedSessionId: added.sessionId }])
})

test('a ride stays a ride when another device has swapped it for a run', () => {
  const athlete = onboardedAthlete()
  const ride = onSession(
    athlete,
    athlete.write('sessionAdded', { templateId: 'bike-endurance-1', date: MONDAY }),
  )
  const server = synced(athlete, [
    [1, 'sessionSwapped', { ...ride, templateId: 'run-easy-1' }],
    [2, 'sessionDone', { ...ride, durationMin: 60, rpe: 3, distanceM: 19_000 }],
  ])
  expect(server.state.activities).toMatchObject([{ sport: 'bike' }])
  expect(server.state.forecast.predictedSec).toBe(athlete.state.forecast.predictedSec)
  server.write('sessionReopened', ride, madeAt(3))
  expect(find(server, ride.sessionId)).toMatchObject({ sport: 'run', templateId: 'run-easy-1' })
})

test('a race is kept as an activity when another device has replaced the goal', () => {
  const athlete = onboardedAthlete({ goal: { distance: '10k', raceDate: MONDAY } })
  const race = onSession(athlete, athlete.sessionsOn(MONDAY)[0].id)
  athlete.write('goalStarted', { type: 'offseason' })
  const run = { distanceM: 10_000, timeSec: 2990 }
  const done = { ...race, durationMin: 50, rpe: 9 }
  const server = synced(athlete, [
    [2, 'sessionDone', { ...done, test: { run } }],
    [1, 'sessionDone', { ...done, test: { run: { ...run, timeSec: 3000 } } }],
  ])
  expect(server.state.activities).toMatchObject([{ sport: 'run', durationSec: 2990, date: MONDAY }])
  expect(server.state.forecast.basis).toMatchObject({ ...run, source: 'entered' })
})

test('an older completion does not bring back a deleted activity', () => {
  const athlete = onboardedAthlete()
  const done = { sessionId: athlete.sessionsOn(MONDAY)[0].id, durationMin: 30, rpe: 3 }
  const activityId = athlete.write('sessionDone', done)
  const server = synced(athlete, [
    [2, 'activityDeleted', { activityId }],
    [1, 'sessionDone', done],
  ])
  expect(server.state.activities).toEqual([])
})

test('an older test does not replace an FTP typed since', () => {
  const athlete = onboardedAthlete()
  const sessionId = athlete.write('sessionAdded', { templateId: 'bike-test-1', date: MONDAY })
  const server = synced(athlete, [
    [2, 'profileChanged', { ftpW: 260 }],
    [1, 'sessionDone', { sessionId, durationMin: 45, rpe: 9, test: { ftpW: 250 } }],
  ])
  expect(server.state.profile.ftpW).toBe(260)
})

test.each([
  ['raceEdited', { raceDate: day(200) }],
  ['targetChanged', { targetTimeSec: 14_000 }],
])('%s for the goal before never lands on a new goal', (type, payload) => {
  const athlete = onboardedAthlete()
  const started = [2, 'goalStarted', { type: 'race', distance: '10k', raceDate: day(60) }]
  const { goal } = synced(athlete, [started, [1, type, payload]]).state
  expect(goal).toMatchObject({ raceDate: day(60), targetTimeSec: null })
  const later = [3, type, { ...payload, goalId: athlete.state.goal.id }]
  expect(() => synced(athlete, [started, later])).toThrow(Refusal)
})

test("a later target for the goal before does not outrank the new goal's", () => {
  const { goal } = synced(onboardedAthlete(), [
    [3, 'targetChanged', { targetTimeSec: 14_000 }],
    [1, 'goalStarted', { type: 'race', distance: '10k', raceDate: day(60) }],
    [2, 'targetChanged', { targetTimeSec: 3000 }],
  ]).state
  expect(goal.targetTimeSec).toBe(3000)
})

test.each(['episodeCleared', 'episodeEnded', 'episodeRemoved'])(
  'an older %s does not override a red flag reported since',
  (type) => {
    const athlete = onboardedAthlete()
    const episodeId = athlete.write('episodeStarted', { kind: 'injured', symptoms: ['limping'] })
    const server = synced(athlete, [
      [2, 'episodeStarted', { kind: 'sick', symptoms: ['chest pain'] }],
      [1, type, { episodeId }],
    ])
    expect(server.state.episodes).toMatchObject([{ end: null, clearedOn: null }])
  },
)

test('the last end of a long injury wins', () => {
  const athlete = onboardedAthlete()
  const episodeId = athlete.write('episodeStarted', { kind: 'injured', start: day(-90) })
  const server = synced(athlete, [
    [2, 'episodeEnded', { episodeId, availableMinutes: 20 }],
    [1, 'episodeEnded', { episodeId, availableMinutes: 10 }],
  ])
  expect(server.state.episodes[0].availableMinutes).toBe(20)
})

import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'
import { undoProblem } from '.'

const club = { weekday: 'wed', sport: 'run', durationMin: 60, isHard: true, name: 'Club' }
const day = (offset) => addDays(MONDAY, offset)
const records = ({ state: { stamps, undoable, forecast, ...rest } }) => rest
const sessionOn = (athlete, offset) => athlete.sessionsOn(day(offset))[0].id

describe('Undo gives back the state before', () => {
  test.each([
    ['sessionMoved', (athlete) => ({ sessionId: sessionOn(athlete, 13), date: day(12) })],
    ['sessionSwapped', (athlete) => ({ sessionId: sessionOn(athlete, 6), templateId: 'run-easy-1' })],
    ['sessionSkipped', (athlete) => ({ sessionId: sessionOn(athlete, 6) })],
    ['sessionAdded', () => ({ templateId: 'bike-long-brick-1', date: day(5) })],
    ['dayOffTaken', () => ({ date: day(6) })],
    ['travelMarked', () => ({ date: day(6) })],
    ['profileChanged', () => ({ weeklyHours: 4, availability: { wed: 90, sat: 150 } })],
    ['raceEdited', () => ({ raceDate: day(60) })],
    ['tuneUpAdded', () => ({ date: day(12), distance: '10k' })],
  ])('%s', (type, payloadFor) => {
    const athlete = onboardedAthlete()
    athlete.train(2)
    const before = records(athlete)
    const changeId = athlete.write(type, payloadFor(athlete))
    expect(records(athlete)).not.toEqual(before)
    athlete.state = JSON.parse(JSON.stringify(athlete.state))
    athlete.write('changeUndone', { changeId })
    expect(records(athlete)).toEqual(before)
  })

  test('the removal of a brick, both halves', () => {
    const athlete = onboardedAthlete()
    const sessionId = athlete.write('sessionAdded', { templateId: 'bike-long-brick-1', date: day(5) })
    const before = records(athlete)
    athlete.write('changeUndone', { changeId: athlete.write('sessionDeleted', { sessionId }) })
    expect(records(athlete)).toEqual(before)
  })

  test('a move from a day that is no training day', () => {
    const athlete = onboardedAthlete({ profile: { availability: { tue: 90, thu: 90, sun: 180 } } })
    const sessionId = athlete.write('sessionAdded', { templateId: 'run-easy-1', date: day(2) })
    const before = records(athlete)
    athlete.write('changeUndone', { changeId: athlete.write('sessionMoved', { sessionId, date: day(3) }) })
    expect(records(athlete)).toEqual(before)
  })

  test('several changes, the last first', () => {
    const athlete = onboardedAthlete()
    const before = records(athlete)
    const changes = [5, 8].map((weeklyHours) => athlete.write('profileChanged', { weeklyHours }))
    expect(undoProblem(athlete.state, changes[0])).toMatch(/changed again/)
    for (const changeId of changes.reverse()) athlete.write('changeUndone', { changeId })
    expect(records(athlete)).toEqual(before)
  })
})

test('a setting is taken back after some training, which stays', () => {
  const athlete = onboardedAthlete()
  const changeId = athlete.write('profileChanged', { weeklyHours: 4 })
  athlete.train(3)
  const done = athlete.state.sessions.filter(({ status }) => status === 'done')
  athlete.write('changeUndone', { changeId })
  expect(athlete.state.profile.weeklyHours).toBe(6)
  expect(athlete.state.weeks[0].normalMinutes).toBe(360)
  expect(athlete.state.sessions).toEqual(expect.arrayContaining(done))
})

test('Undo is refused a second time, and once the session has been done', () => {
  const athlete = onboardedAthlete()
  const sessionId = sessionOn(athlete, 6)
  const first = athlete.write('sessionMoved', { sessionId, date: day(5) })
  athlete.write('changeUndone', { changeId: first })
  expect(() => athlete.write('changeUndone', { changeId: first })).toThrow(/each once/)
  const changeId = athlete.write('sessionMoved', { sessionId, date: MONDAY })
  athlete.write('sessionDone', { sessionId, durationMin: 100, rpe: 4 })
  expect(() => athlete.write('changeUndone', { changeId })).toThrow(/changed again/)
})

test('what can be undone holds nothing of the cycle, and is forgotten after a week', () => {
  const athlete = onboardedAthlete({ profile: { cycleTracking: true, lastPeriodStart: '2026-12-23' } })
  athlete.write('profileChanged', { weeklyHours: 5 })
  athlete.write('profileChanged', { cycleLength: 31 })
  athlete.write('profileChanged', { cycleTracking: false })
  expect(JSON.stringify(athlete.state.undoable)).not.toContain('cycleLength')
  expect(JSON.stringify(athlete.state)).not.toContain('2026-12-23')
  athlete.goTo(day(8))
  expect(athlete.state.undoable).toEqual([])
})

describe('an older change stays where a later one depends on it', () => {
  test.each([
    [
      'a weekly session on a new day',
      ['profileChanged', { availability: { wed: 90, sun: 180 } }],
      ['profileChanged', { fixedSessions: [club] }],
    ],
    [
      'a threshold under a new maximum',
      ['profileChanged', { maxHr: 195 }],
      ['profileChanged', { thresholdHr: 175 }],
    ],
    [
      'a tune-up before a later race',
      ['raceEdited', { raceDate: day(160) }],
      ['tuneUpAdded', { date: day(146), distance: '10k' }],
    ],
  ])('%s', (_name, first, second) => {
    const athlete = onboardedAthlete({ profile: { availability: { tue: 90, sun: 180 }, maxHr: 170 } })
    const [changeId, laterId] = [athlete.write(...first), athlete.write(...second)]
    expect(() => athlete.write('changeUndone', { changeId })).toThrow(/later change depends/)
    athlete.write('changeUndone', { changeId: laterId })
    expect(undoProblem(athlete.state, changeId)).toBeNull()
  })

  test('a tune-up in place of a removed one', () => {
    const athlete = onboardedAthlete()
    const sessionId = athlete.write('tuneUpAdded', { date: day(40), distance: '10k' })
    const changeId = athlete.write('tuneUpRemoved', { sessionId })
    athlete.write('tuneUpAdded', { date: day(40), distance: '5k' })
    expect(undoProblem(athlete.state, changeId)).toMatch(/later change depends/)
  })
})

test("a marathon's target never comes back on the 5K that followed it", () => {
  const athlete = onboardedAthlete({ goal: { targetTimeSec: 14_400 } })
  const changeId = athlete.write('targetChanged', { targetTimeSec: null })
  athlete.write('goalStarted', { type: 'race', distance: '5k', raceDate: day(60) })
  expect(() => athlete.write('changeUndone', { changeId })).toThrow(/changed again/)
})

test('a target is taken back although its verdict has changed since', () => {
  const athlete = onboardedAthlete({ goal: { targetTimeSec: 18_000 } })
  const changeId = athlete.write('targetChanged', { targetTimeSec: 12_600 })
  const { verdict } = athlete.state.goal
  athlete.write('resultAdded', { distanceM: 5000, timeSec: 1140 })
  expect(athlete.state.goal.verdict).not.toBe(verdict)
  athlete.write('changeUndone', { changeId })
  expect(athlete.state.goal).toMatchObject({ targetTimeSec: 18_000, verdict: 'comfortable' })
})

test("Undo takes back the coach's warning about the change, and brings no other", () => {
  const athlete = onboardedAthlete({ goal: { distance: '10k', targetTimeSec: 3400 } })
  const before = records(athlete)
  const changeId = athlete.write('raceEdited', { courseElevationM: 1500 })
  expect(athlete.state.messages.at(-1).text).toMatch(/out of reach/)
  athlete.write('changeUndone', { changeId })
  expect(records(athlete)).toEqual(before)
})

test('a change that is taken back after a Monday also leaves the week planned since', () => {
  const athlete = onboardedAthlete()
  athlete.train(6)
  const changeId = athlete.write('profileChanged', { fixedSessions: [club] })
  const tuneUp = athlete.write('tuneUpAdded', { date: day(19), distance: '10k' })
  athlete.train(1)
  for (const id of [tuneUp, changeId]) {
    athlete.write('changeUndone', { changeId: id })
    const { sessions } = athlete.state
    athlete.write('weekRecalculated', {})
    expect(athlete.state.sessions).toEqual(sessions)
  }
})

test('a session comes back at the paces set since', () => {
  const athlete = onboardedAthlete()
  const sessionId = athlete.write('sessionAdded', { templateId: 'run-easy-1', date: day(5) })
  const metres = () => athlete.state.sessions.find(({ id }) => id === sessionId).distanceM
  const before = metres()
  const changeId = athlete.write('sessionDeleted', { sessionId })
  athlete.write('resultAdded', { distanceM: 5000, timeSec: 1200 })
  athlete.write('changeUndone', { changeId })
  expect(metres()).toBeGreaterThan(1.2 * before)
})

import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { weekWarnings } from '../planning'
import { MONDAY, onboardedAthlete } from '../testing'

const find = ({ state }, id) => state.sessions.find((session) => session.id === id)
const seenAs = ({ date, templateId, durationMin }) => ({ date, templateId, durationMin })
const firstOn = (athlete, offset) => athlete.sessionsOn(addDays(MONDAY, offset))[0]
const longRun = ({ state }) => state.sessions.find(({ templateId }) => templateId === 'run-long-1')

describe('onboarding', () => {
  test.each([
    [{ goal: { raceDate: '2027-01-03' } }, /race date is in the past/],
    [{ profile: { availability: { mon: 0 } } }, /at least one available day/],
    [{ profile: { weeklyHours: 25 } }, /Weekly hours .* 3 to 20/],
    [{ recentResult: { distanceM: 5000, timeSec: 300 } }, /world/],
    [{ goal: { distance: 'olympic' } }, /running distance/],
    [{ profile: { cycleTracking: true } }, /last period/],
  ])('refuses %j and names the cause', (options, message) => {
    expect(() => onboardedAthlete(options)).toThrow(message)
  })
})

describe('completing a session', () => {
  test('records one activity with an analysis, and freezes the steps', () => {
    const athlete = onboardedAthlete()
    const { id } = firstOn(athlete, 0)
    athlete.write('sessionDone', { sessionId: id, durationMin: 40, rpe: 4 })
    athlete.write('sessionDone', { sessionId: id, durationMin: 45, rpe: 5 })
    expect(athlete.state.activities).toMatchObject([
      { durationSec: 2700, rpe: 5, matchedSessionId: id, date: MONDAY },
    ])
    expect(athlete.state.analyses).toHaveLength(1)

    const done = find(athlete, id)
    athlete.write('profileChanged', { thresholdPaceSecPerKm: 250, weeklyHours: 4 })
    expect(done.steps.length).toBeGreaterThan(0)
    expect(find(athlete, id)).toEqual(done)
  })

  test('refuses an effort of 11', () => {
    const athlete = onboardedAthlete()
    const done = { sessionId: firstOn(athlete, 0).id, durationMin: 40, rpe: 11 }
    expect(() => athlete.write('sessionDone', done)).toThrow(/RPE.*1 to 10/)
  })

  test('can be undone', () => {
    const athlete = onboardedAthlete()
    const before = firstOn(athlete, 0)
    athlete.write('sessionDone', { sessionId: before.id, durationMin: 40, rpe: 4 })
    athlete.write('sessionReopened', { sessionId: before.id })
    expect(find(athlete, before.id)).toEqual(before)
    expect(athlete.state.activities).toEqual([])
  })

  test('lands after a recalculation dropped the session', () => {
    const athlete = onboardedAthlete()
    const session = firstOn(athlete, 0)
    athlete.write('profileChanged', { availability: { sat: 200, sun: 200 } })
    expect(find(athlete, session.id)).toBeUndefined()
    athlete.write('sessionDone', { sessionId: session.id, seen: seenAs(session), durationMin: 50, rpe: 4 })
    expect(athlete.state.activities).toMatchObject([
      { date: MONDAY, sport: session.sport, durationSec: 3000 },
    ])
  })

  test('loses to a later skip that arrived first', () => {
    const athlete = onboardedAthlete()
    const { id } = firstOn(athlete, 0)
    athlete.write('sessionSkipped', { sessionId: id })
    athlete.write(
      'sessionDone',
      { sessionId: id, durationMin: 40, rpe: 4 },
      { at: `${MONDAY}T07:00:00.000Z` },
    )
    expect(find(athlete, id).status).toBe('skipped')
  })

  test('gives back the old threshold when a test is undone', () => {
    const athlete = onboardedAthlete({ profile: { ftpW: 200, equipment: ['bike'] } })
    const sessionId = athlete.write('sessionAdded', { templateId: 'bike-test-1', date: MONDAY })
    for (const ftpW of [250, 240])
      athlete.write('sessionDone', { sessionId, durationMin: 45, rpe: 9, test: { ftpW } })
    expect(athlete.state.profile.ftpW).toBe(240)
    athlete.write('sessionReopened', { sessionId })
    expect(athlete.state.profile.ftpW).toBe(200)
  })

  test('takes thresholds from a test', () => {
    const athlete = onboardedAthlete({ recentResult: null })
    const sessionId = athlete.write('sessionAdded', { templateId: 'run-test-1', date: MONDAY })
    const result = { run: { distanceM: 5000, timeSec: 1500 } }
    athlete.write('sessionDone', { sessionId, durationMin: 45, rpe: 9, test: result })
    expect(athlete.state.profile.thresholdPaceSecPerKm).toBe(315)
    expect(athlete.state.forecast.isProvisional).toBe(false)
  })
})

describe("the athlete's own choices", () => {
  test('survive a recalculation and the turn of the week', () => {
    const athlete = onboardedAthlete()
    const moved = longRun(athlete)
    const swapped = firstOn(athlete, 8)
    athlete.write('sessionMoved', { sessionId: moved.id, date: addDays(MONDAY, 5) })
    athlete.write('sessionSwapped', { sessionId: swapped.id, templateId: 'run-easy-1', durationMin: 30 })
    const added = athlete.write('sessionAdded', {
      templateId: 'mobility-post-run-1',
      date: addDays(MONDAY, 9),
    })
    athlete.write('weekRecalculated', {})
    expect(
      athlete.state.sessions.filter(
        ({ weekId, templateId }) => weekId === moved.weekId && templateId === 'run-long-1',
      ),
    ).toMatchObject([{ date: addDays(MONDAY, 5) }])
    athlete.train(7)
    expect(find(athlete, swapped.id)).toMatchObject({ templateId: 'run-easy-1', durationMin: 30 })
    expect(find(athlete, added).date).toBe(addDays(MONDAY, 9))
  })

  test("that overfill a day take the place of the coach's sessions there", () => {
    const athlete = onboardedAthlete()
    const date = addDays(MONDAY, 8)
    for (let count = 0; count < 3; count++) athlete.write('sessionAdded', { templateId: 'run-easy-1', date })
    athlete.train(7)
    expect(athlete.sessionsOn(date).map(({ origin }) => origin)).toEqual(['athlete', 'athlete', 'athlete'])
  })

  test('a swap can be undone', () => {
    const athlete = onboardedAthlete()
    const before = longRun(athlete)
    athlete.write('sessionSwapped', { sessionId: before.id, templateId: 'run-easy-1' })
    athlete.write('swapUndone', { sessionId: before.id })
    expect(find(athlete, before.id)).toEqual(before)
  })

  test('a move into the past, onto a day off or onto a day with no time is refused', () => {
    const athlete = onboardedAthlete({ profile: { availability: { tue: 90, thu: 90, sat: 90, sun: 120 } } })
    const move = (offset) => () =>
      athlete.write('sessionMoved', { sessionId: longRun(athlete).id, date: addDays(MONDAY, offset) })
    athlete.write('dayOffTaken', { date: addDays(MONDAY, 3) })
    expect(move(-1)).toThrow(/in the past/)
    expect(move(3)).toThrow(/day off/)
    expect(move(2)).toThrow(/Wednesday is not one of your available days/)
  })

  test("Friday's move still counts when it syncs on Monday", () => {
    const athlete = onboardedAthlete()
    const { id } = longRun(athlete)
    const [friday, saturday] = [addDays(MONDAY, 4), addDays(MONDAY, 5)]
    athlete.goTo(addDays(MONDAY, 7))
    athlete.write(
      'sessionMoved',
      { sessionId: id, date: saturday },
      { day: friday, at: `${friday}T10:00:00.000Z` },
    )
    expect(find(athlete, id).date).toBe(saturday)
  })

  test("a brick's ride and run move together", () => {
    const athlete = onboardedAthlete({ profile: { sport: 'tri' }, goal: { distance: 'half_ironman' } })
    const sessionId = athlete.write('sessionAdded', { templateId: 'bike-long-brick-1', date: MONDAY })
    athlete.write('sessionMoved', { sessionId, date: addDays(MONDAY, 2) })
    const brick = athlete.state.sessions.filter(({ brickId }) => brickId === sessionId)
    expect(brick.map(({ sport, date }) => [sport, date])).toEqual([
      ['bike', addDays(MONDAY, 2)],
      ['run', addDays(MONDAY, 2)],
    ])
  })

  test('an add that breaks a limit is named, and still allowed', () => {
    const athlete = onboardedAthlete()
    athlete.write('sessionAdded', { templateId: 'run-express-1', date: addDays(longRun(athlete).date, -1) })
    expect(weekWarnings(athlete.state, MONDAY).join()).toMatch(/hard run sits beside the long run/)
  })

  test('a day off is never refilled, and no other day gains', () => {
    const athlete = onboardedAthlete()
    const { date } = longRun(athlete)
    const others = () => athlete.state.sessions.filter((session) => session.date < date)
    const before = others()
    athlete.write('dayOffTaken', { date })
    athlete.write('weekRecalculated', {})
    expect(new Set(athlete.sessionsOn(date).map(({ status }) => status))).toEqual(new Set(['removed']))
    expect(others()).toEqual(before)
  })
})

describe('settings from two devices', () => {
  test('the last write wins for each field', () => {
    const athlete = onboardedAthlete()
    athlete.write('profileChanged', { weeklyHours: 5 })
    athlete.write('profileChanged', { weeklyHours: 9, units: 'imperial' }, { at: `${MONDAY}T07:00:00.000Z` })
    expect(athlete.state.profile).toMatchObject({ weeklyHours: 5, units: 'imperial' })
  })
})

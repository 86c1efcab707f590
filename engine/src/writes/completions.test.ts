import { describe, expect, it } from 'vitest'
import { checkinOn, currentEpisode, needsClearance } from '../athlete'
import { seenOf } from '../records'
import { EVERY_DAY, MONDAY, onboardedAthlete } from '../testing'
import { sessionSteps } from '../workout'
import { nameOfChange } from './changeNames'
import { athleteWith, day, orders, recording } from './testing'

const madeAt = (minute) => ({ at: `${day(1)}T12:${10 + minute}:00.000Z`, day: day(1) })

describe('a done session is the one that the athlete saw', () => {
  /** A tempo run on the phone, reduced by a check-in, while the server has put another workout in its place. */
  function diverged(change) {
    const { athlete, ids, session } = athleteWith([['run-tempo-3', 6, 50]])
    athlete.write('checkedIn', { date: day(6), feeling: 'tired' })
    const [sessionId] = ids
    const shown = session(sessionId)
    const steps = sessionSteps(athlete.state, shown)
    athlete.state.sessions = athlete.state.sessions.map((each) =>
      each === shown ? { ...each, ...change } : each,
    )
    athlete.goTo(day(7))
    const done = () => session(sessionId)
    const complete = (seen) =>
      athlete.write(
        'sessionDone',
        { sessionId, seen, durationMin: shown.durationMin, rpe: 7 },
        { day: day(6) },
      )
    return { athlete, shown, steps, done, complete }
  }
  const replaced = { isPinned: false, prescribed: { templateId: 'run-track-1', durationMin: 40 } }

  it('with its name, minutes and steps', () => {
    const { athlete, shown, steps, done, complete } = diverged(replaced)
    expect(done().templateId).toBe('run-track-1')
    complete(seenOf(shown))
    const { templateId, name, durationMin, intensityScale, prescribed } = shown
    expect(done()).toMatchObject({
      templateId,
      name,
      durationMin,
      intensityScale,
      prescribed,
      steps,
      status: 'done',
    })
    expect(athlete.state.analyses).toMatchObject([
      { text: expect.stringContaining(name), worked: expect.stringMatching(/^You did the planned time at/) },
    ])
  })

  it('also where the write names only its template and minutes', () => {
    const { shown, done, complete } = diverged(replaced)
    const { date, templateId, durationMin } = shown
    complete({ date, templateId, durationMin })
    expect(done()).toMatchObject({ templateId, durationMin, status: 'done' })
  })

  it('and is kept as an activity where its template is gone too', () => {
    const { athlete } = athleteWith([])
    const seen = { date: day(1), templateId: 'gone', durationMin: 40, sport: 'swim' as const }
    athlete.write('sessionDone', { sessionId: 'gone', seen, durationMin: 40, rpe: 5 })
    expect(athlete.state.activities).toMatchObject([{ sport: 'swim', date: day(1), matchedSessionId: null }])
  })
})

describe('a second device that was offline', () => {
  function twoDevices() {
    const made = athleteWith([['run-easy-1', 1, 45]])
    const [sessionId] = made.ids
    const on = (status) => ({ sessionId, seen: { ...seenOf(made.session(sessionId)), status } })
    return { ...made, sessionId, on }
  }

  it('cannot skip a session that is done, and is told so', () => {
    const { athlete, sessionId, on, doneWith } = twoDevices()
    athlete.write('sessionDone', { sessionId, durationMin: 45, rpe: 4 }, madeAt(1))
    athlete.write('sessionSkipped', on('planned'), madeAt(0))
    expect(() => athlete.write('sessionSkipped', on('planned'), madeAt(2))).toThrow(/workout is on record/)
    athlete.write('sessionReopened', on('skipped'), madeAt(3))
    expect(doneWith(sessionId)).toEqual([45])
  })

  it.each([
    [['sessionSkipped'], 'skipped'],
    [['sessionSkipped', 'sessionReopened'], 'done'],
  ])('keeps its workout after a later %o', (types, status) => {
    const { athlete, sessionId, on, session } = twoDevices()
    types.forEach((type, index) => athlete.write(type, { sessionId }, madeAt(2 + index)))
    athlete.write('sessionDone', { ...on('planned'), durationMin: 45, rpe: 4 }, madeAt(1))
    expect([session(sessionId).status, athlete.state.activities]).toMatchObject([
      status,
      [{ durationSec: 2700 }],
    ])
  })

  it('keeps its ride beside the run that finished the session since', () => {
    const { athlete, sessionId, doneWith } = twoDevices()
    athlete.write('activitiesImported', { activities: [recording(1, '06:00', 44)] })
    const seen = { date: day(1), templateId: 'bike-endurance-1', durationMin: 60 }
    athlete.write('sessionDone', { sessionId, seen, durationMin: 60, rpe: 4 }, madeAt(1))
    expect([doneWith(sessionId), athlete.state.activities.map(({ sport }) => sport)]).toEqual([
      [44],
      ['run', 'bike'],
    ])
  })

  it('keeps the distance that the first one typed', () => {
    const { athlete, sessionId } = twoDevices()
    athlete.write('sessionDone', { sessionId, durationMin: 45, rpe: 4, distanceM: 7000 }, madeAt(1))
    athlete.write('sessionDone', { sessionId, durationMin: 45, rpe: 3 }, madeAt(2))
    expect(athlete.state.activities).toMatchObject([{ rpe: 3, distanceM: 7000 }])
  })

  it('keeps HRV and sleep through a plain check-in, in any order of arrival, until one is cleared', () => {
    const writes = [
      { feeling: 'ok', hrvMs: 60, sleepMin: 450 },
      { feeling: 'ok', cleared: ['hrvMs'] },
      { feeling: 'great', hrvMs: null, sleepMin: null },
    ]
    for (const order of orders(writes)) {
      const { athlete } = twoDevices()
      for (const each of order)
        athlete.write('checkedIn', { date: day(1), ...each }, madeAt(writes.indexOf(each)))
      expect(checkinOn(athlete.state, day(1))).toMatchObject({ feeling: 'great', hrvMs: null, sleepMin: 450 })
    }
  })

  it('cannot replace the plan with its own setup', () => {
    const profile = { sport: 'run', weeklyHours: 3, availability: EVERY_DAY, timezone: 'UTC' } as const
    const setup = { profile, goal: { type: 'offseason', distance: '5k' } } as const
    expect(() => onboardedAthlete().write('onboarded', setup)).toThrow(/already set up/)
  })
})

it.each([
  [
    'sessionMoved',
    { date: day(3), seen: { name: 'Tempo run', date: day(1) } },
    'moving a session (Tempo run, Tue 5 Jan)',
  ],
  ['activityLogged', { sport: 'bike', date: day(1) }, 'logging a workout (Ride, Tue 5 Jan)'],
  ['dayOffTaken', { date: day(2) }, 'your day off (Wed 6 Jan)'],
  ['targetChanged', { targetTimeSec: 1 }, 'a change to your target time'],
])('a refused %s is named', (type, payload, name) => expect(nameOfChange({ type, payload })).toBe(name))

it('the advice to see a doctor outlasts a later, milder report', () => {
  const athlete = onboardedAthlete()
  const episodeId = athlete.write('episodeStarted', { kind: 'sick', symptoms: ['chest pain'] })
  athlete.write('episodeEnded', { episodeId })
  athlete.write('episodeStarted', { kind: 'sick', symptoms: ['cough'] })
  expect(athlete.state.episodes).toMatchObject([{ symptoms: ['chest pain', 'cough'], end: null }])
  expect(needsClearance(currentEpisode(athlete.state))).toBe(true)
  athlete.write('episodeCleared', { episodeId })
  expect(currentEpisode(athlete.state)).toMatchObject({ clearedOn: MONDAY, returnStep: 0 })
})

it('switching cycle tracking off removes the cycle', () => {
  const athlete = onboardedAthlete({
    profile: { cycleTracking: true, lastPeriodStart: day(-3), cycleLength: 30 },
  })
  athlete.write('profileChanged', { cycleTracking: false })
  expect(athlete.state.profile).toMatchObject({ lastPeriodStart: null, cycleLength: null })
})

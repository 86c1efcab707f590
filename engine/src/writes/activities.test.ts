import { describe, expect, it } from 'vitest'
import { doneMinutes } from '../planning'
import { athleteWith, day, orders, recording } from './testing'

/** An athlete with an easy run on Tuesday and one on Thursday, and one import. */
function imported(run = recording(1, '06:00', 45)) {
  const made = athleteWith([
    ['run-easy-1', 1, 45],
    ['run-easy-1', 3, 45],
  ])
  made.athlete.write('activitiesImported', { activities: [run] })
  const activityId = made.athlete.state.activities[0].id
  const correct = (fields, when?) => made.athlete.write('activityCorrected', { activityId, ...fields }, when)
  const statuses = () => made.ids.map((id) => made.session(id).status)
  return { ...made, activityId, correct, statuses, activity: () => made.athlete.state.activities[0] }
}

describe('logging a workout', () => {
  const swim = { sport: 'swim', date: day(1), durationMin: 40, rpe: 5, distanceM: 1500 }

  it('counts as training, is analysed, and finishes no session', () => {
    const { athlete, ids, session } = athleteWith([['run-easy-1', 1, 45]])
    const id = athlete.write('activityLogged', { ...swim, sport: 'run', distanceM: 6000 })
    expect(athlete.state.activities).toMatchObject([{ id, source: 'manual', matchedSessionId: null }])
    expect(athlete.state.analyses).toMatchObject([
      { text: 'Run. 40 min, 6 km, 6:40/km, effort 5 out of 10.' },
    ])
    expect([doneMinutes(athlete.state, [day(1)]), session(ids[0]).status]).toEqual([40, 'planned'])
  })

  it.each([
    [{ date: day(7) }, /future/],
    [{ date: '1999-12-31' }, /year 2000/],
    [{ distanceM: 8_000_000 }, /1,000 km \(621 mi\) at most/],
    [{ sport: 'chess' }, /Choose a sport/],
  ])('refuses %o', (fields, message) => {
    expect(() => athleteWith([]).athlete.write('activityLogged', { ...swim, ...fields })).toThrow(message)
  })
})

describe('correcting an activity', () => {
  it('changes one figure and keeps the others', () => {
    const { athlete, ids, session } = athleteWith([['run-easy-1', 1, 45]])
    const activityId = athlete.write('sessionDone', {
      sessionId: ids[0],
      durationMin: 54,
      rpe: 4,
      distanceM: 7000,
    })
    athlete.write('activityCorrected', { activityId, durationMin: 45 })
    expect(athlete.state.activities).toMatchObject([{ durationSec: 2700, rpe: 4, distanceM: 7000 }])
    expect([session(ids[0]).status, athlete.state.analyses[0].worked]).toEqual([
      'done',
      expect.stringMatching(/^You did the planned time/),
    ])
  })

  it('finishes the session once the sport is known, and opens it when it was another', () => {
    const { athlete, correct, statuses, activity } = imported(
      recording(1, '06:00', 45, { sport: 'other', isSportUnknown: true }),
    )
    expect([statuses(), athlete.state.analyses[0].change]).toEqual([
      ['planned', 'planned'],
      expect.stringMatching(/^Choose the sport/),
    ])
    correct({ sport: 'run' })
    expect([statuses(), activity().isSportUnknown]).toEqual([['done', 'planned'], undefined])
    correct({ sport: 'bike' })
    expect(statuses()).toEqual(['planned', 'planned'])
  })

  it('lifts the flag of an impossible one, and drops the stretches of its old distance', () => {
    const detail = { bestStretch: { distanceM: 30_000, timeSec: 2700 }, avgPowerW: 240 }
    const { correct, statuses, activity } = imported(recording(1, '06:00', 45, { distanceM: 30_000, detail }))
    correct({ distanceM: 7000 })
    expect([activity().isFlagged, activity().detail, statuses()[0]]).toEqual([
      false,
      { avgPowerW: 240 },
      'done',
    ])
  })

  it('moves it to the session that the athlete names, where no later import takes it away', () => {
    const { athlete, ids, correct, statuses, doneWith } = imported()
    correct({ matchedSessionId: ids[1] })
    expect(statuses()).toEqual(['planned', 'done'])
    athlete.write('activitiesImported', {
      activities: [recording(3, '06:00', 44), recording(1, '18:00', 25)],
    })
    expect(ids.map(doneWith)).toEqual([[25], [45]])
  })

  it('keeps it unplanned when told so', () => {
    const { athlete, correct, statuses } = imported()
    correct({ matchedSessionId: null })
    athlete.write('activitiesImported', { activities: [recording(1, '18:00', 30, { sport: 'swim' })] })
    expect(statuses()).toEqual(['planned', 'planned'])
  })

  it('takes the session from an import that only seemed to be it', () => {
    const { athlete, ids, doneWith } = imported()
    const activityId = athlete.write('activityLogged', {
      sport: 'run',
      date: day(1),
      durationMin: 30,
      rpe: 3,
    })
    athlete.write('activityCorrected', { activityId, matchedSessionId: ids[0] })
    expect(doneWith(ids[0])).toEqual([30])
  })

  it('moves it to another day, whose session it then finishes', () => {
    const { correct, statuses, activity } = imported()
    correct({ date: day(3) })
    expect([statuses(), activity().start]).toEqual([['planned', 'done'], `${day(3)}T06:00:00.000Z`])
  })

  it('refuses an unknown activity or session, a distant session and a day to come', () => {
    const { athlete, correct } = imported()
    const distant = athlete.write('sessionAdded', { templateId: 'run-easy-1', date: day(12) })
    expect(() => correct({ activityId: 'none', rpe: 3 })).toThrow(/no longer on record/)
    expect(() => correct({ matchedSessionId: 'none' })).toThrow(/no longer in your plan/)
    expect(() => correct({ matchedSessionId: distant })).toThrow(/too far from a workout on Tue 5 Jan/)
    expect(() => correct({ date: day(7) })).toThrow(/future/)
  })

  it("keeps each device's figures, and the later of two, in any order of arrival", () => {
    const writes = [{ rpe: 3, distanceM: 7000 }, { rpe: 5 }, { durationSec: 2750 }]
    for (const order of orders(writes)) {
      const { correct, activity } = imported()
      for (const fields of order) correct(fields, { at: `${day(5)}T10:0${writes.indexOf(fields)}:00.000Z` })
      expect(activity()).toMatchObject({ rpe: 5, distanceM: 7000, durationSec: 2750 })
    }
  })

  it('is taken by a device that no longer holds the activity, where it leaves the forecast at once', () => {
    const { athlete, correct } = imported(recording(1, '06:00', 40, { distanceM: 10_000 }))
    athlete.goTo(day(60))
    expect([athlete.state.activities, athlete.state.forecast.basis.source]).toEqual([[], 'run'])
    correct({ isLeftOut: true, seen: { sport: 'run', date: day(1) } })
    expect(athlete.state.forecast.basis.source).toBe('onboarding')
  })
})

it('deleting an activity reopens its session', () => {
  const { athlete, activityId, statuses } = imported()
  athlete.write('activityDeleted', { activityId })
  expect([statuses()[0], athlete.state.activities, athlete.state.analyses]).toEqual(['planned', [], []])
})

describe('a run that moves the forecast', () => {
  it('says so from 3%, and can be left out and taken in again', () => {
    const { athlete, correct, activity, statuses } = imported(
      recording(1, '06:00', 45, { distanceM: 14_000 }),
    )
    expect(athlete.state.analyses[0].text).toMatch(/It moved your forecast from 3:59:47 to 2:24:55\.$/)
    correct({ isLeftOut: true })
    expect([athlete.state.forecast.predictedSec, activity().forecastMove]).toEqual([14_387, undefined])
    expect([statuses()[0], doneMinutes(athlete.state, [day(1)])]).toEqual(['done', 45])
    correct({ isLeftOut: false })
    expect(activity().forecastMove).toEqual({ fromSec: 14_387, toSec: 8695 })
  })

  it('says nothing of a small move', () => {
    const { athlete, activity } = imported(recording(1, '06:00', 24.5, { distanceM: 5000 }))
    expect([athlete.state.forecast.basis.source, activity().forecastMove]).toEqual(['run', undefined])
  })
})

it('analyses follow a switch to miles and to a yard pool', () => {
  const { athlete } = imported(recording(1, '06:00', 45, { distanceM: 7000 }))
  athlete.write('activityLogged', { sport: 'swim', date: day(2), durationMin: 30, rpe: 4, distanceM: 914.4 })
  athlete.write('profileChanged', { units: 'imperial', pool: '25yd' })
  expect(athlete.state.analyses.map(({ text }) => text)).toEqual([
    expect.stringContaining('4.3 mi, 10:21/mi'),
    expect.stringContaining('1000 yd'),
  ])
})

import { describe, expect, it } from 'vitest'
import { addDays } from '../calendar'
import { add, EASY_RUN, importWorkout } from '../planning/reductions/testing'
import { MONDAY, onboardedAthlete } from '../testing'

const at = (time) => ({ start: `${MONDAY}T${time}.000Z`, externalId: time })

/** An athlete whose Monday holds one session: an easy run of 45 minutes, unless another is named. */
function withSession(like = EASY_RUN) {
  const athlete = onboardedAthlete()
  for (const { id } of athlete.sessionsOn(MONDAY)) athlete.write('sessionSkipped', { sessionId: id })
  return { athlete, session: add(athlete, like, MONDAY, 45) }
}

describe('duplicates', () => {
  it.each([
    ['the same id', 20, { ...at('17:00:00'), externalId: '06:00:00' }, 1],
    ['a second watch', 41, { ...at('06:00:40'), distanceM: 8600 }, 1],
    ['a platform that counts the pauses', 58, { ...at('06:00:01'), distanceM: 8040 }, 1],
    ['a format with no word for the sport', 40, { ...at('06:00:02'), sport: 'other' }, 1],
    ['the same run again in the evening', 40, { ...at('17:00:00'), distanceM: 8000 }, 2],
    ['a run straight after it', 40, { ...at('06:41:00'), distanceM: 8000 }, 2],
    ['another sport', 40, { ...at('06:00:03'), sport: 'bike' }, 2],
  ])('%s', (_, minutes, fields, count) => {
    const athlete = onboardedAthlete()
    importWorkout(athlete, MONDAY, 40, { ...at('06:00:00'), distanceM: 8000 })
    importWorkout(athlete, MONDAY, minutes, fields)
    expect([athlete.state.activities.length, athlete.state.analyses.length]).toEqual([count, count])
  })

  it('learns the sport from a second recording', () => {
    const { athlete, session } = withSession()
    importWorkout(athlete, MONDAY, 44, { sport: 'other' })
    importWorkout(athlete, MONDAY, 45)
    expect(athlete.state.activities).toMatchObject([{ sport: 'run', matchedSessionId: session().id }])
  })
})

describe('after "Mark done"', () => {
  it("takes the watch's figures and keeps the effort", () => {
    const { athlete, session } = withSession()
    const id = athlete.write('sessionDone', { sessionId: session().id, durationMin: 45, rpe: 4 })
    importWorkout(athlete, MONDAY, 48, { ...at('05:00:00'), distanceM: 7500 })
    expect(athlete.state.activities).toMatchObject([
      { id, source: 'import', durationSec: 2880, distanceM: 7500, rpe: 4, matchedSessionId: session().id },
    ])
    expect(athlete.state.analyses).toMatchObject([{ text: expect.stringContaining('7.5 km') }])
  })

  it("knows last evening's run that was marked done this morning", () => {
    const { athlete, session } = withSession()
    athlete.goTo(addDays(MONDAY, 1))
    athlete.write('sessionDone', { sessionId: session().id, durationMin: 45, rpe: 4 })
    importWorkout(athlete, MONDAY, 44, at('19:00:00'))
    expect(athlete.state.activities).toHaveLength(1)
  })

  it.each([
    ['of another length', 20, '05:00:00'],
    ['that began long after the tap', 45, '18:00:00'],
  ])('keeps a second run %s', (_, minutes, time) => {
    const { athlete, session } = withSession()
    athlete.write('sessionDone', { sessionId: session().id, durationMin: 45, rpe: 4 })
    athlete.goTo(addDays(MONDAY, 1))
    importWorkout(athlete, MONDAY, minutes, at(time))
    expect(athlete.state.activities.map(({ source }) => source).sort()).toEqual(['import', 'manual'])
  })

  it('counts a triathlon once when its legs arrive', () => {
    const athlete = onboardedAthlete({
      profile: { sport: 'tri' },
      goal: { distance: 'olympic', raceDate: MONDAY },
    })
    athlete.write('sessionDone', {
      sessionId: athlete.state.sessions.find(({ isRace }) => isRace).id,
      durationMin: 170,
      rpe: 9,
    })
    importWorkout(athlete, MONDAY, 35, { ...at('04:00:00'), sport: 'swim' })
    importWorkout(athlete, MONDAY, 80, { ...at('04:38:00'), sport: 'bike' })
    importWorkout(athlete, MONDAY, 50, at('06:00:00'))
    expect(athlete.state.activities.map(({ sport }) => sport)).toEqual(['swim', 'bike', 'run'])
  })
})

describe('matching', () => {
  it('finishes the session, and deleting the activity reopens it', () => {
    const { athlete, session } = withSession()
    importWorkout(athlete, MONDAY, 43)
    expect(session().status).toBe('done')
    athlete.write('activityDeleted', { activityId: athlete.state.activities[0].id })
    expect(session().status).toBe('planned')
    expect([athlete.state.activities, athlete.state.analyses]).toEqual([[], []])
  })

  it.each([
    ['a few minutes', 8, {}],
    ['another sport', 45, { sport: 'bike' }],
    ['a walk', 45, { sport: 'other' }],
    ['an impossible run', 45, { distanceM: 30_000 }],
  ])('leaves a run open after %s', (_, minutes, fields) => {
    const { athlete, session } = withSession()
    importWorkout(athlete, MONDAY, minutes, fields)
    expect([session().status, athlete.state.activities[0].matchedSessionId]).toEqual(['planned', null])
  })

  it('finishes a planned walk with a walk', () => {
    const { athlete, session } = withSession({ role: 'walk' })
    importWorkout(athlete, MONDAY, 45, { sport: 'other' })
    expect(session().status).toBe('done')
  })

  it('gives the session to the main run, and not to the jog that came first', () => {
    const { athlete, session } = withSession()
    importWorkout(athlete, MONDAY, 16, at('05:00:00'))
    importWorkout(athlete, MONDAY, 44, at('05:20:00'))
    expect(athlete.state.activities.map(({ matchedSessionId }) => matchedSessionId)).toEqual([
      null,
      session().id,
    ])
  })
})

import fc from 'fast-check'
import { expect, test } from 'vitest'
import { activitiesOf, Refusal, stateSchema } from '../records'
import { athleteWith, day, recording } from './testing'

const step = fc.record({
  kind: fc.constantFrom(
    'import',
    'import',
    'import',
    'log',
    'done',
    'skip',
    'reopen',
    'match',
    'sport',
    'date',
    'delete',
  ),
  offset: fc.integer({ min: 1, max: 4 }),
  time: fc.constantFrom('06:00', '06:50', '07:40', '18:00'),
  minutes: fc.constantFrom(15, 45, 50, 100),
  sport: fc.constantFrom('run', 'run', 'bike', 'other'),
  pick: fc.nat(20),
})

function writeOf({ kind, offset, time, minutes, sport, pick }, { activities }, ids) {
  const sessionId = ids[pick % ids.length]
  const activityId = activities[offset % activities.length]?.id ?? 'none'
  return {
    import: ['activitiesImported', { activities: [recording(offset, time, minutes, { sport })] }],
    log: ['activityLogged', { sport, date: day(offset), durationMin: minutes, rpe: 4 }],
    done: ['sessionDone', { sessionId, durationMin: minutes, rpe: 4 }],
    skip: ['sessionSkipped', { sessionId }],
    reopen: ['sessionReopened', { sessionId }],
    match: ['activityCorrected', { activityId, matchedSessionId: pick % 4 ? sessionId : null }],
    sport: ['activityCorrected', { activityId, sport }],
    date: ['activityCorrected', { activityId, date: day(offset) }],
    delete: ['activityDeleted', { activityId }],
  }[kind]
}

test('whatever is recorded, a session is done just while it has an activity, and only the athlete removes one', () => {
  const { athlete, ids } = athleteWith([
    ['run-easy-1', 1, 45],
    ['run-tempo-1', 2, 45],
    ['bike-endurance-1', 3, 60],
    ['run-long-1', 4, 100],
  ])
  const first = athlete.state
  const property = fc.property(fc.array(step, { minLength: 4, maxLength: 14 }), (steps) => {
    athlete.state = first
    for (const each of steps) {
      const before = athlete.state.activities.map(({ id }) => id)
      try {
        athlete.write(...writeOf(each, athlete.state, ids))
      } catch (error) {
        if (!(error instanceof Refusal)) throw error
      }
      const { activities, analyses, sessions } = athlete.state
      const kept = activities.map(({ id }) => id)
      if (each.kind !== 'delete' && each.kind !== 'reopen')
        expect(kept).toEqual(expect.arrayContaining(before))
      expect(analyses.map(({ activityId }) => activityId).sort()).toEqual(kept.sort())
      for (const session of sessions)
        expect(session.status === 'done').toBe(activitiesOf(athlete.state, session).length > 0)
    }
    expect(stateSchema.safeParse(athlete.state).error).toBeUndefined()
  })
  fc.assert(property, { seed: 7, numRuns: 150 })
})

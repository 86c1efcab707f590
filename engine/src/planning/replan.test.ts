import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'
import { weekWarnings } from '.'
import { inWeek } from './amounts'

test.each([{ type: 'offseason' }, { type: 'race', distance: 'half', raceDate: addDays(MONDAY, 90) }])(
  'a goal started midweek makes up nothing that was missed before it: %j',
  (goal) => {
    const athlete = onboardedAthlete()
    athlete.goTo(addDays(MONDAY, 3))
    athlete.write('goalStarted', goal)
    expect(athlete.state.weeks[0].plannedMinutes).toBeLessThanOrEqual(360)
    expect(athlete.state.weeks[0].plannedMinutes).toBeGreaterThan(300)
  },
)

test('a flight from Monday back into Sunday opens that week again, and moves no session', () => {
  const athlete = onboardedAthlete()
  athlete.train(7)
  const { sessions, weeks } = athlete.state
  athlete.goTo(addDays(MONDAY, 6))
  expect(athlete.state.weeks.slice(0, 2).map(({ status }) => status)).toEqual(['active', 'draft'])
  expect(athlete.state.sessions).toEqual(sessions.filter(({ date }) => date < addDays(MONDAY, 14)))
  athlete.goTo(addDays(MONDAY, 7))
  expect(athlete.state).toMatchObject({ sessions, weeks })
})

describe('Recalculate, on a day that the athlete has overfilled,', () => {
  const [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = [1, 2, 3, 4, 5, 6].map((days) =>
    addDays(MONDAY, days),
  )
  const dateOf = ({ state }, { id }) => state.sessions.find((session) => session.id === id)?.date

  /** Monday's run joins Saturday's. */
  function crowded() {
    const athlete = onboardedAthlete()
    const [easy] = athlete.sessionsOn(SATURDAY)
    athlete.write('sessionMoved', { sessionId: athlete.sessionsOn(MONDAY)[0].id, date: SATURDAY })
    return { athlete, easy }
  }

  test('moves the coach’s session whole to a free day, and not to the one that the athlete left', () => {
    const { athlete, easy } = crowded()
    athlete.write('weekRecalculated', {})
    expect(athlete.sessionsOn(WEDNESDAY)).toMatchObject([
      {
        id: easy.id,
        durationMin: easy.durationMin,
        why: expect.stringMatching(/^Saturday’s run moved to Wednesday/),
      },
    ])
    expect(athlete.state.weeks[0].plannedMinutes).toBe(360)
    expect(weekWarnings(athlete.state, MONDAY)).toEqual([])
  })

  test('leaves it there on every later day, and never brings it back once missed', () => {
    const { athlete, easy } = crowded()
    for (const day of [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY]) {
      athlete.goTo(day)
      athlete.write('weekRecalculated', {})
      expect(dateOf(athlete, easy), day).toBe(WEDNESDAY)
      expect(athlete.state.weeks[0].plannedMinutes).toBe(360)
    }
  })

  test('moves nothing to a day off or a travel day, and nothing away from a day off', () => {
    for (const [type, date] of [
      ['dayOffTaken', WEDNESDAY],
      ['travelMarked', WEDNESDAY],
      ['dayOffTaken', SATURDAY],
    ]) {
      const { athlete } = crowded()
      athlete.write(type, { date })
      athlete.write('weekRecalculated', {})
      expect(athlete.sessionsOn(WEDNESDAY)).toEqual([])
    }
  })

  test('lets a day off remove the moved session for good', () => {
    const { athlete, easy } = crowded()
    athlete.write('weekRecalculated', {})
    athlete.write('dayOffTaken', { date: WEDNESDAY })
    const before = inWeek(athlete.state.sessions, MONDAY)
    athlete.write('weekRecalculated', {})
    expect(inWeek(athlete.state.sessions, MONDAY)).toEqual(before)
    expect(athlete.sessionsOn(WEDNESDAY)).toMatchObject([{ id: easy.id, status: 'removed' }])
  })

  test('saves the long run from a session that the athlete added, and lets an easy run give way to one', () => {
    const athlete = onboardedAthlete()
    const [[long], [easy]] = [SUNDAY, MONDAY].map((day) => athlete.sessionsOn(day))
    athlete.write('sessionAdded', { templateId: 'bike-endurance-1', date: SUNDAY, durationMin: 240 })
    athlete.write('sessionAdded', { templateId: 'bike-endurance-1', date: MONDAY, durationMin: 90 })
    athlete.write('weekRecalculated', {})
    expect([dateOf(athlete, long), dateOf(athlete, easy)]).toEqual([SATURDAY, undefined])
  })
})

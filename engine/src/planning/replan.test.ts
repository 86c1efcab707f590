import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'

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

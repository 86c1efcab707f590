import { expect, test } from 'vitest'
import { addDays, sevenDaysFrom } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'
import { applyWrite, refusalOf } from './apply'

test('a trial refuses exactly the moves that applying refuses, in the same words', () => {
  const athlete = onboardedAthlete()
  athlete.write('dayOffTaken', { date: addDays(MONDAY, 3) })
  const clock = { now: `${MONDAY}T09:00:00.000Z`, today: MONDAY }
  const answers = athlete.state.sessions.flatMap(({ id }) =>
    [addDays(MONDAY, -1), ...sevenDaysFrom(MONDAY), 'soon'].map((date) => {
      const write = {
        id: 'w',
        at: clock.now,
        day: MONDAY,
        type: 'sessionMoved',
        payload: { sessionId: id, date },
      }
      const refusal = refusalOf(athlete.state, write, clock)
      if (refusal) expect(() => applyWrite(athlete.state, write, clock)).toThrow(refusal.message)
      else
        expect(applyWrite(athlete.state, write, clock).sessions.find((each) => each.id === id).date).toBe(
          date,
        )
      return refusal === null
    }),
  )
  expect(new Set(answers)).toEqual(new Set([true, false]))
})

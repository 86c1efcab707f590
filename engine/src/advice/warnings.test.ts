import { expect, test } from 'vitest'
import { MONDAY, onboardedAthlete } from '../testing'
import { closedDayNotes, limitsBrokenBy } from '.'

const LONG_RUN = { templateId: 'run-long-1', date: MONDAY, durationMin: 110 }

test('on a day that is over its minutes, a longer session is warned of and a shorter one is not', () => {
  const athlete = onboardedAthlete()
  const sessionId = athlete.write('sessionAdded', LONG_RUN)
  const fitted = (durationMin) =>
    limitsBrokenBy(athlete.state, athlete.clock, 'sessionSwapped', {
      sessionId,
      templateId: LONG_RUN.templateId,
      durationMin,
    })
  expect(fitted(100)).toEqual([])
  expect(fitted(120)).toContainEqual(expect.stringContaining('Monday holds'))
})

test('a session that no other day can hold is said to stay on a day that is switched off', () => {
  const athlete = onboardedAthlete()
  athlete.write('sessionAdded', LONG_RUN)
  const before = athlete.state
  athlete.write('profileChanged', { availability: { wed: 60, sun: 60 } })
  expect(closedDayNotes(before, athlete.state)).toEqual(['Long run stays on Mon 4 Jan.'])
})

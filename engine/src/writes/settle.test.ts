import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'
import { settle } from './settle'

test('a check-in leaves the state that settling in full gives, whether or not it reduces a session', () => {
  const athlete = onboardedAthlete()
  athlete.write('targetChanged', { targetTimeSec: 14_400 })
  for (let day = 0; day < 9; day++) {
    const date = addDays(MONDAY, day)
    athlete.goTo(date)
    for (const feeling of ['ok', 'great', 'tired', 'exhausted', 'ok'] as const) {
      athlete.write('checkedIn', { date, feeling })
      expect(settle(athlete.state, athlete.clock)).toEqual(athlete.state)
    }
  }
})

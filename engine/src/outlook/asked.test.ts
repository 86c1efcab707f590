import { expect, test } from 'vitest'
import { onboardedAthlete } from '../testing'
import { live } from './testing'

test('a week that holds only its race misses nothing', () => {
  const { state } = live(onboardedAthlete({ goal: { distance: '10k', raceDate: '2027-01-18' } }), 14)
  expect(state.logbook.weeks.at(-1).asked).toMatchObject({ missed: 0, excused: 0 })
})

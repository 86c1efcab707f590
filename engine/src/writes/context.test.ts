import { expect, test } from 'vitest'
import { addDays } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'

const TUESDAY = addDays(MONDAY, 1)
const madeAt = (time) => ({ at: `${MONDAY}T${time}:00.000Z`, day: MONDAY })

test('of two writes made at one instant, the later arrival wins', () => {
  const athlete = onboardedAthlete()
  athlete.write('targetChanged', { targetTimeSec: 14_000 }, madeAt('07:00'))
  athlete.write('targetChanged', { targetTimeSec: 14_100 }, madeAt('07:00'))
  expect(athlete.state.goal.targetTimeSec).toBe(14_100)
})

test('a deletion keeps its stamp, so an older write does not bring the record back', () => {
  const athlete = onboardedAthlete()
  athlete.write('dayOffUndone', { date: TUESDAY }, madeAt('07:00'))
  athlete.write('dayOffTaken', { date: TUESDAY }, madeAt('06:00'))
  expect(athlete.state.daysOff).toEqual([])
})

test('the weekly recalculation stamps nothing', () => {
  const athlete = onboardedAthlete()
  const { stamps } = athlete.state
  athlete.goTo(addDays(MONDAY, 7))
  expect(athlete.state.stamps).toEqual(stamps)
})

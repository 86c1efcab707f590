import { preparationOf } from '@coach/engine/planning'
import { totalMinutes } from '@coach/engine/records'
import { onboardedAthlete } from '@coach/engine/testing'
import { expect, it } from 'vitest'
import { minuteOptions, suggestedTime, withHours } from './availability'

it('suggests days that hold the hours even without the longest of them', () => {
  for (let hours = 3; hours <= 20; hours++) {
    const { availability } = suggestedTime(hours)
    expect(totalMinutes({ ...availability, sun: 0 })).toBeGreaterThanOrEqual(hours * 60)
  }
})

it.each([5, 6, 7])('suggests days that prepare a marathoner on %i hours', (hours) => {
  const { state, today } = onboardedAthlete({ profile: suggestedTime(hours) })
  expect(preparationOf(state, today).shortfall).toBeNull()
})

it('lets the minutes follow the hours, and keeps a day switched off', () => {
  const withoutFriday = { weeklyHours: 6, availability: { ...suggestedTime(6).availability, fri: 0 } }
  const { availability } = withHours(withoutFriday, 12)
  expect(availability.mon).toBe(120)
  expect(availability.fri).toBeUndefined()
})

it('leaves the days alone once the athlete has set one', () => {
  const availability = { ...suggestedTime(6).availability, tue: 40 }
  expect(withHours({ weeklyHours: 6, availability }, 12)).toEqual({ weeklyHours: 12, availability })
})

it('offers a length that was set elsewhere', () => {
  expect(minuteOptions(55).slice(5, 8)).toEqual([50, 55, 60])
})

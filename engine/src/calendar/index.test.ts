import { expect, test } from 'vitest'
import { addDays, daysBetween, formatDay, mondayOf, sevenDaysFrom, weekdayOf } from '.'

test('the week in which the clocks change has seven different days', () => {
  expect(sevenDaysFrom('2027-03-22').map((day) => day.slice(8))).toEqual([
    '22',
    '23',
    '24',
    '25',
    '26',
    '27',
    '28',
  ])
  expect(daysBetween('2027-10-30', '2027-11-01')).toBe(2)
})

test('days cross months, years and leap days', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
  expect(mondayOf('2027-01-03')).toBe('2026-12-28')
  expect(weekdayOf('2027-01-06')).toBe('wed')
  expect(formatDay('2027-01-06')).toBe('Wed 6 Jan')
})

import { expect, test } from 'vitest'
import { formatDistance, formatMinutes, formatPace, formatSwimPace, formatTime } from './format'

test('paces convert and round before they are split into minutes', () => {
  expect(formatPace(300, 'imperial')).toBe('8:03/mi')
  expect(formatPace(359.6, 'metric')).toBe('6:00/km')
  expect(formatSwimPace(120, '25yd')).toBe('1:50/100 yd')
})

test('times, lengths and distances read as athletes write them', () => {
  expect([13_500, 1350, 3599.7].map(formatTime)).toEqual(['3:45:00', '22:30', '1:00:00'])
  expect([45, 120, 119.8, 95].map(formatMinutes)).toEqual(['45 min', '2 h', '2 h', '1 h 35 min'])
  expect(formatDistance(21_097.5, 'imperial')).toBe('13.1 mi')
})

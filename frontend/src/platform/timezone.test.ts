import { expect, it } from 'vitest'
import { knownTimezone } from '../../../backend/src/time'
import { zoneName } from './timezone'

it.each([
  ['America/Argentina/Buenos_Aires', 180, 'America/Argentina/Buenos_Aires'],
  ['America/Port-au-Prince', 300, 'America/Port-au-Prince'],
  ['GMT+01:00', -60, 'Etc/GMT-1'],
  ['-05:00', 300, 'Etc/GMT+5'],
  ['Etc/Unknown', 0, 'UTC'],
  [undefined, -840, 'Etc/GMT-14'],
])('turns %s into a zone that the server knows', (reported, minutesBehindUtc, name) => {
  expect(knownTimezone(zoneName(reported, minutesBehindUtc), 'timezone')).toBe(name)
})

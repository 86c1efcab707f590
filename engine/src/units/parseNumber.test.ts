import { expect, test } from 'vitest'
import { parseTemperature, parseDistance, parseNumber } from './parseNumber'
import { parseSwimPace } from './parseTime'

const outcome = (parsed) => (parsed.ok ? parsed.value : parsed.message)

test.each([
  ['72,5', 72.5],
  [' 72.5 ', 72.5],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['0', 0],
  ['250 W', 250],
])('the number %s is %d', (text, value) => expect(outcome(parseNumber(text, /w|watts/))).toBe(value))

test.each([
  ['', /Enter a number/],
  ['-4', /negative/],
  ['1e3', /not a number/],
  ['1,2,3', /not a number/],
])('“%s” is refused as a number', (text, cause) => expect(outcome(parseNumber(text))).toMatch(cause))

test.each([
  ['10', 'metric', 10_000],
  ['10', 'imperial', 16_093.4],
  ['21,1 KM', 'imperial', 21_100],
  ['42.195', 'metric', 42_195],
  ['42,195 m', 'metric', 42_195],
  ['13.1mi', 'metric', 21_082.4],
  ['5K', 'imperial', 5000],
  ['Half marathon', 'metric', 21_097.5],
  ['400 yd', 'metric', 365.8],
])('the distance %s (%s) is %d m', (text, units, metres) =>
  expect(outcome(parseDistance(text, units))).toBe(metres),
)

test.each([
  ['0', /more than zero/],
  ['far', /not a distance/],
  ['10 laps', /not a distance/],
])('“%s” is refused as a distance', (text, cause) =>
  expect(outcome(parseDistance(text, 'metric'))).toMatch(cause),
)

test('a swim pace is per 100 m, or per 100 yd in a yard pool unless it says otherwise', () => {
  expect(outcome(parseSwimPace('1:50', '25m'))).toBe(110)
  expect(outcome(parseSwimPace('1.50/100m', '25yd'))).toBe(110)
  expect(outcome(parseSwimPace('1:40', '25yd'))).toBeCloseTo(109.4, 1)
})

test.each([
  ['28', 'metric', 28],
  ['27,5 °C', 'metric', 27.5],
  ['−3', 'metric', -3],
  ['82', 'imperial', 27.8],
  ['82F', 'metric', 27.8],
  ['28 degrees Celsius', 'imperial', 28],
  ['warm', 'metric', undefined],
])('the temperature “%s” in %s units is %s °C', (text, units, value) => {
  expect(parseTemperature(text, units).value).toBe(value)
})

import { expect, it } from 'vitest'
import { readFigure, FIGURES } from './figures'

const METRIC = { units: 'metric', pool: '25m' }
const IMPERIAL = { units: 'imperial', pool: '25yd' }

it.each([
  ['thresholdPaceSecPerKm', '5:00', METRIC, 300],
  ['thresholdPaceSecPerKm', ' 5.00 /KM ', IMPERIAL, 300],
  ['thresholdPaceSecPerKm', '8:03', IMPERIAL, 300],
  ['ftpW', '250 W', METRIC, 250],
  ['ftpW', '249,6 watts', METRIC, 250],
  ['ftpW', '  ', METRIC, null],
  ['cssSecPer100m', '1:50', METRIC, 110],
  ['cssSecPer100m', '1:40', IMPERIAL, 109],
  ['weightKg', '72,5', METRIC, 72.5],
  ['weightKg', '160', IMPERIAL, 72.6],
  ['weightKg', '160 LBS', METRIC, 72.6],
  ['weightKg', '70kg', IMPERIAL, 70],
])('reads %s from “%s”', (field, text, profile, value) => {
  expect(readFigure(field, text, profile)).toEqual({ ok: true, value })
})

it.each([
  ['ftpW', '2500', METRIC, 'from 40 W to 600 W'],
  ['ftpW', 'strong', METRIC, 'not a number'],
  ['weightKg', '7', METRIC, 'from 30 to 250 kg'],
  ['thresholdPaceSecPerKm', '3:50/mi', IMPERIAL, 'from 4:01/mi'],
])('refuses %s of “%s” in the athlete’s units', (field, text, profile, message) => {
  expect(readFigure(field, text, profile).message).toContain(message)
})

it.each([METRIC, IMPERIAL])('reads back what it shows, in $units', (profile) => {
  for (const [field, { format, example }] of Object.entries(FIGURES)) {
    expect(readFigure(field, format(example, profile), profile)).toEqual({ ok: true, value: example })
  }
})

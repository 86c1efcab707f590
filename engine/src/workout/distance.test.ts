import { expect, test } from 'vitest'
import { findTemplate, MIDDLING_PACES, TEMPLATES } from '../library'
import { distanceAt, distanceOf, minutesFor } from './distance'
import { fitSteps, minutesRange } from './fit'

// Easy running is then 6:40 a kilometre, and easy swimming 2:00 a hundred.
const PACES = { ...MIDDLING_PACES, thresholdPaceSecPerKm: 330, cssSecPer100m: 109 }
const distance = (id, minutes, paces = PACES) => distanceAt(findTemplate(id), paces, minutes)

test('a run covers its minutes at the middle of each zone, and a walk is a walk at any fitness', () => {
  expect(distance('run-long-1', 100)).toBe(15_000)
  expect(distance('run-walking-1', 40, { ...PACES, thresholdPaceSecPerKm: 200 })).toBe(3600)
  expect(distance('bike-long-1', 100)).toBeNull()
})

test('a run’s distance is that of its fitted steps, to 200 m', () => {
  for (const template of TEMPLATES.filter(
    ({ sport, equipment }) => sport === 'run' && !equipment.includes('pool'),
  )) {
    for (const minutes of Object.values(minutesRange(template, PACES))) {
      const ofSteps = distanceOf(template, fitSteps(template, PACES, minutes), PACES)
      expect(Math.abs(distance(template.id, minutes) - ofSteps), `${template.id} ${minutes}`).toBeLessThan(
        200,
      )
    }
  }
})

test('a swim is the sum of its lengths, in true metres', () => {
  expect(distance('swim-continuous-1', 40)).toBe(2000)
  expect(distance('swim-intro-5', minutesRange(findTemplate('swim-intro-5'), PACES).most)).toBe(800)
  const yards = { ...PACES, pool: '25yd' }
  const natural = minutesRange(findTemplate('swim-aerobic-1'), yards).natural
  expect(distance('swim-aerobic-1', natural, yards)).toBe(Math.round(1100 * 0.9144))
})

test('the minutes for a distance give that distance back', () => {
  const paces = { ...PACES, thresholdPaceSecPerKm: 228 }
  for (const { id } of TEMPLATES.filter(({ role, sport }) => role === 'long' && sport === 'run')) {
    const minutes = Math.round(minutesFor(findTemplate(id), paces, 35_000))
    expect(Math.abs(distance(id, minutes, paces) - 35_000), id).toBeLessThan(350)
  }
})

test('every long session reaches its sport’s limit, and the added time comes before its efforts', () => {
  const most = { run: 195, bike: 360, swim: 100 }
  for (const template of TEMPLATES.filter(({ role, isClassic }) => role === 'long' && !isClassic)) {
    expect(minutesRange(template, PACES).most, template.id).toBe(most[template.sport])
  }
  const steps = fitSteps(findTemplate('run-fast-finish-4'), PACES, 180)
  expect(steps.map(({ sec }) => sec / 60)).toEqual([10, 137, 10, 3, 15, 5])
})

import { expect, test } from 'vitest'
import {
  DEFAULT_PACES,
  findTemplate,
  measureSteps,
  measureTemplate,
  MIDDLING_PACES,
  stepSeconds,
  TEMPLATES,
  zoneTarget,
} from '.'

const UNKNOWN = { thresholdPaceSecPerKm: null, ftpW: null, cssSecPer100m: null, pool: '25m' }
const measure = (id, paces = MIDDLING_PACES) => measureTemplate(findTemplate(id), paces)
const step = (zone, m) => ({ kind: 'work', label: '', zone, m })

test('a distance is timed at the middle of its zone', () => {
  expect(stepSeconds(step(2, 1000), 'run', { ...UNKNOWN, thresholdPaceSecPerKm: 330 })).toBeCloseTo(400)
  expect(stepSeconds(step(4, 400), 'swim', { ...UNKNOWN, cssSecPer100m: 100 })).toBe(400)
  expect(stepSeconds(step(4, 400), 'swim', { ...UNKNOWN, cssSecPer100m: 100, pool: '25yd' })).toBeCloseTo(
    365.76,
  )
  expect(measure('run-track-3', UNKNOWN)).toEqual(measure('run-track-3', DEFAULT_PACES))
})

test('a main set counts with its recoveries, and warm-up strides do not', () => {
  expect(measure('run-cruise-3')).toEqual({
    totalSec: 47 * 60,
    frameSec: 17 * 60,
    midSec: 30 * 60,
    highSec: 0,
    workSec: 24 * 60,
    goalPaceSec: 0,
    topZone: 4,
    isHard: true,
  })
  expect(measure('run-vo2-1')).toMatchObject({ totalSec: 33 * 60, midSec: 0, highSec: 16 * 60, isHard: true })
})

test('goal pace counts in any zone, and a sprint only for the top zone', () => {
  expect(measure('run-full-tri-pace-1')).toMatchObject({ workSec: 21 * 60, goalPaceSec: 21 * 60, topZone: 2 })
  expect(measure('run-hill-sprints-1')).toMatchObject({ workSec: 0, highSec: 0, topZone: 5, isHard: false })
})

test('zone 3 is hard from 20 minutes of work', () => {
  expect([measure('run-tempo-1').isHard, measure('run-tempo-2').isHard]).toEqual([false, true])
})

test('technique, openers, strength and mobility are never hard', () => {
  const gentle = TEMPLATES.filter(({ role }) =>
    ['technique', 'opener', 'strength', 'mobility', 'comeback'].includes(role),
  )
  expect(gentle.filter(({ id }) => measure(id).isHard)).toEqual([])
})

test('the cache never gives one athlete the times of another', () => {
  const athletes = [
    MIDDLING_PACES,
    UNKNOWN,
    { ...MIDDLING_PACES, pool: '25yd' },
    { ...DEFAULT_PACES, thresholdPaceSecPerKm: 240 },
  ]
  for (const paces of [...athletes, ...athletes]) {
    for (const { id, steps, sport } of TEMPLATES) {
      expect(measure(id, paces).totalSec, id).toBe(measureSteps(steps, sport, paces).totalSec)
    }
  }
})

test('a zone’s target is a range inside the zone, and felt effort where the threshold is unknown', () => {
  const paces = { thresholdPaceSecPerKm: 300, ftpW: 200, cssSecPer100m: 110, pool: '25m' }
  expect(zoneTarget('run', 2, paces)).toEqual({ type: 'pace', low: 345, high: 384 })
  expect(zoneTarget('bike', 3, paces, [88, 93])).toEqual({ type: 'power', low: 176, high: 186 })
  expect(zoneTarget('swim', 5, paces)).toEqual({ type: 'swimPace', low: 102, high: 107 })
  expect(zoneTarget('run', 4, UNKNOWN)).toEqual({ type: 'rpe', low: 7, high: 8 })
})

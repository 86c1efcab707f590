import { expect, test } from 'vitest'
import { formatPoolTotal, formatStepAmount, formatStepTarget, formatTarget } from './text'

const METRIC = { units: 'metric', pool: '25m' }
const IMPERIAL = { units: 'imperial', pool: '25yd' }

test.each([
  [{ sec: 600 }, 'run', METRIC, '10 min'],
  [{ sec: 90 }, 'run', METRIC, '90 s'],
  [{ sec: 150 }, 'bike', METRIC, '2 min 30 s'],
  [{ sec: 750 }, 'run', METRIC, '12 min 30 s'],
  [{ m: 2250 }, 'run', METRIC, '2.25 km'],
  [{ m: 6035 }, 'run', IMPERIAL, '3.75 mi'],
  [{ m: 800 }, 'run', IMPERIAL, '800 m'],
  [{ m: 5000 }, 'run', IMPERIAL, '3.1 mi'],
  [{ m: 400 }, 'swim', IMPERIAL, '400 yd (16 lengths)'],
  [{ m: 400 }, 'swim', { ...METRIC, pool: '50m' }, '400 m (8 lengths)'],
  [{ m: 25 }, 'swim', { ...METRIC, pool: '50m' }, '25 m (½ length)'],
  [{ reps: 8 }, 'strength', METRIC, '8 reps'],
])('%o in a %s reads right', (amount, sport, display, text) => {
  expect(formatStepAmount({ kind: 'work', zone: 2, label: '', ...amount }, sport, display)).toBe(text)
})

test.each([
  [{ type: 'pace', low: 300, high: 359.6 }, METRIC, '5:00–6:00/km'],
  [{ type: 'pace', low: 300, high: 330 }, IMPERIAL, '8:03–8:51/mi'],
  [{ type: 'swimPace', low: 120, high: 125 }, IMPERIAL, '1:50–1:54/100 yd'],
  [{ type: 'power', low: 180, high: 200 }, METRIC, '180–200 W'],
])('the range %o reads right', (target, display, text) => expect(formatTarget(target, display)).toBe(text))

test('a step by effort has a talk cue, and a rest has no target', () => {
  const step = { kind: 'work', zone: 2, label: '', sec: 60, target: { type: 'rpe', low: 3, high: 4 } }
  expect(formatStepTarget(step, 'run', METRIC)).toBe('Effort 3–4 of 10. You can hold a conversation')
  expect(formatStepTarget({ ...step, kind: 'rest' }, 'swim', METRIC)).toBeNull()
})

test('4 × 100 in a yard pool is 400 yd and 16 lengths', () => {
  const set = {
    repeat: 4,
    steps: [
      { kind: 'work', zone: 2, label: '', m: 100 },
      { kind: 'rest', zone: 1, label: '', sec: 20 },
    ],
  }
  expect(formatPoolTotal([set], 'swim', '25yd')).toBe('400 yd (16 lengths)')
  expect(formatPoolTotal([set], 'run', '25yd')).toBeNull()
})

import { describe, expect, it } from 'vitest'
import { isRepeat, MIDDLING_PACES, stepSeconds } from '../../library'
import { readShorthand } from '.'
import { effortsOf, EXAMPLES, read } from './testing/examples'

const outline = (steps) =>
  steps
    .map((step) =>
      isRepeat(step)
        ? `${step.repeat}x(${outline(step.steps)})`
        : `${step.kind} ${step.sec ? `${step.sec}s` : step.m ? `${step.m}m` : step.reps} z${step.zone}`,
    )
    .join(', ')
const firstEffort = (sport, text) => read(sport, text).steps[0].steps[0]

it.each([
  ['as written', (text) => text],
  ['in capitals', (text) => text.toUpperCase()],
  [
    'with a phone’s signs',
    (text) =>
      ` ${text
        .replace(/(?<=\d) ?x ?(?=\d)/g, ' × ')
        .replaceAll("'", '’')
        .replaceAll('\n', '\r\n')}\u00a0`,
  ],
])('reads every example %s', (_, spelled) => {
  const wrong = EXAMPLES.filter(({ sport, text, efforts }) => {
    const result = read(sport, spelled(text))
    return String(result.ok ? effortsOf(result.steps) : null) !== String(efforts)
  })
  expect(wrong.map(({ text }) => text)).toEqual([])
})

describe('breaks, warm-ups and cool-downs', () => {
  it.each([
    [
      'run',
      '2k wu, 3 x (4 x 400) @ 5k pace off 60s, 3 min between sets',
      'warmup 2000m z2, 3x(4x(work 400m z5, recovery 60s z1), recovery 180s z1)',
    ],
    ['run', '15 min easy, 20 min tempo, 10 min easy', 'warmup 900s z2, work 1200s z4, cooldown 600s z2'],
    [
      'run',
      '400/800/400 @ 10k w/ 200 jog',
      'work 400m z4, recovery 200m z1, work 800m z4, recovery 200m z1, work 400m z4, recovery 200m z1',
    ],
    ['run', '4x400, 4x200 hard, 90s rest', '4x(work 400m z4, rest 90s z1), 4x(work 200m z4, rest 90s z1)'],
    ['run', '5 x 800 (3:10-3:15), 400 jog', '5x(work 800m z5, recovery 400m z1)'],
    [
      'run',
      '4 x 400 (60s), 3 min rest, 4 x 200 (30s)',
      '4x(work 400m z4, recovery 60s z1), rest 180s z1, 4x(work 200m z4, recovery 30s z1)',
    ],
    [
      'run',
      '4 sets of 4 x 200m (30s rest, 3 min between sets)',
      '4x(4x(work 200m z4, rest 30s z1), recovery 180s z1)',
    ],
    ['bike', '4 x 15min @ 200W (5min @ 100W)', '4x(work 900s z4, recovery 300s z1)'],
    ['run', '8 x 200 fast walk back', '8x(work 200m z4, recovery 200m z1)'],
    [
      'run',
      '2 x 10min + 5 x 45s (2min / 75s rec)',
      '2x(work 600s z4, recovery 120s z1), 5x(work 45s z4, recovery 75s z1)',
    ],
    ['run', '2x6x300 (100 jog / 400 jog)', '2x(6x(work 300m z4, recovery 100m z1), recovery 400m z1)'],
    [
      'run',
      '1k hard, 4 x 400, 1k hard. 2 min rec between all',
      'work 1000m z4, recovery 120s z1, 4x(work 400m z4, recovery 120s z1), work 1000m z4, recovery 120s z1',
    ],
    ['run', '2 up, 3 mile tempo, 1 down', 'warmup 3219m z2, work 4828m z4, cooldown 1609m z1'],
    ['run', 'Reps: 6\nDistance: 600m\nPace: 5k\nRecovery: 90 seconds', '6x(work 600m z5, recovery 90s z1)'],
    ['run', '22km with the last 8km at MP', 'warmup 14000m z2, work 8000m z3'],
    ['run', 'Run 90 seconds, walk 2 minutes. Repeat 5 times.', '5x(work 90s z2, recovery 120s z1)'],
    ['run', '10 x 30s hard every 3 min', '10x(work 30s z4, rest 150s z1)'],
    [
      'run',
      '4 x 1k tempo, 1 min jog, 2k wu and cd',
      'warmup 2000m z2, 4x(work 1000m z4, recovery 60s z1), cooldown 2000m z1',
    ],
    [
      'bike',
      '3 x 9 min (2 min @ 95%, 1 min @ 110%), 5 min easy',
      '3x(3x(work 120s z4, work 60s z5), recovery 300s z1)',
    ],
    ['bike', '6 x 3 mins @ 300W, 3 mins @ 100W', '6x(work 180s z5, recovery 180s z1)'],
    ['bike', '1 hr Z2 with 5 x 1 min max', 'warmup 600s z2, 5x(work 60s z5, recovery 540s z2)'],
    ['swim', '8 x 100 @ CSS on 2:10', '8x(work 100m z4, rest 15s z1)'],
    ['swim', '8 x 100 hold 1:35, go on 1:55', '8x(work 100m z5, rest 20s z1)'],
    ['swim', '14x100m off 2min, aim for 1:40', '14x(work 100m z5, rest 20s z1)'],
    [
      'run',
      '3 min, 2 min, 1 min @ 10k pace, 90s jog',
      'work 180s z4, recovery 90s z1, work 120s z4, recovery 90s z1, work 60s z4, recovery 90s z1',
    ],
    [
      'run',
      '9 min steady, 6 min tempo, 3 min hard, 4 min easy',
      'work 540s z3, work 360s z4, work 180s z4, cooldown 240s z2',
    ],
    [
      'swim',
      '2 x (300, 200, 100) @ CSS, 30s rest',
      '2x(work 300m z4, rest 30s z1, work 200m z4, rest 30s z1, work 100m z4, rest 30s z1)',
    ],
    ['run', '8 x 10 sec hill sprints, full recovery', '8x(work 10s z5, recovery 180s z1)'],
    ['run', '6 x 150 fast, full recovery, 4 min', '6x(work 150m z4, recovery 240s z1)'],
    ['run', '6 x 60m sprints, full recovery (2 min)', '6x(work 60m z5, recovery 120s z1)'],
    ['run', 'Track 19:00. 8 x 400 at 10k pace (100m jog)', '8x(work 400m z4, recovery 100m z1)'],
    ['swim', '8 x 100 @ CSS off 20s', '8x(work 100m z4, rest 20s z1)'],
    [
      'strength',
      '3 x 10 squats, 3 x 45s plank, 60s rest',
      '3x(work 10 z3, rest 60s z1), 3x(work 45s z3, rest 60s z1)',
    ],
  ])('%s: %s', (sport, text, steps) => expect(outline(read(sport, text).steps)).toBe(steps))

  it('times an “equal time” recovery after a distance', () => {
    const [effort, recovery] = read('run', '3 x 1600 tempo, equal time recovery').steps[0].steps
    expect(recovery.sec).toBeCloseTo(stepSeconds(effort, 'run', MIDDLING_PACES), -1)
  })
})

describe('intensity', () => {
  it.each([
    ['run', '6 x 800 @ 5k pace', { zone: 5, percent: [104, 107], label: '5k pace' }],
    ['run', '6 x 800 @ 800m pace', { zone: 5, percent: [116, 119] }],
    ['run', '3 x 5k @ MP', { zone: 3, goalPace: true }],
    ['run', '5 x 1k @ 8:00/mile', { target: { type: 'pace', low: 295, high: 301 } }],
    ['run', 'Mile repeats x4 at 8:00 pace', { target: { type: 'pace', low: 295, high: 301 } }],
    ['run', '4 x 1 mile at 4:45 pace', { target: { type: 'pace', low: 282, high: 288 } }],
    ['run', '8 x 400 in 96s', { target: { type: 'pace', low: 237, high: 243 } }],
    ['run', '6 x 800', { zone: 4, byEffort: true, label: 'Effort' }],
    ['run', '6 x 800 @ 3:30', { byEffort: true, label: '@ 3:30' }],
    ['run', '2 x 2 mi @ 6:30', { byEffort: true, label: '@ 6:30' }],
    ['run', '8 x 10s hill sprints', { zone: 5, byEffort: true, exercise: 'hill-sprint' }],
    ['bike', '4 x 10 min @ 190-200W', { zone: 4, target: { type: 'power', low: 190, high: 200 } }],
    ['bike', '3 x 12 min tempo', { zone: 3 }],
    ['swim', '6 x 200 @ CSS + 5', { zone: 3 }],
    ['strength', '3 x 8 push ups', { reps: 8, exercise: 'push-up' }],
  ])('%s: %s', (sport, text, step) => expect(firstEffort(sport, text)).toMatchObject(step))

  it('finds the same main set for every athlete', () => {
    const athletes = [
      { thresholdPaceSecPerKm: 190, ftpW: 400, cssSecPer100m: 65, pool: '25yd', units: 'imperial' },
      { thresholdPaceSecPerKm: null, ftpW: null, cssSecPer100m: null, pool: '25m', units: 'metric' },
      { ...MIDDLING_PACES, thresholdPaceSecPerKm: 480, ftpW: 110, cssSecPer100m: 170, units: 'metric' },
    ]
    const wrong = athletes.flatMap((profile) =>
      EXAMPLES.filter(({ sport, text, efforts }) => {
        const result = readShorthand(text, { sport, profile, race: 'half_ironman' })
        return String(result.ok ? effortsOf(result.steps) : null) !== String(efforts)
      }),
    )
    expect(wrong.map(({ text }) => text)).toEqual([])
  })
})

describe('what can’t be read', () => {
  it.each([
    ['run', '2k wu, 6-8 x 400', '6-8 x', 'leaves the number open'],
    ['run', '10 min wu, 20-25 min tempo', '20-25 min tempo', 'leaves the length open'],
    ['run', '5 x 90 secnds', '5 x 90 secnds', 'needs a unit'],
    ['run', '3 x 2m @ MP', '3 x 2m @ MP', 'needs a unit'],
    ['run', '6 x 800, 400', '6 x 800, 400', 'an effort or a recovery'],
    ['run', '3 x 800, 400, 200', '3 x 800, 400, 200', 'Put brackets'],
    ['run', '3 x (4 x 400, 60s rest', '(', 'never closed'],
    ['run', '6 x 800, and meet us 10 minutes early', 'meet us 10 minutes early', 'doesn’t read as a step'],
    ['bike', '3 x 10 min as 2 min hard, 1 min steady', '3 x 10 min as 2 min hard, 1 min steady', 'add up'],
    ['bike', '90 min Z2, then 15 min run', 'run', 'another sport'],
    ['bike', '4 x at 105%, 3 min easy', '4 x at 105%', 'no length to repeat'],
    ['swim', '10 x 2 laps', '10 x 2 laps', 'needs a unit'],
    ['strength', '3 x 10', '3 x 10', 'names no exercise'],
  ])('%s: %s', (sport, text, part, reason) => {
    const { message, part: span } = read(sport, text)
    expect(text.slice(span.from, span.to)).toBe(part)
    expect(message).toContain(`“${part}”`)
    expect(message).toContain(reason)
  })

  it.each([
    ['x'.repeat(2001), '2000 characters'],
    ['2 x (2 x (2 x (2 x 400)))', 'nest 3 deep'],
    ['('.repeat(900) + '400', 'nest 3 deep'],
    ['2 x '.repeat(400) + '400', 'nest 3 deep'],
    ['101 x 100', '100 times'],
    ['30 x (30 x 100)', '500 steps'],
    ['400 fast, '.repeat(81), '80 steps'],
    ['10 x 400 min', '12 hours'],
  ])('is past a limit (%#)', (text, limit) => expect(read('run', text).message).toContain(limit))
})

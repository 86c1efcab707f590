import { ANY_PHASE, CLASSIC, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, recovery, times, work } from '../steps'
import { FAST_RUN, jog, setBreak, STEADY_RUN, walk } from './parts'

const on = work(5, 'On', BY_EFFORT)
const surge = work(4, 'Surge', BY_EFFORT)
const briskFloat = recovery(2, 'Float: keep running well', BY_EFFORT)
const onOff = (count: number, sec: number) => times(count, on(`${sec}s`), briskFloat(`${sec}s`))
const top = work(5, 'Fast and even', { percent: [108, 115] })
const quicker = work(4, 'Quicker, near threshold', { percent: [98, 102] })
const slower = work(3, 'Slower, but still strong', { percent: [88, 92] })
const GEARS = [
  work(3, 'First gear', { percent: [88, 90] }),
  work(3, 'Second gear', { percent: [90, 92] }),
  work(3, 'Third gear', { percent: [92, 94] }),
  work(4, 'Fourth gear', { percent: [95, 97] }),
  work(4, 'Fifth gear', { percent: [97, 99] }),
  work(4, 'Sixth gear', { percent: [100, 102] }),
]
const cutdown = (length: '1000m' | '1mi', ...gears: number[]) => gears.map((gear) => GEARS[gear - 1]!(length))
const tenTwentyThirty = times(
  5,
  work(1, 'Slow jog', BY_EFFORT)('30s'),
  work(3, 'Moderate', BY_EFFORT)('20s'),
  work(5, 'Near sprint', BY_EFFORT)('10s'),
)

export const ROAD_CLASSICS: Family[] = [
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-mona-fartlek',
    name: 'Mona fartlek',
    aliases: ['Moneghetti fartlek', 'Mona session', 'Australian fartlek'],
    role: 'quality',
    zone: 5,
    phases: ANY_PHASE,
    purpose: 'Packs surges that get shorter and faster into one unbroken run, with floats of equal length.',
    feel: 'Busy and breathless. The floats are what make it hard.',
    tip: 'Use the same route each time and note how far you get.',
    mistake: 'Stopping to jog between the surges.',
    levels: [
      level('half', on('90s'), briskFloat('90s'), onOff(2, 60), onOff(2, 30), onOff(2, 15)),
      level('', onOff(2, 90), onOff(4, 60), onOff(4, 30), onOff(4, 15)),
    ],
  },
  {
    ...STEADY_RUN,
    ...CLASSIC,
    id: 'run-kenyan-fartlek',
    name: 'Kenyan fartlek',
    aliases: ['Iten fartlek', 'minute on minute off', 'one-ones', '1/1', '2/1'],
    role: 'quality',
    zone: 4,
    phases: ['base', 'build'],
    purpose: 'Builds a large amount of fast running out of a simple rhythm of on and off.',
    feel: 'Hypnotic. The fast minutes are strong, and the slow ones are really slow.',
    tip: 'Set a repeating timer and run it on dirt or grass, in company if you can.',
    mistake: 'Winning the first five surges.',
    levels: [
      level('12 × 1 min', times(12, surge('1min'), jog('1min'))),
      level('20 × 1 min', times(20, surge('1min'), jog('1min'))),
      level('25 × 1 min', times(25, surge('1min'), jog('1min'))),
      level('17 × 2 min', times(17, surge('2min'), jog('1min'))),
    ],
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-30-30',
    name: '30/30 run',
    aliases: ['Billat', 'thirty-thirties', '30 on 30 off', 'vVO2'],
    role: 'quality',
    zone: 5,
    phases: ['base', 'build', 'peak'],
    purpose: 'Keeps your oxygen uptake near its peak through efforts too short to tie up your legs.',
    feel: 'Playful for five minutes. After that your breathing never comes down.',
    tip: 'Pick two marks, and reach the far one in every effort.',
    mistake: 'Adding repetitions after you have started to fall short of the mark.',
    levels: [
      level('10 × 30 s', times(10, top('30s'), jog('30s'))),
      level('2 sets of 8 × 30 s', times(2, times(8, top('30s'), jog('30s')), setBreak('3min'))),
      level('20 × 30 s', times(20, top('30s'), jog('30s'))),
      level('3 sets of 10 × 30 s', times(3, times(10, top('30s'), jog('30s')), setBreak('3min'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...CLASSIC,
    id: 'run-10-20-30',
    name: '10-20-30 run',
    aliases: ['30-20-10', 'Copenhagen intervals', 'Bangsbo'],
    role: 'quality',
    zone: 5,
    phases: ['base', 'build'],
    purpose: 'Gives a sharp stimulus in little time, with three speeds in every minute.',
    feel: 'More like a game than a workout, until the last minute of each block.',
    tip: 'Count the seconds in your head: slow, then moderate, then fast.',
    mistake: 'Sprinting from cold in the first minute.',
    levels: [2, 3, 4].map((count) => level(`${count} blocks`, times(count, tenTwentyThirty, walk('2min')))),
  },
  {
    ...STEADY_RUN,
    ...CLASSIC,
    id: 'run-alternations',
    name: 'Alternations',
    aliases: [
      'Canova',
      'in-and-out kilometres',
      'wave tempo',
      'k on k off',
      'float kilometres',
      'alternating miles',
    ],
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak'],
    purpose:
      'Swings either side of race pace without a break, so that you learn to clear tiredness on the move.',
    feel: 'The quick parts are fine. Holding the slower ones up is the test.',
    tip: 'As you get fitter, speed up the slower parts and leave the quick ones alone.',
    mistake: 'Opening too wide a gap between the two paces.',
    levels: [
      level('4 × (400 + 600 m)', times(4, quicker('400m'), slower('600m'))),
      level('3 × (1 + 1 km)', times(3, quicker('1000m'), slower('1000m'))),
      level('5 × (1 + 1 km)', times(5, quicker('1000m'), slower('1000m'))),
      level('4 × (1 + 1 mile)', times(4, quicker('1mi'), slower('1mi'))),
      level('8 × (1 + 1 km)', times(8, quicker('1000m'), slower('1000m'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...CLASSIC,
    id: 'run-cutdown',
    name: 'Cutdown run',
    aliases: [
      'Hansons cutdown',
      'cut-down',
      'step-down run',
      'descending tempo',
      'Kenyan progression',
      'wind-up run',
    ],
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Takes a few seconds off every split, from steady running down to threshold.',
    feel: 'Too easy, then just right, then a test of whether you started slowly enough.',
    tip: 'Run a flat loop, so that each split can be compared with the last.',
    mistake: 'Using up two gears in the first change.',
    levels: [
      level('4 km', cutdown('1000m', 1, 3, 4, 6)),
      level('6 km', cutdown('1000m', 1, 2, 3, 4, 5, 6)),
      level('5 miles', cutdown('1mi', 1, 2, 3, 4, 6)),
      level('6 miles', cutdown('1mi', 1, 2, 3, 4, 5, 6)),
    ],
  },
]

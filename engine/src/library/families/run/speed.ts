import { level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, ladder, metres, minutes, recovery, times, work } from '../steps'
import { FAST_RUN, jog, setBreak } from './parts'

const uphill = work(5, 'Hard uphill', BY_EFFORT)
const jogDown = recovery(1, 'Jog back down', BY_EFFORT)
const hard = work(5, 'Hard', { percent: [103, 110] })
const fast = work(5, 'Fast and relaxed', { percent: [108, 115] })
const rungs = (...lengths: number[]) =>
  lengths.flatMap((length) => [hard(`${length}min`), jog(`${Math.min(length, 3)}min`)])

export const SPEED_RUNS: Family[] = [
  {
    ...FAST_RUN,
    id: 'run-hill-repeats',
    name: 'Hill repeats',
    role: 'quality',
    zone: 5,
    phases: ['base', 'build'],
    purpose: 'Works heart and legs near their limit while the slope softens each landing.',
    feel: 'Heavy breathing and burning thighs by the top, gone by the bottom.',
    tip: 'Pick a slope of 4 to 7 percent. Note where the first one ends and try to match it.',
    mistake: 'Bending at the waist, or pounding back down.',
    levels: [
      level('5 × 45 s', times(5, uphill('45s'), jogDown('90s'))),
      level('7 × 1 min', times(7, uphill('1min'), jogDown('90s'))),
      level(
        '3 × (90, 60, 30 s)',
        times(
          3,
          uphill('90s'),
          jogDown('2min'),
          uphill('1min'),
          jogDown('90s'),
          uphill('30s'),
          jogDown('1min'),
        ),
      ),
      level('2 sets of 4 × 90 s', times(2, times(4, uphill('90s'), jogDown('2min')), setBreak('2min'))),
      level('8 × 2 min', times(8, uphill('2min'), jogDown('150s'))),
    ],
  },
  {
    ...FAST_RUN,
    id: 'run-track',
    name: 'Track intervals',
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Raises aerobic power, the ceiling on every slower pace.',
    feel: 'Controlled for half of each repeat, then you have to concentrate to hold it.',
    tip: 'Any flat, measured path will do. Make the last repeat match the first.',
    mistake: 'Winning the first lap and surviving the rest.',
    levels: [
      level('4 × 600 m', times(4, hard('600m'), jog('300m'))),
      level('3 × (600 + 400 m)', times(3, hard('600m'), jog('300m'), hard('400m'), jog('200m'))),
      level('5 × 800 m', times(5, hard('800m'), jog('400m'))),
      level(
        '2 × (1000, 800, 600 m)',
        times(2, ladder(hard, metres(1000, 800, 600), jog('400m')), jog('400m')),
      ),
      level('7 × 800 m', times(7, hard('800m'), jog('400m'))),
    ],
  },
  {
    ...FAST_RUN,
    id: 'run-ladder',
    name: 'Ladder run',
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Develops aerobic power and a feel for pace over efforts of changing length.',
    feel: 'Toughest on the longest rung. The short ones come as a reward.',
    tip: 'Open at the pace that you can hold on the longest rung.',
    mistake: 'Sprinting the first short rung.',
    levels: [
      level('1-2-1 min', rungs(1, 2, 1)),
      level('1-2-3-2-1 min', rungs(1, 2, 3, 2, 1)),
      level('4-3-2-1-1 min', rungs(4, 3, 2, 1, 1)),
      level('2 × (1, 2, 4 min)', times(2, rungs(1, 2, 4))),
      level('1-2-3-4-3-2-1 min', rungs(1, 2, 3, 4, 3, 2, 1)),
    ],
  },
  {
    ...FAST_RUN,
    id: 'run-vo2',
    name: 'VO2 max run',
    role: 'quality',
    zone: 5,
    phases: ['base', 'build', 'peak'],
    purpose: 'Gathers minutes near your highest oxygen uptake, on any road and at any ability.',
    feel: 'Deep, fast breathing from the second minute. Hard, yet even.',
    tip: 'Think of the pace that you could race for about 15 minutes.',
    mistake: 'Standing still between efforts, which makes the next start harder.',
    levels: [
      level('4 × 2 min', times(4, hard('2min'), jog('2min'))),
      level('4 × 3 min', times(4, hard('3min'), jog('2min'))),
      level('4 × 4 min', times(4, hard('4min'), jog('3min'))),
      level('5-5-4-3-3 min', ladder(hard, minutes(5, 5, 4, 3, 3), jog('3min'))),
      level('4 × (4 + 2 min)', times(4, hard('4min'), jog('150s'), hard('2min'), jog('2min'))),
    ],
  },
  {
    ...FAST_RUN,
    id: 'run-short-reps',
    name: 'Short repeats',
    role: 'quality',
    zone: 5,
    phases: ['base', 'build', 'peak', 'taper'],
    purpose: 'Makes fast running economical, so that race pace feels unhurried.',
    feel: 'Quick and light. The legs work harder than the lungs.',
    tip: 'Run tall with loose hands, and end the set if your form goes.',
    mistake: 'Racing the clock on the last one and straining a hamstring.',
    levels: [
      level('6 × 200 m', times(6, fast('200m'), jog('200m'))),
      level('6 × 300 m', times(6, fast('300m'), jog('200m'))),
      level('3 × (200, 200, 400 m)', times(3, ladder(fast, metres(200, 200, 400), jog('200m')), jog('300m'))),
      level('8 × 400 m', times(8, fast('400m'), jog('300m'))),
      level('4 × (500, 300, 200 m)', times(4, ladder(fast, metres(500, 300, 200), jog('300m')), jog('200m'))),
    ],
  },
]

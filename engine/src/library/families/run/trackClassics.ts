import { CLASSIC, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, recovery, times, work } from '../steps'
import { FAST_RUN, hard, jog, milePace, setBreak } from './parts'

const yasso = work(5, '800 at Yasso pace', { percent: [103, 109] })
/** At half the speed, one lap takes as long as two did. */
const slowLap = recovery(1, 'Jog a lap in the time that the 800 took', { ...BY_EFFORT, percent: [50, 56] })
const tenK = work(4, '10K effort', { percent: [99, 102] })
const road = work(3, 'Strong and steady, off the track', { percent: [91, 94] })
const flatOut = work(5, 'All that you have left', BY_EFFORT)
const fiveK = work(5, '5K effort', { percent: [103, 108] })
const quickFloat = work(3, 'Float, without jogging')
const hammer = work(5, 'Hammer: much faster', BY_EFFORT)
const change = jog('90s')
const tempo = work(4, 'Tempo', { percent: [95, 100] })
const rung = (length: number) => [
  (length <= 400 ? milePace : hard)(`${length}m`),
  jog(length <= 400 ? '200m' : '400m'),
]
const pyramid = (...up: number[]) => [...up, ...up.slice(0, -1).reverse()].flatMap(rung)

export const TRACK_CLASSICS: Family[] = [
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-yasso',
    name: 'Yasso 800s',
    aliases: ['Yassos', 'Bart Yasso', 'marathon predictor'],
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose:
      'Sharpens a marathoner with 800s whose minutes and seconds match the marathon’s hours and minutes.',
    feel: 'Easy for the first three. The long jogs keep the rest within reach.',
    tip: 'A 3:50 marathoner runs each in about 3 min 50 s. Your range comes from your present fitness.',
    mistake: 'Reading it as a forecast. Without the long runs, it promises too much.',
    levels: [4, 6, 8, 10].map((count) =>
      level(`${count} × 800 m`, times(count, yasso('800m'), slowLap('400m'))),
    ),
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-michigan',
    name: 'The Michigan',
    aliases: ['Michigan workout', 'blend workout', 'track and tempo mix'],
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Swaps between fast laps and strong road running, as the surges of a race do.',
    feel: 'Relentless. The steady parts feel like rest only for their first minute.',
    tip: 'Measure a loop beside the track beforehand. Any two flat stretches will do.',
    mistake: 'Jogging the steady parts so as to impress on the track.',
    levels: [
      level(
        'short form',
        tenK('1200m'),
        change,
        road('1000m'),
        change,
        hard('800m'),
        change,
        road('1000m'),
        change,
        flatOut('400m'),
      ),
      level(
        '',
        tenK('1600m'),
        change,
        road('1mi'),
        change,
        tenK('1200m'),
        change,
        road('1mi'),
        change,
        hard('800m'),
        change,
        road('1mi'),
        change,
        flatOut('400m'),
      ),
    ],
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-deek-quarters',
    name: 'Deek’s quarters',
    aliases: ['Aussie quarters', 'Australian quarters', 'de Castella', 'float 400s'],
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Teaches you to recover at speed, with fast laps linked by brisk half-laps.',
    feel: 'Like a race with gear changes. There is never a moment to gather yourself.',
    tip: 'Time the whole run. You improve by floating faster.',
    mistake: 'Running the laps so hard that the floats become a shuffle.',
    levels: [5, 8].map((count) =>
      level(`${count} laps with floats`, times(count, fiveK('400m'), quickFloat('200m'))),
    ),
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-quarters',
    name: 'Quarters at 5K effort',
    aliases: ['400 repeats', 'quarter-mile repeats', 'Zatopek'],
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Piles up laps at 5K effort, slower than short repeats and many more of them.',
    feel: 'Trivial at first. The work lies in running the last lap like the first.',
    tip: 'Count in fours, with a line in the dirt or a stone for each set.',
    mistake: 'Running them at mile pace, at which nobody finishes this many.',
    levels: [
      level('2 sets of 5 × 400 m', times(2, times(5, fiveK('400m'), jog('200m')), setBreak('2min'))),
      level('3 sets of 4 × 400 m', times(3, times(4, fiveK('400m'), jog('200m')), setBreak('2min'))),
      level('16 × 400 m', times(16, fiveK('400m'), jog('200m'))),
      level('20 × 400 m', times(20, fiveK('400m'), jog('200m'))),
    ],
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-track-pyramid',
    name: 'Track pyramid',
    aliases: ['distance ladder', 'up and down ladder'],
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Runs through every track pace in one session, from mile speed to 5K effort and back.',
    feel: 'The way up is a negotiation, and the way down is a gift.',
    tip: 'Write the target for each length on your hand.',
    mistake: 'Carrying the pace of the first short one into the long ones.',
    levels: [
      level('200-400-600-400-200 m', pyramid(200, 400, 600)),
      level('200 up to 800 m and back', pyramid(200, 400, 600, 800)),
      level('400-800-1200-800-400 m', pyramid(400, 800, 1200)),
      level('400 up to 1000 m and back', pyramid(400, 600, 800, 1000)),
    ],
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-lumberjack',
    name: 'Lumberjack',
    aliases: ['tempo sandwich', 'mixed intervals', 'combo workout'],
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Puts tempo running between sets of fast laps, so that each is done on the other’s tiredness.',
    feel: 'The tempo feels slow after the laps, and the laps feel abrupt after the tempo.',
    tip: 'Look at your watch 30 seconds into each tempo, when you are likeliest to be too fast.',
    mistake: 'Treating the first set of laps as the session.',
    levels: [
      level(
        'one cut',
        times(4, fiveK('400m'), jog('1min')),
        tempo('10min'),
        jog('2min'),
        times(4, fiveK('400m'), jog('1min')),
      ),
      level(
        'two cuts',
        times(2, times(4, fiveK('400m'), jog('1min')), tempo('10min'), jog('2min')),
        times(4, fiveK('400m'), jog('1min')),
      ),
    ],
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-hammers',
    name: 'Hammer intervals',
    aliases: ['hammers', 'hammer workout'],
    role: 'quality',
    zone: 4,
    phases: ['peak'],
    purpose: 'Throws a much faster repetition into an even set, as a rival’s move does in a race.',
    feel: 'The hammer hurts, and the real work is getting back on pace after it.',
    tip: 'Keep the break after a hammer as short as all the others.',
    mistake: 'Easing off beforehand to save something for it.',
    levels: [
      level('one hammer', times(4, tenK('600m'), change), hammer('600m'), change, tenK('600m')),
      level('two hammers', times(2, times(3, tenK('800m'), change), hammer('800m'), change), tenK('800m')),
    ],
  },
]

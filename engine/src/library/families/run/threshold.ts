import { level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, ladder, metres, minutes, recovery, times, work } from '../steps'
import { easy, FAST_RUN, jog, setBreak, STEADY_RUN, steady, threshold } from './parts'

const tempo = work(3, 'Tempo')
const lowSteady = work(3, 'Lift the pace', { percent: [88, 91] })
const highSteady = work(3, 'Lift it again', { percent: [91, 94] })
const cruise = work(4, 'Cruise')
const under = work(4, 'Under: just below threshold', { percent: [95, 97] })
const over = work(4, 'Over: just above threshold', { percent: [100, 102] })
const surge = work(4, 'Surge', BY_EFFORT)
const float = recovery(2, 'Easy running')
const climb = work(3, 'Steady climb', BY_EFFORT)
const descend = recovery(1, 'Relax on the flat or downhill', BY_EFFORT)

export const THRESHOLD_RUNS: Family[] = [
  {
    ...STEADY_RUN,
    id: 'run-progression',
    name: 'Progression run',
    role: 'quality',
    zone: 3,
    phases: ['base', 'build'],
    purpose: 'Trains the patience to start slowly and finish faster.',
    feel: 'Like moving up through the gears. The end is brisk, never a race.',
    tip: 'Run out and back, and aim to come home a little quicker than you left.',
    mistake: 'Jumping straight to the final pace.',
    levels: [
      level('last 5 min steady', easy('12min'), steady('5min')),
      level('two gears, 5 + 5 min', easy('12min'), lowSteady('5min'), highSteady('5min')),
      level('two gears, 10 + 5 min', easy('15min'), lowSteady('10min'), highSteady('5min')),
      level('twice through the gears', times(2, easy('8min'), lowSteady('6min'), highSteady('4min'))),
      level(
        'three gears, 10 + 9 + 6 min',
        easy('15min'),
        work(3, 'First gear', { percent: [88, 90] })('10min'),
        work(3, 'Second gear', { percent: [90, 92] })('9min'),
        work(3, 'Top gear', { percent: [92, 94] })('6min'),
      ),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-tempo',
    name: 'Tempo run',
    role: 'quality',
    zone: 3,
    phases: ['base', 'build', 'peak'],
    purpose: 'Raises the pace that you can hold for a long time without strain.',
    feel: 'Purposeful and rhythmic. You could speak, but would rather not.',
    tip: 'Choose a route without crossings so that you can lock into a rhythm.',
    mistake: 'Turning it into a time trial. Faster is a different session, not a better one.',
    levels: [
      level('2 × 8 min', times(2, tempo('8min'), jog('2min'))),
      level('3 × 7 min', times(3, tempo('7min'), jog('90s'))),
      level('12-9-6 min', ladder(tempo, minutes(12, 9, 6), jog('2min'))),
      level('2 × 16 min', times(2, tempo('16min'), jog('3min'))),
      level('40 min unbroken', tempo('40min')),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-long-climbs',
    name: 'Long climbs',
    role: 'quality',
    zone: 3,
    phases: ['base', 'build'],
    purpose: 'Builds leg strength and even pacing for hilly roads and trails.',
    feel: 'Strong and patient, with the same breathing at the top as halfway up.',
    tip: 'Use a long drag or a rolling route. Shorten your stride as the slope steepens.',
    mistake: 'Chasing your flat pace uphill.',
    levels: [
      level('2 × 6 min', times(2, climb('6min'), descend('2min'))),
      level('3 × 6 min', times(3, climb('6min'), descend('2min'))),
      level('6-8-10 min', ladder(climb, minutes(6, 8, 10), descend('2min'))),
      level(
        '3 × 9 min, over the top',
        times(
          3,
          climb('8min'),
          work(3, 'Keep the effort over the crest', BY_EFFORT)('1min'),
          descend('3min'),
        ),
      ),
      level('3 × 12 min', times(3, climb('12min'), descend('4min'))),
    ],
  },
  {
    ...FAST_RUN,
    id: 'run-cruise',
    name: 'Cruise intervals',
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak', 'taper'],
    purpose: 'Lifts your threshold by gathering more time at it than one unbroken run would allow.',
    feel: 'Comfortably hard. You finish sure that you had one more in you.',
    tip: 'Keep moving in the breaks. They are short on purpose.',
    mistake: 'Running the first one at 5K pace because it feels easy.',
    levels: [
      level('4 × 4 min', times(4, cruise('4min'), jog('1min'))),
      level('7-6-5-3 min', ladder(cruise, minutes(7, 6, 5, 3), jog('90s'))),
      level('4 × 6 min', times(4, cruise('6min'), jog('90s'))),
      level('4 × 8 min', times(4, cruise('8min'), jog('2min'))),
      level('2 × (12 + 8 min)', times(2, cruise('12min'), jog('2min'), cruise('8min'), jog('2min'))),
    ],
  },
  {
    ...FAST_RUN,
    id: 'run-threshold-400s',
    name: 'Threshold 400s',
    role: 'quality',
    zone: 4,
    phases: ['base', 'build', 'peak'],
    purpose: 'Gives threshold work in pieces so small that your form never frays.',
    feel: 'Too easy for the first few, then a steady hum of effort.',
    tip: 'Check your time at halfway, and aim for laps within two seconds of each other.',
    mistake: 'Treating them as speed work. With breaks this short, you will not last.',
    levels: [
      level('6 × 400 m', times(6, threshold('400m'), jog('100m'))),
      level('2 sets of 4 × 400 m', times(2, times(4, threshold('400m'), jog('100m')), setBreak('1min'))),
      level('4 × (600 + 400 m)', times(4, ladder(threshold, metres(600, 400), jog('100m')), jog('200m'))),
      level('13 × 400 m', times(13, threshold('400m'), jog('100m'))),
      level('3 sets of 6 × 400 m', times(3, times(6, threshold('400m'), jog('100m')), setBreak('1min'))),
    ],
  },
  {
    ...FAST_RUN,
    id: 'run-over-unders',
    name: 'Over-under run',
    role: 'quality',
    zone: 4,
    phases: ['build'],
    purpose: 'Teaches you to absorb a surge or a hill and recover while still running fast.',
    feel: 'The overs bite. The unders bring only just enough relief.',
    tip: 'The change is small: about 15 seconds a kilometre, or 25 a mile.',
    mistake: 'Letting the unders sag into a jog.',
    levels: [
      level('2 × 6 min', times(2, times(2, under('2min'), over('1min')), jog('2min'))),
      level('2 × 9 min', times(2, times(3, under('2min'), over('1min')), jog('3min'))),
      level('3 × 8 min, changing every minute', times(3, times(4, under('1min'), over('1min')), jog('3min'))),
      level(
        '3 × 10 min, fast at both ends',
        times(3, over('2min'), under('6min'), over('2min'), jog('3min')),
      ),
      level('3 × 12 min', times(3, times(3, under('2min'), over('2min')), jog('3min'))),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-fartlek',
    name: 'Fartlek',
    role: 'quality',
    zone: 4,
    phases: ['base', 'build', 'taper'],
    purpose: 'Brings in faster running by feel, on any ground and with no splits to hit.',
    feel: 'Playful. Each surge is strong, and you keep running in between.',
    tip: 'Take it to a park or trail and let the terrain set the speed.',
    mistake: 'Surging so hard that you have to walk afterwards.',
    levels: [
      level('6 × 1 min', times(6, surge('1min'), float('1min'))),
      level('4 × (2 + 1 min)', times(4, surge('2min'), float('90s'), surge('1min'), float('1min'))),
      level('5-4-3-2-1 min', ladder(surge, minutes(5, 4, 3, 2, 1), float('90s'))),
      level('3 × (3, 2, 1 min)', times(3, ladder(surge, minutes(3, 2, 1), float('1min')), float('1min'))),
      level('8 × 3 min', times(8, surge('3min'), float('90s'))),
    ],
  },
]

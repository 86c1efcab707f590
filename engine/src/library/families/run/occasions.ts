import { alsoCalled, ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, ladder, minutes, recovery, times, work } from '../steps'
import { FAST_RUN, jog, SHORT_RUN, STEADY_RUN, stride, threshold } from './parts'

const incline = (percent: number) => work(3, `Steady at ${percent}% incline`, BY_EFFORT)
const roll = (percent: number) => work(2, `Easy at ${percent}% incline`, BY_EFFORT)
const flat = recovery(1, 'Jog with the belt flat')
const belt = work(4, 'Threshold at 1% incline')
const brisk = work(4, 'Brisk and relaxed')
const TREADMILL: Pick<Family, 'equipment' | 'indoors'> = { equipment: ['treadmill'], indoors: true }

export const OCCASION_RUNS: Family[] = [
  {
    ...SHORT_RUN,
    id: 'run-express',
    name: 'Express run',
    role: 'express',
    zone: 4,
    phases: ANY_PHASE,
    purpose: 'Keeps your threshold ticking over when half an hour is all you have.',
    feel: 'Brisk and businesslike. You are working, but not wrecked for the day.',
    tip: 'Start from your door, and treat the first effort as the end of the warm-up.',
    mistake: 'Going harder to make up for the short time.',
    levels: [
      level('4 × 1 min', times(4, threshold('1min'), jog('1min'))),
      level('4 × 2 min', times(4, threshold('2min'), jog('1min'))),
      level('4-3-2-1 min', ladder(threshold, minutes(4, 3, 2, 1), jog('1min'))),
      level('2 × 6 min', times(2, threshold('6min'), jog('90s'))),
      level('7-5-3 min', ladder(threshold, minutes(7, 5, 3), jog('90s'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...TREADMILL,
    id: 'run-treadmill',
    name: 'Treadmill incline',
    aliases: ['incline run', 'treadmill hills'],
    role: 'travel',
    zone: 3,
    phases: ['base', 'build'],
    purpose: 'Gives steady hill work in a hotel gym or on an icy day, with no downhill pounding.',
    feel: 'A strong, even climb. Lower the speed until you can speak in short sentences.',
    tip: 'Belts differ, so trust your breathing over the display.',
    mistake: 'Holding the rails, which takes the hill away.',
    levels: [
      level('3 × 5 min', times(3, incline(3)('5min'), flat('90s'))),
      level('3 × 6 min, steepening', times(3, incline(3)('3min'), incline(5)('3min'), flat('2min'))),
      level('5-7-7-5 min', ladder(incline(4), minutes(5, 7, 7, 5), flat('90s'))),
      level(
        '2 × 15 min summits',
        times(2, incline(3)('5min'), incline(6)('5min'), incline(4)('5min'), flat('3min')),
      ),
      level('5 × 7 min', times(5, incline(5)('7min'), flat('2min'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...TREADMILL,
    id: 'run-treadmill-easy',
    name: 'Treadmill rollers',
    role: 'travel',
    zone: 2,
    phases: ANY_PHASE,
    purpose: 'Moves an easy run indoors, with small changes of slope to share the load around your legs.',
    feel: 'Conversational all the way. Ease the speed as the belt rises.',
    tip: 'Use a fan and keep a bottle in reach. Indoors you heat up much sooner.',
    mistake: 'Keeping the same speed uphill and drifting into a hard run.',
    levels: [
      level('3 gentle rises', times(3, roll(1)('3min'), roll(3)('2min'))),
      level('3 two-step hills', times(3, roll(1)('4min'), roll(2)('2min'), roll(4)('2min'))),
      level('2 long hills', times(2, roll(1)('6min'), roll(3)('4min'), roll(5)('3min'), roll(2)('4min'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...TREADMILL,
    id: 'run-treadmill-threshold',
    name: 'Treadmill threshold',
    role: 'travel',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Moves a threshold session indoors, where the belt keeps the pace perfectly even.',
    feel: 'Comfortably hard, and warmer than the same pace outside.',
    tip: 'Change speed ten seconds early, because the belt takes time to respond.',
    mistake: 'Jumping onto the side rails of a moving belt to rest.',
    levels: [
      level('5 × 3 min', times(5, belt('3min'), flat('1min'))),
      level('3-5-7-5 min', ladder(belt, minutes(3, 5, 7, 5), flat('90s'))),
      level('5 × 5 min', times(5, belt('5min'), flat('1min'))),
      level('2 × (10 + 5 min)', times(2, belt('10min'), flat('2min'), belt('5min'), flat('90s'))),
    ],
  },
  {
    ...FAST_RUN,
    id: 'run-test',
    name: 'Run test',
    aliases: ['field test', 'threshold test', 'LTHR test', 'heart rate test'],
    role: 'test',
    zone: 4,
    phases: ['base', 'build'],
    purpose: 'Measures your fitness so that your paces and forecast rest on a real result.',
    feel: 'A race against yourself: controlled, then hard, then everything you have.',
    tip: 'Use the same flat route each time, come rested, and enter the result afterwards.',
    mistake: 'A fast first five minutes, which makes the result read too slow.',
    levels: [
      alsoCalled(
        ['5K time trial'],
        level('5K time trial', work(4, '5 km, as fast as you can hold evenly', BY_EFFORT)('5000m')),
      ),
      level(
        '30 min time trial',
        work(4, 'Settle into your best even effort', BY_EFFORT)('10min'),
        work(4, 'Press lap and hold on: this pace is your threshold', BY_EFFORT)('20min'),
      ),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-opener',
    name: 'Pre-race opener run',
    aliases: ['pre-race shakeout', 'day before the race'],
    role: 'opener',
    zone: 4,
    phases: ['taper'],
    purpose: 'Wakes the legs a day or two before a race without spending anything.',
    feel: 'Short and snappy. You should want to do more.',
    tip: 'Wear your race kit as a last check. Sluggish legs today are normal.',
    mistake: 'Adding one more effort for reassurance.',
    levels: [
      level('3 × 1 min', times(3, brisk('1min'), jog('1min'))),
      level('4 × 90 s and strides', times(4, brisk('90s'), jog('90s')), times(2, stride('15s'), jog('45s'))),
    ],
  },
]

import { alsoCalled, ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, ladder, minutes, times, work } from '../steps'
import { HARD_RIDE, ON_TRAINER, setBreak, SHORT_RIDE, spin, STEADY_RIDE, threshold } from './parts'

const hard = work(5, 'Hard')
const on = work(5, 'On', { percent: [112, 120] })
const punch = work(5, 'Punch it', BY_EFFORT)
const firm = work(3, 'Firm resistance', BY_EFFORT)
const quick = work(3, 'Lighter resistance, quick legs', BY_EFFORT)
const brisk = work(4, 'Brisk and smooth')
const ramp = (zone: 2 | 3 | 4 | 5, label = 'One step up') => work(zone, label, BY_EFFORT)('1min')

export const HARD_RIDES: Family[] = [
  {
    ...HARD_RIDE,
    id: 'bike-vo2',
    name: 'VO2 max ride',
    aliases: ['aerobic power', 'MAP intervals'],
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Lifts your aerobic ceiling, which gives your FTP room to grow.',
    feel: 'Gasping by the end of each effort, but able to repeat it.',
    tip: 'Spin at 95 rpm or more so that your lungs give out before your legs.',
    mistake: 'Sprinting the first 20 seconds.',
    levels: [
      level('5 × 2 min', times(5, hard('2min'), spin('2min'))),
      level('4 × 3 min', times(4, hard('3min'), spin('3min'))),
      level('5-4-3-2-2 min', ladder(hard, minutes(5, 4, 3, 2, 2), spin('3min'))),
      level('5 × 4 min', times(5, hard('4min'), spin('3min'))),
      level('5 × 5 min', times(5, hard('5min'), spin('4min'))),
      level('8 × 3 min', times(8, hard('3min'), spin('2min'))),
      level('6 × 4 min', times(6, hard('4min'), spin('2min'))),
    ],
  },
  {
    ...HARD_RIDE,
    ...ON_TRAINER,
    id: 'bike-30-30',
    name: 'Trainer 30/30s',
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Keeps your oxygen uptake high for longer than one unbroken effort could.',
    feel: 'Easy for the first few. Then the breaks seem to shrink.',
    tip: 'Wind up your cadence three seconds before each effort starts.',
    mistake: 'Stopping the pedals in the breaks.',
    levels: [
      level('10 × 30 s', times(10, on('30s'), spin('30s'))),
      level('2 sets of 8 × 30 s', times(2, times(8, on('30s'), spin('30s')), setBreak('3min'))),
      level(
        '12, then 8 × 30 s',
        times(12, on('30s'), spin('30s')),
        setBreak('4min'),
        times(8, on('30s'), spin('30s')),
      ),
      level(
        '3 sets of 8 × 30 s, long first effort',
        times(3, hard('1min'), spin('30s'), times(7, on('30s'), spin('30s')), setBreak('3min')),
      ),
      level('30 × 30 s', times(30, on('30s'), spin('30s'))),
    ],
  },
  {
    ...HARD_RIDE,
    id: 'bike-punches',
    name: 'Punchy efforts',
    aliases: ['anaerobic intervals', 'attacks', 'power intervals'],
    role: 'quality',
    zone: 5,
    phases: ['base', 'build', 'peak'],
    purpose: 'Prepares you for short rises, overtakes and the drive out of every corner.',
    feel: 'Sharp and leg-burning, and over just as it gets unpleasant.',
    tip: 'A rolling loop is ideal: push each rise and spin the rest.',
    mistake: 'Going all-out early, so that the later efforts are only threshold.',
    levels: [
      level('6 × 1 min', times(6, punch('1min'), spin('2min'))),
      level('3 × (40, 60, 80 s)', times(3, ladder(punch, ['40s', '60s', '80s'], spin('80s')), spin('2min'))),
      alsoCalled(
        ['40/20s'],
        level('2 sets of 8 × 40/20', times(2, times(8, punch('40s'), spin('20s')), setBreak('5min'))),
      ),
      level('9 × 90 s', times(9, punch('90s'), spin('2min'))),
      level(
        '4 × (2 min + 4 × 30 s)',
        times(4, punch('2min'), spin('1min'), times(4, punch('30s'), spin('30s')), setBreak('3min')),
      ),
    ],
  },
  {
    ...SHORT_RIDE,
    ...ON_TRAINER,
    id: 'bike-express',
    name: 'Trainer express',
    role: 'express',
    zone: 4,
    phases: ANY_PHASE,
    purpose: 'Fits real threshold work into half an hour or less.',
    feel: 'Straight to business, and finished before it drags.',
    tip: 'Leave the bike set up with a full bottle, so that no time goes on getting ready.',
    mistake: 'Cutting the warm-up, which is already as short as it can be.',
    levels: [
      level('4 × 1 min', times(4, threshold('1min'), spin('1min'))),
      level('4 × 2 min', times(4, threshold('2min'), spin('1min'))),
      level('2-3-4-3 min', ladder(threshold, minutes(2, 3, 4, 3), spin('1min'))),
      level('3 × 5 min', times(3, threshold('5min'), spin('1min'))),
      level('2 × 8 min', times(2, threshold('8min'), spin('1min'))),
    ],
  },
  {
    ...STEADY_RIDE,
    ...ON_TRAINER,
    id: 'bike-hotel',
    name: 'Hotel bike',
    aliases: ['Peloton', 'spin class', 'gym bike', 'exercise bike'],
    role: 'travel',
    zone: 3,
    phases: ANY_PHASE,
    purpose: 'Holds your cycling fitness on any gym bike, by feel alone.',
    feel: 'Steady and sweaty, with breath for short sentences.',
    tip: 'Set the saddle so that your knee is almost straight with your heel on the pedal.',
    mistake: 'Believing the watts on an unfamiliar machine.',
    levels: [
      level('2 × 7 min', times(2, firm('7min'), spin('2min'))),
      level('3 × (4 min firm + 2 min quick)', times(3, firm('4min'), quick('2min'), spin('2min'))),
      level('10-8-6 min', ladder(firm, minutes(10, 8, 6), spin('2min'))),
      level('2 × 15 min, changing gear', times(2, times(3, firm('3min'), quick('2min')), spin('3min'))),
      level('4 × 8 min', times(4, firm('8min'), spin('2min'))),
    ],
  },
  {
    ...HARD_RIDE,
    id: 'bike-test',
    name: 'FTP test',
    role: 'test',
    zone: 4,
    phases: ['base', 'build'],
    purpose: 'Measures your FTP so that your bike zones and race watts are your own.',
    feel: 'Manageable at first, and the hardest thing you do this month by the end.',
    tip: 'You need a power meter or a smart trainer. FTP is 95% of your 20-minute average, or 75% of your best minute on the ramp, which rises by about 6% of your expected FTP a step.',
    mistake: 'Testing on tired legs, which sets every zone too low.',
    levels: [
      level(
        '20 min',
        work(4, 'Hard, to open the legs', BY_EFFORT)('3min'),
        spin('5min'),
        work(4, 'Best even effort, all-out by the end: note your average power', BY_EFFORT)('20min'),
      ),
      {
        ...level(
          'ramp',
          ramp(2, 'Start at about half your expected FTP'),
          times(3, ramp(2)),
          times(3, ramp(3)),
          times(3, ramp(4)),
          times(8, ramp(5, 'One step up. Stop when you cannot hold it')),
        ),
        ...ON_TRAINER,
      },
    ],
  },
  {
    ...STEADY_RIDE,
    id: 'bike-opener',
    name: 'Pre-race opener ride',
    role: 'opener',
    zone: 4,
    phases: ['taper'],
    purpose: 'Primes your legs and proves that the bike works before race day.',
    feel: 'Lively, and over too soon.',
    tip: 'Ride your race set-up, run through every gear and test both brakes.',
    mistake: 'Riding the whole course to have a look at it.',
    levels: [
      level('3 × 1 min', times(3, brisk('1min'), spin('1min')), work(2, 'Easy riding')('4min')),
      level('3 × 3 min', times(3, brisk('3min'), spin('3min'))),
    ],
  },
]

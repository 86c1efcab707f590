import { level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, recovery, rest, times, work } from '../steps'
import { easy, HARD_SWIM, series, set, STEADY_SWIM, steady } from './parts'

const css = work(4, 'Threshold (CSS)')
const fast = work(5, 'Fast')
const loosen = recovery(1, 'Very easy, any stroke')
const trial = (label: string) => work(5, label, BY_EFFORT)
const brisk = work(4, 'Brisk and long')

export const HARD_SWIMS: Family[] = [
  {
    ...HARD_SWIM,
    id: 'swim-css-short',
    name: 'CSS short repeats',
    aliases: ['T pace', 'critical swim speed', 'race-pace 100s'],
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak', 'taper'],
    purpose: 'Raises your critical swim speed (CSS), the pace that you can hold for about 1500 m.',
    feel: 'Easy for three repeats, then harder and harder to hold the same time.',
    tip: 'Check every repeat. All should fall within two seconds of each other.',
    mistake: 'Going faster and resting longer, which trains something else.',
    levels: [
      level('6 × 100', set(6, css, 100, 20)),
      level('6 × (100 + 50)', times(6, series(css, [100, 50], 15))),
      level('10 × 100', set(10, css, 100, 15)),
      level('5 × 150, then 7 × 100', set(5, css, 150, 20), set(7, css, 100, 15)),
      level('18 × 100', set(18, css, 100, 15)),
      level('20 × 100', set(20, css, 100, 15)),
      level('4 sets of 6 × 100', times(4, set(6, css, 100, 10), loosen('50m'))),
    ],
  },
  {
    ...HARD_SWIM,
    id: 'swim-css-long',
    name: 'CSS long repeats',
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Stretches how far you can hold threshold pace with your stroke intact.',
    feel: 'Smooth for the first half of each swim, and a test of focus in the second.',
    tip: 'Glance at your first 100. If it is faster than the range, ease off at once.',
    mistake: 'Shortening your stroke and spinning your arms as you tire.',
    levels: [
      level('3 × 200', set(3, css, 200, 25)),
      level('300-250-200-150', series(css, [300, 250, 200, 150], 30)),
      level('4 × 300', set(4, css, 300, 30)),
      level('2 × (400 + 2 × 200)', times(2, css('400m'), rest('40s'), set(2, css, 200, 20))),
      level('5 × 400', set(5, css, 400, 40)),
      level('10 × 200', set(10, css, 200, 20)),
      level('8 × 300', set(8, css, 300, 25)),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-gears',
    name: 'Swim gear changes',
    aliases: ['descending', 'descending set', 'descend', 'build set'],
    role: 'quality',
    zone: 4,
    phases: ['base', 'build'],
    purpose: 'Gives you three distinct paces, so that you can bridge to faster feet or settle down.',
    feel: 'Each gear is clearly quicker than the last, and the top one is still controlled.',
    tip: 'Find the speed with a firmer pull before you raise your stroke rate.',
    mistake: 'Swimming the easy one too fast, so that all three come out the same.',
    levels: [
      level(
        '4 × three 50s',
        times(4, easy('50m'), rest('10s'), steady('50m'), rest('10s'), css('50m'), rest('25s')),
      ),
      level(
        '3 × three 100s',
        times(3, easy('100m'), rest('10s'), steady('100m'), rest('15s'), css('100m'), rest('30s')),
      ),
      level('4 × 300, building', times(4, easy('100m'), steady('100m'), css('100m'), rest('30s'))),
      level(
        '3 × (200 easy, 200 steady, 150 hard)',
        times(3, easy('200m'), rest('10s'), steady('200m'), rest('15s'), css('150m'), rest('30s')),
      ),
    ],
  },
  {
    ...HARD_SWIM,
    id: 'swim-speed',
    name: 'Swim speed',
    aliases: ['VO2 swim', 'lactate set', 'swim sprints'],
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Builds the turnover to get clear at the start and round the first buoy.',
    feel: 'Fast and high in the water, with heavy arms at the end of each.',
    tip: 'Take all the rest, and breathe as often as you like.',
    mistake: 'Thrashing. If the times slow while the effort rises, lengthen the stroke.',
    levels: [
      level('8 × 25', set(8, fast, 25, 25), set(2, easy, 150, 20)),
      level('6 × 50', set(6, fast, 50, 35), set(2, easy, 150, 20)),
      level('3 × (75, 50, 25)', times(3, series(fast, [75, 50, 25], 35), loosen('100m'))),
      level('3 × (100 + 2 × 50)', times(3, fast('100m'), rest('60s'), set(2, fast, 50, 35), loosen('100m'))),
      level('2 sets of 8 × 50', times(2, set(8, fast, 50, 35), loosen('200m'))),
      level('10 × 100', set(10, fast, 100, 50)),
    ],
  },
  {
    ...HARD_SWIM,
    id: 'swim-test',
    name: 'CSS test',
    aliases: ['critical swim speed test', 'swim time trial'],
    role: 'test',
    zone: 5,
    phases: ['base', 'build'],
    purpose: 'Measures your critical swim speed (CSS), from which every swim pace is set.',
    feel: 'As fast as you can go while keeping the pace even.',
    tip: 'CSS per 100 is half the gap between your 400 and 200 times, or your average pace over the 1000.',
    mistake: 'Miscounting lengths. Ask someone to count, or use a watch.',
    levels: [
      level(
        '400 + 200',
        trial('400 time trial: note the time')('400m'),
        rest('60s'),
        loosen('200m'),
        rest('60s'),
        trial('200 time trial: note the time')('200m'),
      ),
      level(
        '1000 time trial',
        work(4, '1000 time trial, all-out by the end: note the time', BY_EFFORT)('1000m'),
      ),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-opener',
    name: 'Pre-race opener swim',
    role: 'opener',
    zone: 4,
    phases: ['taper'],
    purpose: 'Refreshes your feel for the water in the last days before a race.',
    feel: 'Crisp and easy. You get out while it still feels good.',
    tip: 'Wear your race goggles, and check them for leaks.',
    mistake: 'Trying out a change to your stroke.',
    levels: [
      level('4 × 50', set(4, brisk, 50, 30), easy('100m')),
      level('4 × 100', set(4, brisk, 100, 30), easy('100m')),
    ],
  },
]

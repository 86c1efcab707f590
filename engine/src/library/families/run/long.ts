import { level, rehearsing } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, GOAL_PACE, ladder, minutes, times, work } from '../steps'
import { easy, float, steady, STEADY_RUN, stride } from './parts'

const marathon = work(3, 'Marathon pace', GOAL_PACE)
const half = work(4, 'Half-marathon pace', GOAL_PACE)
const slowEasy = work(2, 'Slow end of easy', { percent: [78, 82] })
const quickEasy = work(2, 'Quick end of easy', { percent: [83, 87] })
const pickUp = work(2, 'Pick up to a quicker, lighter stride', BY_EFFORT)
const thirds = (slow: number, quick: number, last: number) => [
  slowEasy(`${slow}min`),
  quickEasy(`${quick}min`),
  steady(`${last}min`),
]

export const LONG_RUNS: Family[] = [
  {
    ...STEADY_RUN,
    ...rehearsing('marathon'),
    id: 'run-long-marathon-pace',
    name: 'Marathon-pace long run',
    aliases: ['marathon simulation', 'marathon simulator', 'dress rehearsal', 'quality long run'],
    role: 'long',
    zone: 3,
    phases: ['build', 'peak'],
    purpose: 'Asks for marathon pace when your legs already have an hour or so in them.',
    feel: 'The nearest that training comes to the second half of the race.',
    tip: 'Start at your race’s hour, after your race breakfast, and fuel as you will on the day.',
    mistake: 'Doing one every weekend. Put a plain long run between them.',
    levels: [
      level('2 × 12 min', easy('45min'), times(2, marathon('12min'), float('3min'))),
      level('3 × 12 min', easy('50min'), times(3, marathon('12min'), float('4min'))),
      level('2 × 25 min', easy('55min'), times(2, marathon('25min'), float('5min'))),
      level('the last hour', easy('70min'), marathon('60min')),
      level('30-25-20 min', easy('60min'), ladder(marathon, minutes(30, 25, 20), float('5min'))),
      level('2 × 45 min', easy('45min'), times(2, marathon('45min'), float('5min'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...rehearsing('half'),
    id: 'run-long-half-pace',
    name: 'Half-marathon-pace long run',
    aliases: ['half marathon simulation', 'quality long run'],
    role: 'long',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Finds half-marathon pace late in a long run, where the race will ask for it.',
    feel: 'Harder to start than on fresh legs, then surprisingly smooth.',
    tip: 'Plan the route so that the fast part falls on open, level ground.',
    mistake: 'Forcing the pace on a bad day. Finish easy instead.',
    levels: [
      level('2 × 6 min', easy('45min'), times(2, half('6min'), float('3min'))),
      level('2 × 10 min', easy('50min'), times(2, half('10min'), float('3min'))),
      level('3 × 10 min', easy('50min'), times(3, half('10min'), float('3min'))),
      level('15-12-10 min', easy('55min'), ladder(half, minutes(15, 12, 10), float('3min'))),
      level('2 × 20 min', easy('60min'), times(2, half('20min'), float('4min'))),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-long-progressive',
    name: 'Progressive long run',
    aliases: ['progression long run', 'negative split long run', 'thirds', '3/1 run'],
    role: 'long',
    zone: 3,
    phases: ['base', 'build', 'peak'],
    distances: ['10k', 'half', 'marathon', 'half_ironman'],
    purpose: 'Makes a habit of running the second half of a long run faster than the first.',
    feel: 'Lazy, then lively, then purposeful, with no sudden change between them.',
    tip: 'Let each step up come from a longer stride, without a push.',
    mistake: 'Reaching the top gear with half of the run still to go.',
    levels: [
      level('last 10 min steady', thirds(25, 25, 10)),
      level('last 15 min steady', thirds(30, 30, 15)),
      level('last 25 min steady', thirds(35, 35, 25)),
      level('last 35 min steady', thirds(40, 40, 35)),
      level('last 45 min steady', thirds(45, 45, 45)),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-medium-long',
    name: 'Medium-long run',
    aliases: ['Pfitzinger', 'midweek long run', 'MLR', 'semi-long run', 'general aerobic', 'sorta long run'],
    role: 'easy',
    zone: 2,
    phases: ['base', 'build', 'peak'],
    distances: ['half', 'marathon', 'half_ironman', 'full_ironman'],
    byChoice: true,
    purpose: 'Gives the week a second dose of endurance, at about two thirds of the long run.',
    feel: 'An easy run that goes on a bit, with tired but willing legs at the end.',
    tip: 'Put it midweek, at least two days from the long run.',
    mistake: 'Racing it because it is shorter than Sunday’s.',
    levels: [
      level('in two gears', times(2, slowEasy('12min'), quickEasy('16min'))),
      level('strides to finish', easy('55min'), times(5, stride('20s'), float('100s'))),
      level('a pick-up every 10 min', times(8, easy('9min'), pickUp('1min'))),
    ],
  },
]

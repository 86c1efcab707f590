import { level, rehearsing } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, GOAL_PACE, ladder, metres, minutes, recovery, times, work } from '../steps'
import { easy, FAST_RUN, jog, STEADY_RUN } from './parts'

const fiveK = work(5, '5K pace', GOAL_PACE)
const tenK = work(4, '10K pace', GOAL_PACE)
const half = work(4, 'Half-marathon pace', GOAL_PACE)
const marathon = work(3, 'Marathon pace', GOAL_PACE)
const sprint = work(4, 'Sprint-triathlon run pace', GOAL_PACE)
const olympic = work(4, 'Olympic-triathlon run pace', GOAL_PACE)
const halfTri = work(3, 'Half-distance run pace', GOAL_PACE)
const fullTri = work(2, 'Full-distance run pace', GOAL_PACE)
const float = recovery(2, 'Easy running')
const aidStation = recovery(1, 'Walk and drink', BY_EFFORT)

export const RACE_PACE_RUNS: Family[] = [
  {
    ...FAST_RUN,
    ...rehearsing('5k'),
    id: 'run-5k-pace',
    name: '5K pace',
    zone: 5,
    purpose: 'Fixes your 5K rhythm in your legs so that you find it from the gun.',
    feel: 'Smooth at first and demanding by the end, like the middle of the race.',
    tip: 'Run one repeat without looking at your watch, then check how close you were.',
    mistake: 'Beating the pace. The skill is hitting it.',
    levels: [
      level('6 × 400 m', times(6, fiveK('400m'), jog('200m'))),
      level('5 × 600 m', times(5, fiveK('600m'), jog('250m'))),
      level('3 × (800 + 400 m)', times(3, fiveK('800m'), jog('300m'), fiveK('400m'), jog('200m'))),
      level('1000-1000-800-800-600 m', ladder(fiveK, metres(1000, 1000, 800, 800, 600), jog('400m'))),
      level('5 × 1000 m', times(5, fiveK('1000m'), jog('400m'))),
    ],
  },
  {
    ...FAST_RUN,
    ...rehearsing('10k'),
    id: 'run-10k-pace',
    name: '10K pace',
    zone: 4,
    purpose: 'Rehearses 10K pace in longer and longer pieces until the whole seems possible.',
    feel: 'Firm but sustainable. Only the last repeat needs willpower.',
    tip: 'Wear your race shoes for at least one of these.',
    mistake: 'Slipping into 5K pace on the shorter repeats.',
    levels: [
      level('4 × 800 m', times(4, tenK('800m'), jog('200m'))),
      level('4 × 1000 m', times(4, tenK('1000m'), jog('200m'))),
      level('2000-1600-1000-600 m', ladder(tenK, metres(2000, 1600, 1000, 600), jog('300m'))),
      level('4 × 1600 m', times(4, tenK('1600m'), jog('300m'))),
      level('4 × 2000 m', times(4, tenK('2000m'), jog('400m'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...rehearsing('half'),
    id: 'run-half-pace',
    name: 'Half-marathon pace',
    zone: 4,
    purpose: 'Makes half-marathon pace feel like a groove that you can stay in.',
    feel: 'Strong and controlled, with deep but regular breathing.',
    tip: 'Practise drinking at this pace during the longer efforts.',
    mistake: 'Banking time early, a habit that costs minutes on race day.',
    levels: [
      level('3 × 6 min', times(3, half('6min'), jog('2min'))),
      level('3 × 8 min', times(3, half('8min'), jog('2min'))),
      level('14-10-6 min', ladder(half, minutes(14, 10, 6), jog('2min'))),
      level('2 × (13 + 6 min)', times(2, half('13min'), float('2min'), half('6min'), float('2min'))),
      level('3 × 16 min', times(3, half('16min'), jog('3min'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...rehearsing('marathon'),
    id: 'run-marathon-pace',
    name: 'Marathon pace',
    zone: 3,
    purpose: 'Teaches your legs and stomach the exact rhythm of your marathon.',
    feel: 'Held back early and honest late. If it is a fight, the pace is too fast.',
    tip: 'Use the shoes, gels and drink that you plan to race with.',
    mistake: 'Running faster to prove your fitness, and so rehearsing the wrong pace.',
    levels: [
      level('2 × 10 min', times(2, marathon('10min'), float('2min'))),
      level('2 × 15 min', times(2, marathon('15min'), float('3min'))),
      level('20-15-10 min', ladder(marathon, minutes(20, 15, 10), float('3min'))),
      level('5 × 12 min', times(5, marathon('12min'), float('2min'))),
      level('15 + 45 + 15 min', ladder(marathon, minutes(15, 45, 15), float('4min'))),
      level('3 × 30 min', times(3, marathon('30min'), float('5min'))),
    ],
  },
  {
    ...FAST_RUN,
    ...rehearsing('sprint'),
    id: 'run-sprint-tri-pace',
    name: 'Sprint-triathlon run pace',
    zone: 4,
    purpose: 'Rehearses the quick 5 km that ends a sprint triathlon.',
    feel: 'Sharp, a shade easier than an open 5K.',
    tip: 'Start each effort with short, quick steps, as you will out of transition.',
    mistake: 'Aiming for your fresh 5K pace, which the bike leg will take away.',
    levels: [
      level('4 × 3 min', times(4, sprint('3min'), jog('90s'))),
      level('5-4-3-3 min', ladder(sprint, minutes(5, 4, 3, 3), jog('90s'))),
      level('3 × (4 + 2 min)', times(3, sprint('4min'), jog('1min'), sprint('2min'), jog('90s'))),
      level('10 min, then 4 × 3 min', sprint('10min'), jog('2min'), times(4, sprint('3min'), jog('1min'))),
      level(
        '3 × 8 min, fast turnaround',
        times(
          3,
          sprint('4min'),
          work(4, 'Turn sharply and get back to pace', GOAL_PACE)('4min'),
          jog('2min'),
        ),
      ),
    ],
  },
  {
    ...FAST_RUN,
    ...rehearsing('olympic'),
    id: 'run-olympic-pace',
    name: 'Olympic-triathlon run pace',
    zone: 4,
    purpose: 'Rehearses an even 10 km at the pace that you can hold after 40 km of riding.',
    feel: 'Pressing but repeatable, with the last effort as tidy as the first.',
    tip: 'Running it the day after a ride gives a truer picture.',
    mistake: 'A fast first minute in every effort.',
    levels: [
      level('3 × 5 min', times(3, olympic('5min'), jog('90s'))),
      level('5-7-9 min', ladder(olympic, minutes(5, 7, 9), jog('2min'))),
      level('4 × 7 min', times(4, olympic('7min'), jog('90s'))),
      level('15 min, then 4 × 5 min', olympic('15min'), jog('3min'), times(4, olympic('5min'), jog('1min'))),
      level('3 × 13 min', times(3, olympic('13min'), jog('2min'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...rehearsing('half_ironman'),
    id: 'run-half-tri-pace',
    name: 'Half-distance run pace',
    zone: 3,
    purpose: 'Sets the restrained rhythm of a half marathon run after 90 km on the bike.',
    feel: 'Surprisingly comfortable on fresh legs. That is how it should be.',
    tip: 'Drink in every break, and take a gel in the longer versions.',
    mistake: 'Using your open half-marathon pace.',
    levels: [
      level('2 × 9 min', times(2, halfTri('9min'), jog('2min'))),
      level('4 × 7 min with drink stops', times(4, halfTri('7min'), aidStation('30s'))),
      level('8-12-16 min', ladder(halfTri, minutes(8, 12, 16), jog('2min'))),
      level('2 × 22 min after an easy start', easy('15min'), times(2, halfTri('22min'), jog('3min'))),
      level('3 × 20 min', times(3, halfTri('20min'), jog('3min'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...rehearsing('full_ironman'),
    id: 'run-full-tri-pace',
    name: 'Full-distance run pace',
    zone: 2,
    purpose: 'Rehearses running from one aid station to the next and walking while you drink.',
    feel: 'Easy enough to keep up all day, and to digest food.',
    tip: 'Walk briskly and restart on a count, so that the breaks stay short.',
    mistake: 'Saving the walks until you need them. By then they no longer help.',
    levels: [
      level('3 × 7 min', times(3, fullTri('7min'), aidStation('30s'))),
      level('5 × 9 min', times(5, fullTri('9min'), aidStation('1min'))),
      level('5 × 14 min', times(5, fullTri('14min'), aidStation('1min'))),
      level(
        '3 × 19 min, then 4 × 9 min',
        times(3, fullTri('19min'), aidStation('1min')),
        times(4, fullTri('9min'), aidStation('1min')),
      ),
      level('13 × 9 min', times(13, fullTri('9min'), aidStation('1min'))),
    ],
  },
]

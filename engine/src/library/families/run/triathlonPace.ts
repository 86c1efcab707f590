import { level, rehearsing } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, GOAL_PACE, ladder, minutes, recovery, times, work } from '../steps'
import { easy, FAST_RUN, jog, STEADY_RUN } from './parts'

const sprint = work(4, 'Sprint-triathlon run pace', GOAL_PACE)
const olympic = work(4, 'Olympic-triathlon run pace', GOAL_PACE)
const halfTri = work(3, 'Half-distance run pace', GOAL_PACE)
const fullTri = work(2, 'Full-distance run pace', GOAL_PACE)
const aidStation = recovery(1, 'Walk and drink', BY_EFFORT)

export const TRIATHLON_PACE_RUNS: Family[] = [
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
      level('12-8-4-2 min', ladder(sprint, minutes(12, 8, 4, 2), jog('90s'))),
      level('2 × 14 min', times(2, sprint('14min'), jog('2min'))),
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
      level('18-14-10 min', ladder(olympic, minutes(18, 14, 10), jog('150s'))),
      level('4 × 11 min', times(4, olympic('11min'), jog('90s'))),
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
      level('6 × 10 min with drink stops', easy('15min'), times(6, halfTri('10min'), aidStation('30s'))),
      level(
        '40 + 20 min on tired legs',
        easy('30min'),
        halfTri('40min'),
        aidStation('1min'),
        halfTri('20min'),
      ),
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
      level('7 × 19 min', times(7, fullTri('19min'), aidStation('1min'))),
    ],
  },
]

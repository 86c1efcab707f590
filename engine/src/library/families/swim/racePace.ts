import { level, rehearsing } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, GOAL_PACE, rest, times, work } from '../steps'
import { HARD_SWIM, series, set, STEADY_SWIM } from './parts'

const sprint = work(4, 'Sprint-triathlon pace', GOAL_PACE)
const olympic = work(4, 'Olympic-triathlon pace', GOAL_PACE)
const half = work(3, 'Half-distance pace', GOAL_PACE)
const full = work(2, 'Full-distance pace', GOAL_PACE)
const start = work(4, 'Race start, no push-off', BY_EFFORT)

export const RACE_PACE_SWIMS: Family[] = [
  {
    ...HARD_SWIM,
    ...rehearsing('sprint'),
    id: 'swim-sprint-pace',
    name: 'Sprint-triathlon swim pace',
    zone: 4,
    purpose: 'Rehearses a strong 750 m that does not leave you dizzy in transition.',
    feel: 'Quick but composed, with a regular breath.',
    tip: 'Climb straight out after the last repeat to feel what standing up is like.',
    mistake: 'Sprinting the first 100 and spending the rest recovering.',
    levels: [
      level('5 × 100', set(5, sprint, 100, 20)),
      level('4 × 150', set(4, sprint, 150, 20)),
      level('a broken 750', series(sprint, [300, 200, 150, 100], 15)),
      level('3 × 300 from a race start', times(3, start('50m'), sprint('250m'), rest('40s'))),
      level('4 × 250', set(4, sprint, 250, 25)),
    ],
  },
  {
    ...HARD_SWIM,
    ...rehearsing('olympic'),
    id: 'swim-olympic-pace',
    name: 'Olympic-triathlon swim pace',
    zone: 4,
    purpose: 'Rehearses an even 1500 m, including settling down after the start.',
    feel: 'Firm and rhythmic, just inside your limit.',
    tip: 'Sight once a length during the last repeat.',
    mistake: 'Drifting off the pace in the middle third.',
    levels: [
      level('4 × 200', set(4, olympic, 200, 25)),
      level('3 × (250 + 100)', times(3, series(olympic, [250, 100], 20))),
      level('4 × 300 from a race start', times(4, start('50m'), olympic('250m'), rest('30s'))),
      level('a broken 1500', series(olympic, [400, 400, 300, 200, 200], 15)),
      level('6 × 300', set(6, olympic, 300, 25)),
    ],
  },
  {
    ...STEADY_SWIM,
    ...rehearsing('half_ironman'),
    id: 'swim-half-pace',
    name: 'Half-distance swim pace',
    zone: 3,
    purpose: 'Rehearses 1900 m at a pace that costs you nothing on the bike.',
    feel: 'Steady and economical, with a light kick.',
    tip: 'Swim one of these in your wetsuit if the pool allows it.',
    mistake: 'Fighting for a minute in the water that costs five on the run.',
    levels: [
      level('4 × 250', set(4, half, 250, 25)),
      level('3 × 400', set(3, half, 400, 30)),
      level('2 × 750 from a race start', times(2, start('100m'), half('650m'), rest('45s'))),
      level('a broken 1900', series(half, [700, 500, 400, 300], 20)),
      level('4 × 500', set(4, half, 500, 25)),
    ],
  },
  {
    ...STEADY_SWIM,
    ...rehearsing('full_ironman'),
    id: 'swim-full-pace',
    name: 'Full-distance swim pace',
    zone: 2,
    purpose: 'Builds the shoulders and patience for 3800 m at the start of a very long day.',
    feel: 'Easy on the breath. Only your arms notice the distance.',
    tip: 'Eat your race breakfast beforehand to learn how it sits when you are horizontal.',
    mistake: 'Switching off and letting your stroke shorten.',
    levels: [
      level('3 × 400', set(3, full, 400, 30)),
      level('800-600-400', series(full, [800, 600, 400], 30)),
      level('3 × (600 + 200)', times(3, series(full, [600, 200], 20))),
      level('1500, then 4 × 400', full('1500m'), rest('45s'), set(4, full, 400, 20)),
      level('4 × 950', set(4, full, 950, 30)),
    ],
  },
]

import { level, rehearsing } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, GOAL_PACE, rest, times, work } from '../steps'
import { HARD_SWIM, series, set, STEADY_SWIM } from './parts'

const sprint = work(4, 'Sprint-triathlon pace', GOAL_PACE)
const olympic = work(4, 'Olympic-triathlon pace', GOAL_PACE)
const half = work(3, 'Half-distance pace', GOAL_PACE)
const full = work(2, 'Full-distance pace', GOAL_PACE)
const unbroken = work(2, 'Even and unbroken')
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
      level('3 × 400 from a race start', times(3, start('50m'), sprint('350m'), rest('45s'))),
      level('two broken 750s', times(2, series(sprint, [350, 250, 150], 15), rest('45s'))),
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
      level('5 × 400 from a race start', times(5, start('100m'), olympic('300m'), rest('30s'))),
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
      level('2 × 1000', set(2, half, 1000, 30)),
      level('3 × 800 from a race start', times(3, start('100m'), half('700m'), rest('40s'))),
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
      level('2 × 1900', set(2, full, 1900, 45)),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-race-distance',
    name: 'Race distance unbroken',
    aliases: ['straight swim', 'non-stop swim', 'distance swim', 'swim the distance'],
    role: 'long',
    zone: 2,
    phases: ['build', 'peak'],
    isClassic: true,
    purpose: 'Takes the doubt out of the swim: you have done all of it before race day.',
    feel: 'Patient. The middle third is the longest, and the end comes sooner than you expect.',
    tip: 'Count in sets of ten lengths, and touch and go at each wall without a rest.',
    mistake: 'Racing the first 200 because the whole is on your mind.',
    levels: [
      level('750 for a sprint triathlon', unbroken('750m')),
      level('1500 for an Olympic triathlon', unbroken('1500m')),
      level('1900 for a half-distance triathlon', unbroken('1900m')),
      level('3000 as a last step up', unbroken('3000m')),
      level('3800 for a full-distance triathlon', unbroken('3800m')),
    ],
  },
]

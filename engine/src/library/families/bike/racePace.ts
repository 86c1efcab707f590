import { level, rehearsing } from '../family'
import type { Family } from '../family'
import { GOAL_PACE, ladder, minutes, times, work } from '../steps'
import { endurance, feed, HARD_RIDE, spin, STEADY_RIDE } from './parts'

const sprint = work(4, 'Sprint-triathlon effort', GOAL_PACE)
const olympic = work(3, 'Olympic-triathlon effort', GOAL_PACE)
const half = work(3, 'Half-distance effort', GOAL_PACE)
const full = work(2, 'Full-distance effort', GOAL_PACE)

export const RACE_PACE_RIDES: Family[] = [
  {
    ...HARD_RIDE,
    ...rehearsing('sprint'),
    id: 'bike-sprint-pace',
    name: 'Sprint-triathlon bike pace',
    zone: 4,
    purpose: 'Rehearses a hard 20 km that still leaves you able to run.',
    feel: 'Close to a time trial, with one notch held back.',
    tip: 'Start each effort from a slow roll, as you will at the mount line.',
    mistake: 'Spiking the power out of every corner.',
    levels: [
      level('3 × 6 min', times(3, sprint('6min'), spin('90s'))),
      level('9-7-5 min', ladder(sprint, minutes(9, 7, 5), spin('2min'))),
      level('4 × 7 min', times(4, sprint('7min'), spin('2min'))),
      level('16 min, then 4 × 4 min', sprint('16min'), spin('4min'), times(4, sprint('4min'), spin('1min'))),
      level('3 × 12 min', times(3, sprint('12min'), spin('3min'))),
      level('20-12-6 min', ladder(sprint, minutes(20, 12, 6), spin('3min'))),
      level('4 × 10 min', times(4, sprint('10min'), spin('90s'))),
    ],
  },
  {
    ...STEADY_RIDE,
    ...rehearsing('olympic'),
    id: 'bike-olympic-pace',
    name: 'Olympic-triathlon bike pace',
    zone: 3,
    purpose: 'Rehearses smooth, strong power for 40 km in your race position.',
    feel: 'Firm all the way, and you could run well straight afterwards.',
    tip: 'Practise taking your bottle without sitting up.',
    mistake: 'Riding it as a time trial and forgetting the 10 km to come.',
    levels: [
      level('3 × 7 min', times(3, olympic('7min'), spin('80s'))),
      level('3 × 10 min', times(3, olympic('10min'), spin('2min'))),
      level('18-12-8 min', ladder(olympic, minutes(18, 12, 8), spin('3min'))),
      level('2 × 24 min', times(2, olympic('24min'), spin('4min'))),
      level(
        '30 min, then 3 × 10 min',
        olympic('30min'),
        spin('5min'),
        times(3, olympic('10min'), spin('2min')),
      ),
      level('2 × 33 min', times(2, olympic('33min'), spin('4min'))),
      level('45-15-10 min', ladder(olympic, minutes(45, 15, 10), spin('4min'))),
    ],
  },
  {
    ...STEADY_RIDE,
    ...rehearsing('half_ironman'),
    id: 'bike-half-pace',
    name: 'Half-distance bike pace',
    zone: 3,
    purpose: 'Rehearses the power, position and feeding of a 90 km bike leg.',
    feel: 'Controlled and slightly restrained. Eating should be no trouble.',
    tip: 'Set a 20-minute alert and take your race fuel each time it sounds.',
    mistake: 'Letting every rise pull you up to threshold.',
    levels: [
      level('2 × 11 min', times(2, half('11min'), feed('90s'))),
      level('2 × 20 min', times(2, half('20min'), feed('4min'))),
      level('30-20-15 min', ladder(half, minutes(30, 20, 15), feed('4min'))),
      level('3 × 30 min after an easy start', endurance('20min'), times(3, half('30min'), feed('5min'))),
      level('3 × 45 min', times(3, half('45min'), feed('5min'))),
      level('60-45-30 min', ladder(half, minutes(60, 45, 30), feed('5min'))),
      level('3 × 50 min after an easy start', endurance('30min'), times(3, half('50min'), feed('4min'))),
    ],
  },
  {
    ...STEADY_RIDE,
    ...rehearsing('full_ironman'),
    id: 'bike-full-pace',
    name: 'Full-distance bike pace',
    zone: 2,
    purpose: 'Tests the power and fuelling that have to last 180 km and leave a marathon in you.',
    feel: 'Almost too easy for the first hour, and still under control in the last.',
    tip: 'Write down what you ate and how it sat. This is where the race menu is settled.',
    mistake: 'Raising the target because the first effort felt good.',
    levels: [
      level('2 × 20 min', times(2, full('20min'), feed('3min'))),
      level('2 × 40 min', times(2, full('40min'), feed('5min'))),
      level('30-40-50 min', ladder(full, minutes(30, 40, 50), feed('5min'))),
      level('6 × 28 min, feeding each time', times(6, full('28min'), feed('2min'))),
      level('4 × 60 min', times(4, full('60min'), feed('5min'))),
      level('3 × 85 min', times(3, full('85min'), feed('5min'))),
      level('120-90-60 min', ladder(full, minutes(120, 90, 60), feed('5min'))),
    ],
  },
]

import { level, rehearsing } from '../family'
import type { Family, Level } from '../family'
import { BY_EFFORT, GOAL_PACE, ladder, minutes, recovery, times, work } from '../steps'
import { endurance, HARD_RIDE, spin, STEADY_RIDE } from './parts'

const sprint = work(4, 'Sprint-triathlon effort', GOAL_PACE)
const olympic = work(3, 'Olympic-triathlon effort', GOAL_PACE)
const half = work(3, 'Half-distance effort', GOAL_PACE)
const full = work(2, 'Full-distance effort', GOAL_PACE)
const feed = recovery(1, 'Sit up, eat and drink')
const ride = work(4, 'Ride hard')
const run = work(4, 'Change shoes and run', { sport: 'run' })
const backOnBike = recovery(1, 'Back on the bike, easy spin', BY_EFFORT)
const raceLike = work(2, 'Race position, upper endurance', { percent: [68, 75] })
const thenRun = (runLevel: number, brick: Level): Level => ({
  ...brick,
  followedBy: `run-off-bike-${runLevel}`,
})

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
    ],
  },
  {
    ...STEADY_RIDE,
    id: 'bike-repeat-brick',
    name: 'Repeat brick',
    role: 'brick',
    zone: 4,
    phases: ['build', 'peak'],
    distances: ['sprint', 'olympic'],
    purpose: 'Packs several bike-to-run changes into one session until they become automatic.',
    feel: 'Hectic. Your running legs arrive sooner in each round.',
    tip: 'Set up where the bike is safe while you run, and always do the change in the same order.',
    mistake: 'Unclipping your helmet before the bike is racked, which earns a penalty in a race.',
    levels: [
      thenRun(
        1,
        level('2 × (8 min ride + 3 min run)', times(2, ride('8min'), run('3min'), backOnBike('3min'))),
      ),
      thenRun(
        1,
        level('3 × (7 min ride + 3 min run)', times(3, ride('7min'), run('3min'), backOnBike('3min'))),
      ),
      thenRun(
        1,
        level(
          '12, 8 and 5 min rides, each with a run',
          ...minutes(12, 8, 5).map((length) => [ride(length), run('4min'), backOnBike('3min')]),
        ),
      ),
      thenRun(
        2,
        level('4 × (8 min ride + 3 min run)', times(4, ride('8min'), run('3min'), backOnBike('3min'))),
      ),
      thenRun(
        2,
        level('5 × (7 min ride + 4 min run)', times(5, ride('7min'), run('4min'), backOnBike('3min'))),
      ),
    ],
  },
  {
    ...STEADY_RIDE,
    id: 'bike-long-brick',
    name: 'Long brick',
    role: 'brick',
    zone: 2,
    phases: ['build', 'peak'],
    distances: ['half_ironman', 'full_ironman'],
    purpose: 'Shows whether your pacing and fuelling on the bike leave you able to run.',
    feel: 'A patient long ride. You should get off wanting to run.',
    tip: 'Finish eating 15 minutes before the end, and spin a lighter gear on the way in.',
    mistake: 'Emptying yourself in the last half hour of the ride.',
    levels: [
      thenRun(1, level('race position to finish', endurance('40min'), raceLike('20min'))),
      thenRun(
        2,
        level('2 × 25 min in race position', endurance('45min'), times(2, raceLike('25min'), feed('5min'))),
      ),
      thenRun(
        3,
        level(
          '20-30-40 min in race position',
          endurance('55min'),
          ladder(raceLike, minutes(20, 30, 40), feed('5min')),
        ),
      ),
      thenRun(
        4,
        level('4 × 35 min in race position', endurance('45min'), times(4, raceLike('35min'), feed('5min'))),
      ),
      thenRun(
        5,
        level(
          '3 × 55 min in race position',
          endurance('45min'),
          times(3, raceLike('55min'), feed('5min'), endurance('10min')),
        ),
      ),
    ],
  },
]

import { level } from '../family'
import type { Family, Level } from '../family'
import { BY_EFFORT, ladder, minutes, recovery, times, work } from '../steps'
import { endurance, feed, STEADY_RIDE } from './parts'

const ride = work(4, 'Ride hard')
const run = work(4, 'Change shoes and run', { sport: 'run' })
const backOnBike = recovery(1, 'Back on the bike, easy spin', BY_EFFORT)
const raceLike = work(2, 'Race position, upper endurance', { percent: [68, 75] })
const thenRun = (runLevel: number, brick: Level): Level => ({
  ...brick,
  followedBy: `run-off-bike-${runLevel}`,
})

export const BRICKS: Family[] = [
  {
    ...STEADY_RIDE,
    id: 'bike-repeat-brick',
    name: 'Repeat brick',
    aliases: ['bike run', 'multi-brick', 'Enduro', 'bike-run repeats'],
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
    aliases: ['bike run'],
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

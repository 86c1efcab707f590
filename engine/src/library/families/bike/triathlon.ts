import { CLASSIC, level } from '../family'
import type { Family, Level } from '../family'
import { BY_EFFORT, coolDown, GOAL_PACE, ladder, minutes, recovery, times, warmUp, work } from '../steps'
import { endurance, feed, PLAIN_RIDE, spin, STEADY_RIDE } from './parts'

const t1 = work(2, 'T1: helmet on, run and mount', { ...BY_EFFORT, exercise: 'first-transition' })
const t2 = work(2, 'T2: dismount, rack and change', { ...BY_EFFORT, exercise: 'second-transition' })
const lap = work(2, 'Ride a lap', BY_EFFORT)
const runOut = work(2, 'Run out and back', { ...BY_EFFORT, sport: 'run' })
const reset = recovery(1, 'Lay everything out again', BY_EFFORT)
const firmRun = work(3, 'Steady run', { sport: 'run' })
const firmRide = work(3, 'Change and ride steadily')
const raceRide = (zone: 2 | 3 | 4) => work(zone, 'Race effort, in race position', GOAL_PACE)
const raceRun = (zone: 2 | 3 | 4) => work(zone, 'Race pace', GOAL_PACE)
const findLegs = work(2, 'Short, quick steps', BY_EFFORT)
const settle = work(2, 'Spin, and let your pulse settle')
const TRIATHLONS: Family['distances'] = ['sprint', 'olympic', 'half_ironman', 'full_ironman']

/** A level that rehearses one race, in that race's zone. */
function forRace(
  raceDistance: NonNullable<Level['raceDistance']>,
  zone: Level['zone'],
  rehearsal: Level,
): Level {
  return { ...rehearsal, raceDistance, zone, distances: [raceDistance] }
}
const followedBy = (id: string, first: Level): Level => ({ ...first, followedBy: id })

export const TRIATHLON_PRACTICE: Family[] = [
  {
    ...STEADY_RIDE,
    ...CLASSIC,
    id: 'bike-transitions',
    name: 'Transition practice',
    aliases: ['T1', 'T2', 'flying mount', 'mount and dismount', 'fourth discipline', 'transition drills'],
    role: 'technique',
    zone: 2,
    phases: ['build', 'peak', 'taper'],
    distances: TRIATHLONS,
    purpose: 'Finds the cheapest minutes in a triathlon, by doing both changes until they need no thought.',
    feel: 'Easy on the body. Calm hands turn out to be the quick ones.',
    tip: 'Lay out your kit as you will in the race, away from traffic, and time each change.',
    mistake: 'Trying a flying mount for the first time on race day.',
    levels: [
      level('first change', times(4, t1('1min'), lap('2min'), reset('2min'))),
      level('second change', times(4, lap('3min'), t2('1min'), runOut('1min'), reset('2min'))),
      level('both changes', times(4, t1('1min'), lap('4min'), t2('1min'), runOut('2min'), reset('2min'))),
    ],
  },
  {
    ...STEADY_RIDE,
    ...CLASSIC,
    id: 'bike-race-simulation',
    name: 'Race simulation',
    aliases: [
      'race rehearsal',
      'race sim',
      'dress rehearsal',
      'big day',
      'race-pace brick',
      'mock triathlon',
    ],
    role: 'brick',
    zone: 3,
    phases: ['peak'],
    purpose: 'Tries out race power, kit and food on most of the bike leg, with a run straight after.',
    feel: 'Like the race with the last part left off. You should finish wanting more.',
    tip: 'Do it three to five weeks out, and change afterwards whatever did not work.',
    mistake: 'Racing it, and leaving your best day in training.',
    levels: [
      followedBy(
        'run-race-off-bike-1',
        forRace(
          'sprint',
          4,
          level(
            'sprint triathlon',
            raceRide(4)('15min'),
            spin('2min'),
            raceRide(4)('10min'),
            spin('2min'),
            raceRide(4)('5min'),
          ),
        ),
      ),
      followedBy(
        'run-race-off-bike-2',
        forRace(
          'olympic',
          3,
          level('Olympic triathlon', ladder(raceRide(3), minutes(25, 20, 15), feed('2min'))),
        ),
      ),
      followedBy(
        'run-race-off-bike-3',
        forRace(
          'half_ironman',
          3,
          level('half distance', ladder(raceRide(3), minutes(50, 45, 40), feed('3min'))),
        ),
      ),
      followedBy(
        'run-race-off-bike-4',
        forRace('full_ironman', 2, level('full distance', times(5, raceRide(2)('55min'), feed('3min')))),
      ),
    ],
  },
  {
    ...CLASSIC,
    id: 'run-race-off-bike',
    name: 'Rehearsal run',
    aliases: ['race-pace run off the bike'],
    role: 'offBike',
    zone: 3,
    phases: ['peak'],
    sport: 'run',
    before: [],
    after: [coolDown(1, 'Easy jog')('3min')],
    purpose: 'Checks that your planned run pace is still there after riding at race effort.',
    feel: 'Oddly easy to run too fast at first, then honest.',
    tip: 'If the pace takes a fight, lower the bike target before the run target.',
    mistake: 'Ignoring the watch for the first kilometre.',
    levels: [
      forRace('sprint', 4, level('sprint triathlon', findLegs('1min'), raceRun(4)('12min'))),
      forRace(
        'olympic',
        4,
        level(
          'Olympic triathlon',
          findLegs('2min'),
          times(2, raceRun(4)('11min'), recovery(1, 'Jog and drink')('1min')),
        ),
      ),
      forRace(
        'half_ironman',
        3,
        level(
          'half distance',
          findLegs('3min'),
          times(3, raceRun(3)('13min'), recovery(1, 'Walk and drink', BY_EFFORT)('30s')),
        ),
      ),
      forRace(
        'full_ironman',
        2,
        level(
          'full distance',
          findLegs('3min'),
          times(5, raceRun(2)('9min'), recovery(1, 'Walk and drink', BY_EFFORT)('1min')),
        ),
      ),
    ],
  },
  {
    ...PLAIN_RIDE,
    ...CLASSIC,
    before: [warmUp(2, 'Easy running', { sport: 'run' })('10min')],
    after: [coolDown(1, 'Easy jog', { sport: 'run' })('5min')],
    id: 'bike-duathlon',
    name: 'Run-bike-run',
    aliases: ['duathlon', 'reverse brick', 'run to bike'],
    role: 'quality',
    zone: 3,
    phases: ['build', 'peak'],
    purpose: 'Rehearses a duathlon, or a triathlon whose swim has been called off.',
    feel: 'The ride starts on warm, heavy legs, and the second run on heavier ones.',
    tip: 'Run the first leg slower than you want to.',
    mistake: 'Forgetting to drink until the last run.',
    levels: [
      level('10-20-5 min', firmRun('10min'), firmRide('20min'), firmRun('5min')),
      level('15-40-10 min', firmRun('15min'), firmRide('40min'), firmRun('10min')),
      level('25-60-15 min', firmRun('25min'), firmRide('60min'), firmRun('15min')),
    ],
  },
  {
    ...PLAIN_RIDE,
    ...CLASSIC,
    id: 'bike-off-swim',
    name: 'Ride out of the water',
    aliases: ['ride after a swim'],
    role: 'offBike',
    zone: 2,
    phases: ['build', 'peak'],
    distances: TRIATHLONS,
    purpose: 'Gets you used to riding while wet, a little dizzy and with your blood still in your arms.',
    feel: 'Breathless for a few minutes, although the gear is light.',
    tip: 'Have the bike or a gym bike ready before you swim, and wait five minutes before you eat.',
    mistake: 'Pushing hard at once to make up for the swim.',
    levels: [
      level('settle and ride', settle('5min'), endurance('10min'), work(2, 'Race position')('5min')),
      level(
        'into race position',
        settle('5min'),
        times(2, work(2, 'Race position')('14min'), endurance('3min')),
      ),
      level('with feeds', settle('8min'), times(3, work(2, 'Race position')('17min'), feed('2min'))),
    ],
  },
]

import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, coolDown, ladder, minutes, recovery, times, warmUp, work } from '../steps'
import { easy, RUN_WALK, walk } from './parts'

const AQUA = { ...BY_EFFORT, exercise: 'aqua-jog' }
const IN_DEEP_WATER: Pick<Family, 'sport' | 'before' | 'after' | 'equipment' | 'indoors' | 'byChoice'> = {
  sport: 'run',
  equipment: ['pool'],
  indoors: true,
  byChoice: true,
  before: [warmUp(2, 'Easy aqua jogging', BY_EFFORT)('10min')],
  after: [coolDown(1, 'Slow aqua jogging', BY_EFFORT)('5min')],
}
const aquaEasy = work(2, 'Aqua jogging', AQUA)
const aquaKnees = work(2, 'High knees in the water', AQUA)
const aquaHard = work(4, 'Hard, with quick legs', AQUA)
const tread = recovery(1, 'Slow aqua jogging', BY_EFFORT)

export const LOW_IMPACT_RUNS: Family[] = [
  {
    ...IN_DEEP_WATER,
    id: 'run-aqua',
    name: 'Aqua jogging',
    aliases: [
      'cross training',
      'pool running',
      'deep water running',
      'aqua running',
      'aquajog',
      'water jogging',
    ],
    role: 'walk',
    zone: 2,
    phases: [...ANY_PHASE, 'return'],
    purpose: 'Keeps the running movement and its fitness while an injury can’t take impact.',
    feel: 'Warm and steady. Your pulse runs about ten beats lower than on land.',
    tip: 'Wear a flotation belt in water too deep to touch. If the injury hurts here too, stop.',
    mistake: 'Leaning forward and paddling with your hands.',
    levels: [
      level('3 × 5 min', times(3, aquaEasy('5min'), tread('1min'))),
      level('with high knees', times(6, aquaEasy('4min'), aquaKnees('1min'))),
      level('3 × 15 min', times(3, aquaEasy('15min'), tread('1min'))),
    ],
  },
  {
    ...IN_DEEP_WATER,
    id: 'run-aqua-intervals',
    name: 'Aqua jogging intervals',
    aliases: ['pool running intervals', 'deep water intervals'],
    role: 'quality',
    zone: 4,
    phases: ANY_PHASE,
    purpose: 'Stands in for a hard run with no landing at all.',
    feel: 'Hard work for hips and arms, and you recover sooner than on land.',
    tip: 'Raise the effort with a quicker rhythm. How far you travel is of no account.',
    mistake: 'Letting the stride shrink into a bicycle kick.',
    levels: [
      level('8 × 1 min', times(8, aquaHard('1min'), tread('30s'))),
      level('1-2-3-4-3-2-1 min', ladder(aquaHard, minutes(1, 2, 3, 4, 3, 2, 1), tread('45s'))),
      level('7 × 4 min', times(7, aquaHard('4min'), tread('45s'))),
    ],
  },
  {
    ...RUN_WALK,
    id: 'run-walk-breaks',
    name: 'Long run with walk breaks',
    aliases: ['Galloway', 'Jeffing', 'run walk run', 'run-walk long run'],
    role: 'intro',
    zone: 2,
    phases: ANY_PHASE,
    byChoice: true,
    purpose: 'Covers long-run time with less wear, by walking briefly from the very start.',
    feel: 'Fresh for much longer than usual, and quick to recover the next day.',
    tip: 'Set an alert for each change, and drink during the walks.',
    mistake: 'Starting the walks only once you are tired.',
    levels: [
      level('1 min to 30 s', times(30, easy('1min'), walk('30s'))),
      level('3 min to 1', times(18, easy('3min'), walk('1min'))),
      level('4 min to 1', times(22, easy('4min'), walk('1min'))),
      level('9 min to 1', times(15, easy('9min'), walk('1min'))),
    ],
  },
]

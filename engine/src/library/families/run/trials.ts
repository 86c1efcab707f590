import { alsoCalled, CLASSIC, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, work } from '../steps'
import { FAST_RUN } from './parts'

export const RUN_TRIALS: Family[] = [
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-trial',
    name: 'Time trial run',
    role: 'test',
    zone: 5,
    phases: ['base', 'build', 'peak'],
    purpose: 'Shows where your speed stands, over a distance or time that is easy to repeat.',
    feel: 'Fast from the start, doubtful in the third quarter and desperate at the end.',
    tip: 'Use a track. Only a trial of 3 km or more sets your paces, as shorter ones flatter endurance.',
    mistake: 'Spending everything on the first lap.',
    levels: [
      alsoCalled(
        ['mile trial', 'mile time trial', 'mile test', 'magic mile', 'mile race'],
        level('1 mile', work(5, 'One mile, as fast as you can hold evenly', BY_EFFORT)('1mi')),
      ),
      alsoCalled(
        ['12 minute run test', 'VO2 max test'],
        level('Cooper test', work(5, 'As far as you can: note the distance', BY_EFFORT)('12min')),
      ),
      level('3 km', work(5, '3 km, as fast as you can hold evenly', BY_EFFORT)('3000m')),
      { ...level('10 km', work(4, '10 km, as fast as you can hold evenly', BY_EFFORT)('10000m')), zone: 4 },
    ],
  },
]

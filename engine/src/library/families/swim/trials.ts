import { alsoCalled, CLASSIC, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, work } from '../steps'
import { HARD_SWIM } from './parts'

const trial = work(4, 'As far as you can, evenly: count the lengths', BY_EFFORT)

export const SWIM_TRIALS: Family[] = [
  {
    ...HARD_SWIM,
    ...CLASSIC,
    id: 'swim-timed-trial',
    name: 'Timed swim',
    role: 'test',
    zone: 4,
    phases: ['base', 'build'],
    purpose: 'Measures how far you can swim in a set time, which is easy to compare from month to month.',
    feel: 'Controlled for half of it, then a long argument with your arms.',
    tip: 'It does not set your paces. The CSS test does that.',
    mistake: 'Losing count. Use a watch, or a friend with a pencil.',
    levels: [
      alsoCalled(['T20', 'T-20'], level('20 min', trial('20min'))),
      alsoCalled(['T30', 'T-30'], level('30 min', trial('30min'))),
    ],
  },
]

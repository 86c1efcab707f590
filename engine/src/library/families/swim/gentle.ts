import { level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, coolDown, rest, times, warmUp, work } from '../steps'
import { drill, GENTLE_SWIM, PLAIN_SWIM, series, set } from './parts'

const calm = work(1, 'Calm freestyle', BY_EFFORT)

export const GENTLE_SWIMS: Family[] = [
  {
    ...PLAIN_SWIM,
    id: 'swim-intro',
    name: 'First lengths',
    aliases: ['learn to swim', 'swim 400 m unbroken', 'non-stop 400', 'weak swimmer', 'new swimmer'],
    role: 'intro',
    zone: 1,
    phases: ['base', 'build'],
    before: [warmUp(1, 'Bubbles at the wall', { ...BY_EFFORT, exercise: 'wall-bubbles' })('3min')],
    after: [coolDown(1, 'Float or walk in the shallow end', BY_EFFORT)('2min')],
    purpose: 'Takes you from single lengths to 400 m of relaxed freestyle without a stop.',
    feel: 'Unhurried. You leave each wall with your breath back.',
    tip: 'Swim where there is a lifeguard, and breathe out steadily whenever your face is in the water.',
    mistake: 'Kicking hard to stay up, which uses all your air.',
    levels: [
      level('8 × 25', set(8, calm, 25, 45)),
      level('4 × (25 + 50)', times(4, series(calm, [25, 50], 40))),
      level('8 × 50', set(8, calm, 50, 40)),
      level('4 × (50 + 100)', times(4, series(calm, [50, 100], 40))),
      level('8 × 100', set(8, calm, 100, 30)),
      level('2 × (150, 100, 100, 50)', times(2, series(calm, [150, 100, 100, 50], 30))),
      level('4 × 200', set(4, calm, 200, 40)),
      level('300-250-150-100', series(calm, [300, 250, 150, 100], 45)),
      level('100, 400 unbroken, 200, 100', series(calm, [100, 400, 200, 100], 45)),
    ],
  },
  {
    ...GENTLE_SWIM,
    id: 'swim-comeback',
    name: 'Comeback swim',
    role: 'comeback',
    zone: 1,
    phases: ['return'],
    purpose: 'Brings back your feel for the water after illness or injury.',
    feel: 'Loose and slow, with more rest than you think you need.',
    tip: 'Wait until coughs and ear trouble have cleared, and get out before you feel cold.',
    mistake: 'Joining your usual lane and its pace.',
    levels: [
      level('4 × 50', set(4, calm, 50, 45)),
      level('50-100-100-50', series(calm, [50, 100, 100, 50], 45)),
      level(
        '3 × (100 free + 50 back)',
        times(3, calm('100m'), rest('30s'), drill('backstroke', 1)('50m'), rest('30s')),
      ),
      level('100-150-200-150', series(calm, [100, 150, 200, 150], 40)),
      level('7 × 100', set(7, calm, 100, 30)),
    ],
  },
]

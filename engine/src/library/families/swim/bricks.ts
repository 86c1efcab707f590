import { CLASSIC, level } from '../family'
import type { Family, Level } from '../family'
import { BY_EFFORT, recovery, times, work } from '../steps'
import { HARD_SWIM, set, steady, STEADY_SWIM } from './parts'

const kickHome = work(3, 'Strong legs, to wake them', BY_EFFORT)
const climbOut = recovery(1, 'Climb out, stand, and get back in', BY_EFFORT)
const thenRide = (rideLevel: number, swim: Level): Level => ({
  ...swim,
  followedBy: `bike-off-swim-${rideLevel}`,
})

export const SWIM_BRICKS: Family[] = [
  {
    ...STEADY_SWIM,
    ...CLASSIC,
    id: 'swim-to-bike',
    name: 'Swim-to-bike brick',
    aliases: ['swim bike brick', 'aquabike', 'T1 brick'],
    role: 'brick',
    zone: 3,
    phases: ['build', 'peak'],
    distances: ['sprint', 'olympic', 'half_ironman', 'full_ironman'],
    purpose:
      'Rehearses going from lying in the water to sitting on a bike, the change that most athletes never practise.',
    feel: 'A steady swim, then a lurch as you stand up.',
    tip: 'Swim in your race suit, and walk on the wet poolside.',
    mistake: 'Showering and chatting in between, which removes the point.',
    levels: [
      thenRide(1, level('3 × 200', set(3, steady, 200, 20), kickHome('50m'))),
      thenRide(2, level('3 × 400', set(3, steady, 400, 20), kickHome('100m'))),
      thenRide(3, level('2 × 900', set(2, steady, 900, 30), kickHome('100m'))),
    ],
  },
  {
    ...HARD_SWIM,
    ...CLASSIC,
    id: 'swim-deck-ups',
    name: 'Deck-ups',
    aliases: ['swim exits', 'Australian exit', 'get-outs'],
    role: 'quality',
    zone: 4,
    phases: ['peak'],
    purpose: 'Teaches your heart to cope with standing up straight after hard swimming.',
    feel: 'Your pulse jumps as you stand, and settles as you swim again.',
    tip: 'Ask the lifeguard first. Sit down at once if you feel faint.',
    mistake: 'Running on the wet deck.',
    levels: [
      level('7 × 100', times(7, work(4, 'Strong to the wall')('100m'), climbOut('30s'))),
      level('6 × 200', times(6, work(4, 'Strong to the wall')('200m'), climbOut('30s'))),
    ],
  },
]

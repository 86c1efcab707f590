import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { lifting } from '../gym'

const light = lifting(2, 45)
const firm = lifting(3, 60)
const springy = lifting(4, 75)

export const LOWER_LEG_STRENGTH: Family[] = [
  {
    ...light.frame,
    id: 'strength-calves',
    name: 'Calves and feet',
    aliases: [
      'plantar fasciitis',
      'shin splints',
      'plantar fascia',
      'foot strength',
      'Alfredson',
      'ankle strength',
    ],
    phases: ANY_PHASE,
    purpose: 'Prepares the calves and Achilles tendons for the thousands of landings in every run.',
    feel: 'A slow burn in the muscle, stopped two repetitions short. Sharp tendon pain means stop.',
    tip: 'Go barefoot, and keep your weight over the big toe.',
    mistake: 'Bouncing. Tendons respond to slow, full repetitions.',
    levels: [
      level(
        'on two legs',
        light.sets(2, { 'calf-raise': 15, 'bent-calf-raise': 15, 'toe-raise': 15, balance: '30s' }),
      ),
      level(
        'up on two, down on one',
        light.sets(3, { 'heel-drop': 8, 'bent-calf-raise': 20, 'tiptoe-walk': '30s' }),
      ),
      level(
        'on one leg',
        light.sets(3, { 'single-calf-raise': 12, 'single-bent-calf': 10, 'toe-raise': 20 }),
      ),
      level(
        'strength and spring',
        light.circuit(4, { 'single-calf-raise': 15, 'toe-raise': 20, 'single-bent-calf': 12, pogo: 15 }),
      ),
      level(
        'loaded on one leg',
        firm.sets(4, { 'loaded-calf-raise': 10 }),
        light.sets(3, { 'single-bent-calf': 15, 'single-hop': 10, 'tiptoe-walk': '45s' }),
      ),
    ],
  },
  {
    ...springy.frame,
    id: 'strength-jumps',
    name: 'Jumps',
    aliases: ['plyometrics', 'power', 'box jumps'],
    phases: ['build'],
    purpose: 'Stiffens the springs in your lower legs so that each stride returns more energy.',
    feel: 'Light and snappy, never tiring. Stop when the landings get loud.',
    tip: 'Jump on grass or a sprung floor, on fresh legs, and only when nothing hurts.',
    mistake: 'Treating it as a fitness circuit and cutting the rests.',
    levels: [
      level(
        '30 landings',
        springy.sets(2, { pogo: 8, 'squat-jump': 3, skater: 4 }),
        light.sets(1, { 'calf-raise': 12 }),
      ),
      level('48 landings', springy.sets(2, { pogo: 10, 'line-hop': 6, 'squat-jump': 4, 'broad-jump': 4 })),
      level(
        '66 landings',
        springy.sets(3, { pogo: 10, skater: 8, 'broad-jump': 4 }),
        light.sets(2, { balance: '30s' }),
      ),
      level(
        '84 landings',
        springy.sets(3, { 'line-hop': 10, 'split-jump': 6, 'single-hop': 4, 'squat-jump': 4 }),
      ),
      level(
        '100 landings',
        springy.sets(4, { 'single-hop': 5, 'split-jump': 6, skater: 6, 'broad-jump': 3 }),
      ),
    ],
  },
]

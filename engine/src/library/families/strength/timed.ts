import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { lifting } from '../gym'

const quick = lifting(3, 30)
const onTheMinute = lifting(3, 15)

export const TIMED_STRENGTH: Family[] = [
  {
    ...onTheMinute.frame,
    id: 'strength-emom',
    name: 'On-the-minute circuit',
    aliases: [
      'CrossFit',
      'EMOM',
      'HIIT circuit',
      'circuit training',
      'boot camp',
      'burpees',
      'metcon',
      'WOD',
    ],
    phases: ['base', 'build'],
    byChoice: true,
    purpose: 'Starts a new exercise every minute, so that the clock keeps the session short and honest.',
    feel: 'Sweaty and brisk. The last round looks like the first.',
    tip: 'Slow down within the 45 seconds before you let a movement get ragged.',
    mistake: 'Putting it the day before a hard run.',
    levels: [
      level(
        '4 moves',
        onTheMinute.circuit(3, {
          squat: '45s',
          'incline-push-up': '45s',
          bridge: '45s',
          'mountain-climber': '45s',
        }),
      ),
      level(
        '5 moves',
        onTheMinute.circuit(4, {
          burpee: '45s',
          squat: '45s',
          'push-up': '45s',
          skater: '45s',
          plank: '45s',
        }),
      ),
    ],
  },
  {
    ...quick.frame,
    id: 'strength-planks',
    name: 'Plank circuit',
    aliases: ['pedestal routine', 'planks', 'pillar strength'],
    phases: ANY_PHASE,
    byChoice: true,
    purpose: 'Holds the trunk still from every side, as running asks it to.',
    feel: 'A steady shake towards the end of each hold.',
    tip: 'End a hold when your hips sag, whatever the clock says.',
    mistake: 'Holding your breath.',
    levels: [
      level('three sides', quick.circuit(4, { plank: '30s', 'side-plank': '20s', bridge: '30s' })),
      level(
        'with moving limbs',
        quick.circuit(4, {
          plank: '45s',
          'star-plank': '25s',
          'shoulder-tap': '30s',
          'single-bridge': '25s',
        }),
      ),
    ],
  },
]

import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { lifting } from '../gym'

const brisk = lifting(3, 60)
const quick = lifting(3, 30)

export const CIRCUITS: Family[] = [
  {
    ...brisk.frame,
    id: 'strength-no-equipment',
    name: 'No-equipment circuit',
    aliases: ['calisthenics', 'home workout', 'hotel room', 'AMRAP'],
    role: 'travel',
    phases: ANY_PHASE,
    purpose: 'Works the whole body in the space beside a hotel bed.',
    feel: 'Warm and a little breathless, with two repetitions to spare at every station.',
    tip: 'Lower for a count of three to make any move harder without weights.',
    mistake: 'Racing the rounds and shrinking the movements.',
    levels: [
      level(
        '2 rounds of the basics',
        brisk.circuit(2, {
          squat: 15,
          'incline-push-up': 10,
          'reverse-lunge': 8,
          bridge: 15,
          'calf-raise': 15,
          plank: '30s',
        }),
      ),
      level(
        '3 rounds with side lunges',
        brisk.circuit(3, {
          squat: 15,
          'push-up': 6,
          'side-lunge': 8,
          'bridge-walkout': 6,
          'shoulder-tap': 16,
        }),
      ),
      level(
        '3 timed rounds',
        brisk.circuit(3, {
          'wall-sit': '40s',
          'push-up': '30s',
          'single-bridge': '30s',
          'mountain-climber': '30s',
          'prone-swimmer': '40s',
          'side-plank': '25s',
        }),
      ),
      level(
        '4 rounds on one leg',
        brisk.circuit(4, {
          'split-squat': 10,
          'push-up': 10,
          'single-deadlift': 8,
          'single-calf-raise': 12,
          'bear-crawl': '30s',
        }),
      ),
      level(
        '5 rounds, whole body',
        brisk.circuit(5, {
          'raised-split-squat': 8,
          'pike-push-up': 8,
          'hamstring-slide': 8,
          skater: 12,
          'push-up': 12,
          'hollow-hold': '30s',
        }),
      ),
    ],
  },
  {
    ...quick.frame,
    id: 'strength-express',
    name: 'Express strength',
    phases: ['base', 'build', 'peak'],
    purpose: 'Covers the lifts that matter most to an endurance athlete in about 20 minutes.',
    feel: 'Brisk, with one muscle group resting while another works. Keep two repetitions in hand.',
    tip: 'Do it straight after an easy run, while you are warm and already changed.',
    mistake: 'Dropping it in a busy week. A little, often, is what works.',
    levels: [
      level('three essentials', quick.circuit(4, { squat: 12, 'incline-push-up': 10, 'single-bridge': 8 })),
      level(
        'four moves',
        quick.circuit(3, { 'reverse-lunge': 8, 'push-up': 8, 'single-calf-raise': 10, 'dead-bug': 12 }),
      ),
      level(
        'five moves',
        quick.circuit(3, {
          'split-squat': 8,
          'push-up': 10,
          'single-deadlift': 6,
          'bent-calf-raise': 15,
          plank: '30s',
        }),
      ),
      level(
        'two trios',
        quick.circuit(3, { 'step-up': 8, 'push-up': 10, 'bridge-walkout': 6 }),
        quick.circuit(2, { 'side-lunge': 8, 'heel-drop': 8, 'side-plank': '25s' }),
      ),
      level(
        'seven moves',
        quick.circuit(2, {
          'raised-split-squat': 10,
          'push-up': 15,
          'hamstring-slide': 10,
          'single-squat': 6,
          'prone-y': 10,
          'single-bent-calf': 15,
          'star-plank': '25s',
        }),
      ),
    ],
  },
]

import { level } from '../family'
import type { Family } from '../family'
import { lifting } from '../gym'

const light = lifting(2, 45)
const rested = lifting(2, 60)

export const GENERAL_STRENGTH: Family[] = [
  {
    ...light.frame,
    id: 'strength-foundation',
    name: 'Foundation strength',
    aliases: ['full body', 'general strength', 'S&C', 'strength for runners'],
    phases: ['base', 'build'],
    purpose: 'Teaches the squat, hinge, push and brace that all later strength work builds on.',
    feel: 'Deliberate and well within yourself. Stop each set with at least two good repetitions left.',
    tip: 'Film one set from the side. It shows more than a mirror does.',
    mistake: 'Adding load before the movement is smooth.',
    levels: [
      level(
        'chair squat and bridge',
        light.sets(2, {
          'chair-squat': 10,
          bridge: 10,
          'incline-push-up': 8,
          'bird-dog': 10,
          'calf-raise': 12,
        }),
      ),
      level(
        'squat and hinge',
        light.sets(2, { squat: 12, 'hip-hinge': 12, 'incline-push-up': 10, 'step-up': 8, 'dead-bug': 12 }),
      ),
      level(
        'lunge and plank',
        light.sets(3, {
          'pause-squat': 10,
          'reverse-lunge': 8,
          bridge: 15,
          'incline-push-up': 12,
          plank: '30s',
        }),
      ),
      level(
        'split squat and push-up',
        light.sets(3, {
          'split-squat': 8,
          'single-bridge': 8,
          'push-up': 8,
          'prone-y': 10,
          'side-plank': '20s',
        }),
      ),
      level(
        'goblet squat and carry',
        light.sets(3, {
          'backpack-squat': 12,
          'single-deadlift': 8,
          'push-up': 10,
          'single-calf-raise': 12,
          'suitcase-carry': '30s',
        }),
      ),
    ],
  },
  {
    ...light.frame,
    id: 'strength-maintenance',
    name: 'Maintenance strength',
    phases: ['peak', 'taper'],
    purpose: 'Keeps the strength that you have built while your energy goes into race training.',
    feel: 'Crisp and brief. You should not be sore tomorrow.',
    tip: 'Move with intent on the way up, and stop well short of failure.',
    mistake: 'Trying a new exercise close to a race.',
    levels: [
      level(
        'one set of seven',
        rested.sets(1, {
          squat: 8,
          'reverse-lunge': 8,
          'single-bridge': 8,
          'incline-push-up': 8,
          'single-calf-raise': 8,
          'bird-dog': 8,
          'side-plank': '20s',
        }),
      ),
      level(
        '2 × 8, legs and trunk',
        light.sets(2, { 'pause-squat': 8, 'step-up': 8, 'single-bridge': 8, 'dead-bug': 8 }),
      ),
      level(
        '2 × 6 on one leg',
        rested.sets(2, { 'split-squat': 6, 'single-deadlift': 6, 'single-calf-raise': 6, 'push-up': 6 }),
      ),
      level(
        'paired sets',
        light.circuit(3, { 'backpack-squat': 6, 'push-up': 6 }),
        light.circuit(3, { 'hamstring-slide': 6, 'heel-drop': 6 }),
      ),
      level(
        '3 × 5, short and strong',
        rested.sets(3, {
          'raised-split-squat': 5,
          'single-squat': 5,
          'loaded-calf-raise': 5,
          'pike-push-up': 5,
        }),
      ),
    ],
  },
]

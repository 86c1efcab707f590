import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { lifting } from '../gym'

const light = lifting(2, 45)
const heavy = lifting(3, 90)

export const RESILIENCE: Family[] = [
  {
    ...light.frame,
    id: 'strength-pilates',
    name: 'Mat Pilates',
    aliases: ['Pilates for runners', 'deep core'],
    phases: ANY_PHASE,
    byChoice: true,
    purpose: 'Trains slow control of the trunk and hips while you keep breathing.',
    feel: 'Precise and quiet, with a tremble deep in the belly.',
    tip: 'Move for a whole breath in each direction, and rest your head if your neck joins in.',
    mistake: 'Using momentum to get through a hard part.',
    levels: [
      level(
        'first mat class',
        light.circuit(3, {
          'pilates-hundred': '30s',
          bridge: 10,
          'leg-circle': 6,
          clamshell: 10,
          'bird-dog': 8,
        }),
      ),
      level(
        'full mat class',
        light.circuit(3, {
          'pilates-hundred': '60s',
          'roll-up': 6,
          'leg-circle': 8,
          'side-leg-raise': 12,
          'prone-swimmer': '30s',
          'side-plank': '30s',
        }),
      ),
    ],
  },
  {
    ...light.frame,
    id: 'strength-knees',
    name: 'Knee strength',
    aliases: ['runner’s knee', 'IT band', 'ITB', 'prehab', 'quads', 'isometrics', 'injury prevention'],
    phases: ['base', 'build'],
    byChoice: true,
    purpose: 'Strengthens the thigh and hip muscles that take load off the kneecap.',
    feel: 'Hard work in the muscles, and no sharp pain in the joint.',
    tip: 'It is no treatment: a knee that swells, locks or makes you limp needs a clinician.',
    mistake: 'Letting the knee drift inwards as you lower.',
    levels: [
      level(
        'holds first',
        light.sets(3, { 'wall-sit': '30s', 'side-leg-raise': 12, bridge: 12, 'chair-squat': 10 }),
      ),
      level(
        'slow lowering',
        light.sets(3, { 'step-down': 8, 'wall-sit': '45s', 'hip-hike': 12, 'split-squat': 8 }),
      ),
      level(
        'on one leg',
        light.sets(3, { 'single-squat': 8, 'raised-split-squat': 8, 'star-plank': '20s', 'step-down': 12 }),
      ),
    ],
  },
  {
    ...heavy.frame,
    id: 'strength-nordics',
    name: 'Nordics and Copenhagens',
    aliases: ['Nordic curls', 'Nordic hamstring', 'Copenhagen plank', 'eccentric', 'groin', 'adductors'],
    phases: ['base'],
    byChoice: true,
    purpose: 'Loads hamstrings and inner thighs as they lengthen, which is how fast running strains them.',
    feel: 'Very hard for a few seconds at a time. Expect to be sore after the first.',
    tip: 'Once a week is enough, and not within two days of fast running.',
    mistake: 'Starting with more than a handful of repetitions.',
    levels: [
      level(
        'a first dose',
        heavy.sets(2, { 'nordic-curl': 3, 'adductor-plank': '20s', 'bridge-walkout': 6 }),
      ),
      level(
        'the full dose',
        heavy.sets(3, { 'nordic-curl': 6, 'adductor-plank': '30s', 'single-deadlift': 8 }),
      ),
    ],
  },
]

import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { lifting } from '../gym'

const light = lifting(2, 45)
const firm = lifting(3, 60)
const heavy = lifting(4, 120)

export const LEG_STRENGTH: Family[] = [
  {
    ...heavy.frame,
    id: 'strength-heavy-legs',
    name: 'Heavy legs',
    aliases: ['leg day', 'squats', 'lower body'],
    phases: ['base', 'build'],
    purpose: 'Raises your top strength so that every stride and pedal stroke takes a smaller share of it.',
    feel: 'Heavy but clean. End each set with two repetitions still possible.',
    tip: 'Work up with two lighter sets first, and ask for coaching on any lift that is new.',
    mistake: 'Shortening the rests, which forces the weight down.',
    levels: [
      level(
        '3 × 8 goblet squats',
        heavy.sets(3, { 'goblet-squat': 8 }),
        firm.sets(2, { 'romanian-deadlift': 8, 'single-calf-raise': 10, plank: '30s' }),
      ),
      level(
        '3 × 8 loaded squats',
        heavy.sets(3, { 'loaded-squat': 8 }),
        firm.sets(3, { 'loaded-step-up': 6, 'bent-calf-raise': 12, 'side-plank': '25s' }),
      ),
      level(
        '4 × 6 squats and hip thrusts',
        heavy.sets(4, { 'loaded-squat': 6 }),
        firm.sets(3, { 'hip-thrust': 8, 'dumbbell-row': 8, 'loaded-calf-raise': 8 }),
      ),
      level(
        '4 × 5 squats and split squats',
        heavy.sets(4, { 'loaded-squat': 5 }),
        heavy.sets(3, { 'loaded-split-squat': 6 }),
        firm.sets(3, { 'romanian-deadlift': 6, 'suitcase-carry': '30s' }),
      ),
      level(
        '4 × 4 squats and deadlifts',
        heavy.sets(4, { 'loaded-squat': 4, deadlift: 4 }),
        firm.sets(3, { 'squat-jump': 4, 'loaded-calf-raise': 6 }),
      ),
    ],
  },
  {
    ...firm.frame,
    id: 'strength-hinge',
    name: 'Hamstring strength',
    aliases: ['posterior chain', 'deadlifts', 'RDL'],
    phases: ['base', 'build'],
    purpose: 'Strengthens the hamstrings and glutes that drive you forward and brake each swing of the leg.',
    feel: 'A loaded stretch behind the thighs. Leave two repetitions in reserve.',
    tip: 'Imagine closing a car door with your backside.',
    mistake: 'Rounding the back to reach lower.',
    levels: [
      level(
        'bridge and hinge',
        firm.sets(2, { bridge: 12, 'hip-hinge': 12, 'bird-dog': 12, 'back-extension': 10 }),
      ),
      level('walkouts', firm.sets(3, { 'single-bridge': 8, 'bridge-walkout': 6, 'hip-hinge': 15 })),
      level(
        'slides and single-leg deadlift',
        firm.sets(3, {
          'single-deadlift': 8,
          'hamstring-slide': 6,
          'single-bridge': 12,
          'back-extension': 12,
        }),
      ),
      level(
        'Romanian deadlift',
        firm.sets(3, { 'romanian-deadlift': 8, 'hip-thrust': 10, 'hamstring-slide': 8, 'side-plank': '30s' }),
      ),
      level(
        'deadlift',
        heavy.sets(4, { deadlift: 5 }),
        firm.sets(3, { 'single-deadlift': 8, 'hip-thrust': 8, 'hamstring-slide': 10 }),
      ),
    ],
  },
  {
    ...firm.frame,
    id: 'strength-single-leg',
    name: 'Single-leg strength',
    phases: ['base', 'build'],
    purpose: 'Builds strength and balance on one leg at a time, which is how you run.',
    feel: 'Wobbly at first, then solid. Stop each set two repetitions early.',
    tip: 'Let your weaker side set the number for both.',
    mistake: 'Letting the knee fall inwards.',
    levels: [
      level('step-up and balance', firm.sets(2, { 'step-up': 8, balance: '30s', 'single-bridge': 8 })),
      level(
        'lunges two ways',
        firm.sets(2, { 'reverse-lunge': 10, 'side-lunge': 8, 'step-up': 10, 'single-calf-raise': 10 }),
      ),
      level(
        'split squat and step-down',
        firm.sets(3, { 'split-squat': 10, 'step-down': 8, 'single-deadlift': 8 }),
      ),
      level(
        'raised split squat',
        firm.sets(3, { 'raised-split-squat': 8, 'single-deadlift': 10, 'side-lunge': 10, 'hip-hike': 12 }),
      ),
      level(
        'single-leg squat',
        firm.sets(4, { 'single-squat': 6, 'raised-split-squat': 10 }),
        firm.sets(3, { skater: 12, 'heel-drop': 10 }),
      ),
    ],
  },
  {
    ...light.frame,
    id: 'strength-hips',
    name: 'Hip stability',
    aliases: ['glute med', 'glutes'],
    phases: ANY_PHASE,
    purpose: 'Strengthens the muscles that keep your pelvis level and your knees tracking straight.',
    feel: 'A local burn at the side of the hip, with two repetitions to spare.',
    tip: 'Rest a hand on your pelvis to feel whether it stays still.',
    mistake: 'Making the movement bigger by rolling your trunk.',
    levels: [
      level(
        'clamshell and bridge',
        light.sets(2, { clamshell: 12, bridge: 12, hydrant: 10, balance: '20s' }),
      ),
      level(
        'side-lying series',
        light.circuit(3, { clamshell: 15, 'side-leg-raise': 12, 'knee-side-plank': '25s' }),
      ),
      level('standing control', light.sets(3, { 'hip-hike': 12, 'step-down': 8, 'side-leg-raise': 15 })),
      level(
        'inner and outer hip',
        light.sets(3, { 'star-plank': '20s', 'adductor-plank': '20s', 'side-lunge': 10, 'hip-hike': 15 }),
      ),
      level(
        'band walks',
        light.sets(3, {
          'band-walk': '45s',
          'single-squat': 6,
          'star-plank': '30s',
          'adductor-plank': '30s',
          'single-bridge': 12,
        }),
      ),
    ],
  },
]

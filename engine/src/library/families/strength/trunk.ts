import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { lifting } from '../gym'

const light = lifting(2, 45)
const brisk = lifting(3, 60)

export const TRUNK_STRENGTH: Family[] = [
  {
    ...light.frame,
    id: 'strength-core',
    name: 'Core strength',
    phases: ANY_PHASE,
    purpose: 'Keeps your posture from folding late in a run, ride or swim.',
    feel: 'A deep, even tension round your middle, and nothing in the lower back.',
    tip: 'If you cannot breathe normally in a hold, choose the easier version.',
    mistake: 'Holding on after your hips have sagged.',
    levels: [
      level(
        'dead bug and bird dog',
        light.sets(2, { 'dead-bug': 12, 'bird-dog': 12, 'knee-side-plank': '20s', bridge: 12 }),
      ),
      level(
        'planks all round',
        light.circuit(3, { plank: '30s', 'side-plank': '20s', 'back-extension': 10, 'dead-bug': 14 }),
      ),
      level(
        'resisting the twist',
        light.circuit(3, {
          'shoulder-tap': 16,
          'side-plank': '30s',
          'bird-dog': 16,
          'single-bridge': 10,
          'mountain-climber': '30s',
        }),
      ),
      level(
        'hollow and crawl',
        light.sets(3, {
          'hollow-hold': '25s',
          'bear-crawl': '30s',
          'star-plank': '20s',
          'prone-swimmer': 10,
        }),
      ),
      level(
        'carries',
        light.circuit(4, {
          'suitcase-carry': '40s',
          'hollow-hold': '30s',
          'adductor-plank': '20s',
          'bear-crawl': '40s',
          'back-extension': 12,
        }),
      ),
    ],
  },
  {
    ...light.frame,
    id: 'strength-shoulders',
    name: 'Swimmer’s shoulders',
    aliases: ['dryland', 'rotator cuff', 'swim cords', 'no pool', 'swim no pool'],
    phases: ['base', 'build'],
    distances: ['sprint', 'olympic', 'half_ironman', 'full_ironman'],
    purpose: 'Strengthens the pull and the small muscles that keep a swimming shoulder centred.',
    feel: 'A warm ache around the shoulder blades. Pinching at the front means stop.',
    tip: 'Choose a band light enough to pause at the end of each repetition.',
    mistake: 'Shrugging, so that the neck does the work.',
    levels: [
      level(
        'band row and rotation',
        light.sets(2, { 'band-row': 12, 'band-rotation': 12, 'band-pull-apart': 12, 'blade-push-up': 10 }),
      ),
      level(
        'face pull and Y raise',
        light.sets(3, { 'band-row': 12, 'face-pull': 12, 'prone-y': 8, 'incline-push-up': 10 }),
      ),
      level(
        'dry-land pulling',
        light.circuit(4, { 'band-swim-pull': '45s', 'band-rotation': 12, 'push-up': 8, 'prone-swimmer': 10 }),
      ),
      level(
        'lowering pull-ups',
        brisk.sets(3, {
          'slow-pull-down': 4,
          'band-swim-pull': 20,
          'push-up': 10,
          'face-pull': 15,
          'band-rotation': 12,
        }),
      ),
      level(
        'pull-ups',
        brisk.sets(4, { 'pull-up': 5, 'band-swim-pull': 25, 'pike-push-up': 8 }),
        light.sets(2, { 'face-pull': 15, 'band-rotation': 15 }),
      ),
    ],
  },
]

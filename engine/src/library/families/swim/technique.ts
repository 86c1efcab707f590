import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, rest, times, work } from '../steps'
import { drill, easy, GENTLE_SWIM, series, set, STEADY_SWIM } from './parts'

const calm = work(1, 'Calm freestyle', BY_EFFORT)
const breathe = (pattern: string) => work(2, `Breathe ${pattern}`, BY_EFFORT)

export const SWIM_TECHNIQUE: Family[] = [
  {
    ...GENTLE_SWIM,
    id: 'swim-balance',
    name: 'Balance drills',
    aliases: ['body position', '6-1-6', '6-3-6', 'rotation drills', 'side kick'],
    role: 'technique',
    zone: 1,
    phases: ['base'],
    purpose: 'Lifts your hips and legs to the surface, the cheapest speed in swimming.',
    feel: 'Slow and quiet, as though you were sliding slightly downhill.',
    tip: 'Look at the bottom and lean gently on your chest. Fins help if you stall.',
    mistake: 'Lifting your head to breathe, which sinks the legs.',
    levels: [
      level(
        'glide and side kick',
        set(4, drill('front-glide', 1), 25, 30),
        set(4, drill('side-kick', 1), 25, 30),
        set(4, calm, 50, 30),
      ),
      level(
        'side kick into swimming',
        times(4, drill('side-kick', 1)('50m'), rest('20s'), calm('50m'), rest('20s')),
      ),
      level(
        'six-kick switch',
        set(2, drill('side-kick', 1), 50, 20),
        set(4, drill('six-kick-switch', 1), 50, 20),
        set(3, calm, 100, 20),
      ),
      level(
        'three-stroke switch',
        times(
          4,
          drill('six-kick-switch', 1)('50m'),
          drill('three-stroke-switch', 1)('50m'),
          rest('20s'),
          calm('100m'),
          rest('20s'),
        ),
      ),
      level(
        'the full sequence',
        times(
          3,
          drill('side-kick', 1)('50m'),
          drill('six-kick-switch', 1)('50m'),
          drill('three-stroke-switch', 1)('100m'),
          rest('30s'),
          calm('150m'),
          rest('30s'),
        ),
      ),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-catch',
    name: 'Catch drills',
    aliases: ['sculling', 'high elbow', 'early vertical forearm', 'EVF', 'fist drill'],
    role: 'technique',
    zone: 2,
    phases: ANY_PHASE,
    purpose: 'Teaches hand and forearm to hold the water so that each pull moves you further.',
    feel: 'Steady pressure on the forearm, as if the water had thickened.',
    tip: 'Point your fingertips at the bottom before you pull, with the elbow staying high.',
    mistake: 'Pressing down with a straight arm.',
    levels: [
      level('closed fists', set(6, drill('fist'), 50, 20), set(2, easy, 100, 20)),
      level('scull and swim', times(4, drill('front-scull')('50m'), rest('15s'), easy('100m'), rest('20s'))),
      level(
        'long dog paddle',
        set(4, drill('dog-paddle'), 50, 20),
        set(4, drill('fist'), 50, 20),
        set(2, easy, 200, 20),
      ),
      level('single arm', times(5, drill('single-arm')('100m'), rest('15s'), easy('100m'), rest('20s'))),
      level(
        'scull, paddle, fist, swim',
        times(
          4,
          drill('front-scull')('50m'),
          drill('dog-paddle')('50m'),
          drill('fist')('50m'),
          rest('20s'),
          easy('200m'),
          rest('20s'),
        ),
      ),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-breathing',
    name: 'Both-sides breathing',
    aliases: ['bilateral breathing', 'breathing drills'],
    role: 'technique',
    zone: 2,
    phases: ['base'],
    purpose: 'Evens out your stroke and lets you breathe away from waves, sun or a rival.',
    feel: 'Awkward on the weak side, but never short of air.',
    tip: 'Keep one goggle lens in the water as you turn. Take an extra breath whenever you need one.',
    mistake: 'Holding your breath under water when you should be letting it out.',
    levels: [
      level(
        '3 × (50 left + 50 right)',
        times(3, breathe('to the left')('50m'), rest('20s'), breathe('to the right')('50m'), rest('20s')),
      ),
      level('10 × 50, every third stroke', set(10, breathe('every third stroke'), 50, 20)),
      level(
        '5 × 150, changing side',
        times(
          5,
          breathe('to the left')('50m'),
          breathe('to the right')('50m'),
          breathe('every third stroke')('50m'),
          rest('20s'),
        ),
      ),
      level(
        '3 × (100 weak side + 200 both)',
        times(
          3,
          breathe('to your weaker side')('100m'),
          rest('15s'),
          breathe('every third stroke')('200m'),
          rest('20s'),
        ),
      ),
      level('6 × 200, every third stroke', set(6, breathe('every third stroke'), 200, 20)),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-kick',
    name: 'Kick set',
    aliases: ['kickboard', 'legs only'],
    role: 'technique',
    zone: 2,
    phases: ['base'],
    purpose: 'Builds a small, cheap kick that keeps your legs up and saves them for the bike.',
    feel: 'Work in the hips, with floppy ankles and heels just breaking the surface.',
    tip: 'Brush your big toes past each other. A board is optional.',
    mistake: 'Bending the knees as if pedalling.',
    levels: [
      level('6 × 25 on your back', set(6, drill('back-kick'), 25, 25), set(3, easy, 100, 20)),
      level(
        '4 × (50 kick + 100 swim)',
        times(4, drill('back-kick')('50m'), rest('20s'), easy('100m'), rest('20s')),
      ),
      level(
        'front, side and back',
        times(
          2,
          drill('front-kick')('50m'),
          rest('20s'),
          drill('side-kick')('50m'),
          rest('20s'),
          drill('back-kick')('50m'),
          rest('20s'),
          easy('200m'),
          rest('20s'),
        ),
      ),
      level('50-100-100-50', series(drill('front-kick'), [50, 100, 100, 50], 25), set(3, easy, 200, 20)),
      level('10 × 50', set(10, drill('front-kick'), 50, 20), set(2, easy, 300, 20)),
    ],
  },
]

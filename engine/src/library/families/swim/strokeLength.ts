import { level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, rest, times, work } from '../steps'
import { drill, easy, series, set, STEADY_SWIM } from './parts'

const counted = work(2, 'Count strokes', { exercise: 'stroke-count' })
const fewer = work(2, 'One stroke fewer a length', { exercise: 'stroke-count' })
const golf = work(2, 'Add your strokes to your seconds', { ...BY_EFFORT, exercise: 'swim-golf' })

export const STROKE_LENGTH: Family[] = [
  {
    ...STEADY_SWIM,
    id: 'swim-stroke-length',
    name: 'Stroke length',
    aliases: ['distance per stroke', 'DPS', 'stroke count', 'catch-up', 'zipper drill'],
    role: 'technique',
    zone: 2,
    phases: ['base', 'build', 'taper'],
    purpose: 'Gets more distance from each stroke, and shows you when tiredness is shortening it.',
    feel: 'Long and rhythmic, with no dead spot at the front.',
    tip: 'Push off the same way every time so that the counts compare.',
    mistake: 'Gliding to a halt just to lower the count.',
    levels: [
      level('4 × (50 counted + 50 longer)', times(4, counted('50m'), rest('15s'), fewer('50m'), rest('20s'))),
      level('catch-up into counting', set(4, drill('catch-up'), 50, 15), set(5, counted, 100, 20)),
      level(
        'fingertip drag into counting',
        times(4, drill('fingertip-drag')('50m'), counted('100m'), fewer('100m'), rest('25s')),
      ),
      level(
        'hold the count, 100 to 400',
        set(4, drill('catch-up'), 50, 15),
        series(counted, [100, 200, 300, 400], 25),
      ),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-golf',
    name: 'Swim golf',
    aliases: ['SWOLF', 'stroke efficiency'],
    role: 'technique',
    zone: 2,
    phases: ['base', 'build'],
    byChoice: true,
    purpose: 'Finds the blend of stroke length and rhythm that is fastest for its cost.',
    feel: 'A puzzle, with just enough effort to keep you warm.',
    tip: 'Try longer strokes on one and quicker ones on the next, and keep what scores best.',
    mistake: 'Kicking furiously to save a stroke.',
    levels: [
      level('6 holes', set(6, golf, 50, 30), set(2, easy, 100, 20)),
      level('9 holes', set(9, golf, 50, 30), set(2, easy, 200, 20)),
      level('18 holes', times(2, set(9, golf, 50, 30), easy('200m'), rest('30s'))),
    ],
  },
]

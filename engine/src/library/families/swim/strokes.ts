import { ANY_PHASE, CLASSIC, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, coolDown, recovery, rest, times, warmUp, work } from '../steps'
import { drill, easy, set, steady, STEADY_SWIM } from './parts'

const paddles = work(3, 'With paddles', { exercise: 'paddles' })
const [fly, back, breast, free] = [
  drill('butterfly-stroke'),
  drill('backstroke'),
  drill('breaststroke'),
  easy,
]
const flyDrill = drill('one-arm-fly')
const medley = (length: number, first = fly) =>
  [first, back, breast, free].map((stroke) => stroke(`${length}m`))
const finKick = work(2, 'Kick with fins', { ...BY_EFFORT, exercise: 'front-kick' })
const finSwim = work(2, 'Swim with fins', BY_EFFORT)
const onFeet = work(3, 'On a partner’s feet', { ...BY_EFFORT, exercise: 'drafting' })
const leading = work(3, 'Your turn to lead', BY_EFFORT)
const pace = work(3, 'Race effort', BY_EFFORT)
const startHard = work(4, 'Start hard', BY_EFFORT)
const tread = recovery(1, 'Tread water or float', BY_EFFORT)

export const SWIM_STROKES: Family[] = [
  {
    ...STEADY_SWIM,
    id: 'swim-paddles',
    name: 'Paddles set',
    aliases: ['hand paddles', 'strength swim', 'PBB'],
    role: 'quality',
    zone: 3,
    phases: ['base', 'build'],
    equipment: ['pool', 'paddles'],
    purpose: 'Adds load to the pull, and shows at once when the hand enters or presses crookedly.',
    feel: 'Powerful and slow-turning, in the back and never in the shoulder joint.',
    tip: 'Choose paddles barely larger than your hand, and take them off at any shoulder pain.',
    mistake: 'Swimming most of the week’s metres in them.',
    levels: [
      level('4 × 100', set(4, paddles, 100, 20), set(2, easy, 150, 20)),
      level(
        '4 × (150 paddles + 50 without)',
        times(4, paddles('150m'), rest('20s'), steady('50m'), rest('20s')),
      ),
      level('5 × 200', set(5, paddles, 200, 20), easy('200m')),
      level(
        '3 × (300 paddles + 100 without)',
        times(3, paddles('300m'), rest('25s'), steady('100m'), rest('20s')),
      ),
      level('4 × 400', set(4, paddles, 400, 30), easy('200m')),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-medley',
    name: 'Individual medley',
    aliases: ['fly', 'IM set', '200 IM', '400 IM', 'IM', 'four strokes', 'butterfly', 'mixed strokes'],
    role: 'technique',
    zone: 2,
    phases: ['base'],
    byChoice: true,
    purpose:
      'Works all four strokes, which balances a freestyler’s shoulders and sharpens the feel for water.',
    feel: 'Harder than its pace suggests, above all the butterfly.',
    tip: 'The order is butterfly, back, breast, free. One-arm butterfly always counts.',
    mistake: 'Fighting through butterfly after its rhythm has gone.',
    levels: [
      level('4 × 100 with one-arm butterfly', times(4, medley(25, flyDrill), rest('30s')), easy('200m')),
      level('8 × 100', times(8, medley(25), rest('25s'))),
      level('4 × 200, easy freestyle between', times(4, medley(50), rest('30s'), easy('100m'), rest('20s'))),
      level(
        '100-200-400-200-100',
        ...[25, 50, 100, 50, 25].map((length) => [...medley(length), rest('40s')]),
      ),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-other-strokes',
    name: 'Backstroke and breaststroke',
    aliases: ['off strokes', 'choice strokes', 'form strokes'],
    role: 'technique',
    zone: 2,
    phases: ANY_PHASE,
    byChoice: true,
    purpose: 'Gives you two strokes to fall back on in a race, and rests the freestyle muscles.',
    feel: 'Unhurried, with plenty of air.',
    tip: 'Count your strokes from the flags to the wall before you swim fast on your back.',
    mistake: 'A wide, forced breaststroke kick on sore knees.',
    levels: [
      level('4 × (50 back + 50 breast)', times(4, back('50m'), rest('20s'), breast('50m'), rest('20s'))),
      level(
        '4 × (100 back + 50 breast + 100 free)',
        times(4, back('100m'), breast('50m'), free('100m'), rest('25s')),
      ),
      level('3 × 200 of each', set(3, back, 200, 25), set(3, breast, 200, 25)),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-fins',
    name: 'Fins set',
    aliases: ['flippers', 'dolphin kick', 'ankle flexibility'],
    role: 'technique',
    zone: 2,
    phases: ['base'],
    equipment: ['pool', 'fins'],
    byChoice: true,
    purpose: 'Loosens a runner’s stiff ankles, and lets you feel a high, fast body position.',
    feel: 'Quick and smooth, with a stretch along the top of the foot.',
    tip: 'Use short fins, and stop if a calf or foot starts to cramp.',
    mistake: 'Kicking from the knees because the fins let you.',
    levels: [
      level('4 × (50 kick + 100 swim)', times(4, finKick('50m'), rest('15s'), finSwim('100m'), rest('20s'))),
      level(
        'dolphin and flutter',
        times(
          4,
          drill('dolphin-kick')('50m'),
          rest('15s'),
          finKick('100m'),
          rest('15s'),
          finSwim('100m'),
          rest('20s'),
        ),
      ),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-turns',
    name: 'Tumble turns',
    aliases: ['flip turns', 'push-offs', 'streamline', 'wall work'],
    role: 'technique',
    zone: 2,
    phases: ['base'],
    byChoice: true,
    purpose: 'Keeps your speed through the wall, so that pool swims are as unbroken as open water.',
    feel: 'Disorienting at first, then the easiest part of the length.',
    tip: 'Hum out through your nose all the way round.',
    mistake: 'Lifting your head to look for the wall.',
    levels: [
      level('somersaults first', set(4, drill('somersault'), 50, 30), set(4, drill('tumble-turn'), 50, 30)),
      level('every wall', set(4, drill('tumble-turn'), 50, 20), set(5, drill('tumble-turn'), 150, 20)),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-drafting',
    name: 'Drafting practice',
    aliases: ['pack swimming', 'swimming on feet', 'mass start'],
    role: 'quality',
    zone: 3,
    phases: ['build', 'peak'],
    byChoice: true,
    purpose: 'Makes close company familiar, and the tow that comes with it.',
    feel: 'Clearly easier behind than in front, at the same speed.',
    tip: 'Bring one or two swimmers of your own pace, and ask the lifeguard for a lane.',
    mistake: 'Trusting the leader to look where you are both going.',
    levels: [
      level('4 × (100 behind + 100 leading)', times(4, onFeet('100m'), leading('100m'), rest('30s'))),
      level('4 × (200 behind + 100 leading)', times(4, onFeet('200m'), leading('100m'), rest('30s'))),
    ],
  },
  {
    ...CLASSIC,
    id: 'swim-open-water-intervals',
    name: 'Open-water intervals',
    aliases: ['race starts', 'beach starts', 'deep water starts', 'open water race practice'],
    role: 'quality',
    zone: 3,
    phases: ['peak', 'taper'],
    sport: 'swim',
    equipment: ['open_water'],
    before: [warmUp(1, 'Wade in slowly, then swim easily', BY_EFFORT)('10min')],
    after: [coolDown(1, 'Easy back to shore', BY_EFFORT)('5min')],
    purpose: 'Rehearses the hard first minute of a race, and settling down from it with no wall to hold.',
    feel: 'A rush, then the relief of finding your rhythm while still moving well.',
    tip: 'Swim with company at a supervised venue, and only once easy open water feels calm.',
    mistake: 'Starting so hard that you have to stop.',
    levels: [
      level('3 starts', times(3, startHard('30s'), pace('4min'), tread('1min'))),
      level('4 starts', times(4, startHard('1min'), pace('6min'), tread('1min'))),
      level('3 long legs', times(3, startHard('1min'), pace('12min'), tread('90s'))),
    ],
  },
]

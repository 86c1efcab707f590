import { ANY_PHASE, CLASSIC, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, recovery, times, work } from '../steps'
import { easy, FAST_RUN, jog, jogDown, STEADY_RUN, stride, walk } from './parts'

const upAndDown = (laps: number, sec: number) =>
  times(
    laps,
    work(4, 'Strong uphill', BY_EFFORT)(`${sec}s`),
    work(4, 'Turn and flow down', BY_EFFORT)(`${sec}s`),
  )
const downhill = work(4, 'Quick, light steps downhill', { ...BY_EFFORT, exercise: 'downhill' })
const backUp = recovery(1, 'Walk or jog back up', BY_EFFORT)
const bound = work(4, 'Bound uphill', { ...BY_EFFORT, exercise: 'hill-bound' })
const spring = work(4, 'Spring uphill', { ...BY_EFFORT, exercise: 'hill-spring' })
const stairs = work(5, 'Run up the steps', BY_EFFORT)
const doubles = work(5, 'Two steps at a time', BY_EFFORT)
const walkDown = recovery(1, 'Walk down', BY_EFFORT)
const trail = work(2, 'Easy on the trail', BY_EFFORT)
const rough = work(2, 'Quick feet over rough ground', BY_EFFORT)
const hike = work(2, 'Walk hard uphill', { ...BY_EFFORT, exercise: 'power-hike' })
const flying = work(5, 'Build up, then sprint', { ...BY_EFFORT, exercise: 'flying-sprint' })
const straight = work(4, 'Stride the straight', { ...BY_EFFORT, exercise: 'stride' })

export const TERRAIN_RUNS: Family[] = [
  {
    ...STEADY_RUN,
    ...CLASSIC,
    id: 'run-kenyan-hills',
    name: 'Kenyan hills',
    aliases: ['continuous hills', 'up and down hills', 'hill tempo', 'rolling hills'],
    role: 'quality',
    zone: 4,
    phases: ['base', 'build'],
    purpose:
      'Runs up and down one slope at an even, strong effort, for threshold work and sturdy legs at once.',
    feel: 'Like a tempo run that keeps tilting. The descent is no rest.',
    tip: 'Choose a gentle, grassy slope of about 5 percent.',
    mistake: 'Sprinting up and jogging down, which makes it ordinary hill repeats.',
    levels: [
      level('2 × 6 min', times(2, upAndDown(6, 30), jog('2min'))),
      level('3 × 6 min', times(3, upAndDown(4, 45), jog('2min'))),
      level('3 × 10 min', times(3, upAndDown(5, 60), jog('2min'))),
      level('2 × 18 min', times(2, upAndDown(6, 90), jog('3min'))),
    ],
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-downhill',
    name: 'Downhill repeats',
    aliases: ['descents', 'downhill running', 'quad conditioning', 'eccentric hills'],
    role: 'quality',
    zone: 4,
    phases: ['base', 'build'],
    purpose: 'Hardens your thighs for a race with long descents. One session protects them for weeks.',
    feel: 'Easy on the lungs today, and sore in the thighs two days later.',
    tip: 'Use a smooth slope of 3 to 6 percent. Do it at most every second week, and not within two weeks of a race.',
    mistake: 'Leaning back and braking on your heels.',
    levels: [
      level('4 × 45 s', times(4, downhill('45s'), backUp('2min'))),
      level('7 × 1 min', times(7, downhill('1min'), backUp('2min'))),
      level('6 × 90 s', times(6, downhill('90s'), backUp('3min'))),
      level('5 × 150 s', times(5, downhill('150s'), backUp('4min'))),
    ],
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-hill-circuit',
    name: 'Hill bounding circuit',
    aliases: ['Lydiard hills', 'hill springing', 'hill drills', 'bounds'],
    role: 'quality',
    zone: 4,
    phases: ['base'],
    purpose: 'Builds spring in the ankles and drive in the hips before the fast work of a season.',
    feel: 'Slow going and hard on the calves, with your breathing well under control.',
    tip: 'Stop the set when the bounce goes out of it.',
    mistake: 'Hurrying up the hill. Height counts here, and speed does not.',
    levels: [
      level('3 rounds', times(3, bound('30s'), jogDown('2min'), stride('15s'), jog('90s'))),
      level(
        '3 rounds with springing',
        times(3, bound('30s'), jogDown('2min'), spring('30s'), jogDown('2min'), stride('15s'), jog('90s')),
      ),
      level(
        '4 long rounds',
        times(4, bound('1min'), jogDown('3min'), spring('45s'), jogDown('2min'), stride('20s'), jog('90s')),
      ),
    ],
  },
  {
    ...FAST_RUN,
    id: 'run-stairs',
    name: 'Stair repeats',
    aliases: ['stadium steps', 'stadiums', 'stairs', 'bleachers', 'tower running'],
    role: 'quality',
    zone: 5,
    phases: ['base', 'build'],
    byChoice: true,
    purpose: 'Gives hill work to a runner who lives somewhere flat.',
    feel: 'Your thighs fill up fast, and your breath catches up at the top.',
    tip: 'Use dry, well-lit steps with a rail, and put your whole foot on each.',
    mistake: 'Running down on wobbly legs.',
    levels: [
      level('8 × 30 s', times(8, stairs('30s'), walkDown('1min'))),
      level('5 × (45 + 30 s)', times(5, stairs('45s'), walkDown('75s'), doubles('30s'), walkDown('1min'))),
      level('10 × 1 min', times(10, stairs('1min'), walkDown('90s'))),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-trail',
    name: 'Trail run',
    aliases: ['off-road run', 'cross country', 'fell run', 'mountain run', 'power hiking', 'ultra', 'vert'],
    role: 'easy',
    zone: 2,
    phases: ANY_PHASE,
    byChoice: true,
    purpose: 'Builds endurance and sure feet on ground that never loads your legs the same way twice.',
    feel: 'Easy by breathing, and much slower than the road.',
    tip: 'Tell someone your route, and look a few steps ahead of your feet.',
    mistake: 'Running every climb. Walking the steep ones is often as fast.',
    levels: [
      level('quick feet', trail('10min'), times(4, rough('1min'), trail('3min'))),
      level('walking the climbs', times(4, trail('9min'), hike('3min'))),
      level('long climbs on foot', times(4, hike('10min'), rough('3min'), trail('12min'))),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-flat-sprints',
    name: 'Easy run with flat sprints',
    aliases: [
      'flying sprints',
      'flying 30s',
      'sprint-float-sprint',
      'wind sprints',
      'speed development',
      'top speed',
    ],
    role: 'technique',
    zone: 2,
    phases: ['base', 'build'],
    byChoice: true,
    purpose: 'Touches your top speed for a moment, which makes every slower pace feel roomier.',
    feel: 'An easy run with a few bursts that leave no tiredness behind.',
    tip: 'Do a few weeks of strides first, and stop at the least twinge in a hamstring.',
    mistake: 'Straining. The fastest running looks relaxed.',
    levels: [
      level('3 × 10 s', easy('10min'), times(3, flying('10s'), walk('2min'))),
      level('5 × 12 s', easy('10min'), times(5, flying('12s'), walk('140s'))),
      level('2 sets of 3 × 15 s', times(2, easy('6min'), times(3, flying('15s'), walk('165s')))),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-straights',
    name: 'Straights and bends',
    aliases: ['in and outs', 'ins and outs', 'straights and curves', 'diagonals'],
    role: 'technique',
    zone: 2,
    phases: ANY_PHASE,
    byChoice: true,
    purpose: 'Makes a first visit to the track simple: quick on the straights and slow round the bends.',
    feel: 'Light and rhythmic, with your breath back before each straight.',
    tip: 'Run anticlockwise, and leave the inside lane to faster runners.',
    mistake: 'Letting the bends speed up until it is all one pace.',
    levels: [
      level('4 laps', easy('8min'), times(8, straight('18s'), jog('55s'))),
      level('6 laps', easy('10min'), times(12, straight('18s'), jog('55s'))),
    ],
  },
]

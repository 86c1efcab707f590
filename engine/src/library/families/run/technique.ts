import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import type { ExerciseId } from '../exercises'
import { EXERCISE_SOURCE } from '../exercises'
import { BY_EFFORT, recovery, times, work } from '../steps'
import { easy, jog, STEADY_RUN, stride, walk } from './parts'

const hillSprint = work(5, 'Sprint up a steep hill', { ...BY_EFFORT, exercise: 'hill-sprint' })
const walkDown = recovery(1, 'Walk down and wait', BY_EFFORT)
const quickFeet = work(2, 'Quicker, shorter steps')
const drills = (...ids: ExerciseId[]) =>
  ids.flatMap((exercise) => [
    work(2, EXERCISE_SOURCE[exercise].name, { ...BY_EFFORT, exercise })('20s'),
    walk('40s'),
  ])

export const RUN_TECHNIQUE: Family[] = [
  {
    ...STEADY_RUN,
    id: 'run-strides',
    name: 'Easy run with strides',
    aliases: ['striders', 'accelerations', 'run-throughs'],
    role: 'technique',
    zone: 2,
    phases: ANY_PHASE,
    purpose: 'Keeps your legs quick and your form tidy without making the day hard.',
    feel: 'Fast and loose for a few seconds, and over before your breathing notices.',
    tip: 'Build for the first third, float the middle and ease off gradually.',
    mistake: 'Sprinting flat out with a tight face and shoulders.',
    levels: [
      level('4 × 20 s', easy('10min'), times(4, stride('20s'), jog('70s'))),
      level('6 × 20 s', easy('12min'), times(6, stride('20s'), jog('70s'))),
      level('2 sets of 4 × 15 s', times(2, easy('8min'), times(4, stride('15s'), jog('60s')))),
      level('8 × 20 s spread through the run', times(8, stride('20s'), easy('220s'))),
      level('10 × 20 s', easy('20min'), times(10, stride('20s'), jog('70s'))),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-hill-sprints',
    name: 'Easy run with hill sprints',
    aliases: ['hill sprints', 'hill strides', 'short hills', 'alactic sprints'],
    role: 'technique',
    zone: 2,
    phases: ['base'],
    purpose: 'Adds power and tougher calves to an easy day, with less impact than sprinting on the flat.',
    feel: 'Easy as a whole. Each sprint is flat out, but too brief to burn or to tire you.',
    tip: 'Find a slope of about 6 to 10 percent, and hold the first sprint back a little.',
    mistake: 'Cutting the recovery short, which turns power work into a slog.',
    levels: [
      level('4 × 10 s', easy('10min'), times(4, hillSprint('10s'), walkDown('110s'))),
      level('6 × 10 s', easy('10min'), times(6, hillSprint('10s'), walkDown('110s'))),
      level(
        '2 × (10, 12, 15 s)',
        easy('10min'),
        times(2, ...(['10s', '12s', '15s'] as const).map((sprint) => [hillSprint(sprint), walkDown('2min')])),
      ),
      level('8 × 12 s', easy('10min'), times(8, hillSprint('12s'), walkDown('2min'))),
      level('2 sets of 5 × 12 s', times(2, easy('6min'), times(5, hillSprint('12s'), walkDown('2min')))),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-drills',
    name: 'Form drills',
    aliases: ['running drills', 'ABC drills', 'running form'],
    role: 'technique',
    zone: 2,
    phases: ['base', 'build'],
    purpose: 'Rehearses posture, knee lift and a quick foot strike one piece at a time.',
    feel: 'Springy and precise. It takes more concentration than breath.',
    tip: 'Use grass or a track, and carry the feeling of the last drill into the easy running.',
    mistake: 'Rushing forwards. Drills should cover very little ground.',
    levels: [
      level('marching and ankling', times(3, drills('a-march', 'ankling')), easy('10min')),
      level('skips and heel flicks', times(2, drills('ankling', 'a-skip', 'heel-flicks')), easy('15min')),
      level(
        'four-drill circuit',
        times(2, drills('a-skip', 'high-knees', 'heel-flicks', 'side-shuffle')),
        easy('15min'),
      ),
      level(
        'skips into strides',
        times(3, drills('a-skip', 'high-knees'), stride('15s'), jog('75s')),
        easy('18min'),
      ),
      level(
        'bounds into strides',
        times(3, drills('a-skip', 'straight-leg-run', 'power-skip'), stride('20s'), jog('70s')),
        easy('18min'),
      ),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-cadence',
    name: 'Quick-step run',
    aliases: ['cadence run', 'turnover', 'step rate'],
    role: 'technique',
    zone: 2,
    phases: ['base', 'build'],
    purpose: 'Shortens an overlong stride so that each foot lands softly beneath you.',
    feel: 'Busy feet at an unchanged, easy pace, with quieter footfalls.',
    tip: 'Count your steps for 30 seconds, then aim for three or four more.',
    mistake: 'Running faster when only the steps should quicken.',
    levels: [
      level('5 × 1 min', times(5, quickFeet('1min'), easy('2min'))),
      level('5 × 2 min', times(5, quickFeet('2min'), easy('2min'))),
      level(
        '2 × (1, 2, 4 min)',
        times(
          2,
          quickFeet('1min'),
          easy('1min'),
          quickFeet('2min'),
          easy('2min'),
          quickFeet('4min'),
          easy('2min'),
        ),
      ),
      level('4 × 5 min', times(4, quickFeet('5min'), easy('2min'))),
    ],
  },
]

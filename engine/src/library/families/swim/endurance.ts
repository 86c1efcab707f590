import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, coolDown, ladder, minutes, rest, times, warmUp, work } from '../steps'
import { drill, easy, PLAIN_SWIM, series, set, STEADY_SWIM, steady } from './parts'

const pull = work(3, 'Pull', { exercise: 'pull' })
const sighting = work(3, 'Steady, sighting twice a length', { exercise: 'sighting' })
const noWalls = work(3, 'Steady, turning before the wall', { ...BY_EFFORT, exercise: 'buoy-turn' })
const openWater = work(2, 'Easy along the shore', BY_EFFORT)
const toMarker = work(2, 'Swim to a marker', { ...BY_EFFORT, exercise: 'sighting' })
const roundBuoy = work(2, 'Practise turns', { ...BY_EFFORT, exercise: 'buoy-turn' })
const back = drill('backstroke', 1)

export const ENDURANCE_SWIMS: Family[] = [
  {
    ...STEADY_SWIM,
    id: 'swim-aerobic',
    name: 'Aerobic swim',
    role: 'easy',
    zone: 2,
    phases: ANY_PHASE,
    purpose: 'Builds swimming endurance, with pauses just long enough to reset your stroke.',
    feel: 'Relaxed and repeatable. The last swim takes the same time as the first.',
    tip: 'Give each repeat one thing to think about, such as a long exhale or a still head.',
    mistake: 'Letting the rests grow into chats.',
    levels: [
      level('4 × 200', set(4, easy, 200, 20)),
      level('400-300-200-100-100', series(easy, [400, 300, 200, 100, 100], 20)),
      level('4 × (300 + 100)', times(4, series(easy, [300, 100], 20))),
      level('3 × 400, then 5 × 200', set(3, easy, 400, 30), set(5, easy, 200, 15)),
      level('6 × 500', set(6, easy, 500, 30)),
      level('4 × 800', set(4, easy, 800, 30)),
      level('1000-900-800-600-500', series(easy, [1000, 900, 800, 600, 500], 30)),
    ],
  },
  {
    ...PLAIN_SWIM,
    id: 'swim-continuous',
    name: 'Continuous swim',
    role: 'long',
    zone: 2,
    phases: ANY_PHASE,
    purpose: 'Proves that you can cover the distance without a wall to rest on.',
    feel: 'Meditative. Your breathing settles after the first few minutes and stays there.',
    tip: 'Start slower than seems sensible, and check your stroke every tenth length.',
    mistake: 'Ploughing on with a stroke that has fallen apart. Pause briefly and restart.',
    levels: [level('', work(2, 'Easy, without stopping')('1800m'))],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-recovery',
    name: 'Recovery swim',
    role: 'recovery',
    zone: 1,
    phases: ANY_PHASE,
    purpose: 'Takes the weight off sore legs and opens the shoulders with a change of stroke.',
    feel: 'More like a stretch than a workout.',
    tip: 'Push off gently if your calves are tight from running.',
    mistake: 'Watching the clock.',
    levels: [
      level('4 × (50 free + 50 back)', times(4, work(1, 'Loose freestyle')('50m'), back('50m'), rest('20s'))),
      level(
        '3 × (150 free + 50 back + 50 kick)',
        times(3, work(1, 'Loose freestyle')('150m'), back('50m'), drill('back-kick', 1)('50m'), rest('30s')),
      ),
      level(
        '300-200-100 with backstroke between',
        ...([300, 200, 100] as const).map((length) => [
          work(1, 'Loose freestyle')(`${length}m`),
          back('100m'),
          rest('30s'),
        ]),
      ),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-pull',
    name: 'Pull set',
    role: 'quality',
    zone: 3,
    phases: ['base', 'build'],
    equipment: ['pool', 'pull_buoy'],
    purpose: 'Strengthens your back and arms in the high body position that a wetsuit gives.',
    feel: 'Work in the big muscles under the armpits, and none in the shoulder joint.',
    tip: 'Keep rolling from the hips even though your legs are still.',
    mistake: 'Reaching for the buoy in every session to hide sinking legs.',
    levels: [
      level('4 × 100', set(4, pull, 100, 20), set(2, easy, 100, 20)),
      level('3 × (200 pull + 100 swim)', times(3, pull('200m'), rest('20s'), steady('100m'), rest('20s'))),
      level('400-300-300-200', series(pull, [400, 300, 300, 200], 25)),
      level('2 × (400 + 4 × 100)', times(2, pull('400m'), rest('30s'), set(4, pull, 100, 15))),
      level('5 × 400', set(5, pull, 400, 30)),
      level('3 × 800', set(3, pull, 800, 40)),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-pyramid',
    name: 'Swim pyramid',
    role: 'quality',
    zone: 3,
    phases: ['base', 'build'],
    purpose: 'Teaches you to hold one pace whatever the length of the swim.',
    feel: 'Easy going up, testing at the top and satisfying on the way down.',
    tip: 'Compare each swim on the way down with its twin on the way up.',
    mistake: 'Swimming the short ones fast because they are short.',
    levels: [
      level('up to 150', series(steady, [50, 100, 150, 100, 50], 15)),
      level('up to 200', series(steady, [50, 100, 150, 200, 150, 100, 50], 15)),
      level('twice up to 200', times(2, series(steady, [100, 150, 200, 150], 20))),
      level('up to 400', series(steady, [100, 200, 300, 400, 300, 200, 100], 20)),
      level('down from 400 and back', series(steady, [400, 300, 200, 100, 200, 300, 400], 20)),
      level('up to 500', series(steady, [100, 200, 300, 400, 500, 400, 300, 200, 100], 20)),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-sighting',
    name: 'Pool sighting',
    role: 'quality',
    zone: 3,
    phases: ['build', 'peak'],
    purpose: 'Practises looking where you are going without breaking your rhythm.',
    feel: 'Steady, with a little extra work in the neck and kick.',
    tip: 'Stand a bottle at the end of the lane and really find it each time.',
    mistake: 'Lifting your whole head to look and breathe at once.',
    levels: [
      level('6 × 100', set(6, sighting, 100, 20)),
      level(
        '4 × (50 head up + 150 sighting)',
        times(4, drill('head-up')('50m'), rest('15s'), sighting('150m'), rest('20s')),
      ),
      level(
        '3 × (200 sighting + 150 without walls)',
        times(3, sighting('200m'), rest('20s'), noWalls('150m'), rest('20s')),
      ),
      level(
        '3 × 400 from a quick start',
        times(3, work(4, 'Quick start from treading water', BY_EFFORT)('50m'), sighting('350m'), rest('40s')),
      ),
      level('8 × 200', set(8, sighting, 200, 20)),
    ],
  },
  {
    sport: 'swim',
    id: 'swim-open-water',
    name: 'Open water',
    role: 'technique',
    zone: 2,
    // The race's own season is the best guide to water that is warm enough.
    phases: ['peak', 'taper'],
    equipment: ['open_water'],
    before: [warmUp(1, 'Wade in slowly and settle your breathing', BY_EFFORT)('5min')],
    after: [coolDown(1, 'Easy back to shore', BY_EFFORT)('3min')],
    purpose: 'Makes cold, murky water without walls feel ordinary before race day.',
    feel: 'Calm. If your breathing runs away, roll onto your back until it settles.',
    tip: 'Never swim alone. Use a supervised venue, a bright cap and a tow float. Wear a wetsuit in cool water, and under 14 °C (57 °F) swim in the pool instead.',
    mistake: 'Diving in and swimming hard before the shock of the cold has passed.',
    levels: [
      level('3 × 5 min', times(3, openWater('5min'), rest('1min'))),
      level('4 × 6 min to a marker', times(4, toMarker('6min'), rest('45s'))),
      level('3 × 11 min with buoy turns', times(3, toMarker('8min'), roundBuoy('3min'), rest('45s'))),
      level('10-15-20 min', ladder(toMarker, minutes(10, 15, 20), rest('1min'))),
      level('3 × 20 min', times(3, toMarker('20min'), rest('1min'))),
    ],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-express',
    name: 'Express swim',
    role: 'express',
    zone: 3,
    phases: ANY_PHASE,
    purpose: 'Keeps your feel for the water in a lunch break.',
    feel: 'Steady and continuous, with barely time to look at the clock.',
    tip: 'Two short swims a week do more for your stroke than one long one.',
    mistake: 'Skipping the swim because there is no time for a long one.',
    levels: [
      level('5 × 100', set(5, steady, 100, 20), set(2, easy, 50, 15)),
      level('4 × (100 + 50)', times(4, series(steady, [100, 50], 15))),
      level('250-200-150-100', series(steady, [250, 200, 150, 100], 20)),
      level('8 × 100', set(8, steady, 100, 15)),
      level('3 × 300', set(3, steady, 300, 20)),
    ],
  },
]

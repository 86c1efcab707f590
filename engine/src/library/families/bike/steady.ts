import { alsoCalled, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, ladder, minutes, times, work } from '../steps'
import { HARD_RIDE, spin, STEADY_RIDE, threshold } from './parts'

const grind = (cadence: number) => work(3, `Big gear at ${cadence} rpm`)
const release = work(3, 'Same effort at 95 rpm')
const tempo = work(3, 'Tempo', { percent: [76, 86] })
const sweetSpot = work(3, 'Sweet spot', { percent: [88, 93] })
const under = work(4, 'Under: just below threshold', { percent: [91, 95] })
const over = work(4, 'Over: just above threshold', { percent: [101, 105] })
const seatedClimb = work(4, 'Climb seated', BY_EFFORT)
const standingClimb = work(4, 'Climb standing', BY_EFFORT)

export const STEADY_RIDES: Family[] = [
  {
    ...STEADY_RIDE,
    id: 'bike-low-cadence',
    name: 'Low cadence',
    aliases: ['big gear', 'over-gear', 'torque', 'SFR', 'muscle tension', 'strength endurance', 'grinds'],
    role: 'quality',
    zone: 3,
    phases: ['base', 'build'],
    purpose: 'Builds the pedalling force for headwinds and long drags.',
    feel: 'Heavy in the thighs and glutes while your breathing stays calm.',
    tip: 'Stay seated with light hands. If a knee complains, spin an easier gear.',
    mistake: 'Rocking your body to push the gear round.',
    levels: [
      level('3 × 5 min', times(3, grind(65)('5min'), spin('90s'))),
      level('3 × (5 min slow + 2 min quick)', times(3, grind(60)('5min'), release('2min'), spin('2min'))),
      level('5-7-9-7 min', ladder(grind(60), minutes(5, 7, 9, 7), spin('2min'))),
      level(
        '3 × 12 min, gearing down',
        times(3, grind(70)('4min'), grind(62)('4min'), grind(55)('4min'), spin('3min')),
      ),
      level('5 × 8 min', times(5, grind(55)('8min'), spin('2min'))),
      level('4 × 12 min', times(4, grind(58)('12min'), spin('3min'))),
      level('3 × (15 min slow + 5 min quick)', times(3, grind(60)('15min'), release('5min'), spin('4min'))),
    ],
  },
  {
    ...STEADY_RIDE,
    id: 'bike-tempo',
    name: 'Tempo ride',
    aliases: ['muscular endurance'],
    role: 'quality',
    zone: 3,
    phases: ['base', 'build', 'peak'],
    purpose: 'Extends how long you can keep solid pressure on the pedals.',
    feel: 'Like riding into a steady breeze: it needs attention but does not hurt.',
    tip: 'Pick a road with few junctions, and eat before the second effort.',
    mistake: 'Creeping up to threshold and needing two days to recover.',
    levels: [
      level('2 × 10 min', times(2, tempo('10min'), spin('150s'))),
      level('15-10-5 min', ladder(tempo, minutes(15, 10, 5), spin('3min'))),
      level('3 × 14 min', times(3, tempo('14min'), spin('3min'))),
      level('55 min unbroken', tempo('55min')),
      level('3 × 25 min', times(3, tempo('25min'), spin('5min'))),
      level('40-30-20 min', ladder(tempo, minutes(40, 30, 20), spin('5min'))),
      level('2 × 50 min', times(2, tempo('50min'), spin('6min'))),
      level('3 × 40 min', times(3, tempo('40min'), spin('5min'))),
    ],
  },
  {
    ...STEADY_RIDE,
    id: 'bike-sweet-spot',
    name: 'Sweet spot',
    role: 'quality',
    zone: 3,
    phases: ['base', 'build', 'peak'],
    purpose: 'Gives most of the benefit of threshold riding for much less tiredness.',
    feel: 'Solid work with a slow burn. You could always do five minutes more.',
    tip: 'Hold the low end of the range first, and rise only in the last effort.',
    mistake: 'Doing it every ride because it feels productive.',
    levels: [
      level('3 × 6 min', times(3, sweetSpot('6min'), spin('2min'))),
      level('3 × 9 min', times(3, sweetSpot('9min'), spin('3min'))),
      level('10-16-10 min', ladder(sweetSpot, minutes(10, 16, 10), spin('3min'))),
      level('2 × (16 + 8 min)', times(2, sweetSpot('16min'), spin('3min'), sweetSpot('8min'), spin('150s'))),
      level('3 × 20 min', times(3, sweetSpot('20min'), spin('5min'))),
      level('2 × 30 min', times(2, sweetSpot('30min'), spin('5min'))),
      level('5 × 15 min', times(5, sweetSpot('15min'), spin('3min'))),
      level('2 × 45 min', times(2, sweetSpot('45min'), spin('8min'))),
    ],
  },
  {
    ...HARD_RIDE,
    id: 'bike-threshold',
    name: 'Threshold ride',
    aliases: ['FTP intervals', 'lactate threshold', 'cruise intervals'],
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak', 'taper'],
    purpose: 'Raises your FTP, the power that all your race efforts are a share of.',
    feel: 'Hard and even. The last two minutes of each effort take resolve.',
    tip: 'Take the first minute to rise to the range, then keep the cadence steady.',
    mistake: 'Starting above the range and fading below it.',
    levels: [
      level('4 × 4 min', times(4, threshold('4min'), spin('90s'))),
      level('10-8-6 min', ladder(threshold, minutes(10, 8, 6), spin('3min'))),
      alsoCalled(['Seiler 4x8'], level('4 × 8 min', times(4, threshold('8min'), spin('3min')))),
      level('2 × 20 min', times(2, threshold('20min'), spin('6min'))),
      level('3 × 16 min', times(3, threshold('16min'), spin('5min'))),
      level('5 × 10 min', times(5, threshold('10min'), spin('2min'))),
      level('20-15-10-10 min', ladder(threshold, minutes(20, 15, 10, 10), spin('4min'))),
      level('3 × 20 min', times(3, threshold('20min'), spin('5min'))),
    ],
  },
  {
    ...HARD_RIDE,
    id: 'bike-over-unders',
    name: 'Over-under ride',
    aliases: ['crisscross'],
    role: 'quality',
    zone: 4,
    phases: ['build'],
    purpose: 'Trains you to recover from a surge without easing off.',
    feel: 'The burn builds on the overs and drains only slowly on the unders.',
    tip: 'Make the change with cadence and leave the gear alone.',
    mistake: 'Going so far over that the under becomes a rest.',
    levels: [
      level('2 × 9 min', times(2, times(3, under('2min'), over('1min')), spin('150s'))),
      level('3 × 8 min', times(3, times(2, under('3min'), over('1min')), spin('4min'))),
      level('3 × 10 min, hard start', times(3, over('2min'), under('6min'), over('2min'), spin('4min'))),
      level('2 × 20 min', times(2, times(5, under('3min'), over('1min')), spin('6min'))),
      level('4 × 12 min', times(4, times(3, under('2min'), over('2min')), spin('5min'))),
      level('3 × 18 min', times(3, times(6, under('2min'), over('1min')), spin('5min'))),
      level('3 × 20 min', times(3, times(4, under('3min'), over('2min')), spin('6min'))),
    ],
  },
  {
    ...HARD_RIDE,
    id: 'bike-climbs',
    name: 'Climbing repeats',
    aliases: ['hill repeats', 'hill reps', 'hill ride'],
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Teaches you to pace a climb and to move between sitting and standing.',
    feel: 'Hard but level from bottom to top, with enough left to ride over the crest.',
    tip: 'No hill nearby? Use a big gear into the wind. Descend with care when tired.',
    mistake: 'Charging the foot of the hill.',
    levels: [
      level('4 × 3 min', times(4, seatedClimb('3min'), spin('150s'))),
      level('4 × 5 min, standing finish', times(4, seatedClimb('4min'), standingClimb('1min'), spin('3min'))),
      level('4-6-8-8 min', ladder(seatedClimb, minutes(4, 6, 8, 8), spin('4min'))),
      level(
        '4 × 8 min, in and out of the saddle',
        times(4, times(2, seatedClimb('3min'), standingClimb('1min')), spin('4min')),
      ),
      level('5 × 8 min', times(5, seatedClimb('8min'), spin('4min'))),
      level(
        '4 × 12 min, standing finish',
        times(4, seatedClimb('11min'), standingClimb('1min'), spin('5min')),
      ),
      level('3 × 18 min', times(3, seatedClimb('18min'), spin('7min'))),
    ],
  },
]

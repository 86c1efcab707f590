import { alsoCalled, ANY_PHASE, CLASSIC, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, ladder, minutes, times, work } from '../steps'
import { easy, FAST_RUN, float, jog, milePace, RUN_WALK, STEADY_RUN, walk } from './parts'

const surge = work(4, 'Surge', BY_EFFORT)
const leg = work(5, 'Your leg of the relay', BY_EFFORT)
const toFront = work(4, 'Sprint to the front of the line', BY_EFFORT)
const inLine = work(2, 'Easy, in the line')
const quickBend = work(3, 'Steady, without a break')
const allOut = work(5, 'Nearly all-out', BY_EFFORT)
const attack = work(4, 'Push up the rise and over its top', BY_EFFORT)

export const CLUB_CLASSICS: Family[] = [
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-oregon',
    name: 'Oregon 200s',
    aliases: ['30-40', '40-30', 'Prefontaine', 'Pre’s 200s', 'alternating 200s'],
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Alternates fast and steady half-laps with no pause, until the fast ones slip.',
    feel: 'Smooth for a mile. Then the steady half-laps seem to get shorter.',
    tip: 'Stop when you miss the fast pace twice, even if there are more on the list.',
    mistake: 'Letting the steady ones turn into a jog.',
    levels: [6, 9, 12].map((count) =>
      level(`${count} laps`, times(count, milePace('200m'), quickBend('200m'))),
    ),
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-parlauf',
    name: 'Parlauf',
    aliases: ['Paarlauf', 'partner relay', 'pairs relay', 'club relay'],
    role: 'quality',
    zone: 5,
    phases: ['base', 'build'],
    purpose: 'Turns intervals into a relay for two: you recover while your partner runs.',
    feel: 'Sociable and faster than you meant it to be.',
    tip: 'Pair a quick runner with a slower one, and jog across the infield to the next change.',
    mistake: 'Racing the other pairs from the first leg.',
    levels: [
      level('15 min', times(10, leg('45s'), jog('45s'))),
      level('24 min', times(8, leg('90s'), jog('90s'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...CLASSIC,
    id: 'run-single-file',
    name: 'Single-file run',
    aliases: ['Indian run', 'Indian file', 'last runner up', 'catch the leader', 'train run'],
    role: 'technique',
    zone: 2,
    phases: ['base', 'build'],
    purpose: 'Gives a group strides in turn, as the last in the line runs to the front.',
    feel: 'An easy, chatty run with a short dash now and then.',
    tip: 'Six or so runners and a wide, quiet path are ideal.',
    mistake: 'Speeding the line up once you lead it.',
    levels: [
      level('8 turns', times(8, toFront('15s'), inLine('105s'))),
      level('12 turns', times(12, toFront('15s'), inLine('135s'))),
    ],
  },
  {
    ...STEADY_RUN,
    ...CLASSIC,
    id: 'run-long-fartlek',
    name: 'Long fartlek',
    role: 'quality',
    zone: 4,
    phases: ['build'],
    purpose:
      'Strings long surges together with barely a minute’s jog, in the style of the old cross-country schools.',
    feel: 'Nearer to a broken tempo run than to play.',
    tip: 'Run on grass or dirt, and judge each surge by your breathing.',
    mistake: 'Starting as if the surges were short.',
    levels: [
      level('7 × 3 min', times(7, surge('3min'), jog('1min'))),
      alsoCalled(['Watson fartlek'], level('8 × 4 min', times(8, surge('4min'), jog('1min')))),
    ],
  },
  {
    ...STEADY_RUN,
    id: 'run-hill-fartlek',
    name: 'Hill fartlek',
    aliases: ['hilly fartlek', 'rolling fartlek', 'attack the hills'],
    role: 'quality',
    zone: 4,
    phases: ['base', 'build'],
    byChoice: true,
    purpose: 'Lets a rolling route set the intervals: you work on every rise and relax in between.',
    feel: 'Never the same twice. The times are a guide, and the ground decides.',
    tip: 'Keep the effort on for ten steps beyond each crest.',
    mistake: 'Resting at the top, just where a race goes on.',
    levels: [
      level('3 × (2 + 1 min)', times(3, attack('2min'), float('90s'), attack('1min'), float('1min'))),
      level('3 × (3, 1, 2 min)', times(3, ladder(attack, minutes(3, 1, 2), float('90s')), float('2min'))),
    ],
  },
  {
    ...FAST_RUN,
    ...CLASSIC,
    id: 'run-tabata',
    name: 'Tabata run',
    aliases: ['20/10 run'],
    role: 'quality',
    zone: 5,
    phases: ['build'],
    purpose: 'Borrows the cyclist’s four brutal minutes for a slope or a field.',
    feel: 'Your breath is gone by the third, and your legs by the sixth.',
    tip: 'Run it up a gentle hill, which spares your hamstrings.',
    mistake: 'Trying it on a treadmill, whose belt can’t change speed in time.',
    levels: [level('', times(8, allOut('20s'), walk('10s')), walk('3min'))],
  },
  {
    ...STEADY_RUN,
    ...CLASSIC,
    id: 'run-long-surges',
    name: 'Long run with surges',
    aliases: ['fartlek long run', 'long run with pickups', 'Squires long run'],
    role: 'long',
    zone: 4,
    phases: ['base', 'build'],
    purpose: 'Breaks the plod of a long run with a minute of quicker running now and then.',
    feel: 'Each surge loosens your stride, and the easy pace feels lighter after it.',
    tip: 'Wait until you are well warmed up, and return to a truly easy pace each time.',
    mistake: 'Never quite slowing down again.',
    levels: [
      level('6 surges', easy('20min'), times(6, surge('1min'), easy('7min'))),
      level('9 surges', easy('25min'), times(9, surge('1min'), easy('9min'))),
    ],
  },
  {
    ...RUN_WALK,
    id: 'run-incline-walk',
    name: 'Incline walk',
    aliases: ['12-3-30', 'uphill treadmill', 'treadmill hike'],
    role: 'walk',
    zone: 2,
    phases: ANY_PHASE,
    equipment: ['treadmill'],
    indoors: true,
    byChoice: true,
    purpose: 'Raises your pulse to that of an easy run, with none of its landing.',
    feel: 'A warm, steady march that you feel in the calves and glutes.',
    tip: 'Start at about 6 percent, and go steeper before you go faster.',
    mistake: 'Hanging on to the rails.',
    levels: [
      level('2 × 10 min', times(2, work(2, 'Walk up the slope', BY_EFFORT)('10min'), walk('2min'))),
      level('5-10-15 min', ladder(work(2, 'Walk up the slope', BY_EFFORT), minutes(5, 10, 15), walk('1min'))),
    ],
  },
]

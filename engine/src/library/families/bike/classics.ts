import { CLASSIC, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, recovery, times, work } from '../steps'
import { HARD_RIDE, ON_TRAINER, setBreak, spin, STEADY_RIDE } from './parts'

const allOut = work(5, 'All-out', BY_EFFORT)
const on = work(5, 'On', { percent: [112, 120] })
const burst = work(5, 'Burst', BY_EFFORT)
const off = recovery(1, 'Off: keep the legs turning')
const base = work(3, 'Tempo', { percent: [76, 82] })
const peak = work(5, 'Peak minute', { percent: [112, 120] })
const sweetSpot = work(3, 'Sweet spot', { percent: [88, 93] })
const hardStart = work(5, 'Fast start', { percent: [115, 120] })
const holdOn = work(4, 'Settle and hold on', { percent: [98, 105] })
const tabata = times(8, work(5, 'Nearly all-out', { percent: [140, 160] })('20s'), off('10s'))
const stair = (sec: number) => [burst(`${sec}s`), off(`${sec === 60 ? 60 : 60 - sec}s`)]
const russianSteps = [15, 30, 45, 60, 45, 30, 15].flatMap(stair)

export const BIKE_CLASSICS: Family[] = [
  {
    ...HARD_RIDE,
    ...CLASSIC,
    ...ON_TRAINER,
    id: 'bike-tabata',
    name: 'Tabata',
    aliases: ['20/10', 'Tabata intervals'],
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Drives both your aerobic and your sprinting systems to their limit in four minutes.',
    feel: 'Fine for three efforts, dreadful for five.',
    tip: 'Stay seated, and turn off the trainer’s power control, which is too slow for these.',
    mistake: 'Adding it to a week that already has its hard days.',
    levels: [
      level('', tabata, spin('4min')),
      level('2 rounds', times(2, tabata, spin('6min'))),
      level('3 rounds', times(3, tabata, spin('6min'))),
    ],
  },
  {
    ...HARD_RIDE,
    ...CLASSIC,
    id: 'bike-30-15',
    name: '30/15 ride',
    aliases: ['Rønnestad', 'Ronnestad', 'short-short intervals', 'thirty-fifteens'],
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Gathers more minutes at a high oxygen uptake than long efforts of the same strain.',
    feel: 'The breaks are just long enough to make the next effort thinkable.',
    tip: 'Keep pedalling at about half the power in each break.',
    mistake: 'Making the first set the best one.',
    levels: [
      level('2 sets of 9', times(2, times(9, on('30s'), off('15s')), setBreak('3min'))),
      level('3 sets of 10', times(3, times(10, on('30s'), off('15s')), setBreak('3min'))),
      level('3 sets of 13', times(3, times(13, on('30s'), off('15s')), setBreak('3min'))),
    ],
  },
  {
    ...HARD_RIDE,
    ...CLASSIC,
    id: 'bike-microbursts',
    name: 'Microbursts',
    aliases: ['crit', '15/15', 'micro intervals', 'on-offs', 'criterium', 'cyclocross'],
    role: 'quality',
    zone: 5,
    phases: ['build'],
    purpose: 'Rehearses the endless small accelerations of a twisting course or a bunch.',
    feel: 'Choppy. No single burst hurts, but the block does.',
    tip: 'Change the power with your cadence, and leave the gear alone.',
    mistake: 'Sprinting. Each burst is strong and the same as the last.',
    levels: [
      level('2 blocks of 5 min', times(2, times(10, on('15s'), off('15s')), setBreak('5min'))),
      level('2 blocks of 10 min', times(2, times(20, on('15s'), off('15s')), setBreak('5min'))),
      level('3 blocks of 10 min', times(3, times(20, on('15s'), off('15s')), setBreak('5min'))),
    ],
  },
  {
    ...HARD_RIDE,
    ...CLASSIC,
    id: 'bike-wingates',
    name: 'Sprint intervals',
    aliases: ['Wingate', 'SIT', 'anaerobic capacity', 'all-out 30s'],
    role: 'quality',
    zone: 5,
    phases: ['build'],
    purpose:
      'Empties your short-term reserve again and again, which lifts fitness in very little riding time.',
    feel: 'Ten seconds of flying and twenty of wading. You may feel sick at first.',
    tip: 'Take every second of the long breaks, and keep the pedals turning.',
    mistake: 'Pacing the effort. It is meant to fade.',
    levels: [3, 4, 6].map((count) => level(`${count} × 30 s`, times(count, allOut('30s'), spin('270s')))),
  },
  {
    ...HARD_RIDE,
    ...CLASSIC,
    id: 'bike-russian-steps',
    name: 'Russian steps',
    aliases: ['sprint pyramid', 'bike ladder'],
    role: 'quality',
    zone: 5,
    phases: ['build', 'peak'],
    purpose: 'Climbs a staircase of longer bursts and shorter breaks, then comes down it.',
    feel: 'The top three steps run together into one long effort.',
    tip: 'Ride each burst as hard as you could repeat it.',
    mistake: 'Emptying yourself on the way up.',
    levels: [2, 3, 4].map((count) =>
      level(`${count} staircases`, times(count, russianSteps, setBreak('5min'))),
    ),
  },
  {
    ...STEADY_RIDE,
    ...CLASSIC,
    id: 'bike-gimenez',
    name: 'Gimenez',
    aliases: ['square wave', 'tempo with surges', '4/1'],
    role: 'quality',
    zone: 4,
    phases: ['base', 'build'],
    purpose: 'Spikes a long tempo effort with one hard minute in every five, with no rest at all.',
    feel: 'Each four minutes is only just enough to get over the peak.',
    tip: 'If the last peak is out of reach, lower the tempo next time.',
    mistake: 'Easing off after each peak.',
    levels: [5, 7, 9].map((count) => level(`${count} peaks`, times(count, base('4min'), peak('1min')))),
  },
  {
    ...HARD_RIDE,
    ...CLASSIC,
    id: 'bike-hard-starts',
    name: 'Hard-start intervals',
    aliases: ['fast-start intervals', 'attack and hold', 'race winners', 'lactate clearance'],
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Opens each effort with an attack, so that you work near your ceiling for the rest of it.',
    feel: 'You are out of breath almost at once, and have to stay there.',
    tip: 'Decide on the holding power beforehand, and drop straight onto it.',
    mistake: 'Sagging under the range once the attack is over.',
    levels: [
      level('4 × 4 min', times(4, hardStart('30s'), holdOn('210s'), spin('3min'))),
      level('4 × 6 min', times(4, hardStart('1min'), holdOn('5min'), spin('4min'))),
      level('4 × 8 min', times(4, hardStart('90s'), holdOn('390s'), spin('4min'))),
    ],
  },
  {
    ...STEADY_RIDE,
    ...CLASSIC,
    id: 'bike-bursts',
    name: 'Sweet spot with bursts',
    aliases: ['hour of power', 'tempo bursts', 'surges'],
    role: 'quality',
    zone: 3,
    phases: ['base', 'build'],
    purpose: 'Breaks up steady pressure with short kicks, as corners and overtakes do.',
    feel: 'The kicks are a relief to the mind and a tax on the legs.',
    tip: 'Stand for each burst, then sit and find the range within five seconds.',
    mistake: 'Coasting after a burst.',
    levels: [
      level('2 × 10 min', times(2, times(5, sweetSpot('110s'), burst('10s')), spin('3min'))),
      level('2 × 21 min', times(2, times(7, sweetSpot('170s'), burst('10s')), spin('5min'))),
      level('an hour unbroken', times(20, sweetSpot('170s'), burst('10s'))),
    ],
  },
]

import { alsoCalled, CLASSIC, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, ladder, metres, recovery, times, work } from '../steps'
import { HARD_RIDE, PLAIN_RIDE, setBreak, spin, STEADY_RIDE } from './parts'

const inBunch = work(2, 'In the group', BY_EFFORT)
const turn = work(3, 'Your turn on the front', BY_EFFORT)
const pull = work(4, 'Pull through', BY_EFFORT)
const wheel = recovery(2, 'Back in the wheels', BY_EFFORT)
const stage = work(2, 'Even and easy')
const stop = recovery(1, 'Soft-pedal or stop, eat and refill', BY_EFFORT)
const offRoad = work(2, 'Easy off-road', BY_EFFORT)
const looseClimb = work(3, 'Seated climb on loose ground', BY_EFFORT)
const trial = (label: string) => work(4, label, BY_EFFORT)

export const RIDE_OUTINGS: Family[] = [
  {
    ...STEADY_RIDE,
    id: 'bike-group',
    name: 'Group ride',
    aliases: ['club ride', 'club run', 'bunch ride', 'social ride', 'Sunday ride'],
    role: 'long',
    zone: 2,
    phases: ['base', 'build'],
    byChoice: true,
    purpose: 'Makes long hours pass quickly, and teaches you to ride close to others.',
    feel: 'Mostly chatty, with firmer spells when it is your turn in the wind.',
    tip: 'Choose a group that is a little slow for you, and stay off the aero bars in it.',
    mistake: 'Joining every sprint and climb, so that the long ride becomes a race.',
    levels: [
      level('sitting in', inBunch('50min'), turn('5min'), inBunch('20min')),
      level('three turns', inBunch('30min'), times(3, turn('5min'), inBunch('20min'))),
      level('long turns', inBunch('45min'), times(4, turn('8min'), inBunch('22min'))),
    ],
  },
  {
    ...HARD_RIDE,
    ...CLASSIC,
    id: 'bike-chaingang',
    name: 'Chaingang',
    aliases: ['paceline', 'through and off', 'team time trial', 'fast group ride'],
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Shares a fast pace in short turns, as in a draft-legal race.',
    feel: 'Hard on the front, and never quite easy behind.',
    tip: 'Keep the speed the same as you come through, and signal before you swing off.',
    mistake: 'Accelerating on the front and splitting the line.',
    levels: [
      level('10 turns', times(10, pull('1min'), wheel('2min'))),
      level('2 sets of 8 turns', times(2, times(8, pull('1min'), wheel('2min')), setBreak('5min'))),
      level('15 long turns', times(15, pull('90s'), wheel('150s'))),
    ],
  },
  {
    ...PLAIN_RIDE,
    ...CLASSIC,
    id: 'bike-century',
    name: 'Century ride',
    aliases: ['gran fondo', 'sportive', 'audax', 'imperial century'],
    role: 'long',
    zone: 2,
    phases: ['build', 'peak'],
    purpose: 'Covers a landmark distance in even stages, as a test of pacing, food and comfort.',
    feel: 'Easy for the first half. After that, the saddle and the stomach decide.',
    tip: 'Carry lights, tools and money, and plan where you will fill your bottles. The time assumes 27 km/h.',
    mistake: 'Riding the first stage with a faster group.',
    levels: [
      alsoCalled(['half century'], level('half, 50 miles', stage('25mi'), stop('5min'), stage('25mi'))),
      alsoCalled(
        ['metric century'],
        level('metric, 100 km', ladder(stage, metres(40000, 35000, 25000), stop('5min'))),
      ),
      level(
        '',
        stage('30mi'),
        work(2, 'Eat, and check your pace')('30mi'),
        work(2, 'Stay patient')('25mi'),
        work(2, 'Bring it home')('15mi'),
      ),
    ],
  },
  {
    ...STEADY_RIDE,
    id: 'bike-off-road',
    name: 'Off-road ride',
    aliases: ['gravel', 'mountain bike', 'MTB', 'trail ride'],
    role: 'easy',
    zone: 2,
    phases: ['base'],
    byChoice: true,
    purpose: 'Builds winter endurance and balance away from traffic.',
    feel: 'Uneven by nature: firm on the rises and easy everywhere else.',
    tip: 'Let some air out of the tyres, and go by time, since the distance will be small.',
    mistake: 'Attacking every short rise.',
    levels: [
      level('2 climbs', offRoad('15min'), times(2, looseClimb('5min'), offRoad('12min'))),
      level('3 longer climbs', offRoad('25min'), times(3, looseClimb('6min'), offRoad('18min'))),
    ],
  },
  {
    ...HARD_RIDE,
    ...CLASSIC,
    id: 'bike-time-trial',
    name: 'Time trial ride',
    aliases: ['TT', 'race of truth'],
    role: 'test',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Tests pacing and position over a set distance, flat out and alone.',
    feel: 'Too easy for five minutes, if you have started it properly.',
    tip: 'Choose a quiet road and keep your head up. The time assumes 27 km/h, so you may be done sooner.',
    mistake: 'Going out above the power that you can finish on.',
    levels: [
      alsoCalled(
        ['club ten'],
        level(
          '10 miles',
          trial('Hold back a little')('2mi'),
          trial('Your best even effort')('6mi'),
          trial('Empty the tank')('2mi'),
        ),
      ),
      level(
        '20 km',
        trial('Hold back a little')('4000m'),
        trial('Your best even effort')('13000m'),
        trial('Empty the tank')('3000m'),
      ),
      alsoCalled(
        ['25 mile time trial'],
        level(
          '40 km',
          trial('Hold back a little')('8000m'),
          trial('Your best even effort')('27000m'),
          trial('Empty the tank')('5000m'),
        ),
      ),
    ],
  },
  {
    ...HARD_RIDE,
    ...CLASSIC,
    id: 'bike-short-test',
    name: 'Eight-minute FTP test',
    aliases: ['8 minute test', '8 min FTP test', '2x8 test'],
    role: 'test',
    zone: 5,
    phases: ['base', 'build'],
    purpose: 'Estimates your FTP from two short efforts, where no road is clear for twenty minutes.',
    feel: 'Harder than the long test from the start, and over much sooner.',
    tip: 'FTP is about 90% of the better effort. It flatters riders with a strong sprint.',
    mistake: 'Sprinting the first minute.',
    levels: [
      level(
        '',
        times(2, work(5, 'Best even effort: note your average power', BY_EFFORT)('8min'), spin('10min')),
      ),
    ],
  },
]

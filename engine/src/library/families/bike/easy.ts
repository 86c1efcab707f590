import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, ladder, minutes, recovery, times, work } from '../steps'
import { endurance, ON_TRAINER, PLAIN_RIDE, spin, STEADY_RIDE } from './parts'

const rpm = (cadence: number) => work(2, `Light gear at ${cadence} rpm`)
const aero = work(2, 'In your race position', { exercise: 'aero-hold' })
const sitUp = recovery(2, 'Sit up and loosen your neck')
const lowEasy = work(2, 'Low endurance', { percent: [56, 63] })
const midEasy = work(2, 'Middle endurance', { percent: [63, 69] })
const highEasy = work(2, 'High endurance', { percent: [69, 75] })
const gentle = work(1, 'Gentle pedalling')
const coast = recovery(1, 'Barely turn the pedals, and check how you feel', BY_EFFORT)
const seated = work(5, 'Seated sprint', BY_EFFORT)
const standing = work(5, 'Standing sprint from a slow roll', BY_EFFORT)

export const EASY_RIDES: Family[] = [
  {
    ...PLAIN_RIDE,
    id: 'bike-recovery',
    name: 'Recovery spin',
    aliases: ['recovery ride', 'coffee ride', 'café ride', 'active recovery'],
    role: 'recovery',
    zone: 1,
    phases: ANY_PHASE,
    purpose: 'Gets tired legs moving with no impact and next to no load.',
    feel: 'As if there were no chain on the bike.',
    tip: 'Stay in the small ring on the flattest road you know.',
    mistake: 'Chasing a rider who comes past.',
    levels: [level('', work(1, 'Very easy spinning')('30min'))],
  },
  {
    ...PLAIN_RIDE,
    id: 'bike-endurance',
    name: 'Endurance ride',
    aliases: ['cross training', 'easy ride', 'base ride', 'base miles', 'bike commute', 'aerobic ride'],
    role: 'easy',
    zone: 2,
    phases: ANY_PHASE,
    purpose: 'Builds aerobic fitness in bulk at little cost to your legs.',
    feel: 'Constant light pressure on the pedals, and easy conversation.',
    tip: 'Change gear early on rises, and keep pedalling down the other side.',
    mistake: 'Attacking the hills and coasting the rest, which only averages out as easy.',
    levels: [level('', endurance('60min'))],
  },
  {
    ...PLAIN_RIDE,
    id: 'bike-long',
    name: 'Long ride',
    role: 'long',
    zone: 2,
    phases: ANY_PHASE,
    purpose: 'Builds the staying power to get off the bike with a run still in your legs.',
    feel: 'Easy for hours. You come home pleasantly tired, not empty.',
    tip: 'Eat every 20 minutes from the start, and drink about a bottle an hour.',
    mistake: 'Waiting for hunger before you eat.',
    levels: [level('', work(2, 'Long and easy')('150min'))],
  },
  {
    ...STEADY_RIDE,
    id: 'bike-fast-cadence',
    name: 'Fast cadence',
    aliases: ['spin-ups', 'high cadence', 'leg speed', 'cadence drills', 'fast pedals'],
    role: 'technique',
    zone: 2,
    phases: ['base', 'taper'],
    purpose: 'Smooths your pedal stroke and widens the range of cadences that feel natural.',
    feel: 'Quick feet under a still upper body, with little force.',
    tip: 'If you bounce in the saddle, drop five rpm and relax your ankles.',
    mistake: 'Staying in a big gear, so that a skill drill becomes an interval.',
    levels: [
      level('5 × 1 min', times(5, rpm(100)('1min'), endurance('2min'))),
      level('5 × 2 min', times(5, rpm(100)('2min'), endurance('2min'))),
      level(
        '4 spin-ups of 3 min',
        times(4, rpm(95)('1min'), rpm(105)('1min'), rpm(115)('1min'), endurance('3min')),
      ),
      level('2-3-4-5-4 min', ladder(rpm(105), minutes(2, 3, 4, 5, 4), endurance('3min'))),
      level('6 × 4 min', times(6, rpm(105)('4min'), endurance('3min'))),
    ],
  },
  {
    ...STEADY_RIDE,
    id: 'bike-aero',
    name: 'Aero position ride',
    role: 'technique',
    zone: 2,
    phases: ['base', 'build', 'peak'],
    purpose: 'Gets your neck and back used to the low position that saves minutes on race day.',
    feel: 'Easy in the legs. The work is staying low and relaxed.',
    tip: 'Use quiet, open roads, and sit up for every junction and group.',
    mistake: 'Dropping your head and losing sight of the road.',
    levels: [
      level('4 × 4 min', times(4, aero('4min'), sitUp('2min'))),
      level('6-9-12 min', ladder(aero, minutes(6, 9, 12), sitUp('3min'))),
      level('3 × 14 min', times(3, aero('14min'), sitUp('3min'))),
      level('30-20-10 min', ladder(aero, minutes(30, 20, 10), sitUp('3min'))),
    ],
  },
  {
    ...STEADY_RIDE,
    ...ON_TRAINER,
    id: 'bike-indoor-endurance',
    name: 'Trainer endurance',
    aliases: ['rollers'],
    role: 'travel',
    zone: 2,
    phases: ANY_PHASE,
    purpose: 'Moves an easy ride indoors, in small steps that make the time pass.',
    feel: 'Conversational on every step, with no coasting to break it up.',
    tip: 'Point a fan at your chest, and stand for a few turns at each change.',
    mistake: 'Raising the power out of boredom.',
    levels: [
      level('3 waves', times(3, lowEasy('4min'), highEasy('3min'))),
      level('3 staircases', times(3, lowEasy('4min'), midEasy('4min'), highEasy('3min'))),
      level(
        'one long pyramid',
        lowEasy('8min'),
        midEasy('10min'),
        highEasy('12min'),
        midEasy('10min'),
        lowEasy('8min'),
      ),
      level('4 × 12 min near the top of the zone', times(4, highEasy('12min'), lowEasy('4min'))),
    ],
  },
  {
    ...STEADY_RIDE,
    id: 'bike-sprints',
    name: 'Endurance ride with sprints',
    aliases: ['bike sprints', 'neuromuscular', 'stomps', 'standing starts', 'town-sign sprints'],
    role: 'technique',
    zone: 2,
    phases: ['base'],
    purpose: 'Recruits muscle that steady riding never calls on, for corners and short rises.',
    feel: 'An easy ride as a whole. Each sprint is all-out, and you recover fully before the next.',
    tip: 'Choose the gear first, check the road is clear, and keep your eyes up.',
    mistake: 'Changing gear under full power.',
    levels: [
      level('4 × 15 s', endurance('8min'), times(4, seated('15s'), spin('165s'))),
      level('6 × 15 s', endurance('10min'), times(6, seated('15s'), spin('165s'))),
      level(
        '4 × (10 s standing + 20 s seated)',
        endurance('10min'),
        times(4, standing('10s'), spin('2min'), seated('20s'), spin('3min')),
      ),
      level('2 sets of 4 × 18 s', times(2, endurance('8min'), times(4, seated('18s'), spin('162s')))),
      level('10 × 15 s', endurance('15min'), times(10, standing('15s'), spin('165s'))),
    ],
  },
  {
    ...PLAIN_RIDE,
    id: 'bike-comeback',
    name: 'Comeback spin',
    role: 'comeback',
    zone: 1,
    phases: ['return'],
    purpose: 'Restarts training after illness or injury with the gentlest load there is.',
    feel: 'Barely warm, with breathing close to resting.',
    tip: 'Ride indoors or close to home, and stop if a symptom returns.',
    mistake: 'Riding on because the first ten minutes felt fine.',
    levels: [
      level('2 × 5 min', times(2, gentle('5min'), coast('2min'))),
      level('4-6-8 min', ladder(gentle, minutes(4, 6, 8), coast('2min'))),
      level('3 × 8 min', times(3, gentle('8min'), coast('2min'))),
      level('8-14-8 min', ladder(gentle, minutes(8, 14, 8), coast('2min'))),
      level('4 × 10 min', times(4, gentle('10min'), coast('1min'))),
    ],
  },
]

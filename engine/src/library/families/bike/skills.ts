import { level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, recovery, times, work } from '../steps'
import { ON_TRAINER, STEADY_RIDE } from './parts'

const oneLeg = (side: string) => work(2, `${side} leg only`, { ...BY_EFFORT, exercise: 'single-leg-pedal' })
const bothLegs = recovery(2, 'Both legs, smoothly')
const legs = (sec: number) => [
  oneLeg('Left')(`${sec}s`),
  bothLegs('30s'),
  oneLeg('Right')(`${sec}s`),
  bothLegs('90s'),
]
const skill = (exercise: 'cornering' | 'bottle-drill' | 'braking', label: string) =>
  work(2, label, { ...BY_EFFORT, exercise })

export const BIKE_SKILLS: Family[] = [
  {
    ...STEADY_RIDE,
    ...ON_TRAINER,
    id: 'bike-single-leg',
    name: 'Single-leg drills',
    aliases: [
      'one-leg pedalling',
      'isolated leg training',
      'ILT',
      'one-legged drills',
      'pedalling technique',
    ],
    role: 'technique',
    zone: 2,
    phases: ['base'],
    byChoice: true,
    purpose: 'Shows each leg where its stroke has a dead spot, and smooths it out.',
    feel: 'Clumsy, with a quick ache at the front of the hip.',
    tip: 'Use a light gear at about 80 rpm, and change legs when the stroke starts to knock.',
    mistake: 'Yanking the pedal up, which you never need to do with two legs.',
    levels: [
      level('4 rounds of 30 s', times(4, legs(30))),
      level('6 rounds of 45 s', times(6, legs(45))),
      level('8 rounds of 1 min', times(8, legs(60))),
    ],
  },
  {
    ...STEADY_RIDE,
    id: 'bike-handling',
    name: 'Bike handling',
    aliases: ['cornering', 'descending', 'bike skills'],
    role: 'technique',
    zone: 2,
    phases: ['base', 'build'],
    byChoice: true,
    purpose: 'Saves free time in corners and aid stations, and makes you safer to ride beside.',
    feel: 'Easy for the legs and busy for the mind.',
    tip: 'Use an empty car park with bottles for cones.',
    mistake: 'Practising at speed before it works slowly.',
    levels: [
      level(
        'braking and corners',
        times(
          3,
          skill('braking', 'Hard, straight stops')('3min'),
          skill('cornering', 'Corners both ways')('4min'),
        ),
      ),
      level(
        'corners and bottles',
        times(
          4,
          skill('cornering', 'Corners both ways')('5min'),
          skill('bottle-drill', 'Take and replace a bottle')('3min'),
        ),
      ),
    ],
  },
]

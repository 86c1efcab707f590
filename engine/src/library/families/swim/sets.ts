import { alsoCalled, ANY_PHASE, CLASSIC, level } from '../family'
import type { Family } from '../family'
import { BY_EFFORT, recovery, rest, times, work } from '../steps'
import { easy, HARD_SWIM, set, steady, STEADY_SWIM } from './parts'

const css = work(4, 'Threshold (CSS)')
const sprint = work(5, 'Sprint', BY_EFFORT)
const loosen = recovery(1, 'Very easy, any stroke')
const outEasy = work(2, 'First half easy')
const backStrong = work(4, 'Second half strong')
const negative = (half: number) => [outEasy(`${half}m`), backStrong(`${half}m`), rest('25s')]
const locomotive = (...lengths: number[]) =>
  lengths.flatMap((length) => [
    work(4, 'Fast')(`${length}m`),
    recovery(2, 'Easy, without stopping')(`${length}m`),
  ])
const bears = (longest: number) => [set(4, css, 100, 15), css(`${longest}m`), rest('30s')]

export const SWIM_SETS: Family[] = [
  {
    ...STEADY_SWIM,
    ...CLASSIC,
    id: 'swim-hundreds',
    name: 'Big hundreds',
    aliases: ['100s', 'birthday set', 'monster set'],
    role: 'long',
    zone: 2,
    phases: ['base', 'build', 'peak'],
    purpose: 'Swallows a long swim in pieces so small that your stroke stays sound to the end.',
    feel: 'Easy, then boring, then quietly hard in the arms.',
    tip: 'Leave on a fixed time, and change what you think about every ten.',
    mistake: 'Shaving the rest early on to get it over with.',
    levels: [20, 25, 30, 40].map((count) => level(`${count} × 100`, set(count, easy, 100, 10))),
  },
  {
    ...STEADY_SWIM,
    ...CLASSIC,
    id: 'swim-fifties',
    name: 'Big fifties',
    aliases: ['50s', 'short rest set', 'masters set'],
    role: 'quality',
    zone: 3,
    phases: ['base', 'build'],
    purpose: 'Holds a good pace and a long stroke for far longer than you could without the pauses.',
    feel: 'Snappy. The wall comes just before your form would slip.',
    tip: 'Keep the same stroke count on every one.',
    mistake: 'Sprinting because they are short.',
    levels: [16, 24, 30, 40].map((count) => level(`${count} × 50`, set(count, steady, 50, 10))),
  },
  {
    ...STEADY_SWIM,
    ...CLASSIC,
    id: 'swim-400s',
    name: 'Endurance 400s',
    aliases: ['red mist', 'long aerobic set'],
    role: 'long',
    zone: 3,
    phases: ['build', 'peak'],
    purpose: 'Builds long-course stamina with 400s that get slightly quicker as you tire.',
    feel: 'Comfortable for half of the set, and a test of temper after that.',
    tip: 'Keep a bottle at the wall, and take only the rest that is given.',
    mistake: 'Starting at the pace of the last one.',
    levels: [
      level('3 easy, 2 steady', set(3, easy, 400, 20), set(2, steady, 400, 20)),
      level('4 easy, 3 steady', set(4, easy, 400, 20), set(3, steady, 400, 20)),
      alsoCalled(
        ['10 x 400'],
        level('4 easy, 5 steady, 1 hard', set(4, easy, 400, 20), set(5, steady, 400, 20), css('400m')),
      ),
    ],
  },
  {
    ...HARD_SWIM,
    ...CLASSIC,
    id: 'swim-goldilocks',
    name: 'Goldilocks set',
    aliases: ['three bears'],
    role: 'quality',
    zone: 4,
    phases: ['build', 'peak'],
    purpose: 'Tests whether the pace of your 100s survives a small, a middling and a big swim.',
    feel: 'The 100s feel just right. The long swims tell you if they were.',
    tip: 'Swim everything at one pace per 100.',
    mistake: 'Treating the 100s as sprints and the long ones as recovery.',
    levels: [level('two bears', bears(200), bears(300)), level('', bears(200), bears(300), bears(400))],
  },
  {
    ...STEADY_SWIM,
    id: 'swim-negative-split',
    name: 'Negative-split swim',
    aliases: ['back-end set', 'build swims'],
    role: 'quality',
    zone: 4,
    phases: ['base', 'build', 'peak'],
    purpose: 'Teaches you to come home faster than you went out, which few swimmers do by nature.',
    feel: 'Restrained to halfway, then strong without a splash more.',
    tip: 'Glance at the clock at the halfway turn.',
    mistake: 'Slowing the first half to a crawl to make the sum work.',
    levels: [
      level('6 × 100', times(6, negative(50))),
      level('5 × 200', times(5, negative(100))),
      level('4 × 300', times(4, negative(150))),
      level('4 × 400', times(4, negative(200))),
      level('3 × 600', times(3, negative(300))),
    ],
  },
  {
    ...STEADY_SWIM,
    ...CLASSIC,
    id: 'swim-locomotive',
    name: 'Locomotive',
    aliases: ['swim fartlek', 'fast-easy ladder'],
    role: 'quality',
    zone: 4,
    phases: ['base', 'build'],
    purpose: 'Changes speed up and down a ladder without ever stopping at the wall.',
    feel: 'Like a train gathering speed: each fast part is longer than the last.',
    tip: 'Count lengths, and make the easy ones long and calm.',
    mistake: 'Blurring the two speeds into one.',
    levels: [
      level('up to 150', locomotive(50, 100, 150, 100, 50)),
      level('up to 200', locomotive(50, 100, 150, 200, 150, 100, 50)),
    ],
  },
  {
    ...HARD_SWIM,
    id: 'swim-sprints',
    name: 'Easy swim with sprints',
    aliases: ['25s', 'sprint 25s', 'swim sprints', 'alactic'],
    role: 'technique',
    zone: 2,
    phases: ANY_PHASE,
    byChoice: true,
    purpose: 'Wakes up your stroke rate with single fast lengths inside an easy swim.',
    feel: 'A few seconds of flying, then calm again.',
    tip: 'Start each from a strong push, and breathe whenever you want.',
    mistake: 'Setting off again before your arms are fresh.',
    levels: [
      level('4 × 25', set(4, sprint, 25, 45), set(3, easy, 200, 20)),
      level('2 sets of 4 × 25', times(2, set(4, sprint, 25, 45), loosen('100m'), easy('300m'), rest('20s'))),
    ],
  },
]

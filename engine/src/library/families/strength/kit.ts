import { level } from '../family'
import type { Family } from '../family'
import { lifting } from '../gym'

const brisk = lifting(3, 60)
const heavy = lifting(3, 90)
const light = lifting(2, 45)

export const KIT_STRENGTH: Family[] = [
  {
    ...brisk.frame,
    id: 'strength-kettlebell',
    name: 'Kettlebell strength',
    aliases: ['KB', 'swings'],
    phases: ['base', 'build'],
    byChoice: true,
    purpose: 'Trains hips, grip and trunk together with one weight and a square of floor.',
    feel: 'Snappy from the hips, with your breathing up and your back quiet.',
    tip: 'Learn the deadlift with the bell before you swing it.',
    mistake: 'Lifting the swing with your arms.',
    levels: [
      level(
        'deadlift and carry',
        brisk.circuit(3, { deadlift: 10, 'goblet-squat': 8, 'dumbbell-row': 8, 'suitcase-carry': '30s' }),
      ),
      level(
        'first swings',
        brisk.circuit(4, {
          'kettlebell-swing': 10,
          'goblet-squat': 8,
          'overhead-press': 6,
          'suitcase-carry': '30s',
        }),
      ),
      level(
        'swings and get-ups',
        brisk.circuit(5, {
          'kettlebell-swing': 15,
          'half-get-up': 3,
          'loaded-split-squat': 6,
          'dumbbell-row': 8,
        }),
      ),
    ],
  },
  {
    ...heavy.frame,
    id: 'strength-barbell',
    name: 'Barbell basics',
    aliases: ['5x5', 'five by five', 'compound lifts', 'full body', 'max strength', 'powerlifting'],
    phases: ['base'],
    byChoice: true,
    purpose: 'Builds whole-body strength with a few big lifts and few repetitions.',
    feel: 'Heavy but crisp, with two good repetitions left in every set.',
    tip: 'Use a rack with safety bars, and add a little weight only when every set was clean.',
    mistake: 'Testing your maximum in the middle of endurance training.',
    levels: [
      level('3 sets of five', heavy.sets(3, { 'loaded-squat': 5, 'bench-press': 5, deadlift: 5 })),
      level(
        '4 sets of five',
        heavy.sets(4, { 'loaded-squat': 5, 'overhead-press': 5, 'romanian-deadlift': 5, 'dumbbell-row': 5 }),
      ),
      level('5 sets of five', heavy.sets(5, { 'loaded-squat': 5, 'bench-press': 5, 'dumbbell-row': 5 })),
    ],
  },
  {
    ...brisk.frame,
    id: 'strength-upper-body',
    name: 'Upper-body strength',
    aliases: ['push pull', 'arms', 'chest and back', 'push-ups', 'pull-ups', 'press-ups'],
    phases: ['base', 'build'],
    byChoice: true,
    purpose: 'Keeps your posture up late in a race, and leaves your legs alone.',
    feel: 'Work in the chest, back and arms, with nothing felt in the neck.',
    tip: 'Pull at least as much as you push.',
    mistake: 'Shortening the movement to reach the count.',
    levels: [
      level(
        'on the floor',
        brisk.sets(3, { 'incline-push-up': 10, 'prone-y': 10, 'shoulder-tap': 16, 'back-extension': 10 }),
      ),
      level(
        'with weights',
        brisk.sets(3, { 'push-up': 10, 'dumbbell-row': 10, 'overhead-press': 8, 'prone-y': 10 }),
      ),
      level(
        'with a bar',
        brisk.sets(4, { 'pull-up': 5, 'bench-press': 8, 'dumbbell-row': 8, 'pike-push-up': 8 }),
      ),
    ],
  },
  {
    ...light.frame,
    id: 'strength-band',
    name: 'Band strength',
    aliases: ['bands', 'mini band', 'resistance band', 'monster walks', 'glute activation', 'theraband'],
    phases: ['base', 'build', 'peak'],
    byChoice: true,
    purpose: 'Works hips and upper back with kit that fits in a pocket.',
    feel: 'A growing burn at the side of the hips and between the shoulder blades.',
    tip: 'Check the band for nicks, and control it on the way back.',
    mistake: 'Choosing a band so stiff that your knees cave in.',
    levels: [
      level(
        'hips and back',
        light.circuit(3, { 'band-walk': '30s', bridge: 15, 'band-row': 12, clamshell: 12 }),
      ),
      level(
        'whole body',
        light.circuit(4, {
          'band-walk': '40s',
          'pause-squat': 10,
          'band-row': 15,
          'pallof-press': 10,
          'band-pull-apart': 12,
        }),
      ),
    ],
  },
]

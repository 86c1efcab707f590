import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { flow, MOBILITY } from '../gym'

export const MOBILITY_ROUTINES: Family[] = [
  {
    ...MOBILITY,
    id: 'mobility-pre-run',
    name: 'Pre-run mobility',
    aliases: ['warm-up', 'dynamic warm-up', 'activation', 'leg swings'],
    byChoice: true,
    phases: ANY_PHASE,
    purpose: 'Takes hips and ankles through their range so that the first minutes of a run feel less stiff.',
    feel: 'Loose and gradually livelier.',
    tip: 'Do it indoors while your watch looks for a signal.',
    mistake: 'Holding long, still stretches before you run.',
    levels: [
      level(
        'swings and circles',
        flow(1, {
          'hip-circle': '40s',
          'ankle-circle': '30s',
          'leg-swing': '40s',
          'side-swing': '40s',
          'knee-hug': '40s',
        }),
      ),
      level(
        'on the move',
        flow(2, {
          'knee-hug': '40s',
          'hamstring-sweep': '40s',
          'walking-lunge': '40s',
          'leg-swing': '30s',
          'ankle-pump': '30s',
        }),
      ),
      level(
        'lunges and marches',
        flow(2, {
          'knee-to-wall': '30s',
          'lunge-twist': '30s',
          'side-swing': '30s',
          'walking-lunge': '45s',
          'a-march': '45s',
        }),
      ),
      level(
        'ready for speed',
        flow(2, { inchworm: '45s', 'lunge-twist': '30s', 'leg-swing': '30s' }),
        flow(3, { ankling: '30s', 'a-skip': '30s', 'side-shuffle': '30s', 'hamstring-sweep': '40s' }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-post-run',
    name: 'Post-run stretch',
    aliases: ['static stretching'],
    phases: ANY_PHASE,
    purpose: 'Winds you down and eases the muscles that running leaves feeling tight.',
    feel: 'A mild pull that fades as you breathe out.',
    tip: 'Get dry and have a drink first. It works just as well in the evening.',
    mistake: 'Stretching hard into a muscle that is sore or strained.',
    levels: [
      level(
        '4 stretches',
        flow(1, {
          'calf-stretch': '45s',
          'quad-stretch': '45s',
          'standing-hamstring': '45s',
          'figure-four': '45s',
        }),
      ),
      level(
        '6 stretches',
        flow(1, {
          'calf-stretch': '50s',
          'soleus-stretch': '50s',
          'hip-flexor': '60s',
          'lying-hamstring': '60s',
          'figure-four': '50s',
          'child-pose': '60s',
        }),
      ),
      level(
        '5 floor stretches, twice',
        flow(2, {
          'down-dog': '45s',
          'hip-flexor': '45s',
          'half-split': '45s',
          pigeon: '60s',
          butterfly: '60s',
        }),
      ),
      level(
        '8 stretches, twice',
        flow(2, {
          'calf-stretch': '40s',
          'soleus-stretch': '40s',
          'couch-stretch': '45s',
          'lying-hamstring': '45s',
          pigeon: '45s',
          'open-book': '30s',
          butterfly: '50s',
          'legs-up-wall': '60s',
        }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-foam-rolling',
    name: 'Foam rolling',
    aliases: ['myofascial release', 'self-massage'],
    phases: ANY_PHASE,
    purpose: 'Makes stiff muscles feel easier for the next session.',
    feel: 'Firm pressure that you can relax into.',
    tip: 'Move a few centimetres a second, and take some weight on your hands.',
    mistake: 'Grinding on bones, joints or a fresh injury.',
    levels: [
      level('3 areas', flow(1, { 'roll-calf': '60s', 'roll-quad': '60s', 'roll-glute': '60s' })),
      level(
        '5 areas',
        flow(1, {
          'roll-calf': '60s',
          'roll-hamstring': '60s',
          'roll-quad': '60s',
          'roll-glute': '60s',
          'roll-upper-back': '60s',
        }),
      ),
      level(
        'roll, then stretch',
        flow(2, {
          'roll-calf': '45s',
          'calf-stretch': '30s',
          'roll-quad': '45s',
          'hip-flexor': '30s',
          'roll-glute': '45s',
          'figure-four': '30s',
        }),
      ),
      level(
        '7 areas, twice',
        flow(2, {
          'roll-calf': '45s',
          'roll-hamstring': '45s',
          'roll-quad': '45s',
          'roll-adductor': '45s',
          'roll-glute': '45s',
          'roll-lat': '45s',
          'roll-upper-back': '60s',
        }),
      ),
    ],
  },
]

import { TRI_DISTANCES } from '../../../records'
import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { flow, MOBILITY } from '../gym'

export const MOBILITY_AREAS: Family[] = [
  {
    ...MOBILITY,
    id: 'mobility-hips',
    name: 'Hip mobility',
    aliases: ['hip flexors', 'hip openers', 'piriformis'],
    phases: ANY_PHASE,
    purpose: 'Frees the front of the hips so that your leg can travel behind you as you run.',
    feel: 'A broad stretch at the hip, with no pinch in the groin or lower back.',
    tip: 'Tuck your pelvis under first. You will need far less depth.',
    mistake: 'Arching the back to get further.',
    levels: [
      level(
        'kneeling basics',
        flow(2, { 'hip-circle': '30s', 'hip-flexor': '40s', 'figure-four': '40s', butterfly: '50s' }),
      ),
      level(
        'rotation',
        flow(2, {
          'ninety-ninety': '60s',
          'hip-flexor': '45s',
          'adductor-rock': '45s',
          'figure-four': '60s',
        }),
      ),
      level(
        'lunge and pigeon',
        flow(2, {
          'lunge-twist': '45s',
          pigeon: '60s',
          'adductor-rock': '60s',
          'ninety-ninety': '60s',
          'deep-squat': '60s',
        }),
      ),
      level(
        'couch stretch',
        flow(3, {
          'ninety-ninety': '60s',
          'couch-stretch': '60s',
          pigeon: '60s',
          'deep-squat': '60s',
          butterfly: '40s',
        }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-ankles',
    name: 'Ankle mobility',
    aliases: ['tight calves'],
    phases: ANY_PHASE,
    purpose: 'Gives the ankles room to bend for running and to point for swimming.',
    feel: 'A stretch low in the calf or along the shin, never a block at the front of the joint.',
    tip: 'Measure how far from the wall your toes can be, and compare sides.',
    mistake: 'Letting the heel lift or the arch collapse.',
    levels: [
      level(
        'circles and pumps',
        flow(2, { 'ankle-circle': '30s', 'ankle-pump': '45s', 'calf-stretch': '40s' }),
      ),
      level(
        'knee to wall',
        flow(2, { 'ankle-circle': '30s', 'knee-to-wall': '45s', 'soleus-stretch': '45s', 'shin-sit': '30s' }),
      ),
      level(
        'toes and shins',
        flow(3, { 'knee-to-wall': '45s', 'toe-sit': '30s', 'shin-sit': '40s', 'down-dog': '60s' }),
      ),
      level(
        'deep squat',
        flow(3, {
          'knee-to-wall': '45s',
          'soleus-stretch': '45s',
          'toe-sit': '40s',
          'shin-sit': '40s',
          'deep-squat': '60s',
        }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-hamstrings',
    name: 'Hamstring mobility',
    phases: ANY_PHASE,
    purpose: 'Eases the back of the legs for a freer stride and a more comfortable reach on the bike.',
    feel: 'A mild pull in the middle of the muscle. Back off if it tingles or tugs at the sit bone.',
    tip: 'A slightly bent knee and a long back beat a straight knee and a round back.',
    mistake: 'Bouncing to reach your toes.',
    levels: [
      level('lying down', flow(2, { 'knee-rock': '30s', 'leg-floss': '40s', 'lying-hamstring': '45s' })),
      level(
        'kneeling',
        flow(2, { 'leg-floss': '45s', 'half-split': '60s', 'down-dog': '45s', 'child-pose': '45s' }),
      ),
      level(
        'standing',
        flow(3, {
          'hamstring-sweep': '45s',
          'standing-hamstring': '45s',
          'leg-swing': '30s',
          'forward-fold': '45s',
        }),
      ),
      level(
        'moving through range',
        flow(3, {
          inchworm: '60s',
          'half-split': '60s',
          'down-dog': '45s',
          'standing-hamstring': '45s',
          'forward-fold': '45s',
        }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-upper-back',
    name: 'Upper-back mobility',
    aliases: ['thoracic', 'posture'],
    phases: ANY_PHASE,
    distances: [...TRI_DISTANCES],
    purpose: 'Loosens the upper spine so that you can look ahead from the aero bars and roll in the water.',
    feel: 'An opening between the shoulder blades and across the chest.',
    tip: 'Breathe out as you turn, and wait there for one more breath.',
    mistake: 'Twisting from the lower back.',
    levels: [
      level('lying twists', flow(2, { 'knee-rock': '45s', 'open-book': '45s', 'cat-cow': '45s' })),
      level(
        'thread the needle',
        flow(2, { 'cat-cow': '60s', 'thread-needle': '45s', sphinx: '45s', 'open-book': '45s' }),
      ),
      level(
        'extension for the bike',
        flow(3, {
          'chair-lat': '45s',
          sphinx: '45s',
          'thread-needle': '45s',
          'neck-turn': '40s',
          'wall-slide': '40s',
        }),
      ),
      level(
        'lunge twists',
        flow(3, {
          'cat-cow': '45s',
          'lunge-twist': '60s',
          'chair-lat': '60s',
          'down-dog': '45s',
          'seated-twist': '45s',
        }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-shoulders',
    name: 'Shoulder mobility',
    phases: ANY_PHASE,
    distances: [...TRI_DISTANCES],
    purpose: 'Lengthens your overhead reach for a longer, easier swim stroke.',
    feel: 'A gentle stretch in the chest and under the arms, with no pinch on top.',
    tip: 'Keep your ribs down so that the movement comes from the shoulder.',
    mistake: 'Forcing the range of a shoulder that is already loose.',
    levels: [
      level('circles', flow(2, { 'arm-circle': '45s', 'cross-body': '30s', 'doorway-stretch': '40s' })),
      level(
        'overhead reach',
        flow(2, {
          'arm-circle': '45s',
          'overhead-reach': '40s',
          'doorway-stretch': '45s',
          'child-pose': '60s',
        }),
      ),
      level(
        'towel work',
        flow(3, { 'towel-pass': '45s', 'chair-lat': '45s', 'cross-body': '30s', 'thread-needle': '40s' }),
      ),
      level(
        'wall slides',
        flow(3, {
          'wall-slide': '60s',
          'towel-pass': '45s',
          'doorway-stretch': '45s',
          'chair-lat': '60s',
          'prone-swimmer': '45s',
        }),
      ),
    ],
  },
]

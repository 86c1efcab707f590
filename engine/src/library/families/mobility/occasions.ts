import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { flow, MOBILITY } from '../gym'

export const MOBILITY_OCCASIONS: Family[] = [
  {
    ...MOBILITY,
    id: 'mobility-myrtl',
    name: 'Myrtl hip routine',
    aliases: ['Myrtle', 'hip girdle', 'glute activation'],
    phases: ANY_PHASE,
    byChoice: true,
    purpose: 'Takes the hips through every direction that running leaves out.',
    feel: 'Light work with a mild burn at the side of the hip.',
    tip: 'Do it straight after a run, while you are still on your feet and warm.',
    mistake: 'Rolling the pelvis to make a movement look bigger.',
    levels: [
      level(
        'on the floor',
        flow(1, {
          clamshell: '30s',
          'side-leg-raise': '30s',
          'donkey-kick': '30s',
          hydrant: '30s',
          'knee-circle': '30s',
        }),
      ),
      level(
        'floor and wall',
        flow(1, {
          clamshell: '30s',
          'side-leg-raise': '30s',
          'donkey-kick': '30s',
          hydrant: '30s',
          'knee-circle': '30s',
          'hurdle-leg': '30s',
          'side-swing': '30s',
          'leg-swing': '30s',
        }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-lunge-matrix',
    name: 'Lunge matrix',
    aliases: ['lunge warm-up'],
    phases: ANY_PHASE,
    byChoice: true,
    purpose: 'Warms the legs in all three planes before a run.',
    feel: 'Springy and controlled, and not deep enough to tire you.',
    tip: 'Take short steps on the first few of each kind.',
    mistake: 'Sinking into a long stretch at the bottom.',
    levels: [
      level(
        '',
        flow(1, {
          'walking-lunge': '45s',
          'lunge-twist': '30s',
          'side-lunge': '30s',
          'reverse-lunge': '30s',
          'leg-swing': '40s',
        }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-lower-back',
    name: 'Lower-back mobility',
    aliases: ['back pain', 'stiff back', 'lumbar', 'spine'],
    phases: ANY_PHASE,
    purpose: 'Eases a back that is stiff from the saddle or the desk.',
    feel: 'Slow and soothing, well short of any pain.',
    tip: 'Pain that runs down a leg, or numbness, needs a clinician and no stretching.',
    mistake: 'Pulling hard to force a click.',
    levels: [
      level(
        'lying down',
        flow(1, {
          'knee-rock': '60s',
          'cat-cow': '60s',
          sphinx: '45s',
          'figure-four': '45s',
          'belly-breathing': '60s',
        }),
      ),
      level(
        'back and hips',
        flow(2, {
          'cat-cow': '45s',
          'knee-rock': '45s',
          'open-book': '30s',
          'hip-flexor': '40s',
          sphinx: '40s',
          'lying-hamstring': '40s',
        }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-post-ride',
    name: 'Cyclist’s stretch',
    aliases: ['post-ride stretch', 'stretch after cycling', 'off-bike stretch'],
    phases: ANY_PHASE,
    distances: ['sprint', 'olympic', 'half_ironman', 'full_ironman'],
    purpose: 'Opens the hips and chest that hours on the bike fold shut.',
    feel: 'A long release at the front of the body.',
    tip: 'Get warm and dry first, then take it slowly.',
    mistake: 'Arching the lower back in place of opening the hip.',
    levels: [
      level(
        'standing',
        flow(1, {
          'quad-stretch': '40s',
          'standing-hamstring': '40s',
          'doorway-stretch': '40s',
          'neck-turn': '40s',
          'overhead-reach': '30s',
        }),
      ),
      level(
        'on the floor',
        flow(2, {
          'couch-stretch': '45s',
          pigeon: '45s',
          sphinx: '45s',
          'thread-needle': '30s',
          'chair-lat': '45s',
        }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-pre-swim',
    name: 'Poolside warm-up',
    aliases: ['pre-swim', 'before a swim', 'dryland warm-up'],
    phases: ANY_PHASE,
    byChoice: true,
    purpose: 'Readies your shoulders when a race or a crowded pool allows no swim first.',
    feel: 'Loose and warm, with your pulse just starting to lift.',
    tip: 'Do it in the last ten minutes, before you zip up the wetsuit.',
    mistake: 'Flinging cold arms as far as they will go.',
    levels: [
      level(
        '',
        flow(2, {
          'arm-circle': '40s',
          'cross-body': '20s',
          'overhead-reach': '20s',
          'hip-circle': '30s',
          'ankle-pump': '30s',
        }),
      ),
    ],
  },
]

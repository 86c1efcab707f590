import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { flow, MOBILITY } from '../gym'

export const MOBILITY_RESETS: Family[] = [
  {
    ...MOBILITY,
    id: 'mobility-travel',
    name: 'Travel reset',
    aliases: ['desk stretch'],
    role: 'travel',
    phases: ANY_PHASE,
    purpose: 'Undoes hours in a seat, whether on a plane, in a car or at a desk.',
    feel: 'Like a long yawn for the whole body.',
    tip: 'Walk for a few minutes first if you can. A swollen, painful calf after travel needs a doctor today.',
    mistake: 'Going straight from the seat into a hard session.',
    levels: [
      level(
        'in your seat',
        flow(1, {
          'ankle-pump': '60s',
          'neck-turn': '45s',
          'seated-twist': '30s',
          'seated-figure-four': '45s',
          'overhead-reach': '30s',
        }),
      ),
      level(
        'standing',
        flow(2, {
          'ankle-pump': '30s',
          'hip-circle': '30s',
          'quad-stretch': '30s',
          'calf-stretch': '30s',
          'doorway-stretch': '30s',
          'forward-fold': '30s',
        }),
      ),
      level(
        'hotel floor',
        flow(2, {
          'cat-cow': '60s',
          'hip-flexor': '45s',
          'open-book': '45s',
          'figure-four': '45s',
          'legs-up-wall': '60s',
        }),
      ),
      level(
        'after a long haul',
        flow(2, {
          'knee-rock': '60s',
          sphinx: '45s',
          'down-dog': '45s',
          'lunge-twist': '45s',
          'couch-stretch': '60s',
          'ninety-ninety': '60s',
          'thread-needle': '45s',
          'deep-squat': '60s',
        }),
      ),
    ],
  },
  {
    ...MOBILITY,
    id: 'mobility-gentle-flow',
    name: 'Gentle flow',
    aliases: ['yoga', 'yoga flow', 'sun salutation', 'yin', 'bedtime', 'rest day'],
    role: 'comeback',
    phases: ['return'],
    purpose: 'Gets you moving again after days in bed, without raising your pulse.',
    feel: 'Restful. You should feel better afterwards than before.',
    tip: 'Get up from the floor slowly, and stop if you feel dizzy.',
    mistake: 'Doing even this with a fever.',
    levels: [
      level(
        'breathing, lying down',
        flow(2, { 'belly-breathing': '60s', 'knee-rock': '60s', 'ankle-circle': '30s' }),
      ),
      level(
        'on hands and knees',
        flow(2, {
          'belly-breathing': '60s',
          'cat-cow': '60s',
          'child-pose': '60s',
          'open-book': '45s',
          'knee-rock': '30s',
        }),
      ),
      level(
        'floor to standing',
        flow(2, {
          'cat-cow': '60s',
          sphinx: '45s',
          'child-pose': '45s',
          'hip-flexor': '45s',
          'overhead-reach': '45s',
          'arm-circle': '60s',
          'hip-circle': '60s',
        }),
      ),
      level(
        'sun salutations',
        flow(2, { 'cat-cow': '60s', 'thread-needle': '45s' }),
        flow(6, { 'sun-salutation': '60s', 'child-pose': '60s' }),
        flow(3, { 'belly-breathing': '60s' }),
      ),
    ],
  },
]

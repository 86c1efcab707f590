import { MILE_PACE } from '../../zones'
import { BY_EFFORT, coolDown, recovery, times, warmUp, work } from '../steps'
import type { Family } from '../family'

type Frame = Pick<Family, 'sport' | 'before' | 'after'>

export const easy = work(2, 'Easy running')
export const steady = work(3, 'Steady')
export const threshold = work(4, 'Threshold')
export const hard = work(5, 'Hard', { percent: [103, 110] })
export const milePace = work(5, 'Mile pace, relaxed', { percent: [...MILE_PACE] })
export const stride = work(4, 'Stride', { ...BY_EFFORT, exercise: 'stride' })
export const jog = recovery(1, 'Easy jog')
export const float = recovery(2, 'Easy running')
export const jogDown = recovery(1, 'Jog back down', BY_EFFORT)
export const walk = recovery(1, 'Walk', BY_EFFORT)
export const setBreak = recovery(1, 'Jog before the next set')

const easyStart = warmUp(2, 'Easy running')
const easyEnd = coolDown(1, 'Easy jog')
const warmUpStrides = times(
  2,
  warmUp(4, 'Stride', { ...BY_EFFORT, exercise: 'stride' })('20s'),
  warmUp(1, 'Easy jog')('40s'),
)

export const PLAIN_RUN: Frame = { sport: 'run', before: [], after: [] }
export const STEADY_RUN: Frame = { sport: 'run', before: [easyStart('10min')], after: [easyEnd('5min')] }
export const FAST_RUN: Frame = { ...STEADY_RUN, before: [easyStart('10min'), warmUpStrides] }
export const SHORT_RUN: Frame = { sport: 'run', before: [easyStart('8min')], after: [easyEnd('4min')] }
export const RUN_WALK: Frame = {
  sport: 'run',
  before: [warmUp(1, 'Brisk walk', BY_EFFORT)('5min')],
  after: [coolDown(1, 'Walk', BY_EFFORT)('3min')],
}

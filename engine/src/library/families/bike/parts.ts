import type { Family } from '../family'
import { BY_EFFORT, coolDown, recovery, times, warmUp, work } from '../steps'

type Frame = Pick<Family, 'sport' | 'before' | 'after' | 'equipment'>

export const endurance = work(2, 'Endurance riding')
export const threshold = work(4, 'Threshold')
export const spin = recovery(1, 'Easy spin')
export const feed = recovery(1, 'Sit up, eat and drink')
export const setBreak = recovery(1, 'Spin before the next set')

const easyStart = warmUp(2, 'Easy riding, building gently')
const easyEnd = coolDown(1, 'Easy spin')
const wakeUps = times(2, warmUp(3, 'Fast legs', BY_EFFORT)('30s'), warmUp(1, 'Easy spin')('30s'))

export const PLAIN_RIDE: Frame = { sport: 'bike', equipment: ['bike'], before: [], after: [] }
export const STEADY_RIDE: Frame = { ...PLAIN_RIDE, before: [easyStart('10min')], after: [easyEnd('5min')] }
export const HARD_RIDE: Frame = { ...STEADY_RIDE, before: [easyStart('10min'), wakeUps] }
export const SHORT_RIDE: Frame = { ...PLAIN_RIDE, before: [easyStart('8min')], after: [easyEnd('4min')] }
export const ON_TRAINER: Pick<Family, 'equipment' | 'indoors'> = { equipment: ['trainer'], indoors: true }

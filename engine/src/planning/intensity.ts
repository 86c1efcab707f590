import type { Distance, PlanMode } from '../records'
import type { WeekShape } from './season'

/** Percent of a week's main-set minutes in zones 3 and 4, and in zone 5. The rest is easy. */
export interface Intensity {
  mid: number
  high: number
}

const SHORT_RACES: Distance[] = ['5k', '10k', 'sprint', 'olympic']
const BLOCK_WEEKS = 2

const shares = (mid: number, high: number): Intensity => ({ mid, high })

export function intensityOf(mode: PlanMode, distance: Distance, shape: WeekShape): Intensity {
  if (shape.phase === 'recovery') return shares(0, 0)
  if (mode === 'polarized') return shares(0, 20)
  if (mode === 'pyramidal') return shares(20, 5)
  const isLinear = mode === 'linear'
  switch (shape.phase) {
    case 'base':
    case 'offseason':
      return isLinear ? shares(10, 2) : shares(6, 2)
    case 'build':
      if (isLinear) return shares(15, 7)
      return Math.floor(shape.phaseIndex / BLOCK_WEEKS) % 2 === 0 ? shares(7, 15) : shares(26, 2)
    case 'peak':
      if (SHORT_RACES.includes(distance)) return isLinear ? shares(11, 12) : shares(10, 15)
      return isLinear ? shares(21, 3) : shares(26, 2)
    default:
      return shares(12, 6)
  }
}

import type { OnboardedState } from '../../records'
import type { WeekShape } from '../season/calendar'
import { isLongCourse } from '../season/demands'

/** Of a week's main-set minutes, those in zones 3 and 4, and in zone 5. The rest is easy. */
export interface Intensity {
  mid: number
  high: number
}

const BLOCK_WEEKS = 2

const percent = (mid: number, high: number): Intensity => ({ mid, high })

/** The plan mode's shares for a normal week, in percent. */
export function intensityOf({ profile, goal }: OnboardedState, { phase, phaseIndex }: WeekShape): Intensity {
  if (profile.planMode === 'polarized') return percent(0, 20)
  if (profile.planMode === 'pyramidal') return percent(20, 5)
  const isLinear = profile.planMode === 'linear'
  if (phase === 'build') {
    if (isLinear) return percent(15, 7)
    return Math.floor(phaseIndex / BLOCK_WEEKS) % 2 === 0 ? percent(7, 15) : percent(26, 2)
  }
  if (phase !== 'peak') return isLinear ? percent(10, 2) : percent(6, 2)
  if (isLongCourse(goal.distance)) return isLinear ? percent(21, 3) : percent(26, 2)
  return isLinear ? percent(11, 12) : percent(10, 15)
}

/** Under the five points that are allowed, since main-set minutes are only estimated while a week is planned. */
const FREE_POINTS = 4.2

function strayCost(own: number, all: number, share: number, lean: number): number {
  const over = own - share - FREE_POINTS
  const under = share - all - FREE_POINTS + 0.5
  const off = all - share - lean
  return (
    (over > 0 ? 12 + 4 * over : 0) +
    (under > 0 ? 3 + 1.6 * under : 0) +
    (off > 0 ? (lean < 0 ? 0.25 : 0.06) : 0.03) * Math.min(64, off * off)
  )
}

/**
 * What it costs that a week's percentages are away from the shares. Goal pace and tests are `exempt`: they may fill
 * a share, and never overfill it. `lean` moves the aim, so that a block starts low and has room to step up.
 */
export function shareCost(
  shares: Intensity,
  mid: number,
  high: number,
  exempt: Intensity,
  lean: number,
): number {
  const [allMid, allHigh] = [mid + exempt.mid, high + exempt.high]
  return (
    strayCost(mid, allMid, shares.mid, 0) +
    strayCost(high, allHigh, shares.high, 0) +
    strayCost(mid + high, allMid + allHigh, shares.mid + shares.high, lean)
  )
}

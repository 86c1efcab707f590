import type { Paces } from '../library'
import type { SessionTemplate } from '../records'
import { isHard } from './limits'

/** What the limits on spacing read of a session. */
export interface Strain {
  sport: string
  isHard: boolean
  isLong: boolean
}

export type Clash = 'hardDaysInARow' | 'hardBesideLongRun' | 'strengthTooSoon' | 'strengthBeforeKeyRun'

export const MOST_STRENGTH_SESSIONS = 2

export function strainOf(template: SessionTemplate, paces: Paces): Strain {
  return { sport: template.sport, isHard: isHard(template, paces), isLong: template.role === 'long' }
}

const tiresLegs = ({ sport, isHard }: Strain): boolean => isHard && sport !== 'swim'
const isHardRun = ({ sport, isHard }: Strain): boolean => isHard && sport === 'run'
const isLongRun = ({ sport, isLong }: Strain): boolean => isLong && sport === 'run'

/** The limit that two sessions break when `b` comes `days` after `a`, or before it where `days` is negative. */
export function clashOf(a: Strain, b: Strain, days: number): Clash | undefined {
  if (days < 0) return clashOf(b, a, -days)
  if (days > 1) return undefined
  if ((isHardRun(a) && isLongRun(b)) || (isLongRun(a) && isHardRun(b))) return 'hardBesideLongRun'
  if (a.sport === 'strength' && b.sport === 'strength') return 'strengthTooSoon'
  if (days === 0) return undefined
  if (tiresLegs(a) && tiresLegs(b)) return 'hardDaysInARow'
  return a.sport === 'strength' && (isHardRun(b) || isLongRun(b)) ? 'strengthBeforeKeyRun' : undefined
}

/** Whether a hard session on `day` keeps the week within `limit` hard days. Two on one day count once. */
export function hasHardDayFor<Day>(hardDays: ReadonlySet<Day>, day: Day, limit: number): boolean {
  return hardDays.has(day) || hardDays.size < limit
}

export function hasRestDay(sessions: readonly { date: string }[]): boolean {
  return new Set(sessions.map(({ date }) => date)).size < 7
}

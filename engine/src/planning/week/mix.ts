import { measureSteps, measureTemplate } from '../../library'
import type { Paces } from '../../library'
import type { Role, SessionTemplate } from '../../records'
import { fitSteps, minutesRange } from '../../workout'
import type { Intensity } from '../intensity'

/** The race and the zones call for these whatever the mode, so they may fill a share and never overfill it. */
const EXEMPT_ROLES: Role[] = ['goalPace', 'brick', 'test']
/** Fewer spare minutes than this lengthen a warm-up and cool-down, and more become easy main-set time. */
const PADDING_MINUTES = 10
/** Fitting every session's steps would be too slow, so a week's main-set minutes are known to about this share. */
const DOUBT = 0.02

/** Main-set minutes: all of them, those in zones 3 and 4 and in zone 5, and of those the exempt ones. */
export interface MainSets {
  all: number
  mid: number
  high: number
  exemptMid: number
  exemptHigh: number
}

export const NO_SETS: MainSets = { all: 0, mid: 0, high: 0, exemptMid: 0, exemptHigh: 0 }

export function mainSetsOf(template: SessionTemplate, paces: Paces, minutes: number): MainSets {
  const { sport, role } = template
  if (sport === 'strength' || sport === 'mobility') return NO_SETS
  const { whole, natural } = minutesRange(template, paces)
  const written = measureTemplate(template, paces)
  const hasEfforts = written.midSec + written.highSec > 0
  const isCut = hasEfforts && minutes < whole
  const { midSec, highSec, frameSec } = isCut
    ? measureSteps(fitSteps(template, paces, minutes), sport, paces)
    : written
  const spare = minutes - natural
  const isFrameFitted = hasEfforts && !isCut && spare < (sport === 'swim' ? 0 : PADDING_MINUTES)
  const [mid, high] = [midSec / 60, highSec / 60]
  const exempt = EXEMPT_ROLES.includes(role) ? 1 : 0
  const all = minutes - frameSec / 60 - (isFrameFitted ? spare : 0)
  return { all, mid, high, exemptMid: mid * exempt, exemptHigh: high * exempt }
}

export function plus(a: MainSets, b: MainSets, times = 1): MainSets {
  return {
    all: a.all + b.all * times,
    mid: a.mid + b.mid * times,
    high: a.high + b.high * times,
    exemptMid: a.exemptMid + b.exemptMid * times,
    exemptHigh: a.exemptHigh + b.exemptHigh * times,
  }
}

/** The most points by which zones 3 and 4, zone 5 or both together are over their share. */
export function pointsOver(week: MainSets, shares: Intensity): number {
  const point = (week.all * (1 - DOUBT)) / 100
  const mid = (week.mid - week.exemptMid) / point - shares.mid
  const high = (week.high - week.exemptHigh) / point - shares.high
  return Math.max(mid, high, mid + high)
}

export function pointsUnder(week: MainSets, shares: Intensity): number {
  const point = (week.all * (1 + DOUBT)) / 100
  const mid = shares.mid - week.mid / point
  const high = shares.high - week.high / point
  return Math.max(mid, high, mid + high)
}

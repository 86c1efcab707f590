import { isEndurance } from '../../records'
import type { OnboardedState, SessionTemplate } from '../../records'
import { isLongCourse } from '../season'
import type { SeasonWeek } from '../season'
import { factsOf } from './entry'
import type { Entry } from './entry'
import type { Week } from './week'

/** Percent of a normal week's main-set minutes in zones 3 and 4, and in zone 5. The rest is easy. */
export function intensityOf(
  { profile, goal }: OnboardedState,
  row: Pick<SeasonWeek, 'phase' | 'phaseIndex'>,
): { mid: number; high: number } {
  const isLinear = profile.planMode === 'linear'
  const percent = (mid: number, high: number) => ({ mid, high })
  if (profile.planMode === 'polarized') return percent(0, 20)
  if (profile.planMode === 'pyramidal') return percent(20, 5)
  if (row.phase === 'build')
    return isLinear ? percent(15, 7) : row.phaseIndex % 4 < 2 ? percent(7, 15) : percent(26, 2)
  if (row.phase !== 'peak') return isLinear ? percent(10, 2) : percent(6, 2)
  if (isLongCourse(goal.distance)) return isLinear ? percent(21, 3) : percent(26, 2)
  return isLinear ? percent(11, 12) : percent(10, 15)
}

/** Under the five points that are allowed, since main-set minutes are only estimated while a week is planned. */
const FREE_POINTS = 4.2
const COSTS = { noNextLevel: 3, notHard: 2, sameZone: 1.5 }
export const ON_HILLS = /-(hill|climb)/

/** `own` points may not overfill a share, and with the `exempt` should fill it. `lean` moves the aim within it. */
function strayCost(own: number, exempt: number, share: number, lean: number): number {
  const over = own - share - FREE_POINTS
  const under = share - own - exempt - FREE_POINTS + 0.5
  const off = own + exempt - share - lean
  const drift = (off > 0 ? (lean < 0 ? 0.25 : 0.06) : 0.03) * (off * off < 64 ? off * off : 64)
  return (over > 0 ? 12 + 4 * over : 0) + (under > 0 ? 3 + 1.6 * under : 0) + drift
}

function likenessCost(a: SessionTemplate, b: SessionTemplate): number {
  if (a.sport !== b.sport) return 0
  if (a.family === b.family || (ON_HILLS.test(a.family) && ON_HILLS.test(b.family))) return Infinity
  return a.zone === b.zone ? COSTS.sameZone : 0
}

export interface Option {
  template: SessionTemplate
  facts: ReturnType<typeof factsOf>
  cost: number
  /** The level after a new family's first, which its day should hold too. */
  next?: SessionTemplate
}

/** A session that may take quality work. One that `isSteady` takes none that makes a hard day. */
export interface Slot {
  entry: Entry
  room: number
  isSteady: boolean
  /** What leaving it easy costs. */
  easyCost: number
  options: Option[]
  picked?: Option
}

/**
 * Picks each slot's template, trading a block's progression against the plan mode's shares. Goal pace, tests and the
 * athlete's own sessions are exempt: they may fill a share, and never overfill it.
 */
export function pickForShares(week: Week, slots: Slot[]): void {
  const { row, profile } = week
  const shares = intensityOf(week.state, row)
  // The skill sessions' warm-ups and the rounding of the hard ones are still to come.
  let mainSec = (row.minutes - row.mobilityMin - (week.isTri ? 30 : 14) - slots.length * 3) * 60
  let [exemptMid, exemptHigh] = [0, 0]
  for (const { template, sport, minutes } of week.entries) {
    const facts = template && isEndurance(sport) ? factsOf(template, profile) : undefined
    mainSec -= facts?.frameSec ?? minutes * 60
    exemptMid += facts?.midSec ?? 0
    exemptHigh += facts?.highSec ?? 0
  }
  // A block starts low, so that it has room to step up.
  const lean = row.isOpening
    ? -3
    : (6 * row.blockIndex) / (row.phase === 'offseason' ? 1 : profile.deloadEvery - 2) - 3

  const costOf = (picks: Option[], toCome: number, next?: Option): number => {
    let [main, mid, high] = [mainSec - toCome * 900, 0, 0]
    for (const { facts } of picks) {
      main -= facts.frameSec
      mid += facts.midSec
      high += facts.highSec
    }
    mid += (Math.max(0, (shares.mid * main) / 100 - mid - exemptMid) * toCome) / (toCome + 1)
    high += (Math.max(0, (shares.high * main) / 100 - high - exemptHigh) * toCome) / (toCome + 1)
    mid += next?.facts.midSec ?? 0
    high += next?.facts.highSec ?? 0
    const point = Math.max(1, main - (next?.facts.frameSec ?? 0)) / 100
    return (
      strayCost(mid / point, exemptMid / point, shares.mid, 0) +
      strayCost(high / point, exemptHigh / point, shares.high, 0) +
      strayCost((mid + high) / point, (exemptMid + exemptHigh) / point, shares.mid + shares.high, lean)
    )
  }

  // Each slot picks twice. The first time, those still to come are taken to bring their part of the shares.
  for (const [turn, slot] of (slots.length > 1 ? [...slots, ...slots] : slots).entries()) {
    const toCome = slots.slice(turn + 1).filter(({ easyCost }) => easyCost > 0).length
    slot.picked = undefined
    const others = slots.flatMap(({ picked }) => picked ?? [])
    let least = slot.easyCost + costOf(others, toCome)
    for (const option of slot.options) {
      const { template, facts } = option
      if (option.cost >= least || facts.whole > slot.room || (slot.isSteady && facts.isHard)) continue
      let cost = option.cost + (slot.isSteady || facts.isHard ? 0 : COSTS.notHard)
      if (option.next && factsOf(option.next, profile).whole > slot.room) cost += COSTS.noNextLevel
      for (const other of others) cost += likenessCost(other.template, template)
      if (cost < least) cost += costOf(others, toCome, option)
      if (cost < least) [least, slot.picked] = [cost, option]
    }
  }
}

import { measureTemplate } from '../../library'
import type { Role, SessionTemplate } from '../../records'
import { minutesRange } from '../../workout'
import { sumOf } from '../history'
import { hasHardDayFor } from '../spacing'
import type { Brief } from './brief'
import type { Budget } from './budget'
import { candidatesFor } from './candidates'
import { hardDaysOf } from './keySessions'
import { mainSetsOf, plus } from './mix'
import type { MainSets } from './mix'
import { groupsOf, isNearKeyWork, LAST_RESORT, maySteady, samenessCost } from './options'
import { isWellSpaced } from './place'
import { isLongRun, roomOn, upToFive } from './slots'
import type { Slot } from './slots'

const QUALITY: Role[] = ['quality', 'express']
const SHORTEST_PAYER = 30
/** Giving a session another job costs more than giving it another template. */
const NEW_JOB_COST = 6

/** Another template for a slot, once every length is set. */
export interface Exchange {
  slot: Slot
  next: Slot
  cost: number
  /** What it does to the week's main sets, with the easy minutes that pay for it taken off. */
  change: MainSets
}

function isQuality({ template }: Slot): boolean {
  return (
    template !== undefined &&
    (QUALITY.includes(template.role) || (template.role === 'travel' && template.zone > 2))
  )
}

/** Easy minutes that a slot can give to a longer session in its sport. */
function spareOf({ state }: Brief, { template, minutes, after }: Slot): number {
  if (!template || after || (template.role !== 'easy' && template.role !== 'technique')) return 0
  return Math.max(0, minutes - Math.max(SHORTEST_PAYER, minutesRange(template, state.profile).whole))
}

function canBeHard(brief: Brief, budget: Budget, slot: Slot, others: Slot[]): boolean {
  const { day, sport } = slot
  if (!hasHardDayFor(hardDaysOf(others), day, brief.hardDays)) return false
  if (sport === 'swim') return true
  const isTaken = (other: Slot): boolean =>
    other.day === day
      ? other.sport !== 'swim' && (other.mayBeHard || other.job === 'long')
      : sport === 'run' &&
        budget.hasFewRuns &&
        other.sport === 'run' &&
        other.mayBeHard &&
        other.job !== 'long'
  return !others.some(isTaken) && isWellSpaced(brief, others, day, { sport, isHard: true, isLong: false })
}

function exchangesOf(brief: Brief, budget: Budget, slot: Slot, slots: Slot[]): Exchange[] {
  const { template: current, sport, day } = slot
  const isPlain = current?.role === 'easy' || (current?.role === 'technique' && sport !== 'swim')
  const isBrick = slot.after !== undefined || slots.some(({ after }) => after === slot)
  if (!current || !(isPlain || isQuality(slot)) || isBrick || !day.allowsHard) return []
  if (sport === 'run' && brief.running.isEasyOnly) return []
  const { profile } = brief.state
  const others = slots.filter((other) => other !== slot)
  const mayBeHard = canBeHard(brief, budget, slot, others)
  if (isPlain && !mayBeHard && !maySteady(brief, slot, slots)) return []

  const spare = sumOf(others, (other) => (other.sport === sport ? spareOf(brief, other) : 0))
  const longest = sport === 'run' ? (slots.find(isLongRun)?.minutes ?? brief.running.runLimit) : Infinity
  const room = Math.max(slot.minutes, Math.min(longest, slot.minutes + Math.min(spare, roomOn(slots, day))))
  const held = mainSetsOf(current, profile, slot.minutes)
  const roles = isPlain ? QUALITY : [...QUALITY, 'easy' as const]
  return candidatesFor(brief, { sport, roles, room, mayBeHard, levels: 5 }).flatMap(({ template, cost }) => {
    const { whole, most } = minutesRange(template, profile)
    const { isHard, midSec } = measureTemplate(template, profile)
    const minutes = whole > slot.minutes ? Math.min(room, upToFive(whole)) : slot.minutes
    const total = cost + samenessCost(brief, template) + (isHard === slot.mayBeHard ? 0 : NEW_JOB_COST)
    if (total >= LAST_RESORT) return []
    if (template === current || minutes > most || (midSec > 0 && brief.intensity.mid === 0)) return []
    const sets = mainSetsOf(template, profile, minutes)
    const change = plus({ ...sets, all: sets.all - (minutes - slot.minutes) }, held, -1)
    return [{ slot, next: { ...slot, template, minutes, mayBeHard: isHard }, cost: total, change }]
  })
}

export function exchangesIn(brief: Brief, budget: Budget, slots: Slot[]): Exchange[] {
  return slots.flatMap((slot) => exchangesOf(brief, budget, slot, slots))
}

/** Takes `minutes` from the payers with the most to spare, and says whether they had enough. */
function pay(brief: Brief, payers: Slot[], minutes: number): boolean {
  let owed = minutes
  for (const payer of payers.sort((a, b) => spareOf(brief, b) - spareOf(brief, a))) {
    const paid = Math.min(owed, spareOf(brief, payer))
    payer.minutes -= paid
    owed -= paid
  }
  return owed === 0
}

/** The week after these exchanges and at its old size, or nothing where together they break a rule. */
export function exchanged(brief: Brief, budget: Budget, slots: Slot[], made: Exchange[]): Slot[] | undefined {
  const changed = made.map(({ next }) => next)
  const week = slots.map((slot) => {
    const isPayer = made.some(({ next }) => next.sport === slot.sport) && spareOf(brief, slot) > 0
    const isRide = slots.some(({ after }) => after === slot)
    return made.find((each) => each.slot === slot)?.next ?? (isPayer && !isRide ? { ...slot } : slot)
  })
  const groups = ({ template }: Slot): string[] => groupsOf(brief, template as SessionTemplate)
  for (const { slot, next } of made) {
    const others = week.filter((other) => other !== next)
    const same = others.filter(({ sport }) => sport === next.sport)
    const isCrowded = (other: Slot): boolean =>
      isQuality(other) && !other.mayBeHard && isNearKeyWork(other, week)
    const isAllowed = next.mayBeHard
      ? canBeHard(brief, budget, next, others) && (slot.mayBeHard || !same.some(isCrowded))
      : !isQuality(next) || slot.job === 'hard' || maySteady(brief, next, week)
    const isTwice = same.some((other) => groups(other).some((group) => groups(next).includes(group)))
    const payers = same.filter((other) => !changed.includes(other) && !slots.includes(other))
    if (!isAllowed || isTwice || !pay(brief, payers, next.minutes - slot.minutes)) return undefined
  }
  return week.every(({ day }) => roomOn(week, day) >= 0) ? week : undefined
}

import { addDays, daysBetween } from '../../calendar'
import type { Day, OnboardedState, Profile, WeekLog } from '../../records'
import type { WeekShape } from './calendar'
import { REFERENCES_KEPT } from './logs'

export const GROWTH = 1.1
/** How far the full week may be ahead of the largest week done. */
export const REACH = 1.25
const SMALLEST_FIRST_WEEK = 120

/** After this many days with no training, the plan restarts at this share. */
export const RESTARTS = [
  { days: 42, share: 0.35, words: 'six weeks' },
  { days: 21, share: 0.5, words: 'three weeks' },
  { days: 10, share: 0.7, words: 'ten days' },
] as const

export interface LayOff {
  share: number
  /** The weeks up to the last day of training before it. */
  before: WeekLog[]
}

/** The lay-off that a week restarts from: one since which no normal week has been trained. */
export function layOffBefore(state: OnboardedState, logs: WeekLog[], resumedOn: Day): LayOff | null {
  const eve = addDays(state.progress.startedOn ?? state.goal.startedOn, -1)
  let [next, normalWeeks, lastNormal] = [resumedOn, 0, '']
  for (let at = logs.length - 1; at >= -1 && normalWeeks < 2; at--) {
    const log = logs[at]
    if (log && !log.lastDay) continue
    const last = log?.lastDay && log.lastDay > eve ? log.lastDay : eve
    const idle = daysBetween(last, next) - 1
    if (idle >= RESTARTS[2].days) {
      // A return on Monday to Wednesday makes its own week the first.
      if (lastNormal >= addDays(next, -2)) return null
      return { share: RESTARTS.find(({ days }) => idle >= days)?.share ?? 1, before: logs.slice(0, at + 1) }
    }
    if (!log || last === eve) return null
    if (log.isReference && normalWeeks++ === 0) lastNormal = log.weekStart
    next = log.firstDay ?? next
  }
  return null
}

export function firstWeekMinutes({ weeklyHours, currentWeeklyMin }: Profile): number {
  const stated = currentWeeklyMin === null ? Infinity : Math.floor(currentWeeklyMin * GROWTH + 1e-9)
  return Math.min(weeklyHours * 60, Math.max(SMALLEST_FIRST_WEEK, stated))
}

export function lastReferences(logs: WeekLog[]): WeekLog[] {
  const references: WeekLog[] = []
  for (let at = logs.length - 1; at >= 0 && references.length < REFERENCES_KEPT; at--)
    if (logs[at]?.isReference) references.push(logs[at] as WeekLog)
  return references
}

export interface WeekSize {
  /** The full week: what a normal week offers at this point. */
  normalMinutes: number
  /** What this week offers, planned and optional. */
  minutes: number
  /** The most that it may ask for. */
  capMinutes: number
  /** What holds the full week at its size. */
  heldBy: 'hours' | 'days' | 'start' | 'growth' | 'done' | 'floor' | 'restart'
  /** The last normal week, which the cap refers to. */
  reference: WeekLog | undefined
}

const counted = (log: WeekLog): number => Math.round(log.trainedMin + log.creditMin)

/** `references` are the last normal weeks, newest first. `capacity` is what the days hold with one kept for rest. */
export function weekSize(
  profile: Profile,
  shape: WeekShape,
  capacity: number,
  references: WeekLog[],
  layOff: LayOff | null,
): WeekSize {
  const [reference] = references
  const hours = profile.weeklyHours * 60
  const first = firstWeekMinutes(profile)
  let full = hours
  let heldBy: WeekSize['heldBy'] = 'hours'
  const holdTo = (minutes: number, cause: WeekSize['heldBy']): void => {
    const whole = Math.floor(minutes + 1e-9)
    if (whole >= full) return
    full = whole
    heldBy = cause
  }
  holdTo(capacity, 'days')
  if (reference) {
    const isGrowing = shape.phase !== 'taper' && shape.phase !== 'race' && shape.phase !== 'recovery'
    holdTo(reference.fullMin * (isGrowing ? GROWTH : 1), 'growth')
    const supported = REACH * Math.max(...references.map(counted))
    const floor = Math.min(hours / 2, first)
    holdTo(Math.max(supported, floor), supported < floor ? 'floor' : 'done')
  } else holdTo(first, 'start')
  if (layOff) {
    const usual = Math.min(
      hours,
      capacity,
      layOff.before.findLast(({ fullMin }) => fullMin > 0)?.fullMin ?? first,
    )
    holdTo(Math.max(usual * layOff.share, Math.min(first, capacity) * RESTARTS[0].share), 'restart')
  }
  const capMinutes = reference
    ? Math.max(Math.floor(counted(reference) * GROWTH + 1e-9), Math.ceil(full / 2))
    : full
  return { normalMinutes: full, minutes: Math.round(full * shape.share), capMinutes, heldBy, reference }
}

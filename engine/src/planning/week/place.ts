import type { Role, Sport } from '../../records'
import { clashOf } from '../spacing'
import type { Strain } from '../spacing'
import type { Brief } from './brief'
import { bestOf, capacityOf, daysApart, daysFrom } from './days'
import type { PlanDay } from './days'
import { clamp, isLongRun, minutesOf, roomOn, SHORTEST_SESSION, slotsOn } from './slots'
import type { Job, Slot } from './slots'

/** Whether a session on `day` keeps the limits on spacing beside the other slots and last Sunday's sessions. */
export function isWellSpaced(brief: Brief, others: Slot[], day: PlanDay, strain: Strain): boolean {
  if (day.weekday === 0 && brief.lastSunday.some((earlier) => clashOf(earlier, strain, 1))) return false
  return others.every(
    ({ sport, mayBeHard, job, day: other }) =>
      !clashOf(strain, { sport, isHard: mayBeHard, isLong: job === 'long' }, daysFrom(day, other)),
  )
}

/** The days to train on: few enough that sessions are worth changing for, and enough to hold the minutes. */
export function trainingDays(brief: Brief, key: Slot[]): PlanDay[] {
  const isTri = brief.state.profile.sport === 'tri'
  const usual = clamp(Math.round(brief.normalMinutes / (isTri ? 50 : 72)), 4, 6)
  const wanted = Math.min(
    usual,
    Math.max(
      brief.minutes >= 75 ? 3 : 2,
      Math.round(brief.minutes / (isTri || brief.phase === 'race' ? 35 : 48)),
    ),
  )
  const chosen = brief.days.filter((day) => day.isFirst || slotsOn(key, day).length > 0)
  const holds = (day: PlanDay): number =>
    Math.min(day.minutes, Math.max(minutesOf(slotsOn(key, day)), isTri ? 150 : 100))
  while (
    chosen.length < wanted ||
    capacityOf(chosen.map((day) => ({ ...day, minutes: holds(day) }))) < brief.minutes
  ) {
    const next = bestOf(
      brief.days.filter((day) => !chosen.includes(day)),
      (day) => {
        const crowding = chosen.filter((other) => daysApart(other, day) === 1).length
        const isEveOfLongRun = key.some((slot) => isLongRun(slot) && slot.day.weekday === day.weekday + 1)
        return (
          Math.min(day.minutes, 60) -
          crowding * 4 -
          (isEveOfLongRun ? 4 : 0) -
          (day.weekday === 0 || day.weekday === 4 ? 3 : 0)
        )
      },
    )
    if (!next) break
    chosen.push(next)
  }
  return chosen.sort((a, b) => a.weekday - b.weekday)
}

interface Wish {
  sport: Sport
  job: Job
  roles: Role[]
  minutes: number
  most: number
  least?: number
  mayBeHard?: boolean
}

/** Puts a session on the day that suits it best: empty, roomy and away from its own sport. */
export function place(
  slots: Slot[],
  days: PlanDay[],
  wish: Wish,
  liking: (day: PlanDay) => number = () => 0,
): Slot | undefined {
  const { least = SHORTEST_SESSION, mayBeHard = false, sport, job, roles, most } = wish
  const open = days.filter(
    (day) =>
      roomOn(slots, day) >= Math.min(least, day.minutes) &&
      !slotsOn(slots, day).some((slot) => slot.sport === sport),
  )
  const day = bestOf(open, (each) => {
    const sameSportNear = slots.filter(
      (slot) => slot.sport === wish.sport && daysApart(slot.day, each) === 1,
    ).length
    const isBesideLong = slots.some(
      (slot) => slot.sport === sport && slot.job === 'long' && daysApart(slot.day, each) === 1,
    )
    const taken = slotsOn(slots, each)
    const emptiness =
      taken.length === 0 ? 40 + (each.isFirst ? 40 : 0) : -minutesOf(taken) / 8 - taken.length * 10
    return (
      Math.min(roomOn(slots, each), wish.minutes) +
      emptiness -
      sameSportNear * 8 -
      (isBesideLong ? 10 : 0) +
      liking(each)
    )
  })
  if (!day) return undefined
  const minutes = Math.min(Math.round(wish.minutes), roomOn(slots, day))
  const slot = { day, job, sport, roles, mayBeHard, minutes, most }
  slots.push(slot)
  return slot
}

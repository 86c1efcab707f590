import { daysBetween, weekdayOf } from '../../calendar'
import { RECOVERY_DAYS, runMetres } from '../../race'
import { isTriathlon, raceDistanceOf, SHORTEST_TRAINING_DAY_MIN, WEEKDAYS } from '../../records'
import type { Day, FixedSession, OnboardedState, PlannedSession, Profile, Weekday } from '../../records'
import { bestOf, downToFive, durationOf, sumOf } from '../amounts'

/** What one day of a week allows. */
export interface PlanDay {
  /** 0 for Monday. */
  index: number
  minutes: number
  fixed: FixedSession[]
  /** What the planner may fill: nothing on the rest day, and elsewhere what the fixed sessions leave. */
  free: number
  allowsHard: boolean
  /** Far enough from any race for long sessions and strength. */
  allowsLong: boolean
}

/** Weekdays in the order in which they make a good rest day, where the minutes are equal. */
const REST_ORDER = [0, 4, 2, 3, 1, 5, 6]

function minutesOn({ availability }: Profile, weekday: Weekday): number {
  const minutes = availability[weekday] ?? 0
  return minutes < SHORTEST_TRAINING_DAY_MIN ? 0 : minutes
}

/** The minutes that the athlete has on a day. Too few for any session count as none. */
export const availableMinutes = (profile: Profile, day: Day): number => minutesOn(profile, weekdayOf(day))

/** The day that is kept for rest, if the athlete has time on all seven: the shortest that holds no habit. */
export function restDayOf(profile: Profile, except?: number): number | undefined {
  if (WEEKDAYS.some((weekday) => minutesOn(profile, weekday) === 0)) return undefined
  const habits = [
    profile.longRunDay,
    profile.longRideDay,
    ...profile.fixedSessions.map((each) => each.weekday),
  ]
  return bestOf(REST_ORDER, (index) => {
    const weekday = WEEKDAYS[index] as Weekday
    return -minutesOn(profile, weekday) - (habits.includes(weekday) ? 10_000 : index === except ? 5000 : 0)
  })
}

/** A week with no race near it, whose rest day is not `except`. */
export function usualDays(profile: Profile, except?: number): PlanDay[] {
  const rest = restDayOf(profile, except)
  return WEEKDAYS.map((weekday, index) => {
    const minutes = minutesOn(profile, weekday)
    const fixed = profile.fixedSessions.filter((session) => session.weekday === weekday)
    const free = index === rest ? 0 : minutes - durationOf(fixed)
    return { index, minutes, fixed, free, allowsHard: true, allowsLong: true }
  })
}

export const capacityOf = (days: PlanDay[]): number => sumOf(days, (day) => day.free + durationOf(day.fixed))

/** The days around a race, before and after it, that are `short` and `easy`, and those of `rest` after it. */
interface Ripple {
  date: Day
  short: [before: number, after: number]
  easy: [before: number, after: number]
  rest: number
  shortMin: number
}

const METRES_AN_EASY_DAY = 3000
const MOST_MIN = { eve: 30, tuneUp: 60, easyDay: 90 }

/** The goal, the goal before it, the tune-ups, and any race since the goal began that was entered as a result. */
export function ripplesOf(state: OnboardedState, tuneUps: PlannedSession[]): Ripple[] {
  const { goal, progress, profile } = state
  const ripples: Ripple[] = []
  for (const race of [goal.raceDate && { date: goal.raceDate, distance: goal.distance }, progress.lastRace]) {
    if (!race) continue
    const { rest, beforeIntensity } = RECOVERY_DAYS[race.distance]
    const shortMin = Math.max(isTriathlon(race.distance) ? 75 : 50, profile.weeklyHours * 9)
    ripples.push({ date: race.date, short: [6, 7], easy: [3, beforeIntensity], rest, shortMin })
  }
  const easyDays = (metres: number): number => Math.min(14, Math.ceil(metres / METRES_AN_EASY_DAY - 0.1))
  for (const race of tuneUps) {
    const distance = raceDistanceOf(state, race)
    const days = isTriathlon(distance)
      ? RECOVERY_DAYS[distance].beforeIntensity
      : easyDays(runMetres(distance))
    const rest = Math.floor(days / 6)
    ripples.push({ date: race.date, short: [2, 4], easy: [2, days], rest, shortMin: MOST_MIN.tuneUp })
  }
  for (const { source, date, distanceM } of state.efforts)
    if (source === 'entered' && date > goal.startedOn && ripples.every((each) => each.date !== date))
      ripples.push({ date, short: [-1, 0], easy: [-1, easyDays(distanceM)], rest: -1, shortMin: 0 })
  return ripples
}

function bent(day: PlanDay, { short, easy, rest, shortMin }: Ripple, after: number): PlanDay {
  const isShort = after >= -short[0] && after <= short[1]
  const isEasy = after >= -easy[0] && after <= easy[1]
  let most = isShort ? shortMin : isEasy && rest >= 0 ? Math.max(shortMin, MOST_MIN.easyDay) : Infinity
  if (isEasy && after < 0) most = after === -1 ? MOST_MIN.eve : most * 0.75
  const minutes = after >= 0 && after <= rest ? 0 : Math.min(day.minutes, downToFive(most))
  const scale = Math.min(1, minutes / (durationOf(day.fixed) || 1))
  const fixed = day.fixed
    .map((each) => (scale < 1 ? { ...each, durationMin: downToFive(each.durationMin * scale) } : each))
    .filter(({ durationMin }) => durationMin >= 10)
  const free = Math.min(day.free, minutes - durationOf(fixed))
  const [allowsHard, allowsLong] = [day.allowsHard && !isEasy, day.allowsLong && !isShort]
  return { index: day.index, minutes, fixed, free, allowsHard, allowsLong }
}

/** Clears race days and the rest after them, and keeps the days around them short and gentle. */
export function daysAround(usual: PlanDay[], ripples: Ripple[], weekStart: Day): PlanDay[] {
  return ripples.reduce((days, ripple) => {
    const after = daysBetween(ripple.date, weekStart)
    const isNear = after + 6 >= -ripple.short[0] && after <= Math.max(ripple.short[1], ripple.easy[1])
    return isNear ? days.map((day) => bent(day, ripple, after + day.index)) : days
  }, usual)
}

/** How well each weekday, Monday first, suits the long session where the minutes are equal. */
const SUITS_LONG = { run: [0, 1, 2, 3, 1, 5, 6], bike: [0, 1, 2, 1, 3, 6, 5] }

/** The day that holds most of a long session, beside what the other one has `taken`. A habit outranks that. */
export function longDayOf(
  profile: Profile,
  days: PlanDay[],
  sport: 'run' | 'bike',
  minutes: number,
  taken?: [PlanDay | undefined, minutes: number],
): PlanDay | undefined {
  const habit = sport === 'run' ? profile.longRunDay : profile.longRideDay
  const strains = (day: number, isEve: boolean): boolean | undefined =>
    days[day % 7]?.fixed.some((each) =>
      each.sport === 'run' ? each.isHard : isEve && each.sport === 'strength',
    )
  return bestOf(minutes > 0 ? days : [], (day) => {
    const { index, free, allowsLong, fixed } = day
    if (!allowsLong || free === 0 || fixed.some((each) => each.sport === sport)) return -Infinity
    if (habit === WEEKDAYS[index]) return Infinity
    const shared = day === taken?.[0] ? taken[1] : 0
    const isSpoilt =
      shared > 0 || (sport === 'run' && (strains(index + 6, true) || strains(index + 1, false)))
    return Math.min(minutes, free - shared) * (isSpoilt ? 0.7 : 1) + (SUITS_LONG[sport][index] ?? 0)
  })
}

import { addDays, daysBetween, sevenDaysFrom, weekdayIndex, weekdayOf } from '../../calendar'
import { RECOVERY_DAYS, runMetres } from '../../race'
import { isTriathlon, isTuneUp, raceDistanceOf, SHORTEST_TRAINING_DAY_MIN, WEEKDAYS } from '../../records'
import type { Day, FixedSession, OnboardedState, Profile, Weekday } from '../../records'
import { bestOf, sumOf, upToFive } from '../amounts'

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
export function availableMinutes(profile: Profile, day: Day): number {
  return minutesOn(profile, weekdayOf(day))
}

/** The day that is kept for rest, if the athlete has time on all seven: the shortest that holds no habit. */
export function restDayOf(profile: Profile, except?: number): number | undefined {
  if (WEEKDAYS.some((weekday) => minutesOn(profile, weekday) === 0)) return undefined
  const habits = [
    profile.longRunDay,
    profile.longRideDay,
    ...profile.fixedSessions.map(({ weekday }) => weekday),
  ]
  return bestOf(REST_ORDER, (index) => {
    const weekday = WEEKDAYS[index] as Weekday
    return -minutesOn(profile, weekday) - (habits.includes(weekday) ? 10_000 : index === except ? 5000 : 0)
  })
}

/** The first day with time from the day of setup on, which always gets a session. */
export function firstDayOf({ profile, progress, goal }: OnboardedState): Day | undefined {
  return sevenDaysFrom(progress.startedOn ?? goal.startedOn).find((day) => availableMinutes(profile, day) > 0)
}

/** A week with no race near it. `firstDay` is never its rest day. */
export function usualDays(profile: Profile, firstDay?: Day): PlanDay[] {
  const rest = restDayOf(profile, firstDay === undefined ? undefined : weekdayIndex(firstDay))
  return WEEKDAYS.map((weekday, index) => {
    const minutes = minutesOn(profile, weekday)
    const fixed = profile.fixedSessions.filter((session) => session.weekday === weekday)
    const free = index === rest ? 0 : Math.max(0, minutes - sumOf(fixed, ({ durationMin }) => durationMin))
    return { index, minutes, fixed, free, allowsHard: true, allowsLong: true }
  })
}

export function capacityOf(days: PlanDay[]): number {
  return sumOf(days, ({ free, fixed }) => free + sumOf(fixed, ({ durationMin }) => durationMin))
}

/** How a race bends the days around it. Each figure is a count of days. */
export interface Ripple {
  date: Day
  /** Before it: short and with nothing long, and with nothing hard. */
  shortBefore: number
  easyBefore: number
  /** After it: with no training, short, and with nothing hard. */
  rest: number
  shortAfter: number
  easyAfter: number
  shortMin: number
}

const METRES_AN_EASY_DAY = 3000
const EVE_OF_RACE_MIN = 30
const EASY_DAY_MIN = 90

function tuneUpRipple(date: Day, metres: number, leastEasyDays = 0): Ripple {
  const easyAfter = Math.max(leastEasyDays, Math.ceil(metres / METRES_AN_EASY_DAY - 0.1))
  const rest = Math.floor(easyAfter / 6)
  return { date, shortBefore: 2, easyBefore: 2, rest, shortAfter: 4, easyAfter, shortMin: 60 }
}

/** The goal, the goal before it, the tune-ups, and any race since the goal began that was entered as a result. */
export function ripplesOf(state: OnboardedState): Ripple[] {
  const { goal, progress, profile, sessions, efforts } = state
  const ripples: Ripple[] = []
  for (const race of [goal.raceDate && { date: goal.raceDate, distance: goal.distance }, progress.lastRace]) {
    if (!race) continue
    const { rest, beforeIntensity: easyAfter } = RECOVERY_DAYS[race.distance]
    const shortMin = Math.max(isTriathlon(race.distance) ? 75 : 50, upToFive(profile.weeklyHours * 9))
    ripples.push({ date: race.date, shortBefore: 6, easyBefore: 3, rest, shortAfter: 7, easyAfter, shortMin })
  }
  for (const session of sessions) {
    if (!isTuneUp(session) || session.status === 'skipped') continue
    const distance = raceDistanceOf(state, session)
    const leastEasyDays = isTriathlon(distance) ? RECOVERY_DAYS[distance].beforeIntensity : 0
    ripples.push(tuneUpRipple(session.date, runMetres(distance), leastEasyDays))
  }
  for (const { source, date, distanceM } of efforts) {
    if (source !== 'entered' || date <= goal.startedOn || ripples.some((each) => each.date === date)) continue
    const { easyAfter } = tuneUpRipple(date, Math.min(distanceM, 42_195))
    ripples.push({
      date,
      shortBefore: 0,
      easyBefore: 0,
      rest: -1,
      shortAfter: 0,
      easyAfter,
      shortMin: Infinity,
    })
  }
  return ripples
}

function bent(day: PlanDay, ripple: Ripple, after: number): PlanDay {
  const { shortBefore, easyBefore, rest, shortAfter, easyAfter, shortMin } = ripple
  if (after < -shortBefore || after > Math.max(shortAfter, easyAfter)) return day
  const isShort = after <= shortAfter && shortMin < Infinity
  const isEasy = after >= -easyBefore && after <= easyAfter
  let most = isShort ? shortMin : rest < 0 ? Infinity : EASY_DAY_MIN
  if (after < 0 && isEasy) most = after === -1 ? EVE_OF_RACE_MIN : most * 0.75
  if (after >= 0 && after <= rest) most = 0
  const minutes = Math.min(day.minutes, Math.floor(most / 5) * 5)
  const fixed = day.fixed.flatMap((session, at) => {
    const durationMin = Math.min(
      session.durationMin,
      minutes - sumOf(day.fixed.slice(0, at), (each) => each.durationMin),
    )
    return durationMin >= Math.min(session.durationMin, SHORTEST_TRAINING_DAY_MIN)
      ? { ...session, durationMin }
      : []
  })
  return {
    ...day,
    minutes,
    fixed,
    free: Math.min(day.free, minutes - sumOf(fixed, ({ durationMin }) => durationMin)),
    allowsHard: day.allowsHard && !isEasy,
    allowsLong: day.allowsLong && !isShort,
  }
}

/** Clears race days and the rest after them, and keeps the days around them short and gentle. */
export function daysAround(usual: PlanDay[], ripples: Ripple[], weekStart: Day): PlanDay[] {
  let days = usual
  for (const ripple of ripples) {
    const mondayAfter = daysBetween(ripple.date, weekStart)
    if (mondayAfter + 6 < -ripple.shortBefore || mondayAfter > Math.max(ripple.shortAfter, ripple.easyAfter))
      continue
    days = days.map((day) => bent(day, ripple, mondayAfter + day.index))
  }
  return days
}

export const dateOf = (weekStart: Day, day: { index: number }): Day => addDays(weekStart, day.index)

import { addDays, daysBetween, sevenDaysFrom, weekdayIndex } from '../../calendar'
import { RECOVERY_DAYS } from '../../race'
import type { Day, OnboardedState } from '../../records'
import { sumOf } from '../history'
import { availableMinutes } from '../limits'
import type { WeekShape } from '../season'

/** A day of the week being planned. */
export interface PlanDay {
  date: Day
  /** 0 for Monday. */
  weekday: number
  /** The minutes that training may take. */
  minutes: number
  allowsHard: boolean
  /** Far enough from any race for long sessions and strength. */
  allowsLong: boolean
  /** The first available day of a new goal, which always gets a session. */
  isFirst: boolean
}

/** Weekdays in the order in which they make a good rest day, where the minutes are equal. */
const REST_ORDER = [0, 4, 2, 3, 1, 5, 6]
const NEAR_RACE_MINUTES = { run: 50, tri: 75 }
const EVE_OF_RACE_MINUTES = 30
/** A tune-up race earns an easy day for every 2.5 km. */
const METRES_AN_EASY_DAY = 2500
const MOST_EASY_DAYS = 14

function firstDayOf({ goal, profile }: OnboardedState): Day | undefined {
  return sevenDaysFrom(goal.startedOn).find((day) => availableMinutes(profile, day) > 0)
}

/** The athlete's usual days, with one kept for rest. */
export function usualDays(state: OnboardedState, { weekStart, index }: WeekShape): PlanDay[] {
  // The first seven days span two weeks, which share a layout so that those days add up to a whole week.
  const first = index <= 1 ? firstDayOf(state) : undefined
  const days = sevenDaysFrom(weekStart).map((date, weekday) => ({
    date,
    weekday,
    minutes: availableMinutes(state.profile, date),
    allowsHard: true,
    allowsLong: true,
    isFirst: first !== undefined && weekdayIndex(first) === weekday,
  }))
  const [rest] = [...days].sort(
    (a, b) =>
      Number(a.isFirst) - Number(b.isFirst) ||
      a.minutes - b.minutes ||
      REST_ORDER.indexOf(a.weekday) - REST_ORDER.indexOf(b.weekday),
  )
  return days.every(({ minutes }) => minutes > 0)
    ? days.filter((day) => day !== rest)
    : days.filter((day) => day.minutes > 0)
}

export function capacityOf(days: PlanDay[]): number {
  return sumOf(days, ({ minutes }) => minutes)
}

/** Whether the day falls in the recovery from a race that the athlete ran on the way to the goal. */
function followsTuneUp({ efforts, goal }: OnboardedState, day: Day): boolean {
  return efforts.some(({ source, date, distanceM }) => {
    const easyDays = Math.min(MOST_EASY_DAYS, Math.floor(distanceM / METRES_AN_EASY_DAY))
    return source === 'entered' && date > goal.startedOn && day > date && daysBetween(date, day) <= easyDays
  })
}

/** Clears race day and the rest after it, and keeps the days around it short and gentle. */
export function aroundRaces(state: OnboardedState, shape: WeekShape, days: PlanDay[]): PlanDay[] {
  const { goal, progress, profile } = state
  const races = [goal.raceDate && { date: goal.raceDate, distance: goal.distance }, progress.lastRace]
  let shaped = days.map((day) => (followsTuneUp(state, day.date) ? { ...day, allowsHard: false } : day))
  for (const race of races) {
    if (!race || race.date > addDays(shape.weekStart, 13) || race.date < addDays(shape.weekStart, -28))
      continue
    const { rest, beforeIntensity } = RECOVERY_DAYS[race.distance]
    shaped = shaped.flatMap((day) => {
      const after = daysBetween(race.date, day.date)
      if (after >= 0 && after <= rest) return []
      const isNear = (after > -6 || shape.phase === 'race') && after <= 7
      const most = after === -1 ? EVE_OF_RACE_MINUTES : isNear ? NEAR_RACE_MINUTES[profile.sport] : Infinity
      const allowsHard = day.allowsHard && (after < -3 || after > beforeIntensity)
      return [
        { ...day, minutes: Math.min(day.minutes, most), allowsHard, allowsLong: day.allowsLong && !isNear },
      ]
    })
  }
  return shaped
}

/** From -3 to 3. Weeks repeat their layout, so Sunday is beside Monday. */
export function daysFrom(a: PlanDay, b: PlanDay): number {
  return ((b.weekday - a.weekday + 10) % 7) - 3
}

export function daysApart(a: PlanDay, b: PlanDay): number {
  return Math.abs(daysFrom(a, b))
}

export function bestOf<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  let [best, top]: [Item | undefined, number] = [undefined, -Infinity]
  for (const item of items) {
    const value = score(item)
    if (value > top) [best, top] = [item, value]
  }
  return best
}

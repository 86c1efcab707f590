import { WEEKDAYS } from '../records'
import type { Day, Weekday } from '../records'

export const MINUTE_MS = 60_000
export const DAY_MS = 86_400_000
/** Two years: how far ahead a race or a marked day can lie. */
export const FURTHEST_AHEAD_DAYS = 731

/** About eleven years of days. */
const MOST_REMEMBERED = 4096

/** Planning converts the same few hundred days over and over. */
function remembered<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>()
  return (key) => {
    let value = known.get(key)
    if (value === undefined) {
      if (known.size >= MOST_REMEMBERED) known.clear()
      known.set(key, (value = compute(key)))
    }
    return value
  }
}

/** Days are counted on a calendar with no timezone, so a clock change can't double or skip one. */
const dayNumber = remembered(
  (day: Day) => Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8, 10)) / DAY_MS,
)
const dayFromNumber = remembered((number: number) => new Date(number * DAY_MS).toISOString().slice(0, 10))

export function addDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count)
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from)
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayIndex(day: Day): number {
  return (((dayNumber(day) + 3) % 7) + 7) % 7
}

export function weekdayOf(day: Day): Weekday {
  return WEEKDAYS[weekdayIndex(day)] as Weekday
}

export function mondayOf(day: Day): Day {
  return addDays(day, -weekdayIndex(day))
}

export function weeksBetween(from: Day, to: Day): number {
  return Math.floor((dayNumber(to) + 3) / 7) - Math.floor((dayNumber(from) + 3) / 7)
}

export function sevenDaysFrom(first: Day): Day[] {
  return WEEKDAYS.map((_, offset) => addDays(first, offset))
}

/** The first day that an athlete's state holds: six whole weeks before the current one. */
export function windowStart(today: Day): Day {
  return addDays(mondayOf(today), -42)
}

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ')

/** "6 Jan" */
export function formatDate(day: Day): string {
  return `${+day.slice(8, 10)} ${MONTHS[+day.slice(5, 7) - 1]}`
}

/** "Wed 6 Jan" */
export function formatDay(day: Day): string {
  return `${WEEKDAY_NAMES[weekdayOf(day)].slice(0, 3)} ${formatDate(day)}`
}

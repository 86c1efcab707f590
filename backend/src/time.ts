import { addDays, DAY_MS, MINUTE_MS, mondayOf } from '@coach/engine/calendar'
import { Refusal } from '@coach/engine/records'
import type { Clock, Day, Instant } from '@coach/engine/records'
import moment from 'moment-timezone'

const TIMEZONES = new Map(moment.tz.names().map((name) => [name.toLowerCase(), name]))

/** The IANA spelling of a timezone, from any letter case. */
export function knownTimezone(typed: string, field: string): string {
  const name = TIMEZONES.get(typed.trim().toLowerCase().replaceAll(' ', '_'))
  if (!name)
    throw new Refusal('That timezone is not known. Use a name such as Europe/Paris.', 'invalid', field)
  return name
}

/** The day that an instant falls on in a timezone. */
export function dayAt(instant: Instant | number, timezone: string): Day {
  const ms = typeof instant === 'number' ? instant : Date.parse(instant)
  const minutesBehind = moment.tz.zone(timezone)?.utcOffset(ms) ?? 0
  return new Date(ms - minutesBehind * MINUTE_MS).toISOString().slice(0, 10)
}

export function clockAt(ms: number, timezone = 'UTC'): Clock {
  return { now: new Date(ms).toISOString(), today: dayAt(ms, timezone) }
}

/** The instant at which the week after `day`'s begins in a timezone. */
export function nextWeekStart(day: Day, timezone: string): number {
  const midnight = Date.parse(addDays(mondayOf(day), 7))
  return midnight + (moment.tz.zone(timezone)?.parse(midnight) ?? 0) * MINUTE_MS
}

/** The server's now. Only the stand-in sets it, and it runs on from there. */
export class ServerTime {
  private offsetMs = 0

  now(): number {
    return Date.now() + this.offsetMs
  }

  set(ms: number): void {
    this.offsetMs = ms - Date.now()
  }
}

export function daysAfter(instant: Instant, days: number): Instant {
  return new Date(Date.parse(instant) + days * DAY_MS).toISOString()
}

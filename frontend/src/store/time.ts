import { DAY_MS, daysBetween, MINUTE_MS } from '@coach/engine/calendar'
import type { AthleteState, Day, Instant } from '@coach/engine/records'
import { lruMemoize } from '@reduxjs/toolkit'
import type { QueuedWrite } from '../services/writes'

const PARTS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  hourCycle: 'h23',
} as const

const formatterFor = lruMemoize(
  (timeZone: string) => {
    try {
      return new Intl.DateTimeFormat('en-US', { ...PARTS, timeZone })
    } catch {
      // The server may know a zone that is newer than this phone.
      return new Intl.DateTimeFormat('en-US', PARTS)
    }
  },
  { maxSize: 4 },
)

const localMinute = lruMemoize((minute: number, timezone: string) => {
  const parts = formatterFor(timezone).formatToParts(minute * MINUTE_MS)
  const { year, month, day, hour } = Object.fromEntries(parts.map(({ type, value }) => [type, value]))
  return { day: `${year}-${month}-${day}`, hour: Number(hour) }
})

/** The day and the hour that a wall clock in `timezone` shows. */
export function localTime(ms: number, timezone: string): { day: Day; hour: number } {
  return localMinute(Math.floor(ms / MINUTE_MS), timezone)
}

/** The profile's timezone once the queue has been sent. */
export function timezoneOf(
  server: AthleteState | null,
  writes: QueuedWrite[],
  deviceTimezone: string,
): string {
  let timezone = server?.profile?.timezone ?? deviceTimezone
  for (const { payload } of writes) {
    const fields = 'profile' in payload ? payload.profile : payload
    if ('timezone' in fields && fields.timezone) timezone = fields.timezone
  }
  return timezone
}

/** A device whose clock is slow never takes the plan back to a day that the server has left. */
export function todayOf(server: AthleteState | null, nowMs: number, timezone: string): Day {
  const { day } = localTime(nowMs, timezone)
  return server?.asOf && server.profile?.timezone === timezone && server.asOf > day ? server.asOf : day
}

export function latest(instants: Instant[]): Instant {
  return instants.reduce((a, b) => (a > b ? a : b), new Date(0).toISOString())
}

/** The time of a new write: on `today`, and later than any stamp seen, whatever this device's clock says. */
export function nextStamp(seen: Instant[], nowMs: number, today: Day, timezone: string): Instant {
  const daysBehind = daysBetween(localTime(nowMs, timezone).day, today)
  return new Date(Math.max(nowMs + daysBehind * DAY_MS, Date.parse(latest(seen)) + 1)).toISOString()
}

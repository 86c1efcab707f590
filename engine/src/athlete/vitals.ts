import { parseNumber, parseTime, unreadable } from '../units'
import type { Parsed } from '../units'

const NOTHING = { ok: true, value: null } as const
const LONGEST_SLEEP_MIN = 1200

/** Milliseconds from "62", "61,5" or "62 ms". An empty field is no reading. */
export function readHrv(text: string): Parsed<number | null> {
  if (text.trim() === '') return NOTHING
  const parsed = parseNumber(text, /ms/)
  return parsed.ok ? { ok: true, value: Math.round(parsed.value) } : parsed
}

/** Minutes from "7", "7,5", "7:30", "7h30" or "450 min". A bare number is hours, so "30" is refused. */
export function readSleep(text: string): Parsed<number | null> {
  if (text.trim() === '') return NOTHING
  // "7.30" may be 7:30 or 7.3 hours, and the time parser asks which.
  const hours = /[.,][0-5]\d\s*$/.test(text) ? null : parseNumber(text)
  const parsed = hours?.ok
    ? { ok: true as const, value: hours.value * 3600 }
    : parseTime(/\d\s*$/.test(text) && !/[a-z]/i.test(text) ? `${text} h` : text, { least: 0, most: 86_400 })
  if (!parsed.ok) return parsed
  const minutes = Math.round(parsed.value / 60)
  return minutes <= LONGEST_SLEEP_MIN
    ? { ok: true, value: minutes }
    : unreadable('Sleep can be 20 hours at most. Enter hours, such as 7.5 or 7:30.')
}

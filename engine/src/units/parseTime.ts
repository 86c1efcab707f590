import { LONGEST_EFFORT_SEC } from '../records'
import type { Pool, Units } from '../records'
import { METRES_PER_MILE, METRES_PER_YARD, unitMetres } from './format'
import { durationReadings, spellTime, unmistakableTime } from './parseDuration'
import { parseNumber, tidyInput, unreadable } from './parseNumber'
import type { Parsed } from './parseNumber'

/** The seconds that make sense where the text was typed. Keep `most` under 60 × `least`, so one reading fits. */
export interface SecondsRange {
  least: number
  most: number
}

/**
 * Whole seconds from a typed time. The range settles whether "3:45" is hours or minutes; a time that states
 * its units ("1:42:00", "12 min") is taken as written, in the range or not.
 */
export function parseTime(text: string, { least, most }: SecondsRange): Parsed<number> {
  const readings = durationReadings(text)
  if (!readings.ok) return readings
  const all = [...new Set(readings.value.seconds.map(Math.round))]
  if (all.every((sec) => sec === 0)) return unreadable('A time must be more than zero.')
  const possible = all.filter((sec) => sec <= LONGEST_EFFORT_SEC)
  if (possible.length === 0) return unreadable('A time can be 48 hours at most.')
  const fitting = readings.value.isExplicit ? possible : possible.filter((sec) => sec >= least && sec <= most)
  if (fitting.length === 1) return { ok: true, value: fitting[0] as number }
  const options = fitting.length > 1 ? fitting : possible
  const doubt = fitting.length > 1 ? 'can be read in two ways' : 'is not a usual time for this'
  return unreadable(
    `“${text.trim()}” ${doubt}. Do you mean ${options.map(spellTime).join(' or ')}?`,
    options.map(unmistakableTime),
  )
}

const PER = String.raw` ?(?:(?:\/|per|an?|p\/?) ?)?`
const PACE_ENDINGS: [RegExp, number | null][] = [
  [new RegExp(`${PER}(?:k|km|kilomet(?:er|re))s?(?: pace)?\\.?$`), 1000],
  [new RegExp(`${PER}(?:mi|miles?)(?: pace)?\\.?$`), METRES_PER_MILE],
  [/ ?pace$/, null],
]
const SPEED_ENDINGS: [RegExp, number][] = [
  [/km\/h|kmh|kph/, 1000],
  [/mph|mi\/h/, METRES_PER_MILE],
]

/** Whether the text says that it is a pace or a speed: "5:20/km", "8:30 per mile", "5:20 pace", "12 km/h". */
export function isPaceText(text: string): boolean {
  const tidy = tidyInput(text, 'a pace')
  if (!tidy.ok || !/\d/.test(tidy.value)) return false
  // "5k" and "10 miles" are distances.
  if (/^\d+ ?(k|km|mi|miles?)$/.test(tidy.value)) return false
  return [...PACE_ENDINGS, ...SPEED_ENDINGS].some(([ending]) => ending.test(tidy.value))
}

/** "5.20 min" before a slash is a clock reading, so the unit is dropped and the range decides. */
function minutesAndSeconds(text: string, range: SecondsRange, example: string): Parsed<number> {
  const parsed = parseTime(text.replace(/^([\d:;., ]+?) ?(mins?|minutes?)$/, '$1'), range)
  if (parsed.ok || parsed.options.length === 0) return parsed
  return unreadable(`That is not a pace in minutes and seconds, such as ${example}.`)
}

/** Seconds per km, not rounded. Without a unit of its own the pace is in the athlete's. */
export function parsePace(text: string, units: Units): Parsed<number> {
  const tidy = tidyInput(text, 'a pace')
  if (!tidy.ok) return tidy
  const speedUnit = SPEED_ENDINGS.find(([ending]) => ending.test(tidy.value))
  if (speedUnit) {
    const speed = parseNumber(tidy.value, speedUnit[0])
    if (speed.ok && speed.value === 0) return unreadable('A speed must be more than zero.')
    return speed.ok ? { ok: true, value: 3_600_000 / (speed.value * speedUnit[1]) } : speed
  }
  const [ending = /$/, metres] = PACE_ENDINGS.find(([pattern]) => pattern.test(tidy.value)) ?? []
  const sec = minutesAndSeconds(tidy.value.replace(ending, ''), { least: 61, most: 3540 }, '5:20/km')
  return sec.ok ? { ok: true, value: (sec.value * 1000) / (metres ?? unitMetres(units)) } : sec
}

const SWIM_ENDING = / ?(?:\/|per) ?100 ?(?:(y|yds?|yards?)|(m|met(?:er|re)s))?$/

/** Whether the text says that it is a swimming pace: "1:50/100m". */
export function isSwimPaceText(text: string): boolean {
  const tidy = tidyInput(text, 'a pace')
  return tidy.ok && SWIM_ENDING.test(tidy.value)
}

/** Seconds per 100 m, not rounded, from "1:50", "1:50/100m" or "1:40 per 100 yd". */
export function parseSwimPace(text: string, pool: Pool): Parsed<number> {
  const tidy = tidyInput(text, 'a pace')
  if (!tidy.ok) return tidy
  const [, yards, metres] = SWIM_ENDING.exec(tidy.value) ?? []
  const sec = minutesAndSeconds(tidy.value.replace(SWIM_ENDING, ''), { least: 30, most: 600 }, '1:50')
  const isYards = yards !== undefined || (metres === undefined && pool === '25yd')
  return sec.ok ? { ok: true, value: isYards ? sec.value / METRES_PER_YARD : sec.value } : sec
}

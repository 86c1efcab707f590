import { isTriathlon, LONGEST_EFFORT_SEC } from '../records'
import type { Distance, Units } from '../records'
import {
  formatPace,
  formatTime,
  isPaceText,
  parsePace,
  parseTime,
  spellTime,
  unmistakableTime,
  unreadable,
} from '../units'
import type { SecondsRange, Unreadable } from '../units'
import { PLAUSIBLE_SECONDS, RUN_METRES } from './distances'
import { nearestRunDistance, riegel } from './riegel'

export interface ReadTime {
  ok: true
  /** The finish time in whole seconds. */
  sec: number
  /** How the text was read: "3 h 45 min", or "5:20/km, which makes 3 h 45 min 2 s". */
  reading: string
  isPace: boolean
  /** Between about the world best and a generous cut-off. An implausible time can still be saved. */
  isPlausible: boolean
}
export type TimeReading = ReadTime | Unreadable

const UNDER = /^\s*(?:sub|under|<)[\s-]*(?=\d)/i
const USUAL_PACES: SecondsRange = { least: 150, most: 900 }
/** A walker can be this many times slower than the cut-off. */
const SLOWEST_OFFERED = 1.5

function paceOffered(text: string, units: Units): string | null {
  const pace = /^\s*\d\d?[:.,]\d\d\s*$/.test(text) ? parsePace(text, units) : null
  const isUsual = pace?.ok && pace.value >= USUAL_PACES.least && pace.value <= USUAL_PACES.most
  return isUsual ? formatPace(pace.value, units) : null
}

/** Reads a time, or a pace where `metres` says what it is held for. "sub 4" is one second under four hours. */
export function readTime(
  typed: string,
  range: SecondsRange,
  metres: number | null,
  units: Units,
): TimeReading {
  const text = typed.replace(UNDER, '')
  const finish = (exactSec: number, pace: string | null): TimeReading => {
    const sec = Math.round(exactSec) - (text === typed ? 0 : 1)
    if (sec < 1) return unreadable('A time must be more than zero.')
    if (sec > LONGEST_EFFORT_SEC) return unreadable('That pace makes over 48 hours, which is the limit.')
    const reading = pace ? `${pace}, which makes ${spellTime(sec)}` : spellTime(sec)
    return {
      ok: true,
      sec,
      reading,
      isPace: pace !== null,
      isPlausible: sec >= range.least && sec <= range.most,
    }
  }
  if (isPaceText(text)) {
    if (metres === null)
      return unreadable('A triathlon has three paces, so enter a finish time, such as 5:30:00.')
    const pace = parsePace(text, units)
    return pace.ok ? finish((pace.value * metres) / 1000, formatPace(pace.value, units)) : pace
  }
  // Half the world best still has one reading, so a target of 60% of any forecast can be typed the short way.
  const time = parseTime(text, { least: range.least / 2, most: range.most })
  if (time.ok) return finish(time.value, null)
  const pace = metres !== null && time.options.length > 0 ? paceOffered(text, units) : null
  if (!pace) return time
  const slow = parseTime(text, { least: range.most, most: range.most * SLOWEST_OFFERED })
  const orSlow = slow.ok ? `, or ${spellTime(slow.value)}` : ''
  const options = slow.ok ? [pace, unmistakableTime(slow.value)] : [pace]
  return unreadable(
    `“${text.trim()}” is not a usual finish time. Do you mean a pace of ${pace}${orSlow}?`,
    options,
  )
}

/** A target for a race: "3:45" is hours for a marathon, and "22:30" minutes for a 5K. */
export function readRaceTime(text: string, distance: Distance, units: Units): TimeReading {
  return readTime(
    text,
    PLAUSIBLE_SECONDS[distance],
    isTriathlon(distance) ? null : RUN_METRES[distance],
    units,
  )
}

/** The plausible times for a run of any length, scaled from the nearest race distance. */
export function plausibleRunSeconds(metres: number): SecondsRange {
  const nearest = nearestRunDistance(metres)
  const scaled = (timeSec: number): number => riegel({ distanceM: RUN_METRES[nearest], timeSec }, metres)
  return { least: scaled(PLAUSIBLE_SECONDS[nearest].least), most: scaled(PLAUSIBLE_SECONDS[nearest].most) }
}

/** The time of a run of `metres` that the athlete has done. */
export function readResultTime(text: string, metres: number, units: Units): TimeReading {
  return readTime(text, plausibleRunSeconds(metres), metres, units)
}

/** A time to put in a field: the usual form, or with its units where `read` would take that for another time. */
export function writeTime(sec: number, read: (text: string) => TimeReading): string {
  const reading = read(formatTime(sec))
  return reading.ok && reading.sec === sec ? formatTime(sec) : unmistakableTime(sec)
}

/** A pace that makes a time this near the forecast may be what was meant. */
const NEAR_THE_FORECAST = 0.2

/** "5:20" is a fair marathon time, and a fair marathon pace. This gives the pace where it suits the athlete too. */
export function paceAlsoMeant(
  text: string,
  distance: Distance,
  units: Units,
  forecastSec: number,
): string | null {
  const pace = readRaceTime(text, distance, units).ok ? paceOffered(text, units) : null
  const reading = pace ? readRaceTime(pace, distance, units) : null
  return reading?.ok && Math.abs(reading.sec / forecastSec - 1) <= NEAR_THE_FORECAST ? pace : null
}

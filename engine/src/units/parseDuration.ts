import { formatTime } from './format'
import { tidyInput, unreadable } from './parseNumber'
import type { Parsed } from './parseNumber'

/** What a typed duration can mean, in seconds. It is explicit when its own form leaves no doubt of the units. */
export interface Readings {
  seconds: number[]
  isExplicit: boolean
}

const UNIT_SECONDS: [RegExp, number][] = [
  [/^(h|hrs?|hours?|std)$/, 3600],
  [/^(m|mn|mins?|minutes?|')$/, 60],
  [/^(s|secs?|seconds?|")$/, 1],
]

const explicit = (...seconds: number[]): Parsed<Readings> => ({
  ok: true,
  value: { seconds, isExplicit: true },
})
const open = (...seconds: number[]): Parsed<Readings> => ({ ok: true, value: { seconds, isExplicit: false } })
const overFiftyNine = (part: string | number): string =>
  `Minutes and seconds go up to 59, so ${part} can't be right.`

/** Sixtieths: [3, 45] in hours is 3:45:00, and in minutes 3:45. */
function inUnit(parts: number[], unitSec: number): number {
  return parts.reduce((sum, part, place) => sum + (part * unitSec) / 60 ** place, 0)
}

function readBareNumber(digits: string, unitSec: number | undefined): Parsed<Readings> {
  const value = Number(digits)
  if (unitSec) return explicit(value * unitSec)
  const clock = [Math.floor(value / 100), value % 100]
  // A numeric keypad has no colon, so 345 may be 3:45.
  const isClock = /^\d{3,4}$/.test(digits) && value % 100 < 60
  return open(value * 60, value * 3600, ...(isClock ? [inUnit(clock, 3600), inUnit(clock, 60)] : []))
}

function readDecimal(whole: string, fraction: string, unitSec: number | undefined): Parsed<Readings> {
  const decimal = Number(`${whole}.${fraction}`)
  const clock = [Number(whole), Number(fraction)]
  const isClock = fraction.length === 2 && Number(fraction) < 60 && unitSec !== 1
  if (unitSec)
    return isClock ? explicit(inUnit(clock, unitSec), decimal * unitSec) : explicit(decimal * unitSec)
  if (isClock) return open(inUnit(clock, 3600), inUnit(clock, 60))
  return fraction.length === 1 ? open(decimal * 3600, decimal * 60) : unreadable(overFiftyNine(fraction))
}

/** Digits and separators, with the unit of the first number if one follows: "3:45", "3.45.10", "22:30 min". */
function readClock(text: string, unitSec: number | undefined): Parsed<Readings> {
  if (/^\d+$/.test(text)) return readBareNumber(text, unitSec)
  const decimal = /^(\d*)[.,](\d+)$/.exec(text)
  if (decimal) return readDecimal(decimal[1] || '0', decimal[2] as string, unitSec)
  const [, clock = text, tenths] = /^(\d+:\d\d:\d\d(?=[.,])|\d+:\d\d(?=[.,]\d$))[.,](\d+)$/.exec(text) ?? []
  const groups = clock.split(/ ?[:;.,] ?| /)
  if (groups.length > 3 || groups.includes('')) return unreadable('Write a time as 3:45:00 or 22:30.')
  for (const group of groups.slice(1)) {
    if (Number(group) > 59) return unreadable(overFiftyNine(group))
    if (group.length !== 2) return unreadable('Minutes and seconds need two digits each, as in 3:05 or 3:50.')
  }
  const parts = groups.map(Number)
  const extra = Number(`0.${tenths ?? 0}`)
  if (parts.length === 2) {
    if (tenths || unitSec === 60) return explicit(inUnit(parts, 60) + extra)
    return unitSec === 3600 ? explicit(inUnit(parts, 3600)) : open(inUnit(parts, 3600), inUnit(parts, 60))
  }
  // A stopwatch writes hundredths after a point: 22:30.45.
  const stopwatch = /^(\d+):(\d\d)[.,](\d\d)$/.exec(clock)
  if (stopwatch) return open(inUnit(parts, 3600), inUnit(parts.slice(0, 2), 60) + Number(stopwatch[3]) / 100)
  return explicit(inUnit(parts, 3600) + extra)
}

/** Numbers with units, largest first. The last may leave its unit out: "1h30", "22'30", "3h45:10". */
function readUnits(parts: { digits: string; unitSec: number | undefined }[]): Parsed<Readings> {
  let total = 0
  let larger = Infinity
  for (const { digits, unitSec = larger / 60 } of parts) {
    const numbers = digits.includes(':') ? digits.split(':').map(Number) : [Number(digits.replace(',', '.'))]
    if (unitSec >= larger || unitSec < 1 || numbers.some(Number.isNaN)) {
      return unreadable('Write hours, then minutes, then seconds, as in 1h 47m 30s.')
    }
    const tooLarge = numbers.find((value) => larger < Infinity && value >= 60)
    if (tooLarge !== undefined) return unreadable(overFiftyNine(tooLarge))
    total += inUnit(numbers, unitSec)
    larger = unitSec
  }
  return explicit(total)
}

/** Every duration that the text can mean, whatever it is for. */
export function durationReadings(text: string): Parsed<Readings> {
  const tidy = tidyInput(text, 'a time')
  if (!tidy.ok) return tidy
  // A phone keyboard turns a second space into a full stop.
  const plain = tidy.value
    .replace(/(\d)\.$/, '$1')
    .replace(/([a-z]+|['"])[.,:]? ?(and )?/g, '$1 ')
    .trim()
  const found = [...plain.matchAll(/([.,]?\d[\d:;., ]*?) ?(?:([a-z]+|['"]) ?|$)/gy)]
  const parts = found.map(([, digits = '', word = '']) => ({
    digits,
    word,
    unitSec: UNIT_SECONDS.find(([name]) => name.test(word))?.[1],
  }))
  const [first] = parts
  if (
    !first ||
    found.map(([all]) => all).join('') !== plain ||
    parts.some((part) => part.word && !part.unitSec)
  ) {
    return unreadable(`“${text.trim()}” is not a time. Use digits, such as 3:45:00, 22:30 or 1h30.`)
  }
  return parts.length === 1 ? readClock(first.digits, first.unitSec) : readUnits(parts)
}

/** A time written so that it has one reading: "3:45:00" or "22m 30s". */
export function unmistakableTime(sec: number): string {
  if (sec >= 3600) return formatTime(sec)
  return sec % 60 === 0 ? `${sec / 60} min` : `${Math.floor(sec / 60)}m ${sec % 60}s`
}

/** "3 h 45 min" or "22 min 30 s": how a time was read, in words that leave no doubt. */
export function spellTime(sec: number): string {
  const parts = { h: Math.floor(sec / 3600), min: Math.floor(sec / 60) % 60, s: Math.round(sec % 60) }
  const named = Object.entries(parts).flatMap(([unit, amount]) => (amount > 0 ? `${amount} ${unit}` : []))
  return named.join(' ') || '0 s'
}

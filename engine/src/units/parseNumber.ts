import type { Units } from '../records'
import { METRES_PER_MILE, METRES_PER_YARD, unitMetres } from './format'

export interface Unreadable {
  ok: false
  /** Names the cause, for the athlete to read. */
  message: string
  /** Where the text could mean several things, each of them written so that it can't be misread. */
  options: string[]
}
export type Parsed<Value> = { ok: true; value: Value } | Unreadable

const LONGEST_INPUT = 60

export function unreadable(message: string, options: string[] = []): Unreadable {
  return { ok: false, message, options }
}

/** Lower case, with a phone keyboard's full-width digits, curly quotes and long dashes made plain. */
export function tidyInput(text: string, what: string): Parsed<string> {
  if (text.trim().length > LONGEST_INPUT) return unreadable(`That is too long to be ${what}.`)
  const value = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
  if (value === '') return unreadable(`Enter ${what}.`)
  if (/^- ?[.,]?\d/.test(value)) return unreadable(`That is negative. Enter ${what} without the minus sign.`)
  return { ok: true, value }
}

/** "21,1" and "21.1" are decimals. "1,200" and "42.195" group thousands only where the caller expects that. */
function numberIn(text: string, expectsThousands: boolean): number | null {
  const grouped = /^([1-9]\d{0,2}([ ,.'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(text)
  const isDecimal = /^(\d+[.,]?\d*|[.,]\d+)$/.test(text)
  if (grouped && (expectsThousands || !isDecimal)) {
    return Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? 0}`)
  }
  return isDecimal ? Number(text.replace(',', '.')) : null
}

/** A number of zero or more. `unit` matches a word that may follow it, such as /w|watts/. */
export function parseNumber(text: string, unit?: RegExp): Parsed<number> {
  const tidy = tidyInput(text, 'a number')
  if (!tidy.ok) return tidy
  const bare = unit ? tidy.value.replace(new RegExp(` ?(?:${unit.source})\\.?$`), '') : tidy.value
  // No field here takes three decimals, so "1,200" and "1.200" are both twelve hundred.
  const value = numberIn(bare.replace(/^\+ ?/, ''), true)
  return value === null
    ? unreadable(`“${text.trim()}” is not a number. Use digits, such as 12.`)
    : { ok: true, value }
}

const NAMED_METRES: [RegExp, number][] = [
  [/^(half([ -]?marathon)?|hm)$/, 21_097.5],
  [/^(full[ -]?)?marathon$/, 42_195],
  [/^(a )?mile$/, METRES_PER_MILE],
  [/^parkrun$/, 5000],
]

const UNIT_METRES: [RegExp, number][] = [
  [/^(k|kms?|kilomet(er|re)s?)$/, 1000],
  [/^(mi|miles?)$/, METRES_PER_MILE],
  [/^(m|met(er|re)s?)$/, 1],
  [/^(y|yds?|yards?)$/, METRES_PER_YARD],
]

/** Metres from "10", "21,1 km", "13.1mi", "5K", "1,500 m" or "half". A bare number is in the athlete's unit. */
export function parseDistance(text: string, units: Units): Parsed<number> {
  const tidy = tidyInput(text, 'a distance')
  if (!tidy.ok) return tidy
  const named = NAMED_METRES.find(([name]) => name.test(tidy.value))
  if (named) return { ok: true, value: named[1] }
  const [, digits = '', word = ''] = /^([\d .,']*?) ?([a-z]*)\.?$/.exec(tidy.value) ?? []
  const metresEach = word ? UNIT_METRES.find(([name]) => name.test(word))?.[1] : unitMetres(units)
  const amount = numberIn(digits, metresEach !== undefined && metresEach <= 1)
  if (amount === null || metresEach === undefined) {
    return unreadable(`“${text.trim()}” is not a distance. Try 10, 21.1 km or 13.1 mi.`)
  }
  if (amount === 0) return unreadable('The distance must be more than zero.')
  return { ok: true, value: Math.round(amount * metresEach * 10) / 10 }
}

/** Degrees Celsius. A bare number is in the athlete's units, and "28 C" or "82 °F" says its own. */
export function parseTemperature(text: string, units: Units): Parsed<number> {
  const [, minus, rest = ''] = /^\s*([-−–]?)\+?(.*)$/s.exec(text) ?? []
  const parsed = parseNumber(rest, /(?:[°o]|deg(?:rees?)?)? ?(?:c|f|celsius|fahrenheit)?/)
  if (!parsed.ok) return parsed
  const degrees = minus ? -parsed.value : parsed.value
  const plain = rest.normalize('NFKC')
  const isFahrenheit = /f/i.test(plain) || (units === 'imperial' && !/c/i.test(plain))
  return { ok: true, value: Math.round(10 * (isFahrenheit ? (degrees - 32) / 1.8 : degrees)) / 10 }
}

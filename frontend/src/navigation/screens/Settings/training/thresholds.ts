import { profileFieldsSchema } from '@coach/engine/records'
import type { Profile } from '@coach/engine/records'
import {
  formatPace,
  formatSwimPace,
  parseNumber,
  parsePace,
  parseSwimPace,
  unreadable,
} from '@coach/engine/units'
import type { Parsed } from '@coach/engine/units'

export const THRESHOLD_FIELDS = ['thresholdPaceSecPerKm', 'ftpW', 'cssSecPer100m'] as const
export type ThresholdField = (typeof THRESHOLD_FIELDS)[number]

interface Threshold {
  label: string
  hint: string
  keypad: 'time' | 'number'
  /** With its unit, and readable by `parse`. */
  format(value: number, profile: Profile): string
  parse(text: string, profile: Profile): Parsed<number>
}

export const THRESHOLDS: Record<ThresholdField, Threshold> = {
  thresholdPaceSecPerKm: {
    label: 'Run threshold pace',
    hint: 'The pace that you could hold for about an hour.',
    keypad: 'time',
    format: (value, { units }) => formatPace(value, units),
    parse: (text, { units }) => parsePace(text, units),
  },
  ftpW: {
    label: 'Bike threshold power (FTP)',
    hint: 'The watts that you could hold for about an hour.',
    keypad: 'number',
    format: (value) => `${value} W`,
    parse: (text) => parseNumber(text, /w|watts?/),
  },
  cssSecPer100m: {
    label: 'Swim threshold pace (CSS)',
    hint: 'The pace that you could hold for about 1,500 m.',
    keypad: 'time',
    format: (value, { pool }) => formatSwimPace(value, pool),
    parse: (text, { pool }) => parseSwimPace(text, pool),
  },
}

export function thresholdText(field: ThresholdField, profile: Profile): string {
  const value = profile[field]
  return value === null ? '' : THRESHOLDS[field].format(value, profile)
}

/** The stored value of what was typed. An empty field means that the threshold is unknown. */
export function readThreshold(field: ThresholdField, text: string, profile: Profile): Parsed<number | null> {
  if (text.trim() === '') return { ok: true, value: null }
  const { parse, format } = THRESHOLDS[field]
  const parsed = parse(text, profile)
  if (!parsed.ok) return parsed
  const value = Math.round(parsed.value)
  const schema = profileFieldsSchema.shape[field].unwrap()
  if (schema.safeParse(value).success) return { ok: true, value }
  const [least, most] = [schema.minValue, schema.maxValue].map((limit) => format(limit ?? 0, profile))
  return unreadable(`Enter a value from ${least} to ${most}.`)
}

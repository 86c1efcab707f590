import { profileFieldsSchema } from '@coach/engine/records'
import type { Profile } from '@coach/engine/records'
import {
  formatPace,
  formatSwimPace,
  formatWeight,
  parseNumber,
  parsePace,
  parseSwimPace,
  parseWeight,
  unreadable,
} from '@coach/engine/units'
import type { Parsed } from '@coach/engine/units'
import type { Display } from '@coach/engine/workout'
import { readHeartRate, readMinutes } from '@coach/engine/workout'

/** The profile's fields that are typed, not chosen. */
export type FigureName =
  'thresholdPaceSecPerKm' | 'ftpW' | 'cssSecPer100m' | 'weightKg' | 'thresholdHr' | 'maxHr' | 'longestRunMin'

interface Figure {
  label: string
  hint: string
  keypad: 'time' | 'number' | 'decimal'
  example: number
  /** With its unit, and readable by `parse`. */
  format(value: number, display: Display): string
  parse(text: string, display: Display): Parsed<number>
}

export const FIGURES: Record<FigureName, Figure> = {
  thresholdPaceSecPerKm: {
    label: 'Run threshold pace',
    hint: 'The pace that you could hold for about an hour.',
    keypad: 'time',
    example: 330,
    format: (value, { units }) => formatPace(value, units),
    parse: (text, { units }) => parsePace(text, units),
  },
  ftpW: {
    label: 'Bike threshold (FTP)',
    hint: 'The power that you could hold for about an hour.',
    keypad: 'number',
    example: 200,
    format: (value) => `${value} W`,
    parse: (text) => parseNumber(text, /w|watts?/),
  },
  cssSecPer100m: {
    label: 'Swim threshold (CSS)',
    hint: 'Your pace over a hard 1,000.',
    keypad: 'time',
    example: 115,
    format: (value, { pool }) => formatSwimPace(value, pool),
    parse: (text, { pool }) => parseSwimPace(text, pool),
  },
  thresholdHr: {
    label: 'Threshold heart rate',
    hint: 'Your average in the last 20 minutes of the 30-minute run test.',
    keypad: 'number',
    example: 165,
    format: (value) => `${value} bpm`,
    parse: (text) => readHeartRate(text, 'thresholdHr'),
  },
  maxHr: {
    label: 'Maximum heart rate',
    hint: 'The highest that you have measured. A formula from your age is too rough.',
    keypad: 'number',
    example: 185,
    format: (value) => `${value} bpm`,
    parse: (text) => readHeartRate(text, 'maxHr'),
  },
  longestRunMin: {
    label: 'Longest recent run',
    hint: 'Without walking, in the last month. Type 0 if you are new to running.',
    keypad: 'number',
    example: 45,
    format: (value) => `${value} min`,
    // A new runner's is 0, which no session's length can be.
    parse: (text) => (/^0+ ?(min\w*)?$/i.test(text.trim()) ? { ok: true, value: 0 } : readMinutes(text)),
  },
  weightKg: {
    label: 'Your weight',
    hint: 'For the bike forecast and race fuelling.',
    keypad: 'decimal',
    example: 68,
    format: (value, { units }) => formatWeight(value, units),
    parse: (text, { units }) => parseWeight(text, units),
  },
}

export function figureText(name: FigureName, profile: Profile): string {
  const value = profile[name]
  return typeof value === 'number' ? FIGURES[name].format(value, profile) : ''
}

/** The stored value of what was typed. An empty field means that the figure is unknown. */
export function readFigure(name: FigureName, text: string, display: Display): Parsed<number | null> {
  if (text.trim() === '') return { ok: true, value: null }
  const { parse, format } = FIGURES[name]
  const parsed = parse(text, display)
  if (!parsed.ok || name === 'thresholdHr' || name === 'maxHr') return parsed
  const schema = profileFieldsSchema.shape[name].unwrap()
  const checked = schema.safeParse(schema.isInt ? Math.round(parsed.value) : parsed.value)
  if (checked.success) return { ok: true, value: checked.data }
  if (!schema.isInt) return unreadable(checked.error.issues[0]?.message ?? '')
  // The schema's own message counts in seconds, which is not how the athlete typed it.
  const [least, most] = [schema.minValue, schema.maxValue].map((limit) => format(limit ?? 0, display))
  return unreadable(`Enter a value from ${least} to ${most}.`)
}

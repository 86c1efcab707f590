import type { Units } from '../records'
import { KG_PER_POUND } from './format'
import { parseNumber } from './parseNumber'
import type { Parsed } from './parseNumber'

const POUNDS = /lbs?|pounds?/
const KILOS = /kgs?|kilos?|kilograms?/

/** "72.5 kg" or "160 lb". */
export function formatWeight(kg: number, units: Units): string {
  return units === 'imperial' ? `${Math.round(kg / KG_PER_POUND)} lb` : `${Number(kg.toFixed(1))} kg`
}

/** Kilograms, to a tenth. A bare number is in the athlete's unit. */
export function parseWeight(text: string, units: Units): Parsed<number> {
  const typed = text.toLowerCase()
  const isPounds = POUNDS.test(typed) || (units === 'imperial' && !KILOS.test(typed))
  const parsed = parseNumber(text, isPounds ? POUNDS : KILOS)
  return parsed.ok
    ? { ok: true, value: Number((parsed.value * (isPounds ? KG_PER_POUND : 1)).toFixed(1)) }
    : parsed
}

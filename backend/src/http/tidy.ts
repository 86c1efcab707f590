import { z } from 'zod'

/** "5,000" could be five or five thousand, so it stays text and is refused. */
export const numberFromText = (value: unknown): unknown =>
  typeof value === 'string' && /^\s*-?\d+(\.\d+)?\s*$/.test(value) ? Number(value) : value

/** Other spellings of an instant: a space for the T, no seconds, or an offset without its colon or minutes. */
export function tidyInstant(value: unknown): unknown {
  if (typeof value !== 'string') return value
  const [, day, time, seconds = ':00', hours, minutes = '00'] =
    /^(\S{10})[t ](\d\d:\d\d)(:[\d.]+)? ?(?:z|([+-]\d\d):?(\d\d)?)$/i.exec(value.trim()) ?? []
  return day ? `${day}T${time}${seconds}${hours ? `${hours}:${minutes}` : 'Z'}` : value
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

function tidyFields({ shape }: z.ZodObject, fields: Record<string, unknown>): Record<string, unknown> {
  const tidied = { ...fields }
  for (const [name, value] of Object.entries(fields)) {
    if (!Object.hasOwn(shape, name)) continue
    const field = shape[name] as z.ZodType
    // Where null has a meaning of its own, such as clearing the target, it stays.
    if (value === null && !field.safeParse(null).success) delete tidied[name]
    else tidied[name] = tidy(field, value)
  }
  return tidied
}

/**
 * Gives a body the clean form of what its schema asks for, where that leaves no doubt: "Great" for great, "45" for
 * 45, null for a field left out. Anything else is left for the schema to refuse.
 */
export function tidy(schema: z.core.$ZodType, value: unknown): unknown {
  if (
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNonOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault
  )
    return tidy(schema.unwrap(), value)
  if (schema instanceof z.ZodNumber) return numberFromText(value)
  if (schema instanceof z.ZodEnum && typeof value === 'string') {
    const word = value.trim().toLowerCase()
    return schema.options.find((option) => String(option).toLowerCase() === word) ?? value
  }
  if (schema instanceof z.ZodISODate && typeof value === 'string') return value.trim()
  if (schema instanceof z.ZodISODateTime) return tidyInstant(value)
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.map((item) => tidy(schema.element, item))
  if (schema instanceof z.ZodObject && isObject(value)) return tidyFields(schema, value)
  if (schema instanceof z.ZodRecord && isObject(value)) {
    const given = Object.entries(value).filter(([, item]) => item !== null)
    const entries = given.map(([key, item]) => [tidy(schema.keyType, key), tidy(schema.valueType, item)])
    // Two spellings of one key could disagree.
    return new Set(entries.map(([key]) => key)).size === entries.length ? Object.fromEntries(entries) : value
  }
  return value
}

import { activitySportSchema, instantSchema } from '@coach/engine/records'
import { z } from 'zod'
import { numberFromText, tidyInstant } from '../http/tidy'
import { MOST_ACTIVITIES } from './limits'
import { sportNamed } from './sports'
import { EARLIEST_START_MS } from './summary'
import { HEART_RATES } from './tracks/track'

const LONGEST_SEC = 30 * 86_400
const FURTHEST_M = 10_000_000

function amount(error: string, least: number, most: number) {
  return z.number({ error }).min(least, { error }).max(most, { error }).transform(Math.round)
}

/** Devices and platforms send 0 or nothing for what they didn't measure. */
function optionalAmount(error: string, least: number, most: number) {
  const toValue = (value: unknown): unknown =>
    value === '' || numberFromText(value) === 0 ? null : numberFromText(value)
  return z.preprocess(toValue, amount(error, least, most).nullable()).default(null)
}

const NO_ID = 'Each activity needs an externalId of 1 to 200 characters.'
const NO_SPORT = `Each activity needs a sport, such as ${activitySportSchema.options.join(', ')}.`

const entrySchema = z.object({
  externalId: z.preprocess(
    (id) => (Number.isSafeInteger(id) ? String(id) : id),
    z.string({ error: NO_ID }).trim().min(1, NO_ID).max(200, NO_ID),
  ),
  sport: z
    .string({ error: NO_SPORT })
    .trim()
    .min(1, NO_SPORT)
    .transform((name) => sportNamed(name) ?? 'other'),
  start: z
    .preprocess(tidyInstant, instantSchema)
    .refine(
      (start) => Date.parse(start) >= EARLIEST_START_MS,
      'An activity cannot start before the year 2000.',
    ),
  durationSec: z.preprocess(
    numberFromText,
    amount('durationSec must be a number of seconds, from 1 second to 30 days.', 1, LONGEST_SEC),
  ),
  distanceM: optionalAmount('distanceM must be a number of metres, from 0 to 10,000 km.', 0, FURTHEST_M),
  avgHr: optionalAmount(
    `avgHr must be a number from ${HEART_RATES.lowest} to ${HEART_RATES.highest} beats a minute.`,
    HEART_RATES.lowest,
    HEART_RATES.highest,
  ),
})

export const NO_ACTIVITIES = 'Send a list named activities as JSON, or files as multipart form data.'

export const importBodySchema = z.object({
  activities: z
    .array(z.unknown(), { error: NO_ACTIVITIES })
    .max(MOST_ACTIVITIES, `One import can hold ${MOST_ACTIVITIES} activities at most.`)
    .pipe(z.array(entrySchema))
    .optional(),
})

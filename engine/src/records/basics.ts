import { z } from 'zod'

/** A whole number in a range, with one message that an athlete can act on. */
export function wholeNumber(what: string, min: number, max: number, unit = ''): z.ZodNumber {
  const error = `${what} must be a whole number from ${min} to ${max}${unit && ` ${unit}`}.`
  return z.number({ error }).int({ error }).min(min, { error }).max(max, { error })
}

export const durationMinSchema = wholeNumber('The duration', 1, 2880, 'minutes')
export const metresSchema = z
  .number({ error: 'The distance must be a number of metres.' })
  .positive('The distance must be more than zero.')

export const daySchema = z.iso
  .date({ error: 'A date must be a real day, written as YYYY-MM-DD.' })
  .refine((day) => day >= '1970-01-01' && day < '2200-01-01', 'A date must lie between 1970 and 2199.')
/** A calendar day in the athlete's timezone, as `YYYY-MM-DD`. Days compare as strings. */
export type Day = string

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'A time must be an ISO 8601 instant with Z or an offset, such as 2027-01-06T07:30:00Z.',
})
/** Stored as UTC to the millisecond (`toISOString`), so instants compare as strings. */
export type Instant = string

export const idSchema = z.string().min(1).max(100)

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const
export type Weekday = (typeof WEEKDAYS)[number]

export const SPORTS = ['swim', 'bike', 'run', 'strength', 'mobility'] as const
export const sportSchema = z.enum(SPORTS, { error: `Choose a sport: ${SPORTS.join(', ')}.` })
export type Sport = z.infer<typeof sportSchema>

/** In the order in which the planner gives them time and days. */
export const ENDURANCE_SPORTS = ['run', 'bike', 'swim'] as const
export type EnduranceSport = (typeof ENDURANCE_SPORTS)[number]

export function isEndurance(sport: string): sport is EnduranceSport {
  return sport === 'run' || sport === 'bike' || sport === 'swim'
}

export const RUN_DISTANCES = ['5k', '10k', 'half', 'marathon'] as const
export const TRI_DISTANCES = ['sprint', 'olympic', 'half_ironman', 'full_ironman'] as const
export const DISTANCES = [...RUN_DISTANCES, ...TRI_DISTANCES] as const
export const distanceSchema = z.enum(DISTANCES, { error: `Choose a distance: ${DISTANCES.join(', ')}.` })
export type Distance = z.infer<typeof distanceSchema>
export type RunDistance = (typeof RUN_DISTANCES)[number]
export type TriDistance = (typeof TRI_DISTANCES)[number]

export const DISTANCE_NAMES: Record<Distance, string> = {
  '5k': '5K',
  '10k': '10K',
  half: 'Half marathon',
  marathon: 'Marathon',
  sprint: 'Sprint triathlon',
  olympic: 'Olympic triathlon',
  half_ironman: 'Half-distance triathlon',
  full_ironman: 'Full-distance triathlon',
}

export function isTriathlon(distance: Distance): distance is TriDistance {
  return (TRI_DISTANCES as readonly string[]).includes(distance)
}

export const zoneSchema = z.literal([1, 2, 3, 4, 5], { error: 'The zone must be from 1 to 5.' })
export type Zone = z.infer<typeof zoneSchema>

export const EQUIPMENT_NAMES = {
  bike: 'Bike',
  trainer: 'Indoor trainer or gym bike',
  pool: 'Pool',
  open_water: 'Open water',
  pull_buoy: 'Pull buoy',
  kickboard: 'Kickboard',
  paddles: 'Hand paddles',
  fins: 'Fins',
  treadmill: 'Treadmill',
  weights: 'Weights',
  band: 'Resistance band',
  pull_up_bar: 'Pull-up bar',
  foam_roller: 'Foam roller',
} as const
export type Equipment = keyof typeof EQUIPMENT_NAMES
export const EQUIPMENT = Object.keys(EQUIPMENT_NAMES) as [Equipment, ...Equipment[]]
export const equipmentSchema = z.enum(EQUIPMENT)

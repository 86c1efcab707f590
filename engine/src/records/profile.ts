import { z } from 'zod'
import {
  daySchema,
  equipmentSchema,
  idSchema,
  instantSchema,
  sportSchema,
  WEEKDAYS,
  wholeNumber,
} from './basics'
import type { Equipment } from './basics'

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: instantSchema,
  disclaimerAcceptedAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
})
export type User = z.infer<typeof userSchema>

export const SHORTEST_TRAINING_DAY_MIN = 15

/** Minutes free on each weekday. A missing weekday has none. */
const availabilitySchema = z
  .partialRecord(z.enum(WEEKDAYS), wholeNumber("A day's training time", 0, 1440, 'minutes'))
  .refine(
    (days) => Object.values(days).some((minutes) => minutes >= SHORTEST_TRAINING_DAY_MIN),
    `Choose at least one available day with ${SHORTEST_TRAINING_DAY_MIN} minutes or more.`,
  )
export type Availability = z.infer<typeof availabilitySchema>

export function totalMinutes(availability: Availability): number {
  return WEEKDAYS.reduce((sum, day) => sum + (availability[day] ?? 0), 0)
}

const weekdaySchema = z.enum(WEEKDAYS, { error: `Choose a weekday: ${WEEKDAYS.join(', ')}.` })

const MOST_FIXED_SESSIONS = 10
/** The family of the templates that stand for them in the plan. */
export const FIXED_FAMILY = 'weekly'

/** A session that the athlete has every week, such as a club night. */
const fixedSessionSchema = z.object({
  weekday: weekdaySchema,
  sport: sportSchema,
  durationMin: wholeNumber("A weekly session's length", 10, 360, 'minutes'),
  isHard: z.boolean({ error: 'Say whether the weekly session is hard: true or false.' }),
  name: z
    .string({ error: 'A weekly session needs a name.' })
    .trim()
    .min(1, 'A weekly session needs a name.')
    .max(60, "A weekly session's name can have 60 characters at most."),
})
export type FixedSession = z.infer<typeof fixedSessionSchema>

export const PLAN_MODES = ['linear', 'block', 'polarized', 'pyramidal'] as const
export type PlanMode = (typeof PLAN_MODES)[number]

export const profileFieldsSchema = z.object({
  sport: z.enum(['run', 'tri'], { error: 'Choose running or triathlon.' }),
  weeklyHours: wholeNumber('Weekly hours', 3, 20),
  availability: availabilitySchema,
  /** An IANA name. The server checks that it exists. */
  timezone: z.string({ error: 'A timezone is needed, such as Europe/Paris.' }).trim().min(1).max(64),
  planMode: z.enum(PLAN_MODES, { error: `Choose a plan mode: ${PLAN_MODES.join(', ')}.` }),
  deloadEvery: wholeNumber('The deload rhythm', 3, 6, 'weeks'),
  cycleTracking: z.boolean(),
  lastPeriodStart: daySchema.nullable(),
  cycleLength: wholeNumber('Cycle length', 21, 40, 'days').nullable(),
  reducePremenstrual: z.boolean(),
  thresholdPaceSecPerKm: wholeNumber('Threshold pace', 150, 1200, 'seconds per km').nullable(),
  ftpW: wholeNumber('FTP', 40, 600, 'watts').nullable(),
  cssSecPer100m: wholeNumber('Swim threshold pace', 50, 360, 'seconds per 100 m').nullable(),
  /** For running, in beats a minute. Without it, heart-rate ranges come from `maxHr`. */
  thresholdHr: wholeNumber('Threshold heart rate', 100, 220, 'beats a minute').nullish(),
  maxHr: wholeNumber('Maximum heart rate', 120, 240, 'beats a minute').nullish(),
  /** A watch then follows heart rate in place of pace or power, in the steps that have such a range. */
  prefersHeartRate: z.boolean().optional(),
  /** For display and input only: every stored figure is metric. */
  units: z.enum(['metric', 'imperial']),
  pool: z.enum(['25m', '50m', '25yd']),
  trainingMonths: wholeNumber('Months of training', 0, 1000).nullable(),
  longestRunMin: wholeNumber('Your longest recent run', 0, 600, 'minutes').nullable(),
  /** What the athlete trained in a week before the plan began. Null means about the weekly hours. */
  currentWeeklyMin: wholeNumber('Your present training', 0, 3000, 'minutes a week').nullable(),
  /** With no break. */
  longestSwimM: wholeNumber('Your longest unbroken swim', 0, 20_000, 'metres').nullable(),
  longRunDay: weekdaySchema.nullable(),
  longRideDay: weekdaySchema.nullable(),
  strength: z.boolean({ error: 'Strength is on or off: true or false.' }),
  fixedSessions: z
    .array(fixedSessionSchema)
    .max(MOST_FIXED_SESSIONS, `You can have ${MOST_FIXED_SESSIONS} weekly sessions at most.`),
  equipment: z.array(equipmentSchema).max(30),
  weightKg: z
    .number({ error: 'Weight must be a number.' })
    .refine((kg) => kg >= 30 && kg <= 250, 'Weight must be from 30 to 250 kg (66 to 551 lb).')
    .nullable(),
  bikeKind: z.enum(['road', 'clip_ons', 'triathlon']).nullable(),
})
export type ProfileFields = z.infer<typeof profileFieldsSchema>

export const profileSchema = profileFieldsSchema.extend({
  userId: idSchema,
  /** Ids of session families. */
  favourites: z.array(idSchema),
})
export type Profile = z.infer<typeof profileSchema>
export type Units = Profile['units']
export type Pool = Profile['pool']

export const PROFILE_DEFAULTS: Omit<ProfileFields, 'sport' | 'weeklyHours' | 'availability' | 'timezone'> = {
  planMode: 'pyramidal',
  deloadEvery: 4,
  cycleTracking: false,
  lastPeriodStart: null,
  cycleLength: null,
  reducePremenstrual: false,
  thresholdPaceSecPerKm: null,
  ftpW: null,
  cssSecPer100m: null,
  units: 'metric',
  pool: '25m',
  trainingMonths: null,
  longestRunMin: null,
  currentWeeklyMin: null,
  longestSwimM: null,
  longRunDay: null,
  longRideDay: null,
  strength: true,
  fixedSessions: [],
  equipment: [],
  weightKg: null,
  bikeKind: null,
}

/** What the plan may use. A triathlete has a bike and a pool without saying so. */
export function equipmentOf(profile: Profile): Equipment[] {
  return profile.sport === 'tri' ? [...profile.equipment, 'bike', 'pool'] : profile.equipment
}

import type { Profile } from '../records'

/** What makes a session personal. A null threshold is unknown: steps then go by effort. */
export type Paces = Pick<Profile, 'thresholdPaceSecPerKm' | 'ftpW' | 'cssSecPer100m' | 'pool'>

export const THRESHOLD_FIELDS = { swim: 'cssSecPer100m', bike: 'ftpW', run: 'thresholdPaceSecPerKm' } as const

/** What timing assumes where a threshold is unknown: a 30:00 5K. Never shown as a target. */
export const DEFAULT_PACES = {
  thresholdPaceSecPerKm: 374,
  ftpW: 160,
  cssSecPer100m: 135,
  pool: '25m',
} as const satisfies Paces

/** The paces behind each template's `durationMin`: a 25:00 5K. */
export const MIDDLING_PACES = {
  thresholdPaceSecPerKm: 315,
  ftpW: 210,
  cssSecPer100m: 115,
  pool: '25m',
} as const satisfies Paces

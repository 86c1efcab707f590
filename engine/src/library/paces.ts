import type { Profile } from '../records'

/** What makes a session personal. A null threshold is unknown: steps then go by effort. */
export type Paces = Pick<Profile, 'thresholdPaceSecPerKm' | 'ftpW' | 'cssSecPer100m' | 'pool'>

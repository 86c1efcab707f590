import { Refusal } from '@coach/engine/records'
import type { ActivitySport, Instant } from '@coach/engine/records'

/** All that is kept of a recording. Positions never leave the reader. */
export interface Summary {
  sport: ActivitySport
  start: Instant
  durationSec: number
  distanceM: number | null
  avgHr: number | null
}

export const HEART_RATES = { lowest: 20, highest: 250 }
export const EARLIEST_START_MS = Date.UTC(2000, 0, 1)

export const CUT_OFF = 'This file is cut off or damaged. Export it again.'
export const ROUTE = 'This is a route with no recorded times, not an activity.'
export const COURSE = 'This is a course (a route to follow), not a recorded activity.'
export const WORKOUT = 'This is a planned workout, not a recorded activity.'

/** A file of another kind. An archive is expected to hold some, so there they are passed over. */
export class NotAnActivity extends Refusal {}

export interface Recording {
  sport: ActivitySport
  startMs: number | undefined
  durationSec: number | undefined
  distanceM: number | undefined
  avgHr: number | undefined
}

/** Devices write 0 for what they didn't measure. */
export function measured(value: number | undefined): number | undefined {
  return value !== undefined && Number.isFinite(value) && value > 0 ? value : undefined
}

export function heartRate(value: number | undefined): number | undefined {
  return value !== undefined && value >= HEART_RATES.lowest && value <= HEART_RATES.highest
    ? value
    : undefined
}

export class Mean {
  private sum = 0
  private weight = 0

  add(value: number | undefined, weight = 1): void {
    if (value === undefined) return
    this.sum += value * weight
    this.weight += weight
  }

  get value(): number | undefined {
    return this.weight > 0 ? this.sum / this.weight : undefined
  }
}

const rounded = (value: number | undefined): number | null =>
  value === undefined ? null : Math.round(value) || null

/** The recordings that lasted any time, in whole units. Refuses a file that has none. */
export function summarise(recordings: Recording[]): Summary[] {
  const timed = recordings.filter(({ durationSec }) => (measured(durationSec) ?? 0) >= 1)
  if (timed.length === 0)
    throw new Refusal('This file holds no recorded time, so there is no activity in it.')
  return timed.map(({ sport, startMs, durationSec = 0, distanceM, avgHr }) => {
    if (startMs === undefined || !(startMs >= EARLIEST_START_MS)) {
      throw new Refusal('This file has no real start time. The clock of the device was probably not set.')
    }
    return {
      sport,
      start: new Date(startMs).toISOString(),
      durationSec: Math.round(durationSec),
      distanceM: rounded(measured(distanceM)),
      avgHr: rounded(heartRate(avgHr)),
    }
  })
}

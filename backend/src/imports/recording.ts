import { Refusal } from '@coach/engine/records'
import type { ActivitySport, Lap } from '@coach/engine/records'
import type { Track } from './tracks/track'

export const CUT_OFF = 'This file is cut off or damaged. Export it again.'
export const COURSE = 'This is a course (a route to follow), not a recorded activity.'
export const WORKOUT = 'This is a planned workout, not a recorded activity.'

/** A file of another kind. An archive is expected to hold some, so there they are passed over. */
export class NotAnActivity extends Refusal {}

export interface RecordedLap extends Lap {
  /** A swimmer's drill, whose distance is typed and whose pace says nothing. */
  isDrill?: boolean
}

/** What a device worked out for itself. */
export interface Totals {
  startMs?: number
  /** Given only where the track is known to be able to go on past the totals. */
  endMs?: number
  sec?: number
  metres?: number
  hr?: number
  watts?: number
}

/** One activity or route as its file has it, in any format. */
export interface Recording {
  /** Undefined where the file does not tell. */
  sport: ActivitySport | undefined
  track: Track
  stated?: Totals
  laps?: RecordedLap[]
  utcOffsetMin?: number
  /** Set for a way that was planned and not done: why it is no activity. */
  refusal?: string
}

/** Devices write 0 for what they didn't measure. */
export function measured(value: number | undefined): number | undefined {
  return value !== undefined && Number.isFinite(value) && value > 0 ? value : undefined
}

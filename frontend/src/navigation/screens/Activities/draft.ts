import type { Activity, Correction, Payload } from '@coach/engine/records'
import type { Parsed } from '@coach/engine/units'
import { readDistance, readDuration, readHeartRate } from '@coach/engine/workout'
import type { Display } from '@coach/engine/workout'

/** What the athlete has changed in the activity form. An untouched figure is absent, so it can't drift by rounding. */
export interface Draft extends Pick<Correction, 'sport' | 'date' | 'rpe' | 'matchedSessionId' | 'isLeftOut'> {
  duration?: string
  distance?: string
  avgHr?: string
}

export type Errors = Partial<Record<keyof Draft, string>>

/** The changes that a draft stands for. Without an activity to correct, it needs a sport, a duration and an effort. */
export function readDraft(
  { duration, distance, avgHr, ...choices }: Draft,
  activity: Activity | undefined,
  display: Display,
): { changes: Correction; errors: Errors } {
  const errors: Errors = {}
  const valueOf = (field: keyof Draft, reading: Parsed<number>): number | undefined => {
    if (reading.ok) return reading.value
    errors[field] = reading.message
  }
  const sport = choices.sport ?? activity?.sport ?? 'other'
  const changes: Correction = choices
  if (duration !== undefined || !activity)
    changes.durationSec = valueOf(
      'duration',
      readDuration(duration ?? '', activity && activity.durationSec / 60),
    )
  if (distance !== undefined)
    changes.distanceM = distance.trim() ? valueOf('distance', readDistance(distance, sport, display)) : null
  if (avgHr !== undefined)
    changes.avgHr = avgHr.trim() ? valueOf('avgHr', readHeartRate(avgHr, 'avgHr')) : null
  if (!activity && !choices.sport) errors.sport = 'Choose a sport.'
  if (!activity && !choices.rpe) errors.rpe = 'Choose how hard it was, from 1 to 10.'
  return { changes, errors }
}

export function loggedFrom({
  sport,
  date,
  durationSec,
  rpe,
  distanceM,
  avgHr,
}: Correction): Payload<'activityLogged'> | null {
  if (!sport || !date || !durationSec || !rpe) return null
  return {
    sport,
    date,
    durationMin: Math.round(durationSec / 60),
    durationSec,
    rpe,
    distanceM,
    avgHr,
  }
}

/** Names an activity in a write, which the device then takes even for one older than it holds. */
export function onActivity({ id, sport, date }: Activity): Payload<'activityDeleted'> {
  return { activityId: id, seen: { sport, date } }
}

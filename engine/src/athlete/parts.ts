import { MINUTE_MS } from '../calendar'
import { activitiesOf } from '../records'
import type { Activity, AthleteState, PlannedSession } from '../records'

/** Long enough for a coffee stop, or for the wait between a warm-up and a club's start. */
const LONGEST_BREAK_MS = 30 * MINUTE_MS

type Timed = Pick<Activity, 'start' | 'durationSec' | 'detail'>

export function endMs({ start, durationSec, detail }: Timed): number {
  return Date.parse(start) + (detail?.elapsedSec ?? durationSec) * 1000
}

/**
 * Each way to read these activities as workouts: any one alone, or a chain of recordings in one sport with only short
 * breaks between them. They must come in order of start.
 */
export function possibleWorkouts(activities: Activity[]): Activity[][] {
  const chains: Activity[][] = []
  for (const activity of activities) {
    if (activity.source !== 'import') continue
    const chain = chains.findLast(([first]) => first?.sport === activity.sport)
    const last = chain?.at(-1)
    if (last && Date.parse(activity.start) - endMs(last) <= LONGEST_BREAK_MS) chain?.push(activity)
    else chains.push([activity])
  }
  return [...activities.map((activity) => [activity]), ...chains.filter((chain) => chain.length > 1)]
}

/** A workout's parts as one activity, on the day and in the sport of the first. */
export function wholeOf(parts: Activity[]): Activity {
  return parts.reduce((whole, part) => {
    const durationSec = whole.durationSec + part.durationSec
    const beats = whole.avgHr && part.avgHr && whole.avgHr * whole.durationSec + part.avgHr * part.durationSec
    return {
      ...whole,
      durationSec,
      distanceM: whole.distanceM && part.distanceM && whole.distanceM + part.distanceM,
      avgHr: beats && Math.round(beats / durationSec),
      rpe: Math.max(whole.rpe ?? 0, part.rpe ?? 0) || null,
      detail: undefined,
    }
  })
}

/** The time that a session took, over all of its parts. Undefined while it has no activity. */
export function secondsDone(state: AthleteState, session: PlannedSession): number | undefined {
  const parts = activitiesOf(state, session)
  return parts.length > 0 ? wholeOf(parts).durationSec : undefined
}

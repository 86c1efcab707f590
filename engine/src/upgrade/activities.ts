import type { Activity, AthleteState } from '../records'

/** Only Mark done gave an activity its effort, and the time of that tap was the stamp of its session. */
export function upgradeActivity(activity: Activity, stamps: AthleteState['stamps']): Activity {
  if (activity.rpe === null) return activity
  const enteredAt = stamps[`session:status:${activity.matchedSessionId}`] ?? activity.start
  return { isMatchChosen: true, ...(activity.source === 'manual' && { enteredAt }), ...activity }
}

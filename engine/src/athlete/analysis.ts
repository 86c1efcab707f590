// PENDING(adapt)
import type { Activity, Analysis, OnboardedState } from '../records'

/** What worked and what to change. The state already holds the activity and its matched session, done. */
export function analyse(_state: OnboardedState, activity: Activity): Analysis {
  return { activityId: activity.id, date: activity.date, text: '', worked: '', change: '' }
}

// PENDING(workout)
import type { OnboardedState, PlannedSession, Step } from '../records'

/** A session's steps with the athlete's own targets. A done session gives the steps frozen on completion. */
export function sessionSteps(_state: OnboardedState, session: PlannedSession): Step[] {
  return session.steps ?? []
}

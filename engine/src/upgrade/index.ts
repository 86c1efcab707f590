import { emptyState } from '../records'
import type { AthleteState, Goal, PlannedSession } from '../records'
import { upgradeStamps } from './stamps'

function upgradeSession(session: PlannedSession, stamps: AthleteState['stamps']): PlannedSession {
  return { ...(`session:date:${session.id}` in stamps && { wasMoved: true }), ...session }
}

export function upgradeGoal(goal: Goal): Goal {
  return goal
}

/**
 * Brings a state of format 1 to the present format, for the database's migration and the device's. The database passes
 * all of an athlete's history. It plans nothing and drops no record, and running it again changes nothing more.
 */
export function upgradeState(old: AthleteState): AthleteState {
  const stamps = upgradeStamps(old.stamps)
  return {
    ...emptyState(old.user),
    ...old,
    stamps,
    goal: old.goal && upgradeGoal(old.goal),
    sessions: old.sessions.map((session) => upgradeSession(session, stamps)),
  }
}

import { addDays } from '../calendar'
import { fingerprint } from '../records'
import type { Day, OnboardedState, PlannedSession } from '../records'
import { sessionSteps } from './sessionSteps'

export const FIT_TYPE = 'application/vnd.ant.fit'

/** Whether the file on the watch no longer matches a session that is still to do. */
export function needsResending(state: OnboardedState, session: PlannedSession): boolean {
  if (!session.pushedToWatch || session.status !== 'planned') return false
  return session.pushedSteps !== fingerprint(sessionSteps(state, session))
}

/** The sessions still to do in the seven days from `first`. The race has files of its own, from the race plan. */
export function sessionsForWatch(state: OnboardedState, first: Day, today: Day): PlannedSession[] {
  const last = addDays(first, 6)
  return state.sessions.filter(
    ({ date, status, isRace }) =>
      date >= first && date >= today && date <= last && status === 'planned' && !isRace,
  )
}

/** "2027-01-06-run-cruise-3.fit". Plain letters only, which every watch and HTTP header takes. */
export function workoutFileName({ date, templateId }: PlannedSession): string {
  return `${date}-${templateId.replace(/[^a-z\d]+/gi, '-')}.fit`
}

export function weekFileName(first: Day): string {
  return `workouts-${first}.zip`
}

export function raceFileName(leg?: string): string {
  return `race-plan${leg ? `-${leg}` : ''}.fit`
}

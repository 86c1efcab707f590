import { addDays } from '../calendar'
import { someStep } from '../library'
import { fingerprint } from '../records'
import type { Day, OnboardedState, PlannedSession } from '../records'
import { sessionSteps } from './sessionSteps'

export const FIT_TYPE = 'application/vnd.ant.fit'
export const TRAINER_TYPE = 'application/xml'

/** Stands for all that a session's file holds but its day. */
export function watchMarkOf(state: OnboardedState, session: PlannedSession): string {
  const steps = sessionSteps(state, session)
  const followsPulse =
    state.profile.prefersHeartRate && someStep(steps, ({ heartRate }) => heartRate !== undefined)
  return fingerprint(followsPulse ? { steps, followsPulse } : steps)
}

/** Whether the file on the watch has other steps, or another day in its name, than a session that is still to do. */
export function needsResending(state: OnboardedState, session: PlannedSession): boolean {
  if (session.status !== 'planned') return false
  const sent = state.sentToWatch.find(({ sessionId }) => sessionId === session.id)
  if (!sent && !session.pushedToWatch) return false
  return (sent && sent.date !== session.date) || session.pushedSteps !== watchMarkOf(state, session)
}

export function isInWatchWeek(date: Day, first: Day, today: Day): boolean {
  return date >= first && date >= today && date <= addDays(first, 6)
}

/** The sessions still to do in the seven days from `first`. The race has files of its own, from the race plan. */
export function sessionsForWatch(state: OnboardedState, first: Day, today: Day): PlannedSession[] {
  return state.sessions.filter(
    ({ date, status, isRace }) => isInWatchWeek(date, first, today) && status === 'planned' && !isRace,
  )
}

/** The days of the files that were sent for those seven days, and whose sessions have since left them undone. */
export function withdrawnFromWatch(state: OnboardedState, first: Day, today: Day): Day[] {
  const isStillThere = (sessionId: string) =>
    state.sessions.some(
      ({ id, date, status }) =>
        id === sessionId &&
        (status === 'done' || (status === 'planned' && isInWatchWeek(date, first, today))),
    )
  return state.sentToWatch.flatMap(({ sessionId, date }) =>
    isInWatchWeek(date, first, today) && !isStillThere(sessionId) ? date : [],
  )
}

/** "2027-01-06-run-cruise-3.fit". Plain letters only, which every watch and HTTP header takes. */
export function workoutFileName(
  { date, templateId, name, prescribed }: PlannedSession,
  extension = 'fit',
): string {
  const words = (prescribed.own?.id === templateId ? name : templateId).toLowerCase().match(/[a-z\d]+/g) ?? [
    'session',
  ]
  return `${date}-${words.join('-').slice(0, 60)}.${extension}`
}

export function weekFileName(first: Day): string {
  return `workouts-${first}.zip`
}

export function raceFileName(leg?: string): string {
  return `race-plan${leg ? `-${leg}` : ''}.fit`
}

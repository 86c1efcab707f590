import type { Day, OnboardedState, PlannedSession } from '@coach/engine/records'
import {
  FIT_TYPE,
  raceFileName,
  sessionsForWatch,
  weekFileName,
  workoutFileName,
} from '@coach/engine/workout'
import {
  fetchRaceWorkout,
  fetchSessionWorkout,
  fetchWeekWorkouts,
  pushSession,
  pushWeek,
} from '../services/watch'

export type WatchSubject =
  { session: PlannedSession } | { weekFrom: Day } | { racePlan: true; leg?: 'swim' | 'bike' | 'run' }

/** One file on its way to the watch. */
export interface WatchFile {
  title: string
  fileName: string
  mimeType: string
  /** The sessions inside it. The race plan has none. */
  sessions: PlannedSession[] | null
  fetch: () => Promise<Uint8Array>
  markSent?: () => Promise<void>
}

export function watchFileOf(subject: WatchSubject, state: OnboardedState, today: Day): WatchFile {
  if ('session' in subject) {
    const { session } = subject
    return {
      title: 'Send to watch',
      fileName: workoutFileName(session),
      mimeType: FIT_TYPE,
      sessions: [session],
      fetch: () => fetchSessionWorkout(session.id),
      markSent: () => pushSession(session.id),
    }
  }
  if ('weekFrom' in subject) {
    const { weekFrom } = subject
    return {
      title: 'Send week to watch',
      fileName: weekFileName(weekFrom),
      mimeType: 'application/zip',
      sessions: sessionsForWatch(state, weekFrom, today),
      fetch: () => fetchWeekWorkouts(weekFrom),
      markSent: () => pushWeek(weekFrom),
    }
  }
  const { leg } = subject
  return {
    title: leg ? `Send ${leg} to watch` : 'Send to watch',
    fileName: raceFileName(leg),
    mimeType: FIT_TYPE,
    sessions: null,
    fetch: () => fetchRaceWorkout(leg),
  }
}

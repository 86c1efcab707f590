import type { Day, OnboardedState, PlannedSession } from '@coach/engine/records'
import {
  FIT_TYPE,
  raceFileName,
  sessionsForWatch,
  TRAINER_TYPE,
  weekFileName,
  withdrawnFromWatch,
  workoutFileName,
} from '@coach/engine/workout'
import {
  fetchRaceWorkout,
  fetchSessionWorkout,
  fetchTrainerWorkout,
  fetchWeekWorkouts,
  pushSession,
  pushWeek,
} from '../services/watch'
import type { IconName } from './Icon'

export type WatchSubject =
  | { session: PlannedSession; forTrainer?: boolean }
  | { weekFrom: Day }
  | { racePlan: true; leg?: 'swim' | 'bike' | 'run' }

/** One file on its way to the watch or to a trainer's app. */
export interface WatchFile {
  title: string
  icon: IconName
  fileName: string
  mimeType: string
  /** What to do with it. */
  advice: string
  /** The sessions inside it, where sending them is recorded. */
  sessions: PlannedSession[] | null
  /** The days of files on the watch that the plan has dropped since. */
  withdrawn?: Day[]
  fetch: () => Promise<Uint8Array>
  markSent?: () => Promise<void>
}

const TO_WATCH = {
  icon: 'watch',
  mimeType: FIT_TYPE,
  advice: 'Copy it to Garmin/NewFiles on your watch over USB.',
} as const

export function watchFileOf(subject: WatchSubject, state: OnboardedState, today: Day): WatchFile {
  if ('session' in subject) {
    const { session } = subject
    if (subject.forTrainer) {
      return {
        title: 'Save for a trainer',
        icon: 'bike',
        fileName: workoutFileName(session, 'zwo'),
        mimeType: TRAINER_TYPE,
        advice:
          'Import it in your trainer’s app. For Zwift, copy it to your folder in Documents/Zwift/Workouts.',
        sessions: null,
        fetch: () => fetchTrainerWorkout(session.id),
      }
    }
    return {
      ...TO_WATCH,
      title: 'Send to watch',
      fileName: workoutFileName(session),
      sessions: [session],
      fetch: () => fetchSessionWorkout(session.id),
      markSent: () => pushSession(session.id),
    }
  }
  if ('weekFrom' in subject) {
    const { weekFrom } = subject
    return {
      title: 'Send week to watch',
      icon: 'watch',
      fileName: weekFileName(weekFrom),
      mimeType: 'application/zip',
      advice: 'Unzip it and copy the files to Garmin/NewFiles on your watch over USB.',
      sessions: sessionsForWatch(state, weekFrom, today),
      withdrawn: withdrawnFromWatch(state, weekFrom, today),
      fetch: () => fetchWeekWorkouts(weekFrom),
      markSent: () => pushWeek(weekFrom),
    }
  }
  const { leg } = subject
  return {
    ...TO_WATCH,
    title: leg ? `Send ${leg} to watch` : 'Send to watch',
    fileName: raceFileName(leg),
    sessions: null,
    fetch: () => fetchRaceWorkout(leg),
  }
}

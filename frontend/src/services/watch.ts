import type { Day } from '@coach/engine/records'
import { api, download } from './client'

const sessionPath = (id: string) => `/sessions/${encodeURIComponent(id)}`

export function fetchSessionWorkout(sessionId: string): Promise<Uint8Array> {
  return download(`${sessionPath(sessionId)}/workout.fit`)
}

export function fetchTrainerWorkout(sessionId: string): Promise<Uint8Array> {
  return download(`${sessionPath(sessionId)}/workout.zwo`)
}

export function fetchWeekWorkouts(from: Day): Promise<Uint8Array> {
  return download('/weeks/workouts.zip', { params: { from } })
}

export function fetchRaceWorkout(leg?: string): Promise<Uint8Array> {
  return download('/race-plan/workout.fit', { params: { leg } })
}

export async function pushSession(sessionId: string): Promise<void> {
  await api.post(`${sessionPath(sessionId)}/push`, {})
}

export async function pushWeek(from: Day): Promise<void> {
  await api.post('/weeks/push', { from })
}

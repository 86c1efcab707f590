import type { Day } from '@coach/engine/records'
import { isAxiosError } from 'axios'
import { api } from './client'

async function download(path: string, params?: object): Promise<Uint8Array> {
  try {
    return new Uint8Array((await api.get<ArrayBuffer>(path, { params, responseType: 'arraybuffer' })).data)
  } catch (error) {
    // A refusal arrives as bytes too, and its message is for the athlete.
    const response = isAxiosError(error) ? error.response : undefined
    if (response && String(response.headers['content-type']).includes('json')) {
      response.data = JSON.parse(new TextDecoder().decode(response.data))
    }
    throw error
  }
}

const sessionPath = (id: string) => `/sessions/${encodeURIComponent(id)}`

export function fetchSessionWorkout(sessionId: string): Promise<Uint8Array> {
  return download(`${sessionPath(sessionId)}/workout.fit`)
}

export function fetchWeekWorkouts(from: Day): Promise<Uint8Array> {
  return download('/weeks/workouts.zip', { from })
}

export function fetchRaceWorkout(leg?: string): Promise<Uint8Array> {
  return download('/race-plan/workout.fit', { leg })
}

export async function pushSession(sessionId: string): Promise<void> {
  await api.post(`${sessionPath(sessionId)}/push`, {})
}

export async function pushWeek(from: Day): Promise<void> {
  await api.post('/weeks/push', { from })
}

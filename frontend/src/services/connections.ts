import { API_URL } from '../platform/apiUrl'
import { newId } from '../platform/newId'
import { api } from './client'
import { failureOf, isTemporary } from './failure'

export const IMPORT_ADDRESS = `${API_URL.replace(/\/$/, '')}/imports`

/** The ids of requests that got no answer. Repeated under its id, one gives a key for the connection it made. */
const unanswered = new Map<string, string>()

/** Gives the new key. The server keeps only its hash, so it can't be asked for again. */
export async function createConnection(name: string, days: number): Promise<string> {
  const body = { name: name.trim(), days }
  const request = JSON.stringify(body)
  const id = unanswered.get(request) ?? newId()
  unanswered.delete(request)
  try {
    return (await api.post<{ key: string }>('/connections', body, { headers: { 'Idempotency-Key': id } }))
      .data.key
  } catch (error) {
    if (isTemporary(failureOf(error))) unanswered.set(request, id)
    throw error
  }
}

export async function revokeConnection(id: string): Promise<void> {
  unanswered.clear()
  await api.delete(`/connections/${encodeURIComponent(id)}`)
}

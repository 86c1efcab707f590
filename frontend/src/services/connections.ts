import { API_URL } from '../platform/apiUrl'
import { api } from './client'

export const IMPORT_ADDRESS = `${API_URL.replace(/\/$/, '')}/imports`

/** Gives the new key. The server keeps only its hash, so it can't be asked for again. */
export async function createConnection(name: string, days: number): Promise<string> {
  return (await api.post<{ key: string }>('/connections', { name, days })).data.key
}

export async function revokeConnection(id: string): Promise<void> {
  await api.delete(`/connections/${encodeURIComponent(id)}`)
}

import { api, download } from './client'

export async function changePassword(currentPassword: string, newPassword: string): Promise<void> {
  await api.post('/account/password', { currentPassword, newPassword })
}

const EXPORT_TIMEOUT_MS = 60_000

/** Every record that the server holds of the athlete, as a JSON file. Years of them take a while. */
export function fetchExport(): Promise<Uint8Array> {
  return download('/account/export', { timeout: EXPORT_TIMEOUT_MS })
}

export async function deleteAccount(): Promise<void> {
  await api.delete('/account')
}

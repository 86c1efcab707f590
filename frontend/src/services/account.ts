import { api } from './client'

export async function changePassword(currentPassword: string, newPassword: string): Promise<void> {
  await api.post('/account/password', { currentPassword, newPassword })
}

const EXPORT_TIMEOUT_MS = 60_000

/** Every record that the server holds of the athlete, as a JSON file. Years of them take a while. */
export async function fetchExport(): Promise<Uint8Array> {
  const options = { responseType: 'arraybuffer', timeout: EXPORT_TIMEOUT_MS } as const
  return new Uint8Array((await api.get<ArrayBuffer>('/account/export', options)).data)
}

export async function deleteAccount(): Promise<void> {
  await api.delete('/account')
}

import type { AxiosRequestConfig } from 'axios'
import type { PickedFile } from '../platform/pickFiles'
import { api } from './client'

/** A platform's whole export can take minutes to send and read. */
const UPLOAD_TIMEOUT_MS = 300_000

export async function upload<Answer>(
  { name, uri, file }: PickedFile,
  request: AxiosRequestConfig,
): Promise<Answer> {
  const data = new FormData()
  // React Native's FormData streams a file from its address.
  data.append('file', file ?? ({ uri, name, type: 'application/octet-stream' } as unknown as Blob), name)
  const headers = { 'Content-Type': 'multipart/form-data' }
  return (await api.request<Answer>({ ...request, data, headers, timeout: UPLOAD_TIMEOUT_MS })).data
}

import type { Activity, Analysis, Day } from '@coach/engine/records'
import { api } from './client'

/** A picked file: a `File` in a browser, and an address on a phone. */
export interface PickedFile {
  name: string
  uri: string
  size?: number
  file?: Blob
}

export interface FileResult {
  imported: number
  duplicates: number
  problems: string[]
}

export interface ActivityPage {
  activities: Activity[]
  analyses: Analysis[]
  next: Day | null
}

/** A platform's whole export can take minutes to send and read. */
const UPLOAD_TIMEOUT_MS = 300_000

/** Sent only while `account` is still signed in. `onProgress` gets the share of the file that has been sent. */
export async function uploadFile(
  { name, uri, file }: PickedFile,
  account: string,
  onProgress: (share: number) => void,
): Promise<FileResult> {
  const form = new FormData()
  // React Native's FormData streams a file from its address.
  form.append('file', file ?? ({ uri, name, type: 'application/octet-stream' } as unknown as Blob), name)
  const { data } = await api.post<{ files: [FileResult] }>('/imports', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    account,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  })
  return data.files[0]
}

export async function fetchActivities(before: Day): Promise<ActivityPage> {
  return (await api.get<ActivityPage>('/activities', { params: { before } })).data
}

/** For an activity from before the six weeks that the device holds, which a queued write can't reach. */
export async function deleteOlderActivity(id: string): Promise<void> {
  await api.delete(`/activities/${encodeURIComponent(id)}`)
}

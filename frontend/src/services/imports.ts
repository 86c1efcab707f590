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

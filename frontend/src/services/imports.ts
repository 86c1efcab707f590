import type { PickedFile } from '../platform/pickFiles'
import { upload } from './upload'

export interface FileResult {
  imported: number
  duplicates: number
  problems: string[]
}

/** Sent only while `account` is still signed in. `onProgress` gets the share of the file that has been sent. */
export async function uploadFile(
  file: PickedFile,
  account: string,
  onProgress: (share: number) => void,
): Promise<FileResult> {
  const { files } = await upload<{ files: [FileResult] }>(file, {
    method: 'POST',
    url: '/imports',
    account,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  })
  return files[0]
}

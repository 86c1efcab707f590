import { getDocumentAsync } from 'expo-document-picker'

/** A picked file: a `File` in a browser, and an address on a phone. */
export interface PickedFile {
  name: string
  uri: string
  size?: number
  file?: Blob
}

/** None if the athlete cancels. Phones know no media type for FIT or TCX, so a filter would grey those files out. */
export async function pickFiles({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  return (await getDocumentAsync({ multiple, base64: false })).assets ?? []
}

import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { sharedFiles } from './cachedFiles'

/** Offers a file through the share sheet. The phone doesn't say whether the athlete then shared it. */
export async function saveFile(name: string, content: Uint8Array | string, mimeType: string): Promise<void> {
  const file = new File(sharedFiles(), name)
  file.create({ overwrite: true, intermediates: true })
  file.write(content)
  await shareAsync(file.uri, { mimeType, dialogTitle: name })
}

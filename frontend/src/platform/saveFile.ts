import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Offers a file through the share sheet. The phone doesn't say whether the athlete then shared it. */
export async function saveFile(name: string, content: Uint8Array | string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(content)
  await shareAsync(file.uri, { mimeType, dialogTitle: name })
}

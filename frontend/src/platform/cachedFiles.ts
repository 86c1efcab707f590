import { Directory, Paths } from 'expo-file-system'

/** Where a file waits while the share sheet hands it on. */
export const sharedFiles = (): Directory => new Directory(Paths.cache, 'Shared')

/** Removes the phone's copies of the files that the athlete shared or picked for import. */
export function removeCachedFiles(): void {
  for (const folder of [sharedFiles(), new Directory(Paths.cache, 'DocumentPicker')])
    if (folder.exists) folder.delete()
}

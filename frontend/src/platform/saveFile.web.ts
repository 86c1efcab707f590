/** Some browsers read the link's data only after the click has returned. */
const KEEP_MS = 60_000

/** Downloads a file. */
export async function saveFile(name: string, content: Uint8Array | string, mimeType: string): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }))
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS)
}

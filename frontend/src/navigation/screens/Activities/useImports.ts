import { getDocumentAsync } from 'expo-document-picker'
import { useState } from 'react'
import { failureOf } from '../../../services/client'
import { uploadFile } from '../../../services/imports'
import type { FileResult } from '../../../services/imports'
import { useAthlete, useRefresh } from '../../../store/hooks'

export interface FileImport {
  name: string
  /** The share that has been sent. */
  progress: number
  /** Null until the server has answered. */
  result: FileResult | null
}

interface Imports {
  files: FileImport[]
  isBusy: boolean
  pickFiles: () => Promise<void>
}

/** Sends the picked files one at a time, so that each has its own progress and a refusal stops no other. */
export function useImports(onImported: () => void): Imports {
  const { user } = useAthlete()
  const refresh = useRefresh()
  const [files, setFiles] = useState<FileImport[]>([])
  const [isBusy, setBusy] = useState(false)

  async function pickFiles() {
    // Phones know no media type for FIT or TCX, so a filter would grey those files out.
    const { assets } = await getDocumentAsync({ multiple: true, base64: false })
    if (!assets) return
    setBusy(true)
    setFiles(assets.map(({ name }) => ({ name, progress: 0, result: null })))
    // A "Mark done" that is still queued must land first, to be recognised as the same workout.
    await refresh()
    for (const [index, asset] of assets.entries()) {
      const update = (change: Partial<FileImport>) =>
        setFiles((all) => all.map((file, place) => (place === index ? { ...file, ...change } : file)))
      const result = await uploadFile(asset, user.id, (progress) => update({ progress })).catch(
        (error: unknown) => ({
          imported: 0,
          duplicates: 0,
          problems: [failureOf(error).message],
        }),
      )
      update({ result })
    }
    await refresh()
    setBusy(false)
    onImported()
  }

  return { files, isBusy, pickFiles }
}

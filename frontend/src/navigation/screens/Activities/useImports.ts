import { useEffect, useEffectEvent } from 'react'
import { newId } from '../../../platform/newId'
import { pickFiles } from '../../../platform/pickFiles'
import type { PickedFile } from '../../../platform/pickFiles'
import { failureOf } from '../../../services/client'
import { uploadFile } from '../../../services/imports'
import { useRuntime, useStoreSelector } from '../../../store/context'
import { useAthlete } from '../../../store/hooks'
import type { Runtime } from '../../../store/runtime'
import { batchEnded, batchStarted, fileAdvanced } from '../../../store/slices/imports'
import type { FileImport } from '../../../store/slices/imports'

export type { FileImport }

interface Imports {
  files: FileImport[]
  isBusy: boolean
  pickFiles: () => Promise<void>
}

/** Sends the files one at a time, so that each has its own progress and a refusal stops no other. */
async function sendBatch({ store, refresh }: Runtime, files: PickedFile[], userId: string): Promise<void> {
  const id = newId()
  store.dispatch(batchStarted({ id, names: files.map(({ name }) => name) }))
  // A "Mark done" that is still queued must land first, to be recognised as the same workout.
  await refresh()
  for (const [index, file] of files.entries()) {
    const update = (change: Partial<FileImport>) => store.dispatch(fileAdvanced({ id, index, change }))
    const result = await uploadFile(file, userId, (progress) => update({ progress })).catch(
      (error: unknown) => ({
        imported: 0,
        duplicates: 0,
        problems: [failureOf(error).message],
      }),
    )
    update({ result })
  }
  await refresh()
  store.dispatch(batchEnded(id))
}

export function useImports(onImported: () => void): Imports {
  const runtime = useRuntime()
  const { user } = useAthlete()
  const { files, runningId } = useStoreSelector((root) => root.imports)
  const onBatchEnded = useEffectEvent(onImported)
  useEffect(() => (runningId ? () => onBatchEnded() : undefined), [runningId])

  async function importFiles() {
    const picked = await pickFiles({ multiple: true })
    if (picked.length > 0) await sendBatch(runtime, picked, user.id)
  }

  return { files, isBusy: runningId !== null, pickFiles: importFiles }
}

import { createSlice } from '@reduxjs/toolkit'
import type { PayloadAction } from '@reduxjs/toolkit'
import type { FileResult } from '../../services/imports'
import { signedOut } from '../events'

export interface FileImport {
  name: string
  /** The share that has been sent. */
  progress: number
  /** Null until the server has answered. */
  result: FileResult | null
}

/** The latest batch of picked files. It is kept here because it goes on when its screen is closed. */
interface Batch {
  /** Null once it has ended. */
  runningId: string | null
  files: FileImport[]
}

const initialState: Batch = { runningId: null, files: [] }

export const imports = createSlice({
  name: 'imports',
  initialState,
  reducers: {
    batchStarted: (_, { payload }: PayloadAction<{ id: string; names: string[] }>) => ({
      runningId: payload.id,
      files: payload.names.map((name) => ({ name, progress: 0, result: null })),
    }),
    fileAdvanced(
      batch,
      { payload }: PayloadAction<{ id: string; index: number; change: Partial<FileImport> }>,
    ) {
      if (batch.runningId === payload.id) Object.assign(batch.files[payload.index] ?? {}, payload.change)
    },
    batchEnded(batch, { payload: id }: PayloadAction<string>) {
      if (batch.runningId === id) batch.runningId = null
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
})

export const { batchEnded, batchStarted, fileAdvanced } = imports.actions

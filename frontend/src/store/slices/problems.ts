import { createSlice } from '@reduxjs/toolkit'
import type { PayloadAction } from '@reduxjs/toolkit'
import { signedOut, writeRefused } from '../events'

/** Something that the athlete must hear about a change. It stays, across restarts, until dismissed. */
export interface Problem {
  id: string
  message: string
}

const UNSAVED: Problem = {
  id: 'unsaved',
  message:
    'This device could not store your latest change. Keep the app open until it has reached the server.',
}

const without = (list: Problem[], id: string): Problem[] =>
  list.some((problem) => problem.id === id) ? list.filter((problem) => problem.id !== id) : list

export const problems = createSlice({
  name: 'problems',
  initialState: [] as Problem[],
  reducers: {
    problemDismissed: (list, { payload }: PayloadAction<string>) => without(list, payload),
    storageFailed: (list) => [...without(list, UNSAVED.id), UNSAVED],
    storageRecovered: (list) => without(list, UNSAVED.id),
  },
  extraReducers: (builder) =>
    builder
      .addCase(writeRefused, (list, { payload }) => [...without(list, payload.id), payload])
      .addCase(signedOut, () => []),
})

export const { problemDismissed, storageFailed, storageRecovered } = problems.actions

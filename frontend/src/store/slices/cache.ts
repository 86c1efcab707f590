import type { AthleteState } from '@coach/engine/records'
import { createSlice } from '@reduxjs/toolkit'
import { signedIn, signedOut, stateReceived } from '../events'

/** The server's last word. Queued writes are never folded into it. */
export interface Cache {
  state: AthleteState | null
  etag: string | null
}

const initialState: Cache = { state: null, etag: null }

export const cache = createSlice({
  name: 'cache',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (old, { payload }) => {
        return payload.snapshot ?? (old.state?.user.id === payload.userId ? old : initialState)
      })
      .addCase(signedOut, () => initialState)
      .addCase(stateReceived, (old, { payload }) => payload.snapshot ?? old),
})

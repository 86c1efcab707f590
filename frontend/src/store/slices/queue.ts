import { createSlice } from '@reduxjs/toolkit'
import type { PayloadAction } from '@reduxjs/toolkit'
import type { QueuedWrite } from '../../services/writes'
import { signedIn, signedOut, stateReceived, writeRefused } from '../events'

interface Queue {
  /** Oldest first. An acknowledged write stays until a state that includes it has arrived. */
  writes: QueuedWrite[]
  acknowledgedIds: string[]
  /** Sending has failed or is slow, so it is worth telling the athlete that changes are waiting. */
  isDelayed: boolean
  isOffline: boolean
}

const initialState: Queue = { writes: [], acknowledgedIds: [], isDelayed: false, isOffline: false }

const byTime = (a: QueuedWrite, b: QueuedWrite): number => (a.at + a.id < b.at + b.id ? -1 : 1)

function drop(queue: Queue, ids: string[]): void {
  if (ids.length === 0) return
  queue.writes = queue.writes.filter(({ id }) => !ids.includes(id))
  queue.acknowledgedIds = queue.acknowledgedIds.filter((id) => !ids.includes(id))
}

export const queue = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    writesQueued(state, { payload }: PayloadAction<QueuedWrite[]>) {
      state.writes.push(...payload)
      state.writes.sort(byTime)
    },
    writeAcknowledged(state, { payload }: PayloadAction<string>) {
      state.acknowledgedIds.push(payload)
    },
    syncSlowed(state) {
      state.isDelayed = true
    },
    syncFailed(state, { payload }: PayloadAction<{ isOffline: boolean }>) {
      state.isDelayed = true
      state.isOffline = payload.isOffline
    },
    syncFinished(state) {
      state.isDelayed = false
      state.isOffline = false
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_, { payload }) => ({ ...initialState, writes: [...payload.writes].sort(byTime) }))
      .addCase(signedOut, () => initialState)
      .addCase(stateReceived, (state, { payload }) => drop(state, payload.includedIds))
      .addCase(writeRefused, (state, { payload }) => drop(state, [payload.id])),
})

export const { writesQueued, writeAcknowledged, syncSlowed, syncFailed, syncFinished } = queue.actions

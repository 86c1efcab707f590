import type { Day } from '@coach/engine/records'
import { createSlice } from '@reduxjs/toolkit'
import type { PayloadAction } from '@reduxjs/toolkit'
import { signedOut } from '../events'

interface View {
  nowMs: number
  deviceTimezone: string
  /** The day picked in the strip. The choice lapses when the day on which it was made is over. */
  selection: { day: Day; madeOn: Day } | null
}

const initialState: View = { nowMs: 0, deviceTimezone: 'UTC', selection: null }

export const view = createSlice({
  name: 'view',
  initialState,
  reducers: {
    clockRead(state, { payload }: PayloadAction<{ nowMs: number; deviceTimezone?: string }>) {
      Object.assign(state, payload)
    },
    daySelected(state, { payload }: PayloadAction<View['selection']>) {
      state.selection = payload
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => ({ ...state, selection: null })),
})

export const { clockRead, daySelected } = view.actions

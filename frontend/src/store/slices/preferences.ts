import { createSlice } from '@reduxjs/toolkit'
import type { PayloadAction } from '@reduxjs/toolkit'
import { signedOut } from '../events'

/** The hour of the athlete's day at which each reminder comes, or null for none. */
export interface ReminderHours {
  checkin: number | null
  session: number | null
}

/** What belongs to this device, not to the account. */
interface Preferences {
  /** Where the device last was. Only a change from it moves the profile, so two devices can't take turns. */
  lastTimezone: string | null
  reminders: ReminderHours
}

const initialState: Preferences = { lastTimezone: null, reminders: { checkin: null, session: null } }

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    timezoneSeen(state, { payload }: PayloadAction<string>) {
      state.lastTimezone = payload
    },
    remindersChanged(state, { payload }: PayloadAction<Partial<ReminderHours>>) {
      Object.assign(state.reminders, payload)
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => (payload.hasExpired ? state : initialState)),
})

export const { timezoneSeen, remindersChanged } = preferences.actions

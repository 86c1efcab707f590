import { createSlice } from '@reduxjs/toolkit'
import type { PayloadAction } from '@reduxjs/toolkit'
import { signedIn, signedOut, stateReceived } from '../events'

/** Onboarding as far as it got, kept on the device until the server has the profile. */
interface Draft {
  userId: string
  step: number
  answers: object
}

const initialState: { draft: Draft | null } = { draft: null }

export const setup = createSlice({
  name: 'setup',
  initialState,
  reducers: {
    setupEdited: (_, { payload }: PayloadAction<Draft>) => ({ draft: payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (old, { payload }) => (old.draft?.userId === payload.userId ? old : initialState))
      .addCase(signedOut, (old, { payload }) => (payload.hasExpired ? old : initialState))
      .addCase(stateReceived, (old, { payload }) => (payload.snapshot?.state.profile ? initialState : old)),
})

export const { setupEdited } = setup.actions

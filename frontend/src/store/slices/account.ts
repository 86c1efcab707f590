import { createSlice } from '@reduxjs/toolkit'
import { signedIn, signedOut } from '../events'
import type { Ending } from '../events'

interface Account extends Ending {
  /** False until the device's stored sign-in has been read. */
  isKnown: boolean
  userId: string | null
}

const initialState: Account = { isKnown: false, userId: null, hasExpired: false, isDeleted: false }

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_, { payload }) => ({ ...initialState, isKnown: true, userId: payload.userId }))
      .addCase(signedOut, (_, { payload }) => ({ isKnown: true, userId: null, ...payload })),
})

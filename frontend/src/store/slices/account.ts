import { createSlice } from '@reduxjs/toolkit'
import { signedIn, signedOut } from '../events'

interface Account {
  /** False until the device's stored sign-in has been read. */
  isKnown: boolean
  userId: string | null
  hasExpired: boolean
}

const initialState: Account = { isKnown: false, userId: null, hasExpired: false }

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_, { payload }) => ({ isKnown: true, userId: payload.userId, hasExpired: false }))
      .addCase(signedOut, (_, { payload }) => ({
        isKnown: true,
        userId: null,
        hasExpired: payload.hasExpired,
      })),
})

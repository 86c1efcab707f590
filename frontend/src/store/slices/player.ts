import type { Playback } from '@coach/engine/player'
import type { Sport, Step } from '@coach/engine/records'
import { createSlice } from '@reduxjs/toolkit'
import type { PayloadAction } from '@reduxjs/toolkit'
import { signedIn, signedOut } from '../events'

/** What is played: a session of the plan, or one from the library, which joins the plan when it is marked done. */
export interface Workout {
  sessionId: string | null
  templateId: string
  durationMin: number
  distanceM?: number
  name: string
  sport: Sport
  /** As they stood at the start, so that no change to the plan moves them under the athlete. */
  steps: Step[]
}

export interface Playing {
  userId: string
  workout: Workout
  playback: Playback
}

const initialState: { playing: Playing | null; isMuted: boolean } = { playing: null, isMuted: false }

export const player = createSlice({
  name: 'player',
  initialState,
  reducers: {
    playingChanged: (old, { payload }: PayloadAction<Playing | null>) => ({ ...old, playing: payload }),
    voiceToggled: (old) => ({ ...old, isMuted: !old.isMuted }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (old, { payload }) =>
        old.playing && old.playing.userId !== payload.userId ? initialState : old,
      )
      .addCase(signedOut, (old, { payload }) => (payload.hasExpired ? old : initialState)),
})

export const { playingChanged, voiceToggled } = player.actions

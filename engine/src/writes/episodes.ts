// PENDING(adapt)
import type { Handler } from './context'

export const episodeStarted: Handler<'episodeStarted'> = (state) => state

export const episodeEnded: Handler<'episodeEnded'> = (state) => state

export const episodeCleared: Handler<'episodeCleared'> = (state) => state

export const episodeRemoved: Handler<'episodeRemoved'> = (state) => state

// PENDING(lead)
import type { Handler } from './context'

export const sessionDone: Handler<'sessionDone'> = (state) => state

export const sessionSkipped: Handler<'sessionSkipped'> = (state) => state

export const sessionReopened: Handler<'sessionReopened'> = (state) => state

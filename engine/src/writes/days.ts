// PENDING(adapt)
import type { Handler } from './context'

export const checkedIn: Handler<'checkedIn'> = (state) => state

export const dayOffTaken: Handler<'dayOffTaken'> = (state) => state

export const dayOffUndone: Handler<'dayOffUndone'> = (state) => state

export const travelMarked: Handler<'travelMarked'> = (state) => state

export const travelUnmarked: Handler<'travelUnmarked'> = (state) => state

// PENDING(race)
import type { Handler } from './context'

export const resultAdded: Handler<'resultAdded'> = (state) => state

export const resultCorrected: Handler<'resultCorrected'> = (state) => state

export const resultRemoved: Handler<'resultRemoved'> = (state) => state

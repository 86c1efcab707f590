// PENDING(lead)
import type { Handler } from './context'

export const sessionAdded: Handler<'sessionAdded'> = (state) => state

export const sessionDeleted: Handler<'sessionDeleted'> = (state) => state

export const sessionMoved: Handler<'sessionMoved'> = (state) => state

export const sessionSwapped: Handler<'sessionSwapped'> = (state) => state

export const swapUndone: Handler<'swapUndone'> = (state) => state

export const sessionsPushed: Handler<'sessionsPushed'> = (state) => state

// PENDING(chat)
import type { Handler } from './context'

export const messagesPosted: Handler<'messagesPosted'> = (state) => state

export const proposalApplied: Handler<'proposalApplied'> = (state) => state

export const proposalDismissed: Handler<'proposalDismissed'> = (state) => state

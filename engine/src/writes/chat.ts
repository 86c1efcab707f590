import { putRecords, Refusal } from '../records'
import type { AthleteState, ChatMessage, ProposedChange } from '../records'
import { requireOnboarded } from './context'
import type { Handler } from './context'
import { carryOut } from './heldWrites'
import { proposalProblem } from './proposals'

/** A thread is sorted by time, so each new message is placed after the last, whatever the clock says. */
export const messagesPosted: Handler<'messagesPosted'> = (state, { messages }) =>
  messages.reduce((current, message) => {
    const last = current.messages.at(-1)
    const isNew = !current.messages.some(({ id }) => id === message.id)
    const isOutOfOrder = isNew && last !== undefined && last.createdAt >= message.createdAt
    const createdAt = isOutOfOrder
      ? new Date(Date.parse(last.createdAt) + 1).toISOString()
      : message.createdAt
    return putRecords(current, 'messages', { ...message, createdAt })
  }, state)

function findProposal(state: AthleteState, messageId: string): [ChatMessage, ProposedChange] {
  const message = state.messages.find(({ id }) => id === messageId)
  if (!message) throw new Refusal('That proposal is no longer in your chat. Ask again.', 'missing')
  if (!message.proposedChange) throw new Refusal('That message proposes no change.', 'conflict')
  if (message.applied) throw new Refusal('That proposal has already been applied.', 'conflict')
  return [message, message.proposedChange]
}

export const proposalApplied: Handler<'proposalApplied'> = (unchecked, { messageId }, context) => {
  const state = requireOnboarded(unchecked)
  const [message, change] = findProposal(state, messageId)
  const problem = message.dismissed
    ? 'You dismissed that proposal. Ask again if you want it.'
    : proposalProblem(state, message, context)
  if (problem) throw new Refusal(problem, 'conflict')
  return putRecords(carryOut(state, change, context), 'messages', {
    ...message,
    applied: true,
    changeId: context.writeId,
  })
}

export const proposalDismissed: Handler<'proposalDismissed'> = (state, { messageId }) => {
  const [message] = findProposal(state, messageId)
  return message.dismissed ? state : putRecords(state, 'messages', { ...message, dismissed: true })
}

import { putRecords, Refusal } from '../records'
import type { AthleteState, ChatMessage, ProposedChange } from '../records'
import { requireOnboarded } from './context'
import type { Handler, WriteContext } from './context'
import { dayOffTaken, travelMarked } from './days'
import { episodeStarted } from './episodes'
import { proposalProblem } from './proposals'
import { resultAdded } from './results'
import { sessionMoved, sessionSwapped } from './sessions'
import { targetChanged } from './target'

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

function carryOut(state: AthleteState, change: ProposedChange, context: WriteContext): AthleteState {
  switch (change.type) {
    case 'targetTime':
      return targetChanged(state, { targetTimeSec: change.targetTimeSec, source: 'chat' }, context)
    case 'result':
      return resultAdded(state, change, context)
    case 'dayOff':
      return change.dates.reduce((current, date) => dayOffTaken(current, { date }, context), state)
    case 'travel':
      return change.dates.reduce((current, date) => travelMarked(current, { date }, context), state)
    case 'move':
      return sessionMoved(state, change, context)
    case 'swap':
      return sessionSwapped(state, change, context)
    case 'episode':
      return episodeStarted(state, change, context)
  }
}

export const proposalApplied: Handler<'proposalApplied'> = (unchecked, { messageId }, context) => {
  const state = requireOnboarded(unchecked)
  const [message, change] = findProposal(state, messageId)
  const problem = message.dismissed
    ? 'You dismissed that proposal. Ask again if you want it.'
    : proposalProblem(state, message, context.today)
  if (problem) throw new Refusal(problem, 'conflict')
  // Apply is checked against the plan as it stands, so no stamp in that plan may outrank it.
  const at = Object.values(state.stamps).reduce(
    (latest, stamp) => (stamp > latest ? stamp : latest),
    context.now,
  )
  const changed = carryOut(state, change, { ...context, at, day: context.today })
  return putRecords(changed, 'messages', { ...message, applied: true })
}

export const proposalDismissed: Handler<'proposalDismissed'> = (state, { messageId }) => {
  const [message] = findProposal(state, messageId)
  return message.dismissed ? state : putRecords(state, 'messages', { ...message, dismissed: true })
}

import { formatDay } from '../calendar'
import { fingerprint } from '../records'
import type { ChatMessage, Day, OnboardedState, ProposedChange } from '../records'
import { formatTime } from '../units'

/** The facts that a proposal was worked out from. If they change, its card no longer tells the truth. */
export function proposalBasis(state: OnboardedState, change: ProposedChange): string | null {
  if (change.type === 'targetTime') return fingerprint([state.goal.id, state.goal.targetTimeSec])
  if (change.type !== 'move' && change.type !== 'swap') return null
  const session = state.sessions.find(({ id }) => id === change.sessionId)
  return fingerprint([
    session?.date,
    session?.status,
    session?.templateId,
    session?.durationMin,
    session?.reduction?.cause,
  ])
}

function firstDayOf(state: OnboardedState, change: ProposedChange): Day | undefined {
  if (change.type === 'dayOff' || change.type === 'travel') return change.dates[0]
  if (change.type === 'swap') return state.sessions.find(({ id }) => id === change.sessionId)?.date
  return change.type === 'move' ? change.date : undefined
}

function isReplaced(state: OnboardedState, message: ChatMessage, change: ProposedChange): boolean {
  const subject = (each: ProposedChange | null): string | null =>
    each && ('sessionId' in each ? each.type + each.sessionId : each.type === 'targetTime' ? each.type : null)
  return state.messages.some(
    (other) =>
      other.createdAt > message.createdAt &&
      subject(change) !== null &&
      subject(other.proposedChange) === subject(change),
  )
}

/** Why a card that is still open can no longer be applied, or null if it can. */
export function proposalProblem(state: OnboardedState, message: ChatMessage, today: Day): string | null {
  const change = message.proposedChange
  if (!change) return 'That message proposes no change.'
  if (isReplaced(state, message, change)) return 'A newer proposal has replaced this one.'
  const firstDay = firstDayOf(state, change)
  if (firstDay !== undefined && firstDay < today)
    return `${formatDay(firstDay)} has passed, so ask again for the day you mean.`
  if (change.type === 'result') {
    const isKnown = state.efforts.some(
      ({ distanceM, timeSec, date }) =>
        distanceM === change.distanceM && timeSec === change.timeSec && date === change.date,
    )
    return isKnown ? 'That result is already on your list.' : null
  }
  if (change.type === 'episode') {
    const isOver = state.episodes.some(({ end }) => end !== null && end > change.start)
    return isOver ? 'You have ended a pause since then. Tell me again if you are still unwell.' : null
  }
  if (proposalBasis(state, change) === message.proposedAgainst) return null
  if (change.type !== 'targetTime') return 'That session has changed since this was proposed. Ask again.'
  const { targetTimeSec } = state.goal
  const now =
    targetTimeSec === null ? 'you have no target now' : `your target is now ${formatTime(targetTimeSec)}`
  return `Your goal has changed since this was proposed: ${now}. Ask again if you still want it.`
}

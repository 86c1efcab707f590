import { fingerprint, isSame, orRefusal, Refusal } from '../records'
import type { ChatMessage, Clock, OnboardedState, ProposedChange } from '../records'
import { formatTime } from '../units'
import { effectsOf } from './effects'
import { carryOut, writesOf } from './heldWrites'
import { atNewPaces } from './paces'
import { settle } from './settle'

/** The target, or each session, that a card names. A later card for the same takes its place. */
function subjectsOf(change: ProposedChange | null): string[] {
  return (change ? writesOf(change) : []).flatMap(({ type, payload }) =>
    'sessionId' in payload ? payload.sessionId : type === 'targetChanged' ? 'target' : [],
  )
}

function basisOf({ goal, sessions }: OnboardedState, change: ProposedChange): string | null {
  const facts = subjectsOf(change).flatMap((subject): unknown[] => {
    if (subject === 'target') return [goal.id, goal.targetTimeSec]
    const session = sessions.find(({ id }) => id === subject)
    return [
      session?.date,
      session?.status,
      session?.templateId,
      session?.durationMin,
      session?.reduction?.cause,
    ]
  })
  return facts.length > 0 ? fingerprint(facts) : null
}

export interface Trial extends Pick<ChatMessage, 'proposedAgainst'> {
  after: OnboardedState
  effects: string[]
}

/** What Apply would give, or why it would be refused. */
export function tryProposal(
  state: OnboardedState,
  change: ProposedChange,
  { now, today }: Clock,
): Trial | Refusal {
  return orRefusal(() => {
    const changed = carryOut(state, change, { now, today, writeId: 'trial', at: now, day: today })
    const after = settle(atNewPaces(state, changed, today), { now, today }) as OnboardedState
    return { after, effects: effectsOf(state, after), proposedAgainst: basisOf(state, change) }
  })
}

function changedSince({ goal: { targetTimeSec } }: OnboardedState, change: ProposedChange): string {
  if (!subjectsOf(change).includes('target'))
    return 'That session has changed since this was proposed. Ask again.'
  const now =
    targetTimeSec === null ? 'you have no target now' : `your target is now ${formatTime(targetTimeSec)}`
  return `Your goal has changed since this was proposed: ${now}. Ask again if you still want it.`
}

/** Why an open card can no longer be applied, or null if Apply would still do just what the card says. */
export function proposalProblem(state: OnboardedState, message: ChatMessage, clock: Clock): string | null {
  const change = message.proposedChange
  if (!change) return 'That message proposes no change.'
  const own = subjectsOf(change)
  const later = state.messages.filter(({ createdAt }) => createdAt > message.createdAt)
  if (later.some(({ proposedChange }) => subjectsOf(proposedChange).some((subject) => own.includes(subject))))
    return 'A newer proposal has replaced this one.'
  if (basisOf(state, change) !== message.proposedAgainst) return changedSince(state, change)
  const trial = tryProposal(state, change, clock)
  if (trial instanceof Refusal) return trial.message
  const isAsSaid = trial.effects.length > 0 && isSame(trial.effects, message.effects ?? trial.effects)
  return isAsSaid
    ? null
    : 'Your plan has changed since this was proposed, so it would no longer do what it says. Ask again.'
}

import { weekWarnings } from '@coach/engine/planning'
import { newMessage, putRecords, Refusal } from '@coach/engine/records'
import type { ChatMessage, Clock, Day, OnboardedState, ProposedChange } from '@coach/engine/records'
import { applyWrite, proposalBasis } from '@coach/engine/writes'
import type { Situation } from '../situation'

export type Reply = Pick<ChatMessage, 'text'> &
  Partial<Pick<ChatMessage, 'proposedChange' | 'chips' | 'discussedSec' | 'topic' | 'isFree'>> & {
    /** An open card that the athlete has just called off. */
    withdrawn?: ChatMessage
  }

export interface Scene {
  state: OnboardedState
  clock: Clock
  situation: Situation
}

export function sentences(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' ')
}

/** The state that Apply would give, or why it would be refused. */
export function tryOut({ state, clock }: Scene, proposedChange: ProposedChange): OnboardedState | Refusal {
  const id = 'trial'
  const core = { id, userId: state.user.id, role: 'coach', text: '', createdAt: clock.now } as const
  const card = newMessage({ ...core, proposedChange, proposedAgainst: proposalBasis(state, proposedChange) })
  const write = {
    id,
    at: clock.now,
    day: clock.today,
    type: 'proposalApplied',
    payload: { messageId: id },
  } as const
  try {
    return applyWrite(
      putRecords({ ...state, messages: [] }, 'messages', card),
      write,
      clock,
    ) as OnboardedState
  } catch (error) {
    if (error instanceof Refusal) return error
    throw error
  }
}

/** A reply with a card, but only if the card would apply. Otherwise the reply is the reason why not. */
export function offer(
  scene: Scene,
  proposedChange: ProposedChange,
  describe: (after: OnboardedState) => Reply,
): Reply {
  const after = tryOut(scene, proposedChange)
  return after instanceof Refusal ? { text: after.message } : { ...describe(after), proposedChange }
}

/** The week limits that a change would break and that aren't broken already. */
export function newWarnings(before: OnboardedState, after: OnboardedState, day: Day): string[] {
  const known = weekWarnings(before, day)
  return weekWarnings(after, day).filter((warning) => !known.includes(warning))
}

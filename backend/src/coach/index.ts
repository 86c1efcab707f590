import { newMessage } from '@coach/engine/records'
import type { ChatMessage, Clock, OnboardedState } from '@coach/engine/records'
import { proposalBasis } from '@coach/engine/writes'
import { replyFor } from './replies'
import { CAUTION } from './replies/health'
import type { Reply } from './replies/reply'
import { isAboutTarget, situationOf } from './situation'
import { understand } from './understand'

/** The coach's answer to a message, given the plan and the thread so far. It changes nothing. */
export function replyTo(state: OnboardedState, text: string, clock: Clock): Reply {
  const situation = situationOf(state, clock)
  const { intent, ailment, mentionedSec } = understand(text, situation)
  const reply = replyFor(intent, { state, clock, situation })
  const isCautionDue = ailment !== null && !reply.isFree
  // A time stays in mind across a remark or a question on something else, for a later "set my goal to that".
  const isAside = ['question', 'session', 'unknown'].includes(intent.kind)
  const recalledSec = isAside ? situation.discussedSec : null
  const staysOnTarget = intent.kind === 'unknown' && isAboutTarget(situation)
  return {
    ...reply,
    ...(staysOnTarget && { topic: situation.topic }),
    text: isCautionDue ? `${reply.text} ${CAUTION[ailment]}` : reply.text,
    discussedSec: reply.discussedSec ?? (reply.topic === 'target' ? null : (mentionedSec ?? recalledSec)),
  }
}

/** What one message adds to the thread: itself, the coach's answer (which takes `id`), and any card it calls off. */
export function exchange(state: OnboardedState, text: string, clock: Clock, id: string): ChatMessage[] {
  const { withdrawn, proposedChange = null, ...reply } = replyTo(state, text, clock)
  const shared = { userId: state.user.id, createdAt: clock.now }
  const proposedAgainst = proposedChange && proposalBasis(state, proposedChange)
  return [
    ...(withdrawn ? [{ ...withdrawn, dismissed: true }] : []),
    newMessage({ ...shared, id: `${id}-asked`, role: 'user', text }),
    newMessage({ ...shared, ...reply, id, role: 'coach', proposedChange, proposedAgainst }),
  ]
}

import { COACH_OFFLINE, messageSchema, messageTextSchema, Refusal } from '@coach/engine/records'
import type { AthleteState, ChatMessage, Clock, OnboardedState } from '@coach/engine/records'
import { requireOnboarded } from '@coach/engine/writes'
import { z } from 'zod'
import { exchange } from '../coach'
import { HttpError } from '../http/errors'
import { route } from '../http/route'
import { logFault } from '../log'

function converse(
  state: OnboardedState,
  text: string,
  { writeId, ...clock }: Clock & { writeId: string },
): ChatMessage[] {
  try {
    return exchange(state, text, clock, writeId)
  } catch (error) {
    logFault('The coach', error)
    throw new HttpError(503, COACH_OFFLINE)
  }
}

function messageIn({ messages }: AthleteState, messageId: string): ChatMessage {
  const message = messages.find(({ id }) => id === messageId)
  if (!message) throw new Refusal('That message is no longer in your chat.', 'missing')
  return message
}

export const sendChat = route({
  method: 'POST',
  path: '/chat',
  summary: 'Send the coach a message. A change that it proposes waits for Apply',
  access: 'premium',
  body: z.object({ text: messageTextSchema }),
  answer: messageSchema,
  async handle(call) {
    const { state, writeId } = await call.commit('messagesPosted', (current, context) => ({
      messages: converse(requireOnboarded(current), call.body.text, context),
    }))
    return messageIn(state, writeId)
  },
})

export const applyProposal = route({
  method: 'POST',
  path: '/chat/:messageId/apply',
  summary: 'Apply a proposal, once. One that the plan has outdated is refused with the reason',
  access: 'premium',
  answer: messageSchema,
  async handle(call) {
    const { messageId = '' } = call.params
    return messageIn((await call.commit('proposalApplied', { messageId })).state, messageId)
  },
})

export const dismissProposal = route({
  method: 'POST',
  path: '/chat/:messageId/dismiss',
  summary: 'Dismiss a proposal',
  access: 'premium',
  answer: messageSchema,
  async handle(call) {
    const { messageId = '' } = call.params
    return messageIn((await call.commit('proposalDismissed', { messageId })).state, messageId)
  },
})

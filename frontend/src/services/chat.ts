import type { ChatMessage } from '@coach/engine/records'
import { api } from './client'

export type Decision = 'apply' | 'dismiss'

/** The coach's answer takes `id`. Sending the same id again posts nothing twice. */
export async function sendMessage(id: string, text: string): Promise<ChatMessage> {
  return (await api.post<ChatMessage>('/chat', { text }, { headers: { 'Idempotency-Key': id } })).data
}

export async function decideProposal(messageId: string, decision: Decision): Promise<void> {
  await api.post(`/chat/${encodeURIComponent(messageId)}/${decision}`, {})
}

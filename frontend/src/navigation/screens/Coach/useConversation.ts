import { COACH_OFFLINE, messageTextSchema, newMessage } from '@coach/engine/records'
import type { ChatMessage } from '@coach/engine/records'
import { useRef, useState } from 'react'
import { newId } from '../../../platform/newId'
import { sendMessage } from '../../../services/chat'
import { failureOf } from '../../../services/client'
import { isTemporary } from '../../../services/failure'
import { useAthlete, useClock, useRefresh } from '../../../store/hooks'

export interface Conversation {
  /** The server's thread, and after it what has been sent and is not in it yet. */
  messages: ChatMessage[]
  isWaiting: boolean
  error: string | null
  draft: string
  setDraft: (text: string) => void
  /** Sends a chip's text, or else the draft. */
  send: (chip?: string) => Promise<void>
}

export function useConversation(): Conversation {
  const { messages, user } = useAthlete()
  const { now } = useClock()
  const refresh = useRefresh()
  const [draft, setDraft] = useState('')
  const [error, setError] = useState<string | null>(null)
  const [sent, setSent] = useState<{ question: ChatMessage; answer?: ChatMessage } | null>(null)
  const [isSending, setSending] = useState(false)
  // A message that timed out may have arrived, so trying it again reuses its id.
  const unanswered = useRef<ChatMessage | null>(null)

  async function send(chip?: string): Promise<void> {
    if (isSending) return
    const checked = messageTextSchema.safeParse(chip ?? draft)
    if (!checked.success) return setError(checked.error.issues[0]?.message ?? null)
    const text = checked.data
    const id = unanswered.current?.text === text ? unanswered.current.id : newId()
    const question = newMessage({ id, userId: user.id, role: 'user', text, createdAt: now })
    unanswered.current = question
    setSent({ question })
    setSending(true)
    setError(null)
    if (chip === undefined) setDraft('')
    try {
      await refresh()
      setSent({ question, answer: await sendMessage(id, text) })
      unanswered.current = null
    } catch (thrown) {
      const failure = failureOf(thrown)
      setSent(null)
      setError(isTemporary(failure) && failure.status !== 429 ? COACH_OFFLINE : failure.message)
      if (chip === undefined) setDraft((typedSince) => `${text} ${typedSince}`.trim())
    }
    setSending(false)
    await refresh()
  }

  const isLocal = sent !== null && !messages.some(({ id }) => id === sent.question.id)
  const local = isLocal ? [{ ...sent.question, id: 'sending' }, ...(sent.answer ? [sent.answer] : [])] : []
  return {
    messages: isLocal ? [...messages, ...local] : messages,
    isWaiting: isSending,
    error,
    draft,
    setDraft: (text) => {
      setDraft(text)
      setError(null)
    },
    send,
  }
}

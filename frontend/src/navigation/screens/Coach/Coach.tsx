import { addDays } from '@coach/engine/calendar'
import type { ReactElement } from 'react'
import { Screen } from '../../../components'
import { usePremium, useToday } from '../../../store/hooks'
import { InlinePaywall } from '../Paywall/InlinePaywall'
import { Bubble } from './Bubble'
import { Composer } from './Composer'
import { Thread } from './Thread'
import { useConversation } from './useConversation'

const FREE_MESSAGE_DAYS = 7
const MOST_FREE_MESSAGES = 2

export function Coach(): ReactElement {
  const isPremium = usePremium()
  const today = useToday()
  const conversation = useConversation()

  if (!isPremium) {
    const since = addDays(today, -FREE_MESSAGE_DAYS)
    const free = conversation.messages.filter(({ isFree, createdAt }) => isFree && createdAt >= since)
    return (
      <Screen>
        {free.slice(-MOST_FREE_MESSAGES).map(({ id, role, text }) => (
          <Bubble key={id} role={role} text={text} />
        ))}
        <InlinePaywall feature="chat" />
      </Screen>
    )
  }
  return (
    <Screen scroll={false} padded={false} footer={<Composer {...conversation} />}>
      <Thread {...conversation} />
    </Screen>
  )
}

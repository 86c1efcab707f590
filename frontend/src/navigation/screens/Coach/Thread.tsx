import { formatDay } from '@coach/engine/calendar'
import type { ChatMessage } from '@coach/engine/records'
import moment from 'moment'
import { useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Caption, Chip, Row, Stack } from '../../../components'
import { useToday } from '../../../store/hooks'
import { space } from '../../../theme'
import { Bubble, WaitingBubble } from './Bubble'
import { Introduction } from './Introduction'
import { ProposalCard } from './ProposalCard'
import type { Conversation } from './useConversation'

const STARTERS = [
  'What should I aim for?',
  'Change my goal time',
  'What is today’s session?',
  'How does my week look?',
]

const dayOf = ({ createdAt }: ChatMessage): string => moment(createdAt).format('YYYY-MM-DD')

export function Thread({ messages, isWaiting, send }: Conversation): ReactElement {
  const today = useToday()
  const scroller = useRef<ScrollView>(null)
  const last = messages.at(-1)
  const tops = useRef(new Map<string, number>())
  const isFresh = last !== undefined && dayOf(last) >= today
  const isSettled = last?.applied || last?.dismissed
  const chips =
    isFresh && !isSettled && (last.chips.length > 0 || last.proposedChange) ? last.chips : STARTERS
  const [earlierIds] = useState(() => new Set(messages.map(({ id }) => id)))

  // A long answer is read from its top.
  const showLatest = () =>
    last?.role === 'coach'
      ? scroller.current?.scrollTo({ y: (tops.current.get(last.id) ?? 0) - space.md, animated: false })
      : scroller.current?.scrollToEnd({ animated: false })

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onLayout={showLatest}
      onContentSizeChange={showLatest}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.thread}
      role="log"
    >
      <Introduction />
      {messages.map((message, index) => {
        const previous = messages[index - 1]
        const day = dayOf(message)
        return (
          <Stack
            key={message.id}
            gap={space.sm}
            onLayout={({ nativeEvent }) => {
              tops.current.set(message.id, nativeEvent.layout.y)
              if (message.id === last?.id) showLatest()
            }}
          >
            {(!previous || dayOf(previous) !== day) && (
              <Caption style={styles.day}>{day === today ? 'Today' : formatDay(day)}</Caption>
            )}
            <Bubble role={message.role} text={message.text} isNew={!earlierIds.has(message.id)} />
            {message.proposedChange && <ProposalCard message={message} change={message.proposedChange} />}
          </Stack>
        )
      })}
      {isWaiting ? (
        <WaitingBubble />
      ) : (
        <Row wrap>
          {chips.map((chip) => (
            <Chip key={chip} label={chip} onPress={() => void send(chip)} />
          ))}
        </Row>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  thread: { padding: space.lg, gap: space.md },
  day: { alignSelf: 'center' },
})

import type { ChatMessage } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Body, useAnnouncement } from '../../../components'
import { colors, radius, shadow, space } from '../../../theme'

interface Props extends Pick<ChatMessage, 'role' | 'text'> {
  /** It came while the thread was open. */
  isNew?: boolean
}

export function Bubble({ role, text, isNew }: Props): ReactElement {
  const isOwn = role === 'user'
  // A browser reads the thread's new entries by itself, as it is a log.
  useAnnouncement(isNew && !isOwn ? text : null, 'message')
  return (
    <View
      testID={`${role}-message`}
      role="group"
      aria-label={isOwn ? 'You' : 'Coach'}
      style={[styles.bubble, isOwn ? styles.own : styles.coach]}
    >
      <Body selectable tone={isOwn ? 'light' : 'plain'}>
        {text}
      </Body>
    </View>
  )
}

export function WaitingBubble(): ReactElement {
  return (
    <View style={[styles.bubble, styles.coach]}>
      <ActivityIndicator color={colors.green} accessibilityLabel="The coach is answering" />
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
  own: { alignSelf: 'flex-end', backgroundColor: colors.green, borderBottomRightRadius: space.xs },
  coach: {
    ...shadow,
    alignSelf: 'flex-start',
    backgroundColor: colors.card,
    borderBottomLeftRadius: space.xs,
  },
})

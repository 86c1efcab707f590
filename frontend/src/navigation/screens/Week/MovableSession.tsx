import type { Day, PlannedSession } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { IconButton, SessionRow, useMoveSession } from '../../../components'
import type { HeldMove } from '../../../components'
import { colors, radius, space } from '../../../theme'
import type { DayDrag } from './useDayDrag'

const HOLD_MS = 300

interface Props {
  session: PlannedSession
  drag: DayDrag
  onMenu: (session: PlannedSession, held?: HeldMove) => void
}

/** Drag the handle, or hold the row and drag. A tap on the handle opens the "Move to" menu. */
export function MovableSession({ session, drag, onMenu }: Props): ReactElement {
  const navigation = useNavigation()
  const move = useMoveSession()
  const { dragged, shift, gestureFor } = drag
  const isLifted = dragged?.id === session.id

  const drop = (day: Day | null) => {
    const held = day && day !== session.date && move(session, day)
    if (held) onMenu(session, held)
  }
  const byHandle = gestureFor(session, drop).minDistance(4)
  const byHolding = gestureFor(session, drop).activateAfterLongPress(HOLD_MS)
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: isLifted ? shift.get() : 0 }] }))
  const handle = (
    <GestureDetector gesture={byHandle}>
      <View collapsable={false} style={styles.handle}>
        <IconButton
          icon="drag-horizontal-variant"
          label={`Move ${session.name}`}
          color={colors.muted}
          onPress={() => isLifted || onMenu(session)}
        />
      </View>
    </GestureDetector>
  )
  return (
    <GestureDetector gesture={byHolding} touchAction="pan-y">
      <Animated.View testID={isLifted ? 'lifted' : undefined} style={[position, isLifted && styles.lifted]}>
        <SessionRow
          session={session}
          right={handle}
          onPress={() => isLifted || navigation.navigate('Session', { sessionId: session.id })}
        />
      </Animated.View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  handle: { marginRight: space.xs },
  lifted: {
    zIndex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
})

import type { PlannedSession } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import { useMemo, useRef } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { IconButton, SessionRow, useMoveSession } from '../../../components'
import { colors, radius, space } from '../../../theme'
import type { DragControls } from './useDayDrag'

const HOLD_MS = 300
/** A browser ends a drag with a click on whatever was held. */
const CLICK_AFTER_DRAG_MS = 300

interface Props {
  session: PlannedSession
  controls: DragControls
  isLifted: boolean
  onMenu: () => void
}

/** Drag the handle, or hold the row and drag. A tap on the handle opens the "Move to" menu. */
export function MovableSession({ session, controls, isLifted, onMenu }: Props): ReactElement {
  const navigation = useNavigation()
  const move = useMoveSession()
  const quietUntil = useRef(0)
  const unlessDragged = (press: () => void) => () => Date.now() > quietUntil.current && press()

  const [byHandle, byHolding] = useMemo(() => {
    const pan = () =>
      Gesture.Pan()
        .runOnJS(true)
        .onStart(({ absoluteY, translationY }) => {
          quietUntil.current = Infinity
          controls.lift(session, absoluteY - translationY)
        })
        .onUpdate(({ absoluteY }) => controls.follow(absoluteY))
        .onEnd((_event, isDropped) => {
          quietUntil.current = Date.now() + CLICK_AFTER_DRAG_MS
          const day = controls.release()
          if (isDropped && day && day !== session.date) move(session, day)
        })
    return [pan().minDistance(4), pan().activateAfterLongPress(HOLD_MS)] as const
  }, [controls, session, move])

  const { shift } = controls
  const position = useAnimatedStyle(
    () => ({ transform: [{ translateY: isLifted ? shift.get() : 0 }] }),
    [isLifted, shift],
  )
  const handle = (
    <GestureDetector gesture={byHandle}>
      <View collapsable={false} style={styles.handle}>
        <IconButton
          icon="drag-horizontal-variant"
          label={`Move ${session.name}`}
          color={colors.muted}
          onPress={unlessDragged(onMenu)}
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
          onPress={unlessDragged(() => navigation.navigate('Session', { sessionId: session.id }))}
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

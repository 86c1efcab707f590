import type { Day, PlannedSession } from '@coach/engine/records'
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs'
import { useHeaderHeight } from '@react-navigation/elements'
import { useEffect, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import type { ScrollView, View } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import type { PanGesture } from 'react-native-gesture-handler'
import {
  scrollTo,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated'
import type { AnimatedRef, DerivedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const EDGE = 44
const SCROLL_PER_MS = 0.5

/** A day's card, down the scrolled content. */
type Span = { day: Day; from: number; to: number }

export interface DayDrag {
  dragged: PlannedSession | null
  over: Day | null
  /** How far the dragged row is from its place. */
  shift: DerivedValue<number>
  setDayView: (day: Day, view: View | null) => void
  /** `onDrop` gets the day under the finger, or null. */
  gestureFor: (session: PlannedSession, onDrop: (day: Day | null) => void) => PanGesture
}

function dayAt(spans: Span[], position: number): Day | null {
  'worklet'
  return spans.find(({ from, to }) => position >= from && position <= to)?.day ?? null
}

/** Follows a dragged session on the UI thread, and scrolls while it is held at an edge. React hears only of the day. */
export function useDayDrag(scrollRef: AnimatedRef<ScrollView>): DayDrag {
  const [dragged, setDragged] = useState<PlannedSession | null>(null)
  const [over, setOver] = useState<Day | null>(null)
  const views = useRef(new Map<Day, View | null>())
  const offset = useScrollOffset(scrollRef)
  const spans = useSharedValue<Span[]>([])
  const start = useSharedValue<{ y: number; offset: number } | null>(null)
  const fingerY = useSharedValue(0)
  const top = useHeaderHeight() + EDGE
  const bottom = useWindowDimensions().height - useBottomTabBarHeight() - EDGE

  const shift = useDerivedValue(() => {
    const from = start.get()
    return from ? fingerY.get() - from.y + offset.get() - from.offset : 0
  })
  useAnimatedReaction(
    () => start.get() && dayAt(spans.get(), fingerY.get() + offset.get()),
    (day, before) => day !== before && scheduleOnRN(setOver, day),
  )

  const { setActive: watchEdges } = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet'
    const [from, y, scrolled] = [start.get(), fingerY.get(), offset.get()]
    if (!from) return
    const hasDaysBelow = spans.get().some(({ to }) => to - scrolled > bottom - EDGE)
    const direction = y < Math.min(top, from.y) ? -1 : Number(hasDaysBelow && y > Math.max(bottom, from.y))
    const step = direction * SCROLL_PER_MS * (timeSincePreviousFrame ?? 0)
    if (step) scrollTo(scrollRef, 0, Math.max(0, scrolled + step), false)
  }, false)
  useEffect(() => watchEdges(dragged !== null), [dragged, watchEdges])

  const gestureFor: DayDrag['gestureFor'] = (session, onDrop) => {
    const lift = () => {
      const measured: Span[] = []
      views.current.forEach((view, day) =>
        view?.measureInWindow((_x, y, _width, height) => {
          measured.push({ day, from: y + offset.get(), to: y + offset.get() + height })
          spans.set([...measured])
        }),
      )
      setDragged(session)
    }
    const drop = (day: Day | null) => {
      // A browser ends a drag with a click on the row, which must still find it lifted.
      setTimeout(() => setDragged(null))
      onDrop(day)
    }
    return Gesture.Pan()
      .onStart(({ absoluteY, translationY }) => {
        'worklet'
        spans.set([])
        fingerY.set(absoluteY)
        start.set({ y: absoluteY - translationY, offset: offset.get() })
        scheduleOnRN(lift)
      })
      .onUpdate(({ absoluteY }) => {
        'worklet'
        fingerY.set(absoluteY)
      })
      .onEnd((_event, isDropped) => {
        'worklet'
        start.set(null)
        scheduleOnRN(drop, isDropped ? dayAt(spans.get(), fingerY.get() + offset.get()) : null)
      })
  }

  return { dragged, over, shift, gestureFor, setDayView: (day, view) => void views.current.set(day, view) }
}

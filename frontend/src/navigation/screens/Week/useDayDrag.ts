import type { Day, PlannedSession } from '@coach/engine/records'
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs'
import { useHeaderHeight } from '@react-navigation/elements'
import { useEffect, useMemo, useRef, useState } from 'react'
import type { RefObject } from 'react'
import { useWindowDimensions } from 'react-native'
import type { ScrollView, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import type { SharedValue } from 'react-native-reanimated'

const EDGE = 44
const SCROLL_STEP = 8
const FRAME_MS = 16

export interface DragControls {
  /** How far the dragged row is from its place. */
  shift: SharedValue<number>
  scrollRef: RefObject<ScrollView | null>
  onScroll: (offsetY: number) => void
  setDayView: (day: Day, view: View | null) => void
  /** The positions are the finger's, down the window. */
  lift: (session: PlannedSession, y: number) => void
  follow: (y: number) => void
  /** Ends the drag, and gives the day under the finger. */
  release: () => Day | null
}

export interface DayDrag {
  controls: DragControls
  dragged: PlannedSession | null
  over: Day | null
}

/** Tracks a session dragged over the week's days, and scrolls when it is held at an edge. */
export function useDayDrag(): DayDrag {
  const [dragged, setDragged] = useState<PlannedSession | null>(null)
  const [over, setOver] = useState<Day | null>(null)
  const shift = useSharedValue(0)
  const scrollRef = useRef<ScrollView>(null)
  const live = useRef({ startY: 0, y: 0, startOffset: 0, offset: 0, endY: 0, isActive: false }).current
  const top = useHeaderHeight() + EDGE
  const bottom = useWindowDimensions().height - useBottomTabBarHeight() - EDGE

  const controls = useMemo((): DragControls => {
    const views = new Map<Day, View>()
    const spans = new Map<Day, { from: number; to: number }>()
    // The days are measured at the lift, so the finger is placed as if nothing had scrolled since.
    const position = () => live.y + live.offset - live.startOffset
    const dayUnder = () =>
      [...spans].find(([, { from, to }]) => position() >= from && position() <= to)?.[0] ?? null
    const measure = (view: View, day: Day) =>
      view.measureInWindow((_x, top, _width, height) => {
        const from = top + live.offset - live.startOffset
        spans.set(day, { from, to: from + height })
        live.endY = Math.max(live.endY, from + height)
      })
    const follow = (y: number) => {
      if (!live.isActive) return
      live.y = y
      shift.set(position() - live.startY)
      setOver(dayUnder())
    }
    return {
      shift,
      scrollRef,
      follow,
      onScroll(offset) {
        live.offset = offset
        follow(live.y)
      },
      setDayView(day, view) {
        if (!view) return void views.delete(day)
        views.set(day, view)
        // The later days are drawn a moment after the first, when a drag may have begun.
        if (live.isActive) measure(view, day)
      },
      lift(session, y) {
        Object.assign(live, { startY: y, y, startOffset: live.offset, endY: 0, isActive: true })
        spans.clear()
        views.forEach(measure)
        shift.set(0)
        setDragged(session)
      },
      release() {
        live.isActive = false
        shift.set(0)
        setDragged(null)
        setOver(null)
        return dayUnder()
      },
    }
  }, [live, shift])

  useEffect(() => {
    if (!dragged) return
    const timer = setInterval(() => {
      const hasDaysBelow = live.endY - (live.offset - live.startOffset) > bottom - EDGE
      const isAtFoot = hasDaysBelow && live.y > Math.max(bottom, live.startY)
      const direction = live.y < Math.min(top, live.startY) ? -1 : Number(isAtFoot)
      if (direction)
        scrollRef.current?.scrollTo({
          y: Math.max(0, live.offset + direction * SCROLL_STEP),
          animated: false,
        })
    }, FRAME_MS)
    return () => clearInterval(timer)
  }, [dragged, live, top, bottom])

  return useMemo(() => ({ controls, dragged, over }), [controls, dragged, over])
}

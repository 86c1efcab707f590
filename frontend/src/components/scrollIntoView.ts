import { createContext, useContext, useEffect, useRef } from 'react'
import type { RefObject } from 'react'
import { Keyboard } from 'react-native'
import type { ScrollView, ScrollViewProps, View } from 'react-native'
import { space } from '../theme'

interface ScrollFrame {
  frameRef: RefObject<View | null>
  onScroll: ScrollViewProps['onScroll']
  scrollIntoView: (view: View) => void
}

export const ScrollIntoViewContext = createContext<ScrollFrame['scrollIntoView'] | null>(null)

/** Lets the content of a scroll view ask to be brought into sight. Of several that ask at once, the first wins. */
export function useScrollFrame(scrollRef: RefObject<ScrollView | null>): ScrollFrame {
  const frameRef = useRef<View>(null)
  const offset = useRef(0)
  const isBusy = useRef(false)
  const scrollTo = (view: View) =>
    frameRef.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view.measureInWindow((_left, top, _wide, height) => {
        const above = Math.min(0, top - frameTop - space.lg)
        const below = Math.max(0, top + height + space.lg - frameTop - frameHeight)
        if (above || below) scrollRef.current?.scrollTo({ y: offset.current + (below || above) })
      }),
    )
  const scrollIntoView = (view: View) => {
    if (isBusy.current) return
    isBusy.current = true
    requestAnimationFrame(() => {
      isBusy.current = false
      scrollTo(view)
    })
  }
  return {
    frameRef,
    scrollIntoView,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
  }
}

/** Gives the ref for a view that scrolls into sight whenever `isWanted` turns on, or the keyboard opens for it. */
export function useScrollIntoView(isWanted: boolean, isFocused = false): RefObject<View | null> {
  const ref = useRef<View>(null)
  const scrollIntoView = useContext(ScrollIntoViewContext)
  useEffect(() => {
    if (isWanted && ref.current) scrollIntoView?.(ref.current)
  }, [isWanted, scrollIntoView])
  useEffect(() => {
    if (!isFocused) return
    const listener = Keyboard.addListener(
      'keyboardDidShow',
      () => ref.current && scrollIntoView?.(ref.current),
    )
    return () => listener.remove()
  }, [isFocused, scrollIntoView])
  return ref
}

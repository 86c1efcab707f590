import { createContext, useContext, useEffect, useMemo, useRef } from 'react'
import type { RefObject } from 'react'
import { Keyboard } from 'react-native'
import type { ScrollView, View } from 'react-native'
import { space } from '../theme'

interface Revealer {
  frameRef: RefObject<View | null>
  onScroll: (offsetY: number) => void
  reveal: (view: View) => void
}

export const RevealContext = createContext<Revealer['reveal'] | null>(null)

/** Lets the content of a scroll view ask to be brought into sight. Of several that ask at once, the first wins. */
export function useRevealer(scrollRef: RefObject<ScrollView | null>): Revealer {
  const frameRef = useRef<View>(null)
  return useMemo(() => {
    let offset = 0
    let isBusy = false
    const scrollTo = (view: View) =>
      frameRef.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
        view.measureInWindow((_left, top, _wide, height) => {
          const above = Math.min(0, top - frameTop - space.lg)
          const below = Math.max(0, top + height + space.lg - frameTop - frameHeight)
          if (above || below) scrollRef.current?.scrollTo({ y: offset + (below || above) })
        }),
      )
    return {
      frameRef,
      onScroll: (offsetY) => void (offset = offsetY),
      reveal(view) {
        if (isBusy) return
        isBusy = true
        requestAnimationFrame(() => {
          isBusy = false
          scrollTo(view)
        })
      },
    }
  }, [scrollRef])
}

/** Gives the ref for a view that scrolls into sight whenever `isWanted` turns on, or the keyboard opens for it. */
export function useRevealed(isWanted: boolean, isFocused = false): RefObject<View | null> {
  const ref = useRef<View>(null)
  const reveal = useContext(RevealContext)
  useEffect(() => {
    if (isWanted && ref.current) reveal?.(ref.current)
  }, [isWanted, reveal])
  useEffect(() => {
    if (!isFocused) return
    const listener = Keyboard.addListener('keyboardDidShow', () => ref.current && reveal?.(ref.current))
    return () => listener.remove()
  }, [isFocused, reveal])
  return ref
}

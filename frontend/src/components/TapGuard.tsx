import { createContext, useContext, useRef, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { GestureResponderEvent } from 'react-native'

/** The longest that the platforms allow between the halves of a double tap, and how far a thumb drifts meanwhile. */
const DOUBLE_TAP_MS = 500
const DRIFT = 24

interface Tap {
  x: number
  y: number
  repeats: boolean
}
type Admit = (tap: Tap) => boolean

const AdmitContext = createContext<Admit>(() => true)
const CoveredContext = createContext<Tap | null>(null)

/** Lies over the spot just tapped, for controls that aren't ours, such as a tab or a switch. A modal needs its own. */
export function TapCover(): ReactElement | null {
  const spot = useContext(CoveredContext)
  return spot && <View style={[styles.cover, { left: spot.x - DRIFT, top: spot.y - DRIFT }]} />
}

/** A double tap is one action: its second half reaches nothing, whatever has taken the first control's place. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const last = useRef<Tap | null>(null)
  const [covered, setCovered] = useState<Tap | null>(null)
  const admit: Admit = (tap) => {
    const before = last.current
    const isSecondHalf = before && Math.max(Math.abs(tap.x - before.x), Math.abs(tap.y - before.y)) <= DRIFT
    if (isSecondHalf && !(before.repeats && tap.repeats)) return false
    last.current = tap
    setCovered(tap.repeats ? null : tap)
    setTimeout(() => {
      if (last.current !== tap) return
      last.current = null
      setCovered(null)
    }, DOUBLE_TAP_MS)
    return true
  }
  return (
    <AdmitContext value={admit}>
      <CoveredContext value={covered}>
        {children}
        <TapCover />
      </CoveredContext>
    </AdmitContext>
  )
}

/** A control's press handler. One that `repeats`, such as a stepper's plus, is meant to be tapped in quick succession. */
export function useGuardedPress(
  onPress: () => void,
  repeats = false,
): (event?: GestureResponderEvent) => void {
  const admit = useContext(AdmitContext)
  return (event) => {
    // A press by keyboard or screen reader has no spot.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {}
    if (!x || !y || admit({ x, y, repeats })) onPress()
  }
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: 2 * DRIFT, height: 2 * DRIFT },
})

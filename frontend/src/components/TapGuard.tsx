import { createContext, useContext, useRef, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { GestureResponderEvent } from 'react-native'

/** The longest that the platforms allow between the halves of a double tap, and how far a thumb drifts meanwhile. */
const DOUBLE_TAP_MS = 500
const DRIFT = 24

interface Spot {
  x: number
  y: number
}
type Admit = (spot: Spot, repeats: boolean) => boolean

const AdmitContext = createContext<Admit>(() => true)
const SpotContext = createContext<Spot | null>(null)

/** Lies over the spot just tapped, for controls that aren't ours, such as a tab or a switch. A modal needs its own. */
export function TapCover(): ReactElement | null {
  const spot = useContext(SpotContext)
  return spot && <View style={[styles.cover, { left: spot.x - DRIFT, top: spot.y - DRIFT }]} />
}

/** A double tap is one action: its second half reaches nothing, whatever has taken the first control's place. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const last = useRef<Spot | null>(null)
  const [covered, setCovered] = useState<Spot | null>(null)
  const admit: Admit = (spot, repeats) => {
    const before = last.current
    if (before && Math.max(Math.abs(spot.x - before.x), Math.abs(spot.y - before.y)) <= DRIFT) return false
    if (repeats) return true
    last.current = spot
    setCovered(spot)
    setTimeout(() => {
      if (last.current !== spot) return
      last.current = null
      setCovered(null)
    }, DOUBLE_TAP_MS)
    return true
  }
  return (
    <AdmitContext value={admit}>
      <SpotContext value={covered}>
        {children}
        <TapCover />
      </SpotContext>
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
    if (!x || !y || admit({ x, y }, repeats)) onPress()
  }
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: 2 * DRIFT, height: 2 * DRIFT },
})

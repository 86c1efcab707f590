import { createContext, useEffect, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { device } from '../platform/device'
import { useRuntime } from './context'
import { Lull } from './lull'

export const LullContext = createContext<Lull | null>(null)

/** Asks for a lull after each change to the athlete or the time, and puts it off whenever a finger comes down. */
export function LullProvider({ children }: { children: ReactNode }): ReactElement {
  const { store, select } = useRuntime()
  const [lull] = useState(() => new Lull(device.after))

  useEffect(() => {
    let last = select.snapshot(store.getState())
    return store.subscribe(() => {
      const next = select.snapshot(store.getState())
      if (next !== last) lull.request()
      last = next
    })
  }, [lull, store, select])

  const noteTouch = () => {
    lull.putOff()
    return false
  }
  return (
    <View onStartShouldSetResponderCapture={noteTouch} style={styles.fill}>
      <LullContext value={lull}>{children}</LullContext>
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })

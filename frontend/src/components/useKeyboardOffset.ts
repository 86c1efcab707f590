import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

/**
 * How far down the window a screen starts, which `KeyboardAvoidingView` must be told. It is worked out from the
 * screen's foot, because a modal on iOS starts lower than its header's height says.
 */
export function useKeyboardOffset(): [number, (event: LayoutChangeEvent) => void] {
  const frame = useSafeAreaFrame()
  const tabBar = useContext(BottomTabBarHeightContext) ?? 0
  const [foot, setFoot] = useState<number | null>(null)
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => setFoot(layout.y + layout.height)
  const offset = foot === null ? 0 : frame.y + frame.height - tabBar - foot
  return [offset, measure]
}

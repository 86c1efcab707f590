import type { AccessibilityProps } from 'react-native'

/** Tells screen readers that a button is on. Only the web reads `aria-pressed`, and only phones the other. */
export function pressedState(isOn?: boolean): AccessibilityProps & { 'aria-pressed'?: boolean } {
  return { 'aria-pressed': isOn, accessibilityState: { selected: isOn } }
}

import type { AccessibilityProps, Role } from 'react-native'

/** Tells screen readers that a button is on. Only the web reads `aria-pressed`, and only phones the other. */
export function pressedState(isOn?: boolean): AccessibilityProps & { 'aria-pressed'?: boolean } {
  return { 'aria-pressed': isOn, accessibilityState: { selected: isOn } }
}

/** react-native-web presses only a button with the space bar. A browser's radios and checkboxes take it too. */
export function pressOnSpace(role: Role | undefined, press: () => void): object {
  if (role !== 'radio' && role !== 'checkbox') return {}
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || event.repeat) return
    event.preventDefault()
    press()
  }
  return { onKeyDown }
}

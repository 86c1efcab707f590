import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { AppState } from 'react-native'

const TAG = 'player'

/** Keeps the screen on, where the device allows it. Returns the way to stop. */
export function keepAwake(): () => void {
  const hold = (): Promise<void> => activateKeepAwakeAsync(TAG).catch(() => {})
  let held = hold()
  // A browser lets go whenever its tab is hidden.
  const returns = AppState.addEventListener('change', (status) => {
    if (status === 'active') held = hold()
  })
  return () => {
    returns.remove()
    held.then(() => deactivateKeepAwake(TAG)).catch(() => {})
  }
}

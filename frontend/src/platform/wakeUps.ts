import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

// Left on, NetInfo polls a Google address. Our own calls tell whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Calls back when the network changes or the app comes to the front. Returns the way to stop. */
export function onWakeUp(wake: () => void): () => void {
  const stopNetInfo = NetInfo.addEventListener(() => wake())
  const appState = AppState.addEventListener('change', (status) => status === 'active' && wake())
  return () => {
    stopNetInfo()
    appState.remove()
  }
}

import { useRuntime } from './context'
import { selectUnsent } from './selectors'

/** Sends the queue and reloads the state. Resolves to whether the server now has every change that the screen shows. */
export function useCatchUp(): () => Promise<boolean> {
  const { store, refresh } = useRuntime()
  return async () => {
    await refresh()
    return selectUnsent(store.getState()).length === 0
  }
}

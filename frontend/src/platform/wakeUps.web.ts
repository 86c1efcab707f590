import { CACHE_KEY } from '../store/createStore'

/** Calls back when the network changes, the tab comes to the front, or another tab writes or signs in or out. */
export function onWakeUp(wake: () => void): () => void {
  const listening = new AbortController()
  const options = { signal: listening.signal }
  // NetInfo misses these two events in browsers that have the Network Information API.
  window.addEventListener('online', wake, options)
  window.addEventListener('offline', wake, options)
  document.addEventListener('visibilitychange', () => document.hidden || wake(), options)
  // Each tab saves the cache after it syncs, so waking on that would keep two tabs waking each other.
  window.addEventListener('storage', ({ key }) => key?.endsWith(CACHE_KEY) || wake(), options)
  return () => listening.abort()
}

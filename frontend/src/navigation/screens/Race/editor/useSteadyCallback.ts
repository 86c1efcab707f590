import { useCallback, useLayoutEffect, useRef } from 'react'

/** A handler that keeps its identity and sees the latest render, so that typing doesn't redraw the buttons. */
export function useSteadyCallback<Args extends unknown[]>(
  handler: (...args: Args) => unknown,
): (...args: Args) => void {
  const latest = useRef(handler)
  useLayoutEffect(() => {
    latest.current = handler
  })
  return useCallback((...args) => void latest.current(...args), [])
}

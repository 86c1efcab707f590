import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

/** Gives `value` once the frame in which it came has been drawn, and until then the value before it, or `first`. */
export function useNextFrame<Value>(value: Value, first = value): Value {
  const [shown, setShown] = useState(first)
  useEffect(() => {
    if (shown === value) return
    let timer: ReturnType<typeof setTimeout> | undefined
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setShown(value))))
    return () => {
      cancelAnimationFrame(frame)
      clearTimeout(timer)
    }
  }, [shown, value])
  return shown
}

/** For the lower part of a full screen, so that the screen opens with its top. It then changes in step with the rest. */
export function NextFrame({ children }: { children: ReactNode }): ReactNode {
  return useNextFrame(true, false) && children
}

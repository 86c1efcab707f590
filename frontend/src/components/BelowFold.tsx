import { useContext, useDeferredValue } from 'react'
import type { ReactNode } from 'react'
import { AthleteContext, ClockContext, Provide } from '../store/Snapshot'

/** For what a phone shows only after scrolling. It is drawn, and given the athlete and the time, just after what is in sight. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const athlete = useContext(AthleteContext)
  const clock = useContext(ClockContext)
  return useDeferredValue(<Provide {...{ athlete, clock }}>{children}</Provide>, null)
}

/** For a long list in a scrolled screen. The first `inSight` rows are drawn at once, and the rest just after. */
export function LongList({ inSight, children }: { inSight: number; children: ReactNode[] }): ReactNode {
  const isWhole = useDeferredValue(true, false)
  return isWhole ? children : children.slice(0, inSight)
}

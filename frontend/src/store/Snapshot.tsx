import type { AthleteState, Clock, Day } from '@coach/engine/records'
import { createContext, startTransition, useEffect, useMemo, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { useRuntime, useStoreSelector } from './context'

const CATCH_UP_MS = 500

export const AthleteContext = createContext<AthleteState | null>(null)
export const ClockContext = createContext<Clock | null>(null)
export const TodayContext = createContext<Day | null>(null)

/**
 * Hands the athlete and the time to its children. Unless it `isLive`, it does so a moment later and in the background,
 * so that a tap renders only what is on show and the next tap can interrupt the rest.
 */
export function Snapshot({ isLive, children }: { isLive: boolean; children: ReactNode }): ReactElement {
  const { select } = useRuntime()
  const athlete = useStoreSelector(select.athlete)
  const clock = useStoreSelector(select.clock)
  const latest = useMemo(() => ({ athlete, clock }), [athlete, clock])
  const [shown, setShown] = useState(latest)
  if (isLive && shown !== latest) setShown(latest)

  useEffect(() => {
    if (shown === latest) return
    const timer = setTimeout(() => startTransition(() => setShown(latest)), CATCH_UP_MS)
    return () => clearTimeout(timer)
  }, [shown, latest])

  return (
    <AthleteContext value={shown.athlete}>
      <ClockContext value={shown.clock}>
        <TodayContext value={shown.clock.today}>{children}</TodayContext>
      </ClockContext>
    </AthleteContext>
  )
}

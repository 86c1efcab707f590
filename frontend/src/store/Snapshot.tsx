import type { AthleteState, Clock, Day } from '@coach/engine/records'
import { createContext, startTransition, useContext, useEffect, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { useRuntime, useStoreSelector } from './context'
import { LullContext } from './LullProvider'

export const AthleteContext = createContext<AthleteState | null>(null)
export const ClockContext = createContext<Clock | null>(null)
export const TodayContext = createContext<Day | null>(null)

interface Props {
  athlete: AthleteState | null
  clock: Clock | null
  children: ReactNode
}

export function Provide({ athlete, clock, children }: Props): ReactElement {
  return (
    <AthleteContext value={athlete}>
      <ClockContext value={clock}>
        <TodayContext value={clock && clock.today}>{children}</TodayContext>
      </ClockContext>
    </AthleteContext>
  )
}

/**
 * Hands the athlete and the time to its children. Unless it `isLive`, it does so in the next lull and in the background,
 * so that a tap renders only what is on show and the next tap can interrupt the rest.
 */
export function Snapshot({ isLive, children }: { isLive: boolean; children: ReactNode }): ReactElement {
  const { store, select } = useRuntime()
  const lull = useContext(LullContext)
  const live = useStoreSelector((root) => (isLive ? select.snapshot(root) : null))
  const [shown, setShown] = useState(() => select.snapshot(store.getState()))
  if (live && shown !== live) setShown(live)

  useEffect(() => {
    if (isLive) return
    if (shown !== select.snapshot(store.getState())) lull?.request()
    return lull?.subscribe(() => startTransition(() => setShown(select.snapshot(store.getState()))))
  }, [isLive, shown, lull, store, select])

  return <Provide {...shown}>{children}</Provide>
}

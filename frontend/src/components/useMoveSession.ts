import { limitsBrokenBy } from '@coach/engine/advice'
import { formatDay } from '@coach/engine/calendar'
import type { Day, OnboardedState, PlannedSession } from '@coach/engine/records'
import { useRuntime } from '../store/context'
import { useChange } from './useChange'

/** A move that waits for the athlete's yes. */
export interface HeldMove {
  date: Day
  warnings: string[]
  make: () => void
}

/** Moves a session, or says why it can't go there. A move that breaks a limit is handed back unmade. */
export function useMoveSession(): (session: PlannedSession, date: Day) => HeldMove | undefined {
  const { store, select } = useRuntime()
  const change = useChange()
  return (session, date) => {
    // Read at the move, so that other writes don't set up each row's gestures again.
    const root = store.getState()
    const [state, clock] = [select.athlete(root) as OnboardedState, select.clock(root)]
    const payload = { sessionId: session.id, date }
    const make = () => void change('sessionMoved', payload, `Moved to ${formatDay(date)}`)
    const warnings = limitsBrokenBy(state, clock, 'sessionMoved', payload)
    if (warnings.length > 0) return { date, warnings, make }
    make()
    return undefined
  }
}

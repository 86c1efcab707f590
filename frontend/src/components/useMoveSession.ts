import { limitsBrokenBy } from '@coach/engine/advice'
import { formatDay } from '@coach/engine/calendar'
import type { Day, OnboardedState, PlannedSession } from '@coach/engine/records'
import { useRuntime } from '../store/context'
import { useToast } from './Toast'

/** Moves a session, names a limit that this breaks and offers to undo it, or says why it can't go there. */
export function useMoveSession(): (session: PlannedSession, date: Day) => void {
  const { store, select, write } = useRuntime()
  const toast = useToast()
  return (session, date) => {
    // Read at the move, so that other writes don't set up each row's gestures again.
    const root = store.getState()
    const [state, clock] = [select.athlete(root) as OnboardedState, select.clock(root)]
    const moveTo = (day: Day) => {
      const result = write('sessionMoved', { sessionId: session.id, date: day })
      if (!result.ok) toast(result.message, { isError: true })
      return result.ok
    }
    const undo = session.date >= clock.today ? () => moveTo(session.date) : undefined
    const [warning] = limitsBrokenBy(state, clock, 'sessionMoved', { sessionId: session.id, date })
    if (moveTo(date)) toast(`Moved to ${formatDay(date)}${warning ? `. ${warning}` : ''}`, { undo })
  }
}

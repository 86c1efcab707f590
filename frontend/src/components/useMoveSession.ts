import { limitsBrokenBy } from '@coach/engine/advice'
import { formatDay } from '@coach/engine/calendar'
import type { Day, PlannedSession } from '@coach/engine/records'
import { useAthlete, useClock, useWrite } from '../store/hooks'
import { useToast } from './Toast'

/** Moves a session, names a limit that this breaks and offers to undo it, or says why it can't go there. */
export function useMoveSession(): (session: PlannedSession, date: Day) => void {
  const write = useWrite()
  const toast = useToast()
  const state = useAthlete()
  const clock = useClock()
  return (session, date) => {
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

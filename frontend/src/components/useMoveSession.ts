import { formatDay } from '@coach/engine/calendar'
import type { Day, PlannedSession } from '@coach/engine/records'
import { useCallback } from 'react'
import { useToday, useWrite } from '../store/hooks'
import { useToast } from './Toast'

/** Moves a session and offers to undo it, or says why it can't go there. */
export function useMoveSession(): (session: PlannedSession, date: Day) => void {
  const write = useWrite()
  const toast = useToast()
  const today = useToday()
  return useCallback(
    (session, date) => {
      const moveTo = (day: Day) => {
        const result = write('sessionMoved', { sessionId: session.id, date: day })
        if (!result.ok) toast(result.message, { isError: true })
        return result.ok
      }
      const undo = session.date >= today ? () => moveTo(session.date) : undefined
      if (moveTo(date)) toast(`Moved to ${formatDay(date)}`, { undo })
    },
    [write, toast, today],
  )
}

import { putRecords } from '../records'
import { isInWatchWeek, watchMarkOf } from '../workout'
import { requireOnboarded } from './context'
import type { Handler } from './context'
import { findSession } from './findSession'

/** A week that is sent takes the place of everything that was sent for its seven days. */
export const sessionsPushed: Handler<'sessionsPushed'> = (unchecked, { sessionIds, weekFrom }, { today }) => {
  const state = requireOnboarded(unchecked)
  const pushed = sessionIds.map((sessionId) => {
    const session = findSession(state, { sessionId })
    return { ...session, pushedToWatch: true, pushedSteps: watchMarkOf(state, session) }
  })
  const stillThere = state.sentToWatch.filter(
    ({ sessionId, date }) =>
      date >= today && !sessionIds.includes(sessionId) && !(weekFrom && isInWatchWeek(date, weekFrom, today)),
  )
  const sentToWatch = [...stillThere, ...pushed.map(({ id, date }) => ({ sessionId: id, date }))]
  return putRecords({ ...state, sentToWatch }, 'sessions', ...pushed)
}

import { weekWarnings } from '../planning'
import { Refusal } from '../records'
import type { Clock, OnboardedState, Payload } from '../records'
import { applyWrite } from '../writes'

/**
 * The week limits that an add, a swap or a move would break and that aren't broken already, as sentences.
 * They only warn: the choice stays the athlete's. A write that would be refused breaks none.
 */
export function limitsBrokenBy<Type extends 'sessionAdded' | 'sessionSwapped' | 'sessionMoved'>(
  state: OnboardedState,
  clock: Clock,
  type: Type,
  payload: Payload<Type>,
): string[] {
  const given: Payload<'sessionAdded' | 'sessionSwapped' | 'sessionMoved'> = payload
  const date = 'date' in given ? given.date : state.sessions.find(({ id }) => id === given.sessionId)?.date
  if (!date) return []
  try {
    const after = applyWrite(state, { id: 'trial', at: clock.now, day: clock.today, type, payload }, clock)
    const known = weekWarnings(state, date)
    return weekWarnings(after as OnboardedState, date).filter((warning) => !known.includes(warning))
  } catch (error) {
    if (error instanceof Refusal) return []
    throw error
  }
}

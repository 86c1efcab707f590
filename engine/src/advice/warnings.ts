import { formatDay } from '../calendar'
import { weekWarnings } from '../planning'
import { Refusal } from '../records'
import type { Clock, OnboardedState, Payload, PlannedSession } from '../records'
import { applyWrite } from '../writes'

const TRIAL_ID = 'trial'

/** What the day itself will do to a session, or would have done had the athlete not chosen it. */
function dayWarnings({ reduction, chosenDespite = [], date }: PlannedSession): string[] {
  const overruled = chosenDespite.map((cause) =>
    cause === 'travel'
      ? `${formatDay(date)} is a travel day.`
      : `Your readiness calls for a lighter day on ${formatDay(date)}.`,
  )
  return reduction ? [reduction.note, ...overruled] : overruled
}

/** What to tell an athlete who has just placed this session: of its day, and of limits that its week newly breaks. */
export function newWarnings(
  before: OnboardedState,
  after: OnboardedState,
  session: PlannedSession,
): string[] {
  const known = weekWarnings(before, session.date)
  return [
    ...dayWarnings(session),
    ...weekWarnings(after, session.date).filter((each) => !known.includes(each)),
  ]
}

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
  try {
    const write = { id: TRIAL_ID, at: clock.now, day: clock.today, type, payload }
    const after = applyWrite(state, write, clock) as OnboardedState
    const session = after.sessions.find(
      ({ id }) => id === ('sessionId' in given ? given.sessionId : TRIAL_ID),
    )
    return session ? newWarnings(state, after, session) : []
  } catch (error) {
    if (error instanceof Refusal) return []
    throw error
  }
}

import { formatDay } from '../calendar'
import { availableMinutes, preparationOf, weekWarnings } from '../planning'
import type { Preparation } from '../planning'
import { isFinished } from '../records'
import type { AthleteState, Clock, OnboardedState, Payload, PlannedSession } from '../records'
import { stateAfter, TRIAL_ID } from '../writes'

const FIGURES = / ?\d+( h\b| min\b)?/g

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
  const isShortened = before.sessions.some(
    ({ id, date, durationMin }) =>
      id === session.id && date === session.date && durationMin > session.durationMin,
  )
  // A limit that is now broken by less has other figures in its sentence, and is no news.
  const gist = (warning: string) => (isShortened ? warning.replace(FIGURES, '') : warning)
  const known = weekWarnings(before, session.date).map(gist)
  return [
    ...dayWarnings(session),
    ...weekWarnings(after, session.date).filter((each) => !known.includes(gist(each))),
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
  const after = stateAfter(state, clock, type, payload) as OnboardedState | null
  const session = after?.sessions.find(({ id }) => id === ('sessionId' in given ? given.sessionId : TRIAL_ID))
  return after && session ? newWarnings(state, after, session) : []
}

/** How the season that a setup or a new goal would start stands against its race. Null if it would be refused. */
export function preparationAfter<Type extends 'onboarded' | 'goalStarted'>(
  state: AthleteState,
  clock: Clock,
  type: Type,
  payload: Payload<Type>,
): Preparation | null {
  const after = stateAfter(state, clock, type, payload) as OnboardedState | null
  return after && preparationOf(after, clock.today)
}

/** What became of the athlete's own choices on weekdays that have just lost their time, a sentence each. */
export function closedDayNotes(before: OnboardedState, after: OnboardedState): string[] {
  return before.sessions.flatMap((session) => {
    const { id, date, name, isPinned } = session
    if (!isPinned || isFinished(session) || date < (after.asOf ?? '')) return []
    if (availableMinutes(after.profile, date) > 0 || availableMinutes(before.profile, date) === 0) return []
    const now = after.sessions.find((each) => each.id === id)?.date ?? date
    return `${name} ${now === date ? 'stays on' : 'moves to'} ${formatDay(now)}.`
  })
}

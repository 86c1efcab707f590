import { templateOf } from '../library'
import type { Paces } from '../library'
import { redescribed } from '../planning'
import { isFinished, isOnboarded, isSame, putRecords } from '../records'
import type { AthleteState, Day, OnboardedState, PlannedSession } from '../records'
import { wholeMinutesFor } from '../workout'

const PACES: (keyof Paces)[] = ['thresholdPaceSecPerKm', 'cssSecPer100m', 'pool']

/** A session that was chosen by its distance keeps that, so its minutes change. */
function retimed(session: PlannedSession, paces: Paces): PlannedSession {
  const { prescribed } = session
  const template = templateOf(prescribed)
  if (!template || prescribed.distanceM === undefined) return session
  const durationMin = wholeMinutesFor(template, paces, prescribed.distanceM)
  return { ...session, prescribed: { ...prescribed, durationMin } }
}

/** With the open sessions' names, distances and minutes at the athlete's paces. */
export function atPresentPaces(state: OnboardedState, today: Day): OnboardedState {
  const { profile } = state
  const changed = state.sessions.flatMap((session) => {
    const isPast = session.date < today
    if (isFinished(session) || (isPast && !session.isPinned)) return []
    const next = redescribed(isPast ? session : retimed(session, profile), profile)
    return isSame(next, session) ? [] : next
  })
  return putRecords(state, 'sessions', ...changed)
}

/** The sessions follow, whichever write changed the paces. */
export function atNewPaces({ profile: old }: AthleteState, state: AthleteState, today: Day): AthleteState {
  if (!old || !isOnboarded(state) || PACES.every((pace) => state.profile[pace] === old[pace])) return state
  return atPresentPaces(state, today)
}

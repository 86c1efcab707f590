import { templateOf } from '../library'
import type { Paces } from '../library'
import { redescribed } from '../planning'
import { isFinished, isSame, putRecords } from '../records'
import type { AthleteState, Day, PlannedSession } from '../records'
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

/** Whichever write changed the paces, the open sessions' names, distances and minutes follow. */
export function atNewPaces(before: AthleteState, state: AthleteState, today: Day): AthleteState {
  const [old, profile] = [before.profile, state.profile]
  if (!old || !profile || PACES.every((pace) => profile[pace] === old[pace])) return state
  const changed = state.sessions.flatMap((session) => {
    const isPast = session.date < today
    if (isFinished(session) || (isPast && !session.isPinned)) return []
    const next = redescribed(isPast ? session : retimed(session, profile), profile)
    return isSame(next, session) ? [] : next
  })
  return putRecords(state, 'sessions', ...changed)
}

import { secondsDone } from '@coach/engine/athlete'
import { raceSeconds } from '@coach/engine/race'
import { DISTANCE_NAMES, raceDistanceOf } from '@coach/engine/records'
import type { OnboardedState, PlannedSession } from '@coach/engine/records'
import { formatMinutes, formatTime } from '@coach/engine/units'
import { distanceWords, zoneWords } from '../../../components'

/** The line under a session's name on a hero card. Once it is done, its time is the one that it took. */
export function sessionLine(state: OnboardedState, session: PlannedSession): string {
  const { goal, profile } = state
  const { sport, zone, date, isRace, durationMin } = session
  const doneSec = secondsDone(state, session)
  if (isRace && doneSec !== undefined) return `Your time ${formatTime(doneSec)}`
  if (isRace && goal.raceDate === date)
    return `${goal.targetTimeSec === null ? 'Forecast' : 'Target'} ${formatTime(raceSeconds(state))}`
  const distance = doneSec === undefined && distanceWords(session, profile)
  if (isRace) return `${DISTANCE_NAMES[raceDistanceOf(state, session)]} · about ${formatMinutes(durationMin)}`
  const minutes = formatMinutes(doneSec === undefined ? durationMin : doneSec / 60)
  return `${distance ? `${minutes}, ${distance}` : minutes} · ${zoneWords(zone, sport)}`
}

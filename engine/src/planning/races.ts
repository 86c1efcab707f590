import { daysBetween } from '../calendar'
import { DISTANCE_WORDS, forecastFor, RACE_ZONES, runMetres } from '../race'
import { DISTANCE_NAMES, isTriathlon, RACE_TEMPLATE_ID } from '../records'
import type { Day, Distance, OnboardedState, PlannedSession } from '../records'
import { newSession, sessionIdOf } from './sessions'

const CLOSE_TO_GOAL_DAYS = 21

export const raceMinutes = (state: OnboardedState, distance: Distance): number =>
  Math.round(forecastFor(state, distance).predictedSec / 60)

/** A race's length is the forecast's and not the target's, since a target never changes a week's volume. */
export function raceSession(
  state: OnboardedState,
  distance: Distance,
  name: string,
  fields: Pick<PlannedSession, 'id' | 'date' | 'why'> & Partial<PlannedSession>,
): PlannedSession {
  const described = {
    templateId: RACE_TEMPLATE_ID,
    sport: 'run' as const,
    name,
    zone: RACE_ZONES[distance],
    durationMin: raceMinutes(state, distance),
    distanceM: isTriathlon(distance) ? null : Math.round(runMetres(distance)),
  }
  return newSession(state.user.id, described, { ...fields, isRace: true, raceDistance: distance })
}

export function goalRace(state: OnboardedState, date: Day): PlannedSession {
  const { distance, courseName } = state.goal
  return raceSession(state, distance, `Race day: ${courseName ?? DISTANCE_NAMES[distance]}`, {
    id: sessionIdOf(state.user.id, date, 'race'),
    date,
    why: 'This is what you trained for. Start calmly and follow your pacing.',
  })
}

/** For a tune-up that is over half the goal and within three weeks of it. Races in different sports compare by time. */
export function tuneUpWarning(state: OnboardedState, date: Day, distance: Distance): string | null {
  const { raceDate, distance: goal } = state.goal
  if (raceDate === null || date >= raceDate || daysBetween(date, raceDate) > CLOSE_TO_GOAL_DAYS) return null
  const size =
    isTriathlon(distance) === isTriathlon(goal) ? runMetres : (race: Distance) => raceMinutes(state, race)
  if (size(distance) <= size(goal) / 2) return null
  return `This is over half as long as your ${DISTANCE_WORDS[goal]} and within three weeks of it, so you may not recover in time. Take it gently, or choose a shorter or earlier race.`
}

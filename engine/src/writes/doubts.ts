import { ACTIVITY_NAMES, isNotableMove } from '../athlete'
import { formatDay } from '../calendar'
import { isOnboarded, isSame } from '../records'
import type { Activity, AthleteState, Clock, Payload, WriteType } from '../records'
import { formatMinutes, formatTime } from '../units'
import { stateAfter } from './apply'
import { isRoughlyAsLong } from './duplicates'

/** Over this, a workout that no session asked for is more often a slip of the thumb than a long day. */
const LONG_DAY_MIN = { bike: 420, run: 240, other: 420, swim: 150, strength: 150, mobility: 120 }

function onLength(state: AthleteState, activity: Activity): string | null {
  const minutes = activity.durationSec / 60
  const planned = state.sessions.find(({ id }) => id === activity.matchedSessionId)?.durationMin
  if (planned === undefined)
    return minutes > LONG_DAY_MIN[activity.sport] ? `${formatMinutes(minutes)} is a very long workout.` : null
  const isFarOff = minutes > Math.max(2 * planned, planned + 30) || minutes < planned / 4
  return isFarOff ? `That is ${formatMinutes(minutes)}, for a session of ${formatMinutes(planned)}.` : null
}

function onNewActivity(state: AthleteState, activity: Activity, today: string): (string | null)[] {
  const { id, sport, date, matchedSessionId } = activity
  const session = state.sessions.find((each) => each.id === matchedSessionId)
  // Two sessions of one day are two workouts, however alike.
  const twin = state.activities.find(
    (other) =>
      other.id !== id &&
      other.date === date &&
      other.sport === sport &&
      !(session && other.matchedSessionId) &&
      isRoughlyAsLong(other, activity),
  )
  return [
    session && session.date > today
      ? `This session is planned for ${formatDay(session.date)}, and would be saved as done today.`
      : null,
    twin
      ? `${formatDay(date)} already has a workout like it: ${ACTIVITY_NAMES[sport]}, ${formatMinutes(twin.durationSec / 60)}.`
      : null,
  ]
}

function onActivity(
  before: AthleteState,
  after: AthleteState,
  activity: Activity,
  today: string,
): (string | null)[] {
  const old = before.activities.find(({ id }) => id === activity.id)
  return [
    ...(old ? [] : onNewActivity(after, activity, today)),
    activity.durationSec === old?.durationSec ? null : onLength(after, activity),
    activity.isFlagged && !old?.isFlagged
      ? 'That distance in that time is faster than the world best, so it would count for nothing.'
      : null,
  ]
}

/** Only a new effort is in doubt. Going back to an earlier one is how a mistake is mended. */
function onForecast(
  { forecast: from, efforts }: AthleteState,
  { forecast: to }: AthleteState,
): string | null {
  if (!from || !to || !isNotableMove(from.predictedSec, to.predictedSec)) return null
  return !to.basis || efforts.some((effort) => isSame(effort, to.basis))
    ? null
    : `It would move your forecast from ${formatTime(from.predictedSec)} to ${formatTime(to.predictedSec)}.`
}

/**
 * Why a typed workout or result may be a mistake, a sentence each, to put to the athlete before it is saved. A write
 * that would be refused raises none.
 */
export function doubtsAbout<Type extends WriteType>(
  state: AthleteState,
  type: Type,
  payload: Payload<Type>,
  clock: Clock,
): string[] {
  if (!isOnboarded(state)) return []
  const after = stateAfter(state, clock, type, payload)
  if (!after) return []
  const changed = after.activities.filter((activity) => !state.activities.includes(activity))
  const doubts = changed.flatMap((activity) => onActivity(state, after, activity, clock.today))
  return [...doubts, onForecast(state, after)].filter((doubt) => doubt !== null)
}

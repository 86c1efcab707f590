import { formatDay } from '../calendar'
import { isImpossible } from '../race'
import { isSame, putRecords, Refusal } from '../records'
import type { Activity, Clock, Instant, OnboardedState } from '../records'
import { requireOnboarded } from './context'
import type { Handler } from './context'
import { combined, earlierImports, entryFor } from './duplicates'
import { afterRecording, recordActivities } from './recording'

/** The id of the activity that an import's entry becomes, unless it is a duplicate. */
export function importedId(writeId: string, index: number): string {
  return `${writeId}-${index}`
}

/** Why an activity can't be imported, or null. Far to the east of the athlete's timezone it is already tomorrow. */
export function importProblem(
  { date, start }: Pick<Activity, 'date' | 'start'>,
  clock: Clock,
): string | null {
  return date > clock.today && Date.parse(start) > Date.parse(clock.now)
    ? `An activity cannot start in the future (${formatDay(date)} ${date.slice(0, 4)}).`
    : null
}

/** A duplicate adds no activity, but the one on record takes what the recording knows better. */
function importOne(state: OnboardedState, incoming: Activity, now: Instant): OnboardedState {
  const [earlier, ...otherParts] = earlierImports(state, incoming)
  if (earlier) {
    const activity = otherParts.length > 0 ? earlier : combined(earlier, incoming)
    return isSame(activity, earlier) ? state : recordActivities(state, activity)
  }
  const entry = entryFor(state, incoming, now)
  if (!entry) return recordActivities(state, incoming)
  const { id, rpe, matchedSessionId, isLeftOut, finishSec, distanceM, avgHr } = entry
  return recordActivities(state, {
    ...incoming,
    ...{ id, rpe, matchedSessionId, isLeftOut, finishSec, isMatchChosen: true, isSportUnknown: undefined },
    // A typed distance is the whole workout's, and the recording may be one part of it.
    distanceM: incoming.distanceM ?? (incoming.durationSec > 0.7 * entry.durationSec ? distanceM : null),
    avgHr: incoming.avgHr ?? avgHr,
  })
}

export const activitiesImported: Handler<'activitiesImported'> = (unchecked, payload, context) => {
  const before = requireOnboarded(unchecked)
  const imported = payload.activities.reduce((state, recording, index) => {
    const problem = importProblem(recording, context)
    if (problem) throw new Refusal(problem, 'invalid', 'start')
    const incoming: Activity = {
      ...recording,
      id: importedId(context.writeId, index),
      userId: state.user.id,
      source: 'import',
      start: new Date(recording.start).toISOString(),
      rpe: null,
      matchedSessionId: null,
      isFlagged: isImpossible(recording),
    }
    return importOne(state, incoming, context.now)
  }, before)
  const state = afterRecording(before, imported, context.today)
  const connection = state.connections.find(({ id }) => id === payload.connectionId)
  return connection ? putRecords(state, 'connections', { ...connection, lastSyncAt: context.now }) : state
}

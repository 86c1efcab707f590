import { activitiesOf, activityOf } from '../records'
import type { Activity, ActivitySport, Day, OnboardedState, Payload, PlannedSession } from '../records'
import { typedActivity } from './activities'
import type { WriteContext } from './context'
import { recordingOf } from './duplicates'

export type Done = Payload<'sessionDone'>

/** A session marked done on a later day counts on its own day; one done early counts on the day it was done. */
export function entryOf(
  state: OnboardedState,
  session: { date: Day; sport: ActivitySport; isRace: boolean },
  payload: Done,
  context: WriteContext,
): Activity {
  const date = session.date < context.day ? session.date : context.day
  const finish = session.isRace ? payload.test?.run : undefined
  const figures = finish && { durationSec: finish.timeSec, distanceM: finish.distanceM }
  const entry = typedActivity(state, { ...payload, ...figures, sport: session.sport, date }, context)
  const finishSec =
    finish?.timeSec ?? (session.isRace && !payload.distanceM ? payload.durationSec : undefined)
  return finishSec ? { ...entry, finishSec } : entry
}

/** The activities that a completion stands for, the main one first. A watch's figures stay, and gain the effort. */
export function activitiesFor(
  state: OnboardedState,
  entry: Activity,
  session?: PlannedSession,
): [Activity, ...Activity[]] {
  const held = session && activityOf(state, session)
  const [main, ...others] = held
    ? [held, ...activitiesOf(state, session).filter((part) => part !== held)]
    : recordingOf(state, entry, session)
  const match = { matchedSessionId: session?.id ?? null, isMatchChosen: true }
  if (!main) return [{ ...entry, ...match }]
  const { id, start, date, avgHr, isLeftOut } = main
  const completed =
    main.source === 'import'
      ? { ...main, rpe: entry.rpe, distanceM: main.distanceM ?? (others.length > 0 ? null : entry.distanceM) }
      : { ...entry, id, start, date, avgHr, isLeftOut, distanceM: entry.distanceM ?? main.distanceM }
  // The same race given again in minutes is no correction of its finish.
  const stands = main.source === 'import' || Math.abs(entry.durationSec - main.durationSec) < 60
  const finishSec = entry.finishSec ?? (stands ? main.finishSec : undefined)
  return [
    { ...completed, ...match, ...(finishSec && { finishSec }) },
    ...others.map((part) => ({ ...part, ...match })),
  ]
}

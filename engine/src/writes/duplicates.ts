import { endMs, possibleWorkouts, wholeOf } from '../athlete'
import { daysBetween, MINUTE_MS } from '../calendar'
import type { Activity, Instant, OnboardedState, PlannedSession } from '../records'
import { isSportOf, misfit } from './misfit'

type Timed = Pick<Activity, 'durationSec'>

const isNear = (a: number, b: number, share: number, least = 0): boolean =>
  Math.abs(a - b) <= Math.max(least, share * Math.max(a, b))

export const isRoughlyAsLong = (a: Timed, b: Timed): boolean => isNear(a.durationSec, b.durationSec, 0.3, 300)

const byLengthNear =
  ({ durationSec }: Timed) =>
  (a: Timed, b: Timed): number =>
    Math.abs(a.durationSec - durationSec) - Math.abs(b.durationSec - durationSec)

/** Two clocks differ a little, so the recordings must share half of the shorter one. */
function overlap(a: Activity, b: Activity): boolean {
  const [fromA, fromB, toA, toB] = [Date.parse(a.start), Date.parse(b.start), endMs(a), endMs(b)]
  return 2 * (Math.min(toA, toB) - Math.max(fromA, fromB)) >= Math.min(toA - fromA, toB - fromB)
}

/** A format with no word for the sport calls it "other", and the athlete may have put the file's word right. */
function mayBeSameSport(old: Activity, incoming: Activity): boolean {
  const isInDoubt = old.isCorrected || old.sport === 'other' || incoming.sport === 'other'
  return old.sport === incoming.sport || (isInDoubt && isRoughlyAsLong(old, incoming))
}

/** The imports on record of this very workout: by its id, or through another watch or platform. */
export function earlierImports({ activities }: OnboardedState, incoming: Activity): Activity[] {
  return activities.filter(
    (old) =>
      old.source === 'import' &&
      ((old.externalId !== null && old.externalId === incoming.externalId) ||
        (Math.abs(daysBetween(old.date, incoming.date)) <= 1 &&
          mayBeSameSport(old, incoming) &&
          overlap(old, incoming))),
  )
}

/** The longer one, unless both went as far: then the extra time is pauses, or a device that was left running. */
function isFuller(a: Activity, b: Activity): boolean {
  if (a.isFlagged !== b.isFlagged) return b.isFlagged
  if (a.sport !== b.sport) return b.sport === 'other'
  if (isNear(a.durationSec, b.durationSec, 0.05)) return false
  const isSameWay = !!a.distanceM && !!b.distanceM && isNear(a.distanceM, b.distanceM, 0.05)
  return isSameWay ? a.durationSec < b.durationSec : a.durationSec > b.durationSec
}

/** One activity from two recordings: the fuller one's figures, and the other's where it has none. */
export function combined(old: Activity, incoming: Activity): Activity {
  if (old.isCorrected || old.externalId === incoming.externalId) return old
  const [main, other] = isFuller(incoming, old) ? [incoming, old] : [old, incoming]
  const { sport, isSportUnknown, start, date, durationSec, externalId } = main
  // A distance or a lap means nothing beside another recording's time.
  const spare = !other.isFlagged && isNear(durationSec, other.durationSec, 0.05) ? other : undefined
  return {
    ...old,
    ...{ sport, isSportUnknown, start, date, durationSec, externalId },
    distanceM: main.distanceM ?? spare?.distanceM ?? null,
    avgHr: main.avgHr ?? other.avgHr,
    detail: main.detail ?? spare?.detail,
  }
}

const unplannedImports = ({ activities }: OnboardedState, date: string): Activity[] =>
  activities.filter(
    (each) => each.date === date && each.source === 'import' && !each.matchedSessionId && !each.isFlagged,
  )

/** The recording that a "Mark done" entry speaks of, where it came first and finished no session. */
export function recordingOf(state: OnboardedState, entry: Activity, session?: PlannedSession): Activity[] {
  const wholes = possibleWorkouts(unplannedImports(state, entry.date))
    .map((parts) => ({ ...wholeOf(parts), parts }))
    .filter((whole) => isSameKind(state, entry, session, whole))
  return wholes.sort(byLengthNear(entry))[0]?.parts ?? []
}

/** A typed entry has rounded minutes and no real start, so its sport and a rough length must do. */
function isSameKind(
  state: OnboardedState,
  entry: Activity,
  session: PlannedSession | undefined,
  workout: Activity,
): boolean {
  // A warm-up can last as long as its race, and a whole triathlon's entry gives way to its last leg.
  if (session?.isRace) return misfit(state, session, workout) !== null
  const isSameSport = entry.sport === workout.sport || (session !== undefined && isSportOf(session, workout))
  return isSameSport && isRoughlyAsLong(entry, workout)
}

/** Whether a workout of another day is more like this session than like any that is still open. */
function fitsBest(state: OnboardedState, session: PlannedSession, workout: Activity): boolean {
  const misfitTo = (each: PlannedSession): number => misfit(state, each, workout) ?? Infinity
  const open = state.sessions.filter(({ status }) => status === 'planned')
  return misfitTo(session) < Math.min(...open.map(misfitTo))
}

const LONGEST_TYPED_AHEAD_MS = 180 * MINUTE_MS

/** The typed entry for an import, or for the workout that it is the last part of. */
export function entryFor(state: OnboardedState, incoming: Activity, now: Instant): Activity | undefined {
  const entries = state.activities.filter(
    ({ source, date }) => source === 'manual' && Math.abs(daysBetween(date, incoming.date)) <= 1,
  )
  if (entries.length === 0 || incoming.isFlagged) return undefined
  const sameDay = [...unplannedImports(state, incoming.date), incoming].sort((a, b) => endMs(a) - endMs(b))
  const workouts = possibleWorkouts(sameDay)
    .filter((parts) => parts.includes(incoming))
    .map(wholeOf)
  const found = entries.filter((entry) => {
    const session = state.sessions.find(({ id }) => id === entry.matchedSessionId)
    // A workout that began hours after the entry was typed is a second one.
    const aheadMs = Date.parse(incoming.start) - Date.parse(entry.enteredAt ?? now) - entry.durationSec * 1000
    if (aheadMs >= LONGEST_TYPED_AHEAD_MS && incoming.start <= now) return false
    return workouts.some(
      (workout) =>
        isSameKind(state, entry, session, workout) &&
        (entry.date === workout.date || (session !== undefined && fitsBest(state, session, workout))),
    )
  })
  found.sort(byLengthNear(incoming))
  return found.find(({ date }) => date === incoming.date) ?? found[0]
}

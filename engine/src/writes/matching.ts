import { MINUTE_MS } from '../calendar'
import { findTemplate } from '../library'
import { activityOf } from '../records'
import type { Activity, Instant, OnboardedState, Payload, PlannedSession } from '../records'
import { stampKey } from './stamps'

export type Incoming = Payload<'activitiesImported'>['activities'][number]

const isNear = (a: number, b: number, share: number, least = 0): boolean =>
  Math.abs(a - b) <= Math.max(least, share * Math.max(a, b))

function closest<Item>(items: Item[], gap: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) => (best && gap(best) <= gap(item) ? best : item),
    undefined,
  )
}

/**
 * One workout through two watches or platforms. Some count pauses in the duration and some don't, so the same
 * distance will do too; and a format with no word for the sport calls it "other".
 */
function isSameRecording(old: Activity, incoming: Incoming): boolean {
  if (
    old.source !== 'import' ||
    (old.sport !== incoming.sport && ![old.sport, incoming.sport].includes('other'))
  ) {
    return false
  }
  const apartMs = Math.abs(Date.parse(old.start) - Date.parse(incoming.start))
  if (apartMs > Math.min(5 * MINUTE_MS, 500 * old.durationSec, 500 * incoming.durationSec)) return false
  const isSameWay =
    old.distanceM !== null && incoming.distanceM !== null && isNear(old.distanceM, incoming.distanceM, 0.05)
  return isSameWay || isNear(old.durationSec, incoming.durationSec, 0.1, 120)
}

export function earlierImport({ activities }: OnboardedState, incoming: Incoming): Activity | undefined {
  return (
    activities.find(({ externalId }) => externalId !== null && externalId === incoming.externalId) ??
    activities.find((old) => isSameRecording(old, incoming))
  )
}

type Planned = Pick<Activity, 'sport'> & Pick<PlannedSession, 'templateId'>

/** A watch calls a planned walk "other". */
function isSportOf(session: Planned, { sport }: Pick<Activity, 'sport'>): boolean {
  return session.sport === sport || (sport === 'other' && findTemplate(session.templateId)?.role === 'walk')
}

type Timed = Pick<Activity, 'durationSec'>
const isRoughlyAsLong = (a: Timed, b: Timed): boolean => isNear(a.durationSec, b.durationSec, 0.3, 300)

/** The import that a "Mark done" entry speaks of, where it came first and finished no session. */
export function unplannedImport(
  { activities }: OnboardedState,
  session: Planned,
  entry: Timed & Pick<Activity, 'date'>,
): Activity | undefined {
  const imports = activities.filter(
    (old) =>
      old.source === 'import' &&
      old.matchedSessionId === null &&
      !old.isFlagged &&
      old.date === entry.date &&
      isSportOf(session, old) &&
      isRoughlyAsLong(old, entry),
  )
  return closest(imports, (old) => Math.abs(old.durationSec - entry.durationSec))
}

/**
 * The "Mark done" entry for this workout. Its start is only the time of the tap and its minutes are rounded, so the
 * day and a rough length must do. A workout that began hours after the tap is a second one.
 */
export function markedDone(state: OnboardedState, incoming: Incoming, now: Instant): Activity | undefined {
  const entries = state.activities.filter((old) => {
    if (old.source !== 'manual' || old.date !== incoming.date) return false
    const session = state.sessions.find(({ id }) => id === old.matchedSessionId)
    // A whole triathlon is marked done as one entry, and its last leg takes that entry's place.
    if (session?.isRace && old.sport === 'other')
      return incoming.sport === 'run' || incoming.sport === 'other'
    const tappedAt = (session && state.stamps[stampKey('session', 'status', session.id)]) ?? old.start
    const afterTapMs = Date.parse(incoming.start) - Date.parse(tappedAt) - old.durationSec * 1000
    return (
      (old.sport === incoming.sport || (session !== undefined && isSportOf(session, incoming))) &&
      isRoughlyAsLong(old, incoming) &&
      (afterTapMs < 180 * MINUTE_MS || incoming.start > now)
    )
  })
  return closest(entries, (old) => Math.abs(old.durationSec - incoming.durationSec))
}

export interface Match {
  session: PlannedSession
  /** An earlier import that held the session and fits it less well, such as the jog before it. */
  displaced: Activity | undefined
}

/** The day's open session in that sport that is nearest in length. A few minutes don't finish a long session. */
export function plannedMatch(state: OnboardedState, incoming: Incoming): Match | undefined {
  const gap = (session: PlannedSession, { durationSec }: Timed): number =>
    Math.abs(session.durationMin * 60 - durationSec)
  const matches = state.sessions
    .filter((session) => session.date === incoming.date && isSportOf(session, incoming))
    .filter(({ durationMin }) => incoming.durationSec / 60 >= Math.min(20, durationMin / 3))
    .map((session) => ({
      session,
      displaced: activityOf(state, session),
    }))
  const open = matches.filter(({ session }) => session.status === 'planned')
  const heldByWorse = matches.filter(
    ({ session, displaced }) => displaced?.rpe === null && gap(session, incoming) < gap(session, displaced),
  )
  return closest(open.length > 0 ? open : heldByWorse, ({ session }) => gap(session, incoming))
}

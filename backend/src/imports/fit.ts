import { Refusal } from '@coach/engine/records'
import type { ActivitySport } from '@coach/engine/records'
import { allMessages, sessionsOnly } from './fitMessages'
import type { Message, Messages } from './fitMessages'
import { firstSportNamed } from './sports'
import { COURSE, heartRate, Mean, measured, NotAnActivity, summarise, WORKOUT } from './summary'
import type { Recording, Summary } from './summary'

const SPORTS: Record<string, ActivitySport> = {
  running: 'run',
  cycling: 'bike',
  swimming: 'swim',
  mobility: 'mobility',
}
/** Under these, the sub-sport says what was done. */
const BROAD_SPORTS = ['generic', 'training', 'fitness_equipment']

export function isFit(bytes: Buffer): boolean {
  return bytes.toString('latin1', 8, 12) === '.FIT'
}

function sportOf({ sport = 'generic', sub_sport = '' }: Message): ActivitySport {
  if (BROAD_SPORTS.includes(`${sport}`)) return firstSportNamed(`${sub_sport}`)
  return `${sub_sport}`.startsWith('e_bike') ? 'other' : (SPORTS[sport] ?? 'other')
}

const msOf = (date: Date | undefined): number | undefined =>
  date instanceof Date ? date.getTime() : undefined

function fromRecords(records: Message[]): Omit<Recording, 'sport'> {
  const hr = new Mean()
  let [first, last, nearest, furthest] = [Infinity, -Infinity, Infinity, 0]
  for (const { timestamp, distance, heart_rate } of records) {
    const ms = msOf(timestamp)
    if (ms === undefined) continue
    first = Math.min(first, ms)
    last = Math.max(last, ms)
    if (distance !== undefined)
      [nearest, furthest] = [Math.min(nearest, distance), Math.max(furthest, distance)]
    hr.add(heartRate(heart_rate))
  }
  return {
    startMs: first,
    durationSec: (last - first) / 1000,
    distanceM: furthest - nearest,
    avgHr: hr.value,
  }
}

/** A session's own totals, and its records for any that the device left out. */
function fromSession(session: Message, records: Message[]): Recording {
  const durationSec = measured(session.total_timer_time) ?? measured(session.total_elapsed_time)
  const elapsedMs = 1000 * (measured(session.total_elapsed_time) ?? durationSec ?? Infinity)
  // Some watches write their sessions first, so `timestamp` is the end only where there is nothing better.
  const startMs = msOf(session.start_time) ?? (msOf(session.timestamp) ?? NaN) - elapsedMs
  const distanceM = measured(session.total_distance)
  const own = {
    sport: sportOf(session),
    startMs,
    durationSec,
    distanceM,
    avgHr: heartRate(session.avg_heart_rate),
  }
  if (durationSec && distanceM) return own
  const isDated = Number.isFinite(startMs)
  const during = ({ timestamp }: Message): boolean => {
    const ms = msOf(timestamp) ?? NaN
    return !isDated || (ms >= startMs && ms <= startMs + elapsedMs)
  }
  const recorded = fromRecords(records.filter(during))
  return {
    ...own,
    startMs: isDated ? startMs : recorded.startMs,
    durationSec: durationSec ?? recorded.durationSec,
    distanceM: distanceM ?? recorded.distanceM,
  }
}

function recordingsIn({
  file_id = [],
  session = [],
  lap = [],
  record = [],
  sport = [],
}: Messages): Recording[] {
  const type = file_id[0]?.type ?? 'activity'
  if (type === 'course') throw new Refusal(COURSE)
  if (type === 'workout') throw new Refusal(WORKOUT)
  if (type !== 'activity' && session.length === 0) {
    throw new NotAnActivity('This FIT file holds settings or daily health data, not a recorded activity.')
  }
  const legs = session.filter(
    (leg) => leg.sport !== 'transition' && (leg.sport !== 'multisport' || session.length === 1),
  )
  if (session.length > 0) return legs.map((leg) => fromSession(leg, record))
  // A watch that ran flat or crashed writes no session. What it recorded until then still counts.
  const sports = new Set([...sport, ...lap].filter((message) => message.sport !== undefined).map(sportOf))
  const only = (sports.size === 1 && [...sports][0]) || 'other'
  return record.length > 1
    ? [{ sport: only, ...fromRecords(record) }]
    : lap.map((one) => fromSession(one, []))
}

/** Whether the track would add nothing. A distance of 0 is normal on a trainer, but a run's is worth looking for. */
function hasTotals(session: Message): boolean {
  const sport = sportOf(session)
  const isDistanceKnown = sport === 'run' ? !!session.total_distance : session.total_distance !== undefined
  return (
    !!session.start_time &&
    !!session.total_timer_time &&
    (isDistanceKnown || sport === 'strength' || sport === 'mobility')
  )
}

export async function readFit(bytes: Buffer): Promise<Summary[]> {
  const sessions = sessionsOnly(bytes)
  if (sessions.length > 0 && sessions.every(hasTotals)) return summarise(recordingsIn({ session: sessions }))
  const [first, ...chained] = await allMessages(bytes)
  // Files chained after an activity are further activities, or only the heart rates from a chest strap.
  return summarise([first ?? {}, ...chained.filter(({ session }) => session)].flatMap(recordingsIn))
}

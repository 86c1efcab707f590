import { MINUTE_MS } from '@coach/engine/calendar'
import { Refusal } from '@coach/engine/records'
import type { ActivitySport, Lap } from '@coach/engine/records'
import { COURSE, measured, NotAnActivity, WORKOUT } from '../recording'
import type { RecordedLap, Recording, Totals } from '../recording'
import { sportNamed } from '../sports'
import { meanOf, sumOf } from '../tracks/sums'
import { heartRate, Track } from '../tracks/track'
import { decode } from './fitMessages'
import type { Message, Messages } from './fitMessages'

const SPORTS: Record<string, ActivitySport> = {
  running: 'run',
  cycling: 'bike',
  swimming: 'swim',
  mobility: 'mobility',
}
/** Under these, the sub-sport says what was done. Here are those whose name doesn't. */
const BROAD_SPORTS = ['generic', 'training', 'fitness_equipment']
const SUB_SPORTS: [ActivitySport, RegExp][] = [
  ['run', /^(?:street|trail|track|ultra|obstacle)$/],
  ['bike', /^(?:road|mountain\w*|downhill|recumbent|cyclocross|bmx|enduro|commuting|mixed_surface)$/],
  ['swim', /^open_water$/],
  ['other', /^(?:elliptical|stair_climbing|cardio_training|hiit|breathing)$/],
]
const LAP_KINDS: Record<string, Lap['kind']> = {
  warmup: 'warmup',
  rest: 'recovery',
  recovery: 'recovery',
  cooldown: 'cooldown',
}
const FURTHEST_OFFSET_MIN = 14 * 60

export function isFit(bytes: Buffer): boolean {
  return bytes.toString('latin1', 8, 12) === '.FIT'
}

function sportOf({ sport = 'generic', sub_sport = '' }: Message): ActivitySport | undefined {
  const subSport = `${sub_sport}`
  if (!BROAD_SPORTS.includes(`${sport}`))
    return subSport.startsWith('e_bike') ? 'other' : (SPORTS[sport] ?? 'other')
  return SUB_SPORTS.find(([, names]) => names.test(subSport))?.[0] ?? sportNamed(subSport)
}

const msOf = (date: Date | undefined): number | undefined =>
  date instanceof Date ? date.getTime() : undefined

/** Some apps write a local time of 1989. */
function offsetOf({ timestamp, local_timestamp }: Message = {}): number | undefined {
  const minutes = ((msOf(local_timestamp) ?? NaN) - (msOf(timestamp) ?? NaN)) / MINUTE_MS
  return Math.abs(minutes) <= FURTHEST_OFFSET_MIN ? Math.round(minutes) : undefined
}

function trackOf(records: Message[]): Track {
  const track = new Track()
  for (const record of records) {
    track.add({
      ms: msOf(record.timestamp),
      latitude: record.position_lat,
      longitude: record.position_long,
      counterM: record.distance,
      heightM: record.enhanced_altitude ?? record.altitude,
      hr: record.heart_rate,
      watts: record.power,
    })
  }
  return track
}

/** Of a session or a lap. */
function totalsOf(message: Message): Totals {
  const elapsedSec = measured(message.total_elapsed_time)
  const sec = measured(message.total_timer_time) ?? elapsedSec
  const elapsedMs = 1000 * (elapsedSec ?? sec ?? NaN)
  // Some watches write their sessions first, so `timestamp` is the end only where there is nothing better.
  const startMs = msOf(message.start_time) ?? measured((msOf(message.timestamp) ?? NaN) - elapsedMs)
  return {
    startMs,
    endMs: measured((startMs ?? NaN) + elapsedMs),
    sec,
    metres: measured(message.total_distance),
    hr: heartRate(message.avg_heart_rate),
    watts: measured(message.avg_power),
  }
}

function lapOf(lap: Message): RecordedLap {
  const { sec = 0, metres, hr, watts } = totalsOf(lap)
  return {
    sec,
    metres,
    hr,
    watts,
    kind: LAP_KINDS[lap.intensity ?? ''],
    isDrill: lap.swim_stroke === 'drill',
  }
}

/** For each session, the messages from its start to that of the next. */
function bySession(starts: number[], messages: Message[], timeOf: (message: Message) => number | undefined) {
  const groups = starts.map((): Message[] => [])
  let at = 0
  for (const message of messages) {
    while ((timeOf(message) ?? NaN) >= (starts[at + 1] ?? NaN)) at++
    groups[at]?.push(message)
  }
  return groups
}

function sessionsIn({ session = [], lap = [], record = [] }: Messages): Recording[] {
  const startOf = (message: Message): number => totalsOf(message).startMs ?? 0
  const sessions = session.toSorted((a, b) => startOf(a) - startOf(b))
  const starts = sessions.map(startOf)
  const records = bySession(starts, record, ({ timestamp }) => msOf(timestamp))
  // A lap can start a second before its session does.
  const laps = bySession(starts, lap, (each) => startOf(each) + 500 * (totalsOf(each).sec ?? 0))
  return sessions.flatMap((leg, index) =>
    leg.sport === 'transition' || (leg.sport === 'multisport' && sessions.length > 1)
      ? []
      : {
          sport: sportOf(leg),
          stated: totalsOf(leg),
          track: trackOf(records[index] ?? []),
          laps: laps[index]?.map(lapOf),
        },
  )
}

/** A watch that ran flat or crashed writes no session. What it recorded until then still counts. */
function unfinished({ sport = [], lap = [], record = [] }: Messages): Recording {
  const sports = new Set([...sport, ...lap].filter((message) => message.sport !== undefined).map(sportOf))
  const laps = lap.map(lapOf)
  const stated = lap[0] && {
    startMs: totalsOf(lap[0]).startMs,
    sec: sumOf(laps, ({ sec }) => sec),
    metres: measured(sumOf(laps, ({ metres = 0 }) => metres)),
    hr: meanOf(laps, ({ hr }) => hr),
  }
  return {
    sport: sports.size === 1 ? [...sports][0] : undefined,
    track: trackOf(record),
    laps,
    stated: record.length > 1 ? undefined : stated,
  }
}

function recordingsIn(messages: Messages): Recording[] {
  const type = messages.file_id?.[0]?.type ?? 'activity'
  if (type === 'workout') throw new Refusal(WORKOUT)
  if (type === 'course') return [{ sport: undefined, track: trackOf(messages.record ?? []), refusal: COURSE }]
  if (type !== 'activity' && !messages.session)
    throw new NotAnActivity('This FIT file holds settings or daily health data, not a recorded activity.')
  const utcOffsetMin = offsetOf(messages.activity?.[0])
  const recordings = messages.session ? sessionsIn(messages) : [unfinished(messages)]
  return recordings.map((recording) => ({ ...recording, utcOffsetMin }))
}

export async function readFit(bytes: Buffer): Promise<Recording[]> {
  const [first = {}, ...chained] = await decode(bytes)
  // Files chained after an activity are further activities, or only the heart rates from a chest strap.
  return [first, ...chained.filter(({ session }) => session)].flatMap(recordingsIn)
}

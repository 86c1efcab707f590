import { Refusal } from '@coach/engine/records'
import { COURSE, measured, WORKOUT } from '../recording'
import type { RecordedLap, Recording } from '../recording'
import { utcOffsetOf } from '../utcOffset'
import { sportNamed } from '../sports'
import { meanOf, sumOf } from '../tracks/sums'
import { heartRate, Track } from '../tracks/track'
import type { Point } from '../tracks/track'
import { xmlNumber, xmlTime } from './xml'
import type { XmlReader } from './xml'

const POOL_LENGTHS_M = [25, 22.86, 100 / 3, 20]
/** In metres a second. Without a rest, only a pace under a walker's tells a swim from a treadmill. */
const SWIMMING = { fastest: 2, surely: 1.2 }

const POINT_FIELDS = new Map<string, keyof Point>([
  ['LatitudeDegrees', 'latitude'],
  ['LongitudeDegrees', 'longitude'],
  ['AltitudeMeters', 'heightM'],
  ['DistanceMeters', 'counterM'],
  ['Watts', 'watts'],
])

const newActivity = (sport: string) => ({
  /** The schema knows only Running, Biking and Other, so notes and a plan's name may say more. */
  titles: [sport],
  id: '',
  start: '',
  laps: [] as RecordedLap[],
  track: new Track(),
})
type Activity = ReturnType<typeof newActivity>

/** Garmin Connect calls a pool swim Other. It has no positions, and every lap is a whole number of lengths. */
function isPoolSwim({ laps, track }: Activity): boolean {
  const swum = laps.flatMap(({ sec, metres }) => (metres ? { sec, metres } : []))
  const speed = sumOf(swum, ({ metres }) => metres) / sumOf(swum, ({ sec }) => sec)
  const fits = (length: number): boolean =>
    swum.every(({ metres }) => Math.abs(metres - length * Math.round(metres / length)) < 0.5)
  const fastest = swum.length < laps.length ? SWIMMING.fastest : SWIMMING.surely
  return !track.hasPositions && speed < fastest && POOL_LENGTHS_M.some(fits)
}

function recordingOf(activity: Activity): Recording {
  const { titles, id, start, laps, track } = activity
  return {
    sport: sportNamed(...titles) ?? (isPoolSwim(activity) ? 'swim' : undefined),
    track,
    laps,
    utcOffsetMin: utcOffsetOf(start),
    stated: {
      startMs: xmlTime(start) ?? track.ms.find(Number.isFinite) ?? xmlTime(id),
      sec: measured(sumOf(laps, ({ sec }) => sec)),
      metres: measured(sumOf(laps, ({ metres = 0 }) => metres)),
      hr: meanOf(laps, ({ hr }) => hr),
      watts: meanOf(laps, ({ watts }) => watts),
    },
  }
}

function closeInLap(lap: RecordedLap, name: string, parent: string | undefined, text: string): void {
  if (name === 'TotalTimeSeconds') lap.sec = measured(xmlNumber(text)) ?? 0
  else if (name === 'DistanceMeters') lap.metres = measured(xmlNumber(text))
  else if (name === 'AvgWatts') lap.watts = measured(xmlNumber(text))
  else if (name === 'Intensity' && text.trim() === 'Resting') lap.kind = 'recovery'
  else if (parent === 'AverageHeartRateBpm') lap.hr = heartRate(xmlNumber(text))
}

function closeInPoint(point: Point, name: string, parent: string | undefined, text: string): void {
  const field = parent === 'HeartRateBpm' ? 'hr' : POINT_FIELDS.get(name)
  if (field) point[field] = xmlNumber(text)
  else if (name === 'Time') point.ms = xmlTime(text)
}

/** Each Activity or Course is a recording, also inside a multisport session, whose transitions are left out. */
export function tcxReader(): XmlReader {
  const recordings: Recording[] = []
  let activity: Activity | undefined
  let lap: RecordedLap | undefined
  let point: Point | undefined
  let hasWorkout = false

  return {
    open(name, attributes) {
      if (name === 'Trackpoint') point = {}
      else if (name === 'Activity' || name === 'Course') activity = newActivity(attributes.Sport ?? '')
      else if (name === 'Lap' && activity) {
        activity.start ||= attributes.StartTime ?? ''
        activity.laps.push((lap = { sec: 0 }))
      } else if (name === 'Workout') hasWorkout = true
    },
    close(name, text, parents) {
      const parent = parents[parents.length - 1]
      if (name === 'Trackpoint') {
        activity?.track.add(point ?? {})
        point = undefined
      } else if (point) closeInPoint(point, name, parent, text)
      else if (name === 'Lap') lap = undefined
      else if (lap) closeInLap(lap, name, parent, text)
      else if (!activity) return
      else if (name === 'Id' && parent === 'Activity') activity.id = text
      else if ((name === 'Notes' && parent === 'Activity') || (name === 'Name' && parent === 'Plan'))
        activity.titles.push(text)
      else if (name === 'Activity' || name === 'Course') {
        recordings.push({ ...recordingOf(activity), refusal: name === 'Course' ? COURSE : undefined })
        activity = undefined
      }
    },
    finish() {
      if (hasWorkout && recordings.length === 0) throw new Refusal(WORKOUT)
      return recordings
    },
  }
}

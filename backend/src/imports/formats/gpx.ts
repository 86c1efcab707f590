import type { ActivitySport } from '@coach/engine/records'
import type { Recording } from '../recording'
import { utcOffsetOf } from '../utcOffset'
import { sportNamed } from '../sports'
import { Track } from '../tracks/track'
import type { Point } from '../tracks/track'
import { xmlNumber, xmlTime } from './xml'
import type { XmlReader } from './xml'

const UNTIMED_ROUTE = 'This is a route with no recorded times, not an activity.'
const PLANNED_ROUTE = "This is a planned route, not a recorded activity. Its times are a planner's estimates."

/** Strava's older exports give the type as a number. */
const STRAVA_TYPES: Record<number, ActivitySport> = { 1: 'bike', 9: 'run', 16: 'swim', 17: 'bike', 53: 'run' }
const UNTYPED = /^(?:|other|generic|unknown|uncategorized|activity|track|workout)$/i
const PLANNERS = /planner|planer|b(?:ike)?router|graphhopper|openrouteservice|plotaroute/i

function sportOf(type: string, titles: string[]): ActivitySport | undefined {
  if (UNTYPED.test(type)) return sportNamed(...titles)
  return /^\d+$/.test(type) ? (STRAVA_TYPES[Number(type)] ?? 'other') : sportNamed(type)
}

/** A receiver gives a fix on the beat of a second. Komoot's planner works times out to the millisecond. */
function isOffTheBeat(times: number[]): boolean {
  const off = times.filter((ms, index) => Math.abs(((ms - (times[index - 1] ?? ms)) % 1000) - 500) < 480)
  return off.length > 0.75 * times.length
}

function refusalOf(track: Track, isRoute: boolean, creator: string): string | undefined {
  const times = track.ms.filter(Number.isFinite)
  const [first] = times
  if (first === undefined || first === times.at(-1)) return UNTIMED_ROUTE
  if (track.hasSensors) return undefined
  const startsAtNewYear = first === Date.UTC(new Date(first).getUTCFullYear())
  const isPlanned =
    isRoute || startsAtNewYear || PLANNERS.test(creator) || (/komoot/i.test(creator) && isOffTheBeat(times))
  return isPlanned ? PLANNED_ROUTE : undefined
}

const newWay = () => ({ name: '', type: '', firstTime: '', track: new Track() })

/** Each track is a recording. GPX has no totals, and the gap between two segments is a pause. */
export function gpxReader(fileName: string): XmlReader {
  const found = { trk: [] as Recording[], rte: [] as Recording[] }
  let [creator, title] = ['', '']
  let way = newWay()
  let point: Point | undefined

  function closeInPoint(inside: Point, name: string, text: string): void {
    if (name === 'trkpt' || name === 'rtept') {
      way.track.add(inside)
      point = undefined
    } else if (name === 'time') {
      inside.ms = xmlTime(text)
      way.firstTime ||= text
    } else if (name === 'ele') inside.heightM = xmlNumber(text)
    else if (name === 'hr' || name === 'heartrate') inside.hr = xmlNumber(text)
    else if (name === 'power' || name === 'PowerInWatts') inside.watts = xmlNumber(text)
  }

  function endWay(kind: keyof typeof found): void {
    const { name, type, firstTime, track } = way
    found[kind].push({
      sport: sportOf(type, [name, title, fileName]),
      track,
      utcOffsetMin: utcOffsetOf(firstTime),
      refusal: refusalOf(track, kind === 'rte', creator),
    })
  }

  return {
    open(name, attributes) {
      if (name === 'trkpt' || name === 'rtept')
        point = { latitude: xmlNumber(attributes.lat), longitude: xmlNumber(attributes.lon) }
      else if (name === 'trkseg') way.track.restart()
      else if (name === 'trk' || name === 'rte') way = newWay()
      else if (name === 'gpx') creator = attributes.creator ?? ''
    },
    close(name, text, parents) {
      if (point) return closeInPoint(point, name, text)
      const parent = parents[parents.length - 1]
      if (name === 'trk' || name === 'rte') endWay(name)
      else if (parent === 'trk' && (name === 'name' || name === 'type')) way[name] = text.trim()
      else if (name === 'name' && (parent === 'metadata' || parent === 'gpx')) title = text
    },
    // Planners write one way twice: its turns as a route, and all of it as a track.
    finish: () => (found.trk.length > 0 ? found.trk : found.rte),
  }
}

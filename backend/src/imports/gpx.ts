import type { ActivitySport } from '@coach/engine/records'
import { Refusal } from '@coach/engine/records'
import { Odometer } from './odometer'
import { firstSportNamed, sportNamed } from './sports'
import { heartRate, Mean, ROUTE, summarise } from './summary'
import type { Recording } from './summary'
import { xmlNumber, xmlTime } from './xml'
import type { XmlReader } from './xml'

/** Strava's older exports give the type as a number. */
const STRAVA_TYPES: Record<number, ActivitySport> = { 1: 'bike', 9: 'run', 16: 'swim', 17: 'bike', 53: 'run' }
const UNTYPED = /^(?:|other|generic|unknown|uncategorized|activity|track)$/i

const newTrack = () => ({
  name: '',
  type: '',
  startMs: undefined as number | undefined,
  seconds: 0,
  hr: new Mean(),
  odometer: new Odometer(),
})

function sportOf(type: string, titles: string[]): ActivitySport {
  if (UNTYPED.test(type)) return firstSportNamed(...titles)
  return STRAVA_TYPES[Number(type)] ?? sportNamed(type) ?? 'other'
}

/** Each timed track is an activity. GPX has no totals; the gap between two segments is a pause. */
export function gpxReader(fileName: string): XmlReader {
  const recordings: Recording[] = []
  let title = ''
  let track = newTrack()
  let [firstTime, lastTime] = ['', '']

  function endSegment(): void {
    const [first, last] = [xmlTime(firstTime), xmlTime(lastTime)]
    track.startMs ??= first
    if (first !== undefined && last !== undefined) track.seconds += (last - first) / 1000
    track.odometer.pause()
    firstTime = lastTime = ''
  }

  function endTrack(): void {
    endSegment()
    const { name, type, startMs, seconds, odometer, hr } = track
    const sport = sportOf(type, [name, title, fileName])
    if (seconds > 0)
      recordings.push({ sport, startMs, durationSec: seconds, distanceM: odometer.metres, avgHr: hr.value })
  }

  return {
    open(name, { lat, lon }) {
      if (name === 'trkpt') track.odometer.moveTo(xmlNumber(lat), xmlNumber(lon))
      else if (name === 'trk') track = newTrack()
    },
    close(name, text, parents) {
      const parent = parents[parents.length - 1]
      if (name === 'time' && parent === 'trkpt') {
        lastTime = text || lastTime
        firstTime ||= text
      } else if (name === 'hr' || name === 'heartrate') track.hr.add(heartRate(xmlNumber(text)))
      else if (name === 'trkseg') endSegment()
      else if (name === 'trk') endTrack()
      else if (parent === 'trk' && (name === 'name' || name === 'type')) track[name] = text.trim()
      else if (name === 'name' && (parent === 'metadata' || parent === 'gpx')) title = text
    },
    finish() {
      if (recordings.length === 0) throw new Refusal(ROUTE)
      return summarise(recordings)
    },
  }
}

import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder'
import { DEFAULTS, record } from './outings'
import type { Outing, Part } from './outings'

const element = (name: string, value: unknown) => (value ? `<${name}>${value}</${name}>` : '')

export function gpxSegment(outing: Outing = {}) {
  const body = record(outing).points.map(
    ({ time, lat, lon, height, hr, watts }) =>
      `<trkpt lat="${lat}" lon="${lon}"><ele>${height}</ele><time>${time.toISOString()}</time><extensions>` +
      `${element('power', watts)}<ns3:TrackPointExtension>${element('ns3:hr', hr)}</ns3:TrackPointExtension></extensions></trkpt>`,
  )
  return `<trkseg>\n${body.join('\n')}\n</trkseg>`
}

export function gpx(head = '<type>running</type>', segments = gpxSegment()) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<trk>${head}${segments}</trk>
</gpx>
`
}

/** `stated` replaces what each lap says of itself. */
export function tcxActivity(sport = 'Running', outing: Outing = {}, stated: Partial<Part> = {}) {
  const { start, laps } = record(outing)
  const written = laps.map((lap) => {
    const { startTime, seconds, metres, hr, watts, isRest, points } = { ...lap, ...stated }
    const track = points.map(
      (point) =>
        `<Trackpoint><Time>${point.time.toISOString()}</Time><Position><LatitudeDegrees>${point.lat}</LatitudeDegrees>` +
        `<LongitudeDegrees>${point.lon}</LongitudeDegrees></Position><AltitudeMeters>${point.height}</AltitudeMeters>` +
        `<DistanceMeters>${point.distance}</DistanceMeters><HeartRateBpm><Value>${point.hr}</Value></HeartRateBpm>` +
        `${element('Extensions', element('TPX', element('Watts', point.watts)))}</Trackpoint>`,
    )
    return `<Lap StartTime="${startTime.toISOString()}">
<TotalTimeSeconds>${seconds}</TotalTimeSeconds><DistanceMeters>${metres}</DistanceMeters>
<AverageHeartRateBpm><Value>${hr}</Value></AverageHeartRateBpm><Intensity>${isRest ? 'Resting' : 'Active'}</Intensity>
<Track>\n${track.join('\n')}\n</Track>${element('Extensions', element('LX', element('AvgWatts', watts)))}</Lap>`
  })
  return `<Activity Sport="${sport}"><Id>${start}</Id>${written.join('')}</Activity>`
}

export function tcx(activities = tcxActivity()) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities>${activities}</Activities>
</TrainingCenterDatabase>
`
}

export const FIT_SPORTS = {
  generic: 0,
  run: 1,
  bike: 2,
  transition: 3,
  gym: 4,
  swim: 5,
  training: 10,
  walk: 11,
}
export const FIT_TYPES = { activity: 4, workout: 5, course: 6, monitoring: 32 }

const choice = (number: number, value: number) => ({ number, size: 1, baseType: FitBaseType.Enum, value })
const byte = (number: number, value: number) => ({
  ...long(number, value),
  size: 1,
  baseType: FitBaseType.Uint8,
})
const word = (number: number, value = 0xffff) => ({
  ...long(number, value),
  size: 2,
  baseType: FitBaseType.Uint16,
})
const long = (number: number, value: number) => ({
  number,
  size: 4,
  baseType: FitBaseType.Uint32,
  value: Math.round(value),
})
const position = (number: number, degrees: number) => ({
  ...long(number, (degrees * 2 ** 31) / 180),
  baseType: FitBaseType.Sint32,
})
const stamp = (number: number, time: Date) => long(number, FitEncoder.toFitTimestamp(time))

export interface FitLeg extends Outing {
  sport?: number
  subSport?: number
  /** Replaces what the session says of itself. */
  stated?: Partial<Part> & { elapsed?: number }
  isIndoors?: boolean
}

export function fit(
  legs: FitLeg[] = [{}],
  { type = FIT_TYPES.activity, hasSessions = true, offsetMin = 0 } = {},
) {
  const encoder = new FitEncoder().writeMessage(0, [choice(0, type)])
  const times = (start: Date, elapsed: number, { seconds, metres }: Part) => [
    stamp(2, start),
    long(7, elapsed * 1000),
    long(8, seconds * 1000),
    long(9, metres * 100),
  ]
  for (const { sport = FIT_SPORTS.run, subSport = 0, stated, isIndoors, ...outing } of legs) {
    const { start, laps, points, totals } = record(outing)
    encoder.writeMessage(12, [choice(0, sport), choice(1, subSport)])
    for (const { time, lat, lon, height, distance, hr, watts } of points) {
      const place = isIndoors ? [] : [position(0, +lat), position(1, +lon), word(2, 5 * (height + 500))]
      encoder.writeMessage(
        20,
        [stamp(253, time), ...place, long(5, distance * 100), byte(3, hr), word(7, watts)],
        1,
      )
    }
    for (const lap of laps) {
      const effort = [byte(15, lap.hr), word(19, lap.watts), choice(23, lap.isRest ? 1 : 0)]
      encoder.writeMessage(19, [...times(lap.startTime, lap.seconds, lap), ...effort])
    }
    const session = { ...totals, ...stated }
    const kind = [choice(5, sport), choice(6, subSport)]
    if (hasSessions)
      encoder.writeMessage(18, [
        ...times(new Date(start), session.elapsed, session),
        ...kind,
        byte(16, session.hr),
      ])
  }
  const end = Date.parse(DEFAULTS.start)
  encoder.writeMessage(34, [stamp(253, new Date(end)), stamp(5, new Date(end + offsetMin * 60_000))])
  return Buffer.from(encoder.close())
}

export function formOf(files: Record<string, string | Uint8Array>) {
  const form = new FormData()
  for (const [name, content] of Object.entries(files)) form.append('file', new Blob([content]), name)
  return form
}

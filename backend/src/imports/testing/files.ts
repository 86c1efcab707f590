import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder'

export interface Outing {
  start?: string
  seconds?: number
  metres?: number
  hr?: number
  /** Seconds between points. */
  every?: number
}

const DEFAULTS = { start: '2027-01-04T06:00:00.000Z', seconds: 1800, metres: 6000, hr: 150, every: 60 }
const METRES_PER_DEGREE = 111_195

/** Points along a meridian at an even pace. */
function points(outing: Outing) {
  const { start, seconds, metres, hr, every } = { ...DEFAULTS, ...outing }
  return Array.from({ length: seconds / every + 1 }, (_, index) => {
    const distance = (metres * index * every) / seconds
    const time = new Date(Date.parse(start) + index * every * 1000)
    return { time, distance, hr, lat: (48 + distance / METRES_PER_DEGREE).toFixed(7) }
  })
}

export function gpxSegment(outing: Outing = {}) {
  const body = points(outing).map(
    ({ time, lat, hr }) =>
      `<trkpt lat="${lat}" lon="2.35"><ele>30</ele><time>${time.toISOString()}</time><extensions>` +
      `<ns3:TrackPointExtension><ns3:hr>${hr}</ns3:hr></ns3:TrackPointExtension></extensions></trkpt>`,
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

export function tcxActivity(sport = 'Running', outing: Outing = {}, lap: Outing = outing) {
  const { start, seconds, metres, hr } = { ...DEFAULTS, ...outing, ...lap }
  const track = points(outing).map(
    (point) =>
      `<Trackpoint><Time>${point.time.toISOString()}</Time><Position><LatitudeDegrees>${point.lat}</LatitudeDegrees>` +
      `<LongitudeDegrees>2.35</LongitudeDegrees></Position><DistanceMeters>${point.distance}</DistanceMeters>` +
      `<HeartRateBpm><Value>${point.hr}</Value></HeartRateBpm></Trackpoint>`,
  )
  return `<Activity Sport="${sport}"><Id>${start}</Id><Lap StartTime="${start}">
<TotalTimeSeconds>${seconds}</TotalTimeSeconds><DistanceMeters>${metres}</DistanceMeters>
<AverageHeartRateBpm><Value>${hr}</Value></AverageHeartRateBpm><Track>\n${track.join('\n')}\n</Track></Lap></Activity>`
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
const byte = (number: number, value: number) => ({ number, size: 1, baseType: FitBaseType.Uint8, value })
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
}

export function fit(legs: FitLeg[] = [{}], { type = FIT_TYPES.activity, hasSessions = true } = {}) {
  const encoder = new FitEncoder().writeMessage(0, [choice(0, type)])
  for (const leg of legs) {
    const { start, seconds, metres, hr, sport = FIT_SPORTS.run, subSport = 0 } = { ...DEFAULTS, ...leg }
    encoder.writeMessage(12, [choice(0, sport), choice(1, subSport)])
    for (const { time, lat, distance } of points(leg)) {
      encoder.writeMessage(
        20,
        [stamp(253, time), position(0, +lat), position(1, 2.35), long(5, distance * 100), byte(3, hr)],
        1,
      )
    }
    const totals = [long(7, seconds * 1000), long(8, seconds * 1000), long(9, metres * 100), byte(16, hr)]
    if (hasSessions)
      encoder.writeMessage(18, [stamp(2, new Date(start)), choice(5, sport), choice(6, subSport), ...totals])
  }
  return Buffer.from(encoder.close())
}

export function formOf(files: Record<string, string | Uint8Array>) {
  const form = new FormData()
  for (const [name, content] of Object.entries(files)) form.append('file', new Blob([content]), name)
  return form
}

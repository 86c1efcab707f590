import { gzipSync } from 'node:zlib'
import { expect, it } from 'vitest'
import { readProfiles } from './readUpload'
import { fit, FIT_SPORTS, FIT_TYPES, gpx, gpxSegment, tcx, tcxActivity } from './testing/files'

const HILL = { seconds: 180, metres: 600, climbM: 30 }
const read = (content) => readProfiles({ name: 'file', bytes: Buffer.from(content) }, 'run')

const track = gpx('', gpxSegment(HILL)).replace(/<time>.*?<\/time>/g, '')
const route = track
  .replaceAll('trkpt', 'rtept')
  .replace(/<\/?trkseg>/g, '')
  .replaceAll('trk>', 'rte>')

it.each([
  ['a GPX track', track],
  ['a GPX route', route],
  ['a GPX with both', track.replace('<trk>', `${/<rte>.*<\/rte>/s.exec(route)[0]}<trk>`)],
  ['a gzipped TCX activity', gzipSync(tcx(tcxActivity('Running', HILL)))],
  [
    'a TCX course',
    tcx(tcxActivity('', HILL))
      .replace(/Activities/g, 'Courses')
      .replace(/Activity\b/g, 'Course'),
  ],
  ['a FIT course', fit([HILL], { type: FIT_TYPES.course, hasSessions: false })],
  [
    "a triathlon's run",
    fit([{ sport: FIT_SPORTS.bike }, { ...HILL, start: '2027-01-04T07:00:00Z', counterM: 6000 }]),
  ],
])('reads distances and heights from %s', async (_, file) => {
  const [{ distancesM, heightsM }] = (await read(file)).found
  expect(distancesM.map(Math.round)).toEqual([0, 200, 400, 600])
  expect(heightsM).toEqual([30, 40, 50, 60])
})

it.each([
  [track.replace(/<ele>.*?<\/ele>/g, ''), /no heights/],
  [gpx('', ''), /no track or route/],
  [track.slice(0, -40), /cut off/],
])('names what is missing', async (file, cause) => {
  expect(await read(file)).toEqual({ found: [], problems: [expect.stringMatching(cause)] })
})

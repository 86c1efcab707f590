import { gzipSync } from 'node:zlib'
import fc from 'fast-check'
import { zipSync } from 'fflate'
import { describe, expect, it } from 'vitest'
import { MOST_ENTRIES, MOST_FILE_BYTES } from './limits'
import { fit, FIT_TYPES, gpx, gpxSegment, tcx, tcxActivity } from './testing/files'
import { read, RUN } from './testing/totals'

const zip = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, content]) => [name, Buffer.from(content)])))

describe('one run in every wrapping', () => {
  it.each([
    ['FIT', fit()],
    ['FIT from a watch that wrote no session', fit([{}], { hasSessions: false })],
    ['FIT with a settings file chained on', Buffer.concat([fit(), fit([], { type: 2 })])],
    ['TCX', tcx()],
    ['TCX after spaces, gzipped', gzipSync(`          ${tcx()}`)],
    ['TCX with a byte order mark and CRLF', `\uFEFF${tcx().replaceAll('\n', '\r\n')}`],
    ['TCX with prefixed names', tcx().replace(/<(\/?)(?=[A-Z])/g, '<$1tc:')],
    ['TCX with padding after the end', `${tcx()}\0\0`],
    ['TCX with empty lap totals', tcx(tcxActivity('Running', {}, { seconds: 0, metres: 0, hr: 0 }))],
    ['TCX with a lap distance in kilometres', tcx(tcxActivity('Running', {}, { metres: 6 }))],
    ['TCX with a lap time in minutes', tcx(tcxActivity('Running', {}, { seconds: 30 }))],
    ['TCX with decimal commas', tcx().replace('>1800<', '>1800,2<')],
    ['GPX', gpx()],
    [
      'GPX in Latin-1',
      Buffer.from(gpx('<name>Lauf am Rhein, schön</name>').replace('UTF-8', 'ISO-8859-1'), 'latin1'),
    ],
    ['GPX with a numeric type', gpx('<name>Lunch</name><type>9</type>')],
    ['GPX with the sport in its name', gpx('<name><![CDATA[Morning Run]]></name>')],
    ['GPX with no Z on its times', gpx().replaceAll('.000Z', '')],
    ['GPX with offsets', gpx().replace(/T06:(\d\d:\d\d).000Z/g, 'T08:$1+02:00')],
    ['a zip of a zip of a gzip', zip({ 'DI/part1.zip': zip({ 'activities/1.fit.gz': gzipSync(fit()) }) })],
    [
      'a zip with other files',
      zip({
        'a.gpx': gpx(),
        '__MACOSX/._a.gpx': 'x',
        'list.csv': 'a,b',
        'notes.txt': 'hi',
        'day.fit': fit([], { type: FIT_TYPES.monitoring }),
      }),
    ],
  ])('%s', async (_, content) => {
    expect(await read(content)).toEqual({ summaries: [RUN], problems: [] })
  })
})

const planned = (creator = '', outing = {}) =>
  gpx(undefined, gpxSegment({ hr: 0, ...outing })).replace('<gpx ', `<gpx creator="${creator}" `)

it("takes Komoot's recorded tour", async () => {
  expect((await read(planned('https://www.komoot.de'))).summaries).toEqual([{ ...RUN, avgHr: null }])
})

describe('refusals name their cause', () => {
  const flipped = fit().map((byte, index, all) => (index === all.length - 6 ? byte ^ 0xff : byte))
  const huge = gzipSync(Buffer.alloc(MOST_FILE_BYTES + 1))
  it.each([
    ['a route', gpx().replace(/<time>.*?<\/time>/g, ''), /route with no recorded times/],
    [
      'a route with times',
      planned()
        .replaceAll('trkpt', 'rtept')
        .replace(/<\/?trkseg>/g, '')
        .replaceAll('trk>', 'rte>'),
      /planned route/,
    ],
    ["a planner's track", planned('BRouter-1.7'), /planned route/],
    ['a track with a made-up start', planned('any', { start: '2010-01-01T00:00:00Z' }), /planned route/],
    ["Komoot's planned tour", planned('https://www.komoot.de', { every: 7.3 }), /planned route/],
    ['UTF-16', Buffer.from(`\uFEFF${gpx()}`, 'utf16le'), /UTF-16/],
    ['UTF-16, big-endian', Buffer.from(`\uFEFF${tcx()}`, 'utf16le').swap16(), /UTF-16/],
    ['UTF-16 without a mark', Buffer.from(gpx(), 'utf16le'), /UTF-16/],
    ['a FIT course', fit([{}], { type: FIT_TYPES.course, hasSessions: false }), /course/],
    ['a FIT workout', fit([], { type: FIT_TYPES.workout }), /planned workout/],
    ['a TCX course', tcx('').replace('<Activities>', '<Courses><Course/></Courses><Activities>'), /course/],
    ['a cut-off FIT', fit().subarray(0, 300), /cut off/],
    ['a FIT with a changed byte', flipped, /damaged/],
    ['a cut-off TCX', tcx().slice(0, -30), /cut off/],
    ['a cut-off gzip', gzipSync(gpx()).subarray(0, 200), /cut off/],
    ['a cut-off zip', zip({ 'a.fit': fit() }).subarray(0, 200), /cut off/],
    ['an unset clock', fit([{ start: '1999-01-01T00:00:00Z' }]), /start time/],
    ['an unreadable time', gpx().replace('2027-01-04T06:00:00.000Z', '04/01/2027'), /04\/01\/2027/],
    ['an empty file', '', /empty/],
    ['a table', 'date,km\n2027-01-04,5', /not a FIT, TCX or GPX/],
    ['a web page', '<!DOCTYPE html><html><body>Sign in</body></html>', /not a FIT, TCX or GPX/],
    ['a zip of photos', zip({ 'a.jpg': 'x' }), /holds no activity/],
    ['deep XML', `<gpx>${'<a>'.repeat(60)}`, /nested over 50/],
    ['deep archives', gzipSync(gzipSync(gzipSync(gzipSync(fit())))), /nested 3 deep/],
    ['a gzip that unpacks too large', huge, /Unpacked.*50 MB/],
    [
      'a zip that unpacks too large',
      zip(Object.fromEntries([1, 2, 3, 4, 5, 6].map((n) => [`${n}.gz`, huge]))),
      /Unpacked.*250 MB/,
    ],
    [
      'too many entries',
      zipSync(
        Object.fromEntries(Array.from({ length: MOST_ENTRIES + 1 }, (_, n) => [`f${n}`, new Uint8Array()])),
        { level: 0 },
      ),
      /20000 files/,
    ],
  ])('%s', async (_, content, cause) => {
    expect(await read(content)).toEqual({ summaries: [], problems: [expect.stringMatching(cause)] })
  })

  it('reads the rest of a zip when one of its files is damaged', async () => {
    const reading = await read(zip({ 'runs/bad.fit': fit().subarray(0, 99), 'runs/good.fit': fit() }))
    expect(reading).toEqual({ summaries: [RUN], problems: [expect.stringMatching(/^bad.fit: .*cut off/)] })
  })

  it('never gives part of a file that is cut anywhere', async () => {
    const files = [
      fit(),
      Buffer.from(tcx().trim()),
      Buffer.from(gpx().trim()),
      gzipSync(fit()),
      zip({ 'a.fit': fit() }),
    ]
    const cuts = fc.asyncProperty(fc.constantFrom(...files), fc.nat(), async (file, at) => {
      expect(await read(file.subarray(0, at % file.length))).toEqual({
        summaries: [],
        problems: [expect.any(String)],
      })
    })
    await fc.assert(cuts, { seed: 6, numRuns: 300 })
  })
})

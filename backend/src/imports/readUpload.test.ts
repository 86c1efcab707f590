import { gzipSync } from 'node:zlib'
import fc from 'fast-check'
import { zipSync } from 'fflate'
import { describe, expect, it } from 'vitest'
import { MOST_ENTRIES, MOST_FILE_BYTES } from './limits'
import { readActivities } from './readUpload'
import { sportNamed } from './sports'
import { fit, FIT_SPORTS, FIT_TYPES, gpx, gpxSegment, tcx, tcxActivity } from './testing/files'

const RUN = {
  sport: 'run',
  start: '2027-01-04T06:00:00.000Z',
  durationSec: 1800,
  distanceM: 6000,
  avgHr: 150,
}
const LATER = '2027-01-04T07:00:00.000Z'

async function read(content, name = 'upload.bin') {
  const { found, problems } = await readActivities({ name, bytes: Buffer.from(content) })
  return { summaries: found.map(({ detail, utcOffsetMin, ...totals }) => totals), problems }
}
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

describe('sports and legs', () => {
  it('reads a triathlon as three activities without its transitions', async () => {
    const { swim, transition, bike, run } = FIT_SPORTS
    const legs = [swim, transition, bike, transition, run].map((sport, hour) => ({
      sport,
      start: `2027-01-03T0${hour}:00:00Z`,
    }))
    expect((await read(fit(legs))).summaries.map(({ sport }) => sport)).toEqual(['swim', 'bike', 'run'])
    const transitionLap =
      '<Transition StartTime="2027-01-04T06:40:00Z"><TotalTimeSeconds>90</TotalTimeSeconds></Transition>'
    const multi = `<MultiSportSession><FirstSport>${tcxActivity('Biking')}</FirstSport><NextSport>${transitionLap}${tcxActivity('Running', { start: LATER })}</NextSport></MultiSportSession>`
    expect((await read(tcx(multi))).summaries).toEqual([
      { ...RUN, sport: 'bike' },
      { ...RUN, start: LATER },
    ])
  })

  it.each([
    [{ sport: FIT_SPORTS.walk }, 'other'],
    [{ sport: FIT_SPORTS.training, subSport: 20 }, 'strength'],
    [{ sport: FIT_SPORTS.training, subSport: 43 }, 'mobility'],
    [{ sport: FIT_SPORTS.gym, subSport: 1 }, 'run'],
    [{ sport: FIT_SPORTS.bike, subSport: 28 }, 'other'],
    [{ sport: FIT_SPORTS.generic, subSport: 3 }, 'run'],
    [{ sport: FIT_SPORTS.generic, subSport: 7 }, 'bike'],
    [{ sport: FIT_SPORTS.generic, subSport: 46 }, 'bike'],
    [{ sport: FIT_SPORTS.generic, subSport: 18 }, 'swim'],
    [{ sport: FIT_SPORTS.gym, subSport: 15 }, 'other'],
    [{ sport: 200 }, 'other'],
  ])('reads FIT sport %j as %s', async (leg, sport) => {
    expect((await read(fit([leg]))).summaries).toEqual([{ ...RUN, sport }])
  })

  it.each([
    ['VirtualRide', 'bike'],
    ['trail_running', 'run'],
    ['OPEN_WATER_SWIMMING', 'swim'],
    ['WeightTraining', 'strength'],
    ['EBikeRide', 'other'],
    ['Ride to parkrun', undefined],
    ['Lauf am Morgen', 'run'],
    ['Ochtendrit', 'bike'],
    ['Carrera por la mañana', 'run'],
    ['Natação matinal', 'swim'],
    ['Löpning på kvällen', 'run'],
    ['Poranne pływanie', 'swim'],
    ['Утренний забег', 'run'],
    ['朝のランニング', 'run'],
    ['晨间骑行', 'bike'],
    ['아침 달리기', 'run'],
    ['Randonnée le matin', 'other'],
    ['フランス', undefined],
    ['Skilanglauf', undefined],
    ['10K course', undefined],
    ['Course à pied', 'run'],
    ['Brunch', undefined],
  ])('takes "%s" for %s', (name, sport) => {
    expect(sportNamed(name)).toBe(sport)
  })

  it('trusts a stated type over a title, and never guesses a run', async () => {
    expect((await read(gpx('<name>Ski run</name><type>10</type>'))).summaries[0].sport).toBe('other')
    expect((await read(gpx('<name>Untitled</name>'))).summaries[0].sport).toBe('other')
    expect((await read(gpx(''), 'Evening_Ride.gpx')).summaries[0].sport).toBe('bike')
  })

  it('says that the sport is unknown only where the file does not tell', async () => {
    const files = [
      gpx(''),
      fit([{ sport: FIT_SPORTS.generic }]),
      tcx(tcxActivity('Other')),
      gpx('<type>walking</type>'),
    ]
    const readings = await Promise.all(files.map((file) => read(file)))
    expect(readings.map(({ summaries }) => summaries[0].isSportUnknown)).toEqual([
      true,
      true,
      true,
      undefined,
    ])
  })

  it.each([
    [
      'lengths of 25 m with rests',
      [
        [400, 400],
        [30, 0],
        [70, 100],
      ],
      'swim',
    ],
    ['lengths of 25 yards without a rest', [[1200, 914.4]], 'swim'],
    [
      'a walk on a treadmill',
      [
        [700, 1000],
        [300, 431],
      ],
      'other',
    ],
    [
      'rowing with rests',
      [
        [120, 500],
        [60, 0],
        [120, 500],
      ],
      'other',
    ],
  ])('reads an indoor TCX of sport Other with %s', async (_, laps, sport) => {
    const file = tcx(tcxActivity('Other', { parts: laps.map(([seconds, metres]) => ({ seconds, metres })) }))
    expect((await read(file.replace(/<Position>.*?<\/Position>/g, ''))).summaries[0].sport).toBe(sport)
  })

  it('leaves out the pause between two GPX segments', async () => {
    const { summaries } = await read(gpx(undefined, gpxSegment() + gpxSegment({ start: LATER })))
    expect(summaries).toEqual([{ ...RUN, durationSec: 3600, distanceM: 12_000 }])
  })

  it('reads zeros as not measured', async () => {
    expect((await read(fit([{ metres: 0, hr: 0 }]))).summaries).toEqual([
      { ...RUN, distanceM: null, avgHr: null },
    ])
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

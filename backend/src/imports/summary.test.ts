import { activityDetailSchema } from '@coach/engine/records'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { LARGEST_DECODED_FIT_BYTES } from './limits'
import { readActivities } from './readUpload'
import { fit, FIT_SPORTS, gpx, gpxSegment, tcx, tcxActivity } from './testing/files'

const FORMATS = {
  GPX: (outing) => gpx(undefined, gpxSegment(outing)),
  TCX: (outing) => tcx(tcxActivity('Running', outing)),
  FIT: (outing) => fit([outing]),
}

const readAll = async (content) => (await readActivities({ name: 'file', bytes: Buffer.from(content) })).found
const read = async (content) => (await readAll(content))[0]
const near = (value, share = 0.01) => expect.toSatisfy((got) => Math.abs(got - value) <= share * value)

/** Minutes at a pace in seconds a kilometre. */
const at = (minutes, pace, more = {}) => ({
  seconds: 60 * minutes,
  metres: (60_000 * minutes) / pace,
  ...more,
})
const EASY = at(48, 360)
const HALF = at(24, 360)
const standing = (minutes) => at(minutes, Infinity)
const drive = (minutes, kmh = 50) => at(minutes, 3600 / kmh, { hr: 90 })
const times = (count, ...parts) => Array(count).fill(parts).flat()

describe.each(Object.entries(FORMATS))('%s', (_, fileOf) => {
  describe.each([1, 10])('with a point every %i s', (every) => {
    it.each([
      ['a stale first fix', { parts: [EASY], strays: { 0: 3000 } }],
      ['a spike', { parts: [EASY], strays: { 140: 1500 } }],
      ['a fix that stays astray for a while', { parts: [EASY], strays: { 90: 700, 91: 700, 92: 700 } }],
      ['many spikes', { parts: [EASY], strays: { 20: 300, 80: 500, 150: 250, 210: 900, 288: 400 } }],
      ['a drive home', { parts: [EASY, standing(0.2), drive(10), drive(1, 5)] }],
      ['a drive through town', { parts: [EASY, ...times(8, drive(0.7, 35), standing(0.5))] }],
      ['a drive longer than the run', { parts: [EASY, drive(90, 100)] }],
      ['a drive to the start', { parts: [drive(12), EASY] }],
      ['a train in the middle', { parts: [HALF, drive(15, 90), HALF] }],
      ['a ride home by bike', { parts: [EASY, drive(15, 21)] }],
      ['a pause', { parts: [HALF, { ...standing(30), isPaused: true }, HALF] }],
      ['a bus during a pause', { parts: [HALF, { ...drive(20, 25), isPaused: true }, HALF] }],
    ])('an easy 8 km with %s stays an easy 8 km', async (_, outing) => {
      const { durationSec, distanceM, avgHr, detail } = await read(fileOf({ ...outing, every }))
      expect({ durationSec, distanceM, avgHr }).toEqual({
        durationSec: near(2880),
        distanceM: near(8000),
        avgHr: near(150),
      })
      expect((1000 * detail.bestStretch.timeSec) / detail.bestStretch.distanceM).toBeGreaterThan(355)
    })
  })

  it.each([
    ['a 15:00 5K after a slow jog', [at(30, 380, { hr: 125 }), at(15, 180, { hr: 185 })], 9737],
    [
      'fast 400s without a heart rate',
      [at(15, 300, { hr: 0 }), ...times(8, at(1.1, 165, { hr: 0 }), at(1.5, 450, { hr: 0 }))],
      7800,
    ],
    ['walk breaks', times(8, at(2, 400), at(3, 720)), 4400],
  ])('keeps all of %s', async (_, parts, distanceM) => {
    expect((await read(fileOf({ parts, every: 1 }))).distanceM).toEqual(near(distanceM))
  })

  it('tells a slow ride after a brisk run by its low heart rate', async () => {
    const { distanceM } = await read(fileOf({ parts: [at(40, 285), drive(15, 20)], every: 5 }))
    expect(distanceM).toEqual(near(8421))
  })

  it('leaves a run that is impossible from start to finish as it is, to be flagged', async () => {
    expect(await read(fileOf({ seconds: 1200, metres: 10_000, every: 5 }))).toMatchObject({
      distanceM: 10_000,
    })
  })

  it('finds the race between a warm-up and a cool-down', async () => {
    const { detail } = await read(fileOf({ parts: [at(13, 390), at(22, 264), at(9, 400)], every: 1 }))
    expect(detail).toMatchObject({ bestStretch: { distanceM: 5000, timeSec: 1320 }, steady: null })
  })

  it('takes neither a descent nor intervals with the watch stopped for a fast stretch', async () => {
    const hill = [at(30, 400, { climbM: 250 }), at(16, 240, { climbM: -250 })]
    const repeats = times(5, at(4, 240), { ...standing(2), isPaused: true })
    for (const parts of [hill, repeats]) {
      const { distanceM, timeSec } = (await read(fileOf({ parts, every: 5 }))).detail.bestStretch
      expect((1000 * timeSec) / distanceM).toBeGreaterThan(310)
    }
  })

  it('keeps speed and heart rate of the level part after warming up', async () => {
    const parts = [
      at(5, 400, { hr: 110 }),
      at(15, 330, { hr: 145 }),
      at(5, 360, { hr: 170, climbM: 70 }),
      at(15, 330, { hr: 145 }),
    ]
    const { steady } = (await read(fileOf({ parts, every: 2 }))).detail
    expect(steady).toEqual({
      timeSec: near(1800, 0.05),
      distanceM: near(steady.timeSec / 0.33),
      avgHr: near(145),
    })
  })

  it('keeps average and best power', async () => {
    const parts = [at(10, 300, { watts: 150 }), at(20, 300, { watts: 270 }), at(10, 300, { watts: 110 })]
    expect((await read(fileOf({ parts, every: 1 }))).detail).toMatchObject({
      avgPowerW: 200,
      best20MinPowerW: 270,
    })
  })

  it('gives a small, valid detail for any outing', async () => {
    const part = fc.record({
      seconds: fc.integer({ min: 1, max: 900 }),
      metres: fc.nat(6000),
      isPaused: fc.boolean(),
    })
    const valid = fc.asyncProperty(fc.array(part, { maxLength: 8 }), async (parts) => {
      const { durationSec, detail = {} } = await read(fileOf({ parts: [at(2, 300), ...parts], every: 20 }))
      expect(durationSec).toBeGreaterThan(0)
      expect(activityDetailSchema.parse(detail)).toEqual(detail)
      expect(JSON.stringify(detail).length).toBeLessThan(600)
    })
    await fc.assert(valid, { seed: 14, numRuns: 100 })
  })
})

it.each([FORMATS.TCX, FORMATS.FIT])('keeps laps, and the time from start to finish', async (fileOf) => {
  const parts = [
    at(4, 240, { hr: 170, watts: 320 }),
    { ...standing(5), isPaused: true },
    at(2, 480, { isRest: true }),
  ]
  expect((await read(fileOf({ parts }))).detail).toMatchObject({
    elapsedSec: 660,
    laps: [
      { sec: 240, metres: 1000, hr: 170, watts: 320 },
      { sec: 120, metres: 250, hr: 150, kind: 'recovery' },
    ],
  })
})

it("keeps a pool swim's best unbroken swim", async () => {
  const parts = [
    [440, 400],
    [40, 0],
    [380, 400],
    [30, 0],
    [40, 50],
  ].map(([seconds, metres]) => ({ seconds, metres }))
  const { detail } = await read(fit([{ sport: FIT_SPORTS.swim, isIndoors: true, parts }]))
  expect(detail.bestStretch).toEqual({ distanceM: 400, timeSec: 380 })
  expect(detail.laps[1]).toEqual({ sec: 40, hr: 150, kind: 'recovery' })
})

it('counts a tunnel in a GPX track, and leaves out a long stand with the watch running', async () => {
  const parts = [at(20, 360), at(4, 360, { isPaused: true }), standing(20), HALF]
  expect(await read(FORMATS.GPX({ parts, every: 5 }))).toMatchObject({ durationSec: 2880, distanceM: 8000 })
})

it("starts a GPX track after a first fix from yesterday, and mends one whose sport isn't named", async () => {
  const file = gpx('', gpxSegment({ ...EASY, every: 10, strays: { 0: 40_000, 99: 2000 } }))
  expect(await read(file.replace('2027-01-04T06:00:00', '2027-01-03T18:00:00'))).toMatchObject({
    start: '2027-01-04T06:00:10.000Z',
    distanceM: near(8000),
    detail: { bestStretch: { timeSec: near(2880) } },
  })
})

it("keeps a device's distance where only its positions jump, and a treadmill's corrected one", async () => {
  const jumpy = tcx(tcxActivity('Running', { ...EASY, every: 10, strays: { 99: 900 } }, { metres: 8050 }))
  expect((await read(jumpy)).distanceM).toBe(8050)
  const treadmill = await read(fit([{ ...EASY, isIndoors: true, stated: { metres: 7400 } }]))
  expect(treadmill).toMatchObject({ distanceM: 7400, detail: { bestStretch: { distanceM: 7400 } } })
})

it.each([8000, 0])('adds the last lap to a session that misses it and states %i m', async (metres) => {
  const file = fit([{ ...at(60, 360), stated: { seconds: 2880, elapsed: 2880, metres } }])
  expect(await read(file)).toMatchObject({ durationSec: 3600, distanceM: 10_000 })
})

it('gives each leg its own distance where the points count on', async () => {
  const [ride, run] = [
    { metres: 20_000 },
    { start: '2027-01-04T06:31:00.000Z', metres: 5000, counterM: 20_000 },
  ]
  const files = [
    tcx(tcxActivity('Biking', ride, { metres: 0 }) + tcxActivity('Running', run, { metres: 0 })),
    fit([{ ...ride, sport: FIT_SPORTS.bike }, run].map((leg) => ({ ...leg, stated: { metres: 0 } }))),
  ]
  for (const file of files)
    expect((await readAll(file)).map(({ distanceM }) => distanceM)).toEqual([20_000, 5000])
})

it('reads only the totals of a FIT file that is too large to decode', async () => {
  const file = fit([{ seconds: 300_000, metres: 500_000, every: 1 }])
  expect(file.length).toBeGreaterThan(LARGEST_DECODED_FIT_BYTES)
  expect(await read(file)).toMatchObject({ durationSec: 300_000, distanceM: 500_000, detail: undefined })
  const { problems } = await readActivities({ name: 'cut', bytes: file.subarray(0, -9) })
  expect(problems).toEqual([expect.stringContaining('over 6 MB')])
})

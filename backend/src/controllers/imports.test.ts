import { afterAll, expect, it } from 'vitest'
import { MOST_FILE_BYTES } from '../imports/limits'
import { fit, FIT_SPORTS, formOf, gpx, gpxSegment, tcx } from '../imports/testing/files'
import { clientOf, testServer } from '../testing'

const server = await testServer()
afterAll(() => server.close())

const RUN = {
  externalId: 'a1',
  sport: 'run',
  start: '2027-01-04T06:00:00Z',
  durationSec: 1380,
  distanceM: 5000,
}
const post = (athlete, ...activities) => athlete.call('POST', '/imports', { activities })

it('imports JSON once, analyses it, and moves the forecast at once', async () => {
  const athlete = await server.onboard()
  const before = (await athlete.state()).forecast.predictedSec
  const { body } = await post(athlete, RUN, RUN)
  expect(body).toMatchObject({
    imported: [{ externalId: 'a1', source: 'import', date: '2027-01-04' }],
    duplicates: 1,
  })
  expect((await post(athlete, RUN)).body).toEqual({ imported: [], duplicates: 1 })

  const state = await athlete.state()
  expect(state.analyses).toMatchObject([
    { activityId: body.imported[0].id, text: expect.stringContaining('4:36/km') },
  ])
  expect(state.forecast.predictedSec / before).toBeCloseTo(1380 / 1500, 2)
  await athlete.ok('DELETE', `/activities/${body.imported[0].id}`)
  expect((await athlete.state()).forecast.predictedSec).toBe(before)
})

it('answers a repeated upload alike, and refuses another file under the same key', async () => {
  const athlete = await server.onboard()
  const upload = (text) => {
    const form = new FormData()
    form.append('file', new Blob([text]), 'run.tcx')
    return athlete.call('POST', '/imports', form, { 'idempotency-key': 'one-upload' })
  }
  const first = await upload(tcx())
  expect(await upload(tcx())).toMatchObject({ status: 200, body: first.body })
  expect((await upload(tcx().replace('>1800<', '>3600<'))).status).toBe(409)
})

it("counts an activity on the athlete's own day", async () => {
  const { body } = await post(await server.onboard(), { ...RUN, start: '2026-12-31T23:10:00Z' })
  expect(body.imported[0].date).toBe('2027-01-01')
})

it('counts an activity abroad on the day where it was recorded', async () => {
  const start = '2027-01-04T00:10:00.000Z'
  const inTokyo = [
    { activities: [{ ...RUN, start: '2027-01-04T09:10:00+09:00' }] },
    formOf({ 'run.fit': fit([{ start }], { offsetMin: 540 }) }),
    formOf({
      'run.gpx': gpx(undefined, gpxSegment({ start })).replace(/T00(:\d\d:\d\d).000Z/g, 'T09$1+09:00'),
    }),
  ]
  const inUtc = { activities: [{ ...RUN, start: '2027-01-04T00:10:00+00:00' }] }
  const days = []
  for (const body of [...inTokyo, inUtc]) {
    const athlete = await server.onboard({ profile: { timezone: 'America/Los_Angeles' } })
    days.push((await athlete.ok('POST', '/imports', body)).imported[0].date)
  }
  expect(days).toEqual(['2027-01-04', '2027-01-04', '2027-01-04', '2027-01-03'])
})

it('leaves the forecast alone after an easy run with a GPS spike and a ride home', async () => {
  const athlete = await server.onboard()
  const before = (await athlete.state()).forecast.predictedSec
  const parts = [
    { seconds: 2880, metres: 8000 },
    { seconds: 600, metres: 7000 },
  ]
  const file = gpx(undefined, gpxSegment({ parts, every: 10, strays: { 100: 1500 } }))
  await athlete.ok('POST', '/imports', formOf({ 'run.gpx': file }))
  const { activities, forecast } = await athlete.state()
  expect(activities).toMatchObject([{ distanceM: 8000, detail: { steady: { avgHr: 150 } } }])
  expect(forecast.predictedSec).toBe(before)
})

it("decodes a phone's file name, and reads the sport from it", async () => {
  const files = { 'Course%20%C3%A0%20pied.gpx': gpx(''), '100% fit.fit': fit() }
  const { files: results, imported } = await (await server.onboard()).ok('POST', '/imports', formOf(files))
  expect(results.map(({ name }) => name)).toEqual(['Course à pied.gpx', '100% fit.fit'])
  expect(imported[0].sport).toBe('run')
})

it('stores nothing of a list that the last six weeks have no room for', async () => {
  const athlete = await server.onboard()
  const many = Array.from({ length: 2100 }, (_, index) => ({
    ...RUN,
    externalId: `m${index}`,
    start: new Date(Date.parse(RUN.start) - index * 1_500_000).toISOString(),
  }))
  expect(await post(athlete, ...many)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^Nothing was imported/) },
  })
  expect((await athlete.state()).activities).toEqual([])
})

it('takes what scripts really send', async () => {
  const loose = {
    externalId: 77,
    sport: ' Trail_Running ',
    start: '2027-01-04 07:00:00 +0100',
    durationSec: '1380.4',
    distanceM: 0,
    avgHr: '',
  }
  expect((await post(await server.onboard(), loose)).body.imported).toMatchObject([
    {
      externalId: '77',
      sport: 'run',
      start: '2027-01-04T06:00:00.000Z',
      durationSec: 1380,
      distanceM: null,
      avgHr: null,
    },
  ])
})

it.each([
  [{ durationSec: -5 }, /durationSec/],
  [{ distanceM: '5,000' }, /distanceM/],
  [{ avgHr: 900 }, /avgHr/],
  [{ start: '2027-01-04T06:00:00' }, /ISO 8601/],
  [{ start: '2027-02-01T06:00:00Z' }, /future/],
  [{ externalId: undefined }, /externalId/],
])('refuses a list with %j and imports none of it', async (fault, cause) => {
  const athlete = await server.onboard()
  expect(await post(athlete, RUN, { ...RUN, externalId: 'a2', ...fault })).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(cause) },
  })
  expect((await athlete.state()).activities).toEqual([])
})

it('gives a result for each file, imports the rest of a batch, and keeps no position', async () => {
  const athlete = await server.onboard()
  const files = {
    'cut.fit': fit().subarray(0, 99),
    'big.gpx': Buffer.alloc(MOST_FILE_BYTES + 1),
    'run.fit': fit(),
    'same.tcx': tcx(),
    'same.gpx': gpx(),
  }
  const answer = await athlete.ok('POST', '/imports', formOf(files))
  expect(answer).toMatchObject({
    imported: [{ sport: 'run', durationSec: 1800, distanceM: 6000 }],
    duplicates: 2,
  })
  expect(answer.files).toEqual([
    { name: 'cut.fit', imported: 0, duplicates: 0, problems: [expect.stringContaining('cut off')] },
    { name: 'big.gpx', imported: 0, duplicates: 0, problems: [expect.stringContaining('50 MB')] },
    { name: 'run.fit', imported: 1, duplicates: 0, problems: [] },
    { name: 'same.tcx', imported: 0, duplicates: 1, problems: [] },
    { name: 'same.gpx', imported: 0, duplicates: 1, problems: [] },
  ])
  expect(String((await athlete.call('GET', '/account/export')).bytes)).not.toMatch(/48\.0\d{3}|2\.350*\b/)
})

it('fails an upload in which nothing can be read', async () => {
  const athlete = await server.onboard()
  const refusal = async (body, headers?) => {
    const answer = await athlete.call('POST', '/imports', body, headers)
    return `${answer.status} ${answer.body.message}`
  }
  expect(await refusal(formOf({ 'a.txt': 'hello' }))).toMatch(/^400 This is not a FIT/)
  expect(await refusal(formOf({ 'big.fit': Buffer.alloc(MOST_FILE_BYTES + 1) }))).toMatch(/^413 .*50 MB/)
  expect(
    await refusal(formOf(Object.fromEntries(Array.from({ length: 51 }, (_, n) => [`f${n}`, 'x'])))),
  ).toMatch(/^413 .*50 files/)
  expect(await refusal(formOf({}))).toMatch(/^400 /)
  expect(await refusal({})).toMatch(/^400 Send a list/)
  const unfinished = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.gpx"\r\n\r\n<gpx>'
  expect(await refusal(unfinished, { 'content-type': 'multipart/form-data; boundary=x' })).toMatch(
    /^400 .*cut off/,
  )
})

it("never lets a triathlon's ride feed the run forecast", async () => {
  const athlete = await server.onboard()
  const before = (await athlete.state()).forecast.predictedSec
  const legs = [
    { sport: FIT_SPORTS.swim, metres: 1500, start: '2027-01-04T04:00:00Z' },
    { sport: FIT_SPORTS.bike, metres: 9000, start: '2027-01-04T04:32:00Z' },
    { sport: FIT_SPORTS.run, metres: 5000, start: '2027-01-04T05:04:00Z' },
  ]
  expect((await athlete.ok('POST', '/imports', formOf({ 'tri.fit': fit(legs) }))).imported).toHaveLength(3)
  expect((await athlete.state()).forecast.predictedSec).toBe(before)
})

it('imports years of history, and knows it again', async () => {
  const athlete = await server.onboard()
  const history = Array.from({ length: 130 }, (_, week) => ({
    ...RUN,
    externalId: `h${week}`,
    start: new Date(Date.parse(RUN.start) - week * 7 * 86_400_000).toISOString(),
  }))
  expect((await post(athlete, ...history)).body.imported).toHaveLength(130)
  expect(
    (await post(athlete, ...history.map((run) => ({ ...run, externalId: `other-${run.externalId}` })))).body,
  ).toEqual({ imported: [], duplicates: 130 })
  expect((await athlete.state()).activities).toHaveLength(7)
  expect((await athlete.ok('GET', '/activities?limit=200')).analyses).toHaveLength(130)
})

it('imports by connection key and notes the sync', async () => {
  const athlete = await server.onboard()
  const { key } = await athlete.ok('POST', '/connections', { name: 'Shortcut' })
  expect(
    (await clientOf(server.url, key).ok('POST', '/imports', formOf({ 'run.gpx': gpx() }))).imported,
  ).toHaveLength(1)
  expect((await athlete.state()).connections[0].lastSyncAt).toMatch(/^2027-01-04T08/)
})

it('knows an externalId of any age, even with a corrected date or from a run marked done', async () => {
  const athlete = await server.onboard()
  await post(athlete, { ...RUN, externalId: 'old', start: '2026-06-01T07:00:00Z' })
  const { id, durationMin } = (await athlete.state()).sessions[0]
  await athlete.ok('POST', `/sessions/${id}/done`, { durationMin, rpe: 4 })
  await post(athlete, {
    ...RUN,
    externalId: 'done',
    start: '2027-01-04T06:00:00Z',
    durationSec: durationMin * 60,
  })
  await server.setClock('2027-04-05T08:00:00Z')
  await athlete.state()
  const moved = ['old', 'done', 'OLD'].map((externalId, index) => ({
    ...RUN,
    externalId,
    start: `2027-04-0${index + 1}T07:00:00Z`,
  }))
  expect((await post(athlete, ...moved)).body).toMatchObject({
    imported: [{ externalId: 'OLD' }],
    duplicates: 2,
  })
})

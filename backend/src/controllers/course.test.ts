import { afterAll, expect, it } from 'vitest'
import { fit, FIT_TYPES, formOf, gpx, gpxSegment, tcx, tcxActivity } from '../imports/testing/files'
import { testServer } from '../testing'

const server = await testServer()
afterAll(() => server.close())

const part = (metres, climbM) => ({ seconds: metres * 0.3, metres, climbM })
const TEN_K = { parts: [part(4000, 0), part(2000, 100), part(2000, -100), part(2000, 0)] }
const GPX = gpx('', gpxSegment(TEN_K))
const put = (athlete, file, query = '') =>
  athlete.call('PUT', `/goal/course${query}`, formOf({ course: file }))

it.each([
  ['GPX track', GPX],
  ['GPX route', GPX.replace(/<\/?trkseg>|<time>.*?<\/time>/g, '').replaceAll('trk', 'rte')],
  ['TCX file', tcx(tcxActivity('Running', TEN_K))],
  ['FIT course', fit([TEN_K], { type: FIT_TYPES.course })],
])('a %s sets the climb and the splits, keeps no position, and can be removed', async (_, file) => {
  const athlete = await server.onboard({ goal: { distance: '10k', targetTimeSec: 3000 }, premium: true })
  const { status, body: goal } = await put(athlete, file)
  expect([status, Math.round(goal.courseElevationM / 10)]).toEqual([200, 10])
  expect(Object.keys(goal.courses.run)).toEqual(['heightsM', 'climbM', 'climbBeforeM'])
  const { splits } = await athlete.ok('GET', '/race-plan')
  expect(splits[4].timeSec).toBeGreaterThan(splits[2].timeSec * 1.15)
  expect(splits.at(-1).elapsedSec).toBe(3000)
  expect(await athlete.ok('DELETE', '/goal/course')).toMatchObject({ courses: {}, courseElevationM: null })
})

it.each([
  ['half', GPX, '', /10 km long, and your half marathon is 21.1 km/],
  ['10k', GPX.replace(/<ele>.*?<\/ele>/g, ''), '', /height/],
  ['10k', 'not a course', '', /not a FIT, TCX or GPX/],
  ['10k', GPX, '?leg=bike', /no bike leg/],
  ['10k', GPX, '?leg=swim', /bike or run/],
])('a file that does not fit a %s is a 400 that names the cause', async (distance, file, query, cause) => {
  const athlete = await server.onboard({ goal: { distance } })
  expect(await put(athlete, file, query)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(cause) },
  })
  expect((await athlete.state()).goal.courses).toEqual({})
})

it('a triathlon takes a file for each leg, and removes one at a time', async () => {
  const athlete = await server.onboard({ profile: { sport: 'tri' }, goal: { distance: 'olympic' } })
  expect((await put(athlete, GPX)).body).toMatchObject({ field: 'leg' })
  await put(athlete, gpx('', gpxSegment({ parts: [part(20_000, 400), part(20_000, -400)] })), '?leg=Bike')
  const { courses, courseElevationM } = (await put(athlete, GPX, '?leg=run')).body
  expect([Object.keys(courses), Math.round(courseElevationM / 20)]).toEqual([['bike', 'run'], 20])
  expect(Object.keys((await athlete.ok('DELETE', '/goal/course?leg=bike')).courses)).toEqual(['run'])
})

it("a key that removed one leg's course is refused for the other leg", async () => {
  const athlete = await server.onboard({ profile: { sport: 'tri' }, goal: { distance: 'olympic' } })
  const remove = (leg) =>
    athlete.call('DELETE', `/goal/course?leg=${leg}`, undefined, { 'idempotency-key': 'once' })
  expect([(await remove('bike')).status, (await remove('run')).status]).toEqual([200, 409])
})

it('the off-season has no course', async () => {
  const athlete = await server.onboard({ goal: { type: 'offseason', distance: '10k' } })
  expect((await put(athlete, GPX)).status).toBe(409)
})

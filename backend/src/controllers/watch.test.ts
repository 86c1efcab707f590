import { needsResending, withdrawnFromWatch } from '@coach/engine/workout'
import { unzipSync } from 'fflate'
import { afterAll, expect, test } from 'vitest'
import { testServer } from '../testing'
import { decodeWorkout } from '../watch/testing/decode'

const server = await testServer()
afterAll(() => server.close())

const EASY_RUN = { templateId: 'run-easy-1', date: '2027-01-05', durationMin: 40 }

test('every watch route needs premium', async () => {
  const athlete = await server.onboard()
  const { id } = await athlete.ok('POST', '/sessions', EASY_RUN)
  const routes = [
    `GET /sessions/${id}/workout.fit`,
    `GET /sessions/${id}/workout.zwo`,
    `POST /sessions/${id}/push`,
    'GET /weeks/workouts.zip',
    'POST /weeks/push',
    'GET /race-plan/workout.fit',
  ]
  for (const route of routes) expect((await athlete.call(...route.split(' '))).status, route).toBe(402)
})

test('a session is a FIT file, and needs sending again only once it has changed', async () => {
  const athlete = await server.onboard({ premium: true })
  const { id } = await athlete.ok('POST', '/sessions', EASY_RUN)
  const { headers, bytes } = await athlete.call('GET', `/sessions/${id}/workout.fit`)
  expect(headers.get('content-disposition')).toBe('attachment; filename="2027-01-05-run-easy-1.fit"')
  const { steps } = await decodeWorkout(bytes)
  expect(steps.reduce((sum, { sec }) => sum + sec, 0)).toBe(2400)

  const isOutdated = async () => {
    const state = await athlete.state()
    return needsResending(
      state,
      state.sessions.find((session) => session.id === id),
    )
  }
  expect((await athlete.ok('POST', `/sessions/${id}/push`)).pushedToWatch).toBe(true)
  expect(await isOutdated()).toBe(false)
  await athlete.ok('PATCH', '/profile', { thresholdPaceSecPerKm: 290 })
  expect(await isOutdated()).toBe(true)
  await athlete.ok('POST', `/sessions/${id}/push`)
  expect(await isOutdated()).toBe(false)
})

test('a ride is a trainer file, and a run is refused one', async () => {
  const athlete = await server.onboard({ premium: true })
  const ride = await athlete.ok('POST', '/sessions', { ...EASY_RUN, templateId: 'bike-endurance-1' })
  const { headers, bytes } = await athlete.call('GET', `/sessions/${ride.id}/workout.zwo`)
  expect(headers.get('content-disposition')).toBe('attachment; filename="2027-01-05-bike-endurance-1.zwo"')
  expect(Buffer.from(bytes).toString()).toContain('<SteadyState Duration="2400" Power="0.655">')
  const run = await athlete.ok('POST', '/sessions', EASY_RUN)
  expect((await athlete.call('GET', `/sessions/${run.id}/workout.zwo`)).status).toBe(400)
})

test('a week that was sent needs sending again after a move, a day off or a removal, until that is undone', async () => {
  const athlete = await server.onboard({ premium: true })
  const { id } = await athlete.ok('POST', '/sessions', EASY_RUN)
  const outdated = async () => {
    const state = await athlete.state()
    const changed = state.sessions.filter((session) => needsResending(state, session))
    return {
      changed: changed.map((session) => session.id),
      withdrawn: withdrawnFromWatch(state, state.asOf, state.asOf),
    }
  }
  await athlete.ok('POST', '/weeks/push', {})
  await athlete.ok('POST', `/sessions/${id}/move`, { date: '2027-01-06' })
  expect((await outdated()).changed).toContain(id)
  await athlete.ok('POST', '/weeks/push', {})
  expect(await outdated()).toEqual({ changed: [], withdrawn: [] })

  await athlete.ok('PUT', '/days-off/2027-01-06')
  expect((await outdated()).withdrawn).toContain('2027-01-06')
  await athlete.ok('DELETE', '/days-off/2027-01-06')
  expect(await outdated()).toEqual({ changed: [], withdrawn: [] })
  await athlete.ok('DELETE', `/sessions/${id}`)
  expect((await outdated()).withdrawn).toEqual(['2027-01-06'])
  await athlete.ok('POST', '/weeks/push', {})
  expect(await outdated()).toEqual({ changed: [], withdrawn: [] })
})

test("another athlete's session can be neither fetched nor pushed", async () => {
  const { id } = await (await server.onboard()).ok('POST', '/sessions', EASY_RUN)
  const other = await server.onboard({ premium: true })
  expect((await other.call('GET', `/sessions/${id}/workout.fit`)).status).toBe(404)
  expect((await other.call('POST', `/sessions/${id}/push`)).status).toBe(404)
})

test('a week is a zip with a file and a serial number for each session still to do', async () => {
  const athlete = await server.onboard({ premium: true })
  await athlete.ok('POST', '/sessions', EASY_RUN)
  await athlete.ok('POST', '/sessions', EASY_RUN)
  const skipped = await athlete.ok('POST', '/sessions', EASY_RUN)
  await athlete.ok('POST', `/sessions/${skipped.id}/skip`)

  const files = Object.values(
    unzipSync((await athlete.call('GET', '/weeks/workouts.zip?from=2027-01-04')).bytes),
  )
  await athlete.ok('POST', '/weeks/push', { from: '2027-01-04' })
  const { sessions } = await athlete.state()
  const open = sessions.filter(({ date, status }) => date <= '2027-01-10' && status === 'planned')
  expect(sessions.filter((session) => session.pushedToWatch)).toEqual(open)
  const serials = await Promise.all(files.map(async (file) => (await decodeWorkout(file)).file.serial_number))
  expect(new Set(serials).size).toBe(open.length)
  expect((await athlete.call('GET', '/weeks/workouts.zip?from=2020-01-06')).status).toBe(409)
})

test('a marathon is one file of 43 splits, and a triathlon one file a leg', async () => {
  const runner = await server.onboard({ premium: true })
  expect(
    (await decodeWorkout((await runner.call('GET', '/race-plan/workout.fit')).bytes)).steps,
  ).toHaveLength(43)
  expect((await runner.call('GET', '/race-plan/workout.fit?leg=swim')).body.message).toContain('no swim leg')

  const triathlete = await server.onboard({
    premium: true,
    profile: { sport: 'tri' },
    goal: { distance: 'olympic' },
  })
  const ride = await triathlete.call('GET', '/race-plan/workout.fit?leg=Bike')
  expect((await decodeWorkout(ride.bytes)).workout.sport).toBe('cycling')
  for (const query of ['', '?leg=t1']) {
    const { status, body } = await triathlete.call('GET', `/race-plan/workout.fit${query}`)
    expect([status, body.message]).toEqual([400, expect.stringContaining('swim, bike or run')])
  }
})

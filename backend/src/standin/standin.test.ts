import { effortsDone } from '@coach/engine/athlete'
import { afterAll, expect, test } from 'vitest'
import { clientOf, testServer } from '../testing'
import { createSampleAthlete, SAMPLE_ACCOUNT } from './sample'

const server = await testServer()
afterAll(() => server.close())

const fault = (body: object) => server.ok('POST', '/standin/faults', body)

test('a fault fails the next calls to its path, and changes nothing', async () => {
  const athlete = await server.onboard()
  await fault({ path: '/checkins/2027-01-04', status: 500, delayMs: 1, times: 2 })
  const checkIn = async () => (await athlete.call('PUT', '/checkins/2027-01-04', { feeling: 'ok' })).status
  expect([await checkIn(), await checkIn()]).toEqual([500, 500])
  expect((await athlete.state()).checkins).toEqual([])
  expect(await checkIn()).toBe(200)
})

test('a lost reply leaves the write applied', async () => {
  const athlete = await server.onboard()
  await fault({ path: '/days-off/:date', loseReply: true, times: 1 })
  await expect(athlete.call('PUT', '/days-off/2027-01-05')).rejects.toThrow()
  expect((await athlete.state()).daysOff).toHaveLength(1)
})

test('a fault on the whole API can be cleared', async () => {
  await fault({ path: '*', status: 503, times: 100 })
  expect((await server.call('GET', '/health')).status).toBe(503)
  await fault({ path: '*', times: 0 })
  expect((await server.call('GET', '/health')).status).toBe(200)
})

test.each(['2027-01-04', '2027-03-31', '2027-11-07'])(
  'on %s the sample account is lived in',
  async (today) => {
    await server.setClock(`${today}T12:00:00Z`)
    const account = { ...SAMPLE_ACCOUNT, email: `sample-${today}@example.com` }
    await createSampleAthlete(server.services, account.email)
    const state = await clientOf(server.url, (await server.ok('POST', '/auth/login', account)).token).state()
    expect(state.checkins).toHaveLength(42)
    expect(state.activities.length).toBeGreaterThan(24)
    expect(state.analyses).toHaveLength(state.activities.length)
    expect(state.activities.filter(({ matchedSessionId }) => matchedSessionId === null)).toEqual([])
    expect(state.consistency).toBeGreaterThan(80)
    expect(state.goal.courses.run.climbM).toBeGreaterThan(200)
    expect(state.templates).toMatchObject([{ name: 'Canal kilometres' }])
    const names = state.sessions.map(({ name }) => name)
    expect(names).toEqual(expect.arrayContaining(['Club night', 'Riverside Half']))
    expect(state.sessions.some((session) => effortsDone(state, session))).toBe(true)
    expect(state.sessions.some(({ date, status }) => date >= today && status === 'planned')).toBe(true)
  },
)

test('after the clock is set back, the week is open again and a new write counts', async () => {
  const athlete = await server.onboard()
  await server.setClock('2027-01-12T08:00:00Z')
  await athlete.ok('PUT', '/goal/target', { targetTimeSec: 14_000 })
  await server.setClock('2027-01-05T08:00:00Z')
  await athlete.ok('PUT', '/goal/target', { targetTimeSec: 14_200 })
  const { goal, weeks } = await athlete.state()
  expect(goal.targetTimeSec).toBe(14_200)
  expect(weeks.slice(0, 2).map(({ status }) => status)).toEqual(['active', 'draft'])
})

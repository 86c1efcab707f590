import { rmSync } from 'node:fs'
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { loadState } from '../storage/states'
import { testServer } from '../testing'
import type { TestServer } from '../testing'
import { tempFolder } from '../testing/process'
import { recalculateDue } from './weekly'

let server: TestServer
beforeEach(async () => void (server = await testServer()))
afterEach(() => server.close())

const recalculatedAt = async (now: string) => (await server.setClock(now)).recalculated

/** Read from the tables, since a request would itself bring the state up to date. */
async function activeWeek(id: string) {
  const { state } = (await loadState(server.services.database, id))!
  return state.weeks.find(({ status }) => status === 'active')?.weekStart
}

const athleteIn = async (timezone: string) =>
  (await (await server.onboard({ profile: { timezone } })).state()).user.id

test("the week turns at midnight in each athlete's timezone, once", async () => {
  const [auckland, newYork] = [await athleteIn('Pacific/Auckland'), await athleteIn('America/New_York')]
  await server.register()
  expect(await recalculatedAt('2027-01-10T10:59:00Z')).toBe(0)
  expect(await recalculatedAt('2027-01-10T11:00:00Z')).toBe(1)
  expect([await activeWeek(auckland), await activeWeek(newYork)]).toEqual(['2027-01-11', '2027-01-04'])
  expect(await recalculatedAt('2027-01-11T04:59:00Z')).toBe(0)
  expect(await recalculatedAt('2027-01-11T05:00:00Z')).toBe(1)
  expect(await recalculatedAt('2027-01-17T10:59:00Z')).toBe(0)
})

test('the week in which the clocks change has one recalculation, at the new midnight', async () => {
  await server.setClock('2027-03-24T08:00:00Z')
  const id = await athleteIn('Europe/Paris')
  expect(await recalculatedAt('2027-03-28T21:59:00Z')).toBe(0)
  expect(await recalculatedAt('2027-03-28T22:00:00Z')).toBe(1)
  expect(await recalculatedAt('2027-03-28T23:30:00Z')).toBe(0)
  expect(await activeWeek(id)).toBe('2027-03-29')
})

test('a new timezone moves the due time', async () => {
  const athlete = await server.onboard()
  await athlete.ok('PATCH', '/profile', { timezone: 'Asia/Tokyo' })
  expect(await recalculatedAt('2027-01-10T15:00:00Z')).toBe(1)
})

async function expectManyCaughtUp() {
  const ids = await Promise.all(Array.from({ length: 75 }, () => athleteIn('Europe/Paris')))
  server.services.time.set(Date.parse('2027-02-03T12:00:00Z'))
  expect(await recalculateDue(server.services)).toBe(75)
  expect(new Set(await Promise.all(ids.map(activeWeek)))).toEqual(new Set(['2027-02-01']))
}

test(
  'weeks missed during downtime are caught up, for enough athletes to start the threads',
  expectManyCaughtUp,
)

test('the threads read a SQLite file themselves, and the server writes to it afterwards', async () => {
  await server.close()
  const dataDir = tempFolder()
  server = await testServer({ standin: false, databaseUrl: null, dataDir, hasRateLimits: false })
  onTestFinished(() => rmSync(dataDir, { recursive: true }))
  expect(server.services.database.file).toContain(dataDir)
  await expectManyCaughtUp()
  expect((await (await server.onboard()).state()).asOf).toBe('2027-02-03')
})

test('an athlete whose request has turned the week is not recalculated again', async () => {
  const athlete = await server.onboard()
  server.services.time.set(Date.parse('2027-01-11T06:00:00Z'))
  expect((await athlete.state()).asOf).toBe('2027-01-11')
  expect(await recalculateDue(server.services)).toBe(0)
})

test.each([
  ['claimed', 'write'],
  ['read', 'snapshot'],
])('a write that lands just after the athlete is %s is kept', async (_, step) => {
  const athlete = await server.onboard()
  const { database } = server.services
  const run = database[step]
  vi.spyOn(database, step).mockImplementationOnce(async (work) => {
    const result = await run(work)
    await athlete.ok('PUT', '/days-off/2027-01-12')
    return result
  })
  expect(await recalculatedAt('2027-01-11T06:00:00Z')).toBe(0)
  const state = await athlete.state()
  expect(state).toMatchObject({ revision: 2, asOf: '2027-01-11', daysOff: [{ date: '2027-01-12' }] })
})

test("one athlete's failure holds up no other, and is tried again later", async () => {
  const [broken] = await Promise.all([athleteIn('Europe/Paris'), athleteIn('Europe/Paris')])
  const { db } = server.services.database
  const { summary } = await db
    .selectFrom('athletes')
    .select('summary')
    .where('id', '=', broken)
    .executeTakeFirstOrThrow()
  const setSummary = (text: string) =>
    db.updateTable('athletes').set({ summary: text }).where('id', '=', broken).execute()
  vi.spyOn(console, 'error').mockImplementation(() => undefined)
  await setSummary('{')
  expect(await recalculatedAt('2027-01-11T00:00:00Z')).toBe(1)
  vi.restoreAllMocks()
  await setSummary(summary)
  expect(await recalculatedAt('2027-01-11T00:11:00Z')).toBe(1)
})

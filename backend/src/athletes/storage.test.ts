import { addDays } from '@coach/engine/calendar'
import { TEMPLATES } from '@coach/engine/library'
import { afterAll, beforeEach, expect, test, vi } from 'vitest'
import { loadState } from '../storage/states'
import { START, testServer } from '../testing'
import type { TestClient } from '../testing'
import { MOST_RECORDS_IN_WINDOW } from './update'

const server = await testServer()
const { database, athletes } = server.services
afterAll(() => server.close())
beforeEach(() => server.setClock(START))

async function expectColdEqualsCached(athlete: TestClient) {
  const cached = await athlete.state()
  expect((await loadState(database, cached.user.id))!.state).toEqual(cached)
  return cached
}

test('a state loaded from the tables equals the cached one, through a season and a long absence', async () => {
  const athlete = await server.onboard()
  for (let offset = 0; offset < 63; offset += 3) {
    const day = addDays('2027-01-04', offset)
    await server.setClock(`${day}T18:00:00Z`)
    await athlete.ok('PUT', `/checkins/${day}`, { feeling: offset % 2 ? 'ok' : 'exhausted', hrvMs: 60 })
    const session = (await athlete.state()).sessions.find(
      ({ date, status }) => date === day && status === 'planned',
    )
    if (session) await athlete.ok('POST', `/sessions/${session.id}/done`, { durationMin: 45, rpe: 4 })
    await athlete.ok('PUT', `/days-off/${addDays(day, 1)}`)
    if (offset % 9 === 0) await athlete.ok('DELETE', `/days-off/${addDays(day, 1)}`)
    if (offset === 30) await athlete.ok('POST', '/goals', { type: 'offseason' })
    await expectColdEqualsCached(athlete)
  }
  expect((await athlete.state()).checkins.length).toBeLessThan(21)

  await server.setClock('2027-09-15T08:00:00Z')
  expect((await expectColdEqualsCached(athlete)).checkins).toEqual([])
  await server.setClock('2027-09-12T08:00:00Z')
  await expectColdEqualsCached(athlete)
  expect((await athlete.ok('GET', '/account/export')).checkins).toHaveLength(21)
})

test('text comes back from the tables as it was typed', async () => {
  const courseName = `Zürich 🏃 '); -- \\ "? <b>`
  const athlete = await server.onboard({ goal: { courseName } })
  await athlete.ok('POST', '/connections', { name: courseName })
  expect(await expectColdEqualsCached(athlete)).toMatchObject({
    goal: { courseName },
    connections: [{ provider: courseName }],
  })
})

test('a write whose transaction fails at the end is neither served nor counted as a replay', async () => {
  const athlete = await server.onboard()
  const before = await athlete.state()
  const write = database.write
  vi.spyOn(console, 'error').mockImplementation(() => undefined)
  vi.spyOn(database, 'write').mockImplementationOnce((work) =>
    write((transaction) => work(transaction).then(() => Promise.reject(new Error('The disk is full')))),
  )
  const takeDayOff = () =>
    athlete.call('PUT', '/days-off/2027-01-05', undefined, { 'idempotency-key': 'day-off' })
  expect((await takeDayOff()).status).toBe(500)
  vi.restoreAllMocks()
  expect(await athlete.state()).toEqual(before)
  expect((await takeDayOff()).status).toBe(200)
  expect((await expectColdEqualsCached(athlete)).daysOff).toHaveLength(1)
})

test('a state cannot grow without bound', async () => {
  const athlete = await server.onboard()
  const activities = Array.from({ length: MOST_RECORDS_IN_WINDOW + 1 }, (_, index) => {
    const start = new Date(Date.parse('2026-12-01T00:00:00Z') + index * 20 * 60_000).toISOString()
    const fields = { sport: 'other', durationSec: 60, distanceM: null, avgHr: null } as const
    return { ...fields, externalId: String(index), start, date: start.slice(0, 10) }
  })
  const { user } = await athlete.state()
  await expect(athletes.commit(user.id, 'activitiesImported', { activities })).rejects.toThrow(
    '2000 activities at most',
  )
  expect((await athlete.state()).activities).toEqual([])
})

test('the library is seeded in the database', async () => {
  const rows = await database.db.selectFrom('templates').select('data').execute()
  expect(rows.map(({ data }) => data).sort()).toEqual(
    TEMPLATES.map((template) => JSON.stringify(template)).sort(),
  )
})

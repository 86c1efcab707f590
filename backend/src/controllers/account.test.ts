import { readdirSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { afterAll, beforeEach, expect, test } from 'vitest'
import { startServer } from '../server'
import { clientOf, onboardAt, START, testServer } from '../testing'
import type { TestClient } from '../testing'
import { tempFolder } from '../testing/process'

const server = await testServer()
afterAll(() => server.close())
beforeEach(() => server.setClock(START))

const run = (day: string, hour = '07') => ({
  externalId: `run-${day}-${hour}`,
  sport: 'run',
  start: `${day}T${hour}:00:00Z`,
  durationSec: 1800,
  distanceM: 5000,
})
const importWith = (key: string, day = '2027-01-03') =>
  clientOf(server.url, key).call('POST', '/imports', { activities: [run(day)] })

/** The names of the tables in which any row mentions the text. */
async function tablesHolding(text: string) {
  const { db } = server.services.database
  const names = (await db.introspection.getTables()).map(({ name }) => name)
  const rows = await Promise.all(names.map((name) => sql`select * from ${sql.table(name)}`.execute(db)))
  return { names, holding: names.filter((_, index) => JSON.stringify(rows[index]!.rows).includes(text)) }
}

async function fillEveryTable(athlete: TestClient) {
  await athlete.ok('POST', '/imports', { activities: [run('2027-01-03'), run('2025-06-01')] })
  await athlete.ok('POST', '/goals', { type: 'offseason' }, { 'idempotency-key': 'new-goal' })
  await athlete.ok('PUT', '/checkins/2027-01-04', { feeling: 'exhausted' })
  await athlete.ok('PUT', '/days-off/2027-01-06')
  await athlete.ok('PUT', '/travel-days/2027-01-07')
  await athlete.ok('POST', '/health-episodes', { kind: 'sick', symptoms: ['cough'] })
  await athlete.ok('POST', '/templates', { sport: 'run', text: '6 x 800, 2 min jog' })
  return (await athlete.ok('POST', '/connections', { name: 'Shortcut' })).key
}

test('after deletion no table holds a row of the athlete, and their tokens and keys are dead', async () => {
  const [athlete, other] = [await server.onboard(), await server.onboard()]
  const key = await fillEveryTable(athlete)
  await fillEveryTable(other)
  const [{ user }, untouched] = [await athlete.state(), await other.state()]
  const { names, holding } = await tablesHolding(user.id)
  expect(names.filter((name) => !holding.includes(name)).sort()).toEqual(['server_values', 'templates'])

  await athlete.ok('DELETE', '/account')
  expect((await tablesHolding(user.id)).holding).toEqual([])
  expect((await tablesHolding(user.email)).holding).toEqual([])
  const deleted = { status: 401, body: { isAccountDeleted: true } }
  expect(await athlete.call('GET', '/state')).toMatchObject(deleted)
  expect(await server.call('POST', '/auth/refresh', { refreshToken: athlete.refreshToken })).toMatchObject(
    deleted,
  )
  expect((await importWith(key)).status).toBe(401)
  expect(await other.state()).toEqual(untouched)
  expect((await (await server.register(athlete.email)).state()).profile).toBeNull()
})

test("deletion leaves no trace in SQLite's files", async () => {
  const dataDir = tempFolder()
  const onDisk = await startServer({ port: 0, dataDir, passwordCost: 4 })
  const athlete = await onboardAt(onDisk.url, new Date().toISOString().slice(0, 10))
  await athlete.ok('POST', '/health-episodes', { kind: 'sick', symptoms: ['a telling symptom'] })
  const isOnDisk = () =>
    readdirSync(dataDir).some((file) => readFileSync(join(dataDir, file)).includes('telling symptom'))
  expect(isOnDisk()).toBe(true)
  await athlete.ok('DELETE', '/account')
  expect(isOnDisk()).toBe(false)
  await onDisk.close()
  rmSync(dataDir, { recursive: true })
})

test('the export holds the whole history and replaced goals, and no secret', async () => {
  const athlete = await server.onboard()
  const key = await fillEveryTable(athlete)
  await server.setClock('2027-06-01T08:00:00Z')
  const { body, bytes, headers } = await athlete.call('GET', '/account/export')
  expect(headers.get('content-disposition')).toBe('attachment; filename="training-data-2027-06-01.json"')
  expect(body).toMatchObject({
    user: { email: athlete.email },
    goal: { type: 'offseason' },
    pastGoals: [{ type: 'race', status: 'archived' }],
    activities: [{ date: '2025-06-01' }, { date: '2027-01-03' }],
    checkins: [{ feeling: 'exhausted' }],
  })
  expect(String(bytes)).not.toContain(key)
  expect(String(bytes)).not.toContain('$2b$')
})

test('a goal that Undo brought back is not among the past ones', async () => {
  const athlete = await server.onboard({ premium: true })
  const card = await athlete.ok('POST', '/chat', { text: 'Switch me to off-season' })
  const { changeId } = await athlete.ok('POST', `/chat/${card.id}/apply`)
  await athlete.ok('POST', `/changes/${changeId}/undo`)
  expect(await athlete.ok('GET', '/account/export')).toMatchObject({
    goal: { type: 'race' },
    pastGoals: [{ type: 'offseason' }],
  })
})

test('the export holds every record in every table of the athlete, and none of another', async () => {
  const [athlete, other] = [await server.onboard(), await server.onboard()]
  await fillEveryTable(athlete)
  await fillEveryTable(other)
  const exported = String((await athlete.call('GET', '/account/export')).bytes)
  const { db } = server.services.database
  const tables = (await db.introspection.getTables()).filter(({ columns }) =>
    columns.some(({ name }) => name === 'record_key'),
  )
  const { user } = await athlete.state()
  for (const { name } of tables) {
    const rows = await db.selectFrom(name).select('data').where('athlete_id', '=', user.id).execute()
    expect(rows, name).not.toEqual([])
    for (const { data } of rows) expect(exported).toContain(data)
  }
  expect(tables.length).toBeGreaterThan(10)
  expect(exported).not.toContain((await other.state()).user.id)
})

test('history pages newest first without a gap or a repeat, and an old activity can be deleted', async () => {
  const athlete = await server.onboard()
  const runs = [
    run('2027-01-03'),
    run('2026-12-20', '17'),
    run('2026-12-20'),
    run('2026-03-01'),
    run('2019-05-05'),
  ]
  await athlete.ok('POST', '/imports', { activities: runs })
  const first = await athlete.ok('GET', '/activities?limit=2')
  const second = await athlete.ok('GET', `/activities?limit=2&before=${first.next}`)
  const listed = [...first.activities, ...second.activities]
  expect(listed.map(({ externalId }) => externalId)).toEqual(runs.map(({ externalId }) => externalId))
  expect([first.analyses.length, second.analyses.length, second.next]).toEqual([3, 2, null])

  await athlete.ok('DELETE', `/activities/${listed[4].id}`)
  expect(await athlete.ok('GET', '/activities?before=2026-01-01')).toEqual({
    activities: [],
    analyses: [],
    sessions: [],
    next: null,
  })
  expect((await athlete.ok('GET', '/account/export')).analyses).toHaveLength(4)
  expect((await athlete.state()).activities).toHaveLength(3)
})

test("a connection's key is stored hashed, imports, and stops when it is revoked", async () => {
  const athlete = await server.onboard()
  const { connection, key } = await athlete.ok('POST', '/connections', { name: ' Phone shortcut ' })
  expect(connection).toMatchObject({ provider: 'Phone shortcut', status: 'connected', lastSyncAt: null })
  expect((await tablesHolding(key)).holding).toEqual([])
  expect((await athlete.call('POST', '/connections', { name: 'PHONE SHORTCUT' })).status).toBe(409)
  expect((await importWith(key)).body.imported).toHaveLength(1)
  expect((await athlete.state()).connections[0]!.lastSyncAt).toMatch(/^2027-01-04/)
  expect((await athlete.ok('DELETE', `/connections/${connection.id}`)).status).toBe('revoked')
  expect(await importWith(key)).toMatchObject({
    status: 401,
    body: { message: expect.stringContaining('revoked') },
  })
})

test('a repeated request for a key gives a key that works, in place of the lost one', async () => {
  const athlete = await server.onboard()
  const make = () => athlete.ok('POST', '/connections', { name: 'Script' }, { 'idempotency-key': 'make-key' })
  const [lost, again] = [await make(), await make()]
  expect([(await importWith(lost.key)).status, (await importWith(again.key)).status]).toEqual([401, 200])
})

test('a key expires, the state says so, and a new key of that name reconnects', async () => {
  const athlete = await server.onboard()
  const { key } = await athlete.ok('POST', '/connections', { name: 'Script', days: 1 })
  await server.setClock('2027-01-05T07:59:00Z')
  expect((await athlete.state()).connections[0]!.status).toBe('connected')
  await server.setClock('2027-01-05T08:01:00Z')
  expect(await importWith(key)).toMatchObject({
    status: 401,
    body: { message: expect.stringContaining('expired') },
  })
  expect((await athlete.state()).connections[0]!.status).toBe('expired')
  const renewed = await athlete.ok('POST', '/connections', { name: 'Script' })
  expect((await athlete.state()).connections).toEqual([renewed.connection])
  expect([(await importWith(renewed.key)).status, (await importWith(key)).status]).toEqual([200, 401])
})

test('premium opens the race plan until it runs out or is ended', async () => {
  const athlete = await server.onboard()
  const planStatus = async () => (await athlete.call('GET', '/race-plan')).status
  expect(await planStatus()).toBe(402)
  expect((await athlete.call('POST', '/entitlement/purchase', { offerId: 'free' })).status).toBe(400)
  const bought = await athlete.ok('POST', '/entitlement/purchase', { offerId: 'monthly' })
  expect(bought).toMatchObject({ premium: true, expiresAt: expect.stringMatching(/^2027-02-03/) })
  expect(await athlete.ok('POST', '/entitlement/restore')).toEqual(bought)
  expect(await planStatus()).toBe(200)
  await server.setClock('2027-02-03T09:00:00Z')
  expect([await planStatus(), (await athlete.state()).entitlement.premium]).toEqual([402, false])

  const year = await athlete.ok('POST', '/entitlement/purchase', { offerId: 'yearly' })
  expect(await athlete.ok('POST', '/entitlement/purchase', { offerId: 'monthly' })).toEqual(year)
  expect((await athlete.ok('POST', '/entitlement/expire')).premium).toBe(false)
  expect(await planStatus()).toBe(402)
})

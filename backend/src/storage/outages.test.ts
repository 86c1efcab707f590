import { once } from 'node:events'
import { readdirSync, readFileSync, rmSync } from 'node:fs'
import { connect, createServer } from 'node:net'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { sql } from 'kysely'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startServer } from '../server'
import { clientOf, MARIADB_URL, onboardAt, testDatabase, testServer } from '../testing'
import { tempFolder } from '../testing/process'

const SOON = { timeout: 15_000 }

async function serverOnDisk() {
  const dataDir = tempFolder()
  const { url, services, close } = await startServer({ port: 0, dataDir, passwordCost: 4 })
  onTestFinished(async () => {
    await close()
    rmSync(dataDir, { recursive: true })
  })
  const onboard = () => onboardAt(url, new Date().toISOString().slice(0, 10))
  const pragma = async (text) =>
    Object.values((await sql.raw(`pragma ${text}`).execute(services.database.db)).rows[0])[0]
  return { url, dataDir, onboard, pragma }
}

const healthOf = async (url) => (await clientOf(url).call('GET', '/health')).status
const hideLog = () => onTestFinished(vi.spyOn(console, 'error').mockReturnValue().mockRestore)

test('a commit is flushed past the cache of the drive', async () => {
  const { pragma } = await serverOnDisk()
  expect([await pragma('synchronous'), await pragma('fullfsync')]).toEqual([2, 1])
})

test('a deletion during a backup waits for nothing, and leaves no trace once the backup ends', async () => {
  const { dataDir, onboard, pragma } = await serverOnDisk()
  const athlete = await onboard()
  const isOnDisk = () =>
    readdirSync(dataDir).some((file) => readFileSync(join(dataDir, file)).includes(athlete.email))
  // A deletion that waited for the backup would now outlast the test.
  await pragma('busy_timeout = 100000')
  const backup = new Sqlite(join(dataDir, 'coach.sqlite'))
  backup.exec('begin; select * from athletes')
  await athlete.ok('DELETE', '/account')
  expect(isOnDisk()).toBe(true)
  backup.exec('commit')
  await expect.poll(isOnDisk, SOON).toBe(false)
  backup.close()
})

test('a full disk is a 503, also on /health, until there is room again', async () => {
  hideLog()
  const { url, onboard, pragma } = await serverOnDisk()
  await pragma('max_page_count = 1')
  const fill = async () => {
    for (;;) await onboard()
  }
  await expect(fill()).rejects.toThrow(/answered 503/)
  await expect.poll(() => healthOf(url), SOON).toBe(503)
  await pragma('max_page_count = 1000000')
  await expect.poll(() => healthOf(url), SOON).toBe(200)
})

/** Stands between a server and MariaDB, where it can cut the connections or leave them silent. */
async function relayTo(address) {
  const [url, sockets] = [new URL(address), new Set()]
  const target = { port: Number(url.port || 3306), host: url.hostname }
  let fault = null
  const relay = createServer((near) => {
    if (fault === 'down') return near.destroy()
    sockets.add(near.on('error', () => undefined))
    if (fault === 'frozen') return
    const far = connect(target).on('error', () => undefined)
    sockets.add(near.pipe(far)).add(far.pipe(near))
  }).listen(0, '127.0.0.1')
  await once(relay, 'listening')
  url.host = `127.0.0.1:${relay.address().port}`
  return {
    url: url.href,
    set(next) {
      fault = next
      for (const socket of next ? sockets : []) socket[next === 'down' ? 'destroy' : 'unpipe']()
    },
    close: () => [relay.close(), ...sockets].forEach((each) => each.destroy?.()),
  }
}

test.runIf(MARIADB_URL).each(['down', 'frozen'])(
  'MariaDB %s is a 503 for every request, until it is back',
  async (fault) => {
    hideLog()
    const database = await testDatabase()
    const relay = await relayTo(database.url)
    const server = await testServer({ databaseUrl: relay.url })
    onTestFinished(async () => {
      await server.close()
      relay.close()
      await database.drop()
    })
    const athlete = await server.onboard()
    await Promise.all(Array.from({ length: 10 }, athlete.state))

    relay.set(fault)
    const calls = Array.from({ length: 60 }, () => athlete.call('PUT', '/days-off/2027-01-06'))
    const statuses = [await healthOf(server.url), ...(await Promise.all(calls)).map(({ status }) => status)]
    expect(new Set(statuses)).toEqual(new Set([503]))

    relay.set(null)
    await expect.poll(() => healthOf(server.url), SOON).toBe(200)
    await athlete.ok('PUT', '/days-off/2027-01-06')
  },
)

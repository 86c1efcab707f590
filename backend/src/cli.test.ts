import { randomUUID } from 'node:crypto'
import { existsSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { homedir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { settingsFrom } from './settings'
import { clientOf, onboardAt, PASSWORD, testDatabase } from './testing'
import { runCli, spawnServer, tempFolder } from './testing/process'

const folder = tempFolder()
afterAll(() => rmSync(folder, { recursive: true }))

const today = new Date().toISOString().slice(0, 10)
const newDataDir = () => ({ DATA_DIR: join(folder, randomUUID()) })

async function serve(env: Record<string, string>) {
  const server = await spawnServer(env)
  onTestFinished(async () => void (await server.stop()))
  return server
}

const importStatus = async (url: string, key: string) =>
  (await clientOf(url, key).call('POST', '/imports', { activities: [] })).status

async function anyDatabase() {
  const database = await testDatabase()
  onTestFinished(database.drop)
  return { ...newDataDir(), DATABASE_URL: database.url ?? '' }
}

test('settings default to loopback without test purchases, and a bad one is named', () => {
  expect(settingsFrom({ PORT: '', HOST: ' ' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    billing: 'none',
  })
  expect(
    settingsFrom({ BILLING: ' Local', CORS_ORIGINS: 'https://a.example, https://b.example' }),
  ).toMatchObject({
    billing: 'local',
    corsOrigins: ['https://a.example', 'https://b.example'],
  })
  expect(settingsFrom({ DATA_DIR: '~/coach' }).dataDir).toBe(join(homedir(), 'coach'))
  expect(() => settingsFrom({ PORT: '80a' })).toThrow('PORT must be a whole number')
  expect(() => settingsFrom({ DATABASE_URL: 'postgres://user:secret@db/coach' })).toThrow(
    /^DATABASE_URL must look like/,
  )
})

test('every acknowledged write survives kill -9, and so does the sign-in', async () => {
  const env = await anyDatabase()
  const server = await serve(env)
  const athlete = await onboardAt(server.url, today)
  const acknowledged: string[] = []
  const addResults = async () => {
    for (;;) {
      const key = randomUUID()
      await athlete.ok('POST', '/results', { distanceM: 5000, timeSec: 1500 }, { 'idempotency-key': key })
      if (acknowledged.push(key) === 20) void server.stop('SIGKILL')
    }
  }
  await Promise.allSettled([addResults(), addResults(), addResults(), addResults()])
  expect(acknowledged.length).toBeGreaterThanOrEqual(20)
  await server.stop('SIGKILL')

  if (!env.DATABASE_URL) expect(statSync(join(env.DATA_DIR, 'signing.key')).mode & 0o077).toBe(0)
  const { efforts } = await clientOf((await serve(env)).url, athlete.token).state()
  expect(efforts.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged))
}, 120_000)

test('a backup taken while serving restores, with revisions that devices accept and no old key', async () => {
  const [live, restored] = [newDataDir(), newDataDir()].map((env) => ({
    ...env,
    SIGNING_KEY: 'k'.repeat(32),
  }))
  const athlete = await onboardAt((await serve(live)).url, today)
  const { key, connection } = await athlete.ok('POST', '/connections', { name: 'Script' })
  const backedUp = await athlete.state()
  const file = join(folder, 'backup.sqlite')
  expect(await runCli(['backup', file], live)).toMatchObject({ code: 0 })
  for (const path of [file, join(live.DATA_DIR, 'coach.sqlite')]) {
    expect(statSync(path).mode & 0o077).toBe(0)
  }
  await athlete.ok('PATCH', '/profile', { units: 'imperial' })
  const seenSince = await athlete.state()

  expect(await runCli(['restore', file], live)).toMatchObject({
    code: 1,
    output: expect.stringContaining('already'),
  })
  expect(await runCli(['restore', file], restored)).toMatchObject({ code: 0 })
  const { url } = await serve(restored)
  const { token } = await clientOf(url).ok('POST', '/auth/login', {
    email: athlete.email,
    password: PASSWORD,
  })
  const state = await clientOf(url, token).state()
  expect(state).toEqual({
    ...backedUp,
    revision: state.revision,
    connections: [{ ...connection, status: 'revoked' }],
  })
  expect((await clientOf(url, athlete.token).call('GET', '/state')).status).toBe(401)
  expect(await importStatus(url, key)).toBe(401)
  expect(state.revision).toBeGreaterThan(seenSince.revision)
}, 120_000)

test('a file that is no backup is refused, and leaves no database behind', async () => {
  const [env, file] = [newDataDir(), join(folder, 'notes.txt')]
  writeFileSync(file, 'These are not the records of any athlete. '.repeat(10))
  expect(await runCli(['restore', file], env)).toMatchObject({
    code: 1,
    output: expect.stringContaining('not a database'),
  })
  expect(existsSync(join(env.DATA_DIR, 'coach.sqlite'))).toBe(false)
})

test("the operator resets a password while serving, which ends the account's sign-ins and keys", async () => {
  const env = await anyDatabase()
  const { url } = await serve(env)
  const athlete = await onboardAt(url, today)
  const { key } = await athlete.ok('POST', '/connections', { name: 'Script' })
  expect(await importStatus(url, key)).toBe(200)
  const { output } = await runCli(['reset-password', athlete.email.toUpperCase()], env)
  const login = async (password?: string) =>
    (await clientOf(url).call('POST', '/auth/login', { email: athlete.email, password })).status
  expect((await athlete.call('GET', '/state')).status).toBe(401)
  expect(await importStatus(url, key)).toBe(401)
  expect([await login(PASSWORD), await login(output.trim().split(' ').at(-1))]).toEqual([401, 200])
}, 120_000)

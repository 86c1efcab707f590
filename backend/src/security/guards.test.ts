import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { afterAll, describe, expect, test, vi } from 'vitest'
import { ROUTES } from '../routes'
import { startServer } from '../server'
import { clientOf, PASSWORD, registerAt, testServer } from '../testing'
import { tempFolder } from '../testing/process'
import { LIMITS } from './limits'

const server = await testServer()
afterAll(() => server.close())

const guarded = ROUTES.filter(({ access }) => access !== 'public')
const nameOf = ({ method, path }: (typeof ROUTES)[number]) => `${method} ${path}`

describe('every route', async () => {
  const owner = await server.onboard({ premium: true })
  const start = '2027-01-03T07:00:00Z'
  const [activity] = (
    await owner.ok('POST', '/imports', {
      activities: [{ externalId: 'a', sport: 'run', start, durationSec: 1800 }],
    })
  ).imported
  const session = await owner.ok('POST', '/sessions', { templateId: 'run-easy-1', date: '2027-01-04' })
  const message = await owner.ok('POST', '/chat', { text: 'Set my goal time to 3:55:00' })
  const episode = await owner.ok('POST', '/health-episodes', { kind: 'sick', symptoms: ['fever'] })
  const { connection, key } = await owner.ok('POST', '/connections', { name: 'Script' })
  const before = await owner.state()
  const ownedIds: Record<string, string> = {
    sessions: session.id,
    activities: activity.id,
    chat: message.id,
    'health-episodes': episode.id,
    connections: connection.id,
    results: before.efforts[0]!.id,
  }
  const sharedIds: Record<string, string> = { favourites: 'run-easy', templates: 'run-easy-1' }
  const areaOf = (path: string) => path.split('/')[1]!
  const urlOf = (path: string) =>
    path.replace(':date', '2027-01-04').replace(/:\w+/, { ...ownedIds, ...sharedIds }[areaOf(path)]!)
  const fields = {
    date: '2027-01-04',
    durationMin: 40,
    rpe: 4,
    templateId: 'run-easy-1',
    feeling: 'ok',
    distanceM: 5000,
    timeSec: 1500,
  }
  const callAs = (token: string | undefined, { method, path }: (typeof ROUTES)[number]) =>
    clientOf(server.url, token).call(method, urlOf(path), method === 'GET' ? undefined : fields)

  test('is public only if it signs in or describes the server', () => {
    expect(ROUTES.filter(({ access }) => access === 'public').map(({ path }) => path)).toEqual([
      '/health',
      '/openapi.json',
      '/auth/register',
      '/auth/login',
      '/auth/refresh',
      '/auth/logout',
    ])
  })

  test("refuses no token, a made-up one and another server's", async () => {
    const elsewhere = await testServer({ databaseUrl: null })
    const { token } = await elsewhere.register()
    await elsewhere.close()
    for (const route of guarded) {
      for (const credential of [undefined, 'made-up', 'import_made-up', token]) {
        expect((await callAs(credential, route)).status, nameOf(route)).toBe(401)
      }
    }
  })

  test("but the import refuses a connection's key", async () => {
    for (const route of guarded.filter(({ path }) => path !== '/imports')) {
      expect((await callAs(key, route)).status, nameOf(route)).toBe(401)
    }
  })

  test("neither shows nor changes an athlete's records for another's token", async () => {
    for (const route of guarded) {
      const { status, bytes } = await callAs((await server.onboard({ premium: true })).token, route)
      expect(status, nameOf(route)).toBeLessThan(500)
      if (route.path.includes(':') && areaOf(route.path) in ownedIds) expect(status, nameOf(route)).toBe(404)
      for (const secret of [before.user.id, before.user.email])
        expect(String(bytes), nameOf(route)).not.toContain(secret)
    }
    expect(await owner.state()).toEqual(before)
  })

  test('answers an athlete who has not finished onboarding without a fault', async () => {
    for (const route of guarded) {
      const newcomer = await server.register()
      await newcomer.ok('POST', '/entitlement/purchase', { offerId: 'monthly' })
      expect((await callAs(newcomer.token, route)).status, nameOf(route)).toBeLessThan(500)
    }
  })

  test('is in the OpenAPI document', async () => {
    const { paths } = await server.ok('GET', '/openapi.json')
    for (const route of ROUTES) {
      expect(paths[route.path.replace(/:(\w+)/g, '{$1}')]?.[route.method.toLowerCase()]?.summary).toBe(
        route.summary,
      )
    }
    expect(paths['/checkins/{date}'].put.requestBody.content['application/json'].schema.required).toEqual([
      'feeling',
    ])
  })
})

test.each([
  ['too large', `{"a":"${'x'.repeat(LIMITS.bodyBytes)}"}`, 413, '64 KB'],
  ['too deep', `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`, 400, 'nested'],
  ['cut off', '{"units":', 400, 'not valid JSON'],
  ['a list', '[]', 400, 'JSON object'],
])('a body that is %s is refused with the cause', async (_kind, text, status, cause) => {
  expect(await (await server.onboard()).call('PATCH', '/profile', text)).toMatchObject({
    status,
    body: { message: expect.stringContaining(cause) },
  })
})

test('a form sent in place of JSON is refused, not taken for an empty body', async () => {
  const athlete = await server.onboard()
  const form = new FormData()
  form.set('units', 'imperial')
  const encoded = { 'content-type': 'application/x-www-form-urlencoded' }
  expect((await athlete.call('PATCH', '/profile', form)).status).toBe(415)
  expect((await athlete.call('PATCH', '/profile', 'units=imperial', encoded)).status).toBe(415)
})

test("a fault's log and answer quote nothing of the athlete's", async () => {
  const athlete = await server.onboard()
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined)
  vi.spyOn(server.services.athletes, 'commit').mockRejectedValueOnce(
    new Error("Data too long: 'fever\n    at night'"),
  )
  const { status, bytes } = await athlete.call('PUT', '/checkins/2027-01-04', { feeling: 'exhausted' })
  const logged = log.mock.calls.join()
  vi.restoreAllMocks()
  expect(status).toBe(500)
  expect(logged).toContain('PUT /checkins/:date failed')
  expect(logged + String(bytes)).not.toMatch(/fever|night|exhausted/)
})

describe('a server with the default settings', async () => {
  const folder = tempFolder()
  const webDir = join(folder, 'web')
  mkdirSync(webDir)
  writeFileSync(join(webDir, 'index.html'), '<title>The app</title>')
  const real = await startServer({ port: 0, dataDir: join(folder, 'data'), webDir, passwordCost: 4 })
  const { call } = clientOf(real.url)
  afterAll(() => real.close().then(() => rmSync(folder, { recursive: true })))

  test('gives no premium away, and has no stand-in routes', async () => {
    const athlete = await registerAt(real.url)
    expect(await athlete.ok('GET', '/entitlement/offers')).toEqual([])
    expect((await athlete.call('POST', '/entitlement/purchase', { offerId: 'monthly' })).status).toBe(403)
    expect((await call('POST', '/standin/clock', { now: '2030-01-01T00:00:00Z' })).status).toBe(404)
    expect((await call('POST', '/standin/faults', { path: '/state', status: 500 })).status).toBe(404)
  })

  test('limits tries at a password, without locking other accounts out', async () => {
    const [{ email }, other] = [await registerAt(real.url), await registerAt(real.url)]
    for (let count = 0; count < LIMITS.passwordTriesPerMinute; count++) {
      expect((await call('POST', '/auth/login', { email, password: 'a guess' })).status).toBe(401)
    }
    const refused = await call('POST', '/auth/login', {
      email: ` ${email.toUpperCase()}`,
      password: PASSWORD,
    })
    expect(refused.status).toBe(429)
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0)
    expect((await call('POST', '/auth/login', { email: other.email, password: PASSWORD })).status).toBe(200)
  })

  test("counts a route's own limit for each athlete", async () => {
    const [athlete, other] = [await registerAt(real.url), await registerAt(real.url)]
    for (let count = 0; count < 6; count++) await athlete.ok('GET', '/account/export')
    expect((await athlete.call('GET', '/account/export')).status).toBe(429)
    expect([
      (await athlete.call('GET', '/state')).status,
      (await other.call('GET', '/account/export')).status,
    ]).toEqual([200, 200])
  })

  test('sets security headers that work on plain http, and lets no other origin in', async () => {
    for (const path of ['/', '/health', '/state']) {
      const { headers } = await call('GET', path, undefined, { origin: 'https://example.com' })
      expect(headers.get('access-control-allow-origin')).toBeNull()
      expect(headers.get('x-content-type-options')).toBe('nosniff')
      expect(headers.get('content-security-policy')).toContain("default-src 'self'")
      expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests')
    }
  })

  test("serves the app for a browser's deep link, and a 404 for anything else", async () => {
    expect(String((await call('GET', '/session/abc', undefined, { accept: 'text/html' })).bytes)).toContain(
      'The app',
    )
    expect(await call('GET', '/missing.js')).toMatchObject({ status: 404, body: { error: 'Not Found' } })
  })
})

test('CORS opens to the listed origins only', async () => {
  const open = await testServer({ databaseUrl: null, corsOrigins: ['https://app.example.com'] })
  const allowed = async (origin: string) =>
    (
      await open.call('OPTIONS', '/profile', undefined, { origin, 'access-control-request-method': 'PATCH' })
    ).headers.get('access-control-allow-origin')
  expect([await allowed('https://app.example.com'), await allowed('https://example.com')]).toEqual([
    'https://app.example.com',
    null,
  ])
  await open.close()
})

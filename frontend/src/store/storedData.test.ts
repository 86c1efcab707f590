import { readdirSync, readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { describe, expect, it } from 'vitest'
import { SAMPLE_ACCOUNT } from '../../../backend/src/standin/sample'
import { serverUpgradedFrom } from '../../../backend/src/testing/fixtures'
import { standInForSuite } from './testing/suite'
import { offline, online, TestDevice } from './testing/testDevice'

const { server } = await standInForSuite()
const FIXTURES = new URL('testing/fixtures/', import.meta.url)
const CACHE = 'persist:coach.cache'

function deviceWith(stored: Buffer, url: string) {
  const { disk, keychain } = JSON.parse(String(stored))
  const device = new TestDevice(url, new Map(Object.entries(disk)), new Map(Object.entries(keychain)))
  device.network = offline
  return device
}

const deviceFrom = (file: string) => deviceWith(readFileSync(new URL(file, FIXTURES)), server.url)

describe.each(readdirSync(FIXTURES))('the device data of %s', (file) => {
  it('opens offline, with its waiting writes on top', async () => {
    const { athlete, root } = await deviceFrom(file).launch()
    expect(athlete).toMatchObject({
      goal: { distance: 'marathon', targetTimeSec: 14_400 },
      entitlement: { premium: true },
      checkins: [{ feeling: 'ok', sleepMin: 430 }],
      activities: [{ durationSec: 42 * 60, rpe: 4 }],
    })
    expect(root.preferences.reminders.checkin).toBe(6)
  })

  it('has waiting writes that today’s server takes', async () => {
    const device = await deviceFrom(file).launch()
    const account = await server.onboard()
    await device.app.refresh()
    // The fixture's own account is gone, so its calls are made as this one.
    device.network = async (config) => {
      if (config.url === '/state') return offline(config)
      const data = await account.ok(config.method.toUpperCase(), config.url, config.data)
      return { status: 200, headers: {}, data, config }
    }
    await device.app.refresh()
    expect(await account.state()).toMatchObject({
      checkins: [{ sleepMin: 430 }],
      activities: [{ durationSec: 2520 }],
    })
  })

  it.each([
    ['of a later release', (text) => text.replace(/(?<=\\"version\\":)\d+/, '99')],
    ['of another shape', (text) => text.replaceAll('sessions', 'workouts')],
    ['that is cut off', (text) => text.slice(0, 500)],
  ])('drops a cache %s, and keeps the sign-in and the queue', async (_, damage) => {
    const device = deviceFrom(file)
    device.disk.set(CACHE, damage(device.disk.get(CACHE)))
    const { athlete, root } = await device.launch()
    expect(athlete).toBeNull()
    expect(root.queue.writes.map(({ type }) => type)).toEqual(['checkedIn', 'sessionDone'])
  })
})

it('opens stamps that release 0.1.0 cached under their present keys', async () => {
  const device = deviceFrom(readdirSync(FIXTURES)[0])
  const stored = JSON.parse(device.disk.get(CACHE))
  const cache = JSON.parse(stored.cache)
  cache.state.stamps = { 'episode:2027-01-04:cold': '2027-01-04T07:00:00.000Z' }
  device.disk.set(CACHE, JSON.stringify({ ...stored, cache: JSON.stringify(cache) }))
  const { root } = await device.launch()
  expect(root.cache.state.stamps).toEqual({ 'episode:end:cold': '2027-01-04T07:00:00.000Z' })
})

// That release's app wrote the file, offline, for the athlete in its database fixture.
it('lands every kind of write that release b58491d could queue in mid-season', async () => {
  const { url } = await serverUpgradedFrom('b58491d', '2027-01-06T20:00:00Z')
  const device = deviceWith(gunzipSync(readFileSync(new URL('../b58491d-queue.json.gz', FIXTURES))), url)
  device.nowMs = Date.now()
  device.timezone = 'UTC'
  const { athlete: shownOffline, root } = await device.launch()
  const { writes } = root.queue
  expect(new Set(writes.map(({ type }) => type)).size).toBe(28)

  device.network = online
  await device.app.refresh()
  const { athlete, storedWrites } = await device.signIn(SAMPLE_ACCOUNT)
  expect(storedWrites).toEqual([])
  expect(device.root.cache.state.writeIds.slice(1)).toEqual(writes.map(({ id }) => id))
  expect(athlete.sessions).toEqual(shownOffline.sessions)
  expect(athlete).toMatchObject({
    goal: { distance: 'half', courseName: 'River Half', targetTimeSec: 6300 },
    profile: { weightKg: 64, favourites: [expect.any(String)] },
    daysOff: [{ date: '2027-01-22' }],
    travelDays: [{ date: '2027-01-21' }],
  })
  for (const [type, fields] of [
    ['sessionDone', { status: 'done' }],
    ['sessionMoved', { date: '2027-01-16' }],
  ] as const) {
    const { sessionId, seen } = writes.find((write) => write.type === type).payload
    expect(athlete.sessions.find(({ id }) => id === sessionId)).toMatchObject({
      templateId: seen.templateId,
      ...fields,
    })
  }
})

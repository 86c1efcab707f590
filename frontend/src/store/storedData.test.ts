import { readdirSync, readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { standInForSuite } from './testing/suite'
import { offline, TestDevice } from './testing/testDevice'

const { server } = await standInForSuite()
const FIXTURES = new URL('testing/fixtures/', import.meta.url)
const CACHE = 'persist:coach.cache'

function deviceFrom(file: string) {
  const { disk, keychain } = JSON.parse(readFileSync(new URL(file, FIXTURES), 'utf8'))
  const device = new TestDevice(server.url, new Map(Object.entries(disk)), new Map(Object.entries(keychain)))
  device.network = offline
  return device
}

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
    ['of a later release', (text) => text.replace('\\"version\\":1', '\\"version\\":99')],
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

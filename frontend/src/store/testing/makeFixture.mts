// Saves what this release stores on a device, for later releases to open.
import { mkdirSync, writeFileSync } from 'node:fs'
import { MONDAY } from '@coach/engine/testing'
import { testServer } from '../../../../backend/src/testing'
import { version } from '../../../../package.json'
import { CREDENTIALS_KEY } from '../../services/credentials'
import { remindersChanged } from '../slices/preferences'
import { offline, TestDevice } from './testDevice'

const server = await testServer()
const device = await (
  await new TestDevice(server.url).launch()
).signIn(await server.onboard({ premium: true }))
device.app.store.dispatch(remindersChanged({ checkin: 6 }))
device.tap('targetChanged', { targetTimeSec: 14_400 })
await device.app.refresh()

device.network = offline
device.tap('checkedIn', { date: MONDAY, feeling: 'ok', sleepMin: 430 })
device.tap('sessionDone', { sessionId: device.athlete.sessions[0]!.id, durationMin: 42, rpe: 4 })
await device.app.refresh()
await server.close()

const signIn = { userId: device.athlete.user.id, token: 'lapsed', refreshToken: 'lapsed' }
const stored = {
  keychain: { [CREDENTIALS_KEY]: JSON.stringify(signIn) },
  disk: Object.fromEntries(device.disk),
}
const folder = new URL('fixtures/', import.meta.url)
mkdirSync(folder, { recursive: true })
writeFileSync(new URL(`${version}.json`, folder), `${JSON.stringify(stored, null, 2)}\n`)

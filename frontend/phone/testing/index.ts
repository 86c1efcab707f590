import AsyncStorage from '@react-native-async-storage/async-storage'
import type { TestClient, TestServer } from '../../../backend/src/testing'
import { api, credentials } from '../../src/services/client'
import { network, sendCall } from './network'
import { phone } from './phone'

export { phone, until } from './phone'

export const server: TestServer = outside.server

api.defaults.adapter = sendCall
// The app changes by itself, as calls and timers end, so React is left to run as it does on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false

const TIMERS = ['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [`set${kind}`, `clear${kind}`])
const FRAMES = ['requestAnimationFrame', 'cancelAnimationFrame']
// Only the date is faked.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: [...TIMERS, ...FRAMES, 'hrtime', 'nextTick', 'performance', 'queueMicrotask'],
})

/** Sets the server's clock and the phone's to an instant, or to 08:00 UTC of a day. Each test starts on Monday 2027-01-04. */
export async function setClock(when: string) {
  const now = when.includes('T') ? when : `${when}T08:00:00Z`
  await server.setClock(now)
  jest.setSystemTime(Date.parse(now))
  phone.setOffline(network.isOffline)
}

/** Starts the app at a link's path: signed in as the athlete, or freshly installed. */
export async function openApp(athlete: TestClient | null, path?: string) {
  if (athlete) {
    const { token, refreshToken } = await server.ok('POST', '/auth/login', {
      email: athlete.email,
      password: athlete.password,
    })
    await credentials.set({ userId: (await athlete.state()).user.id, token, refreshToken })
  }
  await phone.launch(path)
}

beforeEach(() => setClock(outside.START))

afterEach(async () => {
  await phone.kill()
  network.isOffline = false
  await credentials.set(null)
  await AsyncStorage.clear()
  jest.clearAllMocks()
})

import { startServer } from '../server'
import type { Settings } from '../settings'
import { dayAt } from '../time'
import { clientOf, onboardAt, registerAt } from './client'
import type { OnboardOptions } from './client'
import { testDatabase } from './database'

export * from './client'
export * from './database'

export const START = '2027-01-04T08:00:00Z'

/** A stand-in on a free port whose clock starts on a Monday morning. It uses MariaDB if TEST_DATABASE_URL is set. */
export async function testServer(settings: Partial<Settings> = {}) {
  const database = 'databaseUrl' in settings ? null : await testDatabase()
  const { url, services, close } = await startServer({
    standin: true,
    port: 0,
    databaseUrl: database?.url ?? null,
    ...settings,
  })
  services.time.set(Date.parse(START))
  const { call, ok } = clientOf(url)
  return {
    url,
    services,
    call,
    ok,
    register: (email?: string) => registerAt(url, email),
    onboard: (options?: OnboardOptions) => onboardAt(url, dayAt(services.time.now(), 'UTC'), options),
    setClock: (now: string): Promise<{ recalculated: number }> => ok('POST', '/standin/clock', { now }),
    async close() {
      await close()
      await database?.drop()
    },
  }
}

export type TestServer = Awaited<ReturnType<typeof testServer>>

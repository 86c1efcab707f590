import { afterAll, beforeEach } from 'vitest'
import { START, testServer } from '../../../../backend/src/testing'
import type { OnboardOptions } from '../../../../backend/src/testing'
import { TestDevice } from './testDevice'

/** A stand-in for one test file, whose clock is at Monday morning when each test starts. */
export async function standInForSuite() {
  const server = await testServer()
  beforeEach(() => server.setClock(START))
  afterAll(() => server.close())

  /** A new athlete, signed in on a device that has loaded their plan. */
  async function signedInDevice(options?: OnboardOptions) {
    const account = await server.onboard(options)
    const device = await (await new TestDevice(server.url).launch()).signIn(account)
    device.calls = []
    return { account, device }
  }

  return { server, signedInDevice }
}

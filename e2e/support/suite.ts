import { afterAll, afterEach, beforeEach } from 'vitest'
import { START, World } from './world'

/** One world for a test file. Each test starts at `now` with no app open, and fails on any page error. */
export async function worldForSuite(now = START) {
  let world: World | undefined
  beforeEach(() => world?.setClock(now))
  afterEach(() => world?.closeApps())
  afterAll(() => world?.close())
  return (world = await World.start(now))
}

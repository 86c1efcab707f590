import { MINUTE_MS } from '@coach/engine/calendar'
import { createAccountActions } from './accountActions'
import type { AccountActions } from './accountActions'
import { createCore, readClock } from './core'
import type { Core } from './core'
import type { Device } from './device'
import { timezoneSeen } from './slices/preferences'
import { Sync } from './sync'
import { queueWrite } from './write'
import type { MakeWrite } from './write'

/** The app without its screens. */
export interface Runtime extends Pick<Core, 'store' | 'select'> {
  account: AccountActions
  write: MakeWrite
  /** Sends the queue, then reloads the state. It never rejects: the sync status tells how it went. */
  refresh(): Promise<void>
  /** Resolves when the device's stored data has been read. It does not wait for the network. */
  start(): Promise<void>
  /** For when the network is back, the app is in front again, or another tab has acted. */
  wake(): Promise<void>
  stop(): void
}

export function createRuntime(device: Device): Runtime {
  const core = createCore(device)
  const { store, select } = core
  const sync = new Sync(core, followTimezone)
  const account = createAccountActions(core, sync)
  let cancelTick = (): void => {}

  const write: MakeWrite = (type, payload) => {
    const result = queueWrite(core, type, payload)
    if (result.ok) void sync.run()
    return result
  }

  function followTimezone(): void {
    const root = store.getState()
    const profile = select.athlete(root)?.profile
    const [last, timezone] = [root.preferences.lastTimezone, root.view.deviceTimezone]
    if (!profile || last === timezone) return
    store.dispatch(timezoneSeen(timezone))
    if (last !== null && profile.timezone !== timezone) write('profileChanged', { timezone })
  }

  /** Ticks on the minute, which is when a day can turn in any timezone. */
  function tick(): void {
    cancelTick()
    readClock(core)
    followTimezone()
    cancelTick = device.after(MINUTE_MS - (device.now() % MINUTE_MS), tick)
  }

  async function resume(): Promise<void> {
    await core.rehydrated
    readClock(core)
    await account.resume()
    tick()
  }

  return {
    store,
    select,
    account,
    write,
    refresh: () => sync.run(),
    start: () => resume().then(() => void sync.run()),
    wake: () => resume().then(() => sync.run()),
    stop() {
      cancelTick()
      sync.stop()
    },
  }
}

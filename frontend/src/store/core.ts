import { withoutMessage } from '../services/crashReports'
import { createStore } from './createStore'
import type { PersistedStore } from './createStore'
import type { Device } from './device'
import { Projection } from './projection'
import type { QueueStorage } from './queueStorage'
import { createSelectors } from './selectors'
import type { Selectors } from './selectors'
import { clockRead } from './slices/view'

/** What the parts of the write path share. */
export interface Core extends PersistedStore {
  device: Device
  projection: Projection
  select: Selectors
  /** The signed-in account's queue. Work that finds another one here after a wait must drop its result. */
  queue: QueueStorage | null
  reportFault(error: unknown): void
}

export function createCore(device: Device): Core {
  const reportFault = (error: unknown): void => device.crashReporter.record(withoutMessage(error))
  const projection = new Projection(reportFault)
  const select = createSelectors(projection)
  return { ...createStore(device.storage), device, projection, select, queue: null, reportFault }
}

export function readClock({ store, device }: Core): void {
  store.dispatch(clockRead({ nowMs: device.now(), deviceTimezone: device.timezone() }))
}

import { nameOfChange } from '@coach/engine/writes'
import { failureOf, isTemporary, retryAfterMs } from '../services/failure'
import { fetchState } from '../services/state'
import { sendWrite } from '../services/writes'
import type { Core } from './core'
import { stateReceived, writeRefused } from './events'
import type { QueueStorage } from './queueStorage'
import { selectUnsent } from './selectors'
import { syncFailed, syncFinished, syncSlowed, writeAcknowledged, writesQueued } from './slices/queue'
import { storeWrites } from './write'

const FIRST_RETRY_MS = 1000
/** Also how often an idle app asks for news, such as an import or another device's write. */
const LONGEST_WAIT_MS = 30_000
const LONGEST_RETRY_AFTER_MS = 15 * 60_000
const SLOW_MS = 1500
/** One answer with a lower revision is a stale copy. This many in a row mean that a backup was restored. */
const LOWER_REVISIONS_TO_BELIEVE = 3

/** Sends the queue one write at a time, then reloads the state. Only one such round runs at once. */
export class Sync {
  private running: Promise<void> | null = null
  private following: Promise<void> | null = null
  private cancelTimer = (): void => {}
  private failures = 0
  private lowerRevisions = 0

  constructor(
    private readonly core: Core,
    private readonly afterRound: () => void,
  ) {}

  /** Resolves once a round that began after this call has ended, well or badly. */
  run(): Promise<void> {
    if (!this.running) return (this.running = this.round().finally(() => (this.running = null)))
    return (this.following ??= this.running.then(() => {
      this.following = null
      return this.run()
    }))
  }

  stop(): void {
    this.cancelTimer()
    this.failures = this.lowerRevisions = 0
  }

  private async round(): Promise<void> {
    const { queue, store, device } = this.core
    if (!queue) return
    this.cancelTimer()
    const cancelSlow = device.after(SLOW_MS, () => store.dispatch(syncSlowed()))
    const failure = await this.exchange(queue).then(
      () => null,
      (error: unknown) => ({ error }),
    )
    cancelSlow()
    if (this.core.queue !== queue) return
    store.dispatch(
      failure ? syncFailed({ isOffline: failureOf(failure.error).status === null }) : syncFinished(),
    )
    this.failures = failure || this.lowerRevisions > 0 ? this.failures + 1 : 0
    this.cancelTimer = device.after(this.waitMs(failure?.error), () => void this.run())
    this.afterRound()
  }

  private waitMs(error: unknown): number {
    if (this.failures === 0) return LONGEST_WAIT_MS
    const backOff = Math.min(LONGEST_WAIT_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1))
    // The jitter keeps phones from all returning at once after an outage.
    const jittered = backOff * (0.5 + this.core.device.random() / 2)
    return Math.max(jittered, Math.min(retryAfterMs(error), LONGEST_RETRY_AFTER_MS))
  }

  private async exchange(queue: QueueStorage): Promise<void> {
    await storeWrites(this.core, queue)
    const found = await queue.loadNew()
    if (found.length > 0 && this.core.queue === queue) this.core.store.dispatch(writesQueued(found))
    try {
      await this.sendAll(queue)
    } catch (error) {
      // A write that the server keeps failing on must not keep the plan from loading.
      if ((failureOf(error).status ?? 0) >= 500) await this.reload(queue).catch(() => {})
      throw error
    }
    await this.reload(queue)
  }

  private async sendAll(queue: QueueStorage): Promise<void> {
    const { store, device } = this.core
    while (this.core.queue === queue) {
      const [write] = selectUnsent(store.getState())
      if (!write) return
      try {
        await sendWrite(device.api, queue.userId, write)
        if (this.core.queue === queue) store.dispatch(writeAcknowledged(write.id))
      } catch (error) {
        const failure = failureOf(error)
        if (isTemporary(failure) || failure.status === 401 || this.core.queue !== queue) throw error
        const message = `A change was not saved: ${nameOfChange(write)}. ${failure.message}`
        store.dispatch(writeRefused({ id: write.id, message }))
        await this.forget(queue, [write.id])
      }
    }
  }

  private async reload(queue: QueueStorage): Promise<void> {
    const { store, device } = this.core
    if (this.core.queue !== queue) return
    const { cache } = store.getState()
    const snapshot = await fetchState(device.api, queue.userId, cache.etag)
    if (this.core.queue !== queue) return
    const isLower = snapshot && cache.state && snapshot.state.revision < cache.state.revision
    if (isLower && ++this.lowerRevisions < LOWER_REVISIONS_TO_BELIEVE) return
    this.lowerRevisions = 0
    // The state lists only the latest writes, but it includes all that were acknowledged before it was asked for.
    const { writes, acknowledgedIds } = store.getState().queue
    const included = new Set([...acknowledgedIds, ...((snapshot ?? cache).state?.writeIds ?? [])])
    const includedIds = writes.map(({ id }) => id).filter((id) => included.has(id))
    store.dispatch(stateReceived({ snapshot, includedIds }))
    await this.forget(queue, includedIds)
  }

  /** A write leaves the device's storage only after what replaces it, a state or a message, is stored. */
  private async forget(queue: QueueStorage, ids: string[]): Promise<void> {
    await this.core.persistor.flush()
    await queue.remove(ids)
  }
}

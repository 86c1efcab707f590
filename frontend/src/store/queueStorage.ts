import { daySchema, idSchema, instantSchema } from '@coach/engine/records'
import { WRITE_ROUTES } from '@coach/engine/writes'
import type { QueuedWrite } from '../services/writes'
import type { DeviceStorage } from './device'

export const QUEUE_PREFIX = 'coach.queue.v1:'

function parseWrite(text: string): QueuedWrite {
  const write = JSON.parse(text) as QueuedWrite
  idSchema.parse(write.id)
  instantSchema.parse(write.at)
  daySchema.parse(write.day)
  if (!(write.type in WRITE_ROUTES)) throw new Error('A later release queued this write.')
  return write
}

/**
 * One account's queue on the device. Each write has a key of its own and nothing is ever rewritten, so
 * neither a failed read nor a second browser tab can overwrite a waiting write.
 */
export class QueueStorage {
  private readonly prefix: string
  private readonly knownKeys = new Set<string>()
  private readonly unsaved = new Map<string, QueuedWrite>()

  constructor(
    private readonly storage: DeviceStorage,
    readonly userId: string,
  ) {
    this.prefix = `${QUEUE_PREFIX}${userId}:`
  }

  /** Stores a write, and any that the device refused earlier. Tells whether all are now stored. */
  async save(...writes: QueuedWrite[]): Promise<boolean> {
    for (const write of writes) this.unsaved.set(this.prefix + write.id, write)
    const results = await Promise.allSettled(
      [...this.unsaved].map(async ([key, write]) => {
        this.knownKeys.add(key)
        await this.storage.setItem(key, JSON.stringify(write))
        this.unsaved.delete(key)
      }),
    )
    return results.every(({ status }) => status === 'fulfilled')
  }

  /** The stored writes not seen before. One that can't be read stays where it is, for the next call. */
  async loadNew(): Promise<QueuedWrite[]> {
    const writes: QueuedWrite[] = []
    const keys = (await this.ownKeys().catch(() => [])).filter((key) => !this.knownKeys.has(key))
    await Promise.allSettled(
      keys.map(async (key) => {
        const text = await this.storage.getItem(key)
        if (text === null) return
        writes.push(parseWrite(text))
        this.knownKeys.add(key)
      }),
    )
    return writes
  }

  /** A key that survives this is harmless: its write is sent again, and the server takes each write once. */
  async remove(ids: string[]): Promise<void> {
    const keys = ids.map((id) => this.prefix + id)
    for (const key of keys) this.unsaved.delete(key)
    await Promise.allSettled(keys.map((key) => this.storage.removeItem(key)))
  }

  async wipe(): Promise<void> {
    this.unsaved.clear()
    await Promise.all((await this.ownKeys()).map((key) => this.storage.removeItem(key)))
  }

  private async ownKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix))
  }
}

import { Piscina } from 'piscina'
import { workerEntry } from '../workers'
import { LONGEST_READ_SEC } from './limits'
import type { Reading, Upload } from './readUpload'

/** Worker threads that decode uploads, so that a large one holds up nobody's requests. They start on first use. */
export class Readers {
  private pool: Piscina<Upload, Reading> | undefined

  async read(upload: Upload): Promise<Reading> {
    this.pool ??= new Piscina({
      ...workerEntry('imports/importWorker'),
      minThreads: 1,
      maxThreads: 2,
      idleTimeout: 60_000,
      resourceLimits: { maxOldGenerationSizeMb: 1024 },
    })
    const signal = AbortSignal.timeout(LONGEST_READ_SEC * 1000)
    try {
      return await this.pool.run(upload, { signal })
    } catch (error) {
      if (!signal.aborted && (error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error
      return {
        summaries: [],
        problems: ['This file holds too much to read in one go. Split it up, or try again later.'],
      }
    }
  }

  async close(): Promise<void> {
    await this.pool?.destroy()
  }
}

import pLimit from 'p-limit'
import { Piscina } from 'piscina'
import { codeOf } from '../log'
import { workerEntry } from '../workers'
import type { Found, Purpose, SpooledUpload } from './importWorker'
import { LONGEST_READ_SEC } from './limits'
import type { Reading } from './readUpload'

const THREADS = 2
const HEAP = { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 48 }

/** Worker threads that decode uploads, so that a large one holds up nobody's requests. They start on first use. */
export class Readers {
  private pool: Piscina | undefined
  /** Jobs wait here and not in the pool, so that the time limit is on reading alone. */
  private readonly onFreeThread = pLimit(THREADS)

  read<For extends Purpose>(purpose: For, file: SpooledUpload): Promise<Reading<Found<For>>> {
    return this.onFreeThread(async () => {
      this.pool ??= new Piscina({
        ...workerEntry('imports/importWorker'),
        minThreads: 1,
        maxThreads: THREADS,
        idleTimeout: 60_000,
        resourceLimits: HEAP,
      })
      const signal = AbortSignal.timeout(LONGEST_READ_SEC * 1000)
      try {
        return await this.pool.run({ ...purpose, ...file }, { signal })
      } catch (error) {
        if (!signal.aborted && codeOf(error) !== 'ERR_WORKER_OUT_OF_MEMORY') throw error
        return { found: [], problems: ['This file holds too much to read in one go. Split it up.'] }
      }
    })
  }

  async close(): Promise<void> {
    await this.pool?.destroy()
  }
}

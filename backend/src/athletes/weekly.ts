import { logFault } from '../log'
import type { Services } from '../services'
import { claimDue } from '../storage/athletes'

const CHECK_EVERY_MS = 30_000
/** Small, because requests wait while a batch is planned. */
const BATCH = 12
const RETRY_AFTER_MS = 10 * 60_000

/** Recalculates every athlete whose Monday has come, however long ago, and gives their number. */
export async function recalculateDue(
  { database, athletes, time }: Services,
  signal?: AbortSignal,
): Promise<number> {
  let count = 0
  while (!signal?.aborted) {
    const now = time.now()
    const ids = await database.write((inside) =>
      claimDue(inside, { now, until: now + RETRY_AFTER_MS, limit: BATCH }),
    )
    if (ids.length === 0) break
    const outcomes = await Promise.allSettled(
      ids.map((id) => athletes.commit(id, 'timePassed', {}, { skipsCache: true })),
    )
    for (const outcome of outcomes) {
      if (outcome.status === 'fulfilled') count++
      else logFault('A weekly recalculation', outcome.reason)
    }
  }
  return count
}

/** Runs at once, to catch up after downtime, and then on a timer. Gives the function that stops it. */
export function startWeeklyJob(services: Services): () => Promise<void> {
  const stopping = new AbortController()
  let running: Promise<unknown> | null = null
  const run = (): void => {
    running ??= recalculateDue(services, stopping.signal)
      .catch((error: unknown) => logFault('The weekly job', error))
      .finally(() => (running = null))
  }
  const timer = setInterval(run, CHECK_EVERY_MS).unref()
  run()
  return async () => {
    clearInterval(timer)
    stopping.abort()
    await running
  }
}

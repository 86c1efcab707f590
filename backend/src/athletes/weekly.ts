import { availableParallelism } from 'node:os'
import { Piscina } from 'piscina'
import { logFault } from '../log'
import type { Services } from '../services'
import { claimDue, lockAthlete } from '../storage/athletes'
import type { Database } from '../storage/database'
import { loadManyRows, storeUpdate } from '../storage/states'
import { workerEntry } from '../workers'
import turnBatch from './weeklyWorker'
import type { Batch, Turned } from './weeklyWorker'

const CHECK_EVERY_MS = 30_000
/** Small, because requests wait while a batch is read or stored. */
const BATCH = 12
const RETRY_AFTER_MS = 10 * 60_000
/** A few athletes are planned sooner than threads start. */
const BATCHES_WITHOUT_THREADS = 4
/** One core is left for requests. A fourth thread would wait for the database, and each takes about 60 MB. */
const THREADS = Math.max(1, Math.min(3, availableParallelism() - 1))

/** Any write turns the week first, so an athlete who has written meanwhile needs nothing more. */
function storeUnlessOvertaken(database: Database, { fromVersion, update }: Turned): Promise<boolean> {
  return database.write(async (transaction) => {
    if ((await lockAthlete(transaction, update.athleteId)) !== fromVersion) return false
    await storeUpdate(transaction, update)
    return true
  })
}

async function runUntilNoneDue({ database, time }: Services, signal?: AbortSignal): Promise<number> {
  let count = 0

  /** Resolves to whether more athletes may be due. */
  async function runBatches(
    plan: (ids: string[], now: number) => Promise<Turned[]>,
    most = Infinity,
  ): Promise<boolean> {
    for (let done = 0; done < most; done++) {
      if (signal?.aborted) return false
      const now = time.now()
      const claim = { now, until: now + RETRY_AFTER_MS, limit: BATCH }
      const ids = await database.write((transaction) => claimDue(transaction, claim))
      if (ids.length === 0) return false
      const stores = (await plan(ids, now)).map((turned) => storeUnlessOvertaken(database, turned))
      for (const outcome of await Promise.allSettled(stores)) {
        if (outcome.status === 'rejected') logFault('Storing a weekly recalculation', outcome.reason)
        else if (outcome.value) count++
      }
    }
    return true
  }

  const planHere = async (ids: string[], now: number): Promise<Turned[]> =>
    turnBatch({ athletes: await loadManyRows(database, ids), now })
  if (!(await runBatches(planHere, BATCHES_WITHOUT_THREADS))) return count
  const pool = new Piscina<Batch, Turned[]>({
    ...workerEntry('athletes/weeklyWorker'),
    minThreads: THREADS,
    maxThreads: THREADS,
    resourceLimits: { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 16 },
  })
  const { file } = database
  const planInThread = async (ids: string[], now: number): Promise<Turned[]> =>
    pool.run({ athletes: file ? { file, ids } : await loadManyRows(database, ids), now })
  // While the threads plan their batches, this one stores others.
  const lanes = await Promise.allSettled(Array.from({ length: THREADS * 2 }, () => runBatches(planInThread)))
  await pool.destroy()
  for (const lane of lanes) if (lane.status === 'rejected') throw lane.reason
  return count
}

/** A server's runs take turns, so that it never has two sets of threads. */
const latestRuns = new WeakMap<Services, Promise<unknown>>()

/** Recalculates every athlete whose Monday has come, however long ago, and gives their number. */
export function recalculateDue(services: Services, signal?: AbortSignal): Promise<number> {
  const run = Promise.allSettled([latestRuns.get(services)]).then(() => runUntilNoneDue(services, signal))
  latestRuns.set(services, run)
  return run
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

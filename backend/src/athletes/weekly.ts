import { Piscina } from 'piscina'
import { logFault } from '../log'
import type { Services } from '../services'
import { claimDue, lockAthlete } from '../storage/athletes'
import type { Database } from '../storage/database'
import { loadRows, storeUpdate } from '../storage/states'
import { workerEntry } from '../workers'
import turnBatch from './weeklyWorker'
import type { Batch, Turned } from './weeklyWorker'

const CHECK_EVERY_MS = 30_000
/** Small, because requests wait while a batch is read or stored. */
const BATCH = 12
const RETRY_AFTER_MS = 10 * 60_000
/** A few athletes are planned sooner than threads start. */
const BATCHES_WITHOUT_THREADS = 4
const THREADS = 2

function claimBatch({ database, time }: Services): Promise<Batch> {
  return database.write(async (transaction) => {
    const now = time.now()
    const athletes = []
    for (const id of await claimDue(transaction, { now, until: now + RETRY_AFTER_MS, limit: BATCH })) {
      athletes.push(await loadRows(transaction, id))
    }
    return { athletes: athletes.filter((rows) => rows !== undefined), now }
  })
}

/** Any write turns the week first, so an athlete who has written meanwhile needs nothing more. */
function storeUnlessOvertaken(database: Database, { fromVersion, update }: Turned): Promise<boolean> {
  return database.write(async (transaction) => {
    if ((await lockAthlete(transaction, update.athleteId)) !== fromVersion) return false
    await storeUpdate(transaction, update)
    return true
  })
}

async function runUntilNoneDue(services: Services, signal?: AbortSignal): Promise<number> {
  let count = 0

  /** Resolves to whether more athletes may be due. */
  async function runBatches(
    plan: (batch: Batch) => Turned[] | Promise<Turned[]>,
    most = Infinity,
  ): Promise<boolean> {
    for (let done = 0; done < most; done++) {
      if (signal?.aborted) return false
      const batch = await claimBatch(services)
      if (batch.athletes.length === 0) return false
      const stores = (await plan(batch)).map((turned) => storeUnlessOvertaken(services.database, turned))
      for (const outcome of await Promise.allSettled(stores)) {
        if (outcome.status === 'rejected') logFault('Storing a weekly recalculation', outcome.reason)
        else if (outcome.value) count++
      }
    }
    return true
  }

  if (!(await runBatches(turnBatch, BATCHES_WITHOUT_THREADS))) return count
  const pool = new Piscina<Batch, Turned[]>({
    ...workerEntry('athletes/weeklyWorker'),
    minThreads: THREADS,
    maxThreads: THREADS,
    resourceLimits: { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 24 },
  })
  // While the threads plan their batches, this one reads and stores others.
  const lanes = await Promise.allSettled(
    Array.from({ length: THREADS * 2 }, () => runBatches((batch) => pool.run(batch))),
  )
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

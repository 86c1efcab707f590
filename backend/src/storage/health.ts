import { randomUUID } from 'node:crypto'
import { LRUCache } from 'lru-cache'
import type { Database } from './database'

/** A full disk can still have room in SQLite's log for a page or two, so the probe is as large as a week's plan. */
const PROBE_BYTES = { sqlite: 128 * 1024, mariadb: 1 }

/** Fails where an athlete's write would, and leaves nothing behind. */
export function tryWriting(database: Database): Promise<void> {
  return database.write(async ({ db, dialect }) => {
    const name = randomUUID()
    const value = '.'.repeat(PROBE_BYTES[dialect])
    await db.insertInto('server_values').values({ name, value }).execute()
    await db.deleteFrom('server_values').where('name', '=', name).execute()
  })
}

const verdicts = new LRUCache<Database, boolean>({
  max: 8,
  ttl: 1000,
  fetchMethod: (database) =>
    tryWriting(database).then(
      () => true,
      () => false,
    ),
})

/** Anyone may ask, so callers share one probe a second. */
export const isWritable = (database: Database): Promise<boolean> => verdicts.forceFetch(database)

import Sqlite from 'better-sqlite3'
import { Kysely, SqliteDialect } from 'kysely'
import { LRUCache } from 'lru-cache'
import type { Tables } from '../../../db'
import { logFault } from '../log'
import type { Database, Work } from './database'

const LARGEST_GROUP = 32
const SCRUB_AGAIN_MS = 250

interface Waiting {
  work: Work<unknown>
  resolve: (result: unknown) => void
  reject: (error: unknown) => void
}

export function makeDurable(sqlite: Sqlite.Database): void {
  sqlite.pragma('synchronous = FULL')
  // On macOS a plain fsync leaves the data in the drive's cache.
  sqlite.pragma('fullfsync = ON')
}

/** False while another process reads the log. Waiting for it would hold up every request. */
function emptyLog(sqlite: Sqlite.Database): boolean {
  const patienceMs = sqlite.pragma('busy_timeout', { simple: true }) as number
  sqlite.pragma('busy_timeout = 0')
  try {
    return sqlite.pragma('wal_checkpoint(truncate)', { simple: true }) === 0
  } finally {
    sqlite.pragma(`busy_timeout = ${patienceMs}`)
  }
}

export function openSqlite(file: string, options?: Sqlite.Options): Database {
  const sqlite = new Sqlite(file, options)
  sqlite.pragma('journal_mode = WAL')
  makeDurable(sqlite)
  sqlite.pragma('foreign_keys = ON')
  sqlite.pragma('secure_delete = ON')
  sqlite.pragma('temp_store = MEMORY')
  // The default of 1,000 pages makes the weekly job stop for a checkpoint every few athletes.
  sqlite.pragma('wal_autocheckpoint = 4000')
  // The weekly job's readers see each athlete once, so a large cache would only take memory.
  if (sqlite.readonly) sqlite.pragma('cache_size = 500')

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 600,
    memoMethod: (text) => sqlite.prepare(text),
  })
  const run = (text: string): unknown => statements.memo(text).run()
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({
      database: { prepare: (text) => statements.memo(text), close: () => sqlite.close() },
    }),
  })

  const waiting: Waiting[] = []
  let flushing: Promise<void> | null = null

  /** Writes that arrive together share one flush to disk. Each has a savepoint, so one refusal undoes no other. */
  async function commitGroup(group: Waiting[], connection: Kysely<Tables>): Promise<void> {
    const outcomes: (() => void)[] = []
    try {
      run('begin immediate')
      for (const { work, resolve, reject } of group) {
        run('savepoint one_write')
        try {
          const result = await work({ db: connection, dialect: 'sqlite' })
          outcomes.push(() => resolve(result))
        } catch (error) {
          // A full disk or an I/O error ends the whole transaction.
          if (!sqlite.inTransaction) throw error
          run('rollback to one_write')
          outcomes.push(() => reject(error))
        }
        run('release one_write')
      }
      run('commit')
    } catch (error) {
      if (sqlite.inTransaction) run('rollback')
      throw error
    }
    for (const announce of outcomes) announce()
  }

  async function flush(): Promise<void> {
    while (waiting.length > 0) {
      await new Promise(setImmediate)
      const group = waiting.splice(0, LARGEST_GROUP)
      await db
        .connection()
        .execute((connection) => commitGroup(group, connection))
        .catch((error: unknown) => group.forEach(({ reject }) => reject(error)))
    }
    flushing = null
  }

  let nextScrub: NodeJS.Timeout | undefined

  async function scrub(): Promise<void> {
    try {
      const isEmpty = await db.connection().execute(async () => emptyLog(sqlite))
      clearTimeout(nextScrub)
      if (!isEmpty) nextScrub = setTimeout(() => void (sqlite.open && scrub()), SCRUB_AGAIN_MS).unref()
    } catch (error) {
      logFault("Emptying the database's log", error)
    }
  }

  return {
    db,
    dialect: 'sqlite',
    file: sqlite.memory ? undefined : file,
    write: <Result>(work: Work<Result>) =>
      new Promise<Result>((resolve, reject) => {
        waiting.push({ work, resolve: (result) => resolve(result as Result), reject })
        flushing ??= flush()
      }),
    snapshot: (work) => db.transaction().execute((inside) => work({ db: inside, dialect: 'sqlite' })),
    scrub,
    async close() {
      await flushing
      await db.destroy()
    },
  }
}

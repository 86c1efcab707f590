import Sqlite from 'better-sqlite3'
import { Kysely, sql, SqliteDialect } from 'kysely'
import { LRUCache } from 'lru-cache'
import type { Tables } from '../../../db'
import type { Database, Work } from './database'

const LARGEST_GROUP = 32

interface Waiting {
  work: Work<unknown>
  resolve: (result: unknown) => void
  reject: (error: unknown) => void
}

export function openSqlite(file: string, options?: Sqlite.Options): Database {
  const sqlite = new Sqlite(file, options)
  sqlite.pragma('journal_mode = WAL')
  sqlite.pragma('synchronous = FULL')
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
    scrub: async () => void (await sql`pragma wal_checkpoint(truncate)`.execute(db)),
    async close() {
      await flushing
      await db.destroy()
    },
  }
}
